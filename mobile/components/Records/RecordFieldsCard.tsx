import type { TypedRecord } from '@watchlamp/contract/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listRecordFields } from '@/models/record';
import { SPACING } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { CopyButton } from '../ui/CopyButton';
import { DetailCard } from '../ui/DetailCard';
import { LabeledValue } from '../ui/LabeledValue';
import { useRecordFormatContext } from './useRecordFormatContext';

export function RecordFieldsCard({ record }: { record: TypedRecord }): ReactNode {
  const fields = listRecordFields(record, useRecordFormatContext());
  const shortFields = fields.filter(({ layout }) => layout === 'short');
  const otherFields = fields.filter(({ layout }) => layout !== 'short');
  return (
    <DetailCard>
      {fields.length === 0 && (
        <AppText variant="secondary">No further details are on file.</AppText>
      )}
      {shortFields.length > 0 && (
        <View style={styles.shortFields}>
          {shortFields.map(({ label, value }) => (
            <View key={label} accessible style={styles.shortField}>
              <AppText variant="label">{label}</AppText>
              <AppText selectable variant="heading">
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {otherFields.map(({ label, value, layout }) => (
        <LabeledValue key={label} label={label} value={value}>
          {layout === 'copyable' && <CopyButton label={`Copy ${label}`} text={value} />}
        </LabeledValue>
      ))}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  shortFields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.md,
  },
  shortField: { flexGrow: 1, flexShrink: 1 },
});
