import type { Offer } from '@grocery/core/catalog/offer';
import { classify } from '@grocery/core/matching/classify';
import { searchTokens } from '@grocery/core/matching/search';
import type { Memo } from '@grocery/core/memo';
import { searchVector } from '../../catalog/search-words';

type Product = Parameters<typeof classify>[0] & Pick<Offer, 'keywords' | 'themes'>;
type Classification = Pick<Offer, 'kinds' | 'category' | 'themes'>;

/** Classifications with their search tokens, by locale and product text. */
export type LexiconCache = Memo<string, Classification & { tokens: string[] }>;

function analyzeProduct(product: Product, locale: string) {
  const { name, brand, keywords } = product;
  const { kinds, category, themes } = classify(product, locale);
  return { kinds, category, themes, tokens: searchTokens({ name, brand, keywords, category }) };
}

/** Computes the columns of an offer that depend on the lexicon, and are recomputed when it changes. */
export function computeLexiconColumns(
  product: Product,
  { locale, searchKey }: { locale: string; searchKey: number },
  cache?: LexiconCache,
): Classification & { search: string } {
  const cacheKey = [locale, product.name, product.brand, product.category, ...product.keywords];
  const analyze = () => analyzeProduct(product, locale);
  const { kinds, category, themes, tokens } = cache?.get(cacheKey.join('\n'), analyze) ?? analyze();
  return {
    kinds,
    category,
    themes: product.themes.length > 0 ? [...new Set([...product.themes, ...themes])] : themes,
    search: searchVector(searchKey, tokens),
  };
}
