import { categories, type Category } from '../catalog/category';
import type { Day } from '../catalog/day';
import { dealOf } from '../catalog/deal';
import { singlePrice } from '../catalog/promotion';
import { Memo } from '../memo';
import { firstPassing } from '../order';
import { listingAt, listOrder, type Listing, type Position } from './listing';
import { perRenewal, type StoreIndex } from './store-index';

export interface DealFilter {
  category?: Category | null;
  theme?: string | null;
}

/** Real cuts and then claimed ones, each by depth; other promotions; flyer offers; shelf prices; offers with no price. */
function worthAt({ cells }: StoreIndex, row: number, day: Day): number {
  const price = cells.price(row);
  const promotion = cells.promotion(row);
  const validFrom = cells.validity(row).from;
  const deal = dealOf(
    { price, regularPrice: cells.regularPrice(row), priorLow: cells.priorLow(row), validFrom },
    day,
  );
  if (deal) return (deal.type === 'real' ? 100 : 200) - deal.percent;
  if (cells.cardPrice(row) !== null) return 200;
  if (singlePrice({ price, promotion }) === null) return 203;
  if (promotion) return 200;
  return cells.source(row) === 'flyer' ? 201 : 202;
}

/** The rows of one rank. They are put in order only when a page reaches them. */
interface Bucket {
  rank: number;
  rows: number[];
  isSorted: boolean;
}

function findBuckets(index: StoreIndex, day: Day, { category, theme }: DealFilter): Bucket[] {
  const { cells } = index;
  const buckets = new Map<number, Bucket>();
  for (let row = 0; row < index.size; row++) {
    if (category && cells.category(row) !== category) continue;
    if ((theme && !cells.themes(row).includes(theme)) || !index.runsOn(row, day)) continue;
    const rank = worthAt(index, row, day) * 100 + categories.indexOf(cells.category(row)) + 1;
    const bucket = buckets.get(rank);
    if (bucket) bucket.rows.push(row);
    else buckets.set(rank, { rank, rows: [row], isSorted: false });
  }
  return [...buckets.values()].sort((a, b) => a.rank - b.rank);
}

const weigh = (buckets: Bucket[]) =>
  buckets.reduce((weight, { rows }) => weight + 25 + rows.length, 1000);
const memoOf = perRenewal(() => new Memo<string, Bucket[]>(300_000, weigh));

/** A store's next offers in the order of the Deals tab. */
export function* dealListings(
  index: StoreIndex,
  day: Day,
  filter: DealFilter,
  after: Position,
): Generator<Listing, undefined> {
  const key = `${day} ${filter.category ?? ''} ${filter.theme ?? ''}`;
  for (const bucket of memoOf(index).get(key, () => findBuckets(index, day, filter))) {
    if (bucket.rank < after.rank) continue;
    const listing = (row: number) => listingAt(index, row, bucket.rank);
    if (!bucket.isSorted) {
      bucket.rows = bucket.rows
        .map(listing)
        .sort(listOrder)
        .map(({ row }) => row);
      bucket.isSorted = true;
    }
    const { rows } = bucket;
    for (
      let at = firstPassing(rows, (row) => listOrder(listing(row), after) > 0);
      at < rows.length;
      at++
    ) {
      yield listing(rows[at] ?? 0);
    }
  }
}
