import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { LIGHT_THEME, NIGHT_THEME, SIZE, type Theme } from './theme';

/** `textScale` is the app's own setting, which multiplies the system's text size. */
export const AppearanceContext = createContext({ theme: LIGHT_THEME, textScale: 1 });

export function useTheme(): Theme {
  return use(AppearanceContext).theme;
}

/** Builds the styles once for each theme, and returns the hook that picks between them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_THEME)),
    dark: StyleSheet.create(buildStyles(NIGHT_THEME)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

/** Splits `maxScale` between the app's setting, which the caller applies, and the system's. */
export function useTextScaling(maxScale: number): {
  appScale: number;
  maxFontSizeMultiplier: number;
} {
  const appScale = Math.min(use(AppearanceContext).textScale, maxScale);
  return { appScale, maxFontSizeMultiplier: maxScale / appScale };
}

export interface Layout {
  /** List and detail stand side by side. */
  isWide: boolean;
  /** Three buttons with icons do not fit on one line. */
  isNarrow: boolean;
  /** Few lines fit on screen, because it is small or the text is large. */
  isCompact: boolean;
  /** The system's text size times the app's setting. */
  textScale: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * use(AppearanceContext).textScale;
  return {
    isWide: width >= SIZE.splitBreakpoint,
    isNarrow: width < SIZE.narrowBreakpoint,
    isCompact: height / textScale < SIZE.compactHeight,
    textScale,
  };
}
