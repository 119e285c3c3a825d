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

/** The distinct words of a store's names and brands, as one lower-case text. */
const getVocabularyText = perIndex(({ size, names, cells }) => {
  const brands = new Set(Array.from({ length: size }, (_, row) => cells.brand(row)));
  return [...names.words, ...brands].join(' ').toLowerCase();
});

/** False if no row can contain `fragment`. Most fragments are typos, which then need no scan. */
export function mayContain(index: StoreIndex, fragment: string): boolean {
  return fragment.split(' ').every((part) => getVocabularyText(index).includes(part));
}

/** The rows whose brand and name contain `fragment`. */
export function findRowsContaining(index: StoreIndex, fragment: string): number[] {
  const rows: number[] = [];
  if (!mayContain(index, fragment)) return rows;
  for (let row = 0; row < index.size; row++) {
    const label = `${index.cells.brand(row) ?? ''} ${index.names.getText(row)}`;
    if (label.toLowerCase().includes(fragment)) rows.push(row);
  }
  return rows;
}
