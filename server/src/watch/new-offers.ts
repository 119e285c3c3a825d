import { addDays, type Day } from '@grocery/core/catalog/day';
import type { Offer } from '@grocery/core/catalog/offer';
import { improvesOn } from '@grocery/core/watch/price';
import { sql, type SQL } from 'drizzle-orm';
import { readOffers } from '../catalog/offers';
import type { Transaction } from '../database/connect';
import { forerunnersAmong, renewalGapDays, type Change, type Version } from './forerunners';
import { endOfDay, startOfDay } from './store-time';
import type { WatchedStore } from './stores';
import type { Mark } from './tables';

export interface Span {
  from: Mark;
  to: Mark;
}

export interface NewOffer {
  offer: Offer;
  /** When shoppers could first see it at this price. */
  appearedMs: number;
  /** For a dated offer that ends within a year. */
  endsAt?: string;
  /** An import brought it, rather than the start of its first day. */
  isImported: boolean;
  isNews: { withCard: boolean; withoutCard: boolean };
}

const changeColumns = sql`, product_id as "productId", previous_price as "previousPrice",
  changed_revision as "changedRevision",
  round(date_part('epoch', offers.changed_at) * 1000) as "changedMs",
  round(date_part('epoch', sources.changed_at) * 1000) as "sourceChangedMs"`;

const ranBetween = (first: Day, last: Day) =>
  sql`valid_from <= ${last} and coalesce(valid_to, current_until) >= ${first}`;

/** The offers that began or changed within a span and run at its end, less those that only renew one. */
export async function readNewOffers(
  tx: Transaction,
  store: WatchedStore,
  { from, to }: Span,
): Promise<NewOffer[]> {
  async function read(table: 'offers' | 'replaced_offers', where: SQL) {
    const inStore = sql`offers.store_id = ${store.id} and changed_revision <= ${to.revision}`;
    const rows = await readOffers<Change & { sourceChangedMs: number }>(
      tx,
      sql`${inStore} and ${where}`,
      { table, more: changeColumns },
    );
    return rows.map((offer): Version => ({
      offer,
      appearedMs: Math.max(offer.changedMs, startOfDay(store.timeZone, offer.validFrom).getTime()),
      replacedMs: table === 'offers' ? Infinity : offer.sourceChangedMs,
    }));
  }

  const isFresh = sql`${ranBetween(to.day, to.day)}
    and (changed_revision > ${from.revision} or valid_from > ${from.day})`;
  const fresh = await read('offers', isFresh);
  if (fresh.length === 0) return [];

  const all = (field: 'id' | 'productId' | 'name') =>
    sql.param(fresh.map(({ offer }) => offer[field]));
  const isRelated = sql`${ranBetween(addDays(from.day, -2 * renewalGapDays), to.day)}
    and (offers.id = any(${all('id')}) or product_id = any(${all('productId')}) or offers.name = any(${all('name')}))`;
  const forerunnersOf = forerunnersAmong(store.timeZone, [
    ...fresh,
    ...(await read('offers', sql`not (${isFresh}) and ${isRelated}`)),
    ...(await read('replaced_offers', isRelated)),
  ]);

  const inAYear = addDays(to.day, 365);
  return fresh.flatMap((version) => {
    const { offer, appearedMs } = version;
    const earlier = forerunnersOf(version);
    const improves = (hasCard: boolean) => earlier.every((one) => improvesOn(offer, one, hasCard));
    const isNews = { withCard: improves(true), withoutCard: improves(false) };
    const isImported = offer.changedRevision > from.revision;
    const ends = offer.source === 'flyer' && offer.validTo < inAYear;
    const endsAt = ends ? endOfDay(store.timeZone, offer.validTo).toISOString() : undefined;
    return isNews.withCard || isNews.withoutCard
      ? { offer, appearedMs, endsAt, isImported, isNews }
      : [];
  });
}
