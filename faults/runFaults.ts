/** Places orders while each service fails in turn, then checks that nothing was lost or duplicated. */
import { checkCondition } from './checks';
import { checkInvariants, isLiveClientCurrent } from './invariants';
import { LiveClient } from './LiveClient';
import * as scenarios from './scenarios';
import { RUN_DIRECTORY, startServices, stopServices } from './services';
import { createStore } from './store';
import { Workload } from './Workload';
import { exitWithMessage } from '../dev/scripts/processes';

const RUN_TIMEOUT_MS = 10 * 60_000;
/** Placed before each fault and again after it. */
const ORDER_BATCH_SIZE = 170;

const SCENARIOS_UNDER_LOAD: Record<string, scenarios.Scenario> = {
  'Each Daphne process is killed': scenarios.killServers,
  'Redis is stopped': scenarios.stopRedis,
  'Redis is frozen briefly': scenarios.freezeRedisBriefly,
  'Redis is frozen until events are dropped': scenarios.freezeRedis,
  'PostgreSQL crashes and restarts': scenarios.crashPostgres,
  // Last, because its recovery also shows that the worker and beat survived the faults above.
  'The worker is killed during a promotion': scenarios.killWorker,
};

const IDLE_SCENARIOS: Record<string, scenarios.Scenario> = {
  'A burst of requests exceeds the connection pool': scenarios.exhaustPool,
  'PostgreSQL restarts while the pool is idle': scenarios.restartIdlePostgres,
};

const checkEventsResume = (liveClient: LiveClient): Promise<void> => {
  const previousCount = liveClient.orderEventCount;
  return checkCondition('the open client receives events', () => liveClient.orderEventCount > previousCount);
};

const runFaults = async (): Promise<void> => {
  await startServices();
  const store = await createStore();
  const workload = new Workload(store);
  const liveClient = new LiveClient(store);

  for (const [title, runScenario] of Object.entries(SCENARIOS_UNDER_LOAD)) {
    console.log(title);
    await workload.runDuring(async () => {
      await workload.waitForOrders(ORDER_BATCH_SIZE);
      await runScenario(store, workload);
      await Promise.all([workload.waitForOrders(ORDER_BATCH_SIZE), checkEventsResume(liveClient)]);
    });
    await checkCondition('the open client has the current orders and stock', () => isLiveClientCurrent(liveClient));
  }
  for (const [title, runScenario] of Object.entries(IDLE_SCENARIOS)) {
    console.log(title);
    await runScenario(store, workload);
  }
  console.log('After all faults');
  await checkInvariants(store, workload);
};

process.on('exit', (exitCode) => {
  stopServices();
  console.log(`${exitCode === 0 ? 'Passed' : 'Failed'} in ${Math.round(process.uptime())} s. Logs: ${RUN_DIRECTORY}`);
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
setTimeout(() => exitWithMessage(`The run exceeded its timeout of ${RUN_TIMEOUT_MS} ms`), RUN_TIMEOUT_MS);

void runFaults().then(() => process.exit());
