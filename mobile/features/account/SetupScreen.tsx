import { Redirect } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import Button from '@/common/controls/Button';
import LargeTitleBar from '@/common/frame/LargeTitleBar';
import MatchingForm, { MATCHING_TITLE } from '@/features/account/MatchingForm';
import SetupSteps from '@/features/account/SetupSteps';
import EnterApp from '@/features/shell/EnterApp';
import { useSession } from '@/stores/session';

const SetupScreen = (): ReactElement => {
  const user = useSession((state) => state.session?.user);
  const [isMatching, setMatching] = useState(false);
  if (!user) return <Redirect href="/welcome" />;
  if (!user.profileComplete) return <SetupSteps user={user} onSaving={setMatching} />;
  if (!isMatching) return <EnterApp />;

  const finish = (): void => setMatching(false);
  const skip = <Button small variant="plain" label="Skip" onPress={finish} />;
  return (
    <MatchingForm
      header={<LargeTitleBar title={MATCHING_TITLE} actions={skip} />}
      submitLabel="Finish"
      onSaved={finish}
    />
  );
};

export default SetupScreen;
