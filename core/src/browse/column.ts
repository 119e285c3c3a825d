/** One field of many rows: a value for each row, one value for all, or distinct values and each row's place in them. */
export interface Column<Value> {
  values: Value[];
  codes?: number[];
}

export function encodeColumn<Value>(cells: Value[]): Column<Value> {
  const values: Value[] = [];
  const codeByKey = new Map<unknown, number>();
  const codes = cells.map((cell) => {
    const key = cell !== null && typeof cell === 'object' ? JSON.stringify(cell) : cell;
    let code = codeByKey.get(key);
    if (code === undefined) {
      code = values.push(cell) - 1;
      codeByKey.set(key, code);
    }
    return code;
  });
  if (values.length === 1) return { values };
  return values.length * 2 > cells.length ? { values: cells } : { values, codes };
}

export function columnReader<Value>({ values, codes }: Column<Value>): (row: number) => Value {
  if (codes) return (row) => values[codes[row] ?? 0] as Value;
  return values.length === 1 ? () => values[0] as Value : (row) => values[row] as Value;
}
