import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

/** Counts down to `endEpochMs`, and is 0 from then on. */
export const useRemainingSeconds = (endEpochMs: number): number => {
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    const updateSeconds = () => setRemainingSeconds(Math.max(0, Math.ceil((endEpochMs - Date.now()) / 1000)));
    updateSeconds();
    const timer = setInterval(updateSeconds, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endEpochMs]);

  return remainingSeconds;
};
