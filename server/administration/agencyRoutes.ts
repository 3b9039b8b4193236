import {
  agencyUpdateSchema,
  lookupKeySchema,
  lookupLabelSchema,
  managedAgencySchema,
  type ManagedAgency,
} from '@watchlamp/contract/administration/agency';
import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { getAgency, getAgencySettings } from '../agency/queries';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { setLookupLabel, updateAgency } from './agencyActions';

const TARGET_TYPE_BY_LIST = { zones: 'zone', dispositions: 'disposition' };

async function getManagedAgency({ database, mailer }: ServerContext): Promise<ManagedAgency> {
  const { minimumRelease, statusTimers, useNotice, secondFactorRequired, release, mobileLicensed } =
    await getAgencySettings(database);
  return {
    ...(await getAgency(database)),
    minimumRelease,
    statusTimers,
    useNotice,
    secondFactorRequired: secondFactorRequired === true,
    release,
    mobileLicensed,
    isMailConfigured: mailer !== null,
  };
}

export function createAgencySettingsRoutes(context: ServerContext): Route[] {
  const { database } = context;
  return [
    defineRoute({
      method: 'GET',
      path: '/admin/api/agency',
      summary: 'Get the agency’s settings',
      access: 'administrator',
      audit: { none: 'Settings with no personal data' },
      reply: managedAgencySchema,
      handle: () => getManagedAgency(context),
    }),
    defineRoute({
      method: 'PATCH',
      path: '/admin/api/agency',
      summary: 'Change the agency’s settings. Open phones are updated at once',
      access: 'administrator',
      audit: 'agency.update',
      body: agencyUpdateSchema,
      reply: emptyReplySchema,
      handle: ({ body, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          const changes = await updateAgency(transaction, body, now);
          await writeAudit(transaction, { detail: { changes } });
          return {};
        }),
    }),
    defineRoute({
      method: 'PUT',
      path: '/admin/api/agency/:list/:id',
      summary: 'Add or rename a zone or a disposition',
      access: 'administrator',
      audit: 'lookup.save',
      params: lookupKeySchema,
      body: lookupLabelSchema,
      reply: emptyReplySchema,
      handle: ({ params, body, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          await setLookupLabel(transaction, params, body.label, now);
          const targetType = TARGET_TYPE_BY_LIST[params.list];
          await writeAudit(transaction, {
            targetType,
            targetId: params.id,
            targetLabel: body.label,
          });
          return {};
        }),
    }),
    defineRoute({
      method: 'DELETE',
      path: '/admin/api/agency/:list/:id',
      summary: 'Remove a zone or a disposition',
      access: 'administrator',
      audit: 'lookup.remove',
      params: lookupKeySchema,
      reply: emptyReplySchema,
      handle: ({ params, now, writeAudit }) =>
        database.transaction().execute(async (transaction) => {
          await setLookupLabel(transaction, params, null, now);
          const targetType = TARGET_TYPE_BY_LIST[params.list];
          await writeAudit(transaction, { targetType, targetId: params.id });
          return {};
        }),
    }),
  ];
}
