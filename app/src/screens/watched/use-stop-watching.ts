import type { WatchedItem } from '@grocery/core/shopper/records';
import { useTranslation } from 'react-i18next';
import { useWatchedActions } from '../../data/shopper/hooks';
import { useUndoToast } from '../../terms/use-undo-toast';

export function useStopWatching(): (item: WatchedItem) => void {
  const { t } = useTranslation();
  const { remove } = useWatchedActions();
  const undoToast = useUndoToast();
  return ({ id, term }) => undoToast(t('watched.removed', { term }), remove(id));
}
