import { Memo } from '../../memo';
import { isJoiner, type Name } from '../lexicon/names';
import { isA, isFood, isKin, isRaw, kindById, type Kind } from '../lexicon/tree';
import { tokenise } from '../text';
import type { Dictionary } from './dictionary';
import type { Phrase } from './phrase';
import { readPieces, readWords, type Piece } from './pieces';
import type { Sense } from './word';

/** A part of a name: any variety of a kind, any word for a form, or one word. */
type Part = Pick<Piece, 'kind' | 'cue' | 'words'>;

/** A lexicon name taken apart, so that "grated cheese" is found in "Cheddar, Mature, Grated". */
interface Pattern {
  kind: Kind;
  /** The kind that the product must already be, if the name holds one. */
  anchor: Kind | null;
  /** Where the anchor is a weak name, the product must use that very name. */
  weak: Name | null;
  others: readonly Part[];
  /** The parts that follow the anchor in the name. */
  trailing: readonly Part[];
  /** Whether the name contains "and" or "of", as "gin and tonic" does. */
  hasJoiner: boolean;
}

// Any word with one of these cues serves for another: "canned" for "tinned".
const sharedCues = new Set<Sense['cue']>(['tinned', 'frozen', 'imitation']);

function partsOf(text: string, dictionary: Dictionary): Piece[] {
  const written = readWords(text, dictionary).filter(({ link }) => link);
  const [only] = written;
  const words = only && written.length === 1 ? (dictionary.partsOf(only) ?? []) : written;
  if (words.length < 2) return [];
  const splits = [1, words.length - 1].map((at) =>
    [words.slice(0, at), words.slice(at)].flatMap((half) => readPieces(half, dictionary)),
  );
  return splits.reduce((fewest, parts) => (parts.length < fewest.length ? parts : fewest));
}

function buildPatterns(text: string, kind: Kind, dictionary: Dictionary): Pattern[] {
  const pieces = partsOf(text, dictionary);
  const parts = pieces.map((piece) =>
    piece.name?.strength === 'strong' ? piece : { ...piece, kind: null },
  );
  const hasJoiner = tokenise(text).some(isJoiner);
  const lastStrong = parts.map((part) => part.kind !== null).lastIndexOf(true);
  const anchors = pieces.filter(
    (piece, at) =>
      at === lastStrong ||
      (at > lastStrong && piece.name?.strength === 'weak' && at === pieces.length - 1),
  );
  const anchored = anchors.map((anchor) => {
    const at = pieces.indexOf(anchor);
    return {
      kind,
      anchor: anchor.kind,
      weak: at === lastStrong ? null : anchor.name,
      others: parts.filter((_, other) => other !== at),
      trailing: parts.slice(at + 1),
      hasJoiner,
    };
  });
  // Apart, "hot" and "dog" mean nothing, but "dishwasher" and "tablets" still do.
  const isFree =
    parts.length > 0 &&
    lastStrong < 0 &&
    (kind.category === 'household' || kind.category === 'drugstore' || kind.category === 'pets');
  return [
    ...anchored,
    ...(isFree ? [{ kind, anchor: null, weak: null, others: parts, trailing: [], hasJoiner }] : []),
  ].filter(({ anchor }) => anchor !== kind);
}

function keyOfPart({ kind, cue, words }: Part): string {
  return kind ? kind.id : sharedCues.has(cue) ? String(cue) : (words[0]?.base ?? '');
}

const indexes = new Memo<Dictionary, Map<string, Map<string, Pattern[]>>>(Infinity);

/** Patterns by their anchor, then by their first other part. */
function indexPatterns(dictionary: Dictionary): Map<string, Map<string, Pattern[]>> {
  const index = new Map<string, Map<string, Pattern[]>>();
  for (const name of dictionary.vocabulary.names.pages().flatMap((page) => [...page.values()])) {
    const kind =
      name.strength === 'strong' && name.regions.length === 0 && !name.exact
        ? kindById(name.id)
        : null;
    for (const pattern of kind ? buildPatterns(name.text, kind, dictionary) : []) {
      const byPart = index.get(pattern.anchor?.id ?? '') ?? new Map<string, Pattern[]>();
      const [key = ''] = pattern.others.map(keyOfPart);
      index.set(pattern.anchor?.id ?? '', byPart.set(key, [...(byPart.get(key) ?? []), pattern]));
    }
  }
  return index;
}

function findPartPieces(part: Part, pieces: readonly Piece[], head: Piece | null): Piece[] | null {
  const { kind, cue } = part;
  const whole = pieces.find((piece) =>
    kind
      ? piece !== head && piece.kind && piece.name?.strength === 'strong' && isA(piece.kind, kind)
      : sharedCues.has(cue) && piece.cue === cue,
  );
  if (whole) return [whole];
  // A word inside another phrase is unavailable: "sour cream" does not make cheese a cream cheese.
  const available = pieces.filter((piece) => {
    if (piece.words.length === 1) return piece !== head;
    if (piece.cue === 'descriptor' && part.words.length === 1) return false;
    return !kind && (piece === head || !piece.kind);
  });
  const found = part.words.flatMap(
    ({ base }) => available.find(({ words }) => words.some((word) => word.base === base)) ?? [],
  );
  return found.length === part.words.length ? found : null;
}

