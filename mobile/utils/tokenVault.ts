import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'session-token';

export const readToken = (): Promise<string | null> => getItemAsync(KEY);
export const writeToken = (token: string): Promise<void> => setItemAsync(KEY, token);
export const removeToken = (): Promise<void> => deleteItemAsync(KEY);
