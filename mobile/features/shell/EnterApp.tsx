import { Redirect } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useReturnTo } from '@/features/shell/returnTo';
import { currentSession } from '@/stores/session';

/** Sends somebody who has just signed in to Profile setup, or to the screen that they asked for. */
const EnterApp = (): ReactElement => {
  const [route] = useState(() =>
    currentSession()?.user.profileComplete ? useReturnTo.getState().route : '/setup',
  );
  return <Redirect href={route} />;
};

export default EnterApp;
