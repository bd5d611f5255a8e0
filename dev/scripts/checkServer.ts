/** Lints all Python code, type-checks its source, and checks import rules and migrations. */
import path from 'node:path';

import { getSiblingDatabaseUrl, REPOSITORY_DIRECTORY, runPython } from './processes';

const SOURCE_PACKAGES = ['apps/server/tendero', 'dev/server/tendero_dev'];

runPython(['-m', 'ruff', 'format', '--check', REPOSITORY_DIRECTORY]);
runPython(['-m', 'ruff', 'check', REPOSITORY_DIRECTORY]);
runPython(['-m', 'mypy', ...SOURCE_PACKAGES.map((directory) => path.join(REPOSITORY_DIRECTORY, directory))]);
runPython(['.venv/bin/lint-imports', '--no-logo']);

const migrationEnvironment = { DATABASE_URL: getSiblingDatabaseUrl('check') };
runPython(['manage.py', 'prepare_services', '--recreate-database'], migrationEnvironment);
runPython(['manage.py', 'check', '--database', 'default'], migrationEnvironment);
runPython(['manage.py', 'makemigrations', '--check', '--dry-run'], migrationEnvironment);
