/** In the order that the Deals tab shows them. */
export const categories = [
  'fruit',
  'vegetables',
  'dairy',
  'meat',
  'bakery',
  'coffee',
  'drinks',
  'household',
  'drugstore',
  'pets',
  'pantry',
  'frozen',
  'fish',
  'snacks',
  'baby',
  'other',
] as const;

export type Category = (typeof categories)[number];

/** The shopping themes that the lexicon gives out. A feed may name others of its own. */
export const themes = [
  'breakfast',
  'lunchbox',
  'quick-dinner',
  'baking',
  'barbecue',
  'party',
  'cleaning',
  'organic',
  'plant-based',
] as const;

export type Theme = (typeof themes)[number];
