import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { pastPrices, replacedOffers, sources, stores, type UndoPoint } from '../catalog/tables';
import type { Database } from '../database/connect';
import { allColumns, columnList } from './publish/columns';
import { saveFlyers } from './publish/flyers';
import { refreshPriorLows } from './publish/history';
import { redoKinds } from './reclassify';
import { orRefusal, Refused } from './refusal';
import { lockKnownStore } from './stores/lock';
import { inTransaction, type Session } from './transaction';

type SourceRow = typeof sources.$inferSelect;

interface Undone {
  source: string;
  importedAt: Date;
}

async function restoreOffers(tx: Session, { id, storeId }: SourceRow, revision: number) {
  const inSource = sql`store_id = ${storeId} and source_id = ${id}`;
  await tx.execute(sql`
    with removed as (delete from offers where ${inSource} and revision = ${revision} returning product_id)
    insert into changes
    select product_id from removed union select product_id from replaced_offers where ${inSource}`);
  await tx.execute(sql`
    insert into offers (${columnList(allColumns)})
    select ${columnList(allColumns)} from replaced_offers where ${inSource}`);
  await tx
    .delete(pastPrices)
    .where(and(eq(pastPrices.sourceId, id), eq(pastPrices.revision, revision)));
}

async function restore(tx: Session, row: SourceRow, { revision, flyers, source }: UndoPoint) {
  await restoreOffers(tx, row, revision);
  await tx
    .delete(replacedOffers)
    .where(and(eq(replacedOffers.storeId, row.storeId), eq(replacedOffers.sourceId, row.id)));
  await saveFlyers(tx, row.id, flyers);
  if (!source) {
    await tx.delete(sources).where(eq(sources.id, row.id));
    return;
  }
  const times = { importedAt: new Date(source.importedAt), changedAt: new Date(source.changedAt) };
  await tx
    .update(sources)
    .set({ ...source, ...times, undo: null })
    .where(eq(sources.id, row.id));
}

async function undo(tx: Session, storeName: string, sourceName?: string): Promise<Undone[]> {
  const store = await lockKnownStore(tx, storeName);
  const isNamed = sourceName ? eq(sources.name, sourceName.trim().toLowerCase()) : undefined;
  const undoable = await tx
    .select()
    .from(sources)
    .where(and(eq(sources.storeId, store.id), isNotNull(sources.undo), isNamed))
    .orderBy(desc(sources.changedAt));
  const last = undoable.filter(
    ({ changedAt }) => changedAt.getTime() === undoable[0]?.changedAt.getTime(),
  );
  if (last.length === 0) {
    throw new Refused(
      'not-found',
      `${store.name}${sourceName ? ` (${sourceName})` : ''} has no import to undo.`,
    );
  }

  await tx.execute(sql`create temporary table changes (product_id uuid) on commit drop`);
  for (const source of last) if (source.undo) await restore(tx, source, source.undo);
  await tx.execute(sql`analyze changes`);
  await refreshPriorLows(tx, sql`select product_id from changes`);
  // The offers that came back may have their kinds from an earlier release.
  await redoKinds(tx, store);
  await tx
    .update(stores)
    .set({ revision: store.revision + 1 })
    .where(eq(stores.id, store.id));
  return last.map(({ name, changedAt }) => ({ source: name, importedAt: changedAt }));
}

/** Takes back the last import that changed a source or, with none named, that changed the store. */
export function undoImport(
  db: Database,
  store: string,
  source?: string,
): Promise<Undone[] | Refused> {
  return orRefusal(inTransaction(db, (tx) => undo(tx, store, source)));
}
