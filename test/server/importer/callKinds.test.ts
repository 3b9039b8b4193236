import { CALL_IMPORT_KINDS } from '@watchlamp/contract/import';
import { expect } from 'vitest';
import { joinLines, test } from './importTest';

const CALLS_HEADER = 'Call Number,Call Type,Priority,Address,Beat,Received';
const TIME = '2026-01-05T17:00:00.000Z';

const EXAMPLES = {
  calls: {
    header: `${CALLS_HEADER},Closed,Disposition`,
    cells: 'Alarm,2,12 Main St,A,1/5/2026 8:00,1/5/2026 9:00,GOA',
    expected: { call: { priority: 2, state: 'cleared', clearedAt: TIME, disposition: 'GOA' } },
  },
  assignments: {
    header: 'Call Number,Unit,Status,Date,Time',
    cells: 'U12,En Route,1/5/2026,9:00',
    expected: { call: { units: [{ unitId: 'U12', status: 'enroute', statusChangedAt: TIME }] } },
  },
  comments: {
    header: 'call_id,id,author_id,text,created_at',
    cells: 'M1,d4,Rear door,1/5/2026 9:00',
    expected: { comments: [{ text: 'Rear door', createdAt: TIME }] },
  },
  stateReturns: {
    header: 'callId,id,queryType,receivedAt,body',
    cells: 'S1,QV,1/5/2026 9:00,"LIC/482KTW\n  NO RECORD"',
    expected: { stateReturns: [{ body: 'LIC/482KTW\n  NO RECORD' }] },
  },
  callerLocations: {
    header: 'callId,phone,lat,lon,receivedAt',
    cells: '555-0100,41.5,-87.25,1/5/2026 9:00',
    expected: { callerLocation: { phone: '555-0100', latitude: 41.5, longitude: -87.25 } },
  },
};

function importCall(importer, callId: string, priority = '2') {
  const row = `${callId},Alarm,${priority},12 Main St,A,1/5/2026 8:00`;
  return importer.importFile('calls', joinLines(CALLS_HEADER, row));
}

async function importExample(importer, kind, callId: string) {
  const { header, cells } = EXAMPLES[kind];
  await importCall(importer, callId);
  return importer.importFile(kind, joinLines(header, `${callId},${cells}`));
}

test.for(CALL_IMPORT_KINDS)(
  'imported %s appear on the call',
  async (kind, { server, importer }) => {
    const officer = await server.addSignedInUser(kind.toLowerCase());

    await importExample(importer, kind, kind);

    expect((await officer.get(`/calls/${kind}`)).body).toMatchObject(EXAMPLES[kind].expected);
  },
);

test.for(CALL_IMPORT_KINDS)('a second import of %s changes nothing', async (kind, { importer }) => {
  await importExample(importer, kind, `repeated-${kind}`);

  const { counts } = await importExample(importer, kind, `repeated-${kind}`);

  expect(counts).toMatchObject({ added: 0, changed: 0, unchanged: 1, refused: 0 });
});

test('several statuses of one unit on one call all load', async ({ importer }) => {
  const content = joinLines(
    'callId,unitId,status,at',
    'c1,U14,dispatched,1/5/2026 9:00',
    'c1,U14,on scene,1/5/2026 9:05',
  );

  const { counts } = await importer.importFile('assignments', content);

  expect(counts).toMatchObject({ added: 2, refused: 0 });
});

test('a priority that is not a number refuses its row', async ({ importer }) => {
  const { refusals } = await importCall(importer, 'c2', 'High');

  expect(refusals).toEqual([{ line: 2, cause: 'priority: "High" is not a number' }]);
});
