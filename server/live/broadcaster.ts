import type { LiveServer, LiveSocket } from './socketSessions';

/** A client this far behind recovers faster from a snapshot than from its backlog. */
export const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;
/** Backlogs are checked each time this much has been broadcast, not on every event. */
const BACKLOG_CHECK_BYTES = 256 * 1024;

type Connection = LiveSocket['conn'];

export interface Broadcaster {
  broadcastEvent(name: string, payload: object): void;
  /** Clients see a transport failure, on which they reconnect and fetch a snapshot. */
  dropConnections(): void;
}

/** A graceful close would wait for a peer that may never read again. */
function dropConnection(connection: Connection): void {
  connection.request.socket.destroy();
}

/** A write is most of a broadcast's cost, so the packets of one flush share a system call. */
function combineFlushedWrites(connection: Connection): void {
  const { socket } = connection.request;
  connection.on('flush', () => socket.cork());
  connection.on('drain', () => socket.uncork());
}

/** Broadcasts to every socket, and drops those that stop reading. */
export function createBroadcaster(io: LiveServer): Broadcaster {
  let totalBytes = 0;
  let totalBytesAtCheck = 0;
  const totalBytesAtDrain = new Map<Connection, number>();

  io.engine.on('connection', (connection: Connection) => {
    combineFlushedWrites(connection);
    totalBytesAtDrain.set(connection, totalBytes);
    // Engine.IO drains its buffer only after the operating system accepted the previous write.
    connection.on('drain', () => totalBytesAtDrain.set(connection, totalBytes));
    connection.once('close', () => totalBytesAtDrain.delete(connection));
  });

  function dropStalledConnections(): void {
    totalBytesAtCheck = totalBytes;
    for (const [connection, drainedBytes] of totalBytesAtDrain) {
      if (totalBytes - drainedBytes > MAX_BACKLOG_BYTES) dropConnection(connection);
    }
  }

  return {
    broadcastEvent(name, payload) {
      totalBytes += Buffer.byteLength(JSON.stringify(payload));
      io.emit(name, payload);
      if (totalBytes - totalBytesAtCheck >= BACKLOG_CHECK_BYTES) dropStalledConnections();
    },
    dropConnections() {
      for (const connection of totalBytesAtDrain.keys()) dropConnection(connection);
    },
  };
}
