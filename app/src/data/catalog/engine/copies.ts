import { flyersOf } from '@grocery/core/browse/flyers';
import { StoreIndex } from '@grocery/core/browse/store-index';
import type { Flyer } from '@grocery/core/catalog/flyer';
import { copyReplySchema, flyersReplySchema, type ListedStore } from '@grocery/core/wire/catalog';
import type { CopyLedger, Entries } from './copy-ledger';
import type { Disk } from './disk';
import type { StoreList } from './store-list';

export const copyGroup = (storeId: string) => `store.${storeId}`;

interface Opened {
  /** The ledger's revision when the copy was opened. */
  revision: number;
  copy: Promise<{ revision: number; index: StoreIndex } | undefined>;
}

/** Reads the stores' copies on the device. One is parsed when a question first needs it. */
export class Copies {
  private readonly opened = new Map<string, Opened>();

  constructor(
    private readonly disk: Disk,
    private readonly ledger: CopyLedger,
    private readonly list: StoreList,
  ) {}

  /** Runs `ask` on the copies that there are of some stores, or of all. Undefined if there is none. */
  async ask<Value>(
    storeIds: readonly string[] | undefined,
    ask: (indexes: StoreIndex[]) => Value,
  ): Promise<Value | undefined> {
    const { stores, entries } = await this.held(storeIds);
    const opened = await Promise.all(stores.map((store) => this.indexOf(store, entries)));
    const indexes = opened.filter((index) => index !== undefined);
    return indexes.length > 0 ? ask(indexes) : undefined;
  }

  async flyers(storeIds: readonly string[] | undefined, now: Date): Promise<Flyer[] | undefined> {
    const { stores } = await this.held(storeIds);
    const kept = await Promise.all(
      stores.map(({ id }) => this.disk.read(copyGroup(id), 'flyers', flyersReplySchema)),
    );
    const flyers = kept.flatMap((reply) => reply?.flyers ?? []);
    return kept.some(Boolean) ? flyersOf(stores, flyers, now) : undefined;
  }

  /** Lets go of a copy that has been replaced or removed. */
  close(storeId: string): void {
    this.opened.delete(storeId);
  }

  private async held(storeIds: readonly string[] | undefined) {
    const [entries] = await Promise.all([this.ledger.load(), this.list.restore()]);
    const stores = this.list.among(storeIds ?? Object.keys(entries));
    return { entries, stores: stores.filter(({ id }) => entries[id]) };
  }

  private async indexOf(store: ListedStore, entries: Entries): Promise<StoreIndex | undefined> {
    const entry = entries[store.id];
    if (!entry) return undefined;
    let opened = this.opened.get(store.id);
    if (opened?.revision !== entry.revision) {
      opened = { revision: entry.revision, copy: this.open(store) };
      this.opened.set(store.id, opened);
    }
    const copy = await opened.copy;
    // Another tab may have stored a later copy and not yet entered it.
    if (copy && copy.revision >= entry.revision) {
      if (copy.revision === entry.revision) copy.index.renew(entry.renewals);
      return copy.index;
    }
    // Without its entry, a damaged copy is named as missing and fetched again.
    this.close(store.id);
    await this.ledger.remove(store.id).catch(() => undefined);
    return undefined;
  }

  private async open(store: ListedStore): Opened['copy'] {
    const kept = await this.disk.read(copyGroup(store.id), 'copy', copyReplySchema);
    return (
      kept && { revision: kept.revision, index: new StoreIndex(store, kept.copy, kept.renewals) }
    );
  }
}
