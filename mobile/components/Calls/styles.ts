import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useCallsStyles = createStylesHook(({ colors, tones }) => ({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  band: { backgroundColor: colors.band },
  bandRow: { paddingBottom: SPACING.md, backgroundColor: colors.band },
  sectionHeader: {
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  tile: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.listCard,
  },
  selectedTile: { backgroundColor: tones.green.background },
  urgentTile: { backgroundColor: tones.red.background },
  choices: { gap: SPACING.sm },
}));
