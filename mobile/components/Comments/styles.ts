import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useCommentsStyles = createStylesHook(({ colors, shadows }) => ({
  feedArea: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  feed: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.card, overflow: 'hidden' },
  toolbar: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  feedContent: { paddingVertical: SPACING.sm },
  feedRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs + SPACING.xxs },
  time: { fontVariant: ['tabular-nums'] },
  chipArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  chip: { borderRadius: RADIUS.round, boxShadow: shadows.floating },
  composerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  composerInput: { maxHeight: SIZE.touchTarget * 2.5 },
}));
