import { idSchema, labelSchema } from '@watchlamp/contract/primitives';
import { PERMISSIONS, userIdSchema, userProfileSchema } from '@watchlamp/contract/users';
import type { Command } from 'commander';
import { z } from 'zod';
import { buildUserTarget } from '../accounts/auditTarget';
import type { UserRow } from '../accounts/tables';
import {
  addUser,
  disableUser,
  enableUser,
  removeSecondFactor,
  resetPassword,
  unlockUser,
} from '../accounts/users';
import type { Transaction } from '../database/schema';
import { auditCommand, runWithDatabase } from './commandContext';
import { readAndHashPassword } from './readPassword';

const addOptionsSchema = z.object({
  name: labelSchema,
  unit: idSchema.nullable().default(null),
  permissions: userProfileSchema.shape.permissions.default([]),
  email: userProfileSchema.shape.email.default(null),
  mobile: z.boolean(),
  administrator: z.boolean().default(false),
});

function parseUserId(id: string): string {
  return z.object({ id: userIdSchema }).parse({ id }).id;
}

function splitList(list: string): string[] {
  return list.split(/[\s,]+/).filter((item) => item !== '');
}

async function runAddCommand(id: string, rawOptions: unknown): Promise<void> {
  const options = addOptionsSchema.parse(rawOptions);
  const profile = {
    displayName: options.name,
    email: options.email,
    unitId: options.unit,
    permissions: options.permissions,
    mobileEnabled: options.mobile,
    isAdministrator: options.administrator,
  };
  await runWithDatabase(async ({ database, clock }) => {
    const user = { id, ...profile, passwordHash: await readAndHashPassword(id) };
    await database.transaction().execute(async (transaction) => {
      const now = clock.getNow();
      await addUser(transaction, user, now);
      const entry = { action: 'user.add', ...buildUserTarget(user), detail: profile };
      await auditCommand(transaction, entry, now);
    });
  });
  console.log(`Added user "${id}". Permissions: ${profile.permissions.join(', ') || 'none'}.`);
}

function runAuditedChange(
  action: string,
  userId: string,
  applyChange: (transaction: Transaction, userId: string, now: Date) => Promise<UserRow>,
): Promise<void> {
  return runWithDatabase(({ database, clock }) =>
    database.transaction().execute(async (transaction) => {
      const now = clock.getNow();
      const user = await applyChange(transaction, userId, now);
      await auditCommand(transaction, { action, ...buildUserTarget(user) }, now);
    }),
  );
}

export function registerUserCommands(program: Command): void {
  const userCommand = program.command('user').description('manage users');

  function addSubcommand(name: string, description: string): Command {
    return userCommand
      .command(name)
      .description(description)
      .argument('<id>', 'the user ID', parseUserId);
  }

  addSubcommand('add', 'add a user, with a password from a prompt or standard input')
    .requiredOption('--name <name>', 'the name that others see')
    .option('--unit <unit>', 'the user’s unit')
    .option('--permissions <list>', `any of ${PERMISSIONS.join(',')} (default: none)`, splitList)
    .option('--email <address>', 'where password reset codes are sent')
    .option('--no-mobile', 'refuse sign-in to the app')
    .option('--administrator', 'allow sign-in to the back office')
    .action(runAddCommand);

  addSubcommand('disable', 'refuse sign-in and end the user’s sessions').action(
    async (id: string) => {
      await runAuditedChange('user.disable', id, disableUser);
      console.log(`Disabled user "${id}" and ended their sessions.`);
    },
  );

  addSubcommand('enable', 'let a disabled user sign in again').action(async (id: string) => {
    await runAuditedChange('user.enable', id, enableUser);
    console.log(`Enabled user "${id}".`);
  });

  addSubcommand('unlock', 'release an account locked by failed sign-ins').action(
    async (id: string) => {
      await runAuditedChange('user.unlock', id, unlockUser);
      console.log(`Unlocked user "${id}".`);
    },
  );

  addSubcommand('reset-password', 'set a new password and end the user’s sessions').action(
    async (id: string) => {
      const update = { passwordHash: await readAndHashPassword(id), mustChangePassword: false };
      await runAuditedChange('password.set', id, (transaction, userId, now) =>
        resetPassword(transaction, userId, update, now),
      );
      console.log(`Set the password of user "${id}" and ended their sessions.`);
    },
  );

  addSubcommand('reset-second-factor', 'remove the authenticator and recovery codes').action(
    async (id: string) => {
      await runAuditedChange('secondFactor.remove', id, removeSecondFactor);
      console.log(`Removed the second factor of user "${id}".`);
    },
  );
}
