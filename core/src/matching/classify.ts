import { categories, type Category } from '../catalog/category';
import { aisles } from './lexicon/aisles';
import { vocabularyOf } from './lexicon/names';
import { kindById } from './lexicon/tree';
import { lastMention } from './reading/mentions';
import { wordsOf } from './text';

/** Raise this with any change to the code that reads names. */
const rulesVersion = 1;

export interface Product {
  name: string;
  brand: string | null;
  keywords: readonly string[];
  /** The retailer's own wording. */
  category: string | null;
}

export function classify(
  product: Product,
  locale: string,
): { kinds: string[]; category: Category; themes: string[] } {
  const vocabulary = vocabularyOf(locale);
  const mention = vocabulary && lastMention(wordsOf(product.name), vocabulary);
  const kind = mention && kindById(mention.name.id);
  return {
    kinds: kind ? [kind.id] : [],
    category: categories.find((own) => own === product.category) ?? kind?.category ?? 'other',
    themes: [...(kind?.themes ?? [])],
  };
}

/** Differs between releases that may classify a product differently. */
export function classifierVersion(): string {
  let hash = 0;
  for (const letter of JSON.stringify(aisles))
    hash = (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0;
  return `${rulesVersion}-${hash.toString(36)}`;
}
