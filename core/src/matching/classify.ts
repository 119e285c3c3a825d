import { categories, type Category } from '../catalog/category';
import { languages } from './languages/language';
import { aisles } from './lexicon/aisles';
import { departments, type Department } from './lexicon/departments';
import { storedKind } from './lexicon/stored';
import { isFood, kindById } from './lexicon/tree';
import { nameOf, vocabularyOf } from './lexicon/vocabulary';
import { alternativesOf } from './reading/alternatives';
import { departmentOf, holds } from './reading/department';
import { shelfDictionaryOf, type Dictionary } from './reading/dictionary';
import { findImpliedKind } from './reading/implied-kind';
import { appendPackSize, type PackSize } from './reading/pack-size';
import { readPieces, readWords, type Piece } from './reading/pieces';
import { readProduct, type Reading } from './reading/product';

/** Raise this with any change to the code that reads names. */
const rulesVersion = 6;

interface Product extends PackSize {
  name: string;
  brand: string | null;
  keywords: readonly string[];
  /** The retailer's own wording. */
  category: string | null;
}

/** Some feeds set the brand apart only by its capitals: "HONEY FARM Salted Butter". */
const capitalBrand = /^[^a-zß-ÿ]{5,} (?=[A-Z][a-z]{2})/;

/** A name's pieces, with its brand in front, and the brand's own words marked as naming nothing. */
function readProductPieces(product: Product, dictionary: Dictionary): Piece[] {
  const { name, brand } = product;
  const words = appendPackSize(readWords(name, dictionary), product, dictionary);
  const brandText = brand ?? capitalBrand.exec(name)?.[0];
  if (!brandText) return readPieces(words, dictionary);
  const brandWords = readWords(brandText, dictionary);
  const isInName = brandWords.every(({ text }) => words.some((word) => word.text === text));
  const pieces = readPieces(isInName ? words : [...brandWords, ...words], dictionary);
  const brandEnd = pieces.findIndex(
    (piece, index) =>
      index >= brandWords.length ||
      !piece.words.every(({ text }) => brandWords.some((word) => word.text === text)),
  );
  const hasNameAfterBrand = pieces.some(({ at, name }) => at >= brandEnd && name !== null);
  for (const piece of pieces.slice(0, Math.max(brandEnd, 0))) {
    // A brand field may contain the product's noun: "Hillcrest Tequila".
    const role = piece.kind?.role;
    const canNameProduct =
      role === 'product' || role === 'kit' || (role === 'ingredient' && piece.at === brandEnd - 1);
    if (!piece.cue && (hasNameAfterBrand || !canNameProduct)) piece.clause = 'brand';
  }
  return pieces;
}

/** Where the name says nothing, a keyword or the last level of the category may be a kind's name. */
function readLabels(
  { keywords, category }: Product,
  { vocabulary }: Dictionary,
  department: Department | null,
): Reading[] {
  const labels = [
    ...keywords,
    ...(category
      ?.split(/[>|»/]/)
      .slice(1)
      .slice(-1) ?? []),
  ];
  return labels.flatMap((label) => {
    const name = nameOf(label, vocabulary);
    const kind = name?.strength === 'strong' ? kindById(name.id) : null;
    return kind && (!department || holds(department, kind.category))
      ? [{ kind, variant: null }]
      : [];
  });
}

function inferCategory(
  reading: Reading | undefined,
  department: Department | null,
  pieces: readonly Piece[],
): Category {
  const shelved = department?.main[0];
  if (!reading) return shelved ?? 'other';
  const { kind, variant } = reading;
  if (
    isFood(kind.category) &&
    (department?.keeps === 'frozen' || pieces.some(({ cue }) => cue === 'frozen'))
  )
    return 'frozen';
  const form = variant ?? kind.forms?.[0];
  if (form === 'frozen') return 'frozen';
  const isProduce = kind.category === 'fruit' || kind.category === 'vegetables';
  if (isProduce && (form === 'tinned' || form === 'dried' || form === 'pickled')) return 'pantry';
  // A product that only mentions a fruit is usually a drink or a sweet.
  if (variant === 'mixed' && kind.category === 'fruit' && !shelved) return 'other';
  return variant === 'mixed' && shelved && !department.main.includes(kind.category)
    ? shelved
    : kind.category;
}

/** What a product is. `kinds` is stored with the offer, and is what terms are matched against. */
export function classify(
  product: Product,
  locale: string,
): { kinds: string[]; category: Category; themes: string[] } {
  const vocabulary = vocabularyOf(locale);
  const dictionary = vocabulary && shelfDictionaryOf(vocabulary);
  const pieces = dictionary ? readProductPieces(product, dictionary) : [];
  const shelf = product.category ? departmentOf(product.category) : null;
  const departmentFor = (own: readonly Piece[]) =>
    shelf ?? own.find(({ maker, at }) => maker && at < 2)?.maker ?? null;

  const readings: Reading[] = [];
  if (dictionary) {
    for (const phrase of alternativesOf({ pieces, department: shelf, dictionary })) {
      readings.push(...readProduct({ ...phrase, department: departmentFor(phrase.pieces) }));
    }
    if (readings.length === 0) readings.push(...readLabels(product, dictionary, shelf));
    const impliedKind = readings.length === 0 && findImpliedKind(pieces, shelf);
    if (impliedKind) readings.push({ kind: impliedKind, variant: null });
  }

  const kinds = new Set<string>();
  const themes = new Set<string>();
  for (const { kind, variant } of readings) {
    kinds.add(storedKind(kind.id, variant));
    if (variant === 'imitation') themes.add('plant-based');
    if (variant !== 'mixed') for (const theme of kind.themes) themes.add(theme);
  }
  if (pieces.some(({ cue }) => cue === 'organic')) themes.add('organic');
  const category =
    categories.find((own) => own === product.category) ??
    inferCategory(readings[0], departmentFor(pieces), pieces);
  return { kinds: [...kinds], category, themes: [...themes] };
}

let version: string | undefined;

/** Differs between releases that may classify a product differently. */
export function classifierVersion(): string {
  if (version) return version;
  const data = JSON.stringify([aisles, departments, languages.map(({ cues }) => cues)]);
  let hash = 0;
  for (let at = 0; at < data.length; at++) hash = (Math.imul(hash, 31) + data.charCodeAt(at)) >>> 0;
  return (version = `${rulesVersion}-${hash.toString(36)}`);
}
