import { setTimeout } from 'node:timers/promises';
import { classifierVersion } from '@grocery/core/matching/classify';
import { eq, ne, sql } from 'drizzle-orm';
import { stores } from '../catalog/tables';
import type { Database } from '../database/connect';
import { computeLexiconColumns } from './rows/kinds';
import { lockStore, tryLockStore, type StoreRow } from './stores/lock';
import { inTransaction, type Session } from './transaction';

type Described = Parameters<typeof computeLexiconColumns>[0] &
  Record<string, unknown> & { id: string };

/** Works out a locked store's kinds and search words anew. Tells whether any offer changed. */
export async function redoKinds(tx: Session, store: StoreRow): Promise<boolean> {
  await tx.execute(sql`
    declare described cursor for
    select id, name, brand, keywords, feed_category as category, feed_themes as themes,
      case when size_value is not null
        then json_build_object('value', size_value, 'measure', size_measure) end as size,
      case when priced_per_value is not null
        then json_build_object('value', priced_per_value, 'measure', priced_per_measure)
      end as "pricedPer"
    from offers where store_id = ${store.id}`);
  let changed = 0;
  for (;;) {
    // Small batches, since a server does this between requests.
    const { rows } = await tx.execute<Described>(sql`fetch 500 from described`);
    if (rows.length === 0) break;
    const redone = rows.map((row) => ({ id: row.id, ...computeLexiconColumns(row, store) }));
    const { rowCount } = await tx.execute(sql`
      update offers o
      set kinds = n.kinds, category = n.category, themes = n.themes, search = n.search
      from json_to_recordset(${JSON.stringify(redone)})
        as n(id uuid, kinds text[], category text, themes text[], search tsvector)
      where o.id = n.id
        and (o.kinds, o.category, o.themes, o.search) <> (n.kinds, n.category, n.themes, n.search)`);
    changed += rowCount ?? 0;
  }
  await tx.execute(sql`close described`);
  return changed > 0;
}

/** Redoes a locked store's kinds if another lexicon made them. Gives the store as it then is. */
export async function reclassifyStore(tx: Session, store: StoreRow): Promise<StoreRow> {
  if (store.classifierVersion === classifierVersion()) return store;
  const hasChanged = await redoKinds(tx, store);
  const after = {
    classifierVersion: classifierVersion(),
    revision: store.revision + Number(hasChanged),
  };
  await tx.update(stores).set(after).where(eq(stores.id, store.id));
  return { ...store, ...after };
}

const retryMs = 1000;

/** Brings every store up to this release's lexicon. Instances that start together share the work. */
export async function reclassifyStores(db: Database, signal?: AbortSignal): Promise<void> {
  const queue = await db
    .select({ name: stores.name })
    .from(stores)
    .where(ne(stores.classifierVersion, classifierVersion()));
  for (let next = queue.shift(); next && !signal?.aborted; next = queue.shift()) {
    const { name } = next;
    const isBusy = await inTransaction(db, async (tx) => {
      if (!(await tryLockStore(tx, name))) return true;
      const store = await lockStore(tx, name);
      if (store) await reclassifyStore(tx, store);
      return false;
    });
    if (!isBusy) continue;
    queue.push(next);
    await setTimeout(retryMs);
  }
}
