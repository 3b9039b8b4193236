import { FICTIONAL_AGENCY } from './agency/lookups';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './agency/testLogins';

interface BannerOptions {
  port: number;
  appPort: number;
  /** Null when everything listens on loopback only. */
  lanAddress: string | null;
}

function formatPhoneInstructions({ port, appPort, lanAddress }: BannerOptions): string {
  if (!lanAddress) return 'npm run dev -- --lan   (opens both ports to your network)';
  return (
    `open http://${lanAddress}:${appPort} in a development build (see docs/development.md);\n` +
    `                 its server is http://${lanAddress}:${port}`
  );
}

export function formatBanner(options: BannerOptions): string {
  const serverUrl = `http://127.0.0.1:${options.port}`;
  const logins = TEST_LOGINS.map(({ id, description }) => `  ${id.padEnd(15)}${description}`);
  return `
Watchlamp is running for ${FICTIONAL_AGENCY.name}, a fictional agency.

  App            http://localhost:${options.appPort}   (the first load is slow while it bundles)
  Back office    ${serverUrl}/admin/
  Server         ${serverUrl}
  API reference  ${serverUrl}/docs

Test logins, all with the password ${TEST_LOGIN_PASSWORD}

${logins.join('\n')}

  On a phone     ${formatPhoneInstructions(options)}
  Dispatcher     npm run dispatch -- call "Armed robbery" --unit U12   (in a second terminal)
  Fresh data     npm run dev -- --reset

Ctrl-C stops everything.
`;
}
