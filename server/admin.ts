import { formatValidationError } from '@watchlamp/contract/errors';
import { Command } from 'commander';
import { z } from 'zod';
import { registerImportCommand } from './commands/import';
import { registerInitCommand } from './commands/init';
import { registerLinkKeyCommands } from './commands/linkKey';
import { registerUserCommands } from './commands/user';

const program = new Command('npm run admin --').description(
  'Administer the Watchlamp database at DATABASE_URL',
);
registerInitCommand(program);
registerUserCommands(program);
registerLinkKeyCommands(program);
registerImportCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  const message =
    error instanceof z.ZodError ? formatValidationError(error) : (error as Error).message;
  console.error(`error: ${message}`);
  process.exitCode = 1;
}
