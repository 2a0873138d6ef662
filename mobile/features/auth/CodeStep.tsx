import { SIGN_IN_MINUTES, signInCode } from '@student-career/contract/people/auth';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { object } from 'yup';

import { sendSignInMail, signInByMail } from '@/api/auth';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import KeyboardScreen from '@/common/form/KeyboardScreen';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useSubmit } from '@/common/form/useSubmit';
import TitleBar from '@/common/frame/TitleBar';
import AppText from '@/common/text/AppText';
import type { SentMail } from '@/stores/awaitedMail';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

const codeSchema = object({ code: signInCode });

interface CodeStepProps {
  mail: SentMail;
  printed: boolean;
  onResent: (mail: SentMail) => void;
  onBack: () => void;
}

const CodeStep = ({ mail: { email, token }, printed, onResent, onBack }: CodeStepProps): ReactElement => {
  const form = useSchemaForm(codeSchema, { code: '' });
  const { submit, busy, failure } = useSubmit(form, ({ code }) => signInByMail({ email, code }));
  const skip = useAction(() => signInByMail({ token }));
  const resend = useAction(async () => {
    onResent({ email, token: await sendSignInMail(email) });
    showToast('A new code is on its way');
  });

  return (
    <KeyboardScreen header={<TitleBar onBack={onBack} />}>
      <View className="w-full max-w-[440px] gap-4 self-center">
        <AppText role="heading" variant="display">
          Check your email
        </AppText>
        <AppText color="muted">
          Open the link that we sent to{' '}
          <AppText color="ink" weight="semibold">
            {email}
          </AppText>
          , or enter its code. Both work for {SIGN_IN_MINUTES} minutes.
        </AppText>
        {printed && (
          <Notice tone="info">This server runs locally, so the email is printed in its terminal.</Notice>
        )}
        {token && <Button label="Continue without the code" busy={skip.busy} onPress={skip.run} />}
        <TextField
          control={form.control}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={!token}
          onSubmitEditing={submit}
        />
        <FormError message={failure} />
        <Button label="Sign in" variant={token ? 'secondary' : 'primary'} busy={busy} onPress={submit} />
        <Button small variant="plain" label="Send a new code" busy={resend.busy} onPress={resend.run} />
      </View>
    </KeyboardScreen>
  );
};

export default CodeStep;
