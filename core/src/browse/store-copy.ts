import { z } from 'zod';
import { daySchema, type Day } from '../catalog/day';
import type { Offer } from '../catalog/offer';
import { compareText } from '../order';
import { ColumnEncoder, type Column } from './column';
import { encodeTextColumn, type TextColumn } from './text-column';

/** Raise it when the form changes, so that phones fetch their copies anew. */
export const storeCopyVersion = 2;

/** The `validTo` of each source's shelf prices. Every import moves it, so it travels apart from the copy. */
export const renewalsSchema = z.record(z.string(), daySchema);
export type Renewals = z.infer<typeof renewalsSchema>;

export type Validity = { from: Day; to: Day } | { from: Day; renewedBy: string };

export type Cells = Omit<Offer, 'id' | 'storeId' | 'name' | 'validFrom' | 'validTo'> & {
  validity: Validity;
};

/** All of a store's current and coming offers, as the server sends them and a phone keeps them. */
export interface StoreCopy {
  version: typeof storeCopyVersion;
  size: number;
  /** The hex digits that all ids start with, and then the rest of each id, end to end. */
  idPrefix: string;
  idTails: string;
  /** Rows with the same kinds stand together. These are the rows at which each run ends. */
  kindRunEnds: number[];
  names: TextColumn;
  columns: { [Field in keyof Cells]: Column<Cells[Field]> };
}

type SourcedOffer = Offer & {
  /** The source whose imports renew this shelf price. */
  renewedBy?: string | null;
};

export const idDigits = 32;
const storeDigits = 8;

const offerFields = [
  'flyerId',
  'brand',
  'category',
  'themes',
  'keywords',
  'kinds',
  'price',
  'regularPrice',
  'cardPrice',
  'pricedPer',
  'size',
  'unit',
  'unitPrice',
  'promotion',
  'priorLow',
  'barcode',
  'imageUrl',
  'source',
] as const;
type OfferColumns = Pick<StoreCopy['columns'], (typeof offerFields)[number]>;

/** Visits each offer once. Sorted offers are scattered in memory, so a pass for each field is much slower. */
function encodeColumns(offers: readonly SourcedOffer[]): StoreCopy['columns'] {
  const encoders = offerFields.map((field) => ({ field, encoder: new ColumnEncoder() }));
  const validity = new ColumnEncoder<Validity>();
  for (const offer of offers) {
    for (const { field, encoder } of encoders) encoder.add(offer[field]);
    const { validFrom: from, validTo: to, renewedBy } = offer;
    validity.add(renewedBy ? { from, renewedBy } : { from, to });
  }
  const columns = encoders.map(({ field, encoder }) => [field, encoder.getColumn()]);
  return { ...(Object.fromEntries(columns) as OfferColumns), validity: validity.getColumn() };
}

/** The same offers give the same copy in any order. */
export function encodeStoreCopy(unsorted: readonly SourcedOffer[]): StoreCopy {
  const offersByKinds = new Map<string, SourcedOffer[]>();
  for (const offer of unsorted) {
    const kinds = offer.kinds.join();
    const run = offersByKinds.get(kinds);
    if (run) run.push(offer);
    else offersByKinds.set(kinds, [offer]);
  }
  // Sorting by kind and name also puts similar rows together, which compresses better.
  const runs = [...offersByKinds]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, run]) => run.sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id)));
  const offers = runs.flat();
  let runEnd = 0;
  const kindRunEnds = runs.map(({ length }) => (runEnd += length));

  const firstPrefix = offers[0]?.id.slice(0, storeDigits) ?? '';
  const idPrefix = unsorted.every(({ id }) => id.startsWith(firstPrefix)) ? firstPrefix : '';
  return {
    version: storeCopyVersion,
    size: offers.length,
    idPrefix,
    idTails: offers
      .map(({ id }) => id.slice(idPrefix.length))
      .join('')
      .replace(/-/g, ''),
    kindRunEnds,
    names: encodeTextColumn(offers.map(({ name }) => name)),
    columns: encodeColumns(offers),
  };
}

const outlineSchema = z.object({
  version: z.literal(storeCopyVersion),
  size: z.int(),
  idPrefix: z.string(),
  idTails: z.string(),
  names: z.record(z.enum(['words', 'wordCodes', 'wordCounts']), z.custom(Array.isArray)),
  columns: z.record(z.string(), z.object({ values: z.custom(Array.isArray) })),
});

/** Checks the version and the outline only: checking every cell would cost more than parsing them. */
export function isStoreCopy(json: unknown): json is StoreCopy {
  return outlineSchema.safeParse(json).success;
}
