/**
 * An order is new while it is pending, came from a customer after the sign-in on this phone, and has not been opened on
 * this phone. The opened numbers live in the query cache, so they are persisted and erased with it.
 */
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Order } from '@tendero/api';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect } from 'react';

import { useOrders } from './orders';
import { useSession } from '../auth/SessionProvider';

const MAX_OPENED_NUMBER_COUNT = 500;
const OPENED_NUMBERS_KEY = ['orders', 'openedNumbers'];

export const useIsNewOrder = (): ((order: Order) => boolean) => {
  const signedInAt = useSession().session?.signed_in_at;
  const { data: openedNumbers } = useQuery<number[]>({ queryKey: OPENED_NUMBERS_KEY, queryFn: skipToken });
  return useCallback(
    ({ status, channel, number, created_at: createdAt }) =>
      signedInAt !== undefined &&
      status === 'pending' &&
      channel === 'storefront' &&
      parseISO(createdAt) > parseISO(signedInAt) &&
      !openedNumbers?.includes(number),
    [openedNumbers, signedInAt],
  );
};

/** `isLowerBound` is true when pending orders that are not loaded may be new too. */
export const useNewOrderCount = (): { count: number; isLowerBound: boolean } => {
  const { rows = [], isPartial } = useOrders({ status: 'pending' });
  const newOrders = rows.filter(useIsNewOrder());
  return { count: newOrders.length, isLowerBound: isPartial && newOrders.at(-1) === rows.at(-1) };
};

export const useMarkOrderOpened = (orderNumber: number): void => {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.setQueryData<number[]>(OPENED_NUMBERS_KEY, (numbers = []) =>
      numbers.includes(orderNumber) ? numbers : [orderNumber, ...numbers].slice(0, MAX_OPENED_NUMBER_COUNT),
    );
  }, [orderNumber, queryClient]);
};
