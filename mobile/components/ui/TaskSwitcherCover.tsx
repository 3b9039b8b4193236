import { useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/appearance';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS presents a modal above the blur that hides the app in the task switcher, so it hides itself. */
export function TaskSwitcherCover(): ReactNode {
  const { colors } = useTheme();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  if (appState !== 'inactive' && appState !== 'background') return null;
  return (
    <View
      testID="task-switcher-cover"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    />
  );
}
