import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { execa } from 'execa';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { getNodeEnvironment, startServerProcess } from '../../support/serverProcess';
import { test } from '../../support/serverTest';
import { createTemporaryDirectory } from '../../support/temporaryResources';
import { startTestServer } from '../../support/testServer';

const CERTIFICATE_OPTIONS =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');

async function startTlsNode(server) {
  const directory = await createTemporaryDirectory();
  const TLS_CERT_FILE = join(directory, 'certificate.pem');
  const TLS_KEY_FILE = join(directory, 'key.pem');
  await execa('openssl', [...CERTIFICATE_OPTIONS, '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE]);
  const { url } = await startServerProcess({
    ...getNodeEnvironment(server),
    TLS_CERT_FILE,
    TLS_KEY_FILE,
  });
  return { url, ca: await readFile(TLS_CERT_FILE, 'utf8') };
}

test('with a certificate the API is served over TLS', async ({ server }) => {
  const { url, ca } = await startTlsNode(server);

  const [response] = await once(get(`${url}/health`, { ca }), 'response');

  expect(await json(response)).toEqual({ status: 'ok' });
});

test('with a certificate the live board is served over TLS', async ({ server }) => {
  const { url, ca } = await startTlsNode(server);
  const { token } = await server.addSignedInUser('diaz');

  const socket = io(url, { ca, transports: ['websocket'], auth: { token } });
  onTestFinished(() => void socket.close());

  expect(await once(socket, 'heartbeat')).toMatchObject([{ revision: expect.any(Number) }]);
});

test.for([
  { trustedProxies: '', expectedAddress: '127.0.0.1' },
  { trustedProxies: '127.0.0.2', expectedAddress: '127.0.0.1' },
  { trustedProxies: '::1, 127.0.0.0/8', expectedAddress: '203.0.113.7' },
])(
  'with TRUSTED_PROXIES=$trustedProxies the audited address is $expectedAddress',
  async ({ trustedProxies, expectedAddress }) => {
    const server = await startTestServer({ environment: { TRUSTED_PROXIES: trustedProxies } });
    onTestFinished(() => server.close());

    await fetch(`${server.url}/link/actions`, {
      headers: { authorization: 'Bearer unknown', 'x-forwarded-for': '198.51.100.1, 203.0.113.7' },
    });

    expect(await server.listAuditEntries('link.refused')).toMatchObject([
      { ipAddress: expectedAddress },
    ]);
  },
);
