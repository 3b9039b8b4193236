import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LinkAddress } from './linkClient';
import { resolveFromRoot } from './paths';

/** The database and files that `npm run dev` and `npm run dispatch` share. */
export interface DevInstance {
  databaseName: string;
  directory: string;
  settingsFile: string;
  journalFile: string;
  attachmentsDirectory: string;
  backOfficeDirectory: string;
}

/** Written after the agency has loaded, so an interrupted first run starts over. */
export interface DevSettings extends LinkAddress {
  sessionSecret: string;
}

export function getDevInstance(environment: NodeJS.ProcessEnv): DevInstance {
  // Each checkout has its own database, because each has its own journal and attachments.
  const checkoutHash = hash('sha256', resolveFromRoot('')).slice(0, 8);
  const databaseName = `watchlamp_dev_${environment.DEV_INSTANCE || checkoutHash}`;
  if (!/^\w+$/.test(databaseName)) {
    throw new Error('DEV_INSTANCE must have only letters, digits and underscores.');
  }
  const directory = resolveFromRoot(`.cache/${databaseName}`);
  return {
    databaseName,
    directory,
    settingsFile: join(directory, 'settings.json'),
    journalFile: join(directory, 'dispatch-journal.jsonl'),
    attachmentsDirectory: join(directory, 'attachments'),
    backOfficeDirectory: join(directory, 'backoffice'),
  };
}

export async function readDevSettings({ settingsFile }: DevInstance): Promise<DevSettings | null> {
  if (!existsSync(settingsFile)) return null;
  return JSON.parse(await readFile(settingsFile, 'utf8')) as DevSettings;
}

export function writeDevSettings(instance: DevInstance, settings: DevSettings): Promise<void> {
  return writeFile(instance.settingsFile, JSON.stringify(settings), { mode: 0o600 });
}
