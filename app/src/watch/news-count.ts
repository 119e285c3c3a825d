import type { WatchedItem } from '@grocery/core/shopper/records';
import { maxNews, newOfferIds } from '@grocery/core/shopper/watched';

/** How many offers are new to her, as a mark shows it, or null for none. */
export function newsCount(items: readonly WatchedItem[], now: Date): string | null {
  const { size } = new Set(items.flatMap((item) => newOfferIds(item, now)));
  if (size === 0) return null;
  return size < maxNews ? String(size) : `${maxNews}+`;
}
