// Copies that releases up to 0.2.0 saved are under keys that nothing asks for now.
import { listSaved, SAVED_GROUPS } from '@student-career/contract/discovery/saved';
import { searchListings } from '@student-career/contract/discovery/search';
import type { Page } from '@student-career/contract/platform/paging';

import { readKey } from '@/api/readState';
import { dropRead, earlierKeys, loadRead, saveRead } from '@/api/savedReads';

const ADDED_TO_RESULTS = {
  nearTotal: 0,
  countsNear: false,
  understood: [],
  town: null,
  relatedRoles: [],
  latestArrival: 0,
  implied: null,
};

/** swr writes a query as `name:value,` in falling order of the names, with text in JSON's quotes. */
const withFold = (key: string): string => {
  const names = [...key.matchAll(/"(?:\\.|[^"\\])*"|(\w+):/g)];
  const at = names.find(([, name]) => name && name < 'fold')?.index ?? key.length - 1;
  return `${key.slice(0, at)}fold:true,${key.slice(at)}`;
};

export const upgradeReads = (): void => {
  const keys = earlierKeys();
  const tabs = SAVED_GROUPS.map((group) => readKey(listSaved, { query: { group, limit: 100 } }));
  const copies = tabs.flatMap((key) => loadRead<Page<{ id: string }>>(key) ?? []);
  if (copies[0]) {
    const rows = new Map(copies.flatMap(({ data }) => data.items).map((row) => [row.id, row]));
    tabs.forEach(dropRead);
    saveRead(
      readKey(listSaved, {}),
      { items: [...rows.values()], nextCursor: null },
      'own',
      copies[0].savedAt,
    );
  }

  for (const key of keys.filter((each) => each.startsWith(`@"${searchListings.path}"`)).reverse()) {
    const copy = loadRead<object>(key);
    dropRead(key);
    if (copy) saveRead(withFold(key), { ...ADDED_TO_RESULTS, ...copy.data }, 'browsed', copy.savedAt);
  }
};
