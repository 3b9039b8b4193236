import { useMemo } from 'react';
import { useAgency } from '../../api/agency';

/** Formats instants in the agency's time zone, on a 24-hour clock. `medium` includes seconds. */
export function useTimeFormatter(
  timeStyle: 'short' | 'medium' = 'short',
): (instant: string | null) => string {
  const { timeZone } = useAgency();
  return useMemo(() => {
    const format = new Intl.DateTimeFormat('en-US', {
      dateStyle: 'medium',
      timeStyle,
      hourCycle: 'h23',
      timeZone,
    });
    return (instant) => (instant === null ? 'Never' : format.format(new Date(instant)));
  }, [timeStyle, timeZone]);
}
