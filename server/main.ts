import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createSystemClock } from './clock';
import { parseConfig } from './config';
import { createServer } from './createServer';
import { createSmtpMailer } from './mail/mailer';
import { createLogger } from './operations/logger';

const SHUTDOWN_TIMEOUT_MS = 20_000;
/** After a restart every phone reconnects at once, which can overflow Node's default of 511. */
const LISTEN_BACKLOG = 4096;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const { SMTP_URL, MAIL_FROM } = config;
  const logger = createLogger(config.LOG_LEVEL);
  const { http } = await createServer({
    config,
    logger,
    clock: createSystemClock(),
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : null,
    // The build writes the back office beside this entry point's bundle.
    backOfficeDirectory: fileURLToPath(new URL('backoffice', import.meta.url)),
    importEntryPoint: fileURLToPath(
      new URL(`importMain${extname(import.meta.url)}`, import.meta.url),
    ),
  });
  const listenOptions = { host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG };
  await http.listen(listenOptions).catch((error: Error) => {
    throw new Error(`HOST, PORT: ${error.message}`, { cause: error });
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await http.close();
  });
}

try {
  await startServer();
} catch (error) {
  console.error(`Watchlamp cannot start. ${(error as Error).message}`);
  process.exit(1);
}
