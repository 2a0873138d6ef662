import type { OrganisationSummary } from '@student-career/contract/discovery/organisations';
import type { ReactElement } from 'react';

import { setUniversitySaved } from '@/api/universities';
import IconButton from '@/common/controls/IconButton';
import { tapFeedback } from '@/utils/device/haptics';
import { useAction } from '@/utils/input/useAction';

interface SaveUniversityButtonProps {
  university: OrganisationSummary;
  inRow?: boolean;
}

const SaveUniversityButton = ({ university, inRow }: SaveUniversityButtonProps): ReactElement => {
  const { id, name, saved } = university;
  const { run } = useAction(setUniversitySaved);
  const unsavedColor = inRow ? 'muted' : 'ink';

  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={`${saved ? 'Unsave' : 'Save'} ${name}`}
      color={saved ? 'accent' : unsavedColor}
      size={inRow ? 20 : 22}
      onPress={() => {
        tapFeedback();
        run(id, !saved);
      }}
    />
  );
};

export default SaveUniversityButton;
