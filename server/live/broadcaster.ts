import type { LiveServer, LiveSocket } from './socketSessions';

/** A client this far behind recovers faster from a snapshot than from its backlog. */
export const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;
/** Backlogs are checked each time this much has been broadcast, not on every event. */
const BACKLOG_CHECK_BYTES = 256 * 1024;

type Connection = LiveSocket['conn'];

export interface SocketEvent {
  name: string;
  payload: object;
}

export interface Broadcaster {
  /** Each socket gets all of `events` in one write. */
  broadcastEvents(events: SocketEvent[]): void;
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

/**
 * Engine.IO flushes each packet at once while its transport is writable. Packets that `emitPackets`
 * sends stay in the buffer instead, until the next packet flushes them.
 */
function bufferPackets(connections: Iterable<Connection>, emitPackets: () => void): void {
  const transports = Array.from(connections, ({ transport }) => transport);
  const writableTransports = transports.filter(({ writable }) => writable);
  for (const transport of writableTransports) transport.writable = false;
  try {
    emitPackets();
  } finally {
    for (const transport of writableTransports) transport.writable = true;
  }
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

  function emitEvents(events: SocketEvent[]): void {
    for (const { name, payload } of events) {
      totalBytes += Buffer.byteLength(JSON.stringify(payload));
      io.emit(name, payload);
    }
  }

  return {
    broadcastEvents(events) {
      if (events.length > 1) {
        bufferPackets(totalBytesAtDrain.keys(), () => emitEvents(events.slice(0, -1)));
      }
      emitEvents(events.slice(-1));
      if (totalBytes - totalBytesAtCheck >= BACKLOG_CHECK_BYTES) dropStalledConnections();
    },
    dropConnections() {
      for (const connection of totalBytesAtDrain.keys()) dropConnection(connection);
    },
  };
}
