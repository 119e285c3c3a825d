import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { deviceServices } from '../src/device/services';
import { loggedPush } from './logged-push';
import { NotificationShade } from './NotificationShade';
import { serverUrl } from './server-url';

const device = deviceServices(serverUrl());
const phone = loggedPush(serverUrl(), device);
const services = { ...device, push: phone.push };

registerRootComponent(() => (
  <>
    <App services={services} />
    <NotificationShade phone={phone} />
  </>
));
