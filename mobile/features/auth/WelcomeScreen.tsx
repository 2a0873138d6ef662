import { useState } from 'react';
import type { ReactElement } from 'react';

import { useSignInOptions } from '@/api/auth';
import CodeStep from '@/features/auth/CodeStep';
import EmailStep from '@/features/auth/EmailStep';
import EnterApp from '@/features/shell/EnterApp';
import { awaitMail, useAwaitedMail } from '@/stores/awaitedMail';
import { useSession } from '@/stores/session';

const WelcomeScreen = (): ReactElement => {
  const signedIn = useSession((state) => state.session !== null);
  const options = useSignInOptions().data;
  const mail = useAwaitedMail((state) => state.mail);
  const [lastEmail, setLastEmail] = useState('');

  if (signedIn) return <EnterApp />;
  if (!mail) return <EmailStep options={options} email={lastEmail} onSent={awaitMail} />;

  const changeAddress = (): void => {
    setLastEmail(mail.email);
    awaitMail(null);
  };
  return (
    <CodeStep mail={mail} printed={!!options?.mailPrinted} onResent={awaitMail} onBack={changeAddress} />
  );
};

export default WelcomeScreen;
