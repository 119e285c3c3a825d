import type { Category, Theme } from '../../catalog/category';

/** How a food is kept. `tinned` covers jars and cartons too. */
export type Form = 'fresh' | 'frozen' | 'tinned' | 'dried' | 'pickled' | 'cooked';

type Usual = `${number} ${'g' | 'kg' | 'ml' | 'l' | 'piece'}`;

/** One kind of product. Its key in the aisle is its id, which is unique across all aisles. */
export interface KindEntry {
  /**
   * English names, separated by commas, spelled as on a shopping list, with the usual one first.
   * One of singular and plural is enough. `chips @GB @AU` has this sense only in those countries.
   * A name that starts with `~` is weak: it counts only where nothing else names the product.
   */
  en: string;
  /** German names, written like `en`, with Austrian words. Irregular plurals are listed. */
  de: string;
  /** Brands and product lines that stand for this kind where no word names the product. */
  brands?: string;
  /** The wider kind. A shopper who writes the parent's name is content with this one. */
  parent?: string;
  /** Further wider kinds, from which nothing is inherited. */
  also?: readonly string[];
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
    Pick<KindEntry, 'forms' | 'themes'>;
  kinds: Record<string, KindEntry>;
}
