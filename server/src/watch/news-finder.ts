import { matchListings } from '@grocery/core/browse/matching-offers';
import { encodeStoreCopy } from '@grocery/core/browse/store-copy';
import { StoreIndex } from '@grocery/core/browse/store-index';
import { Memo } from '@grocery/core/memo';
import { meetsTarget } from '@grocery/core/watch/target';
import type { Transaction } from '../database/connect';
import { readNewOffers, type NewOffer, type Span } from './new-offers';
import type { WatchedStore } from './stores';
import type { Watch } from './watches';

const maxRememberedMatches = 2_000_000;

/** Gives a watch's news, best value first. Watches that ask for the same get the same array. */
export type NewsFinder = (watch: Watch) => readonly NewOffer[];

/** Null where the span brought nothing new. Each term is matched once, however many watch it. */
export async function readNewsFinder(
  tx: Transaction,
  store: WatchedStore,
  span: Span,
  now: Date,
): Promise<NewsFinder | null> {
  const newOffers = await readNewOffers(tx, store, span);
  if (newOffers.length === 0) return null;

  const index = new StoreIndex(
    store,
    encodeStoreCopy(newOffers.map(({ offer }) => ({ ...offer, renewedBy: null }))),
  );
  const byDigits = new Map(newOffers.map((one) => [one.offer.id.replaceAll('-', ''), one]));
  const byRow = Array.from({ length: index.size }, (_, row) => byDigits.get(index.digitsAt(row)));
  const appearances = [...new Set(newOffers.map(({ appearedMs }) => appearedMs))].sort(
    (a, b) => a - b,
  );

  const remember = () =>
    new Memo<string, NewOffer[]>(maxRememberedMatches, ({ length }) => 20 + length);
  const byTerm = remember();
  const byWish = remember();

  const matching = ({ term, locale }: Watch) =>
    byTerm.get(`${locale} ${term}`, () =>
      matchListings([index], { term, locale, now, day: span.to.day }).flatMap(
        ({ row }) => byRow[row] ?? [],
      ),
    );

  return (watch) => {
    const { term, locale, hasCard, target, sinceMs } = watch;
    const firstMs = appearances.find((ms) => ms > sinceMs);
    if (firstMs === undefined) return [];
    return byWish.get([firstMs, hasCard, target?.price, target?.per, locale, term].join(), () =>
      matching(watch).filter(
        ({ offer, appearedMs, isNews }) =>
          appearedMs >= firstMs &&
          (hasCard ? isNews.withCard : isNews.withoutCard) &&
          meetsTarget(offer, watch, { store, locale, hasCard }),
      ),
    );
  };
}
