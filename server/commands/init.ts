import { timeZoneSchema } from '@watchlamp/contract/agency';
import { labelSchema } from '@watchlamp/contract/primitives';
import type { Command } from 'commander';
import { z } from 'zod';
import { initializeAgency } from '../agency/actions';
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
          await initializeAgency(transaction, identity);
          await auditCommand(
            transaction,
            { action: 'agency.init', detail: identity },
            clock.getNow(),
          );
        }),
      );
      console.log(`${identity.name} is set up, in ${identity.timeZone}.`);
    });
}
