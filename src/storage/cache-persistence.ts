import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate } from '@tanstack/react-query';
import { noop, throttle } from 'es-toolkit';
import Constants from 'expo-constants';
import { queryClient } from '@/api/query-client';
import { selectCacheValues, type DehydratedQuery } from './cache-entries';

const KEY_PREFIX = 'palier.cache.';
/** A new version of the app discards the cache, because the shape of responses may differ. */
const VERSION_PREFIX = `${KEY_PREFIX}${Constants.expoConfig?.version}.`;
const WRITE_INTERVAL_MS = 1000;

/** Mirrors AsyncStorage, which has one key per query, so that a change rewrites only that query. */
let storedValues = new Map<string, string>();

async function writeChangedQueries(): Promise<void> {
  const { queries } = dehydrate(queryClient, {
    // Includes the queries whose last refetch failed, which is their state while offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
  });
  const values = selectCacheValues(queries);
  const changedEntries = [...values].filter(([hash, value]) => storedValues.get(hash) !== value);
  const removedHashes = [...storedValues.keys()].filter((hash) => !values.has(hash));
  storedValues = values;

  // A failed write costs only the offline copy.
  await Promise.all([
    ...removedHashes.map((hash) => AsyncStorage.removeItem(VERSION_PREFIX + hash)),
    ...changedEntries.map(([hash, value]) => AsyncStorage.setItem(VERSION_PREFIX + hash, value)),
  ]).catch(noop);
}

const scheduleWrite = throttle(() => void writeChangedQueries(), WRITE_INTERVAL_MS, {
  edges: ['trailing'],
});

/** Makes storage match the query cache now, instead of after WRITE_INTERVAL_MS. */
export function flushCache(): Promise<void> {
  scheduleWrite.cancel();
  return writeChangedQueries();
}

/** Rejects if the entry at key is unreadable or belongs to another version. */
async function restoreQuery(key: string): Promise<void> {
  const value = key.startsWith(VERSION_PREFIX) && (await AsyncStorage.getItem(key));
  if (!value) throw new Error(`key ${key} has no value for the prefix ${VERSION_PREFIX}`);
  const query = JSON.parse(value) as DehydratedQuery;
  hydrate(queryClient, { queries: [query], mutations: [] });
  storedValues.set(query.queryHash, value);
}

/** Loads the stored queries as stale data, then keeps storage up to date. */
export async function restoreCache(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  storedValues = new Map();
  // An entry that is absent from storedValues would stay in storage after a sign-out.
  await Promise.all(keys.map((key) => restoreQuery(key).catch(() => AsyncStorage.removeItem(key))));
  queryClient.getQueryCache().subscribe(scheduleWrite);
}
