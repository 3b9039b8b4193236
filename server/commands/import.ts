import { mkdir, stat } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import {
  CODE_PAGES,
  DATE_ORDERS,
  IMPORT_KINDS,
  REPEATED_HOURS,
  type ImportKind,
  type ImportOptions,
} from '@watchlamp/contract/import';
import { Argument, Option, type Command } from 'commander';
import { COMMAND_ACTOR } from '../audit/auditLog';
import { parseMapOptions, parseSetOptions } from '../importer/command/mapOption';
import { createRefusedRowsOutput } from '../importer/command/refusedRowsOutput';
import {
  printColumnMatches,
  printResult,
  startProgressBar,
} from '../importer/command/terminalOutput';
import { ImportError } from '../importer/importError';
import { planImport } from '../importer/importPlan';
import { runImport } from '../importer/runImport';
import { runWithDatabase, type CommandContext } from './commandContext';

/** Distinct from 1, which means that the import did not run to its end. */
const ROWS_REFUSED_EXIT_CODE = 2;

interface CommandOptions extends Omit<ImportOptions, 'mapping' | 'constants'> {
  map?: string[];
  set?: string[];
  dryRun?: boolean;
  refusedDir?: string;
}

/** `npm run` changes to the package root, and records the caller's directory in INIT_CWD. */
function resolveTypedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** The file is read more than once, so a pipe will not do. */
async function assertRegularFile(path: string): Promise<void> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`File not found: ${path}`) : error;
  });
  if (!stats.isFile()) throw new Error(`${path} is not a regular file`);
}

async function importFile(
  context: CommandContext,
  kind: ImportKind,
  path: string,
  { map = [], set = [], dryRun: isDryRun = false, refusedDir, ...options }: CommandOptions,
): Promise<void> {
  const mapping = parseMapOptions(kind, map);
  const constants = parseSetOptions(kind, set);
  await assertRegularFile(path);
  const refusedDirectory = refusedDir ? resolveTypedPath(refusedDir) : dirname(path);
  if (refusedDir) await mkdir(refusedDirectory, { recursive: true });
  const refusedRowsOutput = createRefusedRowsOutput(basename(path), refusedDirectory);

  const source = { ...options, kind, path, mapping, constants };
  const plan = await planImport(context.database, source, context.clock.getNow());
  printColumnMatches(plan);

  const progressBar = startProgressBar();
  const result = await runImport(context, {
    plan,
    fileName: basename(path),
    isDryRun,
    actor: COMMAND_ACTOR,
    appendRefusedText: refusedRowsOutput.appendText,
    onProgress: progressBar.update,
  }).finally(progressBar.stop);

  printResult(result, { isDryRun, refusedRowsPath: refusedRowsOutput.getPath() });
  if (result.counts.refused > 0) process.exitCode = ROWS_REFUSED_EXIT_CODE;
}

function collectOption(option: string, earlierOptions: string[] = []): string[] {
  return [...earlierOptions, option];
}

export function registerImportCommand(program: Command): void {
  program
    .command('import')
    .description('import a CSV file')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
    .argument('<file>', 'the CSV file')
    .option(
      '--map <field=Column>',
      'read a field from a column, or from several joined with + (repeatable)',
      collectOption,
    )
    .option(
      '--set <field=value>',
      'give a field one value in every row (repeatable)',
      collectOption,
    )
    .addOption(
      new Option('--encoding <name>', 'how to read a file that is not Unicode').choices(CODE_PAGES),
    )
    .option('--restore-removed', 'load rows whose items were removed, such as reissued warrants')
    .option('--dry-run', 'report what would change, and save nothing')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 03/04/2026').choices(
        DATE_ORDERS,
      ),
    )
    .addOption(
      new Option(
        '--repeated-hour <occurrence>',
        'how to read a time in the hour that repeats when daylight saving ends',
      ).choices(REPEATED_HOURS),
    )
    .option('--refused-dir <directory>', 'where to write refused rows (default: beside the file)')
    .action(async (kind: ImportKind, file: string, options: CommandOptions) => {
      try {
        await runWithDatabase((context) =>
          importFile(context, kind, resolveTypedPath(file), options),
        );
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        const lines = [error.message, error.commandHint, 'Nothing was imported.'];
        throw new Error(lines.filter(Boolean).join('\n'), { cause: error });
      }
    });
}
