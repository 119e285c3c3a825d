import { matches, offerWords } from '../matching/match';
import { readTerm, type Term } from '../matching/term';
import { Memo } from '../memo';
import type { StoreIndex } from './store-index';
import { rowsInAll, textAt, wordIndexBy } from './word-index';

const terms = new Memo<string, Term>(5000);

/** A shopper's words as this store reads them. */
export function termAt({ store }: StoreIndex, text: string, shopperLocale: string): Term {
  return terms.get(`${store.locale} ${shopperLocale} ${text}`, () =>
    readTerm(text, { storeLocale: store.locale, shopperLocale }),
  );
}

const wordIndexOf = wordIndexBy(offerWords);

/** The rows that match a term, whether or not they run. */
export function rowsMatching(index: StoreIndex, term: Term): number[] {
  const rows = term.kind
    ? index.rowsOfKinds((kinds) => kinds.some((kind) => term.accepts.has(kind)))
    : rowsInAll(term.words.map((word) => wordIndexOf(index).get(word) ?? []));
  if (term.kind && term.qualifiers.length === 0) return rows;
  return rows.filter((row) => matches(term, textAt(index, row)));
}
