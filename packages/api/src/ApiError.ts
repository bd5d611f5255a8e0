import type { AxiosResponse } from 'axios';

import type { Schemas } from './types';

type ErrorBody = Schemas['Error'];

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;

export class ApiError extends Error {
  /** `unreachable` means no answer from the API: no network, a timeout, or a proxy's own error page. */
  readonly code: Schemas['ErrorCode'] | 'unreachable';
  readonly fields: NonNullable<ErrorBody['fields']>;
  readonly retryAfterSeconds: number;

  constructor(response?: AxiosResponse<unknown>) {
    const body = isErrorBody(response?.data) ? response.data : undefined;
    super(body?.detail ?? `The API did not answer (HTTP status: ${response?.status ?? 'none'})`);
    this.name = 'ApiError';
    this.code = body?.code ?? 'unreachable';
    this.fields = body?.fields ?? {};
    this.retryAfterSeconds = Number(response?.headers['retry-after'] ?? 0);
  }
}

export const hasErrorCode = (error: unknown, ...codes: ApiError['code'][]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

export const isOutageError = (error: unknown): boolean => hasErrorCode(error, 'unreachable', 'service_unavailable');
