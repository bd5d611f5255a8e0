import { createInterface } from 'node:readline';

import { SERVER_ENVIRONMENT } from './stack';
import { startPython } from '../../dev/scripts/processes';

interface Credentials {
  email: string;
  password: string;
  token: string;
}

/** The command exits at the end of its input, which is when this process exits. */
const startCommand = () => {
  const args = ['manage.py', 'create_test_accounts'];
  const { stdin, stdout } = startPython(args, SERVER_ENVIRONMENT, ['pipe', 'pipe', 'inherit']);
  return { input: stdin!, outputLines: createInterface(stdout!)[Symbol.asyncIterator]() };
};

// Django takes a second to start, so each test worker keeps one process.
let command: ReturnType<typeof startCommand> | undefined;

/** With `business`, which holds the arguments of create_business, the account is that business's owner. */
export const issueCredentials = async (name: string, business?: Record<string, string>): Promise<Credentials> => {
  command ??= startCommand();
  command.input.write(`${JSON.stringify({ name, business })}\n`);
  const { value: line, done } = await command.outputLines.next();
  if (done) throw new Error(`create_test_accounts exited before creating the account of ${name}`);
  return JSON.parse(line);
};
