import type { Page } from '@playwright/test';
import { listExpectedCards, type ExpectedBoard } from './expectedBoard';

const STATUS_LABELS = { dispatched: 'Dispatched', enroute: 'En route', onscene: 'On scene' };

/** Splits each tag such as "E1, T2 · En route" into one entry per unit. */
function parseUnitTags(lines: string[]) {
  return lines.flatMap((line) => {
    const [unitIds, label] = line.split(' · ');
    if (!Object.values(STATUS_LABELS).includes(label)) return [];
    return unitIds.split(', ').map((unitId) => `${unitId}: ${label}`);
  });
}

/** Rows are sorted by position, because the list recycles its elements in any order. */
export async function readScreenRows(page: Page) {
  const rows = await page.getByTestId(/^call-(card|section)-/).evaluateAll((elements) =>
    (elements as HTMLElement[])
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((element) => ({
        testId: element.dataset.testid!,
        lines: element.innerText.split('\n'),
      })),
  );
  return rows.map(({ testId, lines }) => {
    if (testId.startsWith('call-section-')) return testId;
    const [nature, , address, numberAndZone, priority] = lines;
    return { nature, address, numberAndZone, priority, units: parseUnitTags(lines).sort() };
  });
}

export function listExpectedRows(board: ExpectedBoard) {
  return listExpectedCards(board).flatMap((card, index, cards) => {
    const units = Object.entries(card.units).map(
      ([unitId, { status }]) => `${unitId}: ${STATUS_LABELS[status]}`,
    );
    const row = {
      nature: card.nature,
      address: card.address,
      numberAndZone: `${card.id} · ${card.zoneId}`,
      priority: `Priority ${card.priority}`,
      units: units.sort(),
    };
    const isFirstInSection = card.section !== cards[index - 1]?.section;
    return isFirstInSection ? [`call-section-${card.section}`, row] : [row];
  });
}
