import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from './ApiError';
import type { Page } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
export const LONG_REQUEST_TIMEOUT_MS = 120_000;

export interface HttpOptions {
  baseUrl: string;
  token?: string;
  /** Observes every failure before the caller receives it. */
  onError?: (error: ApiError) => void;
}

export interface UploadOptions {
  idempotencyKey?: string;
  onProgress?: (fraction: number) => void;
}

/** A request for a file that the device downloads to disk itself. */
export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** A captive portal answers 200 with HTML or an empty body, which must fail instead of being cached as data. */
const isApiResponse = ({ status, data }: AxiosResponse<unknown>): boolean => status === 204 || typeof data === 'object';

export const createHttp = ({ baseUrl, token, onError }: HttpOptions) => {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const instance = axios.create({ baseURL: baseUrl, headers, timeout: REQUEST_TIMEOUT_MS });

  const throwApiError = (response: AxiosResponse | undefined): never => {
    const error = new ApiError(response);
    onError?.(error);
    throw error;
  };

  const sendRequest = async <Result>(config: AxiosRequestConfig): Promise<Result> => {
    const response = await instance.request<Result>(config).catch((error: unknown) => {
      if (!axios.isAxiosError(error)) throw error;
      return throwApiError(error.response);
    });
    return isApiResponse(response) ? response.data : throwApiError(response);
  };

  return {
    sendRequest,
    get: <Result>(url: string, params?: object) => sendRequest<Result>({ url, params }),
    /** `pageUrl` is the `next` of the previous page, or null for the first page. */
    getPage: <Row>(url: string, params: object, pageUrl: string | null) =>
      sendRequest<Page<Row>>(pageUrl ? { url: url + pageUrl.slice(pageUrl.indexOf('?')) } : { url, params }),
    post: <Result>(url: string, data?: object, idempotencyKey?: string) =>
      sendRequest<Result>({ method: 'post', url, data, headers: { 'Idempotency-Key': idempotencyKey } }),
    patch: <Result>(url: string, data: object) => sendRequest<Result>({ method: 'patch', url, data }),
    delete: <Result>(url: string, params?: object) => sendRequest<Result>({ method: 'delete', url, params }),
    uploadFile: <Result>(url: string, fieldName: string, file: Blob, options: UploadOptions = {}) => {
      const data = new FormData();
      data.append(fieldName, file);
      return sendRequest<Result>({
        method: 'post',
        url,
        data,
        timeout: LONG_REQUEST_TIMEOUT_MS,
        headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': options.idempotencyKey },
        onUploadProgress: (event) => options.onProgress?.(event.progress ?? 0),
      });
    },
    buildDownloadRequest: (url: string, params?: object): DownloadRequest => ({
      url: instance.getUri({ url, params }),
      headers,
    }),
  };
};

export type Http = ReturnType<typeof createHttp>;
