import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import Button from '@/common/controls/Button';
import { confirmDiscard } from '@/common/form/useLeaveGuard';
import type { ProfileControl } from '@/features/account/profileForm';

interface SkipButtonProps extends ProfileControl {
  onSkip: () => void;
}

const SkipButton = ({ control, onSkip }: SkipButtonProps): ReactElement => {
  const { isDirty } = useFormState({ control });
  const skip = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onSkip();
  };
  return <Button small variant="plain" label="Skip" onPress={() => void skip()} />;
};

export default SkipButton;
