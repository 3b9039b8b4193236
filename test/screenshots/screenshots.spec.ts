import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { resolveFromRoot } from '../../dev/paths';
import { test } from '../browser/support/appTest';
import { seedFictionalAgency } from '../browser/support/fictionalAgency';
import { tourScreens } from '../browser/support/screenTour';

const PHONE = { width: 390, height: 844 };
const IMAGE_SETS = [
  {
    prefix: 'phone',
    options: { viewport: PHONE, colorScheme: 'light' },
    screenNames: [
      'assignment',
      'calls',
      'call-detail',
      'comments',
      'clear',
      'units',
      'results',
      'record',
      'attach',
    ],
  },
  {
    prefix: 'night',
    options: { viewport: PHONE, colorScheme: 'dark' },
    screenNames: ['offline', 'settings'],
  },
  {
    prefix: 'tablet',
    options: { viewport: { width: 1024, height: 768 }, colorScheme: 'light' },
    screenNames: ['call-detail'],
  },
] as const;

async function saveScreenshot(page: Page, fileName: string) {
  // Lets sheets and fades come to rest.
  await page.waitForTimeout(700);
  await sharp(await page.screenshot())
    .webp({ quality: 88 })
    .toFile(resolveFromRoot(`docs/images/${fileName}`));
}

for (const { prefix, options, screenNames } of IMAGE_SETS) {
  test.describe(() => {
    test.use({ ...options, deviceScaleFactor: 2 });

    test(`docs/images/${prefix}-*`, async ({ app, page, server, network }) => {
      test.slow();
      await seedFictionalAgency(server);
      const missingNames = new Set<string>(screenNames);

      async function visitScreen(name: string) {
        if (missingNames.delete(name)) await saveScreenshot(page, `${prefix}-${name}.webp`);
      }
      await tourScreens({ app, network, visitScreen });

      expect([...missingNames]).toEqual([]);
    });
  });
}
