import { normalise } from '@grocery/core/matching/text';
import { fields, priceFields, type Field, type Mapping } from './fields';
import { headerKey, headerRank } from './headers';

/** Where each field stands in a line. */
export type Columns = Partial<Record<Field, number>>;

export interface Mappings {
  given: Mapping;
  /** From the source's last import. It yields to `given`, and to a file that has changed. */
  remembered: Mapping;
}

export interface FoundColumns {
  columns: Columns;
  /** The part of the mappings that this header bears out. */
  mapping: Mapping;
}

function locate(header: readonly string[], wanted: string): number {
  const loose = (name: string) => normalise(name).replace(/[\s_-]/g, '');
  const places = [
    header.indexOf(wanted.trim()),
    header.findIndex((name) => loose(name) === loose(wanted)),
    /^\d+$/.test(wanted) && Number(wanted) <= header.length ? Number(wanted) - 1 : -1,
  ];
  return places.find((place) => place >= 0) ?? -1;
}

export function findColumns(header: readonly string[], mappings: Mappings): FoundColumns {
  const columns: Columns = {};
  const mapping: Mapping = {};
  const isTaken = (place: number) => Object.values(columns).includes(place);

  for (const wishes of [mappings.given, mappings.remembered]) {
    for (const field of fields) {
      const wanted = wishes[field];
      if (wanted === undefined || field in mapping) continue;
      const place = wanted ? locate(header, wanted) : -1;
      const yields = wishes !== mappings.given && (isTaken(place) || field in mappings.given);
      if (yields || (wanted && place < 0)) continue;
      mapping[field] = wanted;
      if (wanted) columns[field] = place;
    }
  }

  const keys = header.map(headerKey);
  for (const field of fields.filter((field) => !(field in mapping))) {
    const [best] = keys
      .map((key, place) => ({ place, rank: headerRank(field, key) }))
      // "2/" changes what the price means, even where the operator calls it the promotion.
      .filter(({ place, rank }) => rank >= 0 && (field === 'multibuy_count' || !isTaken(place)))
      .sort((a, b) => a.rank - b.rank);
    if (best) columns[field] = best.place;
  }
  // As a table's only price, "Unit price" is the price of one item.
  if (
    !hasPrice(columns) &&
    !('unit_price' in mapping) &&
    keys[columns.unit_price ?? -1] === 'unitprice'
  ) {
    columns.price = columns.unit_price;
    delete columns.unit_price;
  }
  return { columns, mapping };
}

export function hasPrice(columns: Columns): boolean {
  return 'promotion' in columns || priceFields.some((field) => field in columns);
}

export function isOfferHeader(header: readonly string[], mappings: Mappings): boolean {
  const { columns } = findColumns(header, mappings);
  return 'name' in columns && hasPrice(columns);
}
