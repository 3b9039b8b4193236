import type { ServerContext } from '../context';
import type { Route } from '../http/route';

export function createBoardRoutes(_context: ServerContext): Route[] {
  return [];
}
