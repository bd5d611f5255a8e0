import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** Android cannot read back an AsyncStorage value above about 2 MB. */
const MAX_QUERY_BYTES = 1_400_000;
const MAX_PAGES_PER_LIST = 4;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

const keepFirstPages = (query: PersistedQuery): PersistedQuery => {
  const { data } = query.state;
  if (!isInfiniteData(data)) return query;
  const firstPages = {
    pages: data.pages.slice(0, MAX_PAGES_PER_LIST),
    pageParams: data.pageParams.slice(0, MAX_PAGES_PER_LIST),
  };
  return { ...query, state: { ...query.state, data: firstPages } };
};

/** Search results are dropped first, then the least recently updated queries. */
const compareByRetention = (left: PersistedQuery, right: PersistedQuery): number => {
  const isSearch = (query: PersistedQuery) => Number(query.queryHash.includes('"search":'));
  return isSearch(left) - isSearch(right) || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
};

const serializeCache = (client: PersistedClient): string => {
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_QUERY_BYTES;
  for (const query of client.clientState.queries.map(keepFirstPages).sort(compareByRetention)) {
    remainingBytes -= new TextEncoder().encode(JSON.stringify(query)).length;
    if (remainingBytes < 0) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

/** The persister's maxAge covers the last write of the whole cache, so each query's own age is checked here. */
const deserializeCache = (text: string): PersistedClient => {
  const client: PersistedClient = JSON.parse(text);
  const queries = client.clientState.queries.filter(({ state }) => Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS);
  return { ...client, clientState: { mutations: [], queries } };
};

export const createCachePersister = (): Persister =>
  createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
