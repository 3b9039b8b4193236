import { once } from 'node:events';
import type { Officer } from './actors/officer';
import { FAULT_NAMES, injectFaults } from './faults/schedule';
import { startClientMonitor } from './invariants/clientMonitor';
import { waitForConvergence } from './invariants/convergence';
import { assertFinalState } from './invariants/finalState';
import type { RunProfile } from './profiles';
import type { RunContext } from './runContext';
import { startSystem, type System } from './system';

const MAX_WAITING_OFFICER_COUNT = 8;
/** Some operations still start while a fault holds requests up. */
const MAX_THROTTLE_DELAY_MS = 40_000;

/** Operations slow down while requests are pending, so that a slow machine builds no backlog. */
function startWorkload(system: System, profile: RunProfile) {
  const { run, officers, dispatcher } = system;
  let isStopped = false;

  const hasCapacity = () =>
    officers.filter((officer) => officer.isWaitingForServer()).length < MAX_WAITING_OFFICER_COUNT;

  async function performThrottledOperation(officer: Officer) {
    const maxDelayMs = officer.random.drawInteger(MAX_THROTTLE_DELAY_MS);
    await run.waitUntil(() => isStopped || hasCapacity(), maxDelayMs);
    await system.performOperation(officer);
  }

  function repeatOperation(performOperation: () => unknown, meanIntervalMs: number) {
    const random = run.createRandom();
    return run.startTask(async () => {
      while (!isStopped) {
        await Promise.all([performOperation(), run.sleep(random.drawInteger(2 * meanIntervalMs))]);
      }
    });
  }

  const tasks = [
    repeatOperation(dispatcher.performOperation, profile.dispatcherIntervalMs),
    ...officers.map((officer) =>
      repeatOperation(() => performThrottledOperation(officer), profile.officerIntervalMs),
    ),
  ];
  return {
    async stop() {
      isStopped = true;
      await Promise.all(tasks);
    },
  };
}

async function runPhases(run: RunContext, profile: RunProfile) {
  const isDone = () =>
    run.faults.getTotal() >= profile.minFaultCount &&
    run.operations.getTotal() >= profile.minOperationCount &&
    FAULT_NAMES.every((name) => run.faults.getCount(name) > 0);

  const system = await startSystem(run);
  await waitForConvergence(system);
  const statistics = startClientMonitor(system);
  const workload = startWorkload(system, profile);
  await injectFaults(system, profile, isDone);
  await workload.stop();
  await waitForConvergence(system);
  await assertFinalState(system);
  return {
    ...statistics,
    confirmedActionCount: system.ledger.confirmedKeys.size,
    linkActionCount: system.link.actions.length,
  };
}

/** Resolves with the run's statistics. Rejects with the first violation of an invariant. */
export async function runFaultTest(run: RunContext, profile: RunProfile) {
  const phases = run.startTask(() => runPhases(run, profile));
  await Promise.race([phases, once(run.signal, 'abort')]);
  run.signal.throwIfAborted();
  return phases;
}
