import { isOutageError } from './ApiError';
import { createHttp } from './http';
import {
  API_URL,
  buildErrorResponse,
  buildFieldErrorResponse,
  dropConnection,
  installCannedServer,
  NO_CONTENT,
  RawResponse,
  withholdResponse,
} from '../testing/cannedServer';

const createClient = (response: object = {}) => {
  const server = installCannedServer({ 'GET /orders': response, 'POST /orders': response });
  const onError = jest.fn();
  return { server, onError, http: createHttp({ baseUrl: API_URL, token: 'token-1', onError }) };
};

const getError = (response: object) =>
  createClient(response)
    .http.get('/orders')
    .catch((error: unknown) => error);

beforeEach(() => jest.useFakeTimers());

describe('requests', () => {
  it('carry the bearer token and the idempotency key', async () => {
    const { http, server } = createClient();
    await http.post('/orders', {}, 'key-1');
    expect(server.getRequests()).toMatchObject([
      { headers: { Authorization: 'Bearer token-1', 'Idempotency-Key': 'key-1' } },
    ]);
  });

  it('keep special characters of a search as text', async () => {
    const { http, server } = createClient();
    await http.get('/orders', { search: '#12 +57 a&b=c %' });
    expect(server.getLastQuery('GET /orders')).toEqual({ search: '#12 +57 a&b=c %' });
  });

  it("take only the query string from a page's next URL", async () => {
    const { http, server } = createClient();
    await http.getPage(
      '/orders',
      { status: 'pending' },
      'http://proxied.example.test/internal?cursor=b%3D&status=pending',
    );
    expect(server.getRequests()).toMatchObject([{ route: 'GET /orders', query: { cursor: 'b=', status: 'pending' } }]);
  });

  it('succeed with a 204 response', async () => {
    const { http, onError } = createClient(NO_CONTENT);
    await http.post('/orders');
    expect(onError).not.toHaveBeenCalled();
  });
});

describe('errors of the API', () => {
  it('keep their field errors', async () => {
    expect(await getError(buildFieldErrorResponse('name', 'max_length'))).toMatchObject({
      code: 'invalid',
      fields: { name: [{ code: 'max_length' }] },
    });
  });

  it('keep Retry-After', async () => {
    expect(await getError(buildErrorResponse(429, 'throttled', { 'retry-after': '90' }))).toMatchObject({
      retryAfterSeconds: 90,
    });
  });

  it('reach onError', async () => {
    const { http, onError } = createClient(buildErrorResponse(401, 'authentication_failed'));
    await http.get('/orders').catch(jest.fn());
    expect(onError.mock.calls).toMatchObject([[{ code: 'authentication_failed' }]]);
  });

  it('are no outage when the server itself reports a 500', async () => {
    expect(isOutageError(await getError(buildErrorResponse(500, 'server_error')))).toBe(false);
  });
});

describe('outages', () => {
  it.each([
    ['a dropped connection', dropConnection],
    ['a database outage', buildErrorResponse(503, 'service_unavailable')],
    ["a proxy's HTML error page", new RawResponse(502, '<html>Bad Gateway</html>')],
    ["a proxy's own 401", new RawResponse(401, '{"message": "Sign in to this network"}')],
    ["a captive portal's page", new RawResponse(200, '<html>Accept the terms</html>')],
    ["a captive portal's empty 200", new RawResponse(200, '')],
  ])('include %s', async (_, response) => {
    expect(isOutageError(await getError(response))).toBe(true);
  });

  it('include a server that does not answer in 10 seconds', async () => {
    const error = getError(withholdResponse);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(isOutageError(await error)).toBe(true);
  });
});
