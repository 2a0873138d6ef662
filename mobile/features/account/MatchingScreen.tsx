import type { ReactElement } from 'react';

import TitleBar from '@/common/frame/TitleBar';
import MatchingForm, { MATCHING_TITLE } from '@/features/account/MatchingForm';
import { dismissPrompt } from '@/features/account/MatchingPrompt';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const leave = (): void => {
  dismissPrompt();
  showToast('Profile saved');
  goBack('/');
};

const MatchingScreen = (): ReactElement => (
  <MatchingForm
    header={() => <TitleBar title={MATCHING_TITLE} backTo="/" />}
    submitLabel="Save"
    onSaved={leave}
  />
);

export default MatchingScreen;
