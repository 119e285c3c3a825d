import type { Department } from '../lexicon/departments';
import { isFood, isKin, isRaw, kindById, type Kind } from '../lexicon/tree';
import { holds } from './department';
import { findBrand } from './head';
import { sellsFruitByVolume } from './pack-size';
import {
  describesProduce,
  isOwnShelf,
  isPlural,
  isUnknown,
  says,
  statedSize,
  type Named,
} from './phrase';

const smallestBirdKg = 0.9;
const maxSachetKg = 0.06;
const maxFlavouredPackKg = 0.5;

/** Whether `kind` is commonly sold in a department of another category: eggs with meat, dips with crisps. */
function isShelvedWithCompanion(kind: Kind, { main }: Department): boolean {
  if (main.includes('meat') && kind.lineage.includes('egg')) return true;
  if (main.includes('bakery') && kind.lineage.includes('pie')) return true;
  if (main.includes('drinks')) return kind.id === 'lemon-juice' || kind.id === 'lime-juice';
  return main.includes('snacks') && kind.lineage.includes('dip');
}

function isOnWrongShelf({ kind, head, department, pieces }: Named): boolean {
  if (!department || !(isFood(kind.category) || isRaw(kind))) return false;
  // A maker of tins may also make a juice.
  if (
    !isRaw(kind) &&
    department.keeps &&
    department.keeps !== 'frozen' &&
    pieces.some(({ maker }) => maker === department)
  )
    return false;
  if (isShelvedWithCompanion(kind, department)) return false;
  // Nuts are sold all over a shop, but salt or honey among the snacks is a flavour.
  if (kind.lineage.includes('nut') && isPlural(head)) return !department.main.every(isFood);
  const isSeasoning =
    kind.role === 'flavour' &&
    kind.category === 'pantry' &&
    !isPlural(head) &&
    !kind.forms?.includes('fresh') &&
    !kind.lineage.includes('dried-fruit');
  return isSeasoning ? !department.main.includes('pantry') : !holds(department, kind.category);
}

/** Tea by the litre is a soft drink, cola by the gram is a sweet, and a can of gin is a mixed drink. */
function hasWrongMeasure({
  kind: { category, usual, lineage, role },
  pieces,
  dictionary,
}: Named): boolean {
  const size = statedSize(pieces);
  const has = (pattern: RegExp) => pieces.some(({ last }) => pattern.test(last.text));
  if (lineage.includes('spirit') && has(/^(?:(?:250|275|330|355|440) ml|0\.(?:25|33) l|cans?)$/))
    return true;
  // Produce and spices are not sold in bottle sizes.
  if (role === 'flavour' && has(/^(?:0\.\d+ l|\d+ cl)$/)) return true;
  if (category === 'fruit' && has(/\d l$/) && !sellsFruitByVolume(dictionary)) return true;
  // Broth in a soup tin is soup.
  if (lineage.includes('stock') && has(/^broth$/) && has(/^(?:3[89]\d|[4-6]\d\d) g$/)) return true;
  if (category === 'fruit' && has(/^x$/) && size) return true;
  if (category === 'drinks')
    return usual.measure === 'l' && size?.measure === 'kg' && !has(/ (?:oz|ounces?|[cm]?l)$/);
  const isDry =
    category === 'coffee' ||
    category === 'snacks' ||
    category === 'bakery' ||
    lineage.includes('cheese');
  return isDry && usual.measure !== 'l' && (size?.measure === 'l' || has(/^(?:abv|canned)$/));
}

/** "Chicken Bites", "Cheesecake Kit" */
function hasOtherNoun(named: Named): boolean {
  const { kind, head, unused } = named;
  const isBare = isRaw(kind) && isFood(kind.category);
  return unused.some((piece) => {
    const { cue, clause, at, segment, last } = piece;
    if (clause !== 'main' || (cue !== 'accessory' && cue !== 'dish')) return false;
    if (describesProduce(piece, named)) return false;
    if (last.text === 'drink' && kind.lineage.includes('plant-milk')) return false;
    if (
      last.text === 'mix' &&
      (kind.category === 'snacks' || kind.category === 'pets' || kind.lineage.includes('cheese')) &&
      kind.id !== 'chocolate'
    )
      return false;
    if (isBare && kind.plain) return at > head.at || !last.bound;
    const follows = at > head.at && segment === head.segment;
    return (
      follows && (cue === 'accessory' || kind.plain || (isBare && head.name?.strength !== 'brand'))
    );
  });
}

