import { registerRootComponent } from 'expo';
import { createNetworkTransport } from '@/api/transport';
import { AppRoot } from '@/components/Root/AppRoot';
import { createExpoServices } from '@/device/services';
import { routes } from './routes';

const services = createExpoServices();
const transport = createNetworkTransport();

registerRootComponent(() => <AppRoot services={services} transport={transport} routes={routes} />);
