import { matches, offerWords } from '../matching/match';
import { readTerm, type Term } from '../matching/term';
import type { Qualifier } from '../matching/terms/qualifiers';
import { Memo, ScopedMemo } from '../memo';
import type { StoreIndex } from './store-index';
import { createTokenLookup, intersectMasks } from './word-index';

const terms = new Memo<string, Term>(20_000);

/** A shopper's words as this store reads them. */
export function termAt(
  { store }: { store: { locale: string } },
  text: string,
  shopperLocale: string,
): Term {
  return terms.get(`${store.locale} ${shopperLocale} ${text}`, () =>
    readTerm(text, { storeLocale: store.locale, shopperLocale }),
  );
}

/** The fields of a row that the matcher reads. */
export function getOfferText({ names, cells }: StoreIndex, row: number) {
  return {
    row,
    name: names.getText(row),
    brand: cells.brand(row),
    keywords: cells.keywords(row),
    category: cells.category(row),
    kinds: cells.kinds(row),
  };
}

const findToken = createTokenLookup(offerWords);

/** Up to this many rows, tokenising each is cheaper than a lookup in the word index. */
const maxUnindexedRowCount = 8;

/** Qualifiers such as "organic" and brands recur with many kinds. */
const maxSpellingMaskBytes = 8_000_000;
const spellingMasks = new ScopedMemo<string, Uint8Array>(
  maxSpellingMaskBytes,
  (mask) => mask.length,
);

function getSpellingMask(index: StoreIndex, spelling: string): Uint8Array {
  return spellingMasks.get(index, spelling, () => {
    const [longest = ''] = spelling.split(' ').sort((a, b) => b.length - a.length);
    return findToken(index, longest, (tokens) => tokens.some((token) => token.includes(longest)));
  });
}

/** Keeps the rows that have the longest token of one of the qualifier's spellings: a superset of those that meet it. */
function prefilterRows(index: StoreIndex, rows: number[], qualifier: Qualifier): number[] {
  if (rows.length <= maxUnindexedRowCount) return rows;
  const masks = qualifier.map((spelling) => getSpellingMask(index, spelling));
  return rows.filter((row) => masks.some((mask) => mask[row]));
}

function findCandidateRows(index: StoreIndex, term: Term): number[] {
  if (!term.kind) {
    return intersectMasks(
      term.words.map((word) => findToken(index, word, (tokens) => tokens.includes(word))),
    );
  }
  return term.qualifiers.reduce(
    (rows, qualifier) => prefilterRows(index, rows, qualifier),
    index.rowsOfKinds(term.accepts),
  );
}

/** The rows that match a term, whether or not they are valid today. */
export function findMatchingRows(index: StoreIndex, term: Term): number[] {
  const rows = findCandidateRows(index, term);
  if (term.kind && term.qualifiers.length === 0) return rows;
  return rows.filter((row) => matches(term, getOfferText(index, row)));
}
