import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useCallDetailStyles = createStylesHook(({ colors }) => ({
  // Where the keyboard leaves too little height, the header overflows and the composer stays visible.
  bottomAnchored: { justifyContent: 'flex-end' },
  pinnedKeyFacts: { paddingLeft: SPACING.sm, paddingBottom: SPACING.xxs },
  dividedRow: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  linkRow: { minHeight: SIZE.touchTarget },
  stateReturn: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.field },
  timelineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  time: { fontVariant: ['tabular-nums'] },
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  bottomBarContent: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: SPACING.sm },
}));
