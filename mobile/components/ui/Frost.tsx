import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook, useTheme } from '@/styles/appearance';
import { RADIUS } from '@/styles/theme';

/** A floating frosted surface. Android gets an opaque one: its blur redraws on every scroll frame. */
export function Frost({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, styles.tint]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  surface: { borderRadius: RADIUS.tabBar, boxShadow: shadows.floating },
  clip: {
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  tint: { backgroundColor: Platform.OS === 'android' ? colors.card : colors.frost },
}));
