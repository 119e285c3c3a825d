import { dayIn } from '../catalog/day';
import type { Flyer } from '../catalog/flyer';
import type { Offer } from '../catalog/offer';
import { compareText } from '../order';
import type { IndexedStore, StoreIndex } from './store-index';

/** The current and coming flyers of some stores, in the order of the stores. */
export function flyersOf(
  stores: readonly IndexedStore[],
  flyers: readonly Flyer[],
  now: Date,
): Flyer[] {
  return stores.flatMap(({ id, timeZone }) =>
    flyers.filter(({ storeId, validTo }) => storeId === id && validTo >= dayIn(timeZone, now)),
  );
}

export function hotspotOfferIds(flyer: Flyer): string[] {
  return flyer.pages.flatMap(({ hotspots }) => hotspots.map(({ offerId }) => offerId));
}

/** In the order of the pages, and then those that no hotspot points to. */
export function inPageOrder(flyer: Flyer, offers: readonly Offer[]): Offer[] {
  const shown = hotspotOfferIds(flyer);
  const places = new Map(shown.map((id, place) => [id, place]));
  const placeOf = ({ id }: Offer) => places.get(id) ?? shown.length;
  return [...offers].sort((a, b) => placeOf(a) - placeOf(b) || compareText(a.id, b.id));
}

export function flyerOffers(index: StoreIndex, flyer: Flyer): Offer[] {
  const rows = new Set(hotspotOfferIds(flyer).flatMap((id) => index.rowOf(id) ?? []));
  for (let row = 0; row < index.size; row++) {
    if (index.cells.flyerId(row) === flyer.id) rows.add(row);
  }
  return inPageOrder(
    flyer,
    [...rows].map((row) => index.offerAt(row)),
  );
}
