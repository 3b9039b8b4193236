import { getDevInstance, readDevSettings } from '../instance';
import { createLinkClient } from '../linkClient';
import { createDispatchProgram } from './commands';

async function runDispatchCommand(): Promise<void> {
  const instance = getDevInstance(process.env);
  const settings = await readDevSettings(instance);
  const health = settings && (await fetch(`${settings.serverUrl}/health`).catch(() => null));
  if (!settings || !health?.ok) {
    throw new Error('The server is not running. Start "npm run dev" in another terminal.');
  }
  const link = createLinkClient(settings);
  await createDispatchProgram(link, instance.journalFile, console.log).parseAsync();
}

try {
  await runDispatchCommand();
} catch (error) {
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
