/** Sets up test data the way a provider, an owner and the customer app do: by commands and HTTP. */
import { randomUUID } from 'node:crypto';

import { API_URL, SERVER_ENVIRONMENT } from './stack';
import { runPython } from '../../dev/scripts/processes';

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

const runCommand = (name: string, options: Record<string, string>, input?: string) => {
  const args = Object.entries(options).flatMap(([option, value]) => (value ? [`--${option}`, value] : [`--${option}`]));
  runPython(['manage.py', name, ...args], SERVER_ENVIRONMENT, { input, stdio: ['pipe', 'ignore', 'inherit'] });
};

export const createAccount = (name: string) => {
  const login = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  runCommand('create_account', { email: login.email, name, 'password-stdin': '' }, login.password);
  return login;
};

export const createSession = (login: { email: string; password: string }) => createClient().post('/auth/login', login);

/** Creates an empty business. `businessOptions` overrides the options of the create_business command. */
export const createStore = async (businessOptions: Record<string, string> = {}, ownerName = 'Olga Mena') => {
  const login = createAccount(ownerName);
  const defaults = { name: 'Corner Shop', currency: 'USD', country: 'EC', timezone: 'America/Guayaquil' };
  runCommand('create_business', { ...defaults, ...businessOptions, 'owner-email': login.email });
  const session = await createSession(login);
  const api = createClient(session.token);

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

  const addStaff = async (permissions: string[], name = 'Saúl Prado') => {
    const staffLogin = createAccount(name);
    const member = await api.post('/members', { email: staffLogin.email, permissions });
    const staffSession = await createSession(staffLogin);
    return { id: member.id, login: staffLogin, session: staffSession, api: createClient(staffSession.token) };
  };

  return { login, session, api, addProduct, addCustomer, addStaff };
};
