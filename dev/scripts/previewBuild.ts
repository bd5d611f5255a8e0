/** Builds and serves the browser preview as a production bundle, for the end-to-end tests and the benchmark. */
import { execFileSync } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import { EXPO_CLI_PATH, getExpoEnvironment } from './expo';
import { OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY } from './processes';

const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

export const exportPreview = (): void => {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--no-minify', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
    env: getExpoEnvironment(),
    // A failure's error includes the captured output.
    stdio: 'pipe',
  });
};

export const createPreviewServer = (): Server =>
  createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    createReadStream(path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : decodeURI(pathname)))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
