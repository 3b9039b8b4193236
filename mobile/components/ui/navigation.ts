import { router } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** A screen that was opened by a link has no history behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openCall(id: string): void {
  router.push({ pathname: '/calls/[id]', params: { id } });
}

export function openRecord(type: string, id: string): void {
  router.push({ pathname: '/records/[type]/[id]', params: { type, id } });
}

export function useStackOptions(): { headerShown: false; animation: 'none' | 'default' } {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
