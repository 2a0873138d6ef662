import type { ImportReport } from '@student-career/contract/catalogue/imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import Tag from '@/common/content/Tag';
import RemarksCard from '@/features/console/import/RemarksCard';
import { plural } from '@/utils/wording/words';

interface ReportCardsProps {
  title: string;
  report: ImportReport;
}

const ReportCards = ({ title, report }: ReportCardsProps): ReactElement => {
  const { created, updated, unchanged, duplicates, refused, warnings } = report;
  return (
    <>
      <Card title={title}>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <Tag label={plural(created, 'new', 'new')} tone={created > 0 ? 'good' : 'neutral'} />
          {updated > 0 && <Tag label={plural(updated, 'updated', 'updated')} tone="info" />}
          {unchanged > 0 && <Tag label={plural(unchanged, 'unchanged', 'unchanged')} />}
          {duplicates > 0 && <Tag label={plural(duplicates, 'duplicate')} />}
          {refused.length > 0 && <Tag label={plural(refused.length, 'refused', 'refused')} tone="danger" />}
        </View>
      </Card>
      <RemarksCard title="Refused rows" remarks={refused} />
      <RemarksCard title="Rows with something left out" remarks={warnings} />
    </>
  );
};

export default ReportCards;
