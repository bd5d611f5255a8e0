import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Promotion } from '@tendero/api';

import { useIdempotentMutation } from './idempotency';
import { createPagedOptions, usePagedRows } from './pagedRows';
import { JOB_POLL_INTERVAL_MS } from './polling';
import { useApi } from '../auth/SessionProvider';

const promotionKeys = {
  all: ['promotions'],
  list: ['promotions', 'list'],
  audiences: ['promotions', 'audiences'],
};

export const usePromotions = () =>
  usePagedRows<Promotion>({
    ...createPagedOptions(promotionKeys.list, useApi().promotions.listPromotions),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.results.some(({ status }) => status === 'queued') && JOB_POLL_INTERVAL_MS,
  });

export const useAudiences = () =>
  useQuery({ queryKey: promotionKeys.audiences, queryFn: useApi().promotions.getAudiences, staleTime: 0 });

export const useSendPromotion = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().promotions.sendPromotion, {
    onSettled: () => void queryClient.invalidateQueries({ queryKey: promotionKeys.all }),
  });
};
