import { Redirect, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import ReadCache from '@/api/ReadCache';
import Background from '@/features/shell/Background';
import { returnTo } from '@/features/shell/returnTo';
import { useSession } from '@/stores/session';
import { useRequestedRoute } from '@/utils/navigation/useRequestedRoute';

/** Made once, since the gate draws again at every change of address. */
const INSIDE = (
  <>
    <Stack screenOptions={{ headerShown: false }} />
    <Background />
  </>
);

/** Guards every route under app/(signed-in). */
const SignedInGate = (): ReactElement => {
  const userId = useSession((state) => state.session?.user.id);
  const admitted = useSession((state) => !!state.session?.user.profileComplete);
  const route = useRequestedRoute();

  // Only a visit that is turned away at the door is resumed, not the screen on which somebody signed out.
  const [resumeAt] = useState(admitted ? '/' : route);
  useEffect(() => returnTo(resumeAt), [resumeAt]);

  if (!admitted) return <Redirect href={userId ? '/setup' : '/welcome'} />;
  return <ReadCache key={userId}>{INSIDE}</ReadCache>;
};

export default SignedInGate;
