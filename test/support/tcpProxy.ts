import { EventEmitter, once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';

/** `silent` keeps connections open and passes nothing, as a phone in a dead zone experiences. */
export type ProxyMode = 'open' | 'closed' | 'silent';

export interface ProxyConnection {
  client: Socket;
  upstream: Socket;
  /** The client's first bytes, which tell what the connection is for. */
  firstChunk?: Buffer;
}

type RequestListener = (chunk: Buffer, connection: ProxyConnection) => void;

function forwardData(source: Socket, destination: Socket) {
  source.on('data', (chunk) => destination.write(chunk));
  source.on('error', () => destination.destroy());
  source.on('close', () => destination.end());
}

/** A loopback proxy. `target` is a port on this machine, or picks the target of each connection. */
export async function startTcpProxy(target: number | (() => NetConnectOpts)) {
  const connections = new Set<ProxyConnection>();
  const sockets = new Set<Socket>();
  const events = new EventEmitter();
  let mode: ProxyMode = 'open';

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'closed') return void client.destroy();
    const address = typeof target === 'number' ? { host: '127.0.0.1', port: target } : target();
    const upstream = connect(address).setNoDelay();
    const connection: ProxyConnection = { client, upstream };
    connections.add(connection);
    client.on('close', () => connections.delete(connection));
    client.on('data', (chunk) => {
      connection.firstChunk ??= chunk;
      events.emit('request', chunk, connection);
    });
    forwardData(client, upstream);
    forwardData(upstream, client);
    for (const socket of [client, upstream]) {
      sockets.add(socket.on('close', () => sockets.delete(socket)));
      if (mode === 'silent') socket.pause();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function destroyConnections() {
    for (const socket of sockets) socket.destroy();
  }

  /** Open connections stop carrying data and stay open. New connections follow the mode. */
  function stallConnections() {
    for (const socket of sockets) socket.pause();
  }

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === 'closed') destroyConnections();
    else if (mode === 'silent') stallConnections();
    else for (const socket of sockets) socket.resume();
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setMode,
    destroyConnections,
    stallConnections,
    /** Returns the open connections whose first bytes contain `text`. */
    findConnections: (text: string) =>
      [...connections].filter(({ firstChunk }) => firstChunk?.includes(text)),
    /** Calls `listener` before a chunk from a client is forwarded. Returns the unsubscriber. */
    subscribeToRequests(listener: RequestListener) {
      events.on('request', listener);
      return () => void events.off('request', listener);
    },
    close() {
      setMode('closed');
      server.close();
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Closes the client's side in place of forwarding the next reply, which goes to `onDropped`. */
export function dropNextReply(
  { client, upstream }: ProxyConnection,
  onDropped: (reply: Buffer) => void,
) {
  upstream.prependOnceListener('data', (reply) => {
    client.destroy();
    onDropped(reply);
  });
}

/** A TCP proxy in front of a database. Its `url` is `databaseUrl` with the proxy's address. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const address = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await startTcpProxy(() => address);

  const url = new URL(databaseUrl);
  url.host = new URL(proxy.url).host;
  url.searchParams.delete('host');
  return { ...proxy, url: url.toString() };
}
