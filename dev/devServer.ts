import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { initializeAgency } from '@watchlamp/server/agency/actions';
import { createSystemClock } from '@watchlamp/server/clock';
import { parseConfig } from '@watchlamp/server/config';
import type { ServerContext } from '@watchlamp/server/context';
import { createServer } from '@watchlamp/server/createServer';
import { createLinkKey } from '@watchlamp/server/link/keys';
import type { Mailer } from '@watchlamp/server/mail/mailer';
import { createLogger } from '@watchlamp/server/operations/logger';
import { loadFictionalAgency } from './agency/loadFictionalAgency';
import { FICTIONAL_AGENCY } from './agency/lookups';
import { addTestLogins } from './agency/testLogins';
import { allowBrowserApp } from './allowBrowserApp';
import { createDispatchSystem } from './dispatch/dispatchSystem';
import { readDevSettings, writeDevSettings, type DevInstance, type DevSettings } from './instance';
import { createLinkClient } from './linkClient';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './postgres';

export interface DevServer {
  settings: DevSettings;
  close(): Promise<void>;
}

function createTerminalMailer(): Mailer {
  return {
    sendMail({ to, subject, text }) {
      console.log(`[mail] To ${to}: ${subject}\n${text}`);
      return Promise.resolve();
    },
  };
}

async function recreateInstance(instance: DevInstance): Promise<void> {
  await dropDatabase(instance.databaseName);
  await rm(instance.directory, { recursive: true, force: true });
  await createDatabase(instance.databaseName);
}

/** Returns the link key. */
async function setUpAgency(
  { database, clock }: ServerContext,
  instance: DevInstance,
  serverUrl: string,
): Promise<string> {
  const now = clock.getNow();
  const { key: linkKey } = await database.transaction().execute(async (transaction) => {
    await initializeAgency(transaction, FICTIONAL_AGENCY);
    await addTestLogins(transaction, now);
    return createLinkKey(transaction, 'Stand-in dispatch', now);
  });
  const link = createLinkClient({ serverUrl, linkKey });
  await loadFictionalAgency(createDispatchSystem(link, instance.journalFile), now);
  return linkKey;
}

/** Starts the real server on the instance's data, which it creates on the first run or a reset. */
export async function startDevServer(
  instance: DevInstance,
  { host, port, reset }: { host: string; port: number; reset: boolean },
): Promise<DevServer> {
  const isReusable = (await hasDatabase(instance.databaseName)) && !reset;
  const savedSettings = isReusable ? await readDevSettings(instance) : null;
  if (!savedSettings) await recreateInstance(instance);
  await mkdir(join(instance.backOfficeDirectory, 'assets'), { recursive: true });

  const sessionSecret = savedSettings?.sessionSecret ?? randomBytes(32).toString('hex');
  const { http, context } = await createServer({
    config: parseConfig({
      DATABASE_URL: getDatabaseUrl(instance.databaseName),
      SESSION_SECRET: sessionSecret,
      ATTACHMENTS_DIR: instance.attachmentsDirectory,
    }),
    clock: createSystemClock(),
    mailer: createTerminalMailer(),
    logger: createLogger('warn'),
    backOfficeDirectory: instance.backOfficeDirectory,
  });
  await allowBrowserApp(http);
  await http.listen({ host, port });

  const serverUrl = `http://127.0.0.1:${port}`;
  const linkKey = savedSettings?.linkKey ?? (await setUpAgency(context, instance, serverUrl));
  const settings = { serverUrl, linkKey, sessionSecret };
  await writeDevSettings(instance, settings);
  return { settings, close: () => http.close() };
}
