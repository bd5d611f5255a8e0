/** Each scenario injects one fault, checks the server's behaviour during it, and restores the service. */
import { rejects } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Promotion } from '@tendero/api';

import { checkCondition, checkDuration, reportCheck, waitUntil } from './checks';
import { firstServer, postgres, pushGateway, redis, secondServer, waitUntilHealthy, worker } from './services';
import { OWNER_CREDENTIALS, type Store } from './store';
import type { Workload } from './Workload';

const RESPONSE_LIMIT_MS = 3_000;
/** Hashing the password takes most of this on a busy machine. */
const SIGN_IN_LIMIT_MS = 6_000;
const BATCH_LIMIT_MS = 30_000;
const BATCH_REQUEST_COUNT = 100;
/** Shorter than the socket's heartbeat, so the socket stays open and the server must deliver the delayed events. */
const SHORT_FREEZE_MS = 4_000;
/** Longer than the server retries an event, so the client must reconnect and refetch. */
const LONG_FREEZE_MS = 35_000;
const POSTGRES_OUTAGE_MS = 5_000;
const TABLE_LOCK_SECONDS = 3;

export type Scenario = (store: Store, workload: Workload) => Promise<void>;

const sendPromotion = async ({ ownerApi }: Store, body: string): Promise<void> => {
  // A member may send one promotion in 10 minutes.
  await postgres.queryRows("UPDATE promotions_promotion SET sent_at = sent_at - interval '10 minutes'");
  await checkDuration(`promotion "${body}" is accepted`, RESPONSE_LIMIT_MS, () =>
    ownerApi.promotions.sendPromotion({ body }, randomUUID()),
  );
};

const checkPromotionStatus = ({ ownerApi }: Store, body: string, status: Promotion['status']): Promise<void> =>
  checkCondition(`promotion "${body}" becomes ${status}`, async () => {
    const { results } = await ownerApi.promotions.listPromotions(null);
    return results.some((promotion) => promotion.body === body && promotion.status === status);
  });

const checkServiceWithoutRedis: Scenario = async ({ ownerApi }, workload) => {
  reportCheck('/health reports that Redis is unavailable', !(await ownerApi.getHealth()).redis);
  await checkDuration('sign-in works', SIGN_IN_LIMIT_MS, () => ownerApi.auth.signIn(OWNER_CREDENTIALS));
  await checkDuration(`${BATCH_REQUEST_COUNT} orders are placed`, BATCH_LIMIT_MS, () =>
    workload.waitForOrders(BATCH_REQUEST_COUNT),
  );
};

export const killServers: Scenario = async () => {
  for (const server of [secondServer, firstServer]) {
    await server.process.kill();
    server.process.start();
    await waitUntilHealthy(server.url);
  }
};

export const stopRedis: Scenario = async (store, workload) => {
  await redis.kill();
  await sendPromotion(store, 'Redis stopped');
  await checkServiceWithoutRedis(store, workload);
  redis.start();
  await checkPromotionStatus(store, 'Redis stopped', 'sent');
};

export const freezeRedisBriefly: Scenario = async () => {
  redis.sendSignal('SIGSTOP');
  await sleep(SHORT_FREEZE_MS);
  redis.sendSignal('SIGCONT');
};

export const freezeRedis: Scenario = async (store, workload) => {
  redis.sendSignal('SIGSTOP');
  await sendPromotion(store, 'Redis frozen');
  await Promise.all([checkServiceWithoutRedis(store, workload), sleep(LONG_FREEZE_MS)]);
  redis.sendSignal('SIGCONT');
  await checkPromotionStatus(store, 'Redis frozen', 'sent');
};

export const crashPostgres: Scenario = async ({ ownerApi }) => {
  const expectUnavailable = () => rejects(ownerApi.orders.getSummary(), { code: 'service_unavailable' });
  await postgres.crash();
  await checkDuration('the first request gets 503', RESPONSE_LIMIT_MS, expectUnavailable);
  await sleep(POSTGRES_OUTAGE_MS);
  await checkDuration('a later request gets 503', RESPONSE_LIMIT_MS, expectUnavailable);
  await postgres.start();
  await checkDuration('the first request after the restart succeeds', RESPONSE_LIMIT_MS, ownerApi.orders.getSummary);
};

export const killWorker: Scenario = async (store) => {
  pushGateway.unansweredBody = 'Worker killed';
  const killAfterBatch = waitUntil('the gateway receives the batch', () =>
    pushGateway.batches.some((batch) => batch.body === 'Worker killed'),
  ).then(() => worker.kill());
  await Promise.all([sendPromotion(store, 'Worker killed'), killAfterBatch]);
  await sendPromotion(store, 'Worker stopped');
  worker.start();
  await checkPromotionStatus(store, 'Worker stopped', 'sent');
  await checkPromotionStatus(store, 'Worker killed', 'failed');
};

/** The table lock keeps every pooled connection busy for longer than the pool's own timeout. */
export const exhaustPool: Scenario = async ({ ownerApi }) => {
  const tableLock = postgres.queryRows(`LOCK TABLE orders_order; SELECT pg_sleep(${TABLE_LOCK_SECONDS})`);
  await waitUntil('the table is locked', async () => {
    const sleepingIds = await postgres.queryRows("SELECT pid FROM pg_stat_activity WHERE wait_event = 'PgSleep'");
    return sleepingIds.length > 0;
  });
  await checkDuration(`${BATCH_REQUEST_COUNT} concurrent requests queue and succeed`, BATCH_LIMIT_MS, () =>
    Promise.all(Array.from({ length: BATCH_REQUEST_COUNT }, ownerApi.orders.getSummary)),
  );
  await tableLock;
};

/** With no request during the restart, every pooled connection is dead when the next request arrives. */
export const restartIdlePostgres: Scenario = async ({ ownerApi }) => {
  await postgres.crash();
  await postgres.start();
  await checkDuration('the first request after the restart succeeds', RESPONSE_LIMIT_MS, ownerApi.orders.getSummary);
};
