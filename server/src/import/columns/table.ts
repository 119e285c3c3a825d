import { cellText, tidy } from '../cells/text';
import { headerReach, type Cell, type Line, type Sheet } from '../files/sheet';
import { limits, overLimit } from '../limits';
import { Refused } from '../refusal';
import { fields, priceFields, type Field } from './fields';
import { findColumns, hasPrice, isOfferHeader, type FoundColumns, type Mappings } from './find';

/** A sheet whose columns are known. */
export interface Table extends FoundColumns {
  name: string;
  header: string[];
  /** How many cells a sound row has at most. */
  width: number;
  rows: () => AsyncIterable<Row[]>;
}

export class Row {
  constructor(
    readonly table: Table,
    readonly line: Line,
  ) {}

  /** Tidied, and empty where the cell only says that there is no value. */
  cell(field: Field): Cell {
    const place = this.table.columns[field];
    const cell = place === undefined ? '' : (this.line.cells[place] ?? '');
    return typeof cell === 'number' ? cell : cellText(cell);
  }

  text(field: Field): string {
    return String(this.cell(field));
  }
}

export function headerOf(table: Table, field: Field): string {
  return table.header[table.columns[field] ?? -1] ?? '';
}

const namesIn = ({ cells }: Line) => cells.map((cell) => tidy(String(cell ?? '')));
export const isFilled = (cell: Cell | undefined) => String(cell ?? '').trim() !== '';

async function firstLines(sheet: Sheet): Promise<Line[]> {
  const lines: Line[] = [];
  for await (const batch of sheet.read()) {
    if (lines.push(...batch.filter(({ cells }) => cells.some(isFilled))) >= headerReach) break;
  }
  if (lines.some(({ cells }) => cells.findLastIndex(isFilled) >= limits.columns)) {
    throw overLimit(sheet.name, limits.columns, 'columns');
  }
  return lines.slice(0, headerReach);
}

function faultOf(header: string[], mappings: Mappings): string | null {
  const { columns, mapping } = findColumns(header, mappings);
  const lost = fields.find((field) => field in mappings.given && !(field in mapping));
  if (lost) return `has no column "${mappings.given[lost] ?? ''}" for --map ${lost}`;
  if (!('name' in columns)) return 'has no column known as a name: give --map name=COLUMN';
  if (!hasPrice(columns)) return 'has no column known as a price: give --map price=COLUMN';
  for (const field of ['name', ...priceFields] as const) {
    const name = header[columns[field] ?? -1];
    if (name && !(field in mapping) && header.indexOf(name) !== header.lastIndexOf(name)) {
      return `has two columns called "${name}": give --map ${field}=NUMBER`;
    }
  }
  return null;
}

/** Finds the header below any title rows. Null for a sheet with nothing in it. */
export async function findTable(sheet: Sheet, mappings: Mappings): Promise<Table | Refused | null> {
  const lines = await firstLines(sheet);
  const filled = (line: Line) => line.cells.filter(isFilled).length;
  const top =
    lines.find((line) => isOfferHeader(namesIn(line), mappings)) ??
    lines.toSorted((a, b) => filled(b) - filled(a))[0];
  if (!top) return null;

  const header = namesIn(top);
  const fault = faultOf(header, mappings);
  if (fault) {
    const names = header.filter(Boolean).join(', ').slice(0, 1000);
    return new Refused('missing-column', `${sheet.name} ${fault}. Its columns are: ${names}.`);
  }

  const widths = lines.slice(lines.indexOf(top) + 1).map(({ cells }) => cells.length);
  // Files that were joined, or printed by the page, repeat their header.
  const isRow = ({ number, cells }: Line) =>
    number > top.number && cells.some(isFilled) && top.cells.some((name, at) => name !== cells[at]);
  const table: Table = {
    ...findColumns(header, mappings),
    name: sheet.name,
    header,
    width: Math.max(header.length, Math.min(...widths)),
    async *rows() {
      for await (const batch of sheet.read()) {
        yield batch.filter(isRow).map((line) => new Row(table, line));
      }
    },
  };
  return table;
}
