import type { Amount } from '../catalog/measure';
import type { Offer } from '../catalog/offer';
import { normalise } from '../matching/text';
import type { Match, TripItem } from '../trip/comparison';
import { costOf, pricingOf } from '../trip/cost';
import { entryCost } from './list';
import type { ListEntry } from './records';
import type { ListStore } from './snapshot';

/** What a trip buys at one store, and what it has to look for there. */
export interface Errand {
  store: ListStore;
  matches: readonly Match[];
  unmatched: readonly string[];
}

interface OfferEntry {
  store: ListStore;
  quantity: number;
  offer: Offer;
  weighed: Amount | null;
}

type TripEntry = OfferEntry | { store: ListStore; quantity: number; name: string };

/** The list holds an offer once, so two terms that chose the same one share an entry. */
function joined(first: OfferEntry | undefined, next: OfferEntry): OfferEntry {
  if (!first) return next;
  const quantity = first.quantity + next.quantity;
  if (!first.weighed || !next.weighed) return { ...first, quantity };
  const whole = first.weighed.value * first.quantity + next.weighed.value * next.quantity;
  return { ...first, quantity, weighed: { ...first.weighed, value: whole / quantity } };
}

/** The list entries for an errand. A term with no match becomes a plain item of its store. */
export function errandEntries(
  { store, matches, unmatched }: Errand,
  basket: readonly TripItem[],
): TripEntry[] {
  const byOffer = new Map<string, OfferEntry>();
  for (const { offer, packs, weighed } of matches) {
    byOffer.set(
      offer.id,
      joined(byOffer.get(offer.id), { store, quantity: packs, offer, weighed }),
    );
  }
  const plain = basket
    .filter(({ term }) => unmatched.includes(term))
    .map(({ term, quantity }) => ({ store, quantity, name: term }));
  return [...byOffer.values(), ...plain];
}

/** Whether the list has this still to buy, in this quantity and at this cost. */
export function isListed(wanted: TripEntry, list: readonly ListEntry[]): boolean {
  const isSame = (entry: ListEntry) =>
    'offer' in wanted
      ? entry.offerId === wanted.offer.id &&
        [false, true].every(
          (hasCard) =>
            entryCost(entry, hasCard) ===
            costOf(pricingOf(wanted.offer, wanted.weighed), wanted.quantity, hasCard),
        )
      : entry.offerId === null &&
        entry.storeId === wanted.store.id &&
        normalise(entry.snapshotName) === normalise(wanted.name);
  return list.some((entry) => !entry.bought && entry.quantity === wanted.quantity && isSame(entry));
}
