import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Page } from '@tendero/api';
import { useMemo } from 'react';

import { useIsOffline } from '../offline/connectivity';

export interface IdentifiedRow {
  id: string;
}

export type Pages<Row> = InfiniteData<Page<Row>>;

export interface PagedRows<Row> {
  /** Undefined until there is something to show. */
  rows: Row[] | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  /** True when the server may have rows that are not in `rows`. */
  isPartial: boolean;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

/** Says how to answer a filtered list from the cached lists of its resource while offline. */
interface OfflineFilter<Row> {
  listsKey: QueryKey;
  unfilteredListKey: QueryKey;
  matchesRow: (row: Row) => boolean;
  compareRows: (left: Row, right: Row) => number;
}

export const createPagedOptions = <Row>(
  queryKey: QueryKey,
  fetchPage: (pageUrl: string | null) => Promise<Page<Row>>,
) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    // Structural sharing compares by index, so one inserted row would give every later row a new identity.
    structuralSharing: false,
  });

/** A row that changed position between two page requests can arrive twice; its last copy wins. */
const getUniqueRows = <Row extends IdentifiedRow>(pages: Page<Row>[]): Row[] => [
  ...new Map(pages.flatMap((page) => page.results).map((row) => [row.id, row])).values(),
];

/** Returns the rows of every cached list under `listsKey`, each from the most recently fetched list that has it. */
export const getCachedRows = <Row extends IdentifiedRow>(queryClient: QueryClient, listsKey: QueryKey): Row[] => {
  const queries = queryClient.getQueryCache().findAll({ queryKey: listsKey });
  queries.sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt);
  return getUniqueRows(queries.flatMap(({ queryKey }) => queryClient.getQueryData<Pages<Row>>(queryKey)?.pages ?? []));
};

const filterCachedRows = <Row extends IdentifiedRow>(
  queryClient: QueryClient,
  { listsKey, unfilteredListKey, matchesRow, compareRows }: OfflineFilter<Row>,
): Partial<PagedRows<Row>> => {
  const unfilteredList = queryClient.getQueryState<Pages<Row>>(unfilteredListKey);
  if (!unfilteredList?.data) return {};
  return {
    rows: getCachedRows<Row>(queryClient, listsKey).filter(matchesRow).sort(compareRows),
    dataUpdatedAt: unfilteredList.dataUpdatedAt,
    isPartial: unfilteredList.data.pages.every((page) => page.next !== null),
  };
};

export const usePagedRows = <Row extends IdentifiedRow>(
  options: ReturnType<typeof createPagedOptions<Row>>,
  offlineFilter?: OfflineFilter<Row>,
): PagedRows<Row> => {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({ ...options, placeholderData: isOffline ? undefined : keepPreviousData });
  const { data, error, dataUpdatedAt, hasNextPage, refetch, fetchNextPage } = query;
  const rows = useMemo(() => data && getUniqueRows(data.pages), [data]);

  const loadNextPage = async () => {
    // Starting now would cancel a refetch in flight and leave the loaded pages stale.
    await Promise.allSettled([queryClient.getQueryCache().find({ queryKey: options.queryKey })?.promise]);
    await fetchNextPage({ cancelRefetch: false });
  };

  return {
    rows,
    error,
    dataUpdatedAt,
    isPartial: hasNextPage,
    loadNextPage: () => hasNextPage && void loadNextPage(),
    refetch,
    ...(isOffline && !rows && offlineFilter && filterCachedRows(queryClient, offlineFilter)),
  };
};
