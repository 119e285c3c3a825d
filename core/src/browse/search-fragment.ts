import { queryThing } from '../matching/search';
import type { IndexedStore, StoreIndex } from './store-index';
import { findLowerCase, intersectMasks } from './word-index';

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

/** The rows that contain each word of `fragment`, in any order. */
export function findCandidateRows(index: StoreIndex, fragment: string): number[] {
  const masks = [];
  // A longer part is quicker to look up, and more often absent.
  for (const part of [...new Set(fragment.split(' '))].sort((a, b) => b.length - a.length)) {
    const mask = findLowerCase(index, part);
    if (!mask.includes(1)) return [];
    masks.push(mask);
  }
  return intersectMasks(masks);
}

/** The rows whose brand and name contain `fragment`. */
export function findRowsContaining(index: StoreIndex, fragment: string): number[] {
  return findCandidateRows(index, fragment).filter((row) => {
    const label = `${index.cells.brand(row) ?? ''} ${index.names.getText(row)}`;
    return label.toLowerCase().includes(fragment);
  });
}
