export { ApiError, hasErrorCode, isOutageError } from './ApiError';
export { type Api, createApi } from './createApi';
export type { DownloadRequest } from './http';
export { connectLiveSocket, type SocketFactory } from './liveSocket';
export type * from './types';
