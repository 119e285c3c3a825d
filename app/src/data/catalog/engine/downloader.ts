import { storeCopyVersion } from '@grocery/core/browse/store-copy';
import type { ListedStore } from '@grocery/core/wire/catalog';
import { fail, failedAs, succeed, type Result } from '../../../api/result';
import { takeTurns } from '../../../device/turns';
import type { Services } from '../../../services';
import { Observable } from '../../observable';
import type { Shopper } from '../../shopper/shopper';
import { copyGroup, type Copies } from './copies';
import type { CopyLedger, Entries } from './copy-ledger';
import type { Disk } from './disk';
import type { StoreList } from './store-list';

/** A copy that arrives and cannot be kept costs her data, so it is asked for less and less often. */
const firstPauseMs = 5000;
const longestPauseMs = 3_600_000;

interface Parts extends Pick<Services, 'api' | 'clock'> {
  authorised: Shopper['session']['authorised'];
  chosenIds: () => readonly string[];
  disk: Disk;
  ledger: CopyLedger;
  list: StoreList;
  copies: Copies;
}

/** Keeps a copy of each chosen store on the device, and of no other. */
export class Downloader {
  readonly storageFailed = new Observable(false);
  private readonly inTurn = takeTurns();
  private readonly setbacks = new Map<
    string,
    { pauseMs: number; atMs: number; result: Result<null> }
  >();
  private running = new AbortController();

  constructor(private readonly parts: Parts) {}

  /** Call it with a store list just fetched, which is taken to be the server's word as of now. */
  update(): Promise<void> {
    const { list, clock, chosenIds } = this.parts;
    const listedAtMs = clock().getTime();
    return this.attempt(async (signal) => {
      if (chosenIds().length === 0) return;
      const stores = list.among(chosenIds());
      let refused = !(await list.keep());
      for (const { id } of await this.confirm(stores, listedAtMs, signal)) {
        if (signal.aborted) return;
        if (
          chosenIds().includes(id) &&
          failedAs(await this.fetchUnlessPaused(id, signal), 'storage')
        )
          refused = true;
      }
      this.storageFailed.set(refused);
    });
  }

  /** Needs no network. A store that the server no longer lists counts as not chosen. */
  removeUnchosen(): Promise<void> {
    const { disk, ledger, list, copies, chosenIds } = this.parts;
    return this.attempt(async () => {
      const wanted = list.stores.get() ? list.among(chosenIds()).map(({ id }) => id) : chosenIds();
      const start = copyGroup('');
      for (const group of await disk.groups()) {
        const storeId = group.slice(start.length);
        if (!group.startsWith(start) || wanted.includes(storeId)) continue;
        await disk.remove(group);
        copies.close(storeId);
        await ledger.remove(storeId);
      }
    });
  }

  /** Ends the work under way, which then writes nothing more. */
  cancel(): void {
    this.running.abort();
    this.running = new AbortController();
  }

  endPauses(): void {
    this.setbacks.clear();
  }

  /** Takes the renewals of the copies that are up to date, and gives the other stores. */
  private async confirm(stores: ListedStore[], confirmedAtMs: number, signal: AbortSignal) {
    const { disk, ledger } = this.parts;
    const groups = await disk.groups();
    if (signal.aborted) return [];
    const confirmed: Entries = {};
    await ledger.change((entries) => {
      for (const { id, revision, renewals } of stores) {
        const entry = entries[id];
        const isCurrent = entry?.revision === revision && entry.version === storeCopyVersion;
        if (isCurrent && groups.includes(copyGroup(id))) {
          confirmed[id] = { ...entry, renewals, confirmedAtMs };
        }
      }
      return { ...entries, ...confirmed };
    });
    return stores.filter(({ id }) => !confirmed[id]);
  }

  private async fetchUnlessPaused(storeId: string, signal: AbortSignal): Promise<Result<null>> {
    const atMs = this.parts.clock().getTime();
    const last = this.setbacks.get(storeId);
    if (last && atMs < last.atMs + last.pauseMs) return last.result;
    const result = await this.fetch(storeId, signal);
    if (result.ok) this.setbacks.delete(storeId);
    else if (!failedAs(result, 'offline') && !signal.aborted) {
      const pauseMs = last ? Math.min(last.pauseMs * 2, longestPauseMs) : firstPauseMs;
      this.setbacks.set(storeId, { pauseMs, atMs, result });
    }
    return result;
  }

  private async fetch(storeId: string, signal: AbortSignal): Promise<Result<null>> {
    const { api, authorised, clock, disk, ledger, copies } = this.parts;
    const confirmedAtMs = clock().getTime();
    const copy = await authorised((token) => api.storeCopy(token, storeId, { signal }));
    if (!copy.ok) return copy;
    const flyers = await authorised((token) =>
      api.flyers(token, { storeIds: [storeId] }, { signal }),
    );
    if (!flyers.ok) return flyers;
    if (signal.aborted) return fail('cancelled');

    const { text, revision, renewals } = copy.value;
    const texts = { copy: text, flyers: JSON.stringify(flyers.value) };
    if (!(await disk.write(copyGroup(storeId), texts))) return fail('storage');
    copies.close(storeId);
    if (this.running.signal !== signal) return fail('cancelled');
    const entry = { version: storeCopyVersion, revision, renewals, confirmedAtMs };
    await ledger.change((entries) => ({ ...entries, [storeId]: entry }));
    return succeed(null);
  }

  private attempt(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = this.running;
    return this.inTurn(async () => {
      if (!signal.aborted) await task(signal).catch(() => this.storageFailed.set(true));
    });
  }
}
