/** Fails any test that logs an error or a warning. A test that expects one replaces the method with `jest.spyOn`. */
import { format } from 'node:util';

const messages: string[] = [];

const recordMessage = (...values: unknown[]): void => {
  messages.push(format(...values));
};

beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n\n${output}`);
});
