import { QueryClient, QueryObserver } from '@tanstack/react-query';
import type { Order, Product } from '@tendero/api';

import { applyOrderChange, invalidateOrderTotals, type OrderFilter, orderKeys } from './orders';
import { createPagedOptions, type Pages } from './pagedRows';
import { applyProductChange, DEFAULT_PRODUCT_FILTER, productKeys } from './products';
import { buildOrder, buildOrderDetail, buildPage, buildProduct, EARLIER, LATER, NOW } from '../testing/builders';

const PRODUCT_LIST_KEY = productKeys.list(DEFAULT_PRODUCT_FILTER);

let queryClient: QueryClient;

const setRows = (queryKey: unknown[], rows: object[], next: string | null = null) =>
  queryClient.setQueryData(queryKey, { pages: [buildPage(rows, next)], pageParams: [null] });

const getRows = <Row>(queryKey: unknown[]) =>
  queryClient.getQueryData<Pages<Row>>(queryKey)?.pages.flatMap((page) => page.results);

const getOrderNumbers = (filter: OrderFilter = {}) =>
  getRows<Order>(orderKeys.list(filter))?.map(({ number }) => number);

const resolveLater = <Value>(value: Value) => new Promise<Value>((resolve) => setTimeout(resolve, 100, value));

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

describe('an order change', () => {
  it('inserts orders by number, once, whatever order they arrive in', () => {
    setRows(orderKeys.list({}), [buildOrder({ number: 1 })]);
    for (const number of [3, 2, 3]) applyOrderChange(queryClient, buildOrder({ number }));
    expect(getOrderNumbers()).toEqual([3, 2, 1]);
  });

  it('leaves an order below the loaded rows to its own page', () => {
    setRows(orderKeys.list({}), [buildOrder({ number: 90 })], '/orders?cursor=2');
    applyOrderChange(queryClient, buildOrder({ number: 7 }));
    expect(getOrderNumbers()).toEqual([90]);
  });

  it('moves the order to the list of its new status', () => {
    setRows(orderKeys.list({ status: 'pending' }), [buildOrder()]);
    setRows(orderKeys.list({ status: 'in_transit' }), []);
    applyOrderChange(queryClient, buildOrder({ status: 'in_transit', updated_at: NOW }));
    expect([getOrderNumbers({ status: 'pending' }), getOrderNumbers({ status: 'in_transit' })]).toEqual([[], [1]]);
  });

  it.each<[OrderFilter, number[]]>([
    [{ search: 'perez maria' }, [12]],
    [{ search: 'jose' }, []],
    [{ search: '#12' }, [12]],
    [{ search: '1' }, []],
    [{ date_from: '2026-03-31', date_to: '2026-03-31' }, [12]],
    [{ date_from: '2026-04-01', date_to: '2026-04-01' }, []],
  ])('follows the filter %j', (filter, expectedNumbers) => {
    setRows(orderKeys.list(filter), []);
    applyOrderChange(
      queryClient,
      buildOrder({ number: 12, customer_name: 'María Pérez', created_at: '2026-03-31T21:30:00-05:00' }),
    );
    expect(getOrderNumbers(filter)).toEqual(expectedNumbers);
  });

  it('is ignored when the cached row is newer', () => {
    setRows(orderKeys.list({}), [buildOrder({ status: 'delivered', updated_at: LATER })]);
    applyOrderChange(queryClient, buildOrder({ status: 'in_transit', updated_at: NOW }));
    expect(getRows(orderKeys.list({}))).toMatchObject([{ status: 'delivered' }]);
  });

  it('does not return an order to the Pending list when its older row arrives late', () => {
    setRows(orderKeys.list({}), [buildOrder({ status: 'in_transit', updated_at: NOW })]);
    setRows(orderKeys.list({ status: 'pending' }), []);
    applyOrderChange(queryClient, buildOrder({ status: 'pending', updated_at: EARLIER }));
    expect(getOrderNumbers({ status: 'pending' })).toEqual([]);
  });
});

