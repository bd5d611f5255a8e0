/** Live events can be lost, so the data that they update is also polled slowly. */
export const LIVE_DATA_POLL_INTERVAL_MS = 30_000;

export const JOB_POLL_INTERVAL_MS = 1000;
