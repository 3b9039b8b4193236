import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/styles/appearance';
import { SIZE } from '@/styles/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { useIosAnnouncement } from './useIosAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  const color = useTheme().tones.red.foreground;
  useIosAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={layoutStyles.row}>
      <CircleAlert size={SIZE.tagIcon} color={color} />
      <AppText variant="caption" color={color} style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}
