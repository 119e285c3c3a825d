import { listOf, type Language } from '../languages/language';
import { readNames, type Name } from '../lexicon/names';
import type { Variant } from '../lexicon/stored';
import { isA, isAnimal, kindById, type Kind } from '../lexicon/tree';
import { nameOf, vocabularyOf, type Vocabulary } from '../lexicon/vocabulary';
import { dictionaryOf } from '../reading/dictionary';
import { statedForm } from '../reading/form';
import { findHead } from '../reading/head';
import { isMention, isUnknown, says, type Mention, type Phrase } from '../reading/phrase';
import { readPieces, readWords, type Piece } from '../reading/pieces';
import { normalise, stem, wordsOf } from '../text';
import { qualifiersOf, type Qualifier } from './qualifiers';

/** A term as one language reads it. */
export interface Wish {
  kind: Kind;
  /** Set where the term asks for other than the plain thing in its usual forms. */
  variants: readonly Variant[] | null;
  /** Whether a flavoured product, or one made from the kind, will do if it has the words. */
  takesMixed: boolean;
  qualifiers: readonly Qualifier[];
  /** The words that the language does not know. */
  unread: readonly string[];
}

/** The words of a brand or a narrow name that a product of the kind must still have. */
function ownWords(name: Name, kind: Kind, language: Language): string[] {
  if (name.strength === 'brand') return wordsOf(name.text);
  if (!name.narrow) return [];
  const usual = wordsOf(
    readNames(kind.entry[language.code], kind.id).find(({ narrow }) => !narrow)?.text ?? '',
  ).map(stem);
  return wordsOf(name.text).filter((word) => !usual.includes(stem(word)) && word !== 'and');
}

/** "KitKat" is also written "Kit Kat", and "hand wash" "handwash". */
function nameQualifiers(name: Name, kind: Kind, language: Language): Qualifier[] {
  const words = ownWords(name, kind, language);
  const spellings = [
    wordsOf(name.text).join(''),
    name.text.replace(/([a-z])([A-Z])/g, '$1 $2'),
  ].map((text) => ` ${wordsOf(text).map(stem).join(' ')} `);
  return qualifiersOf(words, language).map((qualifier) => [...qualifier, ...spellings]);
}

const silentCues = new Set<Piece['cue']>([
  'break',
  'and',
  'or',
  'with',
  'in',
  'for',
  'of',
  'pack',
  'loose',
  'flavoured',
]);

/** The head with one more word, in either order: "milk almond", "Tomaten getrocknet". */
function widen(head: Mention, { pieces, dictionary }: Phrase): { name: Name; used: Piece[] } {
  const textOf = ({ words }: Piece) => words.map(({ text }) => text).join(' ');
  for (const piece of pieces.filter(({ at, clause }) => at !== head.at && clause === 'main')) {
    const endings = dictionary.language.compounds ? ['', 'e', 'er', 'es', 'n'] : [''];
    const name = endings
      .map((ending) => nameOf(`${textOf(piece)}${ending} ${textOf(head)}`, dictionary.vocabulary))
      .find(Boolean);
    if (name && name !== head.name) return { name, used: [head, piece] };
  }
  return { name: head.name, used: [head] };
}

function readPhrase(phrase: Phrase): Wish | null {
  const { language } = phrase.dictionary;
  const found = findHead(phrase);
  // "Kerrygold butter" asks for butter, and the brand is one more word to meet.
  const head =
    phrase.pieces
      .filter(isMention)
      .find(
        ({ name, kind }) =>
          found?.name.strength === 'brand' && name.strength === 'strong' && isA(found.kind, kind),
      ) ?? found;
  if (!head) return null;
  const { name, used } = widen(head, phrase);
  const kind = kindById(name.id) ?? head.kind;

  const fillers = listOf(normalise(language.fillers));
  const repeats = (piece: Piece) =>
    piece.kind !== null &&
    piece.name?.strength === 'strong' &&
    !piece.name.narrow &&
    isA(kind, piece.kind);
  const rest = phrase.pieces.filter(
    (piece) =>
      !used.includes(piece) &&
      !silentCues.has(piece.cue) &&
      !repeats(piece) &&
      !fillers.includes(piece.last.text),
  );
  const form = kind.forms ? statedForm(rest) : undefined;
  const variant = isAnimal(kind) && says(rest, 'imitation') ? 'imitation' : form;
  // A brand among the cues, such as Alpro, is still a word to meet.
  const isSaid = ({ cue, last }: Piece) =>
    cue === 'fresh' ||
    (cue === 'tinned' && !kind.forms) ||
    (cue === variant &&
      (cue !== 'imitation' ||
        /^(?:veg|p[fl]|based|free|dairy|meat|alt|ersatz|sub)/.test(last.text)));
  const asked = rest.filter((piece) => !isSaid(piece));
  return {
    kind,
    variants: variant
      ? [variant]
      : kind.forms && rest.some(({ maker }) => maker)
        ? ['fresh', 'frozen', 'tinned', 'dried']
        : null,
    takesMixed: asked.some(
      (piece) =>
        (piece.name && piece.name.strength !== 'brand') ||
        piece.cue === 'seasoned' ||
        piece.cue === 'dish' ||
        piece.cue === 'accessory' ||
        (isUnknown(piece) && piece.at > head.at),
    ),
    qualifiers: [
      ...nameQualifiers(name, kind, language),
      ...qualifiersOf(
        asked.flatMap(({ words }) => words.filter(({ link }) => link).map(({ text }) => text)),
        language,
      ),
    ],
    unread: rest.filter(isUnknown).map(({ last }) => last.text),
  };
}

/** Null where the locale's language has no kind for the words. */
export function readWish(text: string, locale: string): Wish | null {
  const vocabulary = vocabularyOf(locale);
  if (!vocabulary) return null;
  // Most terms are a name and no more, and need none of the lists that product names do.
  const name = nameOf(text, vocabulary);
  const kind = name && kindById(name.id);
  if (kind)
    return {
      kind,
      variants: null,
      takesMixed: false,
      qualifiers: nameQualifiers(name, kind, vocabulary.language),
      unread: [],
    };
  const dictionary = dictionaryOf(vocabulary);
  return readPhrase({
    pieces: readPieces(readWords(text, dictionary), dictionary),
    department: null,
    dictionary,
  });
}

/** The words that mean nothing in a language. */
export function unknownWords(text: string, vocabulary: Vocabulary): string[] {
  const dictionary = dictionaryOf(vocabulary);
  return wordsOf(text).filter((word) => !dictionary.senseOfWord(word));
}
