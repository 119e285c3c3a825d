import type { Amount } from '../catalog/measure';
import type { Money } from '../catalog/money';
import { readContainers } from '../catalog/size-text';
import { cutProduceId, isSecondaryVariety, type Kind } from '../matching/lexicon/tree';
import { costOf, weighedPack, type Pricing } from './cost';
import { amountIn, kindOf, getPackAmount } from './pack';
import type { Shelf } from './shelf';

/** What buying one offer for an item would come to. */
export interface Purchase {
  row: number;
  packs: number;
  cost: Money;
  weighed: Amount | null;
  /** How much she gets in all, or 0 where the size is unknown. */
  amount: number;
  /** Whether `amount` counts pieces, as against kilograms or litres. */
  isCounted: boolean;
  /** The best purchase has the lowest tier, and then the lowest score. */
  tier: number;
  score: number;
}

export interface Wish {
  quantity: number;
  hasCard: boolean;
}

const bulkFactor = 4;
/** Lets a pack labelled 2.27 l cover four pints. */
const coverTolerance = 0.01;

function pricingAt({ index: { cells } }: Shelf, row: number): Pricing {
  return {
    price: cells.price(row),
    cardPrice: cells.cardPrice(row),
    pricedPer: cells.pricedPer(row),
    size: cells.size(row),
    promotion: cells.promotion(row),
    kinds: cells.kinds(row),
  };
}

/** Whether the offer at `row` matches the term but is not what the term usually means. */
function isWeakMatch(
  shelf: Shelf,
  row: number,
  kind: Kind | null,
  kindIds: readonly string[],
): boolean {
  if (!kind || !shelf.kind) return shelf.named?.has(row) === false;
  return isSecondaryVariety(kind, shelf.kind) || kindIds.includes(cutProduceId);
}

/** Null for an offer with no price that she can have. */
export function evaluatePurchase(
  shelf: Shelf,
  row: number,
  { quantity, hasCard }: Wish,
): Purchase | null {
  const pricing = pricingAt(shelf, row);
  const kind = kindOf(pricing.kinds, shelf.kind) ?? shelf.kind;
  const { need } = shelf;
  const stated = need.type === 'amount' ? need.amount : null;
  if (stated && pricing.pricedPer && !pricing.size) {
    // Loose goods are weighed out to the amount that she asked for.
    const { measure } = pricing.pricedPer;
    const value = amountIn(measure, stated, kind);
    pricing.size = value ? { value, measure } : null;
  }

  const { measure } = stated ?? shelf.usual;
  const weighed = weighedPack(pricing);
  const getName = () => shelf.index.names.getText(row);
  const size = getPackAmount(measure, weighed ?? pricing.size, getName, kind);
  const termUsual = amountIn(measure, shelf.usual, kind);
  const kindUsual = amountIn(measure, kind && kind.usual, kind) ?? termUsual;
  // All packs of unknown size get the same amount, so that they rank by price.
  const assumed = size ?? termUsual ?? stated?.value ?? 1;

  const holds = need.type === 'containers' ? readContainers(getName()) : 1;
  const requiredPacks =
    quantity * (need.type === 'amount' ? need.amount.value / assumed : need.count / holds);
  const packs = Math.max(1, Math.ceil(requiredPacks - coverTolerance));
  const cost = costOf(pricing, packs, hasCard);
  if (cost === null) return null;

  const isBulk = size !== null && size > (kindUsual ?? size) * bulkFactor + 1e-9;
  // A pack of unknown size cannot be known to cover an amount.
  const hasUnsuitableSize = stated ? size === null : isBulk;
  return {
    row,
    packs,
    cost,
    weighed,
    amount: (size ?? 0) * packs,
    isCounted: measure === 'piece',
    tier: (hasUnsuitableSize ? 1 : 0) + (isWeakMatch(shelf, row, kind, pricing.kinds) ? 2 : 0),
    score: stated ? cost : Math.round((cost * 1e4) / (requiredPacks * assumed)),
  };
}

function bestFirst(a: Purchase, b: Purchase): number {
  return (
    a.tier - b.tier || a.score - b.score || a.cost - b.cost || b.amount - a.amount || a.row - b.row
  );
}

/** The shelf's priced offers, best first. */
export function rank(shelf: Shelf, wish: Wish): Purchase[] {
  return shelf.rows.flatMap((row) => evaluatePurchase(shelf, row, wish) ?? []).sort(bestFirst);
}

export function bestAmong(shelf: Shelf, rows: readonly number[], wish: Wish): Purchase | null {
  return rows.reduce<Purchase | null>((best, row) => {
    const purchase = evaluatePurchase(shelf, row, wish);
    return purchase && (!best || bestFirst(purchase, best) < 0) ? purchase : best;
  }, null);
}

/** The rows that can be best for some quantity or card. Of those at a flat price, one always wins. */
export function contendersOf(shelf: Shelf): readonly number[] {
  if (shelf.need.type !== 'packs') return shelf.rows;
  const { cells } = shelf.index;
  const flat: number[] = [];
  const varying: number[] = [];
  shelf.rows.forEach((row) => {
    const varies =
      cells.promotion(row)?.rule || cells.pricedPer(row) || cells.cardPrice(row) !== null;
    (varies ? varying : flat).push(row);
  });
  const best = bestAmong(shelf, flat, { quantity: 1, hasCard: false });
  return best ? [best.row, ...varying] : varying;
}
