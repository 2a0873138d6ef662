import type { Applicant } from '@student-career/contract/console/applicants';
import type { ReactElement } from 'react';

import { saveReview } from '@/api/applicants';
import IconButton from '@/common/controls/IconButton';
import { useAction } from '@/utils/input/useAction';

interface ShortlistButtonProps {
  applicant: Applicant;
}

const ShortlistButton = ({
  applicant: { id, person, shortlisted },
}: ShortlistButtonProps): ReactElement | null => {
  const { run } = useAction(saveReview);
  if (!person) return null;

  return (
    <IconButton
      icon={shortlisted ? 'star' : 'star-outline'}
      color={shortlisted ? 'accent' : 'muted'}
      size={22}
      label={shortlisted ? `Take ${person.name} off the shortlist` : `Shortlist ${person.name}`}
      onPress={() => run(id, { shortlisted: !shortlisted })}
    />
  );
};

export default ShortlistButton;
