import type { ServerContext } from '../context';
import type { Route } from '../http/route';
import { createAgencySettingsRoutes } from './agencyRoutes';
import { createAuditRoutes } from './auditRoutes';
import { createCredentialRoutes } from './credentialRoutes';
import { createLinkKeyRoutes } from './linkRoutes';
import { createUserRoutes } from './userRoutes';

export function createAdministrationRoutes(context: ServerContext): Route[] {
  return [
    ...createUserRoutes(context),
    ...createCredentialRoutes(context),
    ...createAgencySettingsRoutes(context),
    ...createLinkKeyRoutes(context),
    ...createAuditRoutes(context),
  ];
}
