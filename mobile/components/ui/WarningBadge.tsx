import { warningKindSchema, type Badge, type WarningKind } from '@watchlamp/contract/badges';
import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Tag } from './Tag';

export const WARNING_PRESENTATION: Record<
  WarningKind,
  { label: string; icon: LucideIcon; tone: 'red' | 'amber' }
> = {
  warrant: { label: 'Warrant', icon: ShieldAlert, tone: 'red' },
  alert: { label: 'Alert', icon: TriangleAlert, tone: 'amber' },
};

export function formatBadge({ kind, via }: Badge): string {
  if (!via) return WARNING_PRESENTATION[kind].label;
  return `${via.charAt(0).toUpperCase()}${via.slice(1)}: ${kind}`;
}

export function WarningBadge({ badge }: { badge: Badge }): ReactNode {
  const { icon, tone } = WARNING_PRESENTATION[badge.kind];
  return <Tag label={formatBadge(badge)} icon={icon} solidTone={tone} />;
}

/** One tag for each kind, so that several alerts cannot crowd out a warrant. */
export function WarningSummary({ badges }: { badges: Badge[] }): ReactNode {
  return warningKindSchema.options.map((kind) => {
    const [firstBadge, ...otherBadges] = badges.filter((badge) => badge.kind === kind);
    return (
      firstBadge && (
        <WarningBadge key={kind} badge={otherBadges.length > 0 ? { kind } : firstBadge} />
      )
    );
  });
}
