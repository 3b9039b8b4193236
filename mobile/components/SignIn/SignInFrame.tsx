import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout, useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { ScrollingContent } from '../ui/ScrollingContent';
import { useSignInStyles } from './styles';

interface SignInFrameProps {
  hasEmblem?: boolean;
  children: ReactNode;
}

export function SignInFrame({ hasEmblem = true, children }: SignInFrameProps): ReactNode {
  const styles = useSignInStyles();
  const { scheme } = useTheme();
  const { isCompact } = useLayout();
  const isFocused = useIsFocused();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <ScrollingContent contentContainerStyle={styles.scrollContent}>
        <View style={styles.column}>
          <View style={styles.brand}>
            {hasEmblem && !isCompact && (
              <Image
                source={require('../../assets/emblem.png')}
                accessibilityLabel="Green lamp emblem"
                style={styles.emblem}
              />
            )}
            <AppText role="heading" variant="brand" maxScale={MAX_TEXT_SCALE.bar}>
              Watchlamp
            </AppText>
          </View>
          {children}
        </View>
      </ScrollingContent>
    </SafeAreaView>
  );
}
