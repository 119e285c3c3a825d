import type { Department } from '../lexicon/departments';
import { roles } from '../lexicon/entry';
import { nameOf } from '../lexicon/vocabulary';
import { isA, isFood, isKin, isRaw, type Kind } from '../lexicon/tree';
import { holds } from './department';
import { isMention, isOwnShelf, isPlural, type Mention, type Phrase } from './phrase';
import type { Piece } from './pieces';

const product = roles.indexOf('product');

/** Shampoo and cat food may be named after any food, so they outrank it, except on a food shelf. */
export function rankOf({ role, category }: Kind, department: Department | null = null): number {
  if (isFood(category) || role !== 'product') return roles.indexOf(role);
  return category === 'other' || !holds(department, category) ? product : roles.length;
}

/** In English the noun comes last, unless a comma, a dash or a size has ended the name. */
function winsEnglishTie(earlier: Mention, later: Mention): boolean {
  // A closing word for the aisle adds nothing: "Tortilla Chips Cheese Crisps", "Yogurt Dessert".
  const isVaguer =
    earlier.words.length > later.words.length &&
    earlier.kind.entry.parent === (later.kind.entry.parent ?? '');
  const isAisle =
    later.kind.entry.umbrella &&
    later.kind.category === earlier.kind.category &&
    later.kind.category === 'dairy';
  return earlier.segment === later.segment && !isAisle && !(isVaguer && later.at > earlier.at + 1);
}

/** Whether the later mention is the earlier one's variety, put after it: "Sugar Icing". */
function isBackwards(
  earlier: Mention,
  later: Mention,
  { pieces, dictionary: { language, vocabulary } }: Phrase,
): boolean {
  const between = pieces.slice(earlier.at + 1, later.at);
  if (!language.backwards.includes(vocabulary.region) || between[0]?.cue === 'and') return false;
  if (
    earlier.words.length > 1 &&
    !isRaw(earlier.kind) &&
    later.words.length === 1 &&
    isFood(later.kind.category)
  ) {
    if (between.length > 0 || pieces[later.at + 1]?.cue === 'and') return true;
  }
  const textOf = (list: readonly Piece[]) =>
    list.flatMap(({ words }) => words.map(({ text }) => text)).join(' ');
  return (
    [[later], [...between, later]].some((start) =>
      nameOf(textOf([...start, earlier]), vocabulary),
    ) &&
    (between.length < 2 || !isRaw(earlier.kind))
  );
}

/** In German the noun comes first, unless the two are a compound that was written apart. */
function winsGermanTie(earlier: Mention, later: Mention): boolean {
  const isFirstPart = isRaw(earlier.kind)
    ? !later.kind.plain
    : earlier.kind.category === 'dairy' &&
      later.kind.category === 'pantry' &&
      later.last.text.length > 6;
  return later.at === earlier.at + 1 && (earlier.kind.plain || isFirstPart);
}

/** Whether `earlier` is a coating or marinade of `later`: "Yogurt Coated Raisins", "Cider Ham". */
function isTreatment(earlier: Mention, later: Mention, { pieces, dictionary }: Phrase): boolean {
  if (dictionary.language.compounds || earlier.segment !== later.segment) return false;
  const next = pieces[earlier.at + 1];
  if (next?.cue === 'seasoned' && next.last.text.endsWith('ed'))
    return earlier.words.length === 1 && !isPlural(earlier) && isPlural(later);
  return earlier.kind.category === 'drinks' && later.kind.category === 'meat' && next === later;
}

/** Whether `later` is a flavour after a complete plural name: "Stock Pots Red Wine". */
function isTrailingFlavour(earlier: Mention, later: Mention, { pieces }: Phrase): boolean {
  return (
    earlier.words.length > 1 &&
    !isRaw(earlier.kind) &&
    (later.kind.category === 'drinks' || later.kind.category === 'dairy') &&
    later.kind.category !== earlier.kind.category &&
    isFood(earlier.kind.category) &&
    isPlural(earlier) &&
    !isPlural(later) &&
    pieces[earlier.at + 1]?.cue !== 'and'
  );
}

