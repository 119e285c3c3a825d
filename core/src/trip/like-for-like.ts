import type { Gap, LikeForLike } from './comparison';
import type { Purchase } from './rank';

/** A trip's purchase for each item of the basket, or null where it has none. */
export type Purchases = readonly (Purchase | null)[];

function areSized(a: Purchase, b: Purchase): boolean {
  return a.amount > 0 && b.amount > 0 && a.isCounted === b.isCounted;
}

/**
 * How much more one purchase costs than another: on the smaller of their amounts, so that a large
 * pack cannot swell a saving, or by pack price where a size is unknown.
 */
export function extraCost(a: Purchase, b: Purchase): number {
  if (!areSized(a, b)) return a.cost - b.cost;
  const amount = Math.min(a.amount, b.amount);
  return Math.round((a.cost * amount) / a.amount) - Math.round((b.cost * amount) / b.amount);
}

function gapOf(extra: number, items: number): Gap | null {
  if (items === 0) return null;
  if (extra === 0) return { stands: 'same', by: 0, items };
  return { stands: extra < 0 ? 'cheaper' : 'dearer', by: Math.abs(extra), items };
}

/** A gap as a signed sum: above 0 where it is dearer. */
export function extraOf(gap: Gap | null): number {
  if (!gap) return 0;
  return gap.stands === 'cheaper' ? -gap.by : gap.by;
}

/** How one trip stands against a store, on the items that both have. */
export function likeForLike(own: Purchases, other: Purchases, againstStoreId: string): LikeForLike {
  const sized = { extra: 0, items: 0 };
  const unsized = { extra: 0, items: 0 };
  own.forEach((a, item) => {
    const b = other[item];
    if (!a || !b) return;
    const sum = areSized(a, b) ? sized : unsized;
    sum.extra += extraCost(a, b);
    sum.items++;
  });
  return {
    againstStoreId,
    sized: gapOf(sized.extra, sized.items),
    unsized: gapOf(unsized.extra, unsized.items),
  };
}
