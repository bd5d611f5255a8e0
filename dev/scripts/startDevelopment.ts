import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { seedDemoData, startWorkerWithBeat } from './demoServer';
import { EXPO_CLI_PATH, getExpoEnvironment } from './expo';
import { exitWithMessage, REPOSITORY_DIRECTORY, runPython, startPython, stopProcessGroup } from './processes';

const SERVER_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const checkPortAvailable = async (port: number): Promise<void> => {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => exitWithMessage(`Port ${port} is in use by another process`));
  await once(server.close(), 'close');
};

const startExpo = (workspace: string, args: string[], options: SpawnOptions): ChildProcess =>
  spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd: path.join(REPOSITORY_DIRECTORY, workspace),
    env: getExpoEnvironment(),
    ...options,
  });

const startDevelopment = async (): Promise<void> => {
  for (const port of [SERVER_PORT, METRO_PORT, PREVIEW_PORT]) await checkPortAvailable(port);
  runPython(['manage.py', 'prepare_services']);
  seedDemoData();

  const backgroundProcesses = [
    startPython(['manage.py', 'runserver', '--nostatic', `0.0.0.0:${SERVER_PORT}`]),
    startWorkerWithBeat(),
    startExpo('dev/preview', ['--port', `${PREVIEW_PORT}`], { stdio: ['ignore', 'ignore', 'inherit'], detached: true }),
  ];
  // The phone's Expo keeps the terminal, which it needs for the QR code and its keyboard commands.
  const phoneExpo = startExpo('apps/mobile', ['--port', `${METRO_PORT}`], {
    stdio: 'inherit',
    env: getExpoEnvironment({ EXPO_UNSTABLE_HEADLESS: '0' }),
  });

  const stopAllProcesses = (): void => {
    backgroundProcesses.splice(0).forEach((child) => stopProcessGroup(child));
    phoneExpo.kill();
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAllProcesses);
  for (const child of [...backgroundProcesses, phoneExpo]) child.on('exit', stopAllProcesses);

  console.log(`\nBrowser preview: http://localhost:${PREVIEW_PORT}\nLogins: dev/accounts.json\n`);
};

void startDevelopment();
