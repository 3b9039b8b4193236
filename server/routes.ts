import { createAccountRoutes } from './accounts/routes';
import { createAdministrationRoutes } from './administration/routes';
import { createAgencyRoutes } from './agency/routes';
import { createAttachmentRoutes } from './attachments/routes';
import { createBoardRoutes } from './board/routes';
import type { ServerContext } from './context';
import type { Route } from './http/route';
import { createImportRoutes } from './importer/routes';
import { createLinkRoutes } from './link/routes';
import { createHealthRoutes } from './operations/routes';
import { createPrefsRoutes } from './prefs/routes';
import { createRecordRoutes } from './records/routes';

/** The route table. The access tests and the OpenAPI document are generated from it. */
export function createRoutes(context: ServerContext): Route[] {
  return [
    ...createLinkRoutes(context),
    ...createAgencyRoutes(context),
    ...createAccountRoutes(context),
    ...createPrefsRoutes(context),
    ...createBoardRoutes(context),
    ...createRecordRoutes(context),
    ...createAttachmentRoutes(context),
    ...createAdministrationRoutes(context),
    ...createImportRoutes(context),
    ...createHealthRoutes(context),
  ];
}