/** Whether `later` only adds a broader class to a drink: "Iced Tea Soft Drink", "Prosecco Rosé Wine". */
function isDrinkClass({ kind }: Mention, later: Mention): boolean {
  if (kind.lineage.includes('sparkling-wine'))
    return later.kind.lineage.includes('wine') && !later.kind.lineage.includes('sparkling-wine');
  return (
    kind.id === 'iced-tea' && (later.kind.id === 'soft-drink' || later.kind.lineage.includes('tea'))
  );
}

/** Whether `later` is the milk or cream that `earlier` is made from: "Brie Double Cream". */
function isSourceMilk(earlier: Mention, later: Mention): boolean {
  const { lineage } = later.kind;
  return (
    earlier.kind.lineage.includes('cheese') &&
    (lineage.includes('milk') || lineage.includes('double-cream'))
  );
}

/** Whether `later` is the drink that the vinegar `earlier` is made from: "Vinegar, Red Wine". */
function isVinegarSource(earlier: Mention, later: Mention): boolean {
  return earlier.kind.lineage.includes('vinegar') && later.kind.lineage.includes('wine');
}

/** Whether `later`, rather than `earlier`, names the product. */
function replacesHead(earlier: Mention, later: Mention, phrase: Phrase): boolean {
  const { department, pieces } = phrase;
  const { compounds } = phrase.dictionary.language;
  if (isA(earlier.kind, later.kind))
    return earlier.kind === later.kind && earlier.segment === later.segment;
  if (isA(later.kind, earlier.kind)) return true;
  const isNext = later.at === earlier.at + 1;
  if (earlier.last.bound) {
    const joints = pieces.slice(earlier.at, later.at).map(({ last, cue }) => last.bound ?? cue);
    if (joints.every((joint) => joint === 'closed')) return true;
    if (
      later.kind.role !== 'flavour' &&
      joints.every((joint) => joint === 'closed' || joint === 'hyphen' || joint === 'and')
    )
      return true;
  }

  if (isTreatment(earlier, later, phrase)) return true;
  if (
    isBackwards(earlier, later, phrase) ||
    isTrailingFlavour(earlier, later, phrase) ||
    isDrinkClass(earlier, later) ||
    isSourceMilk(earlier, later) ||
    isVinegarSource(earlier, later)
  )
    return false;

  const [earlierFits, laterFits] = [
    holds(department, earlier.kind.category),
    holds(department, later.kind.category),
  ];
  // Food is named after anything: "Teddy Bear Ham", "Mirror Lake Gin".
  const isGermanFlavour = compounds && later.kind.role === 'flavour' && !isPlural(later);
  if (!isFood(earlier.kind.category) && laterFits && !earlierFits && !isGermanFlavour) return true;
  const areGoods = [earlier, later].every(({ kind }) => !isFood(kind.category) && !isRaw(kind));
  const lead = areGoods ? 0 : rankOf(later.kind, department) - rankOf(earlier.kind, department);
  if (lead < 0) {
    // A flavour is singular, so "Chocolate Raisins" are raisins and "Curry Chicken Thighs" are thighs.
    const isDressed =
      earlier.kind.role === 'ingredient' ||
      (later.kind.role === 'ingredient' && isFood(earlier.kind.category));
    return isNext && isDressed && isPlural(later) && !compounds;
  }
  // As a flavour, "Schokolade" would be "Schoko" or "Schokoladen".
  if (lead > 0)
    return !(
      compounds &&
      isNext &&
      lead === 1 &&
      !earlier.kind.plain &&
      earlier.last.text.endsWith('e') &&
      later.kind.category === 'dairy'
    );
  if (earlierFits !== laterFits && (isFood(later.kind.category) || !isNext)) return laterFits;
  return compounds ? winsGermanTie(earlier, later) : winsEnglishTie(earlier, later);
}

function best(mentions: readonly Mention[], phrase: Phrase): Mention | null {
  let head: Mention | null = null;
  for (const mention of mentions) if (!head || replacesHead(head, mention, phrase)) head = mention;
  return head;
}

/** A short brand is also an ordinary word (Dawn, Mars), so it counts only near the start of a name. */
function isInBrandPosition({ name, kind, clause, at }: Mention, pieces: readonly Piece[]): boolean {
  if (name.text.length >= 8 || clause === 'brand') return true;
  const precedingCount = pieces.filter((piece) => piece.at < at && piece.clause !== 'brand').length;
  return precedingCount <= (isFood(kind.category) ? 2 : 0);
}

