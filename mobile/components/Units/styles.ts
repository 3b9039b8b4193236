import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useUnitsStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  chipScroller: { borderRadius: RADIUS.control },
  chips: { flexDirection: 'row', gap: SPACING.xs },
  chip: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  myUnitTarget: {
    minHeight: SIZE.touchTarget,
    maxWidth: '32%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  myUnitPill: {
    height: SIZE.roundButton,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerButton,
  },
}));
