import type { Amount, Measure } from '../catalog/measure';
import { readCount } from '../catalog/size-text';
import { readStoredKind } from '../matching/lexicon/stored';
import type { Kind } from '../matching/lexicon/tree';
import { stem, wordsOf } from '../matching/text';
import { Memo } from '../memo';

const storedKinds = new Memo<string, Kind | null>(10_000);
const preserved = ['tinned', 'dried', 'pickled'];

/** Tinned tomatoes are counted by the tin, so the weight of a tomato says nothing about them. */
function readKind(stored: string): Kind | null {
  const read = readStoredKind(stored);
  return (
    read &&
    (preserved.includes(read.variant ?? '') ? { ...read.kind, pieceGrams: null } : read.kind)
  );
}

/** An offer's kind: the first that is a variety of `wanted`, or else the first that this release knows. */
export function kindOf(kindIds: readonly string[], wanted: Kind | null = null): Kind | null {
  let first: Kind | null = null;
  for (const id of kindIds) {
    const kind = storedKinds.get(id, readKind);
    if (kind && (!wanted || kind.lineage.includes(wanted.id))) return kind;
    first ??= kind;
  }
  return first;
}

/** An amount in another measure, or null if that is unknown. A litre of groceries counts as a kilogram. */
export function amountIn(
  measure: Measure,
  amount: Amount | null,
  kind: Kind | null,
): number | null {
  if (!amount) return null;
  if ((amount.measure === 'piece') === (measure === 'piece')) return amount.value;
  if (!kind?.pieceGrams) return null;
  return measure === 'piece'
    ? (amount.value * 1000) / kind.pieceGrams
    : (amount.value * kind.pieceGrams) / 1000;
}

const onePiece: Amount = { value: 1, measure: 'piece' };
const several =
  /(?:s|en|eln|äpfel)$|\b(?:pack|bag|bunch|punnet|twin|baby|mini|frozen|(?:dic|slic|chopp|grat|mash|shredd|cook|peel)ed)\b/i;

const wordsOfKind = new Memo<Kind, Set<string>>(1000);
const stemsOf = ({ entry }: Kind) => new Set(wordsOf(`${entry.en} ${entry.de}`).map(stem));

/** "Iceberg Lettuce" is one lettuce: produce whose name ends in its kind's own word, in the singular. */
function isOnePiece(name: string, kind: Kind): boolean {
  if (several.test(name)) return false;
  return wordsOfKind
    .get(kind, stemsOf)
    .has(stem(wordsOf(name.slice(name.lastIndexOf(' ') + 1)).pop() ?? ''));
}

/**
 * A pack's amount in `measure`, from `size` or else from its name. Null if it is unknown.
 * `getName` is called only when needed, because a store's index decodes each name on demand.
 */
export function getPackAmount(
  measure: Measure,
  size: Amount | null,
  getName: () => string,
  kind: Kind | null,
): number | null {
  if (!size) {
    const isProduce = kind?.category === 'fruit' || kind?.category === 'vegetables';
    return isProduce && isOnePiece(getName(), kind) ? amountIn(measure, onePiece, kind) : null;
  }
  // A count in the name ("80 Tea Bags 250 g") is exact, unlike a conversion by `pieceGrams`.
  const needsCount = measure === 'piece' && size.measure !== 'piece';
  const statedCount = needsCount ? readCount(getName()) : null;
  return statedCount?.value ?? amountIn(measure, size, kind);
}
