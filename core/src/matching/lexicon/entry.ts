import type { Category, Theme } from '../../catalog/category';

/**
 * How a food is kept. `tinned` covers jars and cartons too. Each outweighs those after it:
 * frozen cooked chicken is not raw.
 */
export const forms = ['pickled', 'dried', 'tinned', 'cooked', 'frozen', 'fresh'] as const;
export type Form = (typeof forms)[number];

/**
 * How readily a kind is named in other products' names. Of two kinds in one name, the one later in
 * this list is the product: lemon chicken is chicken, chicken soup is soup, and soup mix is a kit.
 */
export const roles = ['flavour', 'ingredient', 'product', 'kit'] as const;
export type Role = (typeof roles)[number];

type Usual = `${number} ${'g' | 'kg' | 'ml' | 'l' | 'piece'}`;

/** One kind of product. Its key in the aisle is its id, which is unique across all aisles. */
export interface KindEntry {
  /**
   * English names, separated by commas, spelled as on a shopping list, with the usual one first.
   * One of singular and plural is enough. `chips @GB @AU` has this sense only in those countries.
   * Marks before a name:
   * - `~loaf` is weak: it counts only where nothing else names the product.
   * - `?vanilla` has this sense only in a term, never in a product's name.
   * - `=peppers` counts only as it is spelled, since its other number means something else.
   * - `>scissors` is narrower than its kind: as a term, it finds only products that say so.
   */
  en: string;
  /** German names, written like `en`, with Austrian words. Irregular plurals are listed. */
  de: string;
  /**
   * Brands and product lines that stand for this kind where no word names the product.
   * `!Haribo` sells only this kind, so it overrides every other noun in a product's name.
   */
  brands?: string;
  /** The wider kind. A shopper who writes the parent's name is content with this one. */
  parent?: string;
  /** Further wider kinds, from which nothing is inherited. */
  also?: readonly string[];
  /** Its children are different things (fruit), not varieties of one (apples). */
  umbrella?: true;
  /**
   * A variety that a wider term matches, but picks only where no other variety is offered:
   * pods for "coffee". Inherited.
   */
  secondary?: true;
  /** `product` unless it is set. Inherited. */
  role?: Role;
  /** The bare name means the thing with nothing added: milk, but not yogurt. Inherited. */
  plain?: boolean;
  /** Kinds that a plain product may name and still be plain: egg in pasta. Inherited. */
  madeOf?: readonly string[];
  /** What a household buys at a time. Its unit sets the measure of unit prices. Inherited. */
  usual?: Usual;
  /** The typical weight of one piece, for goods sold loose or by the piece. Inherited. */
  pieceGrams?: number;
  /** The forms that the bare name means, the usual one first. Without it, any form. Inherited. */
  forms?: readonly Form[];
  /** Inherited. */
  category?: Category;
  /** Inherited. */
  themes?: readonly Theme[];
  /** The name of a Fluent Emoji picture, shown for offers that have none. Inherited. */
  icon?: string;
}

/** A file of kinds. A kind takes what it leaves out from its parent, or else from `defaults`. */
export interface Aisle {
  defaults: Required<Pick<KindEntry, 'category' | 'usual' | 'icon'>> &
    Pick<KindEntry, 'forms' | 'themes' | 'role' | 'plain'>;
  kinds: Record<string, KindEntry>;
}
