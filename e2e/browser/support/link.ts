import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { pipeline } from 'node:stream';
import { storedOnDevice } from './account';
import { expect, test as base } from './test';

const ignore = () => undefined;

/** A proxy on loopback. Unlike the browser's own offline switch, it holds for the service worker too. */
async function startLink(siteUrl) {
  const manners = {
    good(incoming, reply) {
      const { url, method, headers } = incoming;
      const onward = request(siteUrl + url, { method, headers, agent: false }, (answer) =>
        pipeline(answer, reply.writeHead(answer.statusCode, answer.headers), ignore),
      );
      pipeline(
        incoming,
        onward.on('error', () => reply.destroy()),
        ignore,
      );
    },
    cut: (incoming) => incoming.destroy(),
    hanging: ignore,
    failing: (_incoming, reply) => reply.writeHead(503).end(),
  };
  let manner = 'good';
  const proxy = createServer((incoming, reply) => manners[manner](incoming, reply));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** `good`, `cut`, `hanging` or `failing`. Requests that hang go on hanging. */
    set: (next) => void (manner = next),
    close: () => proxy.close().closeAllConnections(),
  };
}

/** The browser reaches the site over `link`, and may install the service worker. */
export const test = base.extend({
  serviceWorkers: 'allow',
  link: async ({ site }, provide) => {
    const link = await startLink(site.url);
    await provide(link);
    link.close();
  },
  baseURL: ({ link }, provide) => provide(link.url),
  airplaneMode: ({ link, context }, provide) =>
    provide((on) => {
      link.set(on ? 'cut' : 'good');
      return context.setOffline(on);
    }),
});

/** Screens behind the one in front hold banners too. */
export const banner = (page, text) =>
  page.getByRole('status').or(page.getByRole('alert')).filter({ hasText: text });

export const offlineBanner = (page) =>
  banner(page, /^Offline – prices from \d+ \w+,? (at )?\d+:\d\d$/);

/** Waits until the service worker has the app, and storage the copies of so many stores. */
export async function readyForOffline(page, storeCount) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 90_000 })
    .toBe('activated');
  await expect
    .poll(async () => (await storedOnDevice(page)).match(/confirmedAtMs/g)?.length)
    .toBe(storeCount);
}
