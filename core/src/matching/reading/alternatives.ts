import { isFood } from '../lexicon/tree';
import { findHead, rankOf } from './head';
import { isMention, isPlural, type Mention, type Phrase } from './phrase';
import { readPieces, type Piece } from './pieces';
import type { Word } from './word';

interface Part {
  words: Word[];
  pieces: readonly Piece[];
  head: Mention | null;
  /** A size closes a product, so that it shares no words with the next. */
  isClosed: boolean;
}

function split(phrase: Phrase): Part[] {
  const lists: Piece[][] = [[]];
  phrase.pieces.forEach((piece, at) => {
    const next = phrase.pieces[at + 1]?.cue;
    const isComma = piece.last.text === ',' && next !== 'size' && next !== 'number';
    if (piece.cue === 'or' || isComma) lists.push([]);
    else if (piece.clause !== 'brand' || piece.name?.strength !== 'strong')
      lists[lists.length - 1]?.push(piece);
  });
  return lists
    .filter((list) => list.length > 0)
    .map((list) => {
      const words = list.flatMap((piece) => piece.words);
      const pieces = readPieces(words, phrase.dictionary);
      return {
        words,
        pieces,
        head: findHead({ ...phrase, pieces }),
        isClosed: list.some(({ cue }) => cue === 'size'),
      };
    });
}

const isFlavour = (head: Mention | null) => head?.kind.role === 'flavour' && !isPlural(head);

/** Whether two runs of words, side by side, make a name that neither has alone. */
function join(left: readonly Word[], right: readonly Word[], { dictionary }: Phrase): boolean {
  let count = 0;
  return readPieces([...left, ...right], dictionary).some(({ words, name }) => {
    const spans = count < left.length && (count += words.length) > left.length;
    return (
      spans &&
      name?.strength === 'strong' &&
      name.regions.length === 0 &&
      (dictionary.language.compounds || name.text.includes(' '))
    );
  });
}

/** The noun that a later product lends: "Apple or Orange Juice". */
function findSharedSuffix(part: Part, lender: Part | undefined, phrase: Phrase): readonly Word[] {
  const noun = lender?.head;
  if (!noun || part.isClosed || noun.name.strength === 'brand') return [];
  const { head } = part;
  // "Apfel- oder Orangensaft"
  if (part.words[part.words.length - 1]?.bound)
    return (phrase.dictionary.partsOf(noun.last) ?? [noun.last]).slice(-1);
  // Two brands share one noun: "Ajax or Palmolive Dish Soap".
  if (head?.name.strength === 'brand' && !isFood(head.kind.category))
    return head.kind.category === noun.kind.category ? noun.words : [];
  if (head?.name.strength === 'strong' && (isPlural(head) || rankOf(head.kind) > rankOf(noun.kind)))
    return [];
  const ends = noun.words.map((_, at) => noun.words.slice(at));
  const joining = ends.find((end) => join(part.words, end, phrase));
  const hasFlavour =
    noun.words.length > 1 || lender.pieces.some((piece) => isMention(piece) && piece.at < noun.at);
  if (joining && (hasFlavour || !head)) return joining;
  return head &&
    hasFlavour &&
    head.kind.plain &&
    rankOf(head.kind) < rankOf(noun.kind) &&
    noun.last.sense.kind &&
    (isFlavour(head) || noun.words.length === 1)
    ? [noun.last]
    : [];
}

/** The words that an earlier product lends: "Frozen Peas or Corn", "Chicken Breasts or Thighs". */
function sharedStart(part: Part, lender: Part | undefined, phrase: Phrase): readonly Word[] {
  const noun = lender?.head;
  if (!noun || lender.isClosed) return [];
  const cues = lender.pieces.filter(
    ({ at, cue, maker }) =>
      at < noun.at &&
      (maker !== null ||
        cue === 'frozen' ||
        cue === 'tinned' ||
        cue === 'dried' ||
        cue === 'seasoned' ||
        cue === 'imitation'),
  );
  const start = noun.words.slice(0, -1);
  const isVariety =
    (isFlavour(part.head) && noun.kind.role !== 'flavour') ||
    (part.head !== null && rankOf(noun.kind) - rankOf(part.head.kind) > 1);
  const shared = isVariety ? noun.words : join(start, part.words, phrase) ? start : [];
  return [...cues.flatMap(({ words }) => words), ...shared];
}

/** The products of a flyer's line, such as "Green Zucchini or Eggplant", each with the words that it shares. */
export function alternativesOf(phrase: Phrase): Phrase[] {
  if (!phrase.pieces.some(({ cue }) => cue === 'or')) return [phrase];
  const parts = split(phrase);
  return parts.map((part, at) => {
    const closedAt = parts.findIndex(({ isClosed }, other) => other >= at && isClosed);
    const later = parts
      .slice(at + 1, closedAt < 0 ? undefined : closedAt + 1)
      .filter(({ head }) => head);
    const earlier = parts.slice(0, at).filter(({ head, isClosed }) => head !== null || isClosed);
    const size =
      closedAt > at
        ? (parts[closedAt]?.words.filter(({ sense }) => sense.cue === 'size') ?? [])
        : [];
    const words = [
      ...sharedStart(part, earlier.pop(), phrase),
      ...part.words,
      ...findSharedSuffix(part, later.pop(), phrase),
      ...size,
    ];
    return { ...phrase, pieces: readPieces(words, phrase.dictionary) };
  });
}
