import { z } from 'zod';
import { daySchema, type Day } from '../catalog/day';
import type { Offer } from '../catalog/offer';
import { compareText } from '../order';
import { encodeColumn, type Column } from './column';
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

/** The same offers give the same copy in any order. */
export function encodeStoreCopy(unsorted: readonly SourcedOffer[]): StoreCopy {
  // Sorting by kind and name also puts like text together, which is what compresses.
  const rows = unsorted
    .map((offer) => ({ offer, kinds: offer.kinds.join() }))
    .sort(
      (a, b) =>
        compareText(a.kinds, b.kinds) ||
        compareText(a.offer.name, b.offer.name) ||
        compareText(a.offer.id, b.offer.id),
    );
  const offers = rows.map(({ offer }) => offer);
  const column = <Field extends keyof Offer>(field: Field) =>
    encodeColumn(offers.map((offer) => offer[field]));
  const firstPrefix = offers[0]?.id.slice(0, storeDigits) ?? '';
  const idPrefix = offers.every(({ id }) => id.startsWith(firstPrefix)) ? firstPrefix : '';
  return {
    version: storeCopyVersion,
    size: offers.length,
    idPrefix,
    idTails: offers.map(({ id }) => id.slice(idPrefix.length).replace(/-/g, '')).join(''),
    kindRunEnds: rows.flatMap(({ kinds }, row) => (kinds === rows[row + 1]?.kinds ? [] : row + 1)),
    names: encodeTextColumn(offers.map(({ name }) => name)),
    columns: {
      flyerId: column('flyerId'),
      brand: column('brand'),
      category: column('category'),
      themes: column('themes'),
      keywords: column('keywords'),
      kinds: column('kinds'),
      price: column('price'),
      regularPrice: column('regularPrice'),
      cardPrice: column('cardPrice'),
      pricedPer: column('pricedPer'),
      size: column('size'),
      unit: column('unit'),
      unitPrice: column('unitPrice'),
      promotion: column('promotion'),
      priorLow: column('priorLow'),
      barcode: column('barcode'),
      imageUrl: column('imageUrl'),
      source: column('source'),
      validity: encodeColumn(
        offers.map(({ validFrom: from, validTo: to, renewedBy }): Validity =>
          renewedBy ? { from, renewedBy } : { from, to },
        ),
      ),
    },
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
