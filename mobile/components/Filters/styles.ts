import { StyleSheet } from 'react-native';
import { SPACING } from '@/styles/theme';

export const filtersStyles = StyleSheet.create({
  listHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
