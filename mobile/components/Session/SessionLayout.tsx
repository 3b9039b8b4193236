import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AgencyContext } from '@/api/agency';
import { RuntimeContext, useApplication, useRuntime } from '@/api/context';
import { createAgencyLookup } from '@/models/agency';
import { useUploadFailureToasts } from '../Attach/useUploadFailureToasts';
import { useStackOptions } from '../ui/navigation';
import { OverlayProvider } from '../ui/Overlays';
import { renderScreenBoundary } from '../ui/ScreenBoundary';
import { showErrorToast } from '../ui/Toasts';
import { ReleaseNotifier } from './ReleaseNotifier';
import { SessionAlerts } from './SessionAlerts';

/** Applies only while signed in, so that an unattended device still locks after its session ends. */
function useKeepAwakeSetting(): void {
  const { displayStore, services } = useApplication();
  const keepAwake = useStore(displayStore, (settings) => settings.keepAwake);
  useEffect(() => {
    if (!keepAwake) return;
    services.display
      .setKeepAwake(true)
      .catch((error: unknown) => showErrorToast('The screen cannot be kept awake', error));
    return () => void services.display.setKeepAwake(false).catch(() => undefined);
  }, [keepAwake, services]);
}

function SessionNavigator(): ReactNode {
  const { data: agency } = useQuery(useRuntime().boardQueries.agency);
  const screenOptions = useStackOptions();
  useKeepAwakeSetting();
  useUploadFailureToasts();
  return (
    <AgencyContext value={createAgencyLookup(agency)}>
      <OverlayProvider overlay={<SessionAlerts />}>
        <Stack screenOptions={screenOptions} screenLayout={renderScreenBoundary}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </OverlayProvider>
    </AgencyContext>
  );
}

export function SessionLayout(): ReactNode {
  const runtime = useStore(useApplication().sessions.store, (state) => state.runtime);
  // The session can end one render before the navigator removes this layout.
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ReleaseNotifier>
          <SessionNavigator />
        </ReleaseNotifier>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
