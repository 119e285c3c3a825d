/** One field of many rows: a value for each row, one value for all, or distinct values and each row's place in them. */
export interface Column<Value> {
  values: Value[];
  codes?: number[];
}

/** A `Map` key that is equal for equal cells. Most lists are empty, and skip the serialisation. */
function getCellKey(cell: unknown): unknown {
  if (cell === null || typeof cell !== 'object') return cell;
  return Array.isArray(cell) && cell.length === 0 ? '[]' : JSON.stringify(cell);
}

/** Collects one field's cells, in row order. */
export class ColumnEncoder<Value> {
  private readonly values: Value[] = [];
  private readonly codes: number[] = [];
  private readonly codeByKey = new Map<unknown, number>();

  add(cell: Value): void {
    const key = getCellKey(cell);
    let code = this.codeByKey.get(key);
    if (code === undefined) {
      code = this.values.push(cell) - 1;
      this.codeByKey.set(key, code);
    }
    this.codes.push(code);
  }

  getColumn(): Column<Value> {
    // `slice` releases the spare capacity that `push` reserved.
    const [values, codes] = [this.values.slice(), this.codes.slice()];
    if (values.length === 1) return { values };
    const isMostlyDistinct = values.length * 2 > codes.length;
    return isMostlyDistinct
      ? { values: codes.map((code) => values[code] as Value) }
      : { values, codes };
  }
}

export function columnReader<Value>({ values, codes }: Column<Value>): (row: number) => Value {
  if (codes) return (row) => values[codes[row] ?? 0] as Value;
  return values.length === 1 ? () => values[0] as Value : (row) => values[row] as Value;
}
