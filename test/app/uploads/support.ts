import axios, { type AxiosAdapter } from 'axios';
import { expect, onTestFinished } from 'vitest';
import { createNetworkTransport } from '@/api/transport';
import { getCallOrigin, getReportTarget } from '@/models/upload';
import { launchHeadlessApp } from '../../support/headlessApp';
import { createMemoryDevice } from '../../support/memoryDevice';
import { computeSha256, type SampleFile } from '../../support/sampleFiles';
import { startTcpProxy } from '../../support/tcpProxy';
import { TEST_PASSWORD, type TestServer } from '../../support/testServer';
import { countStoredUploads, listAttachmentRows, ONE_UPLOAD, REPORT } from '../../support/uploads';

export const ORIGIN = getCallOrigin({ id: 'c1', number: '27-1001', incidentId: null });
export const TARGET = getReportTarget(REPORT.number);

/** The app's own code, signed in to the real server, with control over upload replies and the line. */
export async function startUploadingApp(server: TestServer) {
  await server.link.sendChanges({ reports: [REPORT] });
  await server.addUser('diaz');
  const network = await startTcpProxy(Number(new URL(server.url).port));
  onTestFinished(network.close);
  const device = createMemoryDevice();
  const replyInterceptors: (() => Promise<void>)[] = [];
  const httpAdapter: AxiosAdapter = async (config) => {
    const response = await axios.getAdapter('http')(config);
    if (config.url === '/attachments') await replyInterceptors.shift()?.();
    return response;
  };
  const transport = { ...createNetworkTransport(), httpAdapter };
  let app = await launchHeadlessApp(device, transport);
  onTestFinished(() => app.kill());

  const getUploads = () => app.getRuntime().uploads;
  const submitDraft = (target = TARGET) => getUploads().draftEditor.submitDraft(ORIGIN, target);

  function pickFiles(...files: SampleFile[]) {
    device.state.media.pickerFiles.push(...files);
    return getUploads().draftEditor.pickFiles(ORIGIN, 'files');
  }

  async function signIn(userId = 'diaz', serverUrl = network.url) {
    await app.signIn(serverUrl, userId, TEST_PASSWORD);
    await expect.poll(app.getStatus).toBe('live');
  }

  await signIn();
  return {
    device,
    replyInterceptors,
    getUploads,
    pickFiles,
    submitDraft,
    signIn,
    signOut: () => app.application.sessions.signOut(),
    getEndReason: () => app.getEndReason(),
    listQueuedItems: () => getUploads().lane.store.getState().items,
    listDrafts: () => getUploads().draftEditor.store.getState().drafts,
    countDeviceFiles() {
      const { queuedFiles, temporaryFiles, pickerFiles } = device.state.media;
      return queuedFiles.size + temporaryFiles.size + pickerFiles.length;
    },
    async queueFile(file: SampleFile, target = TARGET) {
      await pickFiles(file);
      return submitDraft(target);
    },
    async goOffline() {
      network.setMode('closed');
      await expect.poll(app.getStatus).toBe('offline');
    },
    goOnline() {
      network.setMode('open');
      device.announceNetwork();
    },
    setDiskFull(isFull: boolean) {
      device.state.isStorageFull = isFull;
      device.state.media.isDiskFull = isFull;
    },
    async restartApp() {
      await app.kill();
      app = await launchHeadlessApp(device, transport);
    },
  };
}

type UploadingApp = Awaited<ReturnType<typeof startUploadingApp>>;

/** Waits until the device holds nothing, then checks that the server holds `file` alone. */
export async function expectExactlyOneCopy(
  server: TestServer,
  app: UploadingApp,
  file: SampleFile,
) {
  await expect.poll(app.listQueuedItems).toEqual([]);
  await expect.poll(app.countDeviceFiles).toBe(0);
  await expect.poll(() => countStoredUploads(server)).toEqual(ONE_UPLOAD);
  expect(await listAttachmentRows(server)).toMatchObject([
    { targetId: REPORT.number, fileName: file.name, sha256: computeSha256(file.buffer) },
  ]);
}
