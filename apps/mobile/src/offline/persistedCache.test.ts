import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import type { Order } from '@tendero/api';

import { createPersistOptions } from './persistedCache';
import type { Pages } from '../queries/pagedRows';
import { buildOrder, buildOrderDetail, buildPage } from '../testing/builders';

const STORAGE_KEY = 'query-cache';
const MAX_STORED_BYTES = 1_500_000;
const DAY_MS = 24 * 60 * 60 * 1000;

let queryClient: QueryClient;

const createQueryClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

const saveCache = async () => {
  await persistQueryClientSave({ queryClient, ...createPersistOptions('member-1') });
  return (await AsyncStorage.getItem(STORAGE_KEY)) ?? '';
};

const restoreCache = async (memberId = 'member-1') => {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(memberId) });
  return restoredClient;
};

const getRestoredKeys = async (memberId?: string) =>
  (await restoreCache(memberId)).getQueriesData({}).map(([queryKey]) => queryKey);

beforeEach(async () => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  await AsyncStorage.clear();
});

describe('size', () => {
  it('keeps the newest 200 of 5,000 scrolled orders, under 1.5 MB', async () => {
    const pageParams = Array.from({ length: 100 }, (_, pageIndex) => pageIndex);
    const pages = pageParams.map((pageIndex) => {
      const orders = Array.from({ length: 50 }, (_, index) => buildOrder({ number: 5000 - pageIndex * 50 - index }));
      return buildPage(orders, `/orders?cursor=${pageIndex + 1}`);
    });
    queryClient.setQueryData(['orders'], { pages, pageParams });

    expect(Buffer.byteLength(await saveCache())).toBeLessThan(MAX_STORED_BYTES);
    expect((await restoreCache()).getQueryData<Pages<Order>>(['orders'])?.pages).toEqual(pages.slice(0, 4));
  });

  it('drops the least recently loaded details to stay under 1.5 MB of UTF-8', async () => {
    for (let number = 1; number <= 600; number += 1) {
      queryClient.setQueryData([number], buildOrderDetail({ number, notes: '€'.repeat(1000) }));
      jest.advanceTimersByTime(1000);
    }

    expect(Buffer.byteLength(await saveCache())).toBeLessThan(MAX_STORED_BYTES);
    expect(await getRestoredKeys()).toContainEqual([600]);
    expect(await getRestoredKeys()).not.toContainEqual([1]);
  });

  it('drops search results before an older list', async () => {
    queryClient.setQueryData(['products'], 'x'.repeat(800_000));
    jest.advanceTimersByTime(1000);
    queryClient.setQueryData(['products', { search: 'cola' }], 'x'.repeat(800_000));
    await saveCache();
    expect(await getRestoredKeys()).toEqual([['products']]);
  });

  it('keeps the other queries when one does not fit', async () => {
    queryClient.setQueryData(['categories'], []);
    jest.advanceTimersByTime(1000);
    queryClient.setQueryData(['reports'], 'x'.repeat(MAX_STORED_BYTES));
    await saveCache();
    expect(await getRestoredKeys()).toEqual([['categories']]);
  });
});

describe('age', () => {
  it.each([
    [6.9, [['categories']]],
    [7.1, []],
  ])('after %d days restores %j', async (dayCount, expectedKeys) => {
    queryClient.setQueryData(['categories'], []);
    await saveCache();
    jest.advanceTimersByTime(dayCount * DAY_MS);
    expect(await getRestoredKeys()).toEqual(expectedKeys);
  });

  it('expires an old query in a recently written cache', async () => {
    queryClient.setQueryData(['customers'], []);
    jest.advanceTimersByTime(8 * DAY_MS);
    queryClient.setQueryData(['categories'], []);
    await saveCache();
    expect(await getRestoredKeys()).toEqual([['categories']]);
  });
});

describe('restoring', () => {
  it("discards another member's cache", async () => {
    queryClient.setQueryData(['categories'], []);
    await saveCache();
    expect(await getRestoredKeys('member-2')).toEqual([]);
  });

  it('keeps the data of a query whose last refetch failed, without the error', async () => {
    queryClient.setQueryData(['categories'], []);
    await queryClient
      .query({ queryKey: ['categories'], queryFn: jest.fn().mockRejectedValue(new Error()) })
      .catch(jest.fn());
    await saveCache();
    expect((await restoreCache()).getQueryState(['categories'])).toMatchObject({
      data: [],
      status: 'success',
      error: null,
    });
  });

  it.each<[string, (text: string) => string]>([
    ['truncated text', (text) => text.slice(0, -20)],
    ['JSON null', () => 'null'],
    ['a JSON array', () => '[1, 2]'],
    ['an object without queries', () => '{"clientState": {}}'],
    ['query data of the wrong type', (text) => text.replace('"results":[]', '"results":7')],
  ])('starts clean from %s', async (_, corruptText) => {
    queryClient.setQueryData(['orders'], { pages: [buildPage([])], pageParams: [null] });
    await AsyncStorage.setItem(STORAGE_KEY, corruptText(await saveCache()));
    expect(await getRestoredKeys()).toEqual([]);
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
  });
});
