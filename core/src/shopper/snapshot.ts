import type { Amount } from '../catalog/measure';
import type { Offer } from '../catalog/offer';
import type { Store } from '../catalog/store';
import { pricingOf } from '../trip/cost';
import { maxAddressLength, maxKinds, maxSnapshotLength, type ListEntry } from './records';

export type ListStore = Pick<Store, 'id' | 'name' | 'currency' | 'timeZone'>;

/** The part of a list entry that says what to buy. With it, the List needs no catalogue. */
export type Snapshot = Omit<ListEntry, 'id' | 'twinIds' | 'quantity' | 'bought' | 'addedAt'>;

export function plainSnapshot(name: string, store?: ListStore | null): Snapshot {
  return {
    offerId: null,
    storeId: store?.id ?? null,
    snapshotName: clip(name),
    snapshotPrice: null,
    details: null,
    store: store
      ? { name: clip(store.name), currency: store.currency, timeZone: store.timeZone }
      : null,
    validTo: null,
  };
}

/** With a match's `weighed`, the entry costs what the match does. */
export function offerSnapshot(offer: Offer, store: ListStore, weighed?: Amount | null): Snapshot {
  const { price, promotion, kinds, ...pricing } = pricingOf(offer, weighed);
  const { brand, imageUrl, category, source, validFrom } = offer;
  return {
    ...plainSnapshot(offer.name, store),
    offerId: offer.id,
    snapshotPrice: price,
    validTo: offer.validTo,
    details: {
      ...pricing,
      promotion: promotion && { ...promotion, text: clip(promotion.text) },
      kinds: kinds.slice(0, maxKinds),
      brand: brand && clip(brand),
      imageUrl: imageUrl && imageUrl.length <= maxAddressLength ? imageUrl : null,
      category,
      source,
      validFrom,
    },
  };
}

function clip(text: string): string {
  return text.slice(0, maxSnapshotLength);
}
