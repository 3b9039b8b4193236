import type { Call } from '@watchlamp/contract/calls';
import type { CallSection, SectionName } from './call';
import type { LiveRow } from './rowMovement';
import { isTimerExpired } from './timer';

export type CallListRow = LiveRow &
  (
    | { type: 'header'; name: SectionName; callCount: number }
    | { type: 'call' | 'myCall'; call: Call }
  );

function getLayoutSignature(call: Call, nowMs: number): string {
  const units = call.units.map(
    (unit) => `${unit.status} ${unit.delivery === 'notReached'} ${isTimerExpired(unit, nowMs)}`,
  );
  return `${call.nature} ${call.address} ${call.badges.length} ${call.lastCommentSequence} ${units.join()}`;
}

export function buildCallRows(sections: CallSection[], nowMs: number): CallListRow[] {
  return sections.flatMap(({ name, calls }): CallListRow[] => [
    { type: 'header', key: `section:${name}`, layoutSignature: '', name, callCount: calls.length },
    ...calls.map((call): CallListRow => ({
      type: name === 'mine' ? 'myCall' : 'call',
      // With the section in its key, a call that changes section does not drag the scroll position along.
      key: `${name}:${call.id}`,
      layoutSignature: getLayoutSignature(call, nowMs),
      call,
    })),
  ]);
}
