import { renewalsSchema } from '@grocery/core/browse/store-copy';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import type { Storage } from '../../../device/ports';
import { Observable } from '../../observable';

const key = 'catalog-ledger';

const entrySchema = z.object({
  /** The `storeCopyVersion` of the release that fetched the copy. */
  version: z.int(),
  revision: z.int(),
  /** The latest that the server gave for this revision. */
  renewals: renewalsSchema,
  /** When the server last said that this revision was its newest. */
  confirmedAtMs: z.number(),
});
const entriesSchema = z.record(z.string(), entrySchema.optional());
export type Entries = z.infer<typeof entriesSchema>;

function parse(text: string | null): Entries {
  try {
    return entriesSchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    return {};
  }
}

/** What is known of each store's copy without reading it. Browser tabs share it. */
export class CopyLedger {
  readonly entries = new Observable<Entries | undefined>(undefined);

  constructor(private readonly storage: Storage) {}

  async load(): Promise<Entries> {
    const entries = await this.storage.getItem(key).then(parse, () => this.entries.get() ?? {});
    this.show(entries);
    return entries;
  }

  /** Throws if storage refuses. */
  async change(change: (entries: Entries) => Entries): Promise<void> {
    let entries: Entries = {};
    await this.storage.update(key, (text) => {
      entries = change(parse(text));
      return Object.values(entries).some(Boolean) ? JSON.stringify(entries) : null;
    });
    this.show(entries);
  }

  remove(storeId: string): Promise<void> {
    return this.change((entries) => ({ ...entries, [storeId]: undefined }));
  }

  private show(entries: Entries): void {
    this.entries.set(replaceEqualDeep(this.entries.get(), entries));
  }
}
