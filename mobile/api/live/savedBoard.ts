import { agencySchema } from '@watchlamp/contract/agency';
import { callsSnapshotSchema } from '@watchlamp/contract/calls';
import { unitsSnapshotSchema } from '@watchlamp/contract/units';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { fetchedDetailSchema, omitRestrictedData, type CachedDetail } from '@/models/callDetail';
import { subscribeToLiveChange } from '@/stores/connection';
import { ignoreStorageFailure } from '@/stores/encryptedStorage';
import { decryptJson, encryptJson } from '@/stores/encryption';
import { createTaskQueue } from '@/stores/taskQueue';
import type { SessionScope } from '../scopes';
import { AGENCY_KEY, CALLS_KEY, DETAIL_KEY, getDetailKey, UNITS_KEY } from './boardQueries';

const SAVE_INTERVAL_MS = 10_000;
const MAX_SAVED_DETAIL_COUNT = 10;

/** Saving is opt-in: searches, records and restricted call data never reach the disk. */
const SAVED_QUERIES = [
  { fileName: 'agency', queryKey: AGENCY_KEY, schema: agencySchema },
  { fileName: 'calls', queryKey: CALLS_KEY, schema: callsSnapshotSchema },
  { fileName: 'units', queryKey: UNITS_KEY, schema: unitsSnapshotSchema },
];

const timesSchema = z.object({ lastUpdatedAtMs: z.number().nullable(), clockOffsetMs: z.number() });

async function readSavedFile<Value>(
  { services, cipher }: SessionScope,
  fileName: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const ciphertext = await services.cacheFiles.readFile(fileName).catch(() => null);
  return ciphertext && decryptJson(cipher, ciphertext, schema);
}

export async function restoreSavedBoard(scope: SessionScope): Promise<void> {
  const times = await readSavedFile(scope, 'times', timesSchema);
  if (!times) return;
  scope.serverClock.setOffsetMs(times.clockOffsetMs);
  scope.connectionStore.setState({ lastUpdatedAtMs: times.lastUpdatedAtMs });

  for (const { fileName, queryKey, schema } of SAVED_QUERIES) {
    const data = await readSavedFile<unknown>(scope, fileName, schema);
    if (data) scope.queryClient.setQueryData(queryKey, data);
  }
  const details = await readSavedFile(scope, 'details', z.array(fetchedDetailSchema));
  for (const detail of details ?? []) {
    // It was saved without its restricted data, so it is outdated whatever its version.
    scope.queryClient.setQueryData(getDetailKey(detail.call.id), { ...detail, fetchedVersion: -1 });
  }
}

/** Saves the board periodically, and whenever it stops being live, as it does in the background. */
export function startSavingBoard(scope: SessionScope): { stop(): Promise<void> } {
  const { services, cipher, queryClient, connectionStore } = scope;
  const runInOrder = createTaskQueue();
  const savedSourceByFile = new Map<string, unknown>();

  async function saveFile(fileName: string, source: unknown, content = source): Promise<void> {
    if (shallow(savedSourceByFile.get(fileName), source)) return;
    await services.cacheFiles.writeFile(fileName, await encryptJson(cipher, content));
    savedSourceByFile.set(fileName, source);
  }

  async function saveBoard(): Promise<void> {
    // Read first and written last, so that the saved time never overstates the saved data.
    const { lastUpdatedAtMs } = connectionStore.getState();
    for (const { fileName, queryKey } of SAVED_QUERIES) {
      await saveFile(fileName, queryClient.getQueryData(queryKey));
    }
    const details = queryClient
      .getQueriesData<CachedDetail>({ queryKey: DETAIL_KEY })
      .flatMap(([, detail]) => (detail && detail.call.state !== 'cleared' ? [detail] : []))
      .slice(-MAX_SAVED_DETAIL_COUNT);
    await saveFile(
      'details',
      details,
      details.map((detail) => omitRestrictedData(detail, [])),
    );
    await saveFile('times', { lastUpdatedAtMs, clockOffsetMs: scope.serverClock.getOffsetMs() });
  }

  const scheduleSave = (): void => ignoreStorageFailure(runInOrder(saveBoard));
  const interval = setInterval(scheduleSave, SAVE_INTERVAL_MS);
  const unsubscribe = subscribeToLiveChange(connectionStore, scheduleSave);

  return {
    stop() {
      clearInterval(interval);
      unsubscribe();
      // The files are deleted next, and a write in progress would bring one back.
      return runInOrder(() => Promise.resolve());
    },
  };
}
