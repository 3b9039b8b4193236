import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useAttachStyles = createStylesHook(({ colors, tones }) => ({
  list: { gap: SPACING.sm },
  card: { borderRadius: RADIUS.listCard, borderWidth: 1, borderColor: colors.border },
  cardHeader: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  cardSummary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  cardFooter: { gap: SPACING.sm, padding: SPACING.sm, paddingTop: 0 },
  thumbnail: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tag,
    overflow: 'hidden',
  },
  progressTrack: {
    height: SIZE.progressBar,
    borderRadius: RADIUS.round,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  progressFill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.accent },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1, paddingHorizontal: SPACING.md },
  sourceButton: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.listCard,
    borderWidth: 1,
    borderColor: tones.green.border,
    backgroundColor: tones.green.background,
  },
  hidden: { opacity: 0 },
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  viewerBar: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  viewerCaption: { flexGrow: 0, maxHeight: '25%' },
  viewerCanvas: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
}));
