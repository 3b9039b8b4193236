import { setTimeout as sleep } from 'node:timers/promises';
import { getCallOrigin, getReportTarget } from '@/models/upload';
import { changePrefs } from '@/stores/prefs';
import { markCommentsRead } from '@/stores/readMarks';
import { launchHeadlessApp } from '../../support/headlessApp';
import { createMemoryDevice } from '../../support/memoryDevice';
import { computeSha256, createPdf, createPng, type SampleFile } from '../../support/sampleFiles';
import { TEST_PASSWORD, type TestServer } from '../../support/testServer';
import { createRedirectingTransport, readAppState } from '../fixtureFiles';
import { OPEN_CALL } from './agencyData';

const ORIGIN = getCallOrigin(OPEN_CALL);
const TRAINING_SERVER = {
  id: 'training',
  name: 'Training',
  baseUrl: 'https://training.agency.example',
  lastReleaseChecked: '6.3',
};

async function waitUntil(condition: () => unknown) {
  while (!condition()) await sleep(25);
}

function encodeFiles(files: Map<string, Uint8Array>) {
  return [...files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]);
}

/** Uses the app as an officer who loses coverage does, and returns what it leaves on the device. */
export async function fillDevice(server: TestServer) {
  const device = createMemoryDevice();
  device.services.getNowMs = () => server.clock.getNow().getTime();
  const app = await launchHeadlessApp(device, createRedirectingTransport(server.url));
  await app.application.serversStore.getState().saveCurrentServer(TRAINING_SERVER);
  app.application.displayStore.setState({ themeChoice: 'night', keepAwake: true });
  await app.signIn('https://mobile.agency.example', 'diaz', TEST_PASSWORD);
  const { uploads, comments, prefsStore, readMarksStore } = app.getRuntime();
  const sha256ByFileName: Record<string, string> = {};

  async function pickFile(file: SampleFile, description: string) {
    sha256ByFileName[file.name] = computeSha256(file.buffer);
    device.state.media.pickerFiles.push(file);
    await uploads.draftEditor.pickFiles(ORIGIN, 'files');
    uploads.draftEditor.setFields(ORIGIN, { description });
  }

  app.openCall(OPEN_CALL.id);
  await pickFile(createPdf({ name: 'refused.pdf' }), 'Sent to a mistyped report number');
  await uploads.draftEditor.submitDraft(ORIGIN, getReportTarget('R-39'));
  await waitUntil(() => uploads.lane.store.getState().items[0].failure);

  device.setForeground(false);
  await app.sendComment(OPEN_CALL.id, 'Pry marks on the sill');
  await app.sendComment(
    OPEN_CALL.id,
    'Neighbor’s camera faces the alley\nAsk for the recording 📹',
  );
  comments.draftsStore.getState().setDraftText(OPEN_CALL.id, 'Owner arrives in about');
  await pickFile(await createPng({ name: 'queued.png' }), 'Rear window');
  await uploads.draftEditor.submitDraft(ORIGIN, getReportTarget('R-93'));
  await pickFile(createPdf({ name: 'draft.pdf' }), 'List of missing');
  changePrefs(prefsStore, { autoScroll: false });
  markCommentsRead(readMarksStore, OPEN_CALL.id, 2);

  const expectedState = readAppState(app);
  // Storage runs its operations in order, so this read waits for every write.
  await app.application.deviceStorage.listKeys('');
  await app.kill();
  return {
    keychain: [...device.state.keychain],
    storage: [...device.state.storage],
    cacheFiles: encodeFiles(device.state.cacheFiles),
    queuedFiles: encodeFiles(device.state.media.queuedFiles),
    sha256ByFileName,
    expectedState,
  };
}
