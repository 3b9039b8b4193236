import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTextScaling, useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, TYPOGRAPHY, type TextVariant } from '@/styles/theme';

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { appScale, maxFontSizeMultiplier } = useTextScaling(maxScale ?? MAX_TEXT_SCALE.content);
  const typography = TYPOGRAPHY[variant];
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.secondaryText : colors.text;
  const scaledStyle = {
    fontSize: typography.fontSize * appScale,
    lineHeight: typography.lineHeight * appScale,
    color: color ?? defaultColor,
  };
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[typography, scaledStyle, style]}
      {...textProps}
    />
  );
}
