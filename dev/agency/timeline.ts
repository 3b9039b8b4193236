export function subtractMinutes(now: Date, minutes: number): string {
  return new Date(now.getTime() - minutes * 60_000).toISOString();
}

export function subtractDays(now: Date, days: number): string {
  return subtractMinutes(now, days * 24 * 60);
}

/** Returns `YYYY-MM-DD`. A negative `days` gives a past date. */
export function getDateAfterDays(now: Date, days: number): string {
  return subtractDays(now, -days).slice(0, 10);
}

/** Call and incident numbers start with the two-digit year of `instant`, as in `27-04812`. */
export function formatCaseNumber(instant: string, sequence: number): string {
  return `${instant.slice(2, 4)}-${String(sequence).padStart(5, '0')}`;
}
