import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const hydrators: (() => Promise<void> | void)[] = [];

/** Creates a store that is saved under its own AsyncStorage key, and loaded by hydrateStores. */
export function createPersistedStore<State>(name: string, initialState: State) {
  const store = create(
    persist<State>(() => initialState, {
      name: `palier.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  hydrators.push(store.persist.rehydrate);
  return store;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrators.map((hydrate) => hydrate()));
}

export function resetStore<State>(
  store: Pick<StoreApi<State>, 'setState' | 'getInitialState'>,
): void {
  store.setState(store.getInitialState(), true);
}
