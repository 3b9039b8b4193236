import { expect } from 'vitest';
import { findDraft } from '@/stores/drafts';
import type { HeadlessApp } from '../support/headlessApp';
import { advanceSeconds, flushTasks, reconnect, restartApp, signIn, test } from './fakeServerTest';

const getDraftsState = (app: HeadlessApp) => app.getRuntime().comments.draftsStore.getState();
const getDraftText = (app: HeadlessApp) => findDraft(getDraftsState(app), 'c1')?.text;

async function typeDraft(app: HeadlessApp, text: string) {
  getDraftsState(app).setDraftText('c1', text);
  await flushTasks();
}

test('a draft survives a restart', async ({ app, server, device }) => {
  await typeDraft(app, 'half a sent');

  expect(getDraftText(await restartApp(app, device, server))).toBe('half a sent');
});

test('a draft survives session expiry', async ({ app }) => {
  await typeDraft(app, 'half a sent');
  await advanceSeconds(31 * 60);
  await signIn(app);

  expect(getDraftText(app)).toBe('half a sent');
});

test('a different user’s sign-in discards a draft', async ({ app }) => {
  await typeDraft(app, 'half a sent');
  await app.application.sessions.signOut();
  await signIn(app, 'chen');
  await app.application.sessions.signOut();
  await signIn(app, 'diaz');

  expect(getDraftText(app)).toBeUndefined();
});

test('text typed while a comment is being queued stays as the next draft', async ({ app }) => {
  const sending = app.sendComment('c1', 'first');
  getDraftsState(app).setDraftText('c1', 'firstse');
  await sending;

  expect(getDraftText(app)).toBe('se');
});

test('a draft that was queued just before a crash does not come back', async ({
  app,
  server,
  device,
}) => {
  server.setFailure('offline');
  await typeDraft(app, 'first');
  const [draftKey, draftValue] = [...device.state.storage].find(([key]) =>
    key.includes('/drafts/'),
  )!;
  await app.sendComment('c1', 'first');
  await flushTasks();
  device.state.storage.set(draftKey, draftValue);

  expect(getDraftText(await restartApp(app, device, server))).toBeUndefined();
});

test.for(['   \n ', 'x'.repeat(1001)])(
  'an invalid draft is not queued (%#)',
  async (text, { app, server }) => {
    server.setFailure('offline');
    await app.sendComment('c1', text);

    expect(app.getQueuedComments()).toEqual([]);
  },
);

test('on a full disk, sending fails and the text stays in the input', async ({ app, device }) => {
  device.state.isStorageFull = true;

  await expect(app.sendComment('c1', 'first')).rejects.toThrow('disk is full');
  expect(getDraftText(app)).toBe('first');
  expect(getDraftsState(app).hasSaveFailed).toBe(true);
});

test('a full disk loses no comment that was already queued', async ({ app, server, device }) => {
  server.setFailure('offline');
  await app.sendComment('c1', 'first');
  device.state.isStorageFull = true;
  await restartApp(app, device, server);
  await reconnect(server, device);

  expect(server.board.state.comments).toMatchObject([{ text: 'first' }]);
});
