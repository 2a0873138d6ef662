import { accountStorage } from '@/utils/storage/accountStorage';

const PREFIX = 'read:';
const INDEX_KEY = `${PREFIX}index`;
// Browsers give an origin about 5 MB and Android gives AsyncStorage 6 MB, shared with drafts and queued edits.
const MAX_CHARACTERS = 2_000_000;

/** From the first to be given room to the last, so that no amount of browsing pushes out the rest. */
const PRIORITIES = ['own', 'saved', 'browsed'] as const;

/** The account's own lists, the pages of what it has saved, and whatever else it has looked at. */
export type Priority = (typeof PRIORITIES)[number];

const LIMITS: Record<Priority, { entries: number; characters: number; bytesEach: number }> = {
  // Android cannot read back a value of over 2 MB.
  own: { entries: 50, characters: MAX_CHARACTERS, bytesEach: 1_800_000 },
  saved: { entries: 400, characters: 1_500_000, bytesEach: 250_000 },
  browsed: { entries: 200, characters: 1_000_000, bytesEach: 250_000 },
};

interface SavedRead<Data> {
  data: Data;
  savedAt: number;
}

/** Earlier releases stored no priority. */
type IndexEntry = [key: string, size: number, priority?: Priority];

export const loadRead = <Data>(key: string): SavedRead<Data> | undefined => {
  const text = accountStorage.getItem(PREFIX + key);
  return text ? (JSON.parse(text) as SavedRead<Data>) : undefined;
};

/** Within each priority, the newest is first. */
const loadIndex = (): IndexEntry[] => JSON.parse(accountStorage.getItem(INDEX_KEY) ?? '[]') as IndexEntry[];

/** Of the copies that an earlier release saved. There are none once anything has been stored. */
export const earlierKeys = (): string[] => loadIndex().flatMap(([key, , priority]) => (priority ? [] : key));

const indexWithout = (key: string): IndexEntry[] => loadIndex().filter(([name]) => name !== key);

/** Stores the entries that fit, removes the copies of the others, and returns the first. */
const storeIndex = (index: IndexEntry[]): IndexEntry[] => {
  const kept: IndexEntry[] = [];
  let room = MAX_CHARACTERS;
  for (const priority of PRIORITIES) {
    let { entries, characters } = LIMITS[priority];
    for (const [key, size] of index.filter(([, , given = 'browsed']) => given === priority)) {
      if (entries === 0 || size > Math.min(room, characters)) {
        accountStorage.removeItem(PREFIX + key);
        continue;
      }
      kept.push([key, size, priority]);
      entries -= 1;
      characters -= size;
      room -= size;
    }
  }
  accountStorage.setItem(INDEX_KEY, JSON.stringify(kept));
  return kept;
};

export const dropRead = (key: string): void => {
  if (!accountStorage.getItem(PREFIX + key)) return;
  accountStorage.removeItem(PREFIX + key);
  storeIndex(indexWithout(key));
};

/** With no priority, a copy keeps the one that it had. */
export const saveRead = (key: string, data: unknown, given?: Priority, savedAt = Date.now()): void => {
  const priority = given ?? loadIndex().find(([name]) => name === key)?.[2] ?? 'browsed';
  const text = JSON.stringify({ data, savedAt });
  if (new TextEncoder().encode(text).length > LIMITS[priority].bytesEach) return dropRead(key);

  const kept = storeIndex([[key, text.length, priority], ...indexWithout(key)]);
  if (kept.some(([name]) => name === key)) accountStorage.setItem(PREFIX + key, text);
};

/** Gives the priority `saved` to the copies with these keys, and takes it from any others. */
export const setSavedKeys = (keys: Set<string>): void =>
  void storeIndex(
    loadIndex().map(([key, size, priority]) => [
      key,
      size,
      priority === 'own' ? priority : keys.has(key) ? 'saved' : 'browsed',
    ]),
  );

export const dropAllReads = (): void =>
  accountStorage
    .keys()
    .filter((key) => key.startsWith(PREFIX))
    .forEach(accountStorage.removeItem);
