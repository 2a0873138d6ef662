import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, flag, listOf, text, typed } from '../platform/fields';
import { ROLES, userSchema } from './accounts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_MINUTES = 15;

export const emailAddress = typed('Email', 254)
  .lowercase()
  .email('Enter an email address such as you@example.com')
  .required('Enter your email address');

export const signInCode = text
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .matches(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email`,
  );

export const sessionSchema = object({ token: text, user: userSchema });

export type Session = InferType<typeof sessionSchema>;

export const getSignInOptions = endpoint({
  method: 'GET',
  path: '/auth/options',
  summary: 'The ways to sign in that this server offers',
  access: 'anyone',
  response: object({
    apple: flag,
    /** True where mail goes to the server's terminal and not to an inbox. */
    mailPrinted: flag,
    sampleAccounts: listOf(object({ email: text, name: text, role: choice(ROLES) })),
  }),
});

export const requestEmailLink = endpoint({
  method: 'POST',
  path: '/auth/email-link',
  summary: 'Mail a sign-in link and code. In local mode, the answer also holds the token of the link',
  access: 'anyone',
  body: object({ email: emailAddress }),
  response: object({ token: text.optional() }),
});

export const verifySignIn = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade the token of a link, or an address with its code, for a session',
  access: 'anyone',
  body: object({
    token: text.max(200).optional(),
    email: emailAddress.optional(),
    code: signInCode.optional(),
  }),
  response: sessionSchema,
});

export const signInWithApple = endpoint({
  method: 'POST',
  path: '/auth/apple',
  summary: 'Trade an Apple identity token for a session. The token carries the SHA-256 of `nonce`, in hex',
  access: 'anyone',
  body: object({
    identityToken: text.max(8000),
    nonce: text.min(16).max(200),
    /** Lets the server revoke the sign-in when the account is deleted. */
    authorizationCode: text.max(1000).nullable().optional(),
    name: typed('Name', 80).optional(),
  }),
  response: sessionSchema,
});

export const signOut = endpoint({ method: 'POST', path: '/auth/sign-out', summary: 'End this session' });
