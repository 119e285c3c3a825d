import { randomUUID } from 'node:crypto';
import { createMonitor } from '../../src/device/monitor';
import { timers } from '../../src/device/timers';
import { manualSignal } from './manual-signal';
import { memoryPush } from './memory-push';
import { memoryStorage } from './memory-storage';

/** Keeps in `shared` what was handed to the share sheet. */
function memoryShare() {
  const shared = [];
  return {
    shared,
    async text(text) {
      shared.push(text);
      return 'offered';
    },
    json: async (_fileName, json) => void shared.push(json),
  };
}

/** A phone's `Services`, less the `Api` and the clock. */
export function memoryServices() {
  return {
    storage: memoryStorage(),
    secrets: memoryStorage(),
    timers,
    newId: randomUUID,
    network: manualSignal(),
    foreground: manualSignal(),
    forgetPictures: async () => undefined,
    monitor: createMonitor(undefined),
    push: memoryPush(),
    locate: async () => 'denied',
    share: memoryShare(),
  };
}
