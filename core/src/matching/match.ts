import type { Offer } from '../catalog/offer';
import type { Term } from './term';
import { spelledText } from './terms/qualifiers';
import { isNumber, stem, wordsOf } from './text';

export type OfferText = Pick<Offer, 'name' | 'brand' | 'keywords' | 'category'>;

/** The words of an offer's name, brand, keywords and category. */
export function writtenWords({ name, brand, keywords, category }: OfferText): string[] {
  return wordsOf(
    `${name} ${brand ?? ''} ${keywords.join(' ')} ${category === 'other' ? '' : category}`,
  );
}

/** What a term's `words` are looked up in. */
export function offerWords(offer: OfferText): string[] {
  return writtenWords(offer).map(stem);
}

/** Whether the offer is the thing that the term asks for. */
export function matches(term: Term, offer: OfferText & Pick<Offer, 'kinds'>): boolean {
  if (!term.kind) {
    const words = offerWords(offer);
    return term.words.length > 0 && term.words.every((word) => words.includes(word));
  }
  if (!offer.kinds.some((kind) => term.accepts.has(kind))) return false;
  if (term.qualifiers.length === 0) return true;
  const text = spelledText(offerWords(offer));
  return term.qualifiers.every((spellings) =>
    spellings.some((spelling) => text.includes(spelling)),
  );
}

/**
 * Of a store's matches for a term, those that compete to be the best. Without a kind, they are
 * the offers whose name starts or ends with the term, where there are any.
 */
export function preferNamed<T extends Pick<Offer, 'name' | 'brand'>>(
  term: Term,
  offers: readonly T[],
): readonly T[] {
  if (term.kind) return offers;
  const named = offers.filter((offer) => namesProduct(term, offer));
  return named.length > 0 ? named : offers;
}

function namesProduct(term: Term, offer: Pick<Offer, 'name' | 'brand'>): boolean {
  const brand = wordsOf(offer.brand ?? '');
  const words = wordsOf(offer.name).filter((word) => !brand.includes(word));
  const sizeAt = words.findIndex((word, at) => at > 0 && isNumber(word));
  const ends = [words[0], words[(sizeAt < 0 ? words.length : sizeAt) - 1]];
  return ends.some((word) => term.words.includes(stem(word ?? '')));
}
