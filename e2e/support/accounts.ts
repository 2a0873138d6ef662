import { randomUUID } from 'node:crypto';

import { updateMe } from '../../contract/src/accounts';
import type { Profile, User } from '../../contract/src/accounts';
import { requestEmailLink, verifySignIn } from '../../contract/src/auth';
import { fillPath } from '../../contract/src/endpoint';
import type { Endpoint, InputOf, ResponseOf } from '../../contract/src/endpoint';

/** Calls an endpoint as one account. A refusal throws, with its code in the message. */
export type Api = <E extends Endpoint>(endpoint: E, input?: InputOf<E>) => Promise<ResponseOf<E>>;

export interface Account {
  email: string;
  token: string;
  user: User;
  api: Api;
}

/** With `email`, an existing account is signed in again, as on a second device. */
export type AccountDetails = Partial<Profile> & { email?: string };

const apiAs =
  (origin: string, token?: string): Api =>
  async (endpoint, input) => {
    const url = new URL(fillPath(endpoint.path, input?.params), origin);
    for (const [name, values] of Object.entries(input?.query ?? {})) {
      for (const value of [values ?? []].flat()) url.searchParams.append(name, String(value));
    }
    const response = await fetch(url, {
      method: endpoint.method,
      body: JSON.stringify(input?.body),
      headers: {
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(input?.body ? { 'content-type': 'application/json' } : {}),
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${endpoint.method} ${url.pathname}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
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
