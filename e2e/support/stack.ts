import path from 'node:path';

import { getSiblingDatabaseUrl, OUTPUT_DIRECTORY } from '../../dev/scripts/processes';

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const DATA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'e2e/data');
export const WORKER_LOG_PATH = path.join(DATA_DIRECTORY, 'worker.log');

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getSiblingDatabaseUrl('e2e'),
  REDIS_KEY_PREFIX: `tendero-e2e-${API_PORT}`,
  PUBLIC_URL: API_URL,
  DATA_DIRECTORY,
};
