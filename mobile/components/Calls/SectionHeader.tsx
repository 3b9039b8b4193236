import Hourglass from 'lucide-react-native/icons/hourglass';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SectionName } from '@/models/call';
import { useTheme } from '@/styles/appearance';
import { SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { STATUS_PRESENTATION } from '../Units/statusPresentation';
import { useCallsStyles } from './styles';

const SECTION_PRESENTATION = {
  ...STATUS_PRESENTATION,
  mine: { label: 'My calls', icon: Star, tone: 'green' },
  pending: { label: 'Pending', icon: Hourglass, tone: 'neutral' },
} as const;

export const SectionHeader = memo(function SectionHeader({
  name,
  callCount,
}: {
  name: SectionName;
  callCount: number;
}): ReactNode {
  const styles = useCallsStyles();
  const { label, icon: Icon, tone } = SECTION_PRESENTATION[name];
  const color = useTheme().tones[tone].foreground;
  return (
    <View
      accessible
      role="heading"
      testID={`call-section-${name}`}
      style={[layoutStyles.row, styles.sectionHeader, name === 'mine' && styles.band]}
    >
      <Icon size={SIZE.smallIcon} color={color} />
      <AppText variant="strong" color={color} style={layoutStyles.fill}>
        {label}
      </AppText>
      <AppText variant="control" color={color}>
        {callCount}
      </AppText>
    </View>
  );
});
