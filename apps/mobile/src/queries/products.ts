import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api, Product, Query, Schemas } from '@tendero/api';

import { findNewestRow, findRow, isOlderVersion, patchQueries, refreshQueries, replaceRow } from './cachePatches';
import { categoryKeys } from './categories';
import { useIdempotentMutation } from './idempotency';
import { createPagedOptions, getCachedRows, type Pages, usePagedRows } from './pagedRows';
import { getListPollIntervalMs, LIVE_DATA_POLL_INTERVAL_MS } from './polling';
import { reportKeys } from './reports';
import { useHasPermission } from '../auth/membership';
import { useApi } from '../auth/SessionProvider';
import { normalizeBarcode } from '../format/barcodes';
import { compareNames, matchesSearch } from '../format/text';
import { useIsOffline } from '../offline/connectivity';

type ProductFilter = Pick<Query<'/products'>, 'search' | 'category_id'> & { active: boolean };

export const DEFAULT_PRODUCT_FILTER: ProductFilter = { active: true };

export const productKeys = {
  lists: ['products', 'list'],
  list: (filter: ProductFilter) => ['products', 'list', filter],
  details: ['products', 'detail'],
  detail: (id: string | undefined) => ['products', 'detail', id],
  summary: ['products', 'summary'],
  stockLists: ['stock', 'list'],
};

const hasBarcode = (product: Product, barcode: string): boolean =>
  product.barcode !== '' && normalizeBarcode(product.barcode) === normalizeBarcode(barcode);

/** Mirrors the server's filter, for offline use. */
const matchesFilter = (product: Product, { active, category_id, search = '' }: ProductFilter): boolean =>
  product.active === active &&
  product.category_id === (category_id ?? product.category_id) &&
  (matchesSearch(product.name, search) || hasBarcode(product, search));

export const applyProductChange = (queryClient: QueryClient, product: Product): void => {
  patchQueries<Product>(queryClient, productKeys.detail(product.id), (cachedProduct) =>
    isOlderVersion(product, cachedProduct) ? cachedProduct : product,
  );
  patchQueries<Pages<Product>>(queryClient, productKeys.lists, (data) => {
    const cachedProduct = findRow(data, product.id);
    return !cachedProduct || isOlderVersion(product, cachedProduct) ? data : replaceRow(data, product.id, [product]);
  });
};

/** Refetches the counts, alerts and valuations that the server derives from stock. */
export const invalidateStockTotals = (queryClient: QueryClient): void =>
  refreshQueries(queryClient, productKeys.summary, productKeys.stockLists, reportKeys.inventory);

export const invalidateCatalog = (queryClient: QueryClient): void => {
  refreshQueries(queryClient, productKeys.lists, productKeys.details, categoryKeys.all, reportKeys.belowCost);
  invalidateStockTotals(queryClient);
};

export const getProductListOptions = (api: Api, filter: ProductFilter) =>
  createPagedOptions(productKeys.list(filter), (pageUrl) => api.products.listProducts(filter, pageUrl));

export const useProducts = (filter: ProductFilter) =>
  usePagedRows<Product>(
    { ...getProductListOptions(useApi(), filter), refetchInterval: getListPollIntervalMs },
    {
      listsKey: productKeys.lists,
      unfilteredListKey: productKeys.list({ active: filter.active }),
      matchesRow: (product) => matchesFilter(product, filter),
      compareRows: (left, right) => compareNames(left.name, right.name),
    },
  );

/** A list's row has every field, so it stands in for a detail that is not loaded or is older. */
export const useProduct = (id: string | undefined) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const listRow = id ? findNewestRow<Product>(queryClient, productKeys.lists, id) : undefined;
  return useQuery({
    queryKey: productKeys.detail(id),
    queryFn: id ? () => api.products.getProduct(id) : skipToken,
    placeholderData: listRow,
    select: (product) => (listRow && isOlderVersion(product, listRow) ? listRow : product),
  });
};

export const useProductSummary = () =>
  useQuery({
    queryKey: productKeys.summary,
    queryFn: useApi().products.getSummary,
    enabled: useHasPermission('catalog', 'stock'),
    subscribed: useIsFocused(),
    refetchInterval: LIVE_DATA_POLL_INTERVAL_MS,
  });

export const useFindProductsByBarcode = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  return async (barcode: string): Promise<Product[]> =>
    isOffline
      ? getCachedRows<Product>(queryClient, productKeys.lists).filter((product) => hasBarcode(product, barcode))
      : (await api.products.listProducts({ barcode }, null)).results;
};

const useStoreWrittenProduct = () => {
  const queryClient = useQueryClient();
  return (product: Product): void => {
    queryClient.setQueryData<Product>(productKeys.detail(product.id), (cachedProduct) => cachedProduct ?? product);
    applyProductChange(queryClient, product);
    invalidateCatalog(queryClient);
  };
};

export const useCreateProduct = () =>
  useIdempotentMutation(useApi().products.createProduct, { onSuccess: useStoreWrittenProduct() });

export const useUpdateProduct = () => {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, changes }: { id: string; changes: Schemas['PatchedProductInputRequest'] }) =>
      api.products.updateProduct(id, changes),
    onSuccess: useStoreWrittenProduct(),
  });
};

export const useDeleteProduct = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useApi().products.deleteProduct,
    onSuccess: (_, id) => {
      patchQueries<Pages<Product>>(queryClient, productKeys.lists, (data) => replaceRow(data, id, []));
      invalidateCatalog(queryClient);
    },
  });
};

/** The photo requests, each of which stores the product that it returns. */
export const usePhotoRequests = (): Pick<Api['products'], 'uploadPhoto' | 'removePhoto' | 'setCoverPhoto'> => {
  const { products } = useApi();
  const queryClient = useQueryClient();
  const storeProduct = (product: Product): Product => {
    applyProductChange(queryClient, product);
    return product;
  };
  return {
    uploadPhoto: (...args) => products.uploadPhoto(...args).then(storeProduct),
    removePhoto: (...args) => products.removePhoto(...args).then(storeProduct),
    setCoverPhoto: (...args) => products.setCoverPhoto(...args).then(storeProduct),
  };
};