/** In German even a weak noun names the product when it comes first: "Brotaufstrich Ei-Bacon". */
function followsWeakNoun({ kind, head, unused, dictionary }: Named): boolean {
  if (!dictionary.language.compounds || !isRaw(kind) || head.name?.strength === 'brand')
    return false;
  if (!kind.plain && kind.category !== 'meat') return false;
  return unused.some(
    (piece) =>
      piece.at < head.at &&
      piece.clause === 'main' &&
      piece.name?.strength === 'weak' &&
      piece.kind?.role === 'product' &&
      !piece.kind.entry.umbrella &&
      !piece.last.bound &&
      (piece.kind.category === 'snacks' || piece.kind.category === 'pantry'),
  );
}

/** Whether a maker of tins or dry goods uses the noun for a flavour or a pasta shape ("Muscheln"). */
function isFlavourOfPantryMaker({ kind, pieces }: Named): boolean {
  const maker = pieces.find((piece) => piece.maker?.main[0] === 'pantry')?.maker;
  if (!maker) return false;
  if (kind.id === 'mussel' || kind.id === 'sausage') return maker.keeps === 'ambient';
  return kind.lineage.includes('cheese') || kind.lineage.includes('bacon');
}

/** Whether a name for a meal, dessert or cake denotes its dry mix, by its maker or its weight. */
function isDryMix({ kind: { lineage }, pieces }: Named): boolean {
  const maker = pieces.find((piece) => piece.maker)?.maker;
  if (lineage.includes('cake') || lineage.includes('muffin'))
    return maker?.main[0] === 'pantry' && maker.keeps === 'ambient';
  const isMeal = lineage.includes('ready-meal');
  if (isMeal && maker?.keeps === 'dried') return true;
  if (!isMeal && !lineage.includes('custard') && !lineage.includes('cream-pudding')) return false;
  const size = statedSize(pieces);
  const isMultipack = pieces.some(({ last }) => last.text === 'x');
  return size?.measure === 'kg' && size.value <= maxSachetKg && !isMultipack;
}

/** Whether a bare English "cream" is a biscuit, cosmetic or liqueur: "Ginger Creams", "Acme Miracle Cream". */
function isNonDairyCream({ kind, head, pieces, department }: Named): boolean {
  if (kind.id !== 'cream' || head.name?.text !== 'cream' || department?.keeps === 'fresh')
    return false;
  return isPlural(head) || pieces.filter(isUnknown).length > 1;
}

/** Whether a singular fruit has a claim that only processed food makes: "Lemon Zero Sugar", "Pfirsich vegan". */
function hasDietaryClaim({ kind, head, unused, department }: Named): boolean {
  if (kind.category !== 'fruit' || isPlural(head) || department) return false;
  return unused.some(
    (piece) =>
      piece.cue === 'imitation' || (piece.clause === 'absent' && piece.kind?.id === 'sugar'),
  );
}

/** "Liver & Bacon" and "Sausages with Mash" are meals. */
function isPartOfMeal({ kind, head, unused, pieces }: Named): boolean {
  if (!isRaw(kind) || head.name?.strength === 'brand') return false;
  return unused.some(({ at, clause, name, kind: other }) => {
    if (!other || name?.strength !== 'strong' || isKin(kind, other)) return false;
    if (clause === 'with' || clause === 'in') return kind.category === 'meat' && !isRaw(other);
    if (
      clause !== 'main' ||
      Math.abs(at - head.at) !== 2 ||
      pieces[(at + head.at) / 2]?.cue !== 'and'
    )
      return false;
    return at < head.at
      ? head.words.length === 1 || kind.role === 'flavour'
      : other.role === kind.role;
  });
}

/** A compound is what its last part is: "Erdbeer-Traum", "Tortenring". */
function startsCompound({ kind, head, pieces, dictionary }: Named): boolean {
  if (
    !dictionary.language.compounds ||
    !head.last.bound ||
    head.name?.strength === 'brand' ||
    kind.category === 'pets'
  )
    return false;
  // For cleaning and care products a dish cue is only the dosage form: "Spülmittelkonzentrat".
  const hasDosageForms = kind.category === 'household' || kind.category === 'drugstore';
  const end = pieces.find(({ at, last }) => at > head.at && !last.bound);
  return (
    end !== undefined &&
    (isUnknown(end) ||
      (head.last.bound === 'closed' &&
        ((end.cue === 'dish' && !hasDosageForms) || end.cue === 'loose')))
  );
}

/** German puts a flavour last, so "Milka Joghurt" may well be chocolate. */
function followsOtherBrand(named: Named): boolean {
  const { kind, department, dictionary } = named;
  if (
    !dictionary.language.compounds ||
    !isFood(kind.category) ||
    department?.main.includes(kind.category)
  )
    return false;
  const brand = findBrand(named)?.kind;
  return brand !== undefined && brand.category !== kind.category && kind.category !== 'frozen';
}

