import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sendSignInMail, signInByMail } from '@/api/auth';
import type { SignInOptions } from '@/api/auth';
import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';
import { ROLE_LABELS } from '@/constants/labels';
import type { SentMail } from '@/stores/awaitedMail';
import { useAction } from '@/utils/input/useAction';

interface SampleAccountsProps {
  accounts: SignInOptions['sampleAccounts'];
  /** For a server that phones can reach, where a sample account needs its code too. */
  onSent: (mail: SentMail) => void;
}

const SampleAccounts = ({ accounts, onSent }: SampleAccountsProps): ReactElement => {
  const enter = useAction(async (email: string) => {
    const token = await sendSignInMail(email);
    if (token) await signInByMail({ token });
    else onSent({ email });
  });

  return (
    <View className="gap-1 border-t border-line pt-5">
      <AppText role="heading" variant="small" weight="semibold">
        Or look around with a sample account
      </AppText>
      {accounts.map(({ email, name, role }) => (
        <Row
          key={email}
          bare
          chevron
          leading={<Avatar name={name} size={40} />}
          title={name}
          detail={ROLE_LABELS[role]}
          onPress={() => enter.run(email)}
        />
      ))}
    </View>
  );
};

export default SampleAccounts;
