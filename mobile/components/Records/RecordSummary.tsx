import type { Badge } from '@watchlamp/contract/badges';
import type { TypedRecord } from '@watchlamp/contract/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listSummaryLines } from '@/models/record';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { WarningBadge } from '../ui/WarningBadge';
import { useRecordFormatContext } from './useRecordFormatContext';

interface RecordSummaryProps {
  record: TypedRecord;
  badges: Badge[];
  /** Tags that follow the badges. */
  children?: ReactNode;
}

/** What every list shows under a record's label. Badges come first, so they are in view with it. */
export function RecordSummary({ record, badges, children }: RecordSummaryProps): ReactNode {
  const lines = listSummaryLines(record, useRecordFormatContext());
  return (
    <>
      {(badges.length > 0 || Boolean(children)) && (
        <View style={layoutStyles.wrappingRow}>
          {badges.map((badge, index) => (
            <WarningBadge key={index} badge={badge} />
          ))}
          {children}
        </View>
      )}
      {lines.length > 0 && (
        <View>
          {lines.map((line, index) => (
            <AppText key={index} variant="secondary" numberOfLines={3}>
              {line}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}
