import { useServerTime } from '@/api/connection';

export function useCurrentYear(): number {
  return useServerTime((nowMs) => new Date(nowMs).getFullYear());
}
