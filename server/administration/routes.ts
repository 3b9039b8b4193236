import type { ServerContext } from '../context';
import type { Route } from '../http/route';

export function createAdministrationRoutes(_context: ServerContext): Route[] {
  return [];
}
