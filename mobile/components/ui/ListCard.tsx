import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface ListCardProps {
  title: string;
  /** Gray text that follows the title on its line. */
  titleNote?: string;
  /** Shown at the right of the title, usually a time. */
  trailing?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  /** Controls go here, outside the tappable area, where a screen reader can reach them. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

export function ListCard({
  title,
  titleNote,
  trailing,
  onPress,
  isSelected,
  footer,
  testID,
  children,
}: ListCardProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.titleRow}>
        <AppText variant="heading" style={layoutStyles.fill}>
          {title}
          {titleNote ? <AppText variant="caption">{`  ${titleNote}`}</AppText> : null}
        </AppText>
        {trailing}
      </View>
      {children}
    </>
  );
  return (
    <View testID={testID} style={[styles.card, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.body}>
          {content}
        </View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.listCard,
  },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  body: { padding: SPACING.md, gap: SPACING.xs + SPACING.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
