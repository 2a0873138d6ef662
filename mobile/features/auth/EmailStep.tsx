import { requestEmailLink } from '@student-career/contract/people/auth';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sendSignInMail } from '@/api/auth';
import type { SignInOptions } from '@/api/auth';
import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import KeyboardScreen from '@/common/form/KeyboardScreen';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useSubmit } from '@/common/form/useSubmit';
import AppleButton from '@/features/auth/AppleButton';
import Masthead from '@/features/auth/Masthead';
import SampleAccounts from '@/features/auth/SampleAccounts';
import type { SentMail } from '@/stores/awaitedMail';

interface EmailStepProps {
  options: SignInOptions | undefined;
  email: string;
  onSent: (mail: SentMail) => void;
}

const EmailStep = ({ options, email: initialEmail, onSent }: EmailStepProps): ReactElement => {
  const form = useSchemaForm(requestEmailLink.body, { email: initialEmail });
  const { submit, busy, failure } = useSubmit(form, async ({ email }) =>
    onSent({ email, token: await sendSignInMail(email) }),
  );

  return (
    <KeyboardScreen>
      <View className="w-full max-w-[440px] gap-5 self-center">
        <Masthead
          title="Find your next step"
          message="Jobs, internships, programs and scholarships worldwide, and the people who can help you get there."
        />
        <View className="gap-3">
          <TextField
            control={form.control}
            name="email"
            label="Email"
            placeholder="you@example.com"
            hint="We send a link and a code. There is no password."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <FormError message={failure} />
          <Button label="Continue with email" busy={busy} onPress={submit} />
          {options?.apple && <AppleButton />}
        </View>
        {options && options.sampleAccounts.length > 0 && (
          <SampleAccounts accounts={options.sampleAccounts} onSent={onSent} />
        )}
      </View>
    </KeyboardScreen>
  );
};

export default EmailStep;
