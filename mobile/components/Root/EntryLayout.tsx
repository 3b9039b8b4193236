import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentServer } from '@/api/servers';
import { OverlayProvider } from '../ui/Overlays';
import { renderScreenBoundary } from '../ui/ScreenBoundary';
import { useStackOptions } from '../ui/navigation';

/** The first screen that is allowed opens: Sign in, or Servers while no server is chosen. */
export function EntryLayout(): ReactNode {
  const currentServer = useCurrentServer();
  const screenOptions = useStackOptions();
  return (
    <OverlayProvider overlay={null}>
      <Stack screenOptions={screenOptions} screenLayout={renderScreenBoundary}>
        <Stack.Protected guard={currentServer !== undefined}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Screen name="servers" />
      </Stack>
    </OverlayProvider>
  );
}
