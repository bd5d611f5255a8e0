import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { Api, Membership, Permission } from '@tendero/api';
import { useEffect, useEffectEvent } from 'react';

import { hasAnyPermission, useMembership } from '../auth/membership';
import { useApi } from '../auth/SessionProvider';
import { getCategoriesOptions } from '../queries/categories';
import { getCustomerListOptions } from '../queries/customers';
import { DEFAULT_PRODUCT_FILTER, getProductListOptions } from '../queries/products';

const PREFETCHED_PRODUCT_PAGE_COUNT = 2;

/** Maps the first element of a query key to the permissions that may hold its data. Any other key is for owners. */
const PERMISSIONS_BY_RESOURCE: Record<string, Permission[]> = {
  orders: ['orders'],
  products: ['catalog', 'stock', 'orders'],
  categories: ['catalog', 'stock', 'orders'],
  imports: ['catalog'],
  stock: ['stock'],
  customers: ['customers'],
  promotions: ['promotions'],
  reports: ['reports'],
};

const hasCosts = (query: Query): boolean => JSON.stringify(query.state.data ?? null).includes('"cost_price":');

const eraseForbiddenData = (queryClient: QueryClient, member: Membership): void => {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !hasAnyPermission(member, ...(PERMISSIONS_BY_RESOURCE[String(queryKey[0])] ?? [])),
  });
  if (!hasAnyPermission(member, 'catalog', 'reports')) void queryClient.resetQueries({ predicate: hasCosts });
};

/** Tabs that were never opened then show at once, and also offline. */
const prefetchTabs = (queryClient: QueryClient, api: Api, member: Membership): Promise<unknown> => {
  const canSeeCatalog = hasAnyPermission(member, 'catalog', 'stock');
  const productOptions = {
    ...getProductListOptions(api, DEFAULT_PRODUCT_FILTER),
    pages: PREFETCHED_PRODUCT_PAGE_COUNT,
  };
  return Promise.allSettled([
    canSeeCatalog && queryClient.infiniteQuery(productOptions),
    canSeeCatalog && queryClient.query(getCategoriesOptions(api)),
    hasAnyPermission(member, 'customers') && queryClient.infiniteQuery(getCustomerListOptions(api, '')),
  ]);
};

/** Matches the cache to the member's permissions, at start and whenever they change. */
export const useCacheMaintenance = (): void => {
  const api = useApi();
  const queryClient = useQueryClient();
  const member = useMembership();

  const handlePermissionsChange = useEffectEvent(() => {
    eraseForbiddenData(queryClient, member);
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    void prefetchTabs(queryClient, api, member);
  });

  useEffect(() => handlePermissionsChange(), [member.permissions, member.role]);
};
