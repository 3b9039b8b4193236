import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFS } from '@watchlamp/contract/prefs';
import { addSignedInAdministrator } from '../../support/administrator';
import { enrollSecondFactor } from '../../support/authenticator';
import { createPdf, createPng } from '../../support/sampleFiles';
import { TEST_PASSWORD, type TestServer } from '../../support/testServer';
import { createAttachmentClient } from '../../support/uploads';
import { AGENCY_DATA } from './agencyData';

/** Each of the searches depends on a different stored key or index. */
const RECORDED_PATHS = {
  officer: [
    '/agency',
    '/prefs',
    '/calls',
    '/calls/c1',
    '/calls/c2',
    '/me/calls',
    '/units',
    '/search?type=person&lastName=quinones harrow',
    '/search?type=person&lastName=harrow',
    '/search?type=person&lastName=marow&firstName=andy',
    '/search?type=person&licenseNumber=q4410927',
    '/search?type=vehicle&plate=4trn882',
    '/search?type=vehicle&plate=4T?N8*',
    '/search?type=vehicle&vin=004882',
    '/search?type=property&serial=sx20417',
    '/search?type=property&description=sextant',
    '/search?type=incident&number=27-00093',
    '/records/person/p1',
    '/records/vehicle/v1',
    '/records/property/g1',
    '/records/incident/i1',
    '/records/report/R-93',
  ],
  administrator: [
    '/admin/api/agency',
    '/admin/api/users',
    '/admin/api/audit?user=diaz&action=call.status',
    '/admin/api/audit?record=R-93&action=attachment.add',
  ],
  link: ['/link/actions'],
};

async function recordReplies(server: TestServer, credentials: Record<string, string | undefined>) {
  const replies = [];
  for (const [credential, paths] of Object.entries(RECORDED_PATHS)) {
    for (const path of paths) {
      const { status, body } = await server.createClient(credentials[credential]).get(path);
      const isEmpty = (body.results ?? body.entries)?.length === 0;
      if (status !== 200 || isEmpty) throw new Error(`GET ${path} gave ${JSON.stringify(body)}`);
      replies.push({ credential, path, body });
    }
  }
  return replies;
}

/** Fills the server through its API. Returns what a test needs to open the result and check it. */
export async function fillServer(server: TestServer) {
  await server.link.sendChanges(AGENCY_DATA);
  const administrator = await addSignedInAdministrator(server);
  await server.addUser('okafor');
  const { secret: totpSecret, recoveryCodes } = await enrollSecondFactor(server, 'okafor');

  const officer = await server.addSignedInUser('diaz', { unitId: 'U12' });
  await officer.put('/prefs', { ...DEFAULT_PREFS, zoneIds: ['B'] });
  for (const action of ['delivered', 'enroute', 'arrive'])
    await officer.post(`/calls/c2/${action}`);
  await officer.post('/me/unit/check-in');
  const { body: comment } = await officer.post('/calls/c2/comments', {
    id: randomUUID(),
    text: 'Rear window forced. Señora Ibáñez saw a gray van 🚐',
  });

  const { uploadFile } = createAttachmentClient(server.url, officer.token);
  const uploads = [
    await uploadFile(createPdf(), { targetId: 'R-93', description: 'Witness statement' }),
    await uploadFile(await createPng(), { targetType: 'incident', targetId: 'i1' }),
  ];

  const credentials = {
    officer: officer.token,
    administrator: administrator.token,
    link: server.linkKey,
  };
  return {
    sessionSecret: server.context.config.SESSION_SECRET,
    password: TEST_PASSWORD,
    secondFactor: { userId: 'okafor', totpSecret, recoveryCode: recoveryCodes[0] },
    credentials,
    comment,
    attachments: uploads.map(({ body }) => body),
    recordReplies: () => recordReplies(server, credentials),
  };
}
