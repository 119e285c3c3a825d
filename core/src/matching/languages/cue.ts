import type { Form } from '../lexicon/entry';

/** What a word that names no product tells the reader. */
export type Cue =
  | Form
  /** Parts the products of a flyer's line. */
  | 'or'
  | 'and'
  /** What follows is an ingredient. */
  | 'with'
  /** What follows is the product's sauce or liquid. */
  | 'in'
  /** What follows is a purpose or an origin. */
  | 'for'
  | 'of'
  /** The next word is absent: "no added sugar". */
  | 'without'
  /** The word before is absent: "sugar free". */
  | 'free'
  /** The next word is only a taste: "Typ Vanille". */
  | 'like'
  /** The word before is only a taste: "beef flavour". */
  | 'flavoured'
  /** "Thai style" makes a dish of meat or rice, but says little of bread or cheese. */
  | 'style'
  | 'imitation'
  | 'organic'
  /** The thing is no longer plain: "marinated", "vanilla". */
  | 'seasoned'
  /** Something made from an ingredient: "bites", "powder". */
  | 'dish'
  /** Something that goes with a product and is not one: "holder", "kit". */
  | 'accessory'
  /** What it is sold in. */
  | 'pack'
  /** Sold by the piece or by weight, as fresh food is. */
  | 'loose'
  /** Leaves the thing what it is: "large", "sliced", "British". */
  | 'descriptor';
