import { encodeStoreCopy } from '../../src/browse/store-copy';
import { StoreIndex } from '../../src/browse/store-index';
import type { Offer } from '../../src/catalog/offer';
import { readPack } from '../../src/catalog/size';
import type { Store } from '../../src/catalog/store';
import { unitPriceOf } from '../../src/catalog/unit-price';
import { classify } from '../../src/matching/classify';

let idCount = 0;

/** Ids sort in the order in which they were made. */
function anId(): string {
  return `00000000-0000-4000-8000-${(++idCount).toString(16).padStart(12, '0')}`;
}

export function aStore(fields: Partial<Store> = {}): Store {
  return {
    id: anId(),
    name: 'Corner Market',
    logoUrl: null,
    locale: 'en-GB',
    currency: 'GBP',
    timeZone: 'Europe/London',
    branches: [],
    ...fields,
  };
}

/** An offer that runs for years, with its size and kinds read from its name as an import would. */
export function anOffer(
  name: string,
  price: number | null,
  { locale = 'en-GB', ...fields }: Partial<Offer> & { locale?: string } = {},
): Offer {
  const offer = {
    id: anId(),
    storeId: '00000000-0000-4000-8000-000000000000',
    flyerId: null,
    name,
    brand: null,
    keywords: [],
    ...classify({ name, brand: null, keywords: [], category: null, ...fields }, locale),
    price,
    regularPrice: null,
    cardPrice: null,
    ...readPack({ name }, locale),
    promotion: null,
    priorLow: null,
    barcode: null,
    imageUrl: null,
    source: 'other' as const,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    ...fields,
  };
  return { ...unitPriceOf(offer), ...offer };
}

/** The index of a new store that has these offers. */
export function indexOf(offers: readonly Offer[], store: Partial<Store> = {}): StoreIndex {
  return new StoreIndex(aStore(store), encodeStoreCopy(offers));
}
