import { expect, type Locator } from '@playwright/test';
import { buildAssignment, buildCall } from '../../support/linkItems';
import { test } from '../support/appTest';
import { signInOnCall } from './support';

/** The second tap lands at the same point after one render, so its timing does not depend on load. */
async function doubleTap(control: Locator) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      const target = document.elementFromPoint(x + width / 2, y + height / 2)!;
      target.dispatchEvent(new MouseEvent('click', { bubbles: true }));
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  });
}

test('a double tap on Acknowledge does not press the tile behind it', async ({ app, server }) => {
  await server.addUser('diaz', { unitId: 'U12' });
  await server.link.sendChanges({
    calls: [buildCall('c1')],
    assignments: [buildAssignment('c1', 'U12')],
  });
  await app.signIn('diaz');

  await doubleTap(app.getButton('Acknowledge'));

  await expect(app.getText('1 active call · All zones')).toBeVisible();
});

test('a double tap on a button that opens a sheet leaves it open', async ({ app, server }) => {
  await signInOnCall(app, server);

  await doubleTap(app.getButton(/^My unit/));

  await expect(app.getButton('Go out of service')).toBeVisible();
});

test('two taps on a call before its screen appears open it once', async ({ app, page, server }) => {
  await signInOnCall(app, server);

  await app.getButton(/^Burglary alarm/).evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });

  await expect(app.getText('Safety brief')).toBeVisible();
  await expect(page.getByTestId('call-detail')).toHaveCount(1);
});
