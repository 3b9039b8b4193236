import type { RecordType } from '@watchlamp/contract/records';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '@/styles/appearance';
import { SIZE, SPACING } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { RECORD_ICONS } from './recordIcons';

interface RecordRowProps {
  type: RecordType;
  caption: string;
  title: string;
  onPress: () => void;
  children?: ReactNode;
}

/** A row in a DetailCard that leads to a record or a search. */
export function RecordRow({ type, caption, title, onPress, children }: RecordRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = RECORD_ICONS[type];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.body}>
        <View>
          <View style={styles.caption}>
            <Icon size={SIZE.tagIcon} color={colors.accent} />
            <AppText variant="caption" color={colors.accent} style={layoutStyles.fill}>
              {caption}
            </AppText>
          </View>
          <AppText variant="heading" numberOfLines={4}>
            {title}
          </AppText>
        </View>
        {children}
      </View>
      <ChevronRight size={SIZE.smallIcon} color={colors.secondaryText} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  caption: { ...layoutStyles.row, gap: SPACING.xs },
  body: { flex: 1, gap: SPACING.xs },
}));
