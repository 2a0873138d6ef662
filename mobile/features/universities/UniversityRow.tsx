import type { OrganisationSummary } from '@student-career/contract/organisations';
import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/Avatar';
import IconButton from '@/common/IconButton';
import Row from '@/common/Row';
import Tag from '@/common/Tag';
import { toggleCompared, useIsCompared } from '@/features/universities/compared';
import SaveUniversityButton from '@/features/universities/SaveUniversityButton';
import { addressText, rankingText, tuitionText } from '@/features/universities/wording';
import { dotted, plural } from '@/utils/words';

interface UniversityRowProps {
  university: OrganisationSummary;
  /** Replaces pushing its page, as in a SplitView. */
  onOpen?: (university: OrganisationSummary) => void;
  selected?: boolean;
}

const UniversityRow = ({ university, onOpen, selected }: UniversityRowProps): ReactElement => {
  const { id, name, logoUrl, programCount, isSample } = university;
  const compared = useIsCompared(id);
  const ranking = rankingText(university);

  return (
    <Row
      title={name}
      detail={dotted(addressText(university), tuitionText(university))}
      leading={
        <View className="self-start">
          <Avatar square name={name} url={logoUrl} />
        </View>
      }
      selected={selected}
      onPress={() => (onOpen ? onOpen(university) : router.push(`/organisations/${id}`))}
      action={
        <>
          <IconButton
            icon={compared ? 'checkmark-circle' : 'add-circle-outline'}
            label={compared ? `Remove ${name} from compare` : `Add ${name} to compare`}
            color={compared ? 'accent' : 'muted'}
            size={22}
            onPress={() => toggleCompared(university)}
          />
          <SaveUniversityButton inRow university={university} />
        </>
      }
    >
      {(ranking || programCount > 0 || isSample) && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {ranking ? <Tag tone="info" label={`Ranked ${ranking}`} /> : null}
          {programCount > 0 && <Tag tone="good" label={plural(programCount, 'program')} />}
          {isSample && <Tag label="Sample" />}
        </View>
      )}
    </Row>
  );
};

export default memo(UniversityRow);
