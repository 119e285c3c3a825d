import { unitPriceOf } from '@grocery/core/catalog/unit-price';
import { identify } from '../rows/identity';
import { computeLexiconColumns, type LexiconCache } from '../rows/kinds';
import type { StatedOffer } from '../rows/offer';
import type { Source } from '../sources';

/** The columns of `offers` that come from a file, in the order of `formatStagedRow`. */
export const fileColumns = [
  ...['id', 'store_id', 'source_id', 'flyer_id', 'product_id'],
  ...['name', 'brand', 'feed_category', 'feed_themes', 'keywords', 'barcode', 'image_url'],
  ...['price', 'regular_price', 'card_price', 'promotion', 'unit', 'unit_price'],
  ...['priced_per_value', 'priced_per_measure', 'size_value', 'size_measure'],
  ...['kinds', 'category', 'themes', 'search', 'valid_from', 'valid_to'],
];

/** What follows them in a staged row. */
export const stagingColumns = `
  null::boolean as has_first_day, null::text as variant, null::text as code,
  null::integer as table_number, null::integer as line`;

const absent = '\\N';

// Cells were tidied, so the backslash is the only character left that COPY treats specially.
function text(value: string | null): string {
  if (value === null) return absent;
  return value.includes('\\') ? value.replaceAll('\\', '\\\\') : value;
}

function list(items: readonly string[]): string {
  return items.length === 0 ? '{}' : text(`{${JSON.stringify(items).slice(1, -1)}}`);
}

interface Origin {
  source: Source;
  flyerId: string | null;
  imageUrl: string | null;
  tableNumber: number;
  line: number;
}

/** Formats an offer as one line of COPY's text format. */
export function formatStagedRow(
  offer: StatedOffer,
  origin: Origin,
  lexiconCache?: LexiconCache,
): string {
  const { store, id: sourceId } = origin.source;
  const { id, productId, variant } = identify(offer, store.id, sourceId);
  const { kinds, category, themes, search } = computeLexiconColumns(offer, store, lexiconCache);
  const { unit, unitPrice } = unitPriceOf(offer);
  const { pricedPer, size, validFrom, validTo } = offer;
  const cells = [
    id,
    store.id,
    sourceId,
    origin.flyerId ?? absent,
    productId,
    text(offer.name),
    text(offer.brand),
    text(offer.category),
    list(offer.themes),
    list(offer.keywords),
    offer.barcode ?? absent,
    text(origin.imageUrl),
    offer.price ?? absent,
    offer.regularPrice ?? absent,
    offer.cardPrice ?? absent,
    text(offer.promotion && JSON.stringify(offer.promotion)),
    unit,
    unitPrice ?? absent,
    pricedPer?.value ?? absent,
    pricedPer?.measure ?? absent,
    size?.value ?? absent,
    size?.measure ?? absent,
    list(kinds),
    category,
    list(themes),
    search,
    validFrom ?? (validTo && validTo < store.today ? validTo : store.today),
    validTo ?? absent,
    validFrom !== null,
    text(variant),
    text(origin.flyerId && offer.code),
    origin.tableNumber,
    origin.line,
  ];
  return `${cells.join('\t')}\n`;
}
