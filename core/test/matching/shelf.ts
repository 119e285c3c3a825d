import { classify } from '../../src/matching/classify';
import { matches } from '../../src/matching/match';
import { readTerm } from '../../src/matching/term';

type Product = string | { name: string; brand?: string; category?: string; keywords?: string[] };

export function shelve(product: Product, locale = 'en-GB') {
  const given = typeof product === 'string' ? { name: product } : product;
  const facts = { brand: null, keywords: [], category: null, ...given };
  return { ...facts, ...classify(facts, locale) };
}

export function termIn(text: string, storeLocale = 'en-GB', shopperLocale = storeLocale) {
  return readTerm(text, { storeLocale, shopperLocale });
}

/** The names of the products that a term matches in a store. */
export function found(text: string, products: Product[], locale = 'en-GB', shopperLocale = locale) {
  const term = termIn(text, locale, shopperLocale);
  return products
    .map((product) => shelve(product, locale))
    .filter((offer) => matches(term, offer))
    .map(({ name }) => name);
}
