import type { When } from '@grocery/core/browse/store-index';
import { dayIn } from '@grocery/core/catalog/day';
import type { Flyer } from '@grocery/core/catalog/flyer';
import { and, eq, gte, or, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { StoreState } from './stores';
import { flyerPages, flyers, stores } from './tables';

async function readFlyers(db: Database, where: SQL | undefined): Promise<Flyer[]> {
  const rows = await db
    .select({ flyer: flyers, page: flyerPages })
    .from(flyers)
    .innerJoin(flyerPages, eq(flyerPages.flyerId, flyers.id))
    .innerJoin(stores, eq(stores.id, flyers.storeId))
    .where(and(where, eq(stores.active, true)))
    .orderBy(stores.name, flyers.validFrom, flyers.id, flyerPages.index);
  const found = new Map<string, Flyer>();
  for (const { flyer, page } of rows) {
    const known = found.get(flyer.id);
    if (known) known.pages.push(page);
    else found.set(flyer.id, { ...flyer, pages: [page] });
  }
  return [...found.values()];
}

/** The current and coming flyers, by their store's name and then by their first day. */
export async function listFlyers(
  db: Database,
  states: StoreState[],
  { now, day }: When,
): Promise<Flyer[]> {
  const notEnded = states.map(({ id, timeZone }) =>
    and(eq(flyers.storeId, id), gte(flyers.validTo, day ?? dayIn(timeZone, now))),
  );
  return states.length > 0 ? readFlyers(db, or(...notEnded)) : [];
}

export async function findFlyer(db: Database, id: string): Promise<Flyer | undefined> {
  const [flyer] = await readFlyers(db, eq(flyers.id, id));
  return flyer;
}
