import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { isOutageError } from '@tendero/api';
import { type PropsWithChildren, useEffect, useMemo, useRef } from 'react';

import { CACHE_MAX_AGE_MS, createPersistOptions } from './persistedCache';
import { useSession } from '../auth/SessionProvider';
import { useAdapters } from '../device/adapters';

const STALE_TIME_MS = 10_000;
const MAX_OUTAGE_RETRY_COUNT = 2;

const createMemberCache = (memberId: string | undefined) => ({
  memberId,
  queryClient: new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        refetchOnWindowFocus: 'always',
        // A retry waits until the app is online again.
        retry: (failureCount, error) => isOutageError(error) && failureCount < MAX_OUTAGE_RETRY_COUNT,
      },
      // In the default mode, a write made offline would be queued and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  }),
  persistOptions: createPersistOptions(memberId),
});

/** Gives each membership its own cache, and erases it when the membership ends. */
export const QueryCacheProvider = ({ children }: PropsWithChildren) => {
  const { files } = useAdapters();
  const memberId = useSession().session?.member?.id;
  const cache = useMemo(() => createMemberCache(memberId), [memberId]);
  const previousCache = useRef(cache);

  useEffect(() => {
    const endedCache = previousCache.current;
    previousCache.current = cache;
    // A start without a membership erases too, in case the app was closed during sign-out.
    if (endedCache === cache && cache.memberId) return;
    endedCache.queryClient.clear();
    void endedCache.persistOptions.persister.removeClient();
    void files.clearCachedFiles();
  }, [cache, files]);

  if (!memberId) return <QueryClientProvider client={cache.queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider key={memberId} client={cache.queryClient} persistOptions={cache.persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
};
