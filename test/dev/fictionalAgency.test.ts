import { expect } from 'vitest';
import { test } from '../support/serverTest';
import { setUpStandIn } from './setUpStandIn';

test('the fictional agency has units in every status', async ({ server }) => {
  const { officer } = await setUpStandIn(server);

  const { units } = (await officer.get('/units')).body;

  expect(new Set(units.map((unit) => unit.status))).toEqual(
    new Set(['available', 'dispatched', 'enroute', 'onscene', 'outofservice']),
  );
});

test('the call of U12 fills every section of the call detail', async ({ server }) => {
  const { officer } = await setUpStandIn(server);

  const { body } = await officer.get('/calls/call-domestic');

  expect(body).toMatchObject({
    call: { units: [{ unitId: 'U11' }, { unitId: 'U12', status: 'dispatched' }] },
    comments: { length: 4 },
    stateReturns: [{ queryType: 'Wanted person' }],
    callerLocation: { phone: '541-555-0142' },
    safetyBrief: {
      hazards: { length: 2 },
      warnings: [{ kind: 'warrant' }, { kind: 'alert' }],
      earlierCalls: { length: 3 },
    },
  });
});

test('plate 482KTW carries its owner’s warrant', async ({ server }) => {
  const { officer } = await setUpStandIn(server);

  const { results } = (await officer.get('/search?type=vehicle&plate=482KTW')).body;

  expect(results[0].badges[0].kind).toBe('warrant');
});
