import type { Agency } from '@watchlamp/contract/agency';
import { getEffectiveMinimumRelease, type ServerInfo } from '@watchlamp/contract/release';
import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/schema';
import { RequestError } from '../http/requestError';
import type { AgencyTables } from './tables';

export type AgencySettings = Selectable<AgencyTables['agency']>;

function createNotInitializedError(): RequestError {
  return new RequestError(
    409,
    'agency_not_initialized',
    'This server has no agency yet. Its administrator must run the admin command "init".',
  );
}

export function getAgencySettings(database: Database): Promise<AgencySettings> {
  return database
    .selectFrom('agency')
    .selectAll()
    .executeTakeFirstOrThrow(() => createNotInitializedError());
}

export async function getServerInfo(database: Database): Promise<ServerInfo> {
  const { name, release, minimumRelease, mobileLicensed } = await getAgencySettings(database);
  return {
    agencyName: name,
    release,
    minimumRelease: getEffectiveMinimumRelease(minimumRelease),
    mobileLicensed,
  };
}

/** One statement, so that `version` matches the zones and dispositions beside it. */
export function getAgency(database: Database): Promise<Agency> {
  const zones = database.selectFrom('zones').select(['id', 'name']).orderBy('name');
  const dispositions = database
    .selectFrom('dispositions')
    .select(['code', 'label'])
    .orderBy('label');
  return database
    .selectFrom('agency')
    .select(['version', 'name', 'timeZone'])
    .select([jsonArrayFrom(zones).as('zones'), jsonArrayFrom(dispositions).as('dispositions')])
    .executeTakeFirstOrThrow(() => createNotInitializedError());
}
