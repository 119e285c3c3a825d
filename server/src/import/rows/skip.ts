export type SkipCode =
  | 'bad-row'
  | 'no-store'
  | 'no-name'
  | 'no-price'
  | 'bad-price'
  | 'wrong-currency'
  | 'bad-day'
  | 'ambiguous'
  | 'out-of-stock'
  | 'repeat'
  | 'conflict';

/** Why a row gives no offer. */
export class Skip {
  constructor(
    readonly code: SkipCode,
    readonly reason: string,
  ) {}

  /** The same fault, with the cell named before it. */
  at(cell: string): Skip {
    return new Skip(this.code, `${cell} ${this.reason}`);
  }
}
