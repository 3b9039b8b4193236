import { parseConfig } from '@watchlamp/server/config';
import { expect } from 'vitest';
import { getDatabaseUrl } from '../../../dev/postgres';
import { getNodeEnvironment, runEntryPoint } from '../../support/serverProcess';
import { test } from '../../support/serverTest';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/watchlamp',
  SESSION_SECRET: 'x'.repeat(32),
  ATTACHMENTS_DIR: 'attachments',
};

test('by default the server listens on loopback and trusts no proxy', () => {
  const config = parseConfig(REQUIRED_SETTINGS);

  expect([config.HOST, config.TRUSTED_PROXIES]).toEqual(['127.0.0.1', undefined]);
});

test('an empty setting takes its default', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: '' }).PORT).toBe(4000);
});

test.for([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/watchlamp'],
  ['SESSION_SECRET', 'short'],
  ['SECOND_FACTOR_SECRET', 'short'],
  ['ATTACHMENTS_DIR', ''],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['QUERY_TIMEOUT_SECONDS', '0'],
  ['LOG_LEVEL', 'verbose'],
  ['TLS_CERT_FILE', 'certificate-without-key.pem'],
  ['SMTP_URL', 'http://localhost'],
])('%s=%s is refused by name', ([setting, value]) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [setting]: value })).toThrow(
    new RegExp(`^${setting}`),
  );
});

test.for([
  ['SESSION_SECRET', () => ({ SESSION_SECRET: '' })],
  ['DATABASE_URL', () => ({ DATABASE_URL: getDatabaseUrl('watchlamp_test_missing') })],
  ['DATABASE_URL', () => ({ DATABASE_URL: 'postgres://localhost:port/watchlamp' })],
  ['ATTACHMENTS_DIR', () => ({ ATTACHMENTS_DIR: 'package.json' })],
  ['TLS_CERT_FILE', () => ({ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' })],
  ['HOST, PORT', (usedPort) => ({ PORT: usedPort })],
  ['METRICS_PORT', (usedPort) => ({ METRICS_PORT: usedPort })],
])(
  'an unusable %s stops the process with one line',
  async ([setting, getOverrides], { server }) => {
    const environment = {
      ...getNodeEnvironment(server),
      ...getOverrides(new URL(server.url).port),
    };

    const { exitCode, stderr } = await runEntryPoint('server/main.ts', environment);

    expect(stderr).toMatch(new RegExp(`^Watchlamp cannot start\\. ${setting}.+$`));
    expect(exitCode).toBe(1);
  },
);
