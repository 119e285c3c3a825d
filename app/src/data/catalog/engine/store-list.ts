import { storesReplySchema, type ListedStore } from '@grocery/core/wire/catalog';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Api } from '../../../api/api';
import type { Failure } from '../../../api/result';
import { Observable } from '../../observable';
import type { Disk } from './disk';
import type { Link } from './link';

const group = 'stores';

/** Every store, as last heard. Its revisions tell the rest of the catalogue when to fetch again. */
export class StoreList {
  readonly stores = new Observable<ListedStore[] | undefined>(undefined);
  /** Why the last fetch failed. */
  readonly trouble = new Observable<Failure['kind'] | null>(null);
  private restoring: Promise<void> | undefined;
  private onDisk: ListedStore[] | undefined;

  constructor(
    private readonly api: Api,
    private readonly link: Link,
    private readonly disk: Disk,
  ) {}

  restore(): Promise<void> {
    return (this.restoring ??= this.disk.read(group, group, storesReplySchema).then((kept) => {
      this.onDisk = kept?.stores;
      this.stores.set(this.stores.get() ?? this.onDisk);
    }));
  }

  async fetch(signal: AbortSignal): Promise<boolean> {
    const [reply] = await Promise.all([this.link.call(this.api.stores, signal), this.restore()]);
    if (signal.aborted) return false;
    if (reply.ok) this.stores.set(replaceEqualDeep(this.stores.get(), reply.value.stores));
    this.trouble.set(reply.ok ? null : reply.failure.kind);
    return reply.ok;
  }

  /** False if storage refused. */
  async keep(): Promise<boolean> {
    const stores = this.stores.get();
    if (stores === this.onDisk) return true;
    const written = await this.disk.write(group, { [group]: JSON.stringify({ stores }) });
    if (written) this.onDisk = stores;
    return written;
  }

  /** Those that are still listed, by name. */
  among(storeIds: readonly string[]): ListedStore[] {
    return this.stores.get()?.filter(({ id }) => storeIds.includes(id)) ?? [];
  }
}
