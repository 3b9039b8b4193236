import { randomUUID } from 'node:crypto';
import type { LinkChanges } from '@watchlamp/contract/link/changes';
import fc from 'fast-check';
import { expect } from 'vitest';
import { buildCall } from '../../support/linkItems';
import { readBoard, watchBoard } from './boardWatcher';
import {
  addOfficer,
  CALLER_LOCATION,
  COMMENT,
  getMinute,
  STATE_RETURN,
  test,
  type Officer,
} from './support';

const SEED = 2711;
/** Replaced by a unique value in each run, so that runs share a database and no data. */
const SCOPE = 'SCOPE';
const CALL_IDS = ['SCOPE-C1', 'SCOPE-C2'];
/** These count arrivals by definition. */
const ARRIVAL_COUNTERS = ['revision', 'sequence', 'lastCommentSequence', 'detailVersion'];

const callId = fc.constantFrom(...CALL_IDS);
const unitId = fc.constantFrom('SCOPE-U1', 'SCOPE-U2');
const itemId = fc.constantFrom('SCOPE-1', 'SCOPE-2');
const zoneId = fc.constantFrom('A', 'B');
const text = fc.constantFrom('First', 'Second');
const address = fc.constantFrom('1 SCOPE St', '1 SCOPE St #2', '9 SCOPE St');
const instant = fc.integer({ min: 0, max: 12 }).map(getMinute);
const optional = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2 });

const ITEMS = {
  calls: fc
    .record({
      id: callId,
      address,
      zoneId,
      createdAt: instant,
      clearedAt: optional(instant),
      reopenedAt: optional(instant),
      disposition: optional(text),
    })
    .map((fields) => buildCall(fields.id, fields)),
  assignments: fc.record({
    callId,
    unitId,
    status: fc.constantFrom('dispatched', 'enroute', 'onscene', 'available'),
    at: instant,
    timerMinutes: optional(fc.nat(30)),
  }),
  units: fc.record({ id: unitId, zoneId, inService: optional(fc.boolean()) }),
  comments: fc
    .record({ id: itemId, callId, text, createdAt: instant })
    .map((fields) => ({ ...COMMENT, ...fields })),
  stateReturns: fc
    .record({ id: itemId, callId, body: text })
    .map((fields) => ({ ...STATE_RETURN, ...fields })),
  callerLocations: fc
    .record({ callId, carrier: text })
    .map((fields) => ({ ...CALLER_LOCATION, ...fields })),
  hazards: fc.record({ id: itemId, address, text }),
  removed: fc.oneof(
    fc.record({ list: fc.constantFrom('calls', 'callerLocations'), id: callId }),
    fc.record({ list: fc.constant('units'), id: unitId }),
    fc.record({ list: fc.constantFrom('comments', 'stateReturns', 'hazards'), id: itemId }),
  ),
};
const WEIGHTS: Record<string, number> = { calls: 3, assignments: 6, comments: 2 };

const listEntry = fc.oneof(
  ...Object.entries<fc.Arbitrary<object>>(ITEMS).map(([list, items]) => ({
    arbitrary: items.map((item) => ({ list, item })),
    weight: WEIGHTS[list] ?? 1,
  })),
);

/** Messages in the order of their `updatedAt`. */
const messageLists = fc.array(listEntry, { minLength: 15, maxLength: 25 }).map((entries) =>
  entries.map(({ list, item }, index): LinkChanges => ({
    [list]: [{ ...item, updatedAt: getMinute(index / 2) }],
  })),
);

function shuffleWithRepeats<Step>(steps: Step[]) {
  return fc.subarray(steps, { maxLength: 5 }).chain((repeats) => {
    const allSteps = [...steps, ...repeats];
    return fc.shuffledSubarray(allSteps, { minLength: allSteps.length });
  });
}

const createScope = () => `x${randomUUID().slice(0, 8)}`;
const applyScope = <Value>(value: Value, scope: string): Value =>
  JSON.parse(JSON.stringify(value).replaceAll(SCOPE, scope));

async function readScopedBoard(officer: Officer, scope: string) {
  const { calls, units, details } = await readBoard(officer, applyScope(CALL_IDS, scope));
  const entities = [...calls.calls, ...units.units].filter(({ id }) => id.startsWith(scope));
  // Comments with equal times are listed in arrival order.
  for (const detail of details)
    detail?.comments.sort((left, right) => left.id.localeCompare(right.id));
  const json = JSON.stringify({ entities, details }, (key, value) =>
    ARRIVAL_COUNTERS.includes(key) ? undefined : value,
  );
  return JSON.parse(json.replaceAll(scope, SCOPE));
}

test('shuffled and repeated messages give the board of ordered ones', async ({
  server,
  officer,
}) => {
  async function buildBoard(messages: LinkChanges[]) {
    const scope = createScope();
    for (const message of applyScope(messages, scope)) await server.link.sendChanges(message);
    return readScopedBoard(officer, scope);
  }
  const orders = messageLists.chain((ordered) =>
    fc.tuple(fc.constant(ordered), shuffleWithRepeats(ordered)),
  );

  await fc.assert(
    fc.asyncProperty(orders, async ([ordered, shuffled]) => {
      expect(await buildBoard(shuffled)).toEqual(await buildBoard(ordered));
    }),
    { seed: SEED, numRuns: 15, endOnFailure: true },
  );
});

test('events match snapshots through any mix of messages and field actions', async ({ server }) => {
  const fieldPaths = CALL_IDS.flatMap((id) =>
    ['acknowledge', 'enroute', 'arrive', 'leave', 'clear', 'comments'].map(
      (action) => `/calls/${id}/${action}`,
    ),
  );
  const stepLists = messageLists.chain((messages) =>
    shuffleWithRepeats([...messages, ...fieldPaths, '/me/unit/check-in', '/me/unit/status']),
  );

  await fc.assert(
    fc.asyncProperty(stepLists, async (steps) => {
      const scope = createScope();
      const officer = await addOfficer(server, scope, { unitId: `${scope}-U1` });
      const watcher = await watchBoard(server, officer, applyScope(CALL_IDS, scope));
      for (const step of applyScope(steps, scope)) {
        if (typeof step === 'string') {
          const body = {
            id: randomUUID(),
            text: 'Note',
            disposition: 'RPT',
            status: 'outofservice',
          };
          expect([200, 404, 409]).toContain((await officer.post(step, body)).status);
        } else {
          await server.link.sendChanges(step);
        }
        await watcher.verifyNewEvents();
      }
    }),
    { seed: SEED, numRuns: 6, endOnFailure: true },
  );
});
