import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '@/styles/theme';

/** Arrangements that have no color and recur on most screens. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
  },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.xs },
  centeredText: { textAlign: 'center' },
  contentColumn: { width: '100%', maxWidth: SIZE.contentWidth, alignSelf: 'center' },
});
