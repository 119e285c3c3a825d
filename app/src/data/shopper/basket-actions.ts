import { moveEdits, nextPosition } from '@grocery/core/shopper/basket';
import type { ChangesOf, Edit } from '@grocery/core/shopper/edit';
import type { Editor } from './editor';

interface NewItem {
  term: string;
  quantity?: number;
}

export function basketActions(editor: Editor) {
  const adding = ({ term, quantity = 1 }: NewItem, index = 0): Edit => {
    const position = nextPosition(editor.records.basket, index);
    const record = { id: editor.newId(), term, quantity, position, swaps: {} };
    return { type: 'add', in: 'basket', record };
  };
  const change = (id: string, changes: ChangesOf['basket']) =>
    editor.one({ type: 'change', in: 'basket', id, changes });

  return {
    add: (term: string, quantity?: number) => editor.one(adding({ term, quantity })),
    addMany: (items: readonly NewItem[]) => editor.many(items.map(adding)),
    rename: (id: string, term: string) => change(id, { term }),
    setQuantity: (id: string, quantity: number) => change(id, { quantity }),
    /** A null offer goes back to the best match. */
    swap: (id: string, storeId: string, offerId: string | null) =>
      change(id, { swaps: { [storeId]: offerId } }),
    move: (id: string, toIndex: number) => {
      editor.many(moveEdits(editor.records.basket, id, toIndex));
    },
    remove: (id: string) => editor.remove('basket', [id]),
    clear: () =>
      editor.remove(
        'basket',
        editor.records.basket.map(({ id }) => id),
      ),
  };
}
