import type { StoreCard, Verdict } from './comparison';
import { extraOf } from './like-for-like';

interface Standing {
  card: StoreCard;
  /** What this store costs more than the first, on the surest items that show a difference. */
  extra: number;
  items: number;
  basis: 'amount' | 'pack';
  /** The items of unknown size point the other way, by as much or more. */
  isContested: boolean;
}

function standingOf(card: StoreCard): Standing[] {
  if (!card.likeForLike) return [];
  const { sized, unsized } = card.likeForLike;
  const extra = extraOf(sized);
  const overall = extra + extraOf(unsized);
  if (sized && (extra !== 0 || overall === 0)) {
    return [
      {
        card,
        extra,
        items: sized.items,
        basis: 'amount',
        isContested: Math.sign(overall) !== Math.sign(extra),
      },
    ];
  }
  return [{ card, extra: overall, items: unsized?.items ?? 0, basis: 'pack', isContested: false }];
}

function evidenceOf({ card, items, basis }: Standing) {
  return { otherStoreId: card.storeId, items, basis };
}

const surestSavingFirst = (a: Standing, b: Standing) =>
  Number(a.basis === 'pack') - Number(b.basis === 'pack') || a.extra - b.extra;

/** The sentence above the cards of one currency, which are in their order. */
export function verdictOf(cards: readonly StoreCard[]): Verdict {
  const [first, second] = cards;
  if (!first?.matches.length) return { type: 'no-matches' };
  const { storeId } = first;
  if (!second?.matches.length) return { type: 'only-store', storeId };

  const standings = cards.flatMap(standingOf);
  const [runnerUp] = standings;
  if (!runnerUp)
    return { type: 'unclear', storeId, otherStoreId: second.storeId, reason: 'nothing-shared' };

  const [cheaper] = standings
    .filter(({ extra, isContested }) => extra < 0 && !isContested)
    .sort(surestSavingFirst);
  if (cheaper) {
    const leadsBy = first.matches.length > cheaper.card.matches.length ? 'items' : 'total';
    return {
      type: 'cheaper-elsewhere',
      storeId,
      ...evidenceOf(cheaper),
      saving: -cheaper.extra,
      leadsBy,
    };
  }
  const contested = standings.find(({ isContested }) => isContested);
  if (contested)
    return {
      type: 'unclear',
      storeId,
      otherStoreId: contested.card.storeId,
      reason: 'unknown-sizes',
    };

  const tied = standings.find(({ extra }) => extra === 0);
  if (tied) return { type: 'tie', storeId, ...evidenceOf(tied) };
  return { type: 'cheapest', storeId, ...evidenceOf(runnerUp), saving: runnerUp.extra };
}
