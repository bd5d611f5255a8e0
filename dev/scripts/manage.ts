import { runPython } from './processes';

runPython(['manage.py', ...process.argv.slice(2)]);
