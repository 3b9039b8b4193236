import { startRepeatingTask, type RepeatingTask } from '@watchlamp/server/repeatingTask';
import type { DispatchSystem } from './dispatchSystem';
import { formatAction } from './formatAction';
import { planNextChanges } from './simulation';

const SIMULATION_INTERVAL_MS = 5000;
const LONG_POLL_SECONDS = 25;
const POLL_DELAY_MS = 500;

/** Runs the simulation and prints each field action once. */
export function startStandIn(
  system: DispatchSystem,
  printLine: (line: string) => void,
): RepeatingTask {
  const onError = (error: Error): void => printLine(`Link request failed: ${error.message}`);

  const simulation = startRepeatingTask({
    run: async () => system.sendChanges(planNextChanges(await system.readState(), new Date())),
    delayMs: SIMULATION_INTERVAL_MS,
    onError,
  });
  const actionReader = startRepeatingTask({
    async run(signal) {
      const actions = await system.receiveActions({ waitSeconds: LONG_POLL_SECONDS, signal });
      const state = await system.readState();
      for (const action of actions) printLine(formatAction(action, state));
    },
    delayMs: POLL_DELAY_MS,
    onError,
  });

  return {
    async stop() {
      await Promise.all([simulation.stop(), actionReader.stop()]);
    },
  };
}
