import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `silent` keeps connections open and passes nothing, as a phone in a dead zone experiences. */
type ProxyMode = 'open' | 'closed' | 'silent';

/** A loopback proxy in front of a port on this machine, for cutting a client's line to it. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'open';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === 'silent') source.pause();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'closed') return void client.destroy();
    const upstream = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    for (const socket of sockets) {
      if (mode === 'closed') socket.destroy();
      else if (mode === 'silent') socket.pause();
      else socket.resume();
    }
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setMode,
    close() {
      setMode('closed');
      server.close();
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
