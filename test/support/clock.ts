/** Runs at real speed from an offset that a test can move. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceMinutes(minutes: number) {
      offsetMs += minutes * 60_000;
    },
    setNow(instant: string) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
