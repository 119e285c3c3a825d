import { matches, offerWords } from '../matching/match';
import { readTerm, type Term } from '../matching/term';
import { Memo } from '../memo';
import type { StoreIndex } from './store-index';
import { rowsInAll, wordFinder } from './word-index';

const terms = new Memo<string, Term>(5000);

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
export function textAt({ cells }: StoreIndex, row: number) {
  return {
    row,
    name: cells.name(row),
    brand: cells.brand(row),
    keywords: cells.keywords(row),
    category: cells.category(row),
    kinds: cells.kinds(row),
  };
}

const findWord = wordFinder(offerWords);

/** The rows that match a term, whether or not they run. */
export function rowsMatching(index: StoreIndex, term: Term): number[] {
  const rows = term.kind
    ? index.rowsOfKinds(term.accepts)
    : rowsInAll(term.words.map((word) => findWord(index, word, (tokens) => tokens.includes(word))));
  if (term.kind && term.qualifiers.length === 0) return rows;
  return rows.filter((row) => matches(term, textAt(index, row)));
}
