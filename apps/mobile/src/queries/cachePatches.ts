import { noop, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';

import type { Pages } from './pagedRows';

interface VersionedRow {
  id: string;
  updated_at: string;
}

/** Events and responses can arrive out of order, so each patch compares versions. */
export const isOlderVersion = (row: VersionedRow, otherRow: VersionedRow): boolean =>
  parseISO(row.updated_at) < parseISO(otherRow.updated_at);

/** Applies `patchData` to every cached query under `queryKey`. It must return its input when nothing changes. */
export const patchQueries = <Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patchData: (data: Data, queryKey: QueryKey) => Data,
): void => {
  const patchQuery = (query: Query): void => {
    const { data, dataUpdatedAt, isInvalidated } = queryClient.getQueryState<Data>(query.queryKey) ?? {};
    const patchedData = data === undefined ? data : patchData(data, query.queryKey);
    if (patchedData === data) return;
    // One fresh row does not make the rest of the query fresh.
    queryClient.setQueryData(query.queryKey, patchedData, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  };

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    patchQuery(query);
    // A response in flight may predate the change and would overwrite the patch.
    query.promise?.then(() => patchQuery(query), noop);
  }
};

/** Marks the queries under `queryKeys` stale and refetches those on screen. */
export const refreshQueries = (queryClient: QueryClient, ...queryKeys: QueryKey[]): void => {
  for (const queryKey of queryKeys) {
    // Invalidation alone would reuse a first load in flight, which may predate the change.
    void queryClient.cancelQueries({ queryKey, type: 'active' });
    void queryClient.invalidateQueries({ queryKey });
  }
};

export const findRow = <Row extends VersionedRow>(data: Pages<Row>, id: string): Row | undefined =>
  data.pages.map((page) => page.results.find((row) => row.id === id)).find((row) => row !== undefined);

/** Returns the newest version of the row with `id` among the cached lists under `listsKey`. */
export const findNewestRow = <Row extends VersionedRow>(
  queryClient: QueryClient,
  listsKey: QueryKey,
  id: string,
): Row | undefined => {
  let newestRow: Row | undefined;
  for (const [, data] of queryClient.getQueriesData<Pages<Row>>({ queryKey: listsKey })) {
    const row = data && findRow(data, id);
    if (row && (!newestRow || isOlderVersion(newestRow, row))) newestRow = row;
  }
  return newestRow;
};

/** Replaces the row with `id` by `replacements`: none removes it. */
export const replaceRow = <Row extends VersionedRow>(
  data: Pages<Row>,
  id: string,
  replacements: Row[],
): Pages<Row> => ({
  ...data,
  pages: data.pages.map((page) => ({
    ...page,
    results: page.results.flatMap((row) => (row.id === id ? replacements : [row])),
  })),
});
