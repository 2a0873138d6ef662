import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { MAX_QUERY_LENGTH } from '@student-career/contract/discovery/search';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useListingSearch } from '@/api/search';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import Button from '@/common/controls/Button';
import SearchField from '@/common/controls/SearchField';
import ReadView from '@/common/states/ReadView';
import AppText from '@/common/text/AppText';
import { termsText } from '@/features/listings/wording';
import { useDebounced } from '@/utils/input/useDebounced';

interface ProgramChoicesProps {
  orgId: string;
  searchable: boolean;
  onPick: (program: ListingSummary) => void;
}

const ProgramChoices = ({ orgId, searchable, onPick }: ProgramChoicesProps): ReactElement => {
  const [text, setText] = useState('');
  const programs = useListingSearch({ orgId, kind: 'program', q: useDebounced(text.trim()) || undefined });

  const drawRow = (program: ListingSummary): ReactElement => (
    <Row
      key={program.id}
      bare
      chevron
      title={program.title}
      detail={termsText(program)}
      trailing={program.applied && <Tag tone="info" label="Applied" />}
      onPress={() => onPick(program)}
    />
  );

  return (
    <View className="gap-1">
      {searchable && (
        <SearchField
          label="Find a program"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
        />
      )}
      <ReadView read={programs}>
        {({ total }) =>
          total > 0 ? programs.items.map(drawRow) : <AppText color="muted">No open program matches.</AppText>
        }
      </ReadView>
      {programs.hasMore && <Button variant="plain" label="Show more" onPress={programs.loadMore} />}
    </View>
  );
};

export default ProgramChoices;
