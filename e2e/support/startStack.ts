/** Serves the exported preview against a real server and worker, on a fresh database with the demo store. */
import { openSync, rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { API_PORT, API_URL, DATA_DIRECTORY, PREVIEW_PORT, SERVER_ENVIRONMENT, WORKER_LOG_PATH } from './stack';
import { seedDemoData, startWorkerWithBeat } from '../../dev/scripts/demoServer';
import { createPreviewServer, exportPreview } from '../../dev/scripts/previewBuild';
import { runPython, startPython, stopProcessGroup } from '../../dev/scripts/processes';

const waitForServer = async () => {
  while (!(await fetch(`${API_URL}/health`).catch(() => undefined))?.ok) await sleep(200);
};

rmSync(DATA_DIRECTORY, { recursive: true, force: true });
runPython(['manage.py', 'prepare_services', '--recreate-database'], SERVER_ENVIRONMENT);
seedDemoData(SERVER_ENVIRONMENT);
exportPreview();

const children = [
  startPython(
    ['-m', 'daphne', '--verbosity=0', `--port=${API_PORT}`, 'tendero.config.asgi:application'],
    SERVER_ENVIRONMENT,
  ),
  // The worker prints each email, which the tests read from its log.
  startWorkerWithBeat(SERVER_ENVIRONMENT, ['ignore', openSync(WORKER_LOG_PATH, 'a'), openSync(WORKER_LOG_PATH, 'a')]),
];
process.on('exit', () => children.forEach((child) => stopProcessGroup(child, 'SIGKILL')));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

void waitForServer().then(() => createPreviewServer().listen(PREVIEW_PORT, '127.0.0.1'));
