import { ASSIGNMENT_STATUSES, type Call, type CallUnit } from '@watchlamp/contract/calls';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useServerTime } from '@/api/connection';
import { isTimerExpired } from '@/models/timer';
import { Tag } from '../ui/Tag';
import { WarningSummary } from '../ui/WarningBadge';
import { STATUS_PRESENTATION } from '../Units/statusPresentation';

function joinUnitIds(call: Call, predicate: (unit: CallUnit) => boolean): string {
  return call.units
    .filter(predicate)
    .map((unit) => unit.unitId)
    .join(', ');
}

export function UrgencyTags({ call }: { call: Call }): ReactNode {
  return (
    <>
      {call.priority === 1 ? (
        <Tag tone="red" icon={Siren} label="Priority 1" />
      ) : (
        <Tag label={`Priority ${call.priority}`} />
      )}
      <WarningSummary badges={call.badges} />
    </>
  );
}

export function ExpiredTimersTag({ call }: { call: Call }): ReactNode {
  const unitIds = useServerTime((nowMs) =>
    joinUnitIds(call, (unit) => isTimerExpired(unit, nowMs)),
  );
  return unitIds ? (
    <Tag solidTone="red" icon={AlarmClock} label={`${unitIds} · Timer expired`} />
  ) : null;
}

/** One tag for each status rather than for each unit, because a fire can have sixteen. */
export function AssignedUnitTags({ call }: { call: Call }): ReactNode {
  const unreachedIds = joinUnitIds(
    call,
    (unit) => unit.status === 'dispatched' && unit.delivery === 'notReached',
  );
  return (
    <>
      {ASSIGNMENT_STATUSES.map((status) => {
        const { label, icon, tone } = STATUS_PRESENTATION[status];
        const unitIds = joinUnitIds(call, (unit) => unit.status === status);
        return unitIds ? (
          <Tag key={status} tone={tone} icon={icon} label={`${unitIds} · ${label}`} />
        ) : null;
      })}
      {unreachedIds ? <Tag icon={BellOff} label={`${unreachedIds} · Not reached`} /> : null}
    </>
  );
}
