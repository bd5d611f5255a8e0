import { type ChildProcess, spawn, spawnSync, type SpawnSyncOptions, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/server');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.output');

const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const ENVIRONMENT_FILE_PATH = path.join(REPOSITORY_DIRECTORY, '.env');

if (existsSync(ENVIRONMENT_FILE_PATH)) process.loadEnvFile(ENVIRONMENT_FILE_PATH);

export type Environment = Record<string, string>;

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/tendero';

/** Returns the address of another database on the same server, such as `tendero_e2e`. */
export const getSiblingDatabaseUrl = (suffix: string): string => {
  const url = new URL(DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
};

export const exitWithMessage = (message: string): never => {
  console.error(message);
  process.exit(1);
};

const getPythonOptions = (environment: Environment) => {
  if (!existsSync(PYTHON_PATH)) exitWithMessage("The server's packages are missing: run poetry -C apps/server install");
  const defaults = { DATABASE_URL, REDIS_URL: 'redis://localhost:6379/0', PYTHONUNBUFFERED: '1' };
  const devSettings = {
    DJANGO_SETTINGS_MODULE: 'tendero_dev.settings',
    PYTHONPATH: path.join(REPOSITORY_DIRECTORY, 'dev/server'),
  };
  return { cwd: SERVER_DIRECTORY, env: { ...defaults, ...process.env, ...devSettings, ...environment } };
};

/** Runs Python with the dev settings to completion. If it fails, this process exits with the same status. */
export const runPython = (args: string[], environment: Environment = {}, options: SpawnSyncOptions = {}): void => {
  const { status } = spawnSync(PYTHON_PATH, args, { ...getPythonOptions(environment), stdio: 'inherit', ...options });
  if (status !== 0) process.exit(status ?? 1);
};

/** Starts Python with the dev settings, in its own process group; end it with stopProcessGroup. */
export const startPython = (
  args: string[],
  environment: Environment = {},
  stdio: StdioOptions = ['ignore', 'inherit', 'inherit'],
): ChildProcess => spawn(PYTHON_PATH, args, { ...getPythonOptions(environment), stdio, detached: true });

export const stopProcessGroup = (child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM'): void => {
  const isRunning = child.exitCode === null && child.signalCode === null;
  if (child.pid !== undefined && isRunning) process.kill(-child.pid, signal);
};
