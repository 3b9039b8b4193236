import { DAYLIGHT_SAVING_END_MS } from '../cluster/cluster';
import type { RunProfile } from '../profiles';
import type { System } from '../system';
import { CLIENT_FAULTS } from './clientFaults';
import { DISPATCH_FAULTS } from './dispatchFaults';
import type { Fault, FaultContext } from './fault';
import { NODE_FAULTS } from './nodeFaults';

/** Longer than the staleness bound, so that a client which fails to notice the fault is caught. */
const LONG_DURATION_MS = 13_000;
const DAYLIGHT_SAVING_LEAD_MS = 5000;

/** Faults that close no connection. The first of each kind has the long duration. */
const SILENT_FAULT_NAMES = [
  'silentLine',
  'clientStopsReading',
  'slowSnapshot',
  'slowCallDetail',
  'databaseSilent',
  'listenConnectionCut',
];

export const FAULT_NAMES = [
  ...[CLIENT_FAULTS, NODE_FAULTS, DISPATCH_FAULTS].flatMap(Object.keys),
  'daylightSavingEnd',
];

async function injectClientFault(context: FaultContext, name: string) {
  const { officers, random } = context;
  const officer = random.drawItem(officers.filter((other) => other.isAvailableForFault()));
  if (!officer) return false;
  officer.faultState.isFaultActive = true;
  const result = await CLIENT_FAULTS[name](context, officer);
  officer.faultState.isFaultActive = false;
  return result;
}

function injectNodeFault(context: FaultContext, name: string) {
  return NODE_FAULTS[name](context, context.random.drawItem(context.cluster.nodes));
}

function injectDispatchFault(context: FaultContext, name: string) {
  return DISPATCH_FAULTS[name](context, context.link);
}

/** Injects overlapping faults until `isDone`. Resolves once the last of them is over. */
export async function injectFaults(system: System, profile: RunProfile, isDone: () => boolean) {
  const { run, cluster } = system;

  /** Injects one fault at a time, and prefers the kinds that have not occurred yet. */
  async function runWorker(faults: object, injectFault: Fault<string>, intervalMs: number) {
    const random = run.createRandom();
    const names = Object.keys(faults);
    while (!isDone()) {
      const missingNames = names.filter((name) => run.faults.getCount(name) === 0);
      const name = random.drawItem(missingNames.length > 0 ? missingNames : names);
      const isLong =
        (missingNames.includes(name) && SILENT_FAULT_NAMES.includes(name)) ||
        random.drawFraction() < profile.longFaultFraction;
      const durationMs = isLong ? LONG_DURATION_MS : 500 + random.drawInteger(4500);
      const result = await injectFault({ ...system, random, durationMs }, name);
      if (result !== false) run.faults.increment(name);
      await run.sleep(intervalMs);
    }
  }

  async function countDaylightSavingEnd() {
    await run.waitUntil(() => cluster.getNow().getTime() > DAYLIGHT_SAVING_END_MS);
    run.faults.increment('daylightSavingEnd');
  }

  await cluster.setNow(DAYLIGHT_SAVING_END_MS - DAYLIGHT_SAVING_LEAD_MS);
  await Promise.all([
    countDaylightSavingEnd(),
    runWorker(NODE_FAULTS, injectNodeFault, profile.nodeFaultIntervalMs),
    runWorker(DISPATCH_FAULTS, injectDispatchFault, profile.faultIntervalMs),
    ...Array.from({ length: profile.concurrentClientFaultCount }, () =>
      runWorker(CLIENT_FAULTS, injectClientFault, profile.faultIntervalMs),
    ),
  ]);
}
