import { addDays, dayIn, type Day } from '@grocery/core/catalog/day';
import type { Money } from '@grocery/core/catalog/money';
import type { Offer } from '@grocery/core/catalog/offer';
import { Memo } from '@grocery/core/memo';

/** An offer at one price: as it stands, or as it was before an import changed or withdrew it. */
export interface Version {
  offer: Offer & Change;
  appearedMs: number;
  /** Infinity while it stands. */
  replacedMs: number;
}

export interface Change {
  productId: string | null;
  previousPrice: Money | null;
  changedRevision: number;
  changedMs: number;
}

/** Flyers leave out Sundays or run only at weekends, so a dated offer renews one that ended so lately. */
export const renewalGapDays = 7;

/** The import gives no shared product id to rows that it cannot tell apart. They go by their name. */
const goesByName = ({ id, productId }: Version['offer']) => productId === null || productId === id;
const nameOf = ({ name, brand, size }: Offer) => `${name}\n${brand ?? ''}\n${size?.value ?? ''}`;

function cameBefore(one: Version, other: Version): boolean {
  return (
    (one.appearedMs - other.appearedMs || one.offer.changedRevision - other.offer.changedRevision) <
    0
  );
}

/** Gives a function that finds the offers for a version's product that shoppers had just before it. */
export function forerunnersAmong(timeZone: string, versions: readonly Version[]) {
  const groups = new Map<string | null, Version[]>();
  for (const version of versions) {
    const { offer } = version;
    for (const key of new Set([offer.id, offer.productId ?? offer.id, nameOf(offer)])) {
      const group = groups.get(key);
      if (group) group.push(version);
      else groups.set(key, [version]);
    }
  }
  const days = new Memo<number, Day>(1000);

  return (version: Version): Offer[] => {
    const { offer } = version;
    const earlier = (key: string | null) =>
      groups.get(key)?.filter((one) => cameBefore(one, version)) ?? [];
    const own = earlier(offer.id).filter((one) => one.offer.id === offer.id);
    // Only a source's last import keeps the rows that it replaced; an older one leaves the price.
    if (
      own.length === 0 &&
      offer.previousPrice !== null &&
      version.appearedMs === offer.changedMs
    ) {
      own.push({ ...version, offer: { ...offer, price: offer.previousPrice } });
    }
    const alike = earlier(nameOf(offer)).filter(
      (one) => goesByName(offer) || goesByName(one.offer),
    );
    const shown = [...own, ...earlier(offer.productId), ...alike].filter(
      (one) => one.appearedMs <= one.replacedMs,
    );
    if (shown.length === 0) return [];

    const dayOf = (ms: number) => days.get(ms, () => dayIn(timeZone, new Date(ms)));
    const startsAnew = offer.source === 'flyer' && !shown.some((one) => one.offer.id === offer.id);
    const since = startsAnew
      ? addDays(offer.validFrom, -renewalGapDays)
      : dayOf(version.appearedMs);
    return shown
      .filter((one) => one.offer.validTo >= since && one.replacedMs >= offer.changedMs)
      .map((one) => one.offer);
  };
}
