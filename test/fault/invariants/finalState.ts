import type { FieldAction } from '@watchlamp/contract/link/actions';
import type { Transaction } from '@watchlamp/server/database/schema';
import { expect } from 'vitest';
import { computeSha256 } from '../../support/sampleFiles';
import { createAttachmentClient } from '../../support/uploads';
import type { System } from '../system';
import { assertEachOnce } from './assertEachOnce';
import { getActionKey } from './ledger';
import { assertNoRestrictedData } from './restrictedData';

const ACTION_READ_TIMEOUT_MS = 120_000;

async function readStoredRows(transaction: Transaction) {
  return {
    actions: await transaction.selectFrom('fieldActions').selectAll().orderBy('sequence').execute(),
    comments: await transaction.selectFrom('callComments').selectAll().execute(),
    attachments: await transaction.selectFrom('attachments').selectAll().execute(),
    callFacts: await transaction.selectFrom('callFacts').selectAll().execute(),
    unitFacts: await transaction.selectFrom('unitFacts').selectAll().execute(),
    calls: await transaction.selectFrom('publishedCalls').select('call').execute(),
    auditEntries: await transaction.selectFrom('auditLog').selectAll().execute(),
  };
}
type StoredRows = Awaited<ReturnType<typeof readStoredRows>>;

function assertActionsStored(actions: FieldAction[], stored: StoredRows) {
  const storedKeys = [
    ...stored.comments.map((row) => ({ ...row, kind: 'comment', userId: row.authorId })),
    ...stored.attachments.map((row) => ({ ...row, kind: 'attachment', userId: row.createdBy })),
    ...stored.callFacts.map((row) => ({ ...row, kind: 'status', status: row.kind })),
    ...stored.unitFacts.map((row) => ({ ...row, kind: 'unitStatus', status: row.kind })),
  ].map(getActionKey);
  const expectedKeys = actions
    .filter(({ kind }) => ['comment', 'attachment', 'status', 'unitStatus'].includes(kind))
    .map(getActionKey);
  assertEachOnce(expectedKeys, storedKeys, 'Each comment, file and status must be stored once');
}

/**
 * Dispatch reports no service status, so one that no call or roster began is an officer's. Any call
 * fact can begin one: a unit that is sent to a cleared call is released at that status's time.
 */
function listConfirmedServiceKeys({ ledger }: System, { callFacts, unitFacts }: StoredRows) {
  const rosterEntries = unitFacts.filter(({ kind }) => kind === 'listed');
  const otherTimes = new Set([...callFacts, ...rosterEntries].map(({ at }) => at));
  return ledger.unitStatuses.filter(({ at }) => !otherTimes.has(at)).map(getActionKey);
}

function assertActionsAudited(actions: FieldAction[], { auditEntries }: StoredRows) {
  const actionIds = actions.map(({ id }) => id);
  const auditedIds = auditEntries
    .map(({ action, detail }) =>
      action === 'attachment.add' ? detail?.attachmentId : detail?.actionId,
    )
    .filter((id) => typeof id === 'string');
  assertEachOnce(actionIds, auditedIds, 'Each action must have one audit row');
  assertEachOnce(auditedIds, actionIds, 'Each audited action must reach the link once');
}

async function assertFilesIntact({ cluster }: System, actions: FieldAction[]) {
  const client = createAttachmentClient(cluster.nodes[0].url, cluster.linkKey);
  for (const action of actions.filter((candidate) => candidate.kind === 'attachment')) {
    const { buffer } = await client.downloadFile(`/link/attachments/${action.id}/content`);
    expect(computeSha256(buffer), `File ${action.id} must be intact`).toBe(action.sha256);
  }
}

/** However its messages were repeated or reordered, the latest version of each call stands. */
function assertDispatchDataStored({ dispatcher }: System, stored: StoredRows) {
  const storedCalls = new Map(stored.calls.map(({ call }) => [call.id, call]));
  for (const { id, nature, clearedAt } of dispatcher.calls.values()) {
    const call = storedCalls.get(id);
    expect(
      { nature: call?.nature, isCleared: call?.state === 'cleared' },
      `${id} must equal dispatch's latest version`,
    ).toEqual({ nature, isCleared: Boolean(clearedAt) });
  }
  const commentIds = stored.comments.map(({ id }) => id);
  assertEachOnce(dispatcher.commentIds, commentIds, 'Each dispatch comment must be stored once');
}

async function assertNoRestrictedDataStored({ officers }: System, stored: StoredRows) {
  for (const row of [...stored.auditEntries, ...stored.actions]) {
    assertNoRestrictedData(JSON.stringify(row), [], 'The audit log or the action log');
  }
  for (const { user, device, getApp } of officers) {
    for (const [name, ciphertext] of device.state.cacheFiles) {
      const plaintext = await getApp().application.cipher.decryptBytes(ciphertext);
      assertNoRestrictedData(Buffer.from(plaintext).toString(), [], `File ${name} of ${user.id}`);
    }
  }
}

/** Compares what users and dispatch were told with what the database holds and the link read. */
export async function assertFinalState(system: System) {
  const { run, cluster, link, ledger } = system;
  const stored = await cluster.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(readStoredRows);
  await run.waitUntil(() => link.actions.length >= stored.actions.length, ACTION_READ_TIMEOUT_MS);
  // An app can still report a delivery by itself after the rows were read.
  const actions = link.actions.slice(0, stored.actions.length);
  expect(
    actions.map(({ id }) => id),
    'The link must read each action once, in commit order',
  ).toEqual(stored.actions.map(({ action }) => action.id));

  const actionKeys = actions.map(getActionKey);
  assertEachOnce(
    [...ledger.confirmedKeys, ...listConfirmedServiceKeys(system, stored)],
    actionKeys,
    'Each confirmed action must reach the link once',
  );
  assertEachOnce(new Set(actionKeys), actionKeys, 'No action may be doubled, confirmed or not');
  assertActionsStored(actions, stored);
  assertActionsAudited(actions, stored);
  assertDispatchDataStored(system, stored);
  await assertFilesIntact(system, actions);
  await assertNoRestrictedDataStored(system, stored);
}
