import type { Field } from '../columns/fields';
import { headerOf, type Row } from '../columns/table';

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

  /** The same fault, with the column and the cell named before it. */
  at(row: Row, field: Field): Skip {
    const cell = row.text(field).slice(0, 80);
    return new Skip(this.code, `${headerOf(row.table, field)} "${cell}" ${this.reason}`);
  }
}
