import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

function connectToPostgres(databaseUrl: string) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** A loopback TCP proxy in front of a test database. It closes when the test finishes. */
export async function startDatabaseProxy(databaseUrl: string) {
  const sockets: Socket[] = [];
  const proxy = createServer((client) => {
    const upstream = connectToPostgres(databaseUrl);
    for (const socket of [client, upstream]) sockets.push(socket.on('error', () => undefined));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function destroyConnections() {
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  function close() {
    proxy.close();
    destroyConnections();
  }
  onTestFinished(close);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.toString(),
    close,
    destroyConnections,
    /** Open connections stop carrying data and stay open. New connections work. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe();
    },
  };
}
