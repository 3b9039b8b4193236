import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { QueryClientProvider, useQuery, type QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { loadApplication } from '@/api/application';
import { ApplicationContext } from '@/api/context';
import { createQueryClient } from '@/api/queryClient';
import type { Transport } from '@/api/transport';
import type { DeviceServices } from '@/device/services';
import { ErrorState } from '../ui/EmptyState';
import { useRootStyles } from './styles';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  PlayfairDisplay_700Bold,
};

// expo-splash-screen requires this call at module scope: inside a component it can come too late.
void SplashScreen.preventAutoHideAsync();

interface AppRootOptions {
  services: DeviceServices;
  transport: Transport;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

interface AppRootProps extends AppRootOptions {
  /** Serves launch and the signed-out screens. Each session has a query client of its own. */
  queryClient: QueryClient;
}

function AppRoot({ services, transport, routes, queryClient }: AppRootProps): ReactNode {
  const styles = useRootStyles();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const launch = useQuery(
    {
      queryKey: ['application'],
      queryFn: () => loadApplication(services, transport),
      staleTime: Infinity,
      gcTime: Infinity,
    },
    queryClient,
  );
  const isReady = !launch.isPending && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!launch.data) {
    return (
      <View style={styles.launchFailure}>
        <ErrorState
          title="Watchlamp could not open its storage"
          error={launch.error}
          onRetry={() => void launch.refetch()}
        />
      </View>
    );
  }
  return (
    <QueryClientProvider client={queryClient}>
      <ApplicationContext value={launch.data}>
        <ExpoRoot context={routes} />
      </ApplicationContext>
    </QueryClientProvider>
  );
}

/**
 * Android remounts the root when it recreates its activity. The application outlives the root, so
 * that one session never has two runtimes.
 */
export function createAppRoot(options: AppRootOptions): () => ReactNode {
  const queryClient = createQueryClient();
  return function MountedAppRoot() {
    return <AppRoot {...options} queryClient={queryClient} />;
  };
}
