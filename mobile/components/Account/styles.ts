import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SPACING } from '@/styles/theme';

export const useAccountStyles = createStylesHook(({ colors }) => ({
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  actionRowText: { flexGrow: 1, flexShrink: 1 },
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
