import type { RecordWarning } from '@watchlamp/contract/recordDetail';
import type { RecordReference } from '@watchlamp/contract/records';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCalendarDate } from '@/models/calendarDate';
import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SPACING } from '@/styles/theme';
import { Button } from '../ui/Button';
import { formatBadge } from '../ui/WarningBadge';
import { WarningRow } from '../ui/WarningRow';

const COLLAPSED_COUNT_PER_KIND = 10;

interface WarningBannerProps {
  warnings: RecordWarning[];
  onOpenRecord: (reference: RecordReference) => void;
}

export function WarningBanner({ warnings, onOpenRecord }: WarningBannerProps): ReactNode {
  const styles = useStyles();
  const [countPerKind, setCountPerKind] = useState(COLLAPSED_COUNT_PER_KIND);
  if (warnings.length === 0) return null;

  // Each kind has its own limit, so that many warrants cannot hide an alert.
  const visibleWarnings = ['warrant', 'alert'].flatMap((kind) =>
    warnings.filter((warning) => warning.kind === kind).slice(0, countPerKind),
  );
  return (
    <View role="alert" aria-live="assertive" style={styles.banner}>
      {visibleWarnings.map(({ id, kind, via, text, activeUntil, ...holder }) => (
        <WarningRow
          key={`${id} ${via}`}
          kind={kind}
          label={formatBadge({ kind, via })}
          subject={via && holder.recordLabel}
          text={text}
          footnote={activeUntil ? `Active through ${formatCalendarDate(activeUntil)}` : undefined}
          onPress={
            via ? () => onOpenRecord({ type: holder.recordType, id: holder.recordId }) : undefined
          }
        />
      ))}
      {visibleWarnings.length < warnings.length && (
        <Button
          variant="destructive"
          label={`Show all ${warnings.length} warnings`}
          onPress={() => setCountPerKind(Infinity)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  banner: {
    padding: SPACING.sm,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
