import type { TimelineEntry } from '@watchlamp/contract/callDetail';

interface TimelineRow extends Pick<TimelineEntry, 'kind' | 'at'> {
  unitIds: string[];
}

/** Merges adjacent entries with the same `kind` and `at`, such as ten units in one dispatch. */
export function groupTimeline(entries: TimelineEntry[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (const { kind, at, unitId } of entries) {
    const unitIds = unitId === null ? [] : [unitId];
    const lastRow = rows.at(-1);
    if (lastRow?.kind === kind && lastRow.at === at) lastRow.unitIds.push(...unitIds);
    else rows.push({ kind, at, unitIds });
  }
  return rows;
}
