import type { Department } from '../lexicon/departments';
import { roles } from '../lexicon/entry';
import type { Name } from '../lexicon/names';
import { isA, isFood, isKin, type Kind } from '../lexicon/tree';
import { holds } from './department';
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

export function isMention(piece: Piece): piece is Mention {
  return piece.kind !== null;
}

export function isPlural({ last }: Piece): boolean {
  return /[sn]$/.test(last.text) && !last.singular.endsWith(last.text.slice(-2));
}

const product = roles.indexOf('product');

/** Shampoo and cat food may be named after any food, so they outrank it, except on a food shelf. */
export function rankOf({ role, category }: Kind, department: Department | null = null): number {
  if (isFood(category) || role !== 'product') return roles.indexOf(role);
  return category === 'other' || (department && !holds(department, category))
    ? product
    : product + 1;
}

/** Whether the later of two mentions names the product. */
function takesOver(earlier: Mention, later: Mention, { department, dictionary }: Phrase): boolean {
  if (isA(earlier.kind, later.kind)) return earlier.kind === later.kind;
  if (isA(later.kind, earlier.kind)) return true;
  const isNext = later.at === earlier.at + 1;
  if (isNext && earlier.last.bound && later.kind.role !== 'flavour') return true;

  const areGoods = [earlier, later].every(
    ({ kind }) => !isFood(kind.category) && kind.role === 'product',
  );
  const lead = areGoods ? 0 : rankOf(later.kind, department) - rankOf(earlier.kind, department);
  const fits = (mention: Mention) =>
    department !== null && holds(department, mention.kind.category);
  // Sweets and wines are named after anything: "Teddy Bear Ham", "Mirror Lake Gin".
  if (!isFood(earlier.kind.category) && fits(later) && !fits(earlier)) return true;
  // A flavour is singular. "Chocolate Raisins" are raisins.
  if (lead < 0)
    return (
      isNext &&
      earlier.kind.role === 'ingredient' &&
      isPlural(later) &&
      !dictionary.language.compounds
    );
  if (lead > 0) return true;
  if (fits(earlier) !== fits(later) && (isFood(later.kind.category) || !isNext)) return fits(later);
  // A closing word for the aisle adds nothing: "Tortilla Chips Cheese Crisps".
  if (earlier.words.length > later.words.length && isKin(earlier.kind, later.kind)) return false;
  return dictionary.language.compounds
    ? isNext && (earlier.kind.plain || !later.kind.plain)
    : earlier.segment === later.segment;
}

function best(mentions: readonly Mention[], phrase: Phrase): Mention | null {
  let head: Mention | null = null;
  for (const mention of mentions) if (!head || takesOver(head, mention, phrase)) head = mention;
  return head;
}

/** Brands such as Dawn and Mars are plain words too, so one counts only near the start. */
function brandOf(mentions: readonly Mention[], { department }: Phrase): Mention | null {
  let brand: Mention | null = null;
  for (const mention of mentions) {
    if (
      mention.name.strength !== 'brand' ||
      (mention.clause !== 'main' && mention.clause !== 'brand')
    )
      continue;
    if (mention.at > 2 && mention.words.length === 1 && mention.name.text.length < 7) continue;
    if (department && !holds(department, mention.kind.category)) continue;
    if (!brand || isA(mention.kind, brand.kind) || rankOf(mention.kind) > rankOf(brand.kind))
      brand = mention;
  }
  return brand;
}

/** "Fanta Orange" is Fanta, but "Kerrygold Cheddar" is not butter. */
function brandWins({ kind: brand }: Mention, named: Mention, { department }: Phrase): boolean {
  const { kind, name } = named;
  const isProduce = department?.main.includes(kind.category);
  if (isA(kind, brand)) return false;
  if (isA(brand, kind)) return true;
  if (!isFood(brand.category) && isFood(kind.category)) return rankOf(brand) > rankOf(kind);
  if (name.strength === 'weak')
    return brand.category !== kind.category && rankOf(brand) >= rankOf(kind);
  if (kind.role === 'flavour' && kind.forms && isPlural(named) && isProduce) return false;
  if (kind.role === 'product') return brand.category === 'frozen' && kind.category !== 'frozen';
  const lead = rankOf(brand) - rankOf(kind);
  return (
    lead > 0 ||
    (lead === 0 && kind.plain && kind.role !== 'flavour' && brand.category !== kind.category)
  );
}

/** The mention that names the product, and not its flavour, its ingredients or its use. */
export function headOf(phrase: Phrase): Mention | null {
  const mentions = phrase.pieces.filter(isMention);
  const candidates = mentions.filter(
    ({ clause, kind }) =>
      clause === 'main' ||
      ((clause === 'with' || clause === 'in' || clause === 'for') &&
        rankOf(kind, phrase.department) > product &&
        !mentions.some(
          (other) =>
            other.clause === 'main' &&
            other.name.strength === 'strong' &&
            !isFood(other.kind.category),
        )),
  );
  const named =
    best(
      candidates.filter(({ name }) => name.strength === 'strong'),
      phrase,
    ) ??
    best(
      candidates.filter(
        ({ name, kind }) =>
          name.strength === 'weak' &&
          (!phrase.department || holds(phrase.department, kind.category)),
      ),
      phrase,
    );
  const brand = brandOf(mentions, phrase);
  const fits =
    named &&
    (!phrase.department ||
      holds(phrase.department, named.kind.category) ||
      !isFood(named.kind.category));
  return brand && (!fits || brandWins(brand, named, phrase)) ? brand : named;
}
