import { expect } from '@playwright/test';
import { test } from '../support/appTest';
import { seedFictionalAgency } from '../support/fictionalAgency';
import { listClippedTexts, listSeriousViolations } from '../support/screenChecks';
import { tourScreens } from '../support/screenTour';

const DISPLAYS = [
  { colorScheme: 'light', width: 390, height: 844, textSize: '100%' },
  { colorScheme: 'dark', width: 390, height: 844, textSize: '200%' },
  { colorScheme: 'light', width: 320, height: 640, textSize: '200%' },
  { colorScheme: 'dark', width: 320, height: 640, textSize: '100%' },
  { colorScheme: 'light', width: 1024, height: 768, textSize: '100%' },
  { colorScheme: 'dark', width: 1024, height: 768, textSize: '100%' },
] as const;

for (const { colorScheme, width, height, textSize } of DISPLAYS) {
  test.describe(`${width} wide, ${colorScheme}, text ${textSize}`, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('no screen clips text or has a serious axe violation', async ({
      app,
      page,
      server,
      network,
    }) => {
      test.slow();
      await seedFictionalAgency(server);

      async function visitScreen(name: string) {
        expect.soft(await listSeriousViolations(page), name).toEqual([]);
        expect.soft(await listClippedTexts(page), name).toEqual([]);
        await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
      }
      await tourScreens({ app, network, textSize, visitScreen });
    });
  });
}
