import type { Organisation, OrganisationSummary } from '@student-career/contract/discovery/organisations';
import { MAX_QUERY_LENGTH } from '@student-career/contract/discovery/search';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergePage } from '@/api/moderation';
import { useUniversitySearch } from '@/api/universities';
import Row from '@/common/content/Row';
import SearchField from '@/common/controls/SearchField';
import Sheet from '@/common/overlays/Sheet';
import ReadView from '@/common/states/ReadView';
import AppText from '@/common/text/AppText';
import { addressText, rankedText } from '@/features/universities/wording';
import { useAction } from '@/utils/input/useAction';
import { useDebounced } from '@/utils/input/useDebounced';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';
import { dotted, plural } from '@/utils/wording/words';

interface MergeSheetProps {
  duplicate: Organisation;
  onClose: () => void;
}

const MergeSheet = ({ duplicate, onClose }: MergeSheetProps): ReactElement => {
  const [text, setText] = useState('');
  const found = useUniversitySearch({
    q: useDebounced(text.trim()) || undefined,
    country: duplicate.country ? [duplicate.country] : undefined,
  });
  const others = found.items.filter(({ id }) => id !== duplicate.id);

  const merge = useAction(async (kept: OrganisationSummary) => {
    const agreed = await confirm({
      title: `Merge into ${kept.name}?`,
      message: `The page of ${duplicate.name} goes, and its listings and bookmarks move. The owners of either page will see the applicants of both. This cannot be undone.`,
      confirmLabel: 'Merge',
      destructive: true,
    });
    if (!agreed) return;
    await mergePage(duplicate.id, kept.id);
    onClose();
    showToast('Pages merged');
  });

  const drawRow = (university: OrganisationSummary): ReactElement => (
    <Row
      key={university.id}
      bare
      chevron
      title={university.name}
      detail={dotted(
        addressText(university),
        rankedText(university),
        plural(university.programCount, 'program'),
      )}
      onPress={() => merge.run(university)}
    />
  );

  return (
    <Sheet open tall title="Which page stays?" onClose={onClose}>
      <View className="gap-2">
        <SearchField
          label="Find the university"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
        />
        <ReadView read={found}>
          {() =>
            others.length > 0 ? (
              others.map(drawRow)
            ) : (
              <AppText color="muted">No other university matches.</AppText>
            )
          }
        </ReadView>
      </View>
    </Sheet>
  );
};

export default MergeSheet;
