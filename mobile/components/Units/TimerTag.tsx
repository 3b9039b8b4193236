import type { StatusTimer } from '@watchlamp/contract/timers';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useServerTime } from '@/api/connection';
import { formatTimer, isTimerExpired } from '@/models/timer';
import { Tag } from '../ui/Tag';

export function TimerTag({ timer }: { timer: StatusTimer }): ReactNode {
  const label = useServerTime((nowMs) => formatTimer(timer, nowMs));
  const isExpired = useServerTime((nowMs) => isTimerExpired(timer, nowMs));
  if (label === null) return null;
  if (isExpired)
    return <Tag solidTone="red" icon={AlarmClock} label={`Timer expired · ${label}`} />;
  return <Tag icon={Timer} label={label} />;
}
