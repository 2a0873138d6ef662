import type { OrganisationSummary } from '@student-career/contract/discovery/organisations';
import { memo } from 'react';
import type { ReactElement } from 'react';

import ResultRow from '@/common/content/ResultRow';
import IconButton from '@/common/controls/IconButton';
import AppText from '@/common/text/AppText';
import { toggleCompared, useIsCompared } from '@/features/universities/compared';
import SaveUniversityButton from '@/features/universities/SaveUniversityButton';
import { addressText, rankedText, tuitionText } from '@/features/universities/wording';
import { openOrganisation } from '@/utils/navigation/routes';
import { plural } from '@/utils/wording/words';

interface UniversityRowProps {
  university: OrganisationSummary;
  /** Replaces pushing its page, as in a SplitView. */
  onOpen?: (university: OrganisationSummary) => void;
  selected?: boolean;
}

const UniversityRow = ({ university, onOpen, selected }: UniversityRowProps): ReactElement => {
  const { id, name, logoUrl, programCount, isSample } = university;
  const compared = useIsCompared(id);
  const ranking = rankedText(university);
  const tuition = tuitionText(university);
  const tags = [
    ranking !== null && ({ tone: 'info', label: ranking } as const),
    programCount > 0 && ({ tone: 'good', label: plural(programCount, 'program') } as const),
    isSample && { label: 'Sample' },
  ];

  return (
    <ResultRow
      orgName={name}
      logoUrl={logoUrl}
      title={
        <AppText variant="label" numberOfLines={3}>
          {name}
        </AppText>
      }
      lines={[
        addressText(university),
        university.tuitionPerYear && tuition ? `Tuition ${tuition}` : (tuition ?? ''),
      ]}
      tags={tags.filter((tag) => !!tag)}
      selected={selected}
      onPress={() => (onOpen ? onOpen(university) : openOrganisation(id))}
      actions={
        <>
          <SaveUniversityButton inRow university={university} />
          <IconButton
            icon={compared ? 'checkmark-circle' : 'add-circle-outline'}
            label={compared ? `Remove ${name} from compare` : `Add ${name} to compare`}
            color={compared ? 'accent' : 'muted'}
            size={22}
            onPress={() => toggleCompared(university)}
          />
        </>
      }
    />
  );
};

export default memo(UniversityRow);
