import { randomUUID } from 'node:crypto';

import { updateMe } from '../../contract/src/accounts';
import type { Profile, User } from '../../contract/src/accounts';
import { requestEmailLink, verifySignIn } from '../../contract/src/auth';
import { Client } from '../../server/src/testing/client';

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

export const createAccount = async (origin: string, details: AccountDetails = {}): Promise<Account> => {
  const { email = freshEmail(), ...profile } = details;
  const link = await apiAs(origin)(requestEmailLink, { body: { email } });
  const session = await apiAs(origin)(verifySignIn, { body: link });
  const api = apiAs(origin, session.token);

  const basics = {
    name: 'Amara Okoye',
    country: 'DE',
    educationLevel: 'undergrad',
    timeZone: 'Europe/Berlin',
  } as const;
  const user = await api(updateMe, { body: { ...(session.user.profileComplete ? {} : basics), ...profile } });
  return { email, token: session.token, user, api };
};
