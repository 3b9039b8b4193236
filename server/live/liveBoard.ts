import type { Server } from 'node:http';
import type { ServerContext } from '../context';

export interface LiveBoard {
  getSocketCount(): number;
  /** Stops timers and drops every socket so that clients reconnect. Leaves `httpServer` open. */
  close(): Promise<void>;
}

export function startLiveBoard(_httpServer: Server, _context: ServerContext): Promise<LiveBoard> {
  return Promise.resolve({ getSocketCount: () => 0, close: () => Promise.resolve() });
}
