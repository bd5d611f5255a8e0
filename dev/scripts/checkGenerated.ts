/** Regenerates the OpenAPI file and the app's API types, and fails if either was stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { exitWithMessage } from './processes';

const GENERATED_PATHS = ['apps/server/openapi.yaml', 'packages/api/src/generated/schema.ts'];

const readGeneratedFiles = (): string => GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8')).join();

const previousContent = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
if (readGeneratedFiles() !== previousContent) {
  exitWithMessage(`Stale generated files were rewritten; commit ${GENERATED_PATHS.join(' and ')}`);
}
