import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

type Condition = () => boolean | Promise<boolean>;

export const reportCheck = (description: string, hasPassed: boolean): void => {
  console.log(`  ${hasPassed ? 'PASS' : 'FAIL'}  ${description}`);
  if (!hasPassed) process.exitCode = 1;
};

const pollCondition = async (condition: Condition): Promise<boolean> => {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (await condition()) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
};

export const waitUntil = async (description: string, condition: Condition): Promise<void> => {
  if (!(await pollCondition(condition))) throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms: ${description}`);
};

/** Passes if `condition` becomes true within WAIT_TIMEOUT_MS. */
export const checkCondition = async (description: string, condition: Condition): Promise<void> => {
  const startTime = Date.now();
  const hasPassed = await pollCondition(condition);
  reportCheck(`${description} (after ${Date.now() - startTime} ms)`, hasPassed);
};

/** Passes if `action` resolves within `limitMs`. */
export const checkDuration = async (
  description: string,
  limitMs: number,
  action: () => Promise<unknown>,
): Promise<void> => {
  const startTime = Date.now();
  try {
    await action();
    const durationMs = Date.now() - startTime;
    reportCheck(`${description} (${durationMs} ms, limit ${limitMs} ms)`, durationMs <= limitMs);
  } catch (error) {
    reportCheck(`${description} (${error})`, false);
  }
};
