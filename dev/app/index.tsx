import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { createNetworkTransport } from '@/api/transport';
import { createAppRoot } from '@/components/Root/AppRoot';
import { createExpoServices, type DeviceServices } from '@/device/services';
import { routes } from '@/routes';
import { createBrowserServices } from './browserServices';
import { saveDevServer } from './saveDevServer';

const phoneServices: DeviceServices = { ...createExpoServices(), allowsPlainHttp: true };
const services = Platform.OS === 'web' ? createBrowserServices(phoneServices) : phoneServices;
const transport = createNetworkTransport();
const AppRoot = createAppRoot({ services, transport, routes });
const devServerSaved = saveDevServer(services, transport);

function DevRoot(): ReactNode {
  use(devServerSaved);
  return <AppRoot />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
