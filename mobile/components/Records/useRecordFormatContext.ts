import { useAgency } from '@/api/agency';
import { useServerTime } from '@/api/connection';
import { toCalendarDate } from '@/models/calendarDate';
import type { RecordFormatContext } from '@/models/record';

export function useRecordFormatContext(): RecordFormatContext {
  const { formatDateTime } = useAgency();
  const today = useServerTime(toCalendarDate);
  return { today, formatDateTime };
}
