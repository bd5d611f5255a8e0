import {
  CancelledError,
  type InfiniteData,
  infiniteQueryOptions,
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

export type Pages<Row> = InfiniteData<Page<Row>, string | null>;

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
    queryFn: ({ pageParam, signal }) => {
      // A refetch requests every loaded page, and stops on cancellation only if `signal` is read.
      if (signal.aborted) throw new CancelledError();
      return fetchPage(pageParam);
    },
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

/** Rebuilds `list` from the other cached lists if it was never loaded or is older than the unfiltered list. */
const applyOfflineFilter = <Row extends IdentifiedRow>(
  queryClient: QueryClient,
  list: PagedRows<Row>,
  { listsKey, unfilteredListKey, matchesRow, compareRows }: OfflineFilter<Row>,
): PagedRows<Row> => {
  const unfilteredList = queryClient.getQueryState<Pages<Row>>(unfilteredListKey);
  if (!unfilteredList?.data || unfilteredList.dataUpdatedAt <= list.dataUpdatedAt) return list;
  return {
    ...list,
    rows: getCachedRows<Row>(queryClient, listsKey).filter(matchesRow).sort(compareRows),
    dataUpdatedAt: unfilteredList.dataUpdatedAt,
    isPartial: list.rows ? list.isPartial : unfilteredList.data.pages.every((page) => page.next !== null),
  };
};

/** The previous filter's rows stay while the next filter loads, but its empty state would be a wrong answer. */
const keepPreviousRows = <Row>(previousData: Pages<Row> | undefined): Pages<Row> | undefined =>
  previousData?.pages[0]?.results.length ? previousData : undefined;

export const usePagedRows = <Row extends IdentifiedRow>(
  options: ReturnType<typeof createPagedOptions<Row>>,
  offlineFilter?: OfflineFilter<Row>,
): PagedRows<Row> => {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({ ...options, placeholderData: isOffline ? undefined : keepPreviousRows<Row> });
  const { data, error, dataUpdatedAt, hasNextPage, refetch, fetchNextPage } = query;
  const rows = useMemo(() => data && getUniqueRows(data.pages), [data]);

  const loadNextPage = async () => {
    // Starting now would cancel a refetch in flight and leave the loaded pages stale.
    await Promise.allSettled([queryClient.getQueryCache().find({ queryKey: options.queryKey })?.promise]);
    await fetchNextPage({ cancelRefetch: false });
  };

  const list: PagedRows<Row> = {
    rows,
    error,
    dataUpdatedAt,
    isPartial: hasNextPage,
    loadNextPage: () => hasNextPage && void loadNextPage(),
    refetch,
  };
  return isOffline && offlineFilter ? applyOfflineFilter(queryClient, list, offlineFilter) : list;
};
