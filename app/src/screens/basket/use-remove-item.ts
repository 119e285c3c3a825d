import type { BasketItem } from '@grocery/core/shopper/records';
import { useTranslation } from 'react-i18next';
import { useBasketActions } from '../../data/shopper/hooks';
import { useUndoToast } from '../../terms/use-undo-toast';

export function useRemoveItem() {
  const { t } = useTranslation();
  const { remove } = useBasketActions();
  const offerUndo = useUndoToast();
  return ({ id, term }: BasketItem) => offerUndo(t('basket.removed', { term }), remove(id));
}
