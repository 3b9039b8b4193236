import dayjs from 'dayjs';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

type Instant = string | number;

export interface TimeFormatter {
  /** 14:05 */
  formatTime: (instant: Instant) => string;
  /** Jan 9, 2027 */
  formatDate: (instant: Instant) => string;
  /** Jan 9, 2027 14:05 */
  formatDateTime: (instant: Instant) => string;
}

export function createTimeFormatter(timeZone: string): TimeFormatter {
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const formatTime = (instant: Instant): string => timeFormat.format(new Date(instant));
  const formatDate = (instant: Instant): string => dateFormat.format(new Date(instant));
  return {
    formatTime,
    formatDate,
    formatDateTime: (instant) => `${formatDate(instant)} ${formatTime(instant)}`,
  };
}

export function formatMinutes(minuteCount: number): string {
  if (minuteCount < 1) return '<1m';
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (hourCount === 0) return `${minuteCount}m`;
  if (hourCount < HOURS_PER_DAY) return `${hourCount}h ${minuteCount % MINUTES_PER_HOUR}m`;
  return `${Math.floor(hourCount / HOURS_PER_DAY)}d ${hourCount % HOURS_PER_DAY}h`;
}

export function formatAge(since: Instant, nowMs: number): string {
  return formatMinutes(dayjs(nowMs).diff(since, 'minute'));
}
