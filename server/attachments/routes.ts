import type { ServerContext } from '../context';
import type { Route } from '../http/route';

export function createAttachmentRoutes(_context: ServerContext): Route[] {
  return [];
}
