/** Fails any test that logs an error or a warning. A test that expects one replaces the method with `jest.spyOn`. */
import { format } from 'node:util';

/** React Native logs this when @react-navigation/stack is imported. */
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

const messages: string[] = [];

const recordMessage = (...values: unknown[]): void => {
  const message = format(...values);
  if (!message.startsWith(LIBRARY_WARNING)) messages.push(message);
};

const captureConsole = (): void => {
  console.error = recordMessage;
  console.warn = recordMessage;
};

// The first call covers the test file's imports; the hook undoes the previous test's spy.
captureConsole();
beforeEach(captureConsole);

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n\n${output}`);
});
