import type { SafetyBrief } from '@watchlamp/contract/safetyBrief';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { formatCount } from '@/models/plural';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { openRecord } from '../ui/navigation';
import { formatBadge } from '../ui/WarningBadge';
import { WarningRow } from '../ui/WarningRow';

const HAZARD_LABELS = {
  same: 'Hazard at this address',
  building: 'Hazard in this building',
  possible: 'Hazard: possible match',
};

export function SafetyBriefCard({ brief }: { brief: SafetyBrief }): ReactNode {
  const { warnings, hazards, earlierCalls } = brief;
  return (
    <DetailCard title="Safety brief" icon={Shield}>
      {warnings.map(({ id, kind, role, text, recordType, recordId, recordLabel }) => (
        <WarningRow
          key={`${id} ${role}`}
          kind={kind}
          label={formatBadge({ kind, via: role ?? undefined })}
          subject={recordLabel}
          text={text}
          onPress={() => openRecord(recordType, recordId)}
        />
      ))}
      {hazards.map(({ id, match, isPossibleMatch, address, text }) => (
        <WarningRow
          key={id}
          kind="alert"
          label={HAZARD_LABELS[isPossibleMatch ? 'possible' : match]}
          subject={match === 'building' ? address : undefined}
          text={text}
        />
      ))}
      {warnings.length + hazards.length === 0 && (
        <AppText variant="secondary">
          No hazard or warning is linked to this call. That does not mean that there is none.
        </AppText>
      )}
      {earlierCalls.length > 0 && (
        <AppText variant="secondary">{`${formatCount(earlierCalls.length, 'earlier call')} here, listed below.`}</AppText>
      )}
    </DetailCard>
  );
}
