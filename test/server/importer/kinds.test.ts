import { UPLOAD_KINDS } from '@watchlamp/contract/import';
import { expect } from 'vitest';
import { joinLines, test } from './importTest';

const EXAMPLES = {
  persons: {
    content: 'Person ID,Last,Gender,DL #\nP1,Lee,F,0123',
    expected: { id: 'P1', lastName: 'Lee', sex: 'F', licenseNumber: '0123' },
  },
  vehicles: {
    content: 'Vehicle ID,Tag,State,Model Year\nV1,7ABC123,CA,2015.0',
    expected: { id: 'V1', plate: '7ABC123', plateState: 'CA', year: 2015 },
  },
  properties: {
    content: 'Property ID,Serial No.,Item\nI1,00981,Laptop',
    expected: { id: 'I1', serial: '00981', description: 'Laptop' },
  },
  incidents: {
    content: 'ID,Case Number,Date,Nature\n5,26-001,1/5/2026 9:00,Theft',
    expected: { id: '5', number: '26-001', occurredAt: '2026-01-05T17:00:00.000Z', type: 'Theft' },
  },
  reports: {
    content: 'Report Number,Subject\nR-100,Theft report',
    expected: { number: 'R-100', title: 'Theft report' },
  },
  warnings: {
    content:
      'Warrant No,Record Type,Record ID,Type,Charge,Expires\nW1,PERSON,P1,Warrant,FTA,12/31/9999',
    expected: {
      id: 'W1',
      recordType: 'person',
      kind: 'warrant',
      text: 'FTA',
      activeUntil: '9999-12-31',
    },
  },
  involvements: {
    content: 'id,from_type,from_id,to_type,to_id,role\nL1,Person,P1,Vehicle,V1,Owner',
    expected: { fromType: 'person', fromId: 'P1', toType: 'vehicle', toId: 'V1', role: 'Owner' },
  },
  hazards: {
    content: 'Hazard ID,Location,Notes\nH1,12 Main St,Guard dog',
    expected: { id: 'H1', address: '12 Main St', text: 'Guard dog' },
  },
  zones: { content: 'Beat,Neighborhood\n01,Harbor', expected: { id: '01', name: 'Harbor' } },
  units: {
    content: 'Call Sign,Zone,In Service\nU12,A,N',
    expected: { id: 'U12', zoneId: 'A' },
  },
  dispositions: {
    content: 'Dispo Code,Description\nUTL,Unable to locate',
    expected: { code: 'UTL', label: 'Unable to locate' },
  },
  users: {
    content:
      'Username,First Name,Last Name,Unit,Permissions\nALee,Ann,Lee,U12,"clear call, attach"',
    expected: {
      id: 'alee',
      displayName: 'Ann Lee',
      unitId: 'U12',
      permissions: ['attach', 'clearCall'],
    },
  },
};

test.for(UPLOAD_KINDS)('imports %s once, however often it runs', async (kind, { importer }) => {
  const { content, expected } = EXAMPLES[kind];
  const firstRun = await importer.importFile(kind, content);
  const secondRun = await importer.importFile(kind, content);
  expect(firstRun.counts).toMatchObject({ added: 1, changed: 0, unchanged: 0, refused: 0 });
  expect(secondRun.counts).toMatchObject({ added: 0, changed: 0, unchanged: 1, refused: 0 });
  expect(await importer.listRows(kind)).toContainEqual(expect.objectContaining(expected));
});

test('a unit stays out of service when the file has no such column', async ({
  importer,
  server,
}) => {
  await server.link.sendChanges({ units: [{ id: 'U7', zoneId: 'A', inService: false }] });
  await importer.importFile('units', joinLines('id,zone', 'U7,B'));
  const officer = await server.addSignedInUser('officer');
  expect((await officer.get('/units')).body.units).toContainEqual(
    expect.objectContaining({ id: 'U7', zoneId: 'B', status: 'outofservice' }),
  );
});

test('a users file grants no password and no administrator role', async ({ importer }) => {
  await importer.importFile(
    'users',
    joinLines('id,name,password,isAdministrator', 'cole,Al Cole,secret,yes'),
  );
  expect(await importer.listRows('users')).toContainEqual(
    expect.objectContaining({
      id: 'cole',
      passwordHash: null,
      isAdministrator: false,
      permissions: [],
    }),
  );
});

test('a user keeps the unit and permissions that the file lacks', async ({ importer, server }) => {
  await server.addUser('park', { unitId: 'U3', permissions: ['attach'] });
  await importer.importFile('users', joinLines('id,name', 'PARK,Sgt. Park'));
  expect(await importer.listRows('users')).toContainEqual(
    expect.objectContaining({ displayName: 'Sgt. Park', unitId: 'U3', permissions: ['attach'] }),
  );
});

test('audits the IDs of imported users', async ({ importer, server }) => {
  await importer.importFile('users', joinLines('id,name', 'diaz,Eva Diaz'));
  expect((await server.listAuditEntries('import.users')).at(-1)?.detail).toMatchObject({
    userIds: ['diaz'],
  });
});
