import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { Organisation } from '@student-career/contract/discovery/organisations';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import Sheet from '@/common/overlays/Sheet';
import ApplySheet from '@/features/applications/ApplySheet';
import { openListing } from '@/features/listings/openListing';
import { showCompare, toggleCompared, useIsCompared } from '@/features/universities/compared';
import ProgramChoices from '@/features/universities/ProgramChoices';
import { openLink } from '@/utils/device/links';

const FEW_PROGRAMS = 6;

interface UniversityActionsProps {
  university: Organisation;
}

/** The footer of a university's page. An application is always to one program, so Apply asks which. */
const UniversityActions = ({ university }: UniversityActionsProps): ReactElement => {
  const { id, programCount, website } = university;
  const compared = useIsCompared(id);
  const [choosing, setChoosing] = useState(false);
  const [applyingTo, setApplyingTo] = useState<ListingSummary>();
  const many = programCount > FEW_PROGRAMS;

  const pick = (program: ListingSummary): void => {
    setChoosing(false);
    if (program.appliesHere && !program.applied) return setApplyingTo(program);
    openListing(program);
  };

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant={compared ? 'tinted' : 'secondary'}
        label={compared ? 'See compare' : 'Add to compare'}
        onPress={() => (compared ? showCompare() : toggleCompared(university))}
        className="shrink grow"
      />
      {programCount > 0 && <Button label="Apply" onPress={() => setChoosing(true)} className="shrink grow" />}
      {programCount === 0 && website ? (
        <Button label="Website" onPress={() => openLink(website)} className="shrink grow" />
      ) : null}
      <Sheet open={choosing} tall={many} title="Which program?" onClose={() => setChoosing(false)}>
        <ProgramChoices orgId={id} searchable={many} onPick={pick} />
      </Sheet>
      {applyingTo && <ApplySheet listing={applyingTo} onClose={() => setApplyingTo(undefined)} />}
    </View>
  );
};

export default UniversityActions;
