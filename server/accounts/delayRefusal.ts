import { setTimeout as sleep } from 'node:timers/promises';

const MIN_REFUSAL_DURATION_MS = 200;

/** Hides the time that a refusal spends on the row of a user who exists. Success is not delayed. */
export async function delayRefusal<Result>(attempt: Promise<Result>): Promise<Result> {
  const minimumDuration = sleep(MIN_REFUSAL_DURATION_MS);
  try {
    return await attempt;
  } catch (error) {
    await minimumDuration;
    throw error;
  }
}
