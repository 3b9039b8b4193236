import type { ServerContext } from '../context';
import type { Route } from '../http/route';
import { createRunRoutes } from './uploads/runRoutes';
import { createUploadRoutes } from './uploads/uploadRoutes';

export function createImportRoutes(context: ServerContext): Route[] {
  return [...createUploadRoutes(context), ...createRunRoutes(context)];
}
