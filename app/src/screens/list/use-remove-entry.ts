import type { ListEntry } from '@grocery/core/shopper/records';
import { useTranslation } from 'react-i18next';
import { useListActions } from '../../data/shopper/hooks';
import { useUndoToast } from '../../terms/use-undo-toast';
import { entryTitle } from './wording';

export function useRemoveEntry() {
  const { t } = useTranslation();
  const { remove } = useListActions();
  const offerUndo = useUndoToast();
  return (entry: ListEntry) =>
    offerUndo(t('list.removed', { name: entryTitle(entry) }), remove(entry.id));
}
