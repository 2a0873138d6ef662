import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain, so the token goes into this origin's local storage.
const KEY = 'session-token';

export const readToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);
export const writeToken = (token: string): Promise<void> => AsyncStorage.setItem(KEY, token);
export const removeToken = (): Promise<void> => AsyncStorage.removeItem(KEY);
