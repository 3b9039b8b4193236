import type { Locator } from '@playwright/test';
import { buildAssignment, buildCall } from '../../support/linkItems';
import type { TestServer } from '../../support/testServer';
import type { AppDriver } from '../support/appDriver';

export const SOLID_RED = 'rgb(194, 30, 30)';

export const CALLER_LOCATION = {
  callId: 'c1',
  phone: '(541) 555-0142',
  latitude: 44.6368,
  longitude: -124.0535,
  uncertaintyMeters: 18,
  carrier: 'Coastal Wireless',
  receivedAt: '2027-03-01T20:00:00Z',
};

/**
 * Comments on call c1 that read "Update 1." to "Update <count>.". Without the period, "Update 4"
 * and the next row's time 00:26 would match "Update 40".
 */
export function buildDispatchComments(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `m${index}`,
    callId: 'c1',
    authorId: 'Dispatch',
    text: `Update ${index + 1}.`,
    createdAt: new Date(Date.now() - (count - index) * 1000).toISOString(),
  }));
}

/** Waits until the position has stopped changing, because a list adjusts it after measuring rows. */
export function getScrollTop(scrollView: Locator) {
  return scrollView.evaluate(async (element) => {
    let previousTop;
    while (previousTop !== element.scrollTop) {
      previousTop = element.scrollTop;
      await new Promise((resolve) => setTimeout(resolve, 300));
    }
    return previousTop;
  });
}

/** Signs in as the officer of U12, who has acknowledged an assignment to call c1. */
export async function signInOnCall(
  app: AppDriver,
  server: TestServer,
  otherUnitIds: string[] = [],
) {
  await server.addUser('diaz', { unitId: 'U12' });
  await server.link.sendChanges({
    calls: [buildCall('c1')],
    assignments: ['U12', ...otherUnitIds].map((unitId) => buildAssignment('c1', unitId)),
  });
  await app.signIn('diaz');
  await app.acknowledgeAssignment();
}

export async function listActions(server: TestServer, kind: string) {
  return (await server.link.getActions()).actions.filter((action) => action.kind === kind);
}
