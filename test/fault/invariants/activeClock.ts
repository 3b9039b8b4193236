const TICK_INTERVAL_MS = 50;
const MAX_TICK_DURATION_MS = 100;

/**
 * Returns a function that gives the milliseconds for which this process has been running. The apps
 * share the process, so while it is stalled they can neither read an event nor show Offline.
 */
export function startActiveClock(signal: AbortSignal) {
  let activeMs = 0;
  let lastTickTime = performance.now();
  const interval = setInterval(() => {
    activeMs += Math.min(performance.now() - lastTickTime, MAX_TICK_DURATION_MS);
    lastTickTime = performance.now();
  }, TICK_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(interval));
  return () => activeMs;
}
