import type { Push } from './push-port';

export const unsupportedPush: Push = {
  nameChannel: () => Promise.resolve(),
  permission: () => Promise.resolve('unsupported'),
  ask: () => Promise.resolve('unsupported'),
  openSettings: () => Promise.resolve(),
  token: () => Promise.resolve(null),
  onTokenChange: () => () => undefined,
  unregisterDevice: () => Promise.resolve(),
  onArrive: () => () => undefined,
  onOpen: () => () => undefined,
};
