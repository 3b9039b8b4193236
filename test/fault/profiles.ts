/** A run ends once it has had every kind of fault and has reached both of its minimums. */
export const SHORT_PROFILE = {
  minFaultCount: 50,
  minOperationCount: 1000,
  officerIntervalMs: 2500,
  dispatcherIntervalMs: 50,
  concurrentClientFaultCount: 8,
  faultIntervalMs: 1000,
  nodeFaultIntervalMs: 500,
  longFaultFraction: 0,
  /** Only catches a hang. */
  timeoutMs: 15 * 60_000,
};
export type RunProfile = typeof SHORT_PROFILE;

export const LONG_PROFILE: RunProfile = {
  minFaultCount: 1000,
  minOperationCount: 100_000,
  officerIntervalMs: 250,
  dispatcherIntervalMs: 5,
  concurrentClientFaultCount: 8,
  faultIntervalMs: 1000,
  nodeFaultIntervalMs: 15_000,
  longFaultFraction: 0.15,
  timeoutMs: 120 * 60_000,
};
