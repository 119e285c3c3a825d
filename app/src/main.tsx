import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepShellOffline } from './device/offline-shell';
import { deviceServices } from './device/services';

// The web app is served by its own server, so only phone builds need the setting.
const services = deviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

registerRootComponent(() => <App services={services} />);
keepShellOffline();
