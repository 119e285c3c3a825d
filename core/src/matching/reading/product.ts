import { Memo } from '../../memo';
import { listOf } from '../languages/language';
import type { Variant } from '../lexicon/stored';
import { cutProduceId, isAnimal, isFood, isKin, isRaw, kindById, type Kind } from '../lexicon/tree';
import { holds } from './department';
import { isFlavoured } from './flavoured';
import { inferForm } from './form';
import { nameProduct } from './naming';
import { isOtherThing } from './other-thing';
import { isMention, statedSize, type Named, type Phrase } from './phrase';
import { readPieces, readWords } from './pieces';
import { findScatteredNames } from './scattered';

/** One thing that a product is. */
export interface Reading {
  kind: Kind;
  variant: Variant | null;
}

/** Any food on the pets' shelves is for pets. The baby shelves also hold toys named after food. */
function feedOf({ kind, department, pieces }: Named): Kind | null {
  if (!isFood(kind.category) || department?.main.length !== 1) return null;
  if (department.main[0] === 'pets') return kindById('pet-food');
  return department.main[0] === 'baby' && statedSize(pieces)?.measure === 'kg'
    ? kindById('baby-food')
    : null;
}

/** Pet food that is named as a treat is the same animal's treat: "Whiskas Snacks". */
function findPetTreat({ kind, unused, dictionary }: Named): Kind | null {
  if (kind.category !== 'pets') return null;
  const { petTreat } = dictionary.language;
  if (!unused.some(({ last }) => petTreat.test(last.text))) return null;
  if (kind.lineage.includes('cat-food')) return kindById('cat-treat');
  return kind.lineage.includes('dog-food') ? kindById('dog-treat') : null;
}

/** "Tortillas" are chips when they are salted or sold among the snacks. */
function findTortillaChips({ kind, head, unused, department }: Named): Kind | null {
  if (kind.id !== 'tortilla-wrap' || !head.last.text.startsWith('tortilla')) return null;
  const isSnack =
    department?.main[0] === 'snacks' ||
    unused.some(({ last }) => /^(?:salted|gesalzen|nacho)$/.test(last.text));
  return isSnack ? kindById('tortilla-chip') : null;
}

const babyAgePattern =
  /\b(?:[4-9]|1[02]) (?:\+ months?|months? \+)|\b(?:ab|nach) (?:dem )?\d+ monat/;

/** Food that states a baby's minimum age is baby food. For cheese and ham, months are a ripening time. */
function findBabyFood({ kind, pieces }: Named): Kind | null {
  if (!isFood(kind.category) || !pieces.some(({ last }) => last.text.startsWith('mon')))
    return null;
  if (kind.lineage.includes('cheese') || kind.lineage.includes('ham')) return null;
  const text = pieces.flatMap(({ words }) => words.map((word) => word.text)).join(' ');
  return babyAgePattern.test(text) ? kindById('baby-food') : null;
}

const minIcedTeaLitres = 0.45;

/** Tea that is sold by volume is iced tea. */
function findIcedTea({ kind, pieces, department }: Named): Kind | null {
  if (!kind.lineage.includes('tea') || !holds(department, 'drinks')) return null;
  const size = statedSize(pieces);
  return size?.measure === 'l' && size.value >= minIcedTeaLitres ? kindById('iced-tea') : null;
}

const minLoafKg = 0.45;

/** A "sandwich" that weighs as much as a loaf and names no filling is sandwich bread. */
function findSandwichBread({ kind, head, unused, pieces }: Named): Kind | null {
  if (kind.id !== 'sandwich' || head.last.text !== 'sandwich' || head.words.length > 1) return null;
  const size = statedSize(pieces);
  const isLoaf = size?.measure === 'kg' && size.value >= minLoafKg && !unused.some(isMention);
  return isLoaf ? kindById('sandwich-bread') : null;
}

/** The additional kind of fresh produce that is sold cut up. It ranks after whole produce. */
function findCutProduceKinds({ kind, unused, dictionary }: Named): Kind[] {
  const isProduce = kind.category === 'fruit' || kind.category === 'vegetables';
  const isCut =
    isProduce && unused.some(({ last }) => dictionary.language.cutProduce.test(last.text));
  const cutProduce = isCut ? kindById(cutProduceId) : null;
  return cutProduce ? [cutProduce] : [];
}

const usualWords = new Memo<string, string>(Infinity);

/** The kind that the lexicon has for a kind in a form, such as tinned tomatoes or vegan cheese. */
function kindFor(
  variant: Exclude<Variant, 'mixed'>,
  { kind, head, department, dictionary }: Named,
): Kind | undefined {
  const text = usualWords.get(dictionary.language.cues[variant], (list) =>
    listOf(list)
      .slice(0, variant === 'dried' ? 2 : 1)
      .join(' '),
  );
  const said = readPieces(readWords(text, dictionary), dictionary);
  return findScatteredNames(kind, head, { pieces: [...said, head], department, dictionary })[0]
    ?.kind;
}

function isImitation({ kind, unused }: Named): boolean {
  return (
    isAnimal(kind) && unused.some(({ cue, clause }) => cue === 'imitation' && clause !== 'for')
  );
}

/** What the name of one product says that it is. */
export function readProduct(phrase: Phrase): Reading[] {
  const named = nameProduct(phrase);
  if (!named) return [];
  const { kind, others } = named;
  const beside = (variant: Variant, plain?: Kind | null): Reading[] => [
    ...(plain ? [{ kind: plain, variant: null }] : []),
    { kind, variant },
  ];

  const contextKind =
    feedOf(named) ??
    findPetTreat(named) ??
    findTortillaChips(named) ??
    findSandwichBread(named) ??
    findBabyFood(named) ??
    findIcedTea(named);
  if (contextKind) return [{ kind: contextKind, variant: null }];
  if (isImitation(named)) return beside('imitation', kindFor('imitation', named));
  // Chips in the freezer are not crisps, but the lexicon knows frozen chips.
  if (isOtherThing(named))
    return beside(
      'mixed',
      phrase.department?.keeps === 'frozen' && !isRaw(kind) ? kindFor('frozen', named) : null,
    );
  // Orange and mango juice is not orange juice, but it is still juice.
  const isBlend =
    kind.category === 'drinks' &&
    kind.plain &&
    others.some((other) => other.entry.parent === kind.entry.parent && !isKin(kind, other));
  if (isBlend || isFlavoured(kind, named))
    return beside(
      'mixed',
      kind.lineage.map(kindById).find((wider) => !wider?.plain),
    );

  const form = kind.forms && inferForm(kind.forms, named);
  if (form && !kind.forms?.includes(form)) return beside(form, kindFor(form, named));
  const plainOthers = others.filter((other) => !isFlavoured(other, named));
  const cutKinds = form === 'fresh' ? findCutProduceKinds(named) : [];
  return [kind, ...plainOthers, ...cutKinds].map((one) => ({
    kind: one,
    variant: form && one.forms && form !== one.forms[0] ? form : null,
  }));
}
