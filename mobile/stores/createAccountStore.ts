import { create } from 'zustand';
import type { StoreApi, UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { accountStorage, onAccountChange, onChangeInOtherTab } from '@/utils/storage/accountStorage';

/** A zustand store of plain data that survives a restart and belongs to the signed-in account. */
export const createAccountStore = <State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> => {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => accountStorage),
      // Merging into the current state would carry one account's values over to the next.
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) }),
    }),
  );
  const reload = (): void => void store.persist.rehydrate();
  onAccountChange(reload);
  onChangeInOtherTab(name, reload);
  return store;
};
