import type { ImportProgress } from '@watchlamp/contract/import';
import cliProgress from 'cli-progress';
import { isSupplied } from '../columns/matchColumns';
import { getColumnNames } from '../columns/matchProblems';
import type { ImportPlan } from '../importPlan';

const PROGRESS_STEP_COUNT = 1000;

export interface ProgressBar {
  update(progress: ImportProgress): void;
  stop(): void;
}

/** Text from the file must not move the cursor or change the terminal's colors. */
function printLine(text: string): void {
  console.log(text.replace(/\p{Cc}/gu, ' '));
}

/** Draws on standard error, and only when that is a terminal. */
export function startProgressBar(): ProgressBar {
  const bar = new cliProgress.SingleBar(
    { format: '{phase} {bar} {percentage}% {rows}', clearOnComplete: true },
    cliProgress.Presets.shades_classic,
  );
  bar.start(PROGRESS_STEP_COUNT, 0, { phase: 'Checking', rows: '' });
  return {
    update({ phase, fraction, counts }) {
      const rowCount = counts.added + counts.changed + counts.unchanged + counts.refused;
      const labels = { phase: 'Loading ', rows: `${rowCount} rows` };
      bar.update(fraction * PROGRESS_STEP_COUNT, phase === 'loading' ? labels : {});
    },
    stop: () => bar.stop(),
  };
}

export function printColumnMatches({ matches, table }: ImportPlan): void {
  const suppliedMatches = matches.filter(isSupplied);
  const nameWidth = Math.max(...suppliedMatches.map(({ field }) => field.name.length));
  for (const { field, columnIndexes, constant } of suppliedMatches) {
    const source = constant
      ? `"${constant}" in every row`
      : getColumnNames(table, columnIndexes).join(' + ');
    printLine(`${field.name.padEnd(nameWidth)} <- ${source}`);
  }
  const usedIndexes = suppliedMatches.flatMap((match) => match.columnIndexes);
  const unusedNames = table.columnNames.filter(
    (_name, index) => !usedIndexes.includes(index) && table.headers[index] !== '',
  );
  if (unusedNames.length > 0) printLine(`Columns not used: ${unusedNames.join(', ')}`);
  if (table.source.encoding === 'windows-1252') {
    printLine('Read as windows-1252. A Mac, DOS or Central European file needs --encoding.');
  }
}

export function printResult(
  { counts, firstRefusals }: ImportProgress,
  { isDryRun, refusedRowsPath }: { isDryRun: boolean; refusedRowsPath: string | null },
): void {
  const { added, changed, unchanged, refused, skipped, unlinked } = counts;
  for (const { line, cause } of firstRefusals) printLine(`Line ${line}: ${cause}`);
  if (refused > firstRefusals.length) printLine(`... and ${refused - firstRefusals.length} more`);
  if (refusedRowsPath) printLine(`The refused rows, with line and cause: ${refusedRowsPath}`);
  if (skipped > 0) printLine(`Lines skipped as totals, footers or repeated headers: ${skipped}`);
  if (unlinked > 0) {
    printLine(`Rows that name a record not yet stored, and show nowhere until it is: ${unlinked}`);
  }
  if (isDryRun) printLine('Dry run: nothing was saved. A real run would give:');
  printLine(`${added} added, ${changed} changed, ${unchanged} unchanged, ${refused} refused`);
}
