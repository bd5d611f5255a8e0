/** Canned HTTP responses behind axios's adapter. It holds no state and none of the API's rules. */
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Schemas } from '../src';

export const API_URL = 'https://api.example.test';

export type Route = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  route: Route;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

export class RawResponse {
  constructor(
    readonly status: number,
    readonly text = '',
    readonly headers: Record<string, string> = {},
  ) {}
}

/** Any object but a RawResponse is sent as JSON with status 200. A rejected promise is a network failure. */
type CannedResponse = object | ((request: RecordedRequest) => object);

export type CannedResponses = Partial<Record<Route, CannedResponse>>;

export const NO_CONTENT = new RawResponse(204);

export const dropConnection = (): Promise<never> => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

export const withholdResponse = (): Promise<never> => new Promise(() => undefined);

export const buildErrorResponse = (status: number, code: Schemas['ErrorCode'], headers = {}): RawResponse =>
  new RawResponse(status, JSON.stringify({ code, detail: 'Text for developers.' }), headers);

export const buildFieldErrorResponse = (fieldName: string, code: string): RawResponse => {
  const body: Schemas['Error'] = { code: 'invalid', detail: '', fields: { [fieldName]: [{ code, detail: '' }] } };
  return new RawResponse(400, JSON.stringify(body));
};

export const delayResponse = (response: object, delayMs: number) => (): Promise<object> =>
  new Promise((resolve) => setTimeout(resolve, delayMs, response));

/** The app would catch a thrown error, so the test is failed through the console. */
const reportMissingResponse = ({ route }: RecordedRequest): RawResponse => {
  console.error(`No canned response for ${route}`);
  return buildErrorResponse(404, 'not_found');
};

const parseRequest = (config: InternalAxiosRequestConfig): RecordedRequest => {
  const url = new URL(axios.getUri(config));
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}` as Route,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
};

const waitForResponse = (response: object, timeoutMs: number | undefined): Promise<object> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AxiosError('Timeout', 'ECONNABORTED')), timeoutMs);
    void Promise.resolve(response)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

const convertToAxiosResponse = (response: object, config: InternalAxiosRequestConfig): AxiosResponse => {
  const { status, text, headers } =
    response instanceof RawResponse ? response : new RawResponse(200, JSON.stringify(response));
  const axiosResponse = { status, statusText: '', data: text, headers, config };
  if (status >= 400) throw new AxiosError(`HTTP status ${status}`, 'ERR_BAD_RESPONSE', config, null, axiosResponse);
  return axiosResponse;
};

/** Answers the requests of every axios instance created after this call. */
export const installCannedServer = (initialResponses: CannedResponses) => {
  const responses = { ...initialResponses };
  const requests: RecordedRequest[] = [];
  let outageResponse: CannedResponse | undefined;

  axios.defaults.adapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const cannedResponse = outageResponse ?? responses[request.route] ?? reportMissingResponse;
    const response = typeof cannedResponse === 'function' ? cannedResponse(request) : cannedResponse;
    return convertToAxiosResponse(await waitForResponse(response, config.timeout), config);
  };

  const getRequests = (route?: Route): RecordedRequest[] =>
    requests.filter((request) => !route || request.route === route);

  return {
    setResponses: (newResponses: CannedResponses): void => void Object.assign(responses, newResponses),
    /** Every route gets `response` until endOutage is called. */
    startOutage: (response: CannedResponse): void => void (outageResponse = response),
    endOutage: (): void => (outageResponse = undefined),
    getRequests,
    getBodies: (route: Route): unknown[] => getRequests(route).map(({ body }) => body),
    getIdempotencyKeys: (route: Route): unknown[] =>
      getRequests(route).flatMap(({ headers }) => headers['Idempotency-Key'] ?? []),
    getLastQuery: (route: Route) => getRequests(route).at(-1)?.query,
    clearRequests: (): void => void requests.splice(0),
  };
};
