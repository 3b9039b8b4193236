import type { ServerContext } from '../context';
import type { Route } from '../http/route';

export function createImportRoutes(_context: ServerContext): Route[] {
  return [];
}