/** A name whose parts all stand somewhere in a phrase, and the pieces that they stand in. */
export interface Scattered {
  kind: Kind;
  used: readonly Piece[];
  /** It is one more variety of the head's family, and not another thing. */
  isVariety: boolean;
}

/** Whether only descriptors separate `piece` from `head`. */
function isBeside(piece: Piece, head: Piece, pieces: readonly Piece[]): boolean {
  return pieces
    .slice(Math.min(piece.at, head.at) + 1, Math.max(piece.at, head.at))
    .every(({ cue }) => cue === 'descriptor' || cue === 'organic');
}

function matchPattern(
  pattern: Pattern,
  kind: Kind | null,
  head: Piece | null,
  { pieces, dictionary }: Phrase,
): Scattered | null {
  const { anchor, others } = pattern;
  if (pattern.weak && pattern.weak !== head?.name) return null;
  const isVariety = anchor !== null && isKin(pattern.kind, anchor);
  // Under an umbrella, and among cuts of meat, one kind rules out its siblings.
  const isExclusive = anchor?.entry.umbrella ?? anchor?.category === 'meat';
  if (
    isVariety &&
    isExclusive &&
    kind &&
    !isA(pattern.kind, kind) &&
    !isA(kind, pattern.kind) &&
    !pattern.kind.entry.umbrella
  )
    return null;
  const reaches = ({ clause }: Piece) =>
    clause === 'main' ||
    clause === 'taste' ||
    (clause === 'for' && (isVariety || !isFood(pattern.kind.category))) ||
    others.some(
      ({ cue }) => cue === clause || (clause === 'absent' && (cue === 'free' || cue === 'without')),
    );
  const within = pieces.filter(reaches);
  const used: Piece[] = [];
  for (const part of others) {
    const found = findPartPieces(part, within, head);
    const piece = found?.[0];
    if (!piece) return null;
    used.push(...found);
    if (!head || !kind || piece === head) continue;
    // "Pasta & Sauce" is not pasta sauce.
    const isConjunct =
      part.kind !== null &&
      Math.abs(piece.at - head.at) === 2 &&
      pieces[(piece.at + head.at) / 2]?.cue === 'and';
    if (isConjunct && !pattern.hasJoiner && (!isVariety || anchor.entry.umbrella)) return null;
    const trails = pattern.trailing.includes(part);
    // A beef roast is not roast beef, nor are white eggs egg whites.
    const keepsOrder =
      part.cue === 'cooked' ||
      (!isVariety && (part.cue === 'descriptor' || !dictionary.language.compounds));
    if (trails && keepsOrder && (piece.at < head.at || piece.segment !== head.segment)) return null;
    if (isVariety) continue;
    // A German compound is already specific: "Essig WC-Reiniger" is not an "Essigreiniger".
    if (dictionary.language.compounds && part.kind && kind !== anchor) return null;
    // It takes more to make another thing: "Rich & Smooth Tea" is no biscuit, and brie no cream cheese.
    if (part.cue === 'descriptor' && others.length === 1 && !isBeside(piece, head, pieces))
      return null;
    if (part.kind?.entry.umbrella && piece.kind !== part.kind && !pattern.weak && !isRaw(kind))
      return null;
    if (part.kind && kind.madeOf.includes(part.kind.id) && kind !== anchor) return null;
    if (isFood(kind.category) && !isFood(pattern.kind.category) && pattern.kind.category !== 'pets')
      return null;
  }
  return used.every((piece) => piece === head) ? null : { kind: pattern.kind, used, isVariety };
}

/** The names, in any order, that say more of a kind than its own does; the longest first. */
export function findScatteredNames(
  kind: Kind | null,
  head: Piece | null,
  phrase: Phrase,
): Scattered[] {
  const { pieces, dictionary } = phrase;
  const index = indexes.get(dictionary, indexPatterns);
  const found: Scattered[] = [];
  for (const anchorId of kind?.lineage ?? ['']) {
    const byPart = index.get(anchorId);
    if (!byPart) continue;
    const tryKey = (key: string) => {
      const patterns = byPart.get(key);
      if (!patterns) return;
      for (const pattern of patterns) {
        const scattered = matchPattern(pattern, kind, head, phrase);
        if (scattered) found.push(scattered);
      }
    };
    for (const piece of pieces) {
      if (
        piece.cue === 'size' ||
        piece.cue === 'break' ||
        (piece === head && piece.words.length === 1)
      )
        continue;
      for (const { base } of piece.words) tryKey(base);
      if (piece !== head) piece.kind?.lineage.forEach(tryKey);
      if (sharedCues.has(piece.cue)) tryKey(String(piece.cue));
    }
  }
  return found.sort((a, b) => b.used.length - a.used.length);
}
