import { renewalsSchema } from '@grocery/core/browse/store-copy';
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
    this.entries.set(entries);
    return entries;
  }

  /** Throws if storage refuses. */
  async change(change: (entries: Entries) => Entries): Promise<void> {
    let entries: Entries = {};
    await this.storage.update(key, (text) => JSON.stringify((entries = change(parse(text)))));
    this.entries.set(entries);
  }
}
