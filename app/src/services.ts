import type { Clock } from '@grocery/core/catalog/day';
import type { Place } from '@grocery/core/catalog/store';
import { createContext, use } from 'react';
import type { Api } from './api/api';
import type { Monitor } from './device/monitor';
import type { Secrets, Share, Signal, Storage, Timers } from './device/ports';
import type { Push } from './device/push-port';

/** Everything outside the app's own code. An entry point or a test builds it and hands it in. */
export interface Services {
  api: Api;
  storage: Storage;
  secrets: Secrets;
  clock: Clock;
  timers: Timers;
  newId: () => string;
  /** Whether the device believes that it has a network. It can be wrong, so it is only a hint. */
  network: Signal;
  /** Whether the app is on screen. */
  foreground: Signal;
  /** Empties the device's caches of pictures. */
  forgetPictures: () => Promise<void>;
  monitor: Monitor;
  push: Push;
  /** Where the phone is. The answer is used on the phone, and never stored or sent. */
  locate: () => Promise<Place | 'denied' | 'unavailable'>;
  share: Share;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}