/** Finds the brand that stands for a product. */
export function findBrand({ pieces, department }: Phrase): Mention | null {
  let brand: Mention | null = null;
  for (const piece of pieces) {
    if (piece.name?.strength !== 'brand' || !isMention(piece)) continue;
    const { clause, kind, at } = piece;
    if ((clause !== 'main' && clause !== 'brand') || !holds(department, kind.category)) continue;
    if (!isInBrandPosition(piece, pieces)) continue;
    if (
      !brand ||
      isA(kind, brand.kind) ||
      rankOf(kind) > rankOf(brand.kind) ||
      (at === brand.at + 1 && kind.category === brand.kind.category && !isA(brand.kind, kind))
    )
      brand = piece;
  }
  return brand;
}

/** "Fanta Orange" is Fanta, but "Kerrygold Cheddar" is not butter. */
function isBrandHead(brandMention: Mention, named: Mention, { department }: Phrase): boolean {
  const brand = brandMention.kind;
  const { kind, name } = named;
  if (isA(kind, brand)) return false;
  if (isA(brand, kind) || brandMention.name.exclusive) return true;
  // British shops append "crisps" to tortilla chips too: "Doritos Crisps".
  if (kind.id === 'crisp' && brand.id === 'tortilla-chip') return true;
  // "Spreadable" alone means butter, except after a brand of cream cheese.
  if (name.strength === 'weak' && brand.id === 'cream-cheese') return true;
  if (isKin(brand, kind) || (kind.role === 'flavour' && isOwnShelf(kind, department))) return false;
  if (isFood(kind.category) && !holds(department, kind.category)) return true;
  // A flavour is singular, so "Campari Tomatoes" are tomatoes.
  if (brand.category === 'drinks' && kind.category === 'vegetables' && isPlural(named))
    return false;
  const lead = rankOf(brand) - rankOf(kind);
  if (!isFood(kind.category) && !isRaw(kind))
    return name.strength === 'weak' && brand.category !== kind.category && lead >= 0;
  // Only snacks, ices and the like come in flavours such as jam or ketchup.
  if (
    isRaw(kind) &&
    !kind.plain &&
    (brand.category === 'drinks' || brand.category === 'bakery') &&
    kind.category === 'pantry'
  )
    return false;
  if (lead !== 0 || brand.category === kind.category) return lead > 0;
  // Ice creams take the names of whole desserts.
  return name.strength === 'weak' || (isRaw(kind) ? kind.plain : brand.category === 'frozen');
}

function countWords(pieces: readonly Piece[]): number {
  return pieces.filter(({ cue }) => cue !== 'size' && cue !== 'number' && cue !== 'break').length;
}

/** The mention that names the product, and not its flavour, its ingredients or its use. */
export function findHead(phrase: Phrase): Mention | null {
  const { pieces, department } = phrase;
  const mentions = pieces.filter(isMention);
  const said = mentions.filter(
    ({ clause, kind }) => clause === 'main' || (clause === 'for' && kind.category === 'pets'),
  );
  const isGoodsShelf = department !== null && !department.main.every(isFood);
  const held = isGoodsShelf ? said.filter(({ kind }) => !isFood(kind.category)) : [];
  const main = held.length > 0 ? held : said;
  const strong = main.filter(({ name }) => name.strength === 'strong');
  // "Tuna in Jelly Cat Food"
  const late = mentions.filter(
    ({ clause, kind, name }) =>
      clause !== 'main' &&
      clause !== 'brand' &&
      clause !== 'absent' &&
      name.strength === 'strong' &&
      rankOf(kind, department) === roles.length,
  );
  const named =
    best(
      strong.every(({ kind }) => isFood(kind.category)) ? [...strong, ...late] : strong,
      phrase,
    ) ??
    best(
      main.filter(
        ({ name, kind, at }) =>
          name.strength === 'weak' &&
          holds(department, kind.category) &&
          (at > 0 || countWords(pieces) < 5),
      ),
      phrase,
    );
  const brand = findBrand(phrase);
  return brand && (!named || isBrandHead(brand, named, phrase)) ? brand : named;
}
