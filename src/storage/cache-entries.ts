import type { DehydratedState } from '@tanstack/react-query';
import { groupBy, orderBy } from 'es-toolkit';
import { flattenPages, type Pages } from '@/api/pagination';
import { countBytes, MAX_VALUE_BYTES } from './value-size';

const MAX_PAGED_ITEMS = 50;
const MAX_QUERIES_PER_RESOURCE = 20;
const MAX_TOTAL_BYTES = 3_000_000;

export type DehydratedQuery = DehydratedState['queries'][number];

interface CacheEntry {
  value: string;
  byteCount: number;
}

const isPages = (data: object): data is Pages<unknown> => 'pages' in data;

/** A truncated list has no cursor; the refetch that follows a restore brings a new one. */
function truncateData(data: object, itemCount: number): object {
  if (Array.isArray(data)) return data.slice(0, itemCount);
  if (!isPages(data)) return data;
  return {
    pages: [{ items: flattenPages(data).slice(0, itemCount), nextCursor: null }],
    pageParams: [null],
  };
}

/** Halves the number of items until the value fits MAX_VALUE_BYTES. */
function serializeQuery(query: DehydratedQuery, data: object, itemCount: number): CacheEntry {
  const state: DehydratedQuery['state'] = {
    ...query.state,
    data: truncateData(data, itemCount),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: true,
  };
  const value = JSON.stringify({ ...query, state });
  const byteCount = countBytes(value);
  if (byteCount <= MAX_VALUE_BYTES || itemCount === 0) return { value, byteCount };
  return serializeQuery(query, data, Math.floor(itemCount / 2));
}

/** Query data is immutable, so only the data that changed is serialized again. */
const entriesByData = new WeakMap<object, CacheEntry>();

function getEntry(query: DehydratedQuery): CacheEntry {
  const data = query.state.data as object;
  const entry =
    entriesByData.get(data) ??
    serializeQuery(query, data, Array.isArray(data) ? data.length : MAX_PAGED_ITEMS);
  entriesByData.set(data, entry);
  return entry;
}

/** Returns the values to store, by query hash: the most recent queries of each resource. */
export function selectCacheValues(queries: DehydratedQuery[]): Map<string, string> {
  const newestFirst = orderBy(queries, [(query) => query.state.dataUpdatedAt], ['desc']);
  const rankedQueries = Object.values(
    groupBy(newestFirst, ({ queryKey }) => String(queryKey[1])),
  ).flatMap((group) =>
    group.slice(0, MAX_QUERIES_PER_RESOURCE).map((query, rank) => ({ query, rank })),
  );

  const values = new Map<string, string>();
  let totalBytes = 0;
  for (const { query } of orderBy(rankedQueries, ['rank'], ['asc'])) {
    const { value, byteCount } = getEntry(query);
    if (totalBytes + byteCount > MAX_TOTAL_BYTES) continue;
    totalBytes += byteCount;
    values.set(query.queryHash, value);
  }
  return values;
}
