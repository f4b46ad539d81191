import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Creates a store that is saved under its own AsyncStorage key. Add it to PERSISTED_STORES. */
export function createPersistedStore<State>(name: string, initialState: State) {
  return create(
    persist<State>(() => initialState, {
      name: `palier.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}

export function resetStore<State>(
  store: Pick<StoreApi<State>, 'setState' | 'getInitialState'>,
): void {
  store.setState(store.getInitialState(), true);
}
