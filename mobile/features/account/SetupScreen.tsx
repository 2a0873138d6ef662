import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import SetupSteps from '@/features/account/SetupSteps';
import EnterApp from '@/features/shell/EnterApp';
import { useSession } from '@/stores/session';

const SetupScreen = (): ReactElement => {
  const user = useSession((state) => state.session?.user);
  if (!user) return <Redirect href="/welcome" />;
  return user.profileComplete ? <EnterApp /> : <SetupSteps user={user} />;
};

export default SetupScreen;