/** Whether the name is unbranded produce followed by one unknown word, its variety: "Mango Keitt". */
function endsInVariety({
  kind,
  head,
  pieces,
  dictionary: { language, vocabulary },
}: Named): boolean {
  const isNounFirst = language.compounds || language.backwards.includes(vocabulary.region);
  const isProduce = kind.category === 'fruit' || kind.category === 'vegetables';
  if (!isNounFirst || !isProduce || head.last.bound) return false;
  const hasBrand = pieces.some(({ clause, cue, maker }) => maker ?? (clause === 'brand' && !cue));
  return !hasBrand && pieces.filter(isUnknown).length === 1;
}

/** The name goes on to a noun that is not known: "Banana Hanger". */
function endsInUnknown(named: Named): boolean {
  const { kind, head, pieces, department, dictionary } = named;
  if (!kind.plain || !isRaw(kind) || head.name?.strength === 'brand') return false;
  // Varieties of cheese or coffee trail foreign words, and a plural is seldom the first of two nouns.
  if ((kind.entry.parent && !kind.forms?.includes('fresh')) || isPlural(head)) return false;
  const next = pieces.find(({ at, cue }) => at > head.at && cue !== 'descriptor' && cue !== 'and');
  const isNoun = next?.segment === head.segment && next.clause === 'main' && isUnknown(next);
  return (
    isNoun &&
    !endsInVariety(named) &&
    (!dictionary.language.compounds || (!department && kind.forms !== null && head.at > 0))
  );
}

/** A singular fruit or spice after a word that may be the product: "Fizzco Cherry", "Knusperkissen Zimt". */
function looksLikeFlavour({ kind, head, pieces, dictionary }: Named): boolean {
  if (!kind.plain || !isRaw(kind) || isPlural(head) || head.name?.strength === 'brand')
    return false;
  const strangers = pieces.filter((piece) => piece.at < head.at && isUnknown(piece));
  // "Suction Plate Koala - Cream"
  if (strangers.filter(({ segment }) => segment < head.segment).length > 1) return true;
  if (kind.role !== 'flavour') return false;
  if (
    dictionary.language.compounds &&
    kind.category !== 'vegetables' &&
    strangers.some(
      ({ at, last }) => at > (strangers[0]?.at === 0 ? 1 : 0) && at === head.at - 1 && !last.bound,
    )
  )
    return true;
  if (kind.category !== 'fruit') return false;
  const size = statedSize(pieces);
  const isSmall = (kind.pieceGrams ?? 0) < 50 && /[sn]$/.test(head.name?.text ?? '');
  return (
    size?.measure === 'l' ||
    (isSmall && head.at > 0) ||
    (strangers.length > 0 && size !== null && size.value <= maxFlavouredPackKg) ||
    strangers.length > 1
  );
}

/** Raw meat is sold by its cut or whole, so "Bang Bang Chicken 400 g" is a dish. */
function isNamedDish({ kind, head, pieces }: Named): boolean {
  const isAnimal =
    kind.category === 'meat' &&
    kind.plain &&
    !kind.entry.umbrella &&
    kindById(kind.entry.parent ?? '')?.entry.umbrella;
  if (
    !isAnimal ||
    head.words.length > 1 ||
    head.last.text.length > 9 ||
    says(pieces, 'fresh') ||
    says(pieces, 'loose')
  )
    return false;
  const next = pieces[head.at + 1];
  if (next?.cue === 'descriptor' || next?.kind?.category === 'meat') return false;
  const kg = statedSize(pieces)?.value;
  return kg
    ? kg < smallestBirdKg
    : pieces.some((piece) => piece.at > 0 && (isUnknown(piece) || piece.cue === 'in'));
}

const signs = [
  isOnWrongShelf,
  hasWrongMeasure,
  hasOtherNoun,
  followsWeakNoun,
  isFlavourOfPantryMaker,
  isDryMix,
  isNonDairyCream,
  hasDietaryClaim,
  isPartOfMeal,
  followsOtherBrand,
];
const doubts = [startsCompound, endsInUnknown, looksLikeFlavour, isNamedDish];

/** Whether the product is something else that is only made from the kind, or goes with it. */
export function isOtherThing(named: Named): boolean {
  if (signs.some((sign) => sign(named))) return true;
  // Fresh produce has more names of varieties than any list could hold.
  const isProduce =
    named.kind.forms !== null &&
    named.kind.role === 'flavour' &&
    (isOwnShelf(named.kind, named.department) || says(named.unused, 'loose'));
  return !isProduce && doubts.some((doubt) => doubt(named));
}
