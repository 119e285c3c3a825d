import { addDays, dayIn } from '@grocery/core/catalog/day';
import { useTranslation } from 'react-i18next';
import { useChosenStores } from '../data/catalog/stores';
import { useNow } from '../data/use-now';
import { useFormats } from '../i18n/formats';

const daysAhead = 14;

/**
 * The days that a trip can be planned for. `day` is undefined for today, which each store counts in
 * its own time zone, and so also for a day in an address that has passed or is no day at all.
 */
export function useTripDay(asked: string | undefined) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [store] = useChosenStores().data ?? [];
  const today = dayIn(store?.timeZone ?? 'UTC', useNow());
  const laterDays = Array.from({ length: daysAhead }, (_, index) => addDays(today, index + 1));
  const day = laterDays.find((later) => later === asked);
  const dayText = day ? t('trip.pricesOn', { day: formats.weekday(day) }) : t('trip.pricesToday');
  return { day, dayText, laterDays };
}
