import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session-token';

// iOS may start the app while it is locked. A backup must not carry the session to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => getItemAsync(KEY);
export const writeToken = (token: string): Promise<void> => setItemAsync(KEY, token, OPTIONS);
export const removeToken = (): Promise<void> => deleteItemAsync(KEY);
