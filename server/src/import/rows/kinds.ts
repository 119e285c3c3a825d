import type { Offer } from '@grocery/core/catalog/offer';
import { classify } from '@grocery/core/matching/classify';
import { searchTokens } from '@grocery/core/matching/search';
import { searchVector } from '../../catalog/search-words';

/** The columns of an offer that come from the lexicon, and are redone when it changes. */
export function lexiconColumns(
  product: Parameters<typeof classify>[0] & Pick<Offer, 'keywords' | 'themes'>,
  store: { locale: string; searchKey: number },
): Pick<Offer, 'kinds' | 'category' | 'themes'> & { search: string } {
  const { name, brand, keywords } = product;
  const { kinds, category, themes } = classify(product, store.locale);
  return {
    kinds,
    category,
    themes: product.themes.length > 0 ? [...new Set([...product.themes, ...themes])] : themes,
    search: searchVector(store.searchKey, searchTokens({ name, brand, keywords, category })),
  };
}
