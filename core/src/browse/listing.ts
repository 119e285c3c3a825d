import { compareText } from '../order';
import type { StoreIndex } from './store-index';

/** Where an offer stands in a list. It rests on the offer alone, so a cursor outlives an import. */
export interface Position {
  rank: number;
  key: string;
}

export interface Listing extends Position {
  index: StoreIndex;
  row: number;
}

/** Breaks ties by the id. Its start is the same throughout a store, so it goes last and stores mingle. */
export function listingAt(index: StoreIndex, row: number, rank: number): Listing {
  const digits = index.digitsAt(row);
  return { index, row, rank, key: digits.slice(8) + digits.slice(0, 8) };
}

export function listOrder(a: Position, b: Position): number {
  return a.rank - b.rank || compareText(a.key, b.key);
}

export const offerOf = ({ index, row }: Pick<Listing, 'index' | 'row'>) => index.offerAt(row);
