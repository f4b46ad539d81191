import type { StoreApi } from 'zustand';

const stores: StoreApi<unknown>[] = [];

export function registerStore<Store extends StoreApi<unknown>>(store: Store): Store {
  stores.push(store);
  return store;
}

export function resetAllStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
