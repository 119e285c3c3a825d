import { searchTokens } from '@grocery/core/matching/search';
import { eq, sql } from 'drizzle-orm';
import { aStore } from '../../../core/test/support/offers';
import { searchVector } from '../../src/catalog/search-words';
import { offers as offersTable, sources, stores } from '../../src/catalog/tables';

/** Puts exactly these offers in a store. One whose `validTo` is null is a shelf price. */
export async function stock(db, storeId, offers) {
  const [{ searchKey, revision }] = await db
    .update(stores)
    .set({ revision: sql`revision + 1` })
    .where(eq(stores.id, storeId))
    .returning();
  await db.delete(offersTable).where(eq(offersTable.storeId, storeId));
  if (offers.length === 0) return;
  await db.insert(offersTable).values(
    offers.map((offer) => ({
      ...offer,
      storeId,
      sourceId: storeId,
      feedThemes: [],
      revision,
      changedRevision: revision,
      changedAt: new Date(0),
      sizeValue: offer.size?.value,
      sizeMeasure: offer.size?.measure,
      pricedPerValue: offer.pricedPer?.value,
      pricedPerMeasure: offer.pricedPer?.measure,
      search: searchVector(searchKey, searchTokens(offer)),
    })),
  );
}

/** A new store with one source, which shares its id. */
export async function addStore(db, offers = [], { currentUntil = '2027-03-23', ...fields } = {}) {
  const store = aStore(fields);
  store.name = fields.name ?? `Store ${store.id}`;
  await db.insert(stores).values({ ...store, classifierVersion: '' });
  await db.insert(sources).values({
    id: store.id,
    storeId: store.id,
    name: 'shelf',
    importedAt: new Date(),
    changedAt: new Date(),
    currentUntil,
  });
  await stock(db, store.id, offers);
  return store;
}
