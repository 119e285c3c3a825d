import type { Flyer } from '@grocery/core/catalog/flyer';
import { eq, getTableColumns } from 'drizzle-orm';
import { flyerPages, flyers } from '../../catalog/tables';
import type { Session } from '../transaction';
import { replacedPeriods } from './coverage';

export async function loadFlyers(tx: Session, sourceId: string): Promise<Flyer[]> {
  const { sourceId: source, ...flyerColumns } = getTableColumns(flyers);
  const { flyerId, ...pageColumns } = getTableColumns(flyerPages);
  const loaded: Flyer[] = [];
  for (const flyer of await tx.select(flyerColumns).from(flyers).where(eq(source, sourceId))) {
    const pages = await tx
      .select(pageColumns)
      .from(flyerPages)
      .where(eq(flyerId, flyer.id))
      .orderBy(flyerPages.index);
    loaded.push({ ...flyer, pages });
  }
  return loaded;
}

/** Makes these the source's only flyers. */
export async function saveFlyers(tx: Session, sourceId: string, all: Flyer[]): Promise<void> {
  await tx.delete(flyers).where(eq(flyers.sourceId, sourceId));
  for (const { pages, ...flyer } of all) {
    await tx.insert(flyers).values({ ...flyer, sourceId });
    await tx.insert(flyerPages).values(pages.map((page) => ({ ...page, flyerId: flyer.id })));
  }
}

/** The published flyers whose place the incoming ones take. */
export function replacedFlyers(published: Flyer[], incoming: Flyer[]): Flyer[] {
  const replaced = replacedPeriods([
    ...published.map((flyer) => ({ ...flyer, incoming: 0, published: 1 })),
    ...incoming.map((flyer) => ({ ...flyer, incoming: 1, published: 0 })),
  ]);
  return published.filter(({ id }) => [...replaced, ...incoming].some((other) => other.id === id));
}

export function withoutHotspotsOf(offerIds: ReadonlySet<string>, flyer: Flyer): Flyer {
  const pages = flyer.pages.map((page) => ({
    ...page,
    hotspots: page.hotspots.filter(({ offerId }) => !offerIds.has(offerId)),
  }));
  return { ...flyer, pages };
}
