import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useSettingsStyles = createStylesHook(({ tones }) => ({
  user: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  avatar: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: tones.green.border,
  },
}));
