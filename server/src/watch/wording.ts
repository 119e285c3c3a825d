import type { Offer } from '@grocery/core/catalog/offer';
import { herPrice, herPriceText } from '@grocery/core/watch/price';
import type { WatchedStore } from './stores';

const languages = {
  en: {
    title: (count: number, term: string) =>
      `${count} new ${count === 1 ? 'offer' : 'offers'} for “${term}”`,
    at: 'at',
    withCard: 'with your card',
    more: (count: number) => `and ${count} more`,
  },
  de: {
    title: (count: number, term: string) =>
      `${count} ${count === 1 ? 'neues Angebot' : 'neue Angebote'} für „${term}“`,
    at: 'bei',
    withCard: 'mit deiner Karte',
    more: (count: number) => (count === 1 ? 'und ein weiteres' : `und ${count} weitere`),
  },
};

/** Keeps a message far below Expo's 4,096 bytes, whatever a retailer wrote. */
const shorten = (text: string) => text.replace(/^(.{120}).+$/su, '$1…');

interface Subject {
  term: string;
  count: number;
  offer: Offer;
  store: WatchedStore;
  /** The shopper's. */
  locale: string;
  hasCard: boolean;
}

export function wordPush({ term, count, offer, store, locale, hasCard }: Subject) {
  const language = /^de(?![a-z])/i.test(locale) ? 'de' : 'en';
  const words = languages[language];
  const figures = store.locale.startsWith(language) ? store.locale : language;

  const price = herPriceText(offer, hasCard, store.currency, figures);
  const card = herPrice(offer, hasCard) === herPrice(offer, false) ? '' : ` ${words.withCard}`;
  const { promotion } = offer;
  const parts = [
    `${shorten(offer.name)} ${words.at} ${shorten(store.name)}`,
    price && price + card,
    promotion && (hasCard || !promotion.needsCard) && shorten(promotion.text),
    count > 1 && words.more(count - 1),
  ];
  return { title: words.title(count, term), body: parts.filter(Boolean).join(', ') };
}
