import { accountStorage } from '@/utils/storage/accountStorage';

const PREFIX = 'read:';
const INDEX_KEY = `${PREFIX}index`;
// Browsers give an origin about 5 MB and Android gives AsyncStorage 6 MB, shared with drafts and queued edits.
const MAX_CHARACTERS = 1_000_000;
const MAX_ENTRIES = 200;

interface SavedRead<Data> {
  data: Data;
  savedAt: number;
}

/** Keys with their sizes, newest first. */
type Index = [key: string, size: number][];

export const loadRead = <Data>(key: string): SavedRead<Data> | undefined => {
  const text = accountStorage.getItem(PREFIX + key);
  return text ? (JSON.parse(text) as SavedRead<Data>) : undefined;
};

const indexWithout = (key: string): Index =>
  (JSON.parse(accountStorage.getItem(INDEX_KEY) ?? '[]') as Index).filter(([name]) => name !== key);

export const dropRead = (key: string): void => {
  if (!accountStorage.getItem(PREFIX + key)) return;
  accountStorage.removeItem(PREFIX + key);
  accountStorage.setItem(INDEX_KEY, JSON.stringify(indexWithout(key)));
};

export const saveRead = (key: string, data: unknown): void => {
  const text = JSON.stringify({ data, savedAt: Date.now() });
  if (text.length > MAX_CHARACTERS / 4) return dropRead(key);

  const kept: Index = [[key, text.length]];
  let total = text.length;
  for (const [name, size] of indexWithout(key)) {
    total += size;
    if (total > MAX_CHARACTERS || kept.length === MAX_ENTRIES) accountStorage.removeItem(PREFIX + name);
    else kept.push([name, size]);
  }
  accountStorage.setItem(PREFIX + key, text);
  accountStorage.setItem(INDEX_KEY, JSON.stringify(kept));
};

export const dropAllReads = (): void =>
  accountStorage
    .keys()
    .filter((key) => key.startsWith(PREFIX))
    .forEach(accountStorage.removeItem);
