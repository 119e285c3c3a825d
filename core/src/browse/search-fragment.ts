import { queryThing } from '../matching/search';
import { perIndex, type IndexedStore, type StoreIndex } from './store-index';

/**
 * What to look for inside names when no offer has the query's words. Null where the query names a
 * product, since "ham" is not to find shampoo.
 */
export function fragmentOf(
  query: string,
  stores: readonly IndexedStore[],
  shopperLocale: string,
): string | null {
  const storeLocales = [...new Set(stores.map(({ locale }) => locale))];
  if (storeLocales.some((storeLocale) => queryThing(query, { storeLocale, shopperLocale })))
    return null;
  return query.trim().replace(/\s+/g, ' ').toLowerCase() || null;
}

function labelAt({ cells }: StoreIndex, row: number): string {
  return `${cells.brand(row) ?? ''} ${cells.name(row)}`.toLowerCase();
}

const distinctWordsOf = perIndex((index) => {
  const words = new Set<string>();
  for (let row = 0; row < index.size; row++) {
    for (const word of labelAt(index, row).split(' ')) words.add(word);
  }
  return [...words].join(' ');
});

/** Most fragments are slips of the thumb, which this rules out without a look at every row. */
export function mayHold(index: StoreIndex, fragment: string): boolean {
  return fragment.split(' ').every((piece) => distinctWordsOf(index).includes(piece));
}

/** The rows whose brand and name hold the fragment. */
export function rowsHolding(index: StoreIndex, fragment: string): number[] {
  const rows: number[] = [];
  if (!mayHold(index, fragment)) return rows;
  for (let row = 0; row < index.size; row++)
    if (labelAt(index, row).includes(fragment)) rows.push(row);
  return rows;
}
