import type { Day } from '@grocery/core/catalog/day';
import type { Offer } from '@grocery/core/catalog/offer';
import { standingOn } from '@grocery/core/catalog/standing';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../i18n/formats';

type Dated = Pick<Offer, 'validFrom' | 'validTo'> & Partial<Pick<Offer, 'source'>>;

/** Words the day of an offer or a flyer that matters today: "Until 12 Jan", "From Mon 11 Jan". */
export function useValidityWording(): (dated: Dated, today: Day) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return (dated, today) => {
    const standing = standingOn(dated, today);
    if (standing === 'coming') return t('offers.from', { day: formats.weekday(dated.validFrom) });
    if (standing === 'ended') return t('offers.ended', { day: formats.day(dated.validTo) });
    // Its last day is only when we stop trusting it. The store has promised none.
    if (dated.source === 'other') return t('offers.shelfPrice');
    if (dated.validTo === today) return t('offers.endsToday');
    return t('offers.until', { day: formats.day(dated.validTo) });
  };
}
