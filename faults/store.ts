/** Creates the one business that the run uses. */
import { randomUUID } from 'node:crypto';

import { type Api, createApi, type Schemas } from '@tendero/api';
import { createHttp } from '@tendero/api/src/http';

import { firstServer, runManagementCommand } from './services';

const CUSTOMER_COUNT = 20;
const PRODUCT_COUNT = 30;
export const OPENING_STOCK = 100;
export const OWNER_CREDENTIALS = { email: 'owner@example.com', password: randomUUID() };

export interface Store {
  ownerToken: string;
  /** Calls the first server, without retries. */
  ownerApi: Api;
  customerTokens: string[];
  productIds: string[];
}

const createProduct = async (ownerApi: Api, index: number): Promise<string> => {
  const product = { name: `Product ${index}`, cost_price: '2.00', sale_price: '3.50', stock: OPENING_STOCK };
  return (await ownerApi.products.createProduct(product, randomUUID())).id;
};

const joinStore = async (inviteCode: string, index: number): Promise<string> => {
  const profile = { invite_code: inviteCode, full_name: `Customer ${index}`, push_token: `device-${index}` };
  const http = createHttp({ baseUrl: firstServer.url });
  return (await http.post<Schemas['CustomerSession']>('/storefront/join', profile)).token;
};

export const createStore = async (): Promise<Store> => {
  const { email, password } = OWNER_CREDENTIALS;
  const region = ['--currency=USD', '--country=EC', '--timezone=America/Guayaquil'];
  runManagementCommand(['create_account', `--email=${email}`, '--name=Owner', '--password-stdin'], password);
  runManagementCommand(['create_business', '--name=Store', `--owner-email=${email}`, ...region]);

  const { token: ownerToken } = await createApi({ baseUrl: firstServer.url }).auth.signIn(OWNER_CREDENTIALS);
  const ownerApi = createApi({ baseUrl: firstServer.url, token: ownerToken });
  const { invite_code: inviteCode } = await ownerApi.team.getInviteCode();
  return {
    ownerToken,
    ownerApi,
    productIds: await Promise.all(Array.from({ length: PRODUCT_COUNT }, (_, index) => createProduct(ownerApi, index))),
    customerTokens: await Promise.all(
      Array.from({ length: CUSTOMER_COUNT }, (_, index) => joinStore(inviteCode, index)),
    ),
  };
};
