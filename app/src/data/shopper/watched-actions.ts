import { findRecord } from '@grocery/core/shopper/apply';
import type { ChangesOf } from '@grocery/core/shopper/edit';
import { latestNewsAt, unseenOfferIds } from '@grocery/core/shopper/watched';
import type { Editor } from './editor';

type Settings = Pick<ChangesOf['watched'], 'storeIds' | 'notify' | 'target'>;

export function watchedActions(editor: Editor) {
  const change = (id: string, changes: ChangesOf['watched']) =>
    editor.one({ type: 'change', in: 'watched', id, changes });

  return {
    add: (term: string, { storeIds = [], notify = false, target = null }: Settings = {}) => {
      const addedAt = editor.addedAt('watched');
      const record = { id: editor.newId(), term, storeIds, notify, target, addedAt, seenAt: null };
      return editor.one({ type: 'add', in: 'watched', record });
    },
    change,
    markSeen: (id: string) => {
      const item = findRecord(editor.records, 'watched', id);
      if (item && unseenOfferIds(item).length > 0) change(id, { seenAt: latestNewsAt(item) });
    },
    remove: (id: string) => editor.remove('watched', [id]),
  };
}
