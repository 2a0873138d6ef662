import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/utils/files/keptFiles';
import { readBlob } from '@/utils/files/readBlob';

const store = createStore('kept-files', 'files');

/** One address for each file, since an address holds on to its file until it is revoked. */
const addresses = new Map<string, string>();

export const fileStore: FileStore = {
  put: async (key, sourceUri) => set(key, await readBlob(sourceUri), store),

  locate: async (key) => {
    const blob = await get<Blob>(key, store);
    if (!blob) return null;
    const address = addresses.get(key) ?? URL.createObjectURL(blob);
    addresses.set(key, address);
    return address;
  },

  removeStarting: async (prefix) => {
    const matching = (await keys<string>(store)).filter((key) => key.startsWith(prefix));
    await delMany(matching, store);
    for (const key of matching) {
      URL.revokeObjectURL(addresses.get(key) ?? '');
      addresses.delete(key);
    }
  },
};
