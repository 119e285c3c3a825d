import { addDays, dayIn } from '@grocery/core/catalog/day';
import { classify } from '@grocery/core/matching/classify';
import { matches } from '@grocery/core/matching/match';
import { readTerm } from '@grocery/core/matching/term';
import type { Database } from '../../src/database/connect';
import { feedOffer, importFeed } from './feed';
import { extraSourcePrefix } from './load';
import { shelfPence, shopRound, weekOf } from './prices';
import { type Product, products } from './products';
import { sampleStores, storeSettings, timeZone } from './stores';

export function findProduct(text: string): Product | undefined {
  const { locale } = storeSettings;
  const term = readTerm(text, { storeLocale: locale, shopperLocale: locale });
  return products.find(({ name, brand = null }) => {
    const written = { name, brand, keywords: [] };
    return matches(term, { ...written, ...classify({ ...written, category: null }, locale) });
  });
}

/** Puts a product on sale at half price, in every sample store so that any shopper hears of it. */
export async function importExtraDeal(db: Database, product: Product, now: Date): Promise<void> {
  const today = dayIn(timeZone, now);
  const stores = sampleStores.map((store) => {
    const wasPence = shelfPence(store, product, weekOf(store, today));
    const offer = feedOffer({ product, wasPence, pence: shopRound(wasPence / 2) });
    return {
      ...storeSettings,
      name: store.name,
      offers: [{ ...offer, valid_from: today, valid_to: addDays(today, 2) }],
    };
  });
  await importFeed(db, () => stores, { now, source: extraSourcePrefix + product.name });
}
