import { QueryClient } from '@tanstack/react-query';
import type { Stop } from '../../device/ports';
import type { Services } from '../../services';
import type { Shopper } from '../shopper/shopper';
import { Copies } from './engine/copies';
import { CopyLedger } from './engine/copy-ledger';
import { Disk } from './engine/disk';
import { Downloader } from './engine/downloader';
import { Link, Unanswered } from './engine/link';
import { Refresher } from './engine/refresher';
import { SeenOffers } from './engine/seen-offers';
import { StoreList } from './engine/store-list';
import { troubleOf } from './engine/trouble';

const freshForMs = 300_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The device answers too, so no query waits for a network.
        networkMode: 'always',
        // The refresher knows when an answer is out of date and when the server is back.
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: (query) => (troubleOf(query) ? 0 : freshForMs),
        throwOnError: (error) => !(error instanceof Unanswered),
      },
    },
  });
}

/** Wires up the catalogue for one shopper. Nothing is read or fetched before `start`. */
export function createCatalog(services: Services, shopper: Shopper) {
  const { api, clock, storage, timers } = services;
  const { authorised } = shopper.session;
  const { records } = shopper.store;
  const { document } = shopper.file;
  const chosenIds = () => records.get().profile.storeIds;

  const client = createQueryClient();
  const link = new Link(timers, authorised);
  const disk = new Disk(storage);
  const ledger = new CopyLedger(storage);
  const list = new StoreList(api, link, disk);
  const copies = new Copies(disk, ledger, list);
  const downloader = new Downloader({
    api,
    clock,
    authorised,
    chosenIds,
    disk,
    ledger,
    list,
    copies,
  });
  const syncLink = shopper.syncer.link;
  const refresher = new Refresher({ ...services, syncLink, client, link, list, downloader });

  function start(): Stop {
    const { deviceId } = document.get();
    let chosen = chosenIds().join();
    const stops = [
      refresher.start(),
      records.subscribe(() => {
        if (chosen === chosenIds().join() || document.get().deviceId !== deviceId) return;
        chosen = chosenIds().join();
        void downloader.removeUnchosen();
        void refresher.check();
      }),
      // Signing out empties storage next, and no download may land after that.
      document.subscribe(() => {
        if (document.get().deviceId === deviceId) return;
        stop();
        void services.forgetPictures();
      }),
    ];
    const stop = () => stops.forEach((each) => each());
    void ledger.load();
    return stop;
  }

  const seen = new SeenOffers();
  return { api, clock, client, link, list, ledger, copies, downloader, refresher, seen, start };
}

export type Catalog = ReturnType<typeof createCatalog>;
