/** The run's own PostgreSQL, Redis, Daphne processes, worker, beat and push gateway, all on loopback. */
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { createApi } from '@tendero/api';

import { waitUntil } from './checks';
import { PostgresCluster } from './PostgresCluster';
import { PushGateway } from './PushGateway';
import { ServiceProcess } from './ServiceProcess';
import { type Environment, OUTPUT_DIRECTORY, runPython, startPython } from '../dev/scripts/processes';

const FIRST_PORT = Number(process.env.E2E_PORT ?? 8100) + 50;
const PORTS = {
  postgres: FIRST_PORT,
  redis: FIRST_PORT + 1,
  pushGateway: FIRST_PORT + 2,
  firstServer: FIRST_PORT + 3,
  secondServer: FIRST_PORT + 4,
};
const CELERY_ARGS = ['-m', 'celery', '--app', 'tendero.config'];

export const RUN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'faults');

export const postgres = new PostgresCluster(PORTS.postgres);

const environment: Environment = {
  DJANGO_SETTINGS_MODULE: 'fault_settings',
  PYTHONPATH: __dirname,
  SECRET_KEY: randomUUID(),
  PUBLIC_URL: 'http://127.0.0.1',
  DATA_DIRECTORY: RUN_DIRECTORY,
  DATABASE_URL: postgres.url,
  REDIS_URL: `redis://127.0.0.1:${PORTS.redis}/0`,
  EMAIL_URL: 'dummymail://',
  DEFAULT_FROM_EMAIL: 'tendero@example.com',
  PUSH_GATEWAY_URL: `http://127.0.0.1:${PORTS.pushGateway}`,
  PUSH_GATEWAY_SECRET: randomUUID(),
  PUSH_GATEWAY_TIMEOUT_SECONDS: '2',
  JOB_RECOVERY_INTERVAL_SECONDS: '2',
  STOREFRONT_ORDERS_PER_MINUTE: '10000',
};

const getLogPath = (name: string): string => path.join(RUN_DIRECTORY, `${name}.log`);

const createPythonProcess = (name: string, args: string[]): ServiceProcess =>
  new ServiceProcess(getLogPath(name), (stdio) => startPython(args, environment, stdio));

const createDaphneServer = (port: number) => {
  const args = ['-m', 'daphne', '--verbosity=0', '--bind=127.0.0.1', `--port=${port}`];
  return {
    url: `http://127.0.0.1:${port}`,
    process: createPythonProcess(`daphne-${port}`, [...args, 'tendero.config.asgi:application']),
  };
};

export const firstServer = createDaphneServer(PORTS.firstServer);
export const secondServer = createDaphneServer(PORTS.secondServer);
export const worker = createPythonProcess('worker', [...CELERY_ARGS, 'worker', '--concurrency=2']);
const beat = createPythonProcess('beat', [...CELERY_ARGS, 'beat']);
export const pushGateway = new PushGateway();
/** Without persistence, a restart also loses the queued tasks. */
export const redis = new ServiceProcess(getLogPath('redis'), (stdio) =>
  spawn('redis-server', ['--bind', '127.0.0.1', '--port', `${PORTS.redis}`, '--save', ''], {
    cwd: RUN_DIRECTORY,
    stdio,
    detached: true,
  }),
);

const processes = [redis, firstServer.process, secondServer.process, worker, beat];

/** Throws EADDRINUSE, so that the run never sends requests to a service that it did not start. */
const assertPortAvailable = async (port: number): Promise<void> => {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  await once(server.close(), 'close');
};

export const waitUntilHealthy = (baseUrl: string): Promise<void> =>
  waitUntil(`${baseUrl} is healthy`, () =>
    createApi({ baseUrl })
      .getHealth()
      .then((health) => health.redis)
      .catch(() => false),
  );

export const startServices = async (): Promise<void> => {
  await Promise.all(Object.values(PORTS).map(assertPortAvailable));
  rmSync(RUN_DIRECTORY, { recursive: true, force: true });
  mkdirSync(RUN_DIRECTORY, { recursive: true });
  await postgres.initialize();
  await postgres.start();
  await pushGateway.start(PORTS.pushGateway);
  runManagementCommand(['migrate']);
  processes.forEach((service) => service.start());
  await Promise.all([firstServer.url, secondServer.url].map(waitUntilHealthy));
};

export const stopServices = (): void => {
  processes.forEach((service) => service.sendSignal('SIGKILL'));
  postgres.destroy();
};

export const runManagementCommand = (args: string[], input = ''): void =>
  runPython(['manage.py', ...args], environment, { input, stdio: ['pipe', 'ignore', 'inherit'] });
