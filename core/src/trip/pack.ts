import type { Amount, Measure } from '../catalog/measure';
import { readStoredKind } from '../matching/lexicon/stored';
import type { Kind } from '../matching/lexicon/tree';
import { stem, wordsOf } from '../matching/text';

/** An offer's kind: the first that is a variety of `wanted`, or else the first that this release knows. */
export function kindOf(kindIds: readonly string[], wanted: Kind | null = null): Kind | null {
  let first: Kind | null = null;
  for (const id of kindIds) {
    const kind = readStoredKind(id)?.kind ?? null;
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

/** "Iceberg Lettuce" is one lettuce: produce whose name ends in its kind's own word, in the singular. */
export function impliedSize(name: string, kind: Kind | null): Amount | null {
  if (!kind?.pieceGrams || (kind.category !== 'fruit' && kind.category !== 'vegetables'))
    return null;
  if (several.test(name)) return null;
  const last = stem(wordsOf(name).pop() ?? '');
  return wordsOf(`${kind.entry.en} ${kind.entry.de}`).some((word) => stem(word) === last)
    ? onePiece
    : null;
}
