import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { createStylesHook, useTheme } from '@/styles/appearance';
import { RADIUS, SIZE, SPACING } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  detail?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, detail, isChecked, onPress }: ChoiceRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = isChecked ? ICONS[role].checked : ICONS[role].unchecked;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checked]}
    >
      <Icon size={SIZE.icon} color={isChecked ? colors.accent : colors.controlBorder} />
      <AppText variant={isChecked ? 'strong' : 'body'} style={layoutStyles.fill}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: tones.green.background },
  detail: { maxWidth: '40%', textAlign: 'right' },
}));
