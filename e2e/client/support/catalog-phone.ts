import { QueryObserver } from '@tanstack/query-core';
import { onTestFinished, vi } from 'vitest';
import { createCatalog } from '../../../app/src/data/catalog/catalog';
import { createTestServer } from '../../../server/test/support/server';
import { openPhone } from './phone';
import { publishTown } from './town';

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 10 });

/** A phone with the app's real catalogue too. `touched` lists each key that it reads or sets. */
export async function openCatalogPhone(server, options = {}) {
  const phone = await openPhone(server, options);
  const { storage, secrets, close } = phone;
  const catalog = createCatalog(
    {
      ...phone,
      clock: server.clock,
      forgetPictures: async () => void (phone.picturesForgotten = true),
      storage: {
        ...storage,
        getItem(key) {
          phone.touched.push(key);
          return storage.getItem(key);
        },
        async setItem(key, value) {
          phone.touched.push(key);
          if (phone.noRoomForCopies) throw new Error('The write failed.');
          await storage.setItem(key, value);
        },
      },
    },
    phone,
  );

  Object.assign(phone, {
    catalog,
    touched: [],
    /** Asks as a screen would, given a function that makes a query's options. */
    ask: (query, ...args) => catalog.client.query({ ...query(catalog, ...args), staleTime: 0 }),
    /** Keeps a query open as a screen does. Gives a function that reads its answer. */
    show(query, ...args) {
      const observer = new QueryObserver(catalog.client, query(catalog, ...args));
      onTestFinished(observer.subscribe(() => undefined));
      return () => observer.getCurrentResult().data;
    },
    /** Checks the store list, and waits for the downloads, behind which this removal queues. */
    async settle() {
      await catalog.refresher.check();
      await catalog.downloader.removeUnchosen();
    },
    async choose(storeIds) {
      phone.changeProfile({ storeIds });
      await phone.sync();
      await phone.settle();
    },
    close() {
      stop();
      close();
    },
    restart(link = phone.link) {
      phone.close();
      return openCatalogPhone(server, { storage, secrets, link });
    },
  });
  const stop = catalog.start();
  onTestFinished(phone.close);
  return phone;
}

/** A server with three stores, and a phone that has chosen two of them and holds their copies. */
export async function phoneInTown() {
  const server = await createTestServer();
  const requests = vi.spyOn(server.app, 'inject');
  onTestFinished(async () => {
    // Background fetches would otherwise meet a closed database, and be logged as faults.
    await Promise.all(requests.mock.results.map(({ value }) => value));
    await server.close();
  });
  const { storeIds: byName, offerIds } = await publishTown(server);
  const storeIds = [byName['Corner Market'], byName['Harbour Foods']];
  const phone = await openCatalogPhone(server);
  await phone.choose(storeIds);
  const items = ['milk', 'butter', 'coffee'].map((term) => ({ term, quantity: 1 }));
  const trip = { storeIds, items, cardStoreIds: [], locale: 'en' };
  return { server, phone, storeIds, otherStoreId: byName['Uptown Grocer'], offerIds, trip };
}
