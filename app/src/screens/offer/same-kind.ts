import type { Offer } from '@grocery/core/catalog/offer';
import { kindName } from '@grocery/core/matching/kinds';
import { matches } from '@grocery/core/matching/match';
import { readTerm } from '@grocery/core/matching/term';

/** A term for products like this one. A name that would not find the offer itself is no such term. */
export function termForSameKind(
  offer: Offer,
  storeLocale: string,
  shopperLocale: string,
): string | null {
  const names = [shopperLocale, storeLocale].flatMap(
    (locale) => kindName(offer.kinds, locale) ?? [],
  );
  return (
    names.find((name) => matches(readTerm(name, { storeLocale, shopperLocale }), offer)) ?? null
  );
}
