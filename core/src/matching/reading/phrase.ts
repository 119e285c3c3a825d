import type { Amount } from '../../catalog/measure';
import type { Department } from '../lexicon/departments';
import type { Name } from '../lexicon/names';
import type { Kind } from '../lexicon/tree';
import type { Dictionary } from './dictionary';
import type { Piece } from './pieces';

/** The name of one product, and what is known around it. */
export interface Phrase {
  pieces: readonly Piece[];
  department: Department | null;
  dictionary: Dictionary;
}

/** A piece that names a kind. */
export type Mention = Piece & { name: Name; kind: Kind };

/** A phrase whose product has been named. */
export interface Named extends Phrase {
  head: Piece;
  kind: Kind;
  /** Further varieties: grated cheese that is also cheddar. */
  others: readonly Kind[];
  /** The pieces that had no part in naming it. */
  unused: readonly Piece[];
}

export function isMention(piece: Piece): piece is Mention {
  return piece.kind !== null;
}

export function isUnknown({ kind, cue, maker, clause }: Piece): boolean {
  return !kind && !cue && !maker && clause !== 'brand';
}

export function isPlural({ last }: Piece): boolean {
  return /(?:[sn]|sse|rne)$/.test(last.text) && !last.singular.endsWith(last.text.slice(-2));
}

export function says(pieces: readonly Piece[], cue: Piece['cue']): boolean {
  return pieces.some((piece) => piece.cue === cue);
}

/** Fruit among the fruit, or cheese in the dairy. */
export function isOwnShelf({ category }: Kind, department: Department | null): boolean {
  return department?.keeps === 'fresh' && department.main.includes(category);
}

/**
 * Whether a cue before fresh produce is an adjective or a variety, not a preparation:
 * "Crisp & Sweet Lettuce" anywhere, or "Finger Chillies" in the produce department.
 */
export function describesProduce(piece: Piece, { kind, head, pieces, department }: Named): boolean {
  if (piece.at > head.at || (kind.category !== 'fruit' && kind.category !== 'vegetables'))
    return false;
  if (piece.cue === 'dish' && !isPlural(piece) && isOwnShelf(kind, department)) return true;
  if (/^(?:zesty|zingy)$/.test(piece.last.text) && kind.category === 'fruit') return true;
  return [-1, 1].some(
    (step) =>
      pieces[piece.at + step]?.cue === 'and' && pieces[piece.at + 2 * step]?.cue === 'descriptor',
  );
}

/** The size of one pack, as the name states it. */
export function statedSize(pieces: readonly Piece[]): Amount | null {
  return (
    pieces.find(({ cue, last }) => cue === 'size' && last.unit?.measure !== 'piece')?.last.unit ??
    null
  );
}
