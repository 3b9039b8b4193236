import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SPACING } from '@/styles/theme';

export const useAccountStyles = createStylesHook(({ colors }) => ({
  secret: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  secretText: { flex: 1, padding: SPACING.md, gap: SPACING.xs },
  qrCode: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.barcodePaper,
  },
}));
