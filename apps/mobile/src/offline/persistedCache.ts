import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { APP_VERSION } from '../version';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** Android cannot read back an AsyncStorage value above about 2 MB. */
const MAX_QUERY_BYTES = 1_400_000;
const MAX_PAGES_PER_LIST = 4;
const CHECKSUM_LENGTH = 64;
/** The persister deletes a stored cache that has no timestamp. */
const DISCARDED_CACHE: PersistedClient = { timestamp: 0, buster: '', clientState: { mutations: [], queries: [] } };

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

const keepFirstPages = (data: unknown): unknown =>
  isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_PAGES_PER_LIST), pageParams: data.pageParams.slice(0, MAX_PAGES_PER_LIST) }
    : data;

/** The error of a failed refetch is dropped, so that it is not shown again at the next start. */
const trimQuery = (query: PersistedQuery): PersistedQuery => ({
  ...query,
  state: { ...query.state, data: keepFirstPages(query.state.data), status: 'success', error: null },
});

/** Search results are dropped first, then the least recently updated queries. */
const compareByRetention = (left: PersistedQuery, right: PersistedQuery): number => {
  const isSearch = (query: PersistedQuery) => Number(query.queryHash.includes('"search":'));
  return isSearch(left) - isSearch(right) || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
};

const selectFittingQueries = (queries: PersistedQuery[]): PersistedQuery[] => {
  const fittingQueries: PersistedQuery[] = [];
  let remainingBytes = MAX_QUERY_BYTES;
  for (const query of queries.map(trimQuery).sort(compareByRetention)) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    fittingQueries.push(query);
  }
  return fittingQueries;
};

/** Detects any damage, including valid JSON of the wrong shape, which would crash a screen at every start. */
const computeChecksum = (json: string): Promise<string> => digestStringAsync(CryptoDigestAlgorithm.SHA256, json);

const serializeCache = async (client: PersistedClient): Promise<string> => {
  const queries = selectFittingQueries(client.clientState.queries);
  const json = JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  return (await computeChecksum(json)) + json;
};

const deserializeCache = async (text: string): Promise<PersistedClient> => {
  const json = text.slice(CHECKSUM_LENGTH);
  if (!text.startsWith(await computeChecksum(json))) return DISCARDED_CACHE;
  const client: PersistedClient = JSON.parse(json);
  // The persister's maxAge covers the last write of the whole cache, not each query's own age.
  const queries = client.clientState.queries.filter(({ state }) => Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS);
  return { ...client, clientState: { mutations: [], queries } };
};

export const createPersistOptions = (memberId: string | undefined) => ({
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeCache,
    deserialize: deserializeCache,
  }),
  maxAge: CACHE_MAX_AGE_MS,
  buster: `${APP_VERSION}:${memberId}`,
  // By default a query whose last refetch failed is left out, although it still has data.
  dehydrateOptions: { shouldDehydrateQuery: (query: Query) => query.state.data !== undefined },
});
