import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A screen that was opened by a link has no history behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Unlike `push`, `navigate` opens a screen once on a double tap. */
export function openCall(id: string): void {
  router.navigate({ pathname: '/calls/[id]', params: { id } });
}

export function openRecord(type: string, id: string): void {
  router.navigate({ pathname: '/records/[type]/[id]', params: { type, id } });
}

/** Sends Android's back button to `onBack` while the screen is focused. Undefined leaves it to the navigator. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}

export function useStackOptions(): { headerShown: false; animation: 'none' | 'default' } {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
