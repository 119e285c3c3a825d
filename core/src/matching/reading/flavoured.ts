import { isFood, isKin, isRaw, type Kind } from '../lexicon/tree';
import { isPackingLiquid } from './form';
import { describesProduce, isMention, isOwnShelf, type Mention, type Named } from './phrase';

function isAddition(kind: Kind, piece: Mention, { head, pieces, department }: Named): boolean {
  const { strength } = piece.name;
  if (!isFood(piece.kind.category) || isPackingLiquid(piece) || isKin(kind, piece.kind))
    return false;
  if (strength === 'brand') return piece.at > head.at && pieces[piece.at - 1]?.cue === 'and';
  if (
    strength === 'weak' &&
    piece.clause !== 'taste' &&
    (piece.kind.entry.umbrella ||
      (piece.at < head.at && piece.kind.category !== 'pantry' && piece.kind.category !== 'coffee'))
  )
    return false;
  // Among fresh vegetables, the word before names a variety: "Honigtomaten", "Banana Shallots".
  const isVariety =
    piece.at === head.at - 1 && kind.role === 'flavour' && isOwnShelf(kind, department);
  if (
    isVariety &&
    (piece.last.bound === 'closed' || piece.kind.category !== kind.category) &&
    piece.kind.role !== 'ingredient'
  )
    return false;
  return !kind.madeOf.some((id) => piece.kind.lineage.includes(id));
}

/** Whether something was added to a thing whose name means it plain: garlic mushrooms, BBQ ribs. */
export function isFlavoured(kind: Kind, named: Named): boolean {
  if (!kind.plain) return false;
  const isSavoury =
    kind.category === 'meat' ||
    kind.category === 'fish' ||
    (kind.category === 'pantry' && !isRaw(kind));
  return named.unused.some((piece) => {
    const { clause, cue } = piece;
    if (clause === 'absent' || clause === 'for' || clause === 'brand') return false;
    // "Typ 630" is a grade.
    if (cue === 'number') return false;
    if (isMention(piece)) return isAddition(kind, piece, named);
    if (cue === 'pickled') return !kind.forms;
    if (cue !== 'seasoned' && clause !== 'taste') return cue === 'style' && isSavoury;
    const nextCue = named.pieces[piece.at + 1]?.cue;
    if (nextCue === 'style') return isSavoury;
    // "Classic Flavour" adds no ingredient.
    return (cue !== 'descriptor' || isSavoury) && !describesProduce(piece, named);
  });
}
