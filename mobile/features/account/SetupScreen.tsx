import { Redirect } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import LargeTitleBar from '@/common/frame/LargeTitleBar';
import MatchingForm, { MATCHING_TITLE } from '@/features/account/MatchingForm';
import SetupSteps from '@/features/account/SetupSteps';
import SkipButton from '@/features/account/SkipButton';
import EnterApp from '@/features/shell/EnterApp';
import { useSession } from '@/stores/session';

const SetupScreen = (): ReactElement => {
  const user = useSession((state) => state.session?.user);
  const [isMatching, setMatching] = useState(false);
  if (!user) return <Redirect href="/welcome" />;
  if (!user.profileComplete) return <SetupSteps user={user} onSaving={setMatching} />;
  if (!isMatching) return <EnterApp />;

  const finish = (): void => setMatching(false);
  return (
    <MatchingForm
      header={({ control }) => (
        <LargeTitleBar title={MATCHING_TITLE} actions={<SkipButton control={control} onSkip={finish} />} />
      )}
      submitLabel="Finish"
      onSaved={finish}
    />
  );
};

export default SetupScreen;
