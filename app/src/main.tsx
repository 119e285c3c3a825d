import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepShellOffline } from './device/offline-shell';
import { resolveServerUrl } from './device/server-url';
import { deviceServices } from './device/services';

const services = deviceServices(resolveServerUrl(process.env.EXPO_PUBLIC_SERVER_URL));

registerRootComponent(() => <App services={services} />);
keepShellOffline();
