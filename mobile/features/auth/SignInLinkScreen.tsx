import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';

import { signInByMail } from '@/api/auth';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import Masthead from '@/features/auth/Masthead';
import EnterApp from '@/features/shell/EnterApp';
import { useSession } from '@/stores/session';
import { useAction } from '@/utils/input/useAction';
import { isRetryable, messageOf } from '@/utils/network/errors';

const inPhoneBrowser = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

/** Where the mail's link lands. It waits for a tap, because mail scanners open links and run their scripts. */
const SignInLinkScreen = (): ReactElement => {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const currentName = useSession((state) => state.session?.user.name);
  const [done, setDone] = useState(false);
  const { run, busy, error } = useAction(() => signInByMail({ token }).then(() => setDone(true)), {
    inline: true,
  });

  if (done) return <EnterApp />;
  if (!token) return <Redirect href="/welcome" />;

  const spent = !!error && !isRetryable(error);
  const openInApp = (): void =>
    void Linking.openURL(`studentcareer://sign-in?token=${encodeURIComponent(token)}`);

  return (
    <Screen scroll>
      <View className="w-full max-w-[440px] gap-4 self-center">
        <Masthead title="Almost there" message="Finish signing in to Student Career on this device." />
        {currentName && !busy ? (
          <Notice>{`This replaces the current sign-in as ${currentName}.`}</Notice>
        ) : null}
        {error ? <Notice tone="danger">{messageOf(error)}</Notice> : null}
        {spent ? (
          <Button label="Start again" onPress={() => router.replace('/welcome')} />
        ) : (
          <Button label="Sign in" busy={busy} onPress={run} />
        )}
        {inPhoneBrowser && !spent && (
          <Button variant="secondary" label="Open in the app" onPress={openInApp} />
        )}
      </View>
    </Screen>
  );
};

export default SignInLinkScreen;
