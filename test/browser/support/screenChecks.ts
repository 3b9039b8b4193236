import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listSeriousViolations(page: Page) {
  // Contrast is measured wrongly in the middle of a fade.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Lists text that is cut off or runs out of the screen or of a box that has a background. */
export function listClippedTexts(page: Page) {
  return page.evaluate(() => {
    const clippedTexts = [];
    for (const element of document.querySelectorAll('[dir=auto]:not(input, textarea)')) {
      if (element.parentElement!.closest('[aria-hidden=true]') || !element.checkVisibility())
        continue;
      const { left, right } = element.getBoundingClientRect();
      let isClipped =
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4;

      for (let box = element.parentElement; box && !isClipped; box = box.parentElement) {
        const { overflowX, backgroundColor } = getComputedStyle(box);
        if (overflowX === 'auto') break;
        const bounds = box.getBoundingClientRect();
        const hasEdge = overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
        isClipped = hasEdge && (left < bounds.left - 1 || right > bounds.right + 1);
      }
      if (isClipped) clippedTexts.push(element.textContent);
    }
    return clippedTexts;
  });
}
