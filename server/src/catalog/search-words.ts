import type { Query } from '@grocery/core/matching/search';

/** PostgreSQL refuses a lexeme of over 2,046 bytes. No real word comes near this. */
const maxTokenLength = 100;

/** Core's tokens are letters and digits only, so they need no escaping. */
function lexeme(searchKey: number, token: string): string {
  return `'${searchKey}.${token.slice(0, maxTokenLength)}'`;
}

/** An offer's tokens as the text of a `tsvector`. */
export function searchVector(searchKey: number, tokens: readonly string[]): string {
  return tokens.map((token) => lexeme(searchKey, token)).join(' ');
}

/** A query in one store, as the text of a `tsquery`. */
export function searchCondition(searchKey: number, { words, prefix }: Query): string {
  const whole = words.map((word) => lexeme(searchKey, word));
  return [...whole, `${lexeme(searchKey, prefix)}:*`].join(' & ');
}
