import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApplication } from '@/api/context';
import { useTouchRecorder } from '@/api/session';
import { renderScreenBoundary } from '../ui/ScreenBoundary';
import { AppearanceProvider } from './AppearanceProvider';
import { useRootStyles } from './styles';

function RootNavigator(): ReactNode {
  const { sessions } = useApplication();
  const isSignedIn = useStore(sessions.store, (state) => state.runtime !== null);
  const recordTouch = useTouchRecorder();
  const styles = useRootStyles();

  /** Observes every touch in the app without claiming it. */
  function observeTouch(): boolean {
    recordTouch();
    return false;
  }

  return (
    <SafeAreaView
      edges={['left', 'right']}
      style={styles.root}
      onStartShouldSetResponderCapture={observeTouch}
    >
      <Stack
        screenOptions={{ headerShown: false, animation: 'none' }}
        screenLayout={renderScreenBoundary}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(session)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(entry)" />
        </Stack.Protected>
      </Stack>
    </SafeAreaView>
  );
}

export function RootLayout(): ReactNode {
  const { services } = useApplication();
  useEffect(() => {
    void services.display.hideInTaskSwitcher();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <StatusBar style="light" />
          <RootNavigator />
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
