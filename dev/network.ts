import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** `option` is the command-line option that the error tells the developer to change. */
export async function assertPortAvailable(
  host: string,
  port: number,
  option: string,
): Promise<void> {
  const server = createServer();
  await once(server.listen({ host, port }), 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(
      `Port ${port} is in use. Stop the program on it, or run "npm run dev -- ${option} PORT".`,
    );
  });
  await once(server.close(), 'close');
}

export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}
