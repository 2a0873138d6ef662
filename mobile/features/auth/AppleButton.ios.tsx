import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { signInWithApple } from '@/api/auth';
import { useScheme } from '@/stores/theme';
import { useAction } from '@/utils/input/useAction';

const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;

const signIn = async (): Promise<void> => {
  // Apple sees only the hash, so a stolen identity token is useless without the nonce itself.
  const nonce = randomUUID();
  const credential = await Apple.signInAsync({
    requestedScopes: [FULL_NAME, EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  }).catch((error: Error & { code?: string }) => {
    if (error.code !== 'ERR_REQUEST_CANCELED')
      throw new Error('Apple could not sign you in. Try again, or use email.');
  });
  if (!credential?.identityToken) return;

  const name = [credential.fullName?.givenName, credential.fullName?.familyName].filter(Boolean).join(' ');
  const { identityToken, authorizationCode } = credential;
  await signInWithApple({ identityToken, authorizationCode, nonce, name: name || undefined });
};

const AppleButton = (): ReactElement => {
  const { run } = useAction(signIn);
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={14}
      style={{ height: 52 }}
      onPress={() => run()}
    />
  );
};

export default AppleButton;
