import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import type { KeyValueStorage } from '../interfaces/key-value-storage';

/** A change to the stored shape increments `version` and adds a `migrate` step. */
type StoreOptions<State> = Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'migrate' | 'partialize'
> & { version: number };

/** Resolves once the saved state has been read. Unreadable state leaves the initial values. */
export async function createPersistedStore<State>(
  storage: KeyValueStorage,
  options: StoreOptions<State>,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(initializer, {
      ...options,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
