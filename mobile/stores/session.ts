import AsyncStorage from '@react-native-async-storage/async-storage';
import { BLANK_DETAILS } from '@student-career/contract/people/accounts';
import type { User } from '@student-career/contract/people/accounts';
import type { Session } from '@student-career/contract/people/auth';
import { create } from 'zustand';

import { openAccountStorage } from '@/utils/storage/accountStorage';
import { readToken, removeToken, writeToken } from '@/utils/storage/tokenVault';

/** The last known profile is kept so that the app can start offline. */
const USER_KEY = 'session-user';

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

export const currentSession = (): Session | null => useSession.getState().session;

const enter = async (session: Session): Promise<void> => {
  await openAccountStorage(session.user.id);
  useSession.setState({ session });
};

export const restoreSession = async (): Promise<void> => {
  const [token, user] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
  if (token && user) await enter({ token, user: { ...BLANK_DETAILS, ...(JSON.parse(user) as User) } });
};

export const startSession = async (session: Session): Promise<void> => {
  // The previous account's screens must be gone before the next account's storage opens.
  useSession.setState({ session: null });
  await Promise.all([
    writeToken(session.token),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user)),
  ]);
  await enter(session);
};

/** Forgets the session on this device. `signOut` in api/auth also ends it on the server. */
export const endSession = async (): Promise<void> => {
  useSession.setState({ session: null });
  await Promise.all([openAccountStorage(null), removeToken(), AsyncStorage.removeItem(USER_KEY)]);
};

/** Takes a fresh copy of the signed-in account, such as a write's answer. */
export const setSessionUser = (user: User): void => {
  const session = currentSession();
  if (session?.user.id !== user.id) return;
  useSession.setState({ session: { ...session, user } });
  void AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
};
