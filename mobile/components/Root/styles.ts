import { createStylesHook } from '@/styles/appearance';

export const useRootStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  launchFailure: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
