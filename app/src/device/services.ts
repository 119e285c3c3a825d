import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { createHttpApi } from '../api/http';
import { locate } from './location';
import { createPush } from './push';
import { createMonitor } from './monitor';
import { forgetPictures } from './picture-cache';
import { createSecrets } from './secrets';
import { share } from './share';
import { foreground, network } from './signals';
import { createStorage } from './storage';
import { timers } from './timers';

/** The services that every entry point takes from the device. */
export function deviceServices(serverUrl: string) {
  return {
    api: createHttpApi({ serverUrl, fetch, timers }),
    storage: createStorage(),
    secrets: createSecrets(),
    clock: () => new Date(),
    timers,
    // A browser has no `randomUUID` on plain http.
    newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
    network,
    foreground,
    forgetPictures,
    monitor: createMonitor(process.env.EXPO_PUBLIC_SENTRY_DSN),
    push: createPush(),
    locate,
    share,
  };
}
