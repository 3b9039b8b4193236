import { createInterface } from 'node:readline';
import promptPassword from '@inquirer/password';
import { newPasswordSchema } from '@watchlamp/contract/passwords';
import { z } from 'zod';
import { hashNewPassword } from '../accounts/passwordPolicy';

async function readFirstInputLine(): Promise<string> {
  for await (const line of createInterface({ input: process.stdin })) {
    // A pipe that the caller leaves open would otherwise keep the process alive.
    process.stdin.destroy();
    return line;
  }
  throw new Error('Standard input is empty. It must hold the password.');
}

async function promptForPassword(): Promise<string> {
  const password = await promptPassword({ message: 'Password:', mask: true });
  const confirmation = await promptPassword({ message: 'Password again:', mask: true });
  if (password !== confirmation) throw new Error('The two passwords differ');
  return password;
}

export async function readAndHashPassword(userId: string): Promise<string> {
  const input = process.stdin.isTTY ? await promptForPassword() : await readFirstInputLine();
  const { password } = z.object({ password: newPasswordSchema }).parse({ password: input });
  return hashNewPassword(password, userId);
}
