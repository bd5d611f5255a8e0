import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './stack';
import { EXPO_CLI_PATH, getExpoEnvironment } from '../../dev/scripts/expo';
import { REPOSITORY_DIRECTORY } from '../../dev/scripts/processes';

export const exportPreview = () =>
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--no-minify', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
    env: getExpoEnvironment(),
    stdio: ['ignore', 'ignore', 'inherit'],
  });

if (require.main === module) exportPreview();
