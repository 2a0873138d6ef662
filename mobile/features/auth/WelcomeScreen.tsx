import { useState } from 'react';
import type { ReactElement } from 'react';

import { useSignInOptions } from '@/api/auth';
import CodeStep from '@/features/auth/CodeStep';
import type { SentMail } from '@/features/auth/CodeStep';
import EmailStep from '@/features/auth/EmailStep';
import EnterApp from '@/features/shell/EnterApp';
import { useSession } from '@/stores/session';

const WelcomeScreen = (): ReactElement => {
  const signedIn = useSession((state) => state.session !== null);
  const options = useSignInOptions().data;
  const [mail, setMail] = useState<SentMail>();
  const [lastEmail, setLastEmail] = useState('');

  if (signedIn) return <EnterApp />;
  if (!mail) return <EmailStep options={options} email={lastEmail} onSent={setMail} />;

  const changeAddress = (): void => {
    setLastEmail(mail.email);
    setMail(undefined);
  };
  return <CodeStep mail={mail} printed={!!options?.mailPrinted} onResent={setMail} onBack={changeAddress} />;
};

export default WelcomeScreen;
