import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { pictureCacheName } from '../src/device/picture-cache-name';

/** Writes sw.js, which keeps the built app in `folder` for use with no network. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const integrityOf = (url: string) =>
    `sha256-${hash('sha256', readFileSync(join(folder, url)), 'base64')}`;
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,

    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces a default that leaves out node_modules, the folder in which Expo puts the fonts.
    globIgnores: ['metadata.json', '**/monitor-sentry-*.js'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // While two releases are being served, a worker must not install a mix of their files.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(entry.url) })),
      }),
    ],
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?|$)/],
    // An open page holds all of its code, so it runs on. Its next load is the new release.
    skipWaiting: true,
    clientsClaim: true,

    runtimeCaching: [
      {
        urlPattern: /\/pictures\//,
        handler: 'CacheFirst',
        options: {
          cacheName: pictureCacheName,
          // Signing out can empty this cache, but not the browser's own.
          fetchOptions: { cache: 'no-store' },
          // Nor could it empty the list of addresses that Workbox's `expiration` keeps.
          plugins: [
            {
              cacheDidUpdate: async ({ cacheName }) => {
                const maxPictures = 1000;
                const cache = await caches.open(cacheName);
                for (const old of (await cache.keys()).slice(0, -maxPictures))
                  await cache.delete(old);
              },
            },
          ],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
