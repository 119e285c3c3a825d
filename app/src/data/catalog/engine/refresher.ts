import { dayIn } from '@grocery/core/catalog/day';
import { notifyManager, type QueryClient } from '@tanstack/react-query';
import type { Stop } from '../../../device/ports';
import type { Services } from '../../../services';
import { Observable } from '../../observable';
import type { LinkState } from '../../shopper/syncer';
import type { Downloader } from './downloader';
import type { Link } from './link';
import type { StoreList } from './store-list';
import { isRetrying, troubleOf, troublesOnScreen } from './trouble';

const checkEveryMs = 60_000;
const shortestGapMs = 3000;
const firstRetryMs = 1000;
const longestRetryMs = 15_000;

interface Parts extends Pick<Services, 'clock' | 'timers' | 'network' | 'foreground'> {
  /** How the link looks to the sync of her records. */
  syncLink: Observable<LinkState>;
  client: QueryClient;
  link: Link;
  list: StoreList;
  downloader: Downloader;
}

/** Fetches the store list now and then. That one call shows both an import and the server's return. */
export class Refresher {
  readonly state = new Observable<LinkState>('online');
  private running: AbortController | null = null;
  private next: { delayMs: number; stop: Stop } | null = null;
  private started = false;
  private onScreen = true;
  private retries = 0;
  private checkedAtMs = 0;
  private edition: string | undefined;

  constructor(private readonly parts: Parts) {}

  start(): Stop {
    const { client, link, list, downloader, network, foreground, syncLink } = this.parts;
    const stops = [
      link.down.subscribe(this.noteState),
      list.trouble.subscribe(this.noteState),
      // The cache also tells of queries that are made while React renders.
      client.getQueryCache().subscribe(notifyManager.batchCalls(this.noteState)),
      syncLink.subscribe(() => {
        if (syncLink.get() === 'offline') link.down.set(true);
        else if (link.down.get()) void this.check();
      }),
      network.subscribe(() => {
        // A download begun on a network that has gone would hang for minutes.
        if (link.down.get()) downloader.cancel();
        void this.check();
      }),
      foreground.subscribe((onScreen) => {
        this.onScreen = onScreen;
        if (onScreen) void this.check();
        else this.unschedule();
      }),
    ];
    this.started = true;
    void this.check();
    return () => {
      this.started = false;
      for (const stop of stops) stop();
      this.unschedule();
      this.running?.abort();
      downloader.cancel();
    };
  }

  /** Checks soon, but not at every one of a run of calls. */
  catchUp = (): void => {
    const sinceMs = this.parts.clock().getTime() - this.checkedAtMs;
    this.checkWithin(Math.max(0, shortestGapMs - Math.abs(sinceMs)));
  };

  /** Asks again for all that open screens show. On a hanging link it ends when the device takes over. */
  refresh = async (): Promise<void> => {
    const { client, link, downloader } = this.parts;
    downloader.endPauses();
    await link.withinPatience(this.check());
    await link.withinPatience(client.invalidateQueries());
  };

  /** Replaces a check under way, which may be hanging. */
  async check(): Promise<void> {
    if (!this.started) return;
    const { client, clock, link, list, downloader } = this.parts;
    this.unschedule();
    this.running?.abort();
    const { signal } = (this.running = new AbortController());
    const fetched = await list.fetch(signal);
    if (signal.aborted) return;
    this.running = null;
    this.checkedAtMs = clock().getTime();

    if (this.isNewEdition()) void client.invalidateQueries();
    else if (fetched && !link.down.get()) {
      void client.invalidateQueries(
        { predicate: (query) => troubleOf(query) !== null },
        { cancelRefetch: false },
      );
    }
    if (fetched) {
      void downloader.removeUnchosen();
      void downloader.update();
    }
    this.retries++;
    this.noteState();
    this.checkWithin(checkEveryMs);
  }

  /** Answers change with an import, and at each store's midnight. */
  private isNewEdition(): boolean {
    const now = this.parts.clock();
    const last = this.edition;
    this.edition = this.parts.list.stores
      .get()
      ?.map(({ id, revision, renewals, timeZone }) =>
        JSON.stringify([id, revision, renewals, dayIn(timeZone, now)]),
      )
      .join();
    return last !== undefined && last !== this.edition;
  }

  private readonly noteState = (): void => {
    const { client, link, list } = this.parts;
    const troubles = [list.trouble.get(), ...troublesOnScreen(client)];
    const offline = link.down.get() || troubles.includes('offline');
    const failing = troubles.includes('server') || troubles.includes('refused');
    if (offline || failing) this.state.set(offline ? 'offline' : 'server-error');
    else if (!isRetrying(client)) this.state.set('online');

    if (this.state.get() === 'online' && !troubles.some(Boolean)) this.retries = 0;
    else if (!this.running)
      this.checkWithin(Math.min(firstRetryMs * 2 ** this.retries, longestRetryMs));
  };

  private checkWithin(delayMs: number): void {
    if (!this.started || !this.onScreen || (this.next && this.next.delayMs <= delayMs)) return;
    this.unschedule();
    const stop = this.parts.timers.after(delayMs, () => {
      this.next = null;
      // On a slow link, a check that was always replaced would never end.
      if (!this.running) void this.check();
    });
    this.next = { delayMs, stop };
  }

  private unschedule(): void {
    this.next?.stop();
    this.next = null;
  }
}
