import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/api/session';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { OverlapCard } from '../ui/DetailCard';
import { layoutStyles } from '../ui/layoutStyles';
import { useSettingsStyles } from './styles';

export function UserCard(): ReactNode {
  const styles = useSettingsStyles();
  const { tones } = useTheme();
  const { id, displayName, unitId } = useUser();
  return (
    <OverlapCard>
      <View accessible style={styles.user}>
        <View style={styles.avatar}>
          <UserRound size={SIZE.icon} color={tones.green.foreground} />
        </View>
        <View style={layoutStyles.fill}>
          <AppText variant="heading" maxScale={MAX_TEXT_SCALE.bar}>
            {displayName}
          </AppText>
          <AppText
            variant="secondary"
            maxScale={MAX_TEXT_SCALE.bar}
          >{`${id} · ${unitId === null ? 'No unit' : `Unit ${unitId}`}`}</AppText>
        </View>
      </View>
    </OverlapCard>
  );
}
