import type { Edit } from './edit';
import { maxPosition, type BasketItem } from './records';

// Gaps let a move change one item, so that moves on two phones both hold.
const gap = 1024;

/** The position of a new last item, or of the one so many places after it. */
export function nextPosition(basket: readonly BasketItem[], after = 0): number {
  return Math.min((basket.at(-1)?.position ?? 0) + (after + 1) * gap, maxPosition);
}

/** The edits that put an item at an index of the basket. */
export function moveEdits(basket: readonly BasketItem[], id: string, toIndex: number): Edit[] {
  const item = basket.find((one) => one.id === id);
  const index = Math.max(0, Math.min(toIndex, basket.length - 1));
  if (!item || basket[index] === item) return [];

  const order = basket.filter((one) => one !== item);
  const low = order[index - 1]?.position ?? -1;
  const high = order[index]?.position ?? Math.min(low + 2 * gap, maxPosition);
  if (high - low > 1) return [place(item, Math.floor((low + high) / 2))];

  order.splice(index, 0, item);
  return order.map((one, at) => place(one, (at + 1) * gap));
}

function place({ id }: BasketItem, position: number): Edit {
  return { type: 'change', in: 'basket', id, changes: { position } };
}
