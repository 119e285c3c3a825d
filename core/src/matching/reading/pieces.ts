import type { Amount } from '../../catalog/measure';
import { isJoiner } from '../lexicon/names';
import { isRaw } from '../lexicon/tree';
import { tokenise } from '../text';
import type { Dictionary } from './dictionary';
import { unknown, type Sense, type Word } from './word';

/** Where in a name a piece stands. Only `main` can name the product. */
type Clause = 'main' | 'with' | 'in' | 'for' | 'absent' | 'taste' | 'brand';

/** One or more words that are read together: "olive oil", "no added", "500 g". */
export interface Piece extends Sense {
  words: readonly Word[];
  last: Word;
  at: number;
  clause: Clause;
  /** Counts the commas, dashes, brackets, sizes and packs before it. */
  segment: number;
}

const longestPhrase = 5;
const longestName = 60;

const size: Sense = { ...unknown, cue: 'size' };

function sizeWord(figure: string, unitText: string, { value, measure }: Amount): Word {
  const text = `${figure} ${unitText}`;
  const unit = { value: value * Number(figure), measure };
  return {
    text,
    exact: figure,
    link: figure,
    singular: figure,
    base: figure,
    sense: size,
    unit,
    bound: null,
    start: figure,
    sequels: null,
  };
}

/** A hyphen binds a word to the next, and a number and its unit become one word. */
export function readWords(text: string, dictionary: Dictionary): Word[] {
  const words: Word[] = [];
  let previous: Word | undefined;
  // Few names need the replacement, and the test is cheaper.
  const joined = / (?:%|oz)/i.test(text) ? text.replace(/(fl)\.? (?=oz)| (?=%)/gi, '$1') : text;
  for (const written of joined.split(' ', longestName)) {
    for (const word of dictionary.read(written)) {
      if (previous?.sense.cue === 'number' && word.unit && !word.bound) {
        previous = sizeWord(previous.text, word.text, word.unit);
        words[words.length - 1] = previous;
      } else if (word.text !== '-') words.push((previous = word));
      else if (previous) words[words.length - 1] = { ...previous, bound: 'hyphen' };
    }
  }
  return words.length > longestName ? words.slice(0, longestName) : words;
}

const endsPhrase = ({ sense }: Word) => sense.cue === 'break' || sense.cue === 'size';

/** Groups words into the longest known phrases, from the right, where a phrase has its noun. */
export function readPieces(words: readonly Word[], dictionary: Dictionary): Piece[] {
  const pieces: Piece[] = [];
  let end = words.length;
  for (let last = words[end - 1]; last; last = end > 0 ? words[end - 1] : undefined) {
    let { sense } = last;
    let start = end - 1;
    let next = last;
    let lead = '';
    for (let at = end - 2; at >= 0 && at >= end - longestPhrase && !endsPhrase(last); at--) {
      const word = words[at];
      if (!word || endsPhrase(word)) break;
      if (!word.link) continue;
      lead = word.link + lead;
      const mayBeKnown =
        word.sequels?.has(next.start) ??
        (word.sense.cue !== 'number' || at === 0 || word.text.length === 1);
      const phrase = mayBeKnown
        ? dictionary.senseOf(lead + last.exact, lead + last.singular)
        : undefined;
      if (phrase && !isChance(phrase, words.slice(at, end))) [sense, start] = [phrase, at];
      next = word;
    }
    const { name, kind, cue, maker } = sense;
    pieces.push({
      name,
      kind,
      cue,
      maker,
      words: words.slice(start, end),
      last,
      at: 0,
      clause: 'main',
      segment: 0,
    });
    end = start;
  }
  return markClauses(pieces.reverse());
}

/** Words can run together as a name does without being it: "Cheese & Crackers", "Saft Orange". */
function isChance({ name, kind }: Sense, words: readonly Word[]): boolean {
  if (!name) return false;
  if (words.some(({ link }) => !link)) return !tokenise(name.text).some(isJoiner);
  const isPluralCompound = kind?.role === 'flavour' && /^[A-Z]\S+[el]n$/.test(name.text);
  return (
    isPluralCompound &&
    words[0]?.sense.kind?.role === 'product' &&
    !words[words.length - 1]?.text.endsWith('n')
  );
}

function markClauses(pieces: Piece[]): Piece[] {
  let clause: Clause = 'main';
  let segment = 0;
  let named = false;
  pieces.forEach((piece, at) => {
    const { cue } = piece;
    const before = at > 0 ? pieces[at - 1] : undefined;
    const after = pieces[at + 1]?.cue;
    if (cue === 'size' || cue === 'break') {
      segment++;
      if (piece.last.text !== ',') clause = 'main';
    }
    if (cue === 'pack' && before?.cue !== 'number' && !piece.last.bound) segment++;
    // After a cut of meat, "roast" is a raw joint and not a cooking method: "Pork Belly Roast".
    if (piece.last.text === 'roast' && cue === 'cooked' && named && !pieces[at + 1]?.kind)
      piece.cue = 'descriptor';
    // Before any noun, these words belong to a brand or a slogan: "All in One", "Made with Love".
    if (
      (named || (cue !== 'for' && before && (!before.cue || piece.last.text === 'mit'))) &&
      (cue === 'with' || cue === 'in' || cue === 'for') &&
      after !== 'number'
    )
      clause = cue;

    // "Zero Cookies" are still cookies, and cream of tomato soup is soup.
    const isAdded = !piece.kind || isRaw(piece.kind);
    if ((isAdded && (before?.cue === 'without' || after === 'free')) || isShare(before, piece))
      piece.clause = 'absent';
    else if (
      (before?.cue === 'like' && (isAdded || piece.words.length === 1)) ||
      after === 'flavoured' ||
      after === 'style'
    )
      piece.clause = 'taste';
    else piece.clause = named || piece.kind?.role !== 'product' ? clause : 'main';
    piece.at = at;
    piece.segment = segment;
    named ||=
      piece.clause === 'main' &&
      (cue === 'dish' || (piece.name !== null && piece.name.strength !== 'brand'));
  });
  return pieces;
}

/** "5% fat" and "0% sugar" say how much there is of something, not what the product is. */
function isShare(before: Piece | undefined, piece: Piece): boolean {
  const figure = before?.last.text;
  return figure === '0%'
    ? piece.kind?.id === 'sugar' || piece.cue === 'dish'
    : piece.cue === 'dish' && !!figure?.endsWith('%');
}
