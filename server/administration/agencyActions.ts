import type { AgencyUpdate, LookupKey } from '@watchlamp/contract/administration/agency';
import type { LinkChanges } from '@watchlamp/contract/link/changes';
import { incrementAgencyVersion } from '../agency/actions';
import { getAgency, getAgencySettings } from '../agency/queries';
import { assertTimeZoneSupported } from '../agency/timeZone';
import { listChangedFields, type ChangedField } from '../audit/changedFields';
import { lockBoard } from '../board/boardLock';
import { refreshBoard } from '../board/publishChanges';
import type { Database, Transaction } from '../database/schema';
import { RequestError } from '../http/requestError';
import { applyLinkChanges } from '../link/applyLinkChanges';

export async function updateAgency(
  transaction: Transaction,
  update: AgencyUpdate,
  now: Date,
): Promise<ChangedField[]> {
  if (update.timeZone) await assertTimeZoneSupported(transaction, update.timeZone);
  await lockBoard(transaction);
  const changes = listChangedFields(await getAgencySettings(transaction), update);
  await transaction.updateTable('agency').set(update).execute();
  await incrementAgencyVersion(transaction);
  if (changes.some(({ field }) => field === 'statusTimers' || field === 'timeZone')) {
    await refreshBoard(transaction, now);
  }
  return changes;
}

async function findLookupLabel(
  database: Database,
  { list, id }: LookupKey,
): Promise<string | null> {
  const { zones, dispositions } = await getAgency(database);
  if (list === 'zones') return zones.find((zone) => zone.id === id)?.name ?? null;
  return dispositions.find(({ code }) => code === id)?.label ?? null;
}

function buildLookupChanges({ list, id }: LookupKey, label: string | null): LinkChanges {
  if (label === null) return { removed: [{ list, id }] };
  return list === 'zones'
    ? { zones: [{ id, name: label }] }
    : { dispositions: [{ code: id, label }] };
}

/** Adds or renames a zone or disposition, or removes it if `label` is null. */
export async function setLookupLabel(
  transaction: Transaction,
  key: LookupKey,
  label: string | null,
  now: Date,
): Promise<void> {
  await applyLinkChanges(transaction, buildLookupChanges(key, label), now);
  if ((await findLookupLabel(transaction, key)) !== label) {
    const message = `The agency’s system has sent a newer change to "${key.id}". Change it there.`;
    throw new RequestError(409, 'superseded', message);
  }
}
