/** Joins a store and places an order through the storefront routes, as the customer app would. */
import { randomInt, randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import type { Schemas } from '@tendero/api';

import accounts from '../accounts.json';
import { exitWithMessage } from './processes';

const CUSTOMER_NAMES = ['Inés Carrión', 'Bruno Zambrano', 'Julia Montalvo', 'Óscar Villacís', 'Noemí Aguirre'];
const MAX_LINE_COUNT = 4;

const { values: options } = parseArgs({
  options: { url: { type: 'string', default: 'http://127.0.0.1:8000' }, 'invite-code': { type: 'string' } },
});

const sendRequest = async <Result>(route: string, token: string | null, body?: object): Promise<Result> => {
  const response = await fetch(options.url + route, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', ...(token ? { Authorization: `Bearer ${token}` } : {}) },
    body: JSON.stringify(body),
  }).catch(() => exitWithMessage(`No server answers at ${options.url}: start it with npm run dev`));
  const text = await response.text();
  if (!response.ok) exitWithMessage(`${route} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
};

const getDemoInviteCode = async (): Promise<string> => {
  const { token } = await sendRequest<Schemas['Session']>('/auth/login', null, accounts.owner);
  const { invite_code: inviteCode } = await sendRequest<Schemas['InviteCode']>('/business/invite-code', token);
  await sendRequest('/auth/logout', token, {});
  return inviteCode;
};

const simulateOrder = async (): Promise<void> => {
  const { token, customer } = await sendRequest<Schemas['CustomerSession']>('/storefront/join', null, {
    invite_code: options['invite-code'] ?? (await getDemoInviteCode()),
    full_name: CUSTOMER_NAMES[randomInt(CUSTOMER_NAMES.length)],
    phone: `+5939955502${randomInt(10, 100)}`,
    address: `Av. Colón E${randomInt(1, 12)}-${randomInt(10, 100)}`,
    city: 'Quito',
    push_token: randomUUID(),
  });
  const page = await sendRequest<Schemas['PaginatedStorefrontProductList']>('/storefront/products', token);
  const productIds = page.results.map((product) => product.id);
  if (productIds.length === 0) exitWithMessage(`${customer.business.name} has no active products to order`);

  const items = Array.from({ length: randomInt(1, MAX_LINE_COUNT + 1) }, () => ({
    product_id: productIds[randomInt(productIds.length)],
    qty: randomInt(1, 4),
  }));
  const order = await sendRequest<Schemas['StorefrontOrder']>('/storefront/orders', token, { items });
  console.log(`${customer.full_name} placed order #${order.number} for ${order.total} ${customer.business.currency}`);
};

void simulateOrder();
