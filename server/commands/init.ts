import { timeZoneSchema } from '@watchlamp/contract/agency';
import { labelSchema } from '@watchlamp/contract/primitives';
import type { Command } from 'commander';
import { z } from 'zod';
import { initializeAgency } from '../agency/actions';
import { assertTimeZoneSupported } from '../agency/timeZone';
import { lockBoard } from '../board/boardLock';
import { refreshBoard } from '../board/publishChanges';
import { auditCommand, runWithDatabase } from './commandContext';

const optionsSchema = z.object({ name: labelSchema, timeZone: timeZoneSchema });

export function registerInitCommand(program: Command): void {
  program
    .command('init')
    .description('migrate the database and set up the agency')
    .requiredOption('--name <name>', 'the agency’s name')
    .requiredOption('--time-zone <zone>', 'an IANA time zone, such as America/Chicago')
    .action(async (options: unknown) => {
      const identity = optionsSchema.parse(options);
      await runWithDatabase(({ database, clock }) =>
        database.transaction().execute(async (transaction) => {
          const now = clock.getNow();
          await assertTimeZoneSupported(transaction, identity.timeZone);
          await lockBoard(transaction);
          await initializeAgency(transaction, identity);
          // A new time zone can change which warnings are still active on open calls.
          await refreshBoard(transaction, now);
          await auditCommand(transaction, { action: 'agency.init', detail: identity }, now);
        }),
      );
      console.log(`${identity.name} is set up, in ${identity.timeZone}.`);
    });
}
