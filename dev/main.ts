import { Command, InvalidArgumentError, Option } from 'commander';
import { formatBanner } from './banner';
import { startAppBundler, startBackOfficeBundler, waitUntilServed } from './bundlers';
import { startDevServer } from './devServer';
import { createDispatchSystem } from './dispatch/dispatchSystem';
import { startStandIn } from './dispatch/standIn';
import { getDevInstance } from './instance';
import { createLinkClient } from './linkClient';
import { assertPortAvailable, getLanAddress } from './network';

interface DevOptions {
  port: number;
  appPort: number;
  lan: boolean;
  reset: boolean;
}

function parsePort(text: string): number {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new InvalidArgumentError('Must be a port number.');
}

async function runDevelopment(options: DevOptions): Promise<void> {
  const { port, appPort, lan, reset } = options;
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  const lanAddress = lan ? getLanAddress() : null;
  // Ports come first, so that a second run with --reset cannot drop the first run's database.
  await assertPortAvailable(host, port, '--port');
  await assertPortAvailable(lan ? host : 'localhost', appPort, '--app-port');

  const instance = getDevInstance(process.env);
  const server = await startDevServer(instance, { host, port, reset });
  const link = createLinkClient(server.settings);
  const standIn = startStandIn(createDispatchSystem(link, instance.journalFile), (line) =>
    console.log(`[dispatch] ${line}`),
  );
  const bundlers = [startAppBundler(options), startBackOfficeBundler(instance.backOfficeDirectory)];

  void Promise.all([
    waitUntilServed(`http://localhost:${appPort}/status`),
    waitUntilServed(`${server.settings.serverUrl}/admin/`),
  ]).then(() => console.log(formatBanner({ port, appPort, lanAddress })));

  const exitedBundler = await Promise.race([waitForStopSignal(), ...bundlers]);
  for (const bundler of bundlers) bundler.kill();
  await standIn.stop();
  await Promise.all([server.close(), ...bundlers]);
  if (exitedBundler?.failed) throw new Error(exitedBundler.shortMessage);
}

/** The listeners stay, because npm forwards a signal that the terminal has already delivered. */
function waitForStopSignal(): Promise<null> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(null));
  });
}

const program = new Command('npm run dev --')
  .description('Run the server, back office, app and stand-in dispatch on a fictional agency')
  .addOption(
    new Option('--port <port>', 'the server’s port').env('PORT').argParser(parsePort).default(4000),
  )
  .option('--app-port <port>', 'the app bundler’s port', parsePort, 8081)
  .option('--lan', 'accept connections from the local network, for a phone', false)
  .option('--reset', 'discard the data of earlier runs', false)
  .action(runDevelopment);

try {
  await program.parseAsync();
  process.exit(0);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
