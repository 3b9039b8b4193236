import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useSessionStyles = createStylesHook(({ colors, tones, shadows }) => ({
  tabBarArea: {
    position: 'absolute',
    left: 0,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tabBarAreaWide: { width: SIZE.listPane },
  tabBar: { width: '90%', height: SIZE.tabBar, flexDirection: 'row', padding: SPACING.xs + 1 },
  tabContent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADIUS.card,
  },
  selectedTab: { backgroundColor: tones.green.background },
  tabCount: { position: 'absolute', top: SPACING.xxs, left: '56%' },
  alertArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    maxHeight: '80%',
    paddingHorizontal: SPACING.sm,
    gap: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  alertBlocker: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-only' },
  alertCard: {
    width: '100%',
    maxWidth: SIZE.sheetWidth,
    flexShrink: 1,
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: tones.violet.foreground,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  expiryWarning: {
    width: '100%',
    maxWidth: SIZE.sheetWidth,
    borderRadius: RADIUS.control,
    boxShadow: shadows.floating,
  },
}));
