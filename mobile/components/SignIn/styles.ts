import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';

export const useSignInStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: SIZE.formWidth,
    alignSelf: 'center',
    padding: SPACING.sm,
    gap: SPACING.lg,
  },
  brand: { alignItems: 'center', paddingBottom: SPACING.sm },
  emblem: { width: SIZE.emblem, height: SIZE.emblem, marginBottom: SPACING.md },
  server: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  serverText: { flexGrow: 1, flexShrink: 1, padding: SPACING.md },
}));
