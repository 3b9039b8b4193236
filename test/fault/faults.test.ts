import { randomInt } from 'node:crypto';
import { onTestFailed, onTestFinished, test } from 'vitest';
import { LONG_PROFILE, SHORT_PROFILE } from './profiles';
import { createRunContext, type RunContext } from './runContext';
import { runFaultTest } from './runFaultTest';

const SHORT_RUN_SEED = 20_271_107;
const PROGRESS_INTERVAL_MS = 30_000;

const isLongRun = process.env.FAULT_PROFILE === 'long';
const profile = isLongRun ? LONG_PROFILE : SHORT_PROFILE;
const seed = Number(process.env.FAULT_SEED ?? (isLongRun ? randomInt(2 ** 31) : SHORT_RUN_SEED));

function printProgress({ faults, operations }: RunContext) {
  console.log(
    `FAULT_SEED=${seed}: ${faults.getTotal()} faults, ${operations.getTotal()} operations`,
  );
}

function printCounts(run: RunContext) {
  printProgress(run);
  console.log(Object.fromEntries(run.faults.counts), Object.fromEntries(run.operations.counts));
}

test(
  `nothing is lost, doubled, leaked or stale under faults (FAULT_SEED=${seed})`,
  { timeout: profile.timeoutMs },
  async () => {
    const run = createRunContext(seed);
    onTestFailed(() => printCounts(run));
    if (isLongRun) {
      const interval = setInterval(printProgress, PROGRESS_INTERVAL_MS, run);
      onTestFinished(() => clearInterval(interval));
    }

    const statistics = await runFaultTest(run, profile);

    printCounts(run);
    console.log(statistics);
  },
);
