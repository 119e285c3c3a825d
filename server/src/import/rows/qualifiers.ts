import type { Amount } from '@grocery/core/catalog/measure';
import { formatMoney, minorDigits, type Money } from '@grocery/core/catalog/money';
import type { Promotion } from '@grocery/core/catalog/promotion';
import { readPromotion } from '@grocery/core/catalog/promotion-wording';
import { splitLeadingMeasure } from '../cells/measure';
import type { StoreSettings } from '../stores/settings';

/** Flyers put prices and wording into the same column, so any price cell may hold either. */
export interface PriceCell {
  price: Money | null;
  per: Amount | null;
  promotion: Promotion | null;
  /** True if `price` requires the store's loyalty card. */
  isCardPrice?: boolean;
}

/** The text before and after a price: "Must buy 3" and "/lb with card". */
interface Qualifiers {
  prefix: string;
  suffix: string;
}

interface QualifiedPrice extends PriceCell {
  /** False if the qualifiers contain wording whose effect on the price is unknown. */
  isRecognized: boolean;
}

const discountPrefix = /\b(?:save|sparen?)(?: up to| bis zu)? ?[$£€]?$/i;
const discountSuffix = /^(?:%|off\b|rabatt|billiger|günstiger)/i;
const neutralPrefix =
  /^(?:(?:about|approx|ca|each|final|cost|your|price|sale|special|only|just|now|nur|je)\b[.:!]? ?)+$|^[$£€]$/i;
/** An estimate marker, a tax note, a former price, a second unit price or a footnote. */
const neutralSuffix =
  /^(?:\(?(?:est|avg)\.?\)?|\+ ?tax|(?:was|reg\.?|statt) \S+|[$£€]?[\d.,]+ ?\/ ?(?:kg|lb|100 ?g)|[*¹²³]+)$/i;
const lowerBound = /^(?:starting (?:at|from)|from|ab)$/i;
const minimumCount = /\b(?:must buy|when you buy) (?:any )?([2-9]|[1-9]\d)\b/i;
const cardPhrase =
  /^(?:(?:with |w\/ ?|mit )(?:\S+ )?)?\S*(?:card|karte|app|nectar|members?|plus)(?:[ -]?(?:price|preis))?:?$/i;
const moneyAmount = /[$£€] ?\d|\d[.,]\d\d/;

/** Applies the text around `price` to it: a measure, a card or quantity condition, or a discount. */
export function qualifyPrice(
  price: Money,
  { prefix, suffix }: Qualifiers,
  { currency, locale }: StoreSettings,
): QualifiedPrice {
  const { per, remainder } = splitLeadingMeasure(suffix, locale);
  const condition = readPromotion(
    `${prefix.replace(neutralPrefix, '')} ${remainder.replace(neutralSuffix, '')}`,
    currency,
  );
  const plain = { price, per, promotion: null, isRecognized: true };
  if (!condition) return plain;

  const formattedPrice = formatMoney(price, currency, locale);
  const text = remainder.startsWith('%')
    ? `${prefix} ${price / 10 ** minorDigits(currency)}${remainder}`.trim()
    : `${prefix} ${formattedPrice}${suffix.startsWith('/') ? '' : ' '}${suffix}`.trim();
  const promotion = { text, rule: null, needsCard: condition.needsCard };

  if (discountPrefix.test(prefix) || discountSuffix.test(remainder)) {
    return { ...plain, price: null, per: null, promotion };
  }
  if (condition.rule || moneyAmount.test(condition.text)) {
    return { ...plain, promotion: condition, isRecognized: false };
  }
  const [countPhrase, countText] = minimumCount.exec(condition.text) ?? [];
  if (countPhrase) {
    const count = Number(countText);
    const rule = { type: 'multibuy', count, price: price * count } as const;
    return {
      ...plain,
      promotion: { ...promotion, rule },
      isCardPrice: condition.needsCard,
      isRecognized: countPhrase === condition.text,
    };
  }
  const isRecognized = (condition.needsCard ? cardPhrase : lowerBound).test(condition.text);
  return { ...plain, promotion, isCardPrice: condition.needsCard, isRecognized };
}
