import { randomUUID } from 'node:crypto';

import { updateMe } from '../../contract/src/people/accounts';
import type { Profile, User } from '../../contract/src/people/accounts';
import { requestEmailLink, verifySignIn } from '../../contract/src/people/auth';
import { Client } from '../../server/testing/client';

export type Api = Client['call'];

export interface Account {
  email: string;
  token: string;
  user: User;
  api: Api;
}

/** With `email`, an existing account is signed in again, as on a second device. */
export type AccountDetails = Partial<Profile> & { email?: string };

const apiAs = (origin: string, token?: string): Api => {
  const client = new Client(() => origin, token);
  return client.call.bind(client);
};

export const freshEmail = () => `${randomUUID()}@example.com`;

/** A new address gets an account with no profile yet. */
export const signIn = async (origin: string, email: string): Promise<Account> => {
  const link = await apiAs(origin)(requestEmailLink, { body: { email } });
  const { token, user } = await apiAs(origin)(verifySignIn, { body: link });
  return { email, token, user, api: apiAs(origin, token) };
};

export const createAccount = async (origin: string, details: AccountDetails = {}): Promise<Account> => {
  const { email = freshEmail(), ...profile } = details;
  const account = await signIn(origin, email);

  const basics = {
    name: 'Amara Okoye',
    country: 'DE',
    educationLevel: 'undergrad',
    timeZone: 'Europe/Berlin',
  } as const;
  const body = { ...(account.user.profileComplete ? {} : basics), ...profile };
  return { ...account, user: await account.api(updateMe, { body }) };
};
