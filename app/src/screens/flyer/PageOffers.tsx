import { hotspotOfferIds } from '@grocery/core/browse/flyers';
import type { Flyer } from '@grocery/core/catalog/flyer';
import type { Offer } from '@grocery/core/catalog/offer';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loaded } from '../../data/catalog/loaded';
import { OfferList } from '../../offers/OfferList';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface Props {
  flyer: Flyer;
  offers: Loaded<Offer[]>;
  index: number;
  onShowPage: () => void;
}

/** A page's offers as rows, followed by those that the store has placed on no page. */
export function PageOffers({ flyer, offers, index, onShowPage }: Props) {
  const { t } = useTranslation();
  const { data, headings } = useMemo(() => {
    const placed = new Set(hotspotOfferIds(flyer));
    const here = new Set(flyer.pages[index]?.hotspots.map(({ offerId }) => offerId));
    const firstUnplaced = offers.data?.find(({ id }) => !placed.has(id));
    return {
      data: offers.data?.filter(({ id }) => here.has(id) || !placed.has(id)),
      headings: firstUnplaced && { [firstUnplaced.id]: t('flyers.unplaced') },
    };
  }, [flyer, index, offers.data, t]);
  return (
    <OfferList
      key={index}
      offers={{ ...offers, data }}
      headings={headings}
      empty={
        <EmptyState glyph={BookOpen} title={t('flyers.noOffers')} text={t('flyers.noOffersHint')}>
          <Button kind="tinted" label={t('flyers.asPage')} onPress={onShowPage} />
        </EmptyState>
      }
    />
  );
}
