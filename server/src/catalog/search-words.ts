/** Core's tokens are letters and digits only, so they need no escaping. */
function lexeme(searchKey: number, token: string): string {
  return `'${searchKey}.${token}'`;
}

/** An offer's tokens as the text of a `tsvector`. */
export function searchVector(searchKey: number, tokens: readonly string[]): string {
  return tokens.map((token) => lexeme(searchKey, token)).join(' ');
}
