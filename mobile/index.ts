import { registerRootComponent } from 'expo';
import { createNetworkTransport } from '@/api/transport';
import { createAppRoot } from '@/components/Root/AppRoot';
import { createExpoServices } from '@/device/services';
import { routes } from './routes';

const services = createExpoServices();
const transport = createNetworkTransport();

registerRootComponent(createAppRoot({ services, transport, routes }));
