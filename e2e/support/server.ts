/** Sets up test data the way a provider, an owner and the customer app do: by commands and HTTP. */
import { issueCredentials } from './accounts';
import { API_URL } from './stack';

export interface Login {
  email: string;
  password: string;
}

export type Store = Awaited<ReturnType<typeof createStore>>;

export const createClient = (token?: string) => {
  const sendRequest = async (method: string, route: string, body?: object) => {
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(API_URL + route, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  };
  return {
    get: (route: string) => sendRequest('GET', route),
    post: (route: string, body = {}) => sendRequest('POST', route, body),
    patch: (route: string, body: object) => sendRequest('PATCH', route, body),
    delete: (route: string) => sendRequest('DELETE', route),
  };
};

export const createSession = (login: Login) => createClient().post('/auth/login', login);

/** Returns what a sign-in would, without the cost of checking a password. */
const getSession = async (token: string) => ({
  token,
  member: (await createClient(token).get('/auth/me')).member,
  signed_in_at: new Date().toISOString(),
});

/** Creates an account that is not linked to a business. */
export const createAccount = async (name: string) => {
  const { token, ...login } = await issueCredentials(name);
  return { token, login };
};

/** Creates an empty business. `businessOptions` overrides the options of the create_business command. */
export const createStore = async (businessOptions: Record<string, string> = {}, ownerName = 'Olga Mena') => {
  const defaults = { name: 'Corner Shop', currency: 'USD', country: 'EC', timezone: 'America/Guayaquil' };
  const { token: ownerToken, ...login } = await issueCredentials(ownerName, { ...defaults, ...businessOptions });
  const session = await getSession(ownerToken);
  const api = createClient(ownerToken);

  const addCategory = (name: string) => api.post('/categories', { name });

  const addProduct = (values = {}) =>
    api.post('/products', { name: 'Apple juice', cost_price: '2.00', sale_price: '3.50', stock: 10, ...values });

  const addCustomer = async (values = {}) => {
    const inviteCode = await api.get('/business/invite-code');
    const profile = {
      full_name: 'José Muñoz',
      phone: '+593995550142',
      address: 'Av. Amazonas 24',
      city: 'Quito',
      ...values,
    };
    const { token, customer } = await createClient().post('/storefront/join', { ...inviteCode, ...profile });
    const placeOrder = (product: { id: string }, qty = 1, fields = {}) =>
      createClient(token).post('/storefront/orders', { items: [{ product_id: product.id, qty }], ...fields });
    return { ...customer, placeOrder };
  };

  /** Places an order of `qty` units for a new product and a new customer, both with the default values. */
  const addOrder = async (qty = 1, fields = {}) => (await addCustomer()).placeOrder(await addProduct(), qty, fields);

  const changeOrderStatus = (order: { id: string; status: string }, status: string) =>
    api.post(`/orders/${order.id}/status`, { expected_status: order.status, status });

  const addStaff = async (permissions: string[], name = 'Saúl Prado') => {
    const { token, login: staffLogin } = await createAccount(name);
    const member = await api.post('/members', { email: staffLogin.email, permissions });
    return { id: member.id, login: staffLogin, session: await getSession(token), api: createClient(token) };
  };

  return { login, session, api, addCategory, addProduct, addCustomer, addOrder, changeOrderStatus, addStaff };
};
