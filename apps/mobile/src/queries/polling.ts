/** Live events can be lost, so the data that they update is also polled slowly. */
export const LIVE_DATA_POLL_INTERVAL_MS = 30_000;

/** A refetch requests every loaded page, so a longer list is polled less often. */
export const getListPollIntervalMs = ({ state }: { state: { data?: { pages: unknown[] } } }): number =>
  LIVE_DATA_POLL_INTERVAL_MS * (state.data?.pages.length ?? 1);

export const JOB_POLL_INTERVAL_MS = 1000;
