export const fields = [
  'store',
  'id',
  'name',
  'brand',
  'size',
  'price',
  'regular_price',
  'unit_price',
  'card_price',
  'promotion',
  'category',
  'themes',
  'keywords',
  'barcode',
  'image',
  'valid_from',
  'valid_to',
  // The rest are other ways in which retailers say the same things.
  'sale_price',
  'sale_price_from',
  'sale_price_to',
  'sale_dates',
  'dates',
  'currency',
  'unit',
  'price_per',
  'multibuy_count',
  'multibuy_price',
  'description',
  'availability',
] as const;

export type Field = (typeof fields)[number];

export type Mapping = Partial<Record<Field, string>>;

/** The fields from which the price that a shopper pays may come. */
export const priceFields = ['price', 'sale_price', 'regular_price', 'card_price'] as const;

/** The days of a whole row, or of its sale price alone, stand in two cells or as a range in one. */
export const dayFieldsOf = {
  row: { first: 'valid_from', last: 'valid_to', range: 'dates' },
  sale: { first: 'sale_price_from', last: 'sale_price_to', range: 'sale_dates' },
} as const;

export const dayFields = Object.values(dayFieldsOf).flatMap((each) => Object.values(each));
