import type { BasketItem } from '@grocery/core/shopper/records';
import type { Match } from '@grocery/core/trip/comparison';
import Swap from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../offers/SaveButton';
import { useOpenOffer } from '../../offers/use-open-offer';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ItemSection } from './ItemSection';
import { OfferLine } from './OfferLine';

interface Props {
  item: BasketItem;
  match: Match;
  currency: string;
  onSwap: () => void;
}

export function MatchRow({ item, match, currency, onSwap }: Props) {
  const { t } = useTranslation();
  const openOffer = useOpenOffer();
  const { offer, corrected } = match;
  const notes = (
    <>
      {corrected !== null && <Text variant="detail">{t('trip.readAs', { corrected })}</Text>}
      {match.swapped && <Tag tone="info" label={t('trip.yourChoice')} />}
    </>
  );
  const actions = (
    <>
      <Button
        small
        kind="plain"
        glyph={Swap}
        label={t('trip.swap')}
        aria-label={t('trip.swapTerm', { term: item.term })}
        onPress={onSwap}
      />
      <SaveButton
        small
        kind="tinted"
        offer={offer}
        quantity={match.packs}
        weighed={match.weighed}
      />
    </>
  );
  return (
    <ItemSection item={item} stocked notes={notes} actions={actions}>
      <OfferLine
        offer={offer}
        purchase={match}
        currency={currency}
        onPress={() => openOffer(offer.id)}
      />
    </ItemSection>
  );
}
