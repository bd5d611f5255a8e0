import { createHttp, type HttpOptions } from './http';
import { createAuthApi } from './resources/auth';
import { createCategoriesApi } from './resources/categories';
import { createCustomersApi } from './resources/customers';
import { createOrdersApi } from './resources/orders';
import { createProductsApi } from './resources/products';
import { createPromotionsApi } from './resources/promotions';
import { createReportsApi } from './resources/reports';
import { createSpreadsheetsApi } from './resources/spreadsheets';
import { createStockApi } from './resources/stock';
import { createTeamApi } from './resources/team';
import type { Schemas } from './types';

const HEALTH_TIMEOUT_MS = 4_000;

export const createApi = (options: HttpOptions) => {
  const http = createHttp(options);
  return {
    auth: createAuthApi(http),
    categories: createCategoriesApi(http),
    customers: createCustomersApi(http),
    orders: createOrdersApi(http),
    products: createProductsApi(http),
    promotions: createPromotionsApi(http),
    reports: createReportsApi(http),
    spreadsheets: createSpreadsheetsApi(http),
    stock: createStockApi(http),
    team: createTeamApi(http),
    getHealth: () => http.sendRequest<Schemas['Health']>({ url: '/health', timeout: HEALTH_TIMEOUT_MS }),
    /** The server returns photo URLs relative to its own address. */
    resolveMediaUrl: (relativeUrl: string): string => options.baseUrl + relativeUrl,
  };
};

export type Api = ReturnType<typeof createApi>;