describe('a product change', () => {
  it('updates the list and the detail', () => {
    setRows(PRODUCT_LIST_KEY, [buildProduct()]);
    queryClient.setQueryData(productKeys.detail('product-1'), buildProduct());
    applyProductChange(queryClient, buildProduct({ stock: 7, updated_at: NOW }));
    expect(getRows(PRODUCT_LIST_KEY)).toMatchObject([{ stock: 7 }]);
    expect(queryClient.getQueryData(productKeys.detail('product-1'))).toMatchObject({ stock: 7 });
  });

  it('is ignored when the cached row is newer, also across a change of UTC offset', () => {
    setRows(PRODUCT_LIST_KEY, [buildProduct({ stock: 4, updated_at: '2026-11-01T01:10:00-05:00' })]);
    applyProductChange(queryClient, buildProduct({ stock: 7, updated_at: '2026-11-01T01:50:00-04:00' }));
    expect(getRows(PRODUCT_LIST_KEY)).toMatchObject([{ stock: 4 }]);
  });

  it('leaves an invalidated list invalidated', async () => {
    setRows(PRODUCT_LIST_KEY, [buildProduct()]);
    await queryClient.invalidateQueries();
    applyProductChange(queryClient, buildProduct({ stock: 7, updated_at: NOW }));
    expect(queryClient.getQueryState(PRODUCT_LIST_KEY)?.isInvalidated).toBe(true);
  });
});

describe('a cancelled refetch', () => {
  it("requests none of a list's remaining pages", async () => {
    const fetchPage = jest.fn(() => resolveLater(buildPage([], '/orders?cursor=next')));
    queryClient.infiniteQuery({ ...createPagedOptions(orderKeys.list({}), fetchPage), pages: 20 }).catch(jest.fn());
    await queryClient.cancelQueries();
    await jest.runAllTimersAsync();
    expect(fetchPage).toHaveBeenCalledTimes(1);
  });
});

describe('an event during a request whose response predates it', () => {
  it('survives the refetch of a list', async () => {
    setRows(orderKeys.list({}), [buildOrder({ number: 1 })]);
    void queryClient.infiniteQuery(
      createPagedOptions(orderKeys.list({}), () => resolveLater(buildPage([buildOrder({ number: 1 })]))),
    );
    applyOrderChange(queryClient, buildOrder({ number: 2 }));
    await jest.runAllTimersAsync();
    expect(getOrderNumbers()).toEqual([2, 1]);
  });

  it('survives the prefetch of a list that no screen shows yet', async () => {
    void queryClient.infiniteQuery(
      createPagedOptions(PRODUCT_LIST_KEY, () => resolveLater(buildPage([buildProduct({ stock: 10 })]))),
    );
    applyProductChange(queryClient, buildProduct({ stock: 7, updated_at: NOW }));
    await jest.runAllTimersAsync();
    expect(getRows<Product>(PRODUCT_LIST_KEY)).toMatchObject([{ stock: 7 }]);
  });

  const observeQuery = (queryKey: unknown[], staleData: object, currentData: object) => {
    const queryFn = jest.fn().mockReturnValueOnce(resolveLater(staleData)).mockResolvedValue(currentData);
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
  };

  it("restarts the first load of the order's detail", async () => {
    const cancelledOrder = buildOrderDetail({ status: 'cancelled', updated_at: NOW });
    observeQuery(orderKeys.detail('order-1'), buildOrderDetail({ status: 'pending' }), cancelledOrder);
    applyOrderChange(queryClient, cancelledOrder);
    await jest.runAllTimersAsync();
    expect(queryClient.getQueryData(orderKeys.detail('order-1'))).toMatchObject({ status: 'cancelled' });
  });

  it('restarts the first load of the pending count', async () => {
    observeQuery(orderKeys.summary, { pending_count: 0 }, { pending_count: 1 });
    invalidateOrderTotals(queryClient);
    await jest.runAllTimersAsync();
    expect(queryClient.getQueryData(orderKeys.summary)).toEqual({ pending_count: 1 });
  });
});
