import { isFood, isKin, kindById, type Kind } from '../lexicon/tree';
import { holds } from './department';
import { isPackingLiquid, statedSize } from './form';
import { isMention, isPlural, type Mention, type Phrase } from './head';
import type { Piece } from './pieces';

const smallestBirdKg = 0.9;

const isUnknown = ({ kind, cue, maker, clause }: Piece) =>
  !kind && !cue && !maker && clause !== 'brand';

function isAddition(kind: Kind, head: Piece, piece: Mention): boolean {
  if (piece.name.strength === 'brand' || !isFood(piece.kind.category) || isPackingLiquid(piece))
    return false;
  if (
    piece.name.strength === 'weak' &&
    (piece.kind.entry.umbrella || (piece.at < head.at && !kind.forms))
  )
    return false;
  return !isKin(kind, piece.kind) && !kind.madeOf.some((id) => piece.kind.lineage.includes(id));
}

/** Whether something was added to a thing whose name means it plain: garlic mushrooms, BBQ ribs. */
export function isFlavoured(kind: Kind, head: Piece, unused: readonly Piece[]): boolean {
  return (
    kind.plain &&
    unused.some((piece) => {
      if (piece.clause === 'absent' || piece.clause === 'for' || piece.clause === 'brand')
        return false;
      return isMention(piece)
        ? isAddition(kind, head, piece)
        : piece.cue === 'seasoned' ||
            piece.cue === 'flavoured' ||
            (piece.cue === 'style' && kind.role === 'ingredient' && kind.category !== 'dairy');
    })
  );
}

/** Whether the name goes on to a noun that is not known: "Banana Hanger", "Erdbeer-Traum". */
function endsInUnknown(head: Piece, kind: Kind, { pieces, dictionary }: Phrase): boolean {
  if (dictionary.language.compounds) {
    const end = pieces.find(({ at, last }) => at >= head.at && !last.bound);
    return end !== undefined && isUnknown(end);
  }
  if (kind.role === 'product' || !kind.plain) return false;
  // Cheeses, pastas and spirits trail foreign words: "Gorgonzola Piccante".
  if (kind.entry.parent && !kind.forms) return false;
  const next = pieces.filter(
    ({ at, segment, clause }) => at > head.at && segment === head.segment && clause === 'main',
  );
  const stop = next.find((piece) => piece.cue === 'of' || isUnknown(piece));
  return stop !== undefined && stop.cue !== 'of';
}

/** With no shelf to go by, "Brandname Cherry 330 ml" must not pass for fruit. */
function looksLikeFlavour(head: Piece, kind: Kind, { pieces, department }: Phrase): boolean {
  if (kind.role !== 'flavour' || !kind.forms || isPlural(head)) return false;
  const size = statedSize(pieces);
  if (size?.measure === 'l') return true;
  const isSoldSingly = (kind.pieceGrams ?? Infinity) >= 250 || !head.name?.text.match(/[sn]$/);
  return (
    pieces.some((piece) => isUnknown(piece) && (piece.at > 0 || !department)) &&
    (size
      ? kind.category === 'fruit' || !isSoldSingly
      : (kind.pieceGrams ?? 0) < 50 && kind.category === 'fruit')
  );
}

/** Raw meat is sold by its cut or whole, so "Bang Bang Chicken 400 g" is a dish. */
function isNamedDish(head: Piece, kind: Kind, { pieces }: Phrase): boolean {
  if (
    kind.category !== 'meat' ||
    !kind.plain ||
    head.words.length > 1 ||
    !kindById(kind.entry.parent ?? '')?.entry.umbrella
  )
    return false;
  if (
    pieces.some(
      ({ at, cue }) =>
        cue === 'fresh' || cue === 'loose' || (at === head.at + 1 && cue === 'descriptor'),
    )
  )
    return false;
  const kg = statedSize(pieces)?.value;
  return (
    !kind.entry.umbrella &&
    pieces[head.at + 1]?.kind?.category !== 'meat' &&
    (kg ? kg < smallestBirdKg : pieces.some((piece) => piece.at > 0 && isUnknown(piece)))
  );
}

/** Tea by the litre is a soft drink, and cola by the gram is a sweet. */
function hasWrongMeasure({ category, usual, lineage }: Kind, { pieces }: Phrase): boolean {
  const says = (pattern: RegExp) => pieces.some(({ last }) => pattern.test(last.text));
  if (usual.measure === 'l')
    return category === 'drinks' && says(/^[\d.]+ k?g$/) && !says(/ [cm]?l$/);
  const isDry =
    category === 'coffee' ||
    category === 'snacks' ||
    category === 'bakery' ||
    lineage.includes('cheese');
  return isDry && (statedSize(pieces)?.measure === 'l' || says(/^(?:abv|fl)$/));
}

function isOnWrongShelf(kind: Kind, head: Piece, { department }: Phrase): boolean {
  if (!department || !isFood(kind.category)) return false;
  // Nuts and raisins are sold all over a shop. Salt and honey among the snacks are a flavour.
  const isSeasoning = kind.role === 'flavour' && !kind.forms && !isPlural(head);
  return isSeasoning
    ? !department.main.includes(kind.category) &&
        !department.main.includes('pantry') &&
        !kind.lineage.includes('dried-fruit')
    : !holds(department, kind.category);
}

/** "Liver & Bacon" and "Salt & Vinegar" are neither of their halves. */
function isHalfOfPair(
  kind: Kind,
  head: Piece,
  unused: readonly Piece[],
  { pieces }: Phrase,
): boolean {
  const isOther = (at: number) =>
    unused.some(
      (piece) =>
        piece.at === at &&
        piece.clause === 'main' &&
        piece.name?.strength === 'strong' &&
        piece.kind !== null &&
        !isKin(kind, piece.kind) &&
        (at < head.at || piece.kind.role === kind.role),
    );
  return [-1, 1].some(
    (side) =>
      head.at + side > 0 &&
      pieces[head.at + side]?.cue === 'and' &&
      isOther(head.at + 2 * side) &&
      (side > 0 || head.words.length === 1 || kind.role === 'flavour'),
  );
}

/** Whether the product is something else that is only made from the kind, or goes with it. */
export function isOtherThing(
  kind: Kind,
  head: Piece,
  unused: readonly Piece[],
  phrase: Phrase,
): boolean {
  if (isOnWrongShelf(kind, head, phrase) || hasWrongMeasure(kind, phrase)) return true;
  const isRaw = kind.role !== 'product' && isFood(kind.category);
  const isBrand = head.name?.strength === 'brand';
  for (const piece of unused) {
    const follows = piece.at > head.at && piece.segment === head.segment;
    if (piece.clause !== 'main' || !(follows || (isRaw && kind.plain))) continue;
    if (piece.cue === 'accessory' || (piece.cue === 'dish' && (kind.plain || (isRaw && !isBrand))))
      return true;
  }
  if (isBrand && !kind.plain) return false;
  if (isRaw && isHalfOfPair(kind, head, unused, phrase)) return true;

  const { department } = phrase;
  const isOwnShelf = department?.main.includes(kind.category) && department.keeps === 'fresh';
  if (kind.role === 'flavour' && (isOwnShelf || unused.some(({ cue }) => cue === 'loose')))
    return false;
  return (
    endsInUnknown(head, kind, phrase) ||
    looksLikeFlavour(head, kind, phrase) ||
    isNamedDish(head, kind, phrase)
  );
}
