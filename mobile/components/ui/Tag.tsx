import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING, type Theme, type ToneName } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: ToneName;
  /** Replaces `tone` with a filled color, for what must not be missed. */
  solidTone?: keyof Theme['solidTones'];
}

export function Tag({ label, icon: Icon, tone = 'neutral', solidTone }: TagProps): ReactNode {
  const theme = useTheme();
  const { background, border, foreground } = solidTone
    ? theme.solidTones[solidTone]
    : theme.tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background, borderColor: border }]}>
      {Icon && (
        <View>
          <Icon size={SIZE.tagIcon} color={foreground} />
        </View>
      )}
      <AppText variant="tag" color={foreground} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
  },
});
