import type { Day } from '@grocery/core/catalog/day';
import { convertToDisplayPrice, getDisplayUnit } from '@grocery/core/catalog/display-unit';
import { type Amount, formatAmount, type Measure } from '@grocery/core/catalog/measure';
import { formatMoney, type Money } from '@grocery/core/catalog/money';
import { Memo } from '@grocery/core/memo';
import { useTranslation } from 'react-i18next';

const dateStyles = {
  // A day has no time zone: it is parsed and shown as UTC, wherever the phone is.
  day: { day: 'numeric', month: 'short', timeZone: 'UTC' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' },
  date: { day: 'numeric', month: 'short' },
  moment: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const kmPerMile = 1.609344;

const dateFormats = new Memo<string, Intl.DateTimeFormat>(16);

/** Money, sizes and dates as the shopper's locale writes them. */
export function useFormats() {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  const inStyle = (style: keyof typeof dateStyles, when: string | number) =>
    dateFormats
      .get(`${locale} ${style}`, () => new Intl.DateTimeFormat(locale, dateStyles[style]))
      .format(new Date(when));
  const money = (amount: Money, currency: string) => formatMoney(amount, currency, locale);
  return {
    money,
    unitPrice: (amount: Money, measure: Measure, currency: string) => {
      const unit = getDisplayUnit(measure, locale);
      const price = money(convertToDisplayPrice(amount, unit), currency);
      return t(`common.per.${unit.name}`, { price });
    },
    amount: (amount: Amount) =>
      amount.measure === 'piece'
        ? t('common.pieces', { count: amount.value })
        : formatAmount(amount, locale),
    distance(km: number) {
      const inMiles = /-(GB|US)$/.test(locale);
      const length = inMiles ? km / kmPerMile : km;
      const figure = length.toLocaleString(locale, { maximumFractionDigits: length < 10 ? 1 : 0 });
      return `${figure} ${inMiles ? 'mi' : 'km'}`;
    },
    day: (day: Day) => inStyle('day', day),
    weekday: (day: Day) => inStyle('weekday', day),
    days: (from: Day, to: Day, style: 'day' | 'weekday' = 'day') =>
      [...new Set([from, to])].map((day) => inStyle(style, day)).join(' – '),
    date: (instant: string | number) => inStyle('date', instant),
    moment: (instant: string | number) => inStyle('moment', instant),
  };
}
