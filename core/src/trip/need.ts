import type { Amount } from '../catalog/measure';

/** How much a term asks for, before the item's quantity. */
export type Need =
  /** "2 l milk", "6 eggs" */
  | { type: 'amount'; amount: Amount }
  /** "6 beers": so many cans, of which a multipack holds several. */
  | { type: 'containers'; count: number }
  /** "eggs", "2 boxes of eggs" */
  | { type: 'packs'; count: number };

const wholePacks =
  /^\d+ ?(?:[x×]|pack\w*|päckchen|bags?|box(?:es)?|cartons?|bunch(?:es)?|tüten?|bund) \D/i;

/** `hasPieces` says whether the product itself is counted, as eggs and lemons are and milk is not. */
export function needOf(text: string, amount: Amount | null, hasPieces: () => boolean): Need {
  if (!amount) return { type: 'packs', count: 1 };
  if (amount.measure !== 'piece') return { type: 'amount', amount };
  if (wholePacks.test(text.trim())) return { type: 'packs', count: amount.value };
  return hasPieces() ? { type: 'amount', amount } : { type: 'containers', count: amount.value };
}
