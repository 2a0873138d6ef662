import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { showToast } from '@/utils/overlays/toast';

// The open account's entries are mirrored in memory, so reads are synchronous: a screen paints its draft
// or its saved copy in the first frame, and no write can race a slow load.
let prefix: string | null = null;
let entries = new Map<string, string>();
const listeners = new Set<() => void>();

const reportFailure = (): void => showToast('Could not save on this device. Its storage may be full.');

export const accountStorage = {
  keys: (): string[] => [...entries.keys()],
  getItem: (key: string): string | null => entries.get(key) ?? null,
  setItem: (key: string, value: string): void => {
    if (!prefix) return;
    entries.set(key, value);
    AsyncStorage.setItem(prefix + key, value).catch(reportFailure);
  },
  removeItem: (key: string): void => {
    if (prefix && entries.delete(key)) AsyncStorage.removeItem(prefix + key).catch(reportFailure);
  },
};

const prefixOf = (userId: string): string => `account:${userId}:`;

const keysStarting = async (start: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));

const load = async (start: string): Promise<Map<string, string>> => {
  const keys = await keysStarting(start);
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(pairs.map(([key, value]) => [key.slice(start.length), value ?? '']));
};

export const openAccountStorage = async (userId: string | null): Promise<void> => {
  const next = userId && prefixOf(userId);
  entries = next ? await load(next) : new Map<string, string>();
  prefix = next;
  for (const listener of listeners) listener();
};

/** The accounts that have anything stored on this device. */
export const storedAccountIds = async (): Promise<string[]> => [
  ...new Set((await keysStarting('account:')).flatMap((key) => key.split(':')[1] ?? [])),
];

const erasers = new Set<(userId: string) => unknown>();

/** For what an account keeps outside this storage, such as files. */
export const onAccountErased = (erase: (userId: string) => unknown): void => void erasers.add(erase);

/** For a deleted account, once its session has ended. Its entries go last, so that an interrupted erasure is repeated. */
export const eraseAccountStorage = async (userId: string): Promise<void> => {
  await Promise.allSettled([...erasers].map(async (erase) => await erase(userId)));
  const keys = await keysStarting(prefixOf(userId));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};

/** Runs after every sign-in and sign-out. State kept outside React resets itself here. */
export const onAccountChange = (listener: () => void): void => void listeners.add(listener);

const otherTabListeners = new Map<string, () => void>();

export const onChangeInOtherTab = (key: string, listener: () => void): void =>
  void otherTabListeners.set(key, listener);

// Browser tabs share one storage. A tab with a stale mirror would write over the other's drafts and queued edits.
if (Platform.OS === 'web') {
  window.addEventListener('storage', ({ key: storedAs, newValue }) => {
    if (!prefix || !storedAs?.startsWith(prefix)) return;
    const key = storedAs.slice(prefix.length);
    if (newValue === null) entries.delete(key);
    else entries.set(key, newValue);
    otherTabListeners.get(key)?.();
  });
}
