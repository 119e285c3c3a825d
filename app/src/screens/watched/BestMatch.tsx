import type { WatchedItem } from '@grocery/core/shopper/records';
import { herPriceText } from '@grocery/core/watch/price';
import { useTranslation } from 'react-i18next';
import { useMatchingOffers } from '../../data/catalog/offer-pages';
import { useStore } from '../../data/catalog/stores';
import { useProfile } from '../../data/shopper/hooks';
import { Text } from '../../ui/Text';

/** One line on the best value for a watched item today. It keeps its height while it loads. */
export function BestMatch({ item: { term, storeIds } }: { item: WatchedItem }) {
  const { t, i18n } = useTranslation();
  const { cardStoreIds } = useProfile();
  const offers = useMatchingOffers(term, { storeIds, pageSize: 1 }).data;
  const offer = offers?.[0];
  const store = useStore(offer?.storeId);
  if (!offer || !store)
    return <Text variant="detail">{offers?.length === 0 ? t('watched.noOffer') : ' '}</Text>;

  const price = herPriceText(offer, cardStoreIds.includes(store.id), store.currency, i18n.language);
  return (
    <Text variant="label">
      {price
        ? t('watched.bestAt', { price, store: store.name })
        : t('watched.offeredAt', { store: store.name })}
    </Text>
  );
}
