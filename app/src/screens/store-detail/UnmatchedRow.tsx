import type { Offer } from '@grocery/core/catalog/offer';
import type { BasketItem } from '@grocery/core/shopper/records';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../offers/SaveButton';
import { useOpenOffer } from '../../offers/use-open-offer';
import { Text } from '../../ui/Text';
import { WatchButton } from '../../watch/WatchButton';
import { ItemSection } from './ItemSection';
import { OfferLine } from './OfferLine';

interface Props {
  item: BasketItem;
  /** An offer of the thing that states no price for her. */
  unpriced: Offer | undefined;
  currency: string;
}

export function UnmatchedRow({ item, unpriced, currency }: Props) {
  const { t } = useTranslation();
  const openOffer = useOpenOffer();
  return (
    <ItemSection
      item={item}
      stocked={false}
      notes={<Text variant="detail">{unpriced ? t('trip.unpriced') : t('trip.noMatch')}</Text>}
      actions={
        <>
          <WatchButton small term={item.term} />
          {unpriced && <SaveButton small kind="tinted" offer={unpriced} quantity={item.quantity} />}
        </>
      }
    >
      {unpriced && (
        <OfferLine offer={unpriced} currency={currency} onPress={() => openOffer(unpriced.id)} />
      )}
    </ItemSection>
  );
}
