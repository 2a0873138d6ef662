import type { ImportReport } from '@student-career/contract/catalogue/imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tag from '@/common/content/Tag';
import { numeral, plural } from '@/utils/wording/words';

interface CountTagsProps {
  counts: Pick<ImportReport, 'created' | 'updated' | 'unchanged' | 'duplicates' | 'closed'>;
  refused: number;
}

const CountTags = ({ counts, refused }: CountTagsProps): ReactElement => {
  const { created, updated, unchanged, duplicates, closed } = counts;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Tag label={`${numeral(created)} new`} tone={created > 0 ? 'good' : 'neutral'} />
      {updated > 0 && <Tag label={`${numeral(updated)} updated`} tone="info" />}
      {closed > 0 && <Tag label={`${numeral(closed)} closed`} tone="warn" />}
      {unchanged > 0 && <Tag label={`${numeral(unchanged)} unchanged`} />}
      {duplicates > 0 && <Tag label={plural(duplicates, 'duplicate')} />}
      {refused > 0 && <Tag label={`${numeral(refused)} refused`} tone="danger" />}
    </View>
  );
};

export default CountTags;
