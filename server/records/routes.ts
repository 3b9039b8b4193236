import type { ServerContext } from '../context';
import type { Route } from '../http/route';

export function createRecordRoutes(_context: ServerContext): Route[] {
  return [];
}
