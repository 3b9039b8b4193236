import { labelSchema } from '@watchlamp/contract/primitives';
import type { Command } from 'commander';
import { z } from 'zod';
import { createLinkKey } from '../link/keys';
import { auditCommand, runWithDatabase } from './commandContext';

const argumentsSchema = z.object({ name: labelSchema });

export function registerLinkKeyCommands(program: Command): void {
  program
    .command('link-key')
    .description('manage the keys of the agency’s system')
    .command('add <name>')
    .description('create a key and print it once')
    .action(async (rawName: string) => {
      const { name } = argumentsSchema.parse({ name: rawName });
      await runWithDatabase(async ({ database, clock }) => {
        const now = clock.getNow();
        const { key } = await database.transaction().execute(async (transaction) => {
          const created = await createLinkKey(transaction, name, now);
          const subject = { targetType: 'linkKey', targetId: created.id, targetLabel: name };
          await auditCommand(transaction, { action: 'linkKey.create', ...subject }, now);
          return created;
        });
        console.log(`Created link key "${name}". Copy it now; it is not shown again.\n${key}`);
      });
    });
}
