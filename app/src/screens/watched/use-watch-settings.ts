import type { WatchedItem } from '@grocery/core/shopper/records';
import { targetMeasure } from '@grocery/core/watch/target';
import { useTranslation } from 'react-i18next';
import { useScope } from '../../data/catalog/loaded';
import { useStores } from '../../data/catalog/stores';
import { useFormats } from '../../i18n/formats';

const maxNamedStores = 2;

/** A watched item's scope and target in words. A target is in the currency of the scope's first store. */
export function useWatchSettings({ term, storeIds, target }: WatchedItem) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { storeIds: chosenIds = [], locale } = useScope();
  const all = useStores().data ?? [];
  const stores = (storeIds.length > 0 ? storeIds : chosenIds).flatMap((id) =>
    all.filter((store) => store.id === id),
  );
  const [store] = stores;
  const pricing = store && {
    currency: store.currency,
    measure: targetMeasure(term, { store, locale }),
  };

  function scopeText() {
    if (storeIds.length === 0) return t('watched.myStores');
    if (store && stores.length <= maxNamedStores) return stores.map(({ name }) => name).join(', ');
    return t('watched.storeCount', { count: storeIds.length });
  }

  function targetText() {
    if (!target || !pricing) return null;
    const { currency, measure } = pricing;
    const price =
      target.per === 'pack'
        ? formats.money(target.price, currency)
        : formats.unitPrice(target.price, measure, currency);
    return t('watched.upTo', { price });
  }

  return { pricing, scopeText: scopeText(), targetText: targetText() };
}
