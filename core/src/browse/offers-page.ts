import { z } from 'zod';
import type { Offer } from '../catalog/offer';
import { dealListings, type DealFilter } from './deal-order';
import { listOrder, offerOf, type Listing, type Position } from './listing';
import { matchListings } from './matching-offers';
import type { StoreIndex, When } from './store-index';

export const cursorSchema = z.string().regex(/^\d{1,16}\.[\da-fA-F]{32,64}$/);

interface PageOptions extends When, DealFilter {
  locale: string;
  term?: string | null;
  limit: number;
  cursor?: string | null;
}

function positionOf(cursor?: string | null): Position {
  const [rank = '-1', key = ''] = cursor ? cursor.split('.') : [];
  return { rank: Number(rank), key };
}

function nextDeals(indexes: readonly StoreIndex[], options: PageOptions, count: number): Listing[] {
  const after = positionOf(options.cursor);
  const queues = indexes.map((index) => {
    const rest = dealListings(index, index.dayOf(options), options, after);
    return { head: rest.next().value, rest };
  });
  const listings: Listing[] = [];
  while (listings.length < count) {
    let best: (typeof queues)[number] | undefined;
    for (const queue of queues) {
      if (queue.head && (!best?.head || listOrder(queue.head, best.head) < 0)) best = queue;
    }
    if (!best?.head) break;
    listings.push(best.head);
    best.head = best.rest.next().value;
  }
  return listings;
}

function nextMatches(
  indexes: readonly StoreIndex[],
  options: PageOptions,
  term: string,
): Listing[] {
  const { category, theme } = options;
  const after = positionOf(options.cursor);
  return matchListings(indexes, { ...options, term }).filter(
    (listing) =>
      listOrder(listing, after) > 0 &&
      (!category || listing.index.cells.category(listing.row) === category) &&
      (!theme || listing.index.cells.themes(listing.row).includes(theme)),
  );
}

/** A page of the offers that run: the best deals first or, with a term, its best matches first. */
export function offersPage(
  indexes: readonly StoreIndex[],
  options: PageOptions,
): { offers: Offer[]; nextCursor: string | null } {
  const { term, limit } = options;
  const listings = term
    ? nextMatches(indexes, options, term)
    : nextDeals(indexes, options, limit + 1);
  const last = listings.length > limit ? listings[limit - 1] : undefined;
  return {
    offers: listings.slice(0, limit).map(offerOf),
    nextCursor: last ? `${last.rank}.${last.key}` : null,
  };
}
