import type { StatusTimer } from '@watchlamp/contract/timers';
import dayjs from 'dayjs';
import { formatAge, formatMinutes } from './time';

const MS_PER_MINUTE = 60_000;

/** Each event and tick checks every timer on the board. A changed timer is always a new object. */
const deadlineMsByTimer = new WeakMap<StatusTimer, number>();

/** Infinity for a status that has no timer. */
export function getTimerDeadlineMs(timer: StatusTimer): number {
  if (timer.timerMinutes === 0) return Infinity;
  let deadlineMs = deadlineMsByTimer.get(timer);
  if (deadlineMs === undefined) {
    const startMs = Date.parse(timer.checkedInAt ?? timer.statusChangedAt);
    deadlineMs = startMs + timer.timerMinutes * MS_PER_MINUTE;
    deadlineMsByTimer.set(timer, deadlineMs);
  }
  return deadlineMs;
}

export function isTimerExpired(timer: StatusTimer, nowMs: number): boolean {
  return nowMs > getTimerDeadlineMs(timer);
}

/** Returns "4m left" or "2m overdue", or null for a status that has no timer. */
export function formatTimer(timer: StatusTimer, nowMs: number): string | null {
  if (timer.timerMinutes === 0) return null;
  const deadlineMs = getTimerDeadlineMs(timer);
  if (isTimerExpired(timer, nowMs)) return `${formatAge(deadlineMs, nowMs)} overdue`;
  // `nowMs` is the latest tick, which can precede a status that has just arrived.
  const remainingMinutes = Math.ceil(dayjs(deadlineMs).diff(nowMs, 'minute', true));
  return `${formatMinutes(Math.min(remainingMinutes, timer.timerMinutes))} left`;
}
