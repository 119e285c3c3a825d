import { splitPrice } from '../cells/price';
import { cellText, tidy } from '../cells/text';
import { headerReach, type Cell, type Line, type Sheet } from '../files/sheet';
import { limits, overLimit } from '../limits';
import { Refused } from '../refusal';
import { fields, priceFields, type Field } from './fields';
import { findColumns, hasPrice, isOfferHeader, type FoundColumns, type Mappings } from './find';

export interface Layout extends FoundColumns {
  header: string[];
  /** How many cells a sound row has at most. */
  width: number;
}

/** A sheet whose columns are known. */
export interface Table extends Layout {
  name: string;
  /** The lines below the header that hold anything. */
  lines: () => AsyncIterable<Line[]>;
}

export class Row {
  constructor(
    readonly table: Layout,
    readonly line: Line,
  ) {}

  /** Tidied, and empty where the cell only says that there is no value. */
  cell(field: Field): Cell {
    const place = this.table.columns[field];
    const cell = place === undefined ? '' : (this.line.cells[place] ?? '');
    return cell === '' || typeof cell === 'number' ? cell : cellText(cell);
  }

  text(field: Field): string {
    return String(this.cell(field));
  }

  /** The cell and its header, for a message. */
  quote(field: Field): string {
    return `${headerOf(this.table, field)} "${this.text(field).slice(0, 80)}"`;
  }
}

export function headerOf(table: Layout, field: Field): string {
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

  // Columns may be mapped by number in a file whose first line is already an offer.
  const { price = -1 } = findColumns(namesIn(top), mappings).columns;
  const isHeadless =
    splitPrice(namesIn(top)[price] ?? '') !== null &&
    /^\d+$/.test({ ...mappings.remembered, ...mappings.given }.name ?? '');
  const header = namesIn(top).map((name, at) => (isHeadless ? String(at + 1) : name));
  const fault = faultOf(header, mappings);
  if (fault) {
    const names = header.filter(Boolean).join(', ').slice(0, 1000);
    return new Refused('missing-column', `${sheet.name} ${fault}. Its columns are: ${names}.`);
  }

  const widths = lines.slice(lines.indexOf(top) + 1).map(({ cells }) => cells.length);
  // Files that were joined, or printed by the page, repeat their header.
  const isRow = ({ number, cells }: Line) =>
    number >= top.number &&
    cells.some(isFilled) &&
    (isHeadless || top.cells.some((name, at) => name !== cells[at]));
  return {
    ...findColumns(header, mappings),
    name: sheet.name,
    header,
    width: Math.max(header.length, Math.min(...widths)),
    async *lines() {
      for await (const batch of sheet.read()) {
        yield batch.filter(isRow);
      }
    },
  };
}
