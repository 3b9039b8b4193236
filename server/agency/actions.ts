import { BASE_MINIMUM_RELEASE } from '@watchlamp/contract/release';
import { DEFAULT_STATUS_TIMERS } from '@watchlamp/contract/timers';
import { sendNotification } from '../database/notifications';
import type { Transaction } from '../database/schema';

/** Makes open phones refetch GET /agency. Call it with every change to that reply. */
export async function incrementAgencyVersion(transaction: Transaction): Promise<void> {
  await transaction
    .updateTable('agency')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .execute();
  await sendNotification(transaction, 'agency');
}

/** A second call changes the name and time zone and keeps everything else. */
export async function initializeAgency(
  transaction: Transaction,
  identity: { name: string; timeZone: string },
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('agency')
    .set(identity)
    .executeTakeFirst();
  if (numUpdatedRows > 0) {
    await incrementAgencyVersion(transaction);
    return;
  }
  await transaction
    .insertInto('agency')
    .values({
      ...identity,
      minimumRelease: BASE_MINIMUM_RELEASE,
      statusTimers: DEFAULT_STATUS_TIMERS,
    })
    .execute();
}
