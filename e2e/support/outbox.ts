/** Reads the emails and push messages that the worker's stand-ins recorded. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { DATA_DIRECTORY, WORKER_LOG_PATH } from './stack';

/** Django's console backend ends each message with this line. */
const EMAIL_SEPARATOR = '-'.repeat(79);

/** Resolves to the source of the email to `recipient` with `subject`. */
export const waitForEmail = async (recipient: string, subject: string): Promise<string> => {
  const findEmail = () =>
    readFileSync(WORKER_LOG_PATH, 'utf8')
      .split(EMAIL_SEPARATOR)
      .find((email) => email.includes(`To: ${recipient}`) && email.includes(`Subject: ${subject}`));
  await expect.poll(findEmail, `an email to ${recipient} with the subject "${subject}"`).toBeDefined();
  return findEmail()!;
};

export const readPushedTokens = (body: string): string[] =>
  readFileSync(path.join(DATA_DIRECTORY, 'pushes.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .flatMap((batch) => (batch.body === body ? batch.tokens : []));
