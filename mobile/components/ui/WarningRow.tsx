import type { WarningKind } from '@watchlamp/contract/badges';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import { WARNING_PRESENTATION } from './WarningBadge';

interface WarningRowProps {
  kind: WarningKind;
  /** Says in words what the color says, such as "Owner: warrant". */
  label: string;
  /** Who or what the warning is on. */
  subject?: string;
  text: string;
  footnote?: string;
  onPress?: () => void;
}

/** A warrant is filled red and an alert tinted amber, so that a warrant stands out among alerts. */
export function WarningRow({
  kind,
  label,
  subject,
  text,
  footnote,
  onPress,
}: WarningRowProps): ReactNode {
  const { tones, solidTones } = useTheme();
  const { background, border, foreground } = kind === 'warrant' ? solidTones.red : tones.amber;
  const { icon: Icon } = WARNING_PRESENTATION[kind];
  const style = [styles.row, { backgroundColor: background, borderColor: border }];
  const content = (
    <>
      <View style={layoutStyles.row}>
        <Icon size={SIZE.smallIcon} color={foreground} />
        <AppText variant="label" color={foreground} style={layoutStyles.fill}>
          {label}
        </AppText>
        {onPress && <ChevronRight size={SIZE.smallIcon} color={foreground} />}
      </View>
      {subject ? (
        <AppText variant="heading" color={foreground}>
          {subject}
        </AppText>
      ) : null}
      <AppText color={foreground}>{text}</AppText>
      {footnote ? (
        <AppText variant="caption" color={foreground}>
          {footnote}
        </AppText>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, gap: SPACING.xxs, borderRadius: RADIUS.control, borderWidth: 1 },
});
