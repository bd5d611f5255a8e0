import type { ChildProcess, StdioOptions } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { type Environment, OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY, runPython, startPython } from './processes';

const PRODUCTS_PATH = path.join(REPOSITORY_DIRECTORY, 'dev/server/tendero_dev/demo/products.tsv');
const PICTURE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'demo-pictures');

const getPicturePath = (iconName: string): string => path.join(PICTURE_DIRECTORY, `${iconName}.png`);

/** Renders the demo products' pictures from Microsoft's Fluent Emoji (MIT). */
const renderMissingPictures = (): void => {
  const productRows = readFileSync(PRODUCTS_PATH, 'utf8').trim().split('\n').slice(1);
  const iconNames = productRows.map((row) => row.slice(0, row.indexOf('\t')));
  const missingNames = iconNames.filter((name) => !existsSync(getPicturePath(name)));
  if (missingNames.length === 0) return;

  const { icons } = JSON.parse(readFileSync(require.resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8'));
  mkdirSync(PICTURE_DIRECTORY, { recursive: true });
  for (const name of missingNames) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="352" height="352" viewBox="-6 -6 44 44">${icons[name].body}</svg>`;
    const picture = new Resvg(svg, { background: '#E9EEF2', font: { loadSystemFonts: false } }).render();
    writeFileSync(getPicturePath(name), picture.asPng());
  }
};

export const seedDemoData = (environment: Environment = {}): void => {
  renderMissingPictures();
  runPython(['manage.py', 'seed_demo', PICTURE_DIRECTORY], environment);
};

export const startWorkerWithBeat = (environment: Environment = {}, stdio?: StdioOptions): ChildProcess =>
  startPython(
    ['-m', 'celery', '--quiet', '--app', 'tendero.config', 'worker', '--beat', '--concurrency=2'],
    {
      // Containers run as root, which Celery warns about.
      PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
      ...environment,
    },
    stdio,
  );
