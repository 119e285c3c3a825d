import { setTimeout as sleep } from 'node:timers/promises';
import type { Routes } from '../http/routes';
import type { Catalog } from './catalog';

const pollIntervalMs = 1000;
/** A load blocks the event loop, so it starts only after this long without a request. */
const minIdleMs = 1000;

/** Loads new and changed stores between requests, so that few requests wait for a load. */
export function preloadWhenIdle(app: Routes, catalog: Catalog): void {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  let lastRequestMs = -Infinity;

  async function runPreloadLoop(): Promise<void> {
    while (!signal.aborted) {
      const isIdle = performance.now() - lastRequestMs >= minIdleMs;
      // A request that needs the store repeats a failed load, and reports its error.
      const hasLoaded = isIdle && (await catalog.preloadNextStore().catch(() => false));
      if (!hasLoaded) await sleep(pollIntervalMs, undefined, { ref: false });
    }
  }

  app.addHook('onResponse', (_request, _reply, done) => {
    lastRequestMs = performance.now();
    done();
  });
  app.addHook('onListen', (done) => {
    void runPreloadLoop();
    done();
  });
  app.addHook('preClose', (done) => {
    shutdown.abort();
    done();
  });
}
