import { dayIn, daysBetween, type Day } from '@grocery/core/catalog/day';
import { shelfPriceLifeDays } from '@grocery/core/catalog/offer';
import { and, count, eq, sql } from 'drizzle-orm';
import { offers, sources, stores } from '../catalog/tables';
import type { Database } from '../database/connect';

export interface SourceAge {
  store: string;
  source: string;
  offers: number;
  importedDaysAgo: number;
  changedDaysAgo: number;
  /** The last day on which shoppers see anything of it. */
  lastDay: Day | null;
  state: 'ok' | 'late' | 'frozen' | 'ended' | 'deactivated';
}

const weekDays = 7;

function stateOf(age: Omit<SourceAge, 'state'>, today: Day): SourceAge['state'] {
  if (!age.lastDay || age.lastDay < today) return 'ended';
  if (age.importedDaysAgo > weekDays) return 'late';
  return age.changedDaysAgo > shelfPriceLifeDays ? 'frozen' : 'ok';
}

export async function sourceAges(db: Database, now: Date): Promise<SourceAge[]> {
  const rows = await db
    .select({
      store: stores.name,
      source: sources.name,
      offers: count(offers.id),
      lastDay: sql<Day | null>`greatest(
        max(coalesce(${offers.validTo}, ${sources.currentUntil})) filter (where ${offers.id} is not null),
        (select max(valid_to) from flyers where source_id = ${sources.id}))`,
      active: stores.active,
      timeZone: stores.timeZone,
      importedAt: sources.importedAt,
      changedAt: sources.changedAt,
    })
    .from(sources)
    .innerJoin(stores, eq(stores.id, sources.storeId))
    .leftJoin(offers, and(eq(offers.storeId, stores.id), eq(offers.sourceId, sources.id)))
    .groupBy(stores.id, sources.id)
    .orderBy(sql`lower(${stores.name})`, sources.name);

  return rows.map(({ active, timeZone, importedAt, changedAt, ...row }) => {
    const today = dayIn(timeZone, now);
    const daysAgo = (then: Date) => daysBetween(dayIn(timeZone, then), today);
    const age = {
      ...row,
      importedDaysAgo: daysAgo(importedAt),
      changedDaysAgo: daysAgo(changedAt),
    };
    return { ...age, state: active ? stateOf(age, today) : 'deactivated' };
  });
}
