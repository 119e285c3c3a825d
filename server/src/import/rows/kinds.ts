import type { Offer } from '@grocery/core/catalog/offer';
import { classify } from '@grocery/core/matching/classify';
import { searchTokens } from '@grocery/core/matching/search';
import type { LRUCache } from 'lru-cache';
import { searchVector } from '../../catalog/search-words';

type Product = Parameters<typeof classify>[0] &
  Pick<Offer, 'keywords' | 'themes' | 'size' | 'pricedPer'>;
type Classification = Pick<Offer, 'kinds' | 'category' | 'themes'>;

/** Classifications with their search tokens, by locale and product text. */
export type LexiconCache = LRUCache<string, Classification & { tokens: string[] }>;

function analyzeProduct(product: Product, locale: string, cache?: LexiconCache) {
  const { name, brand, keywords, size, pricedPer } = product;
  const sizeKey = size && !pricedPer ? `${size.value} ${size.measure}` : '';
  const cacheKey = [locale, name, brand, product.category, sizeKey, ...keywords].join('\n');
  const cached = cache?.get(cacheKey);
  if (cached) return cached;

  const { kinds, category, themes } = classify(product, locale);
  const tokens = searchTokens({ name, brand, keywords, category });
  const analysis = { kinds, category, themes, tokens };
  cache?.set(cacheKey, analysis);
  return analysis;
}

/** Computes the columns of an offer that depend on the lexicon, and are recomputed when it changes. */
export function computeLexiconColumns(
  product: Product,
  { locale, searchKey }: { locale: string; searchKey: number },
  cache?: LexiconCache,
): Classification & { search: string } {
  const { kinds, category, themes, tokens } = analyzeProduct(product, locale, cache);
  return {
    kinds,
    category,
    themes: product.themes.length > 0 ? [...new Set([...product.themes, ...themes])] : themes,
    search: searchVector(searchKey, tokens),
  };
}
