import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { limits, overLimit } from '../limits';
import { messageOf, Refused } from '../refusal';
import { inBatches, type Cell, type Sheet } from './sheet';

/** A sheet is read as a full rectangle, which one stray value in a far corner makes vast. */
function gridCells(xml: Uint8Array): number {
  const text = Buffer.from(xml.buffer, xml.byteOffset, xml.length).toString('latin1');
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of text.matchAll(/ r="([A-Z]{0,7})(\d+)"[^<>/]{0,300}>/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      Buffer.from(letters).reduce((sum, code) => sum * 26 + code - 64, 0),
    );
  }
  return rows * columns;
}

/** The library reads an error such as `#REF!` as an empty cell, which would mean "no sale price". */
function convertErrorCellsToText(xml: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer> {
  const bytes = Buffer.from(xml.buffer, xml.byteOffset, xml.length);
  if (!bytes.includes(' t="e"')) return xml;
  return Buffer.from(
    bytes.toString('latin1').replace(/ t="e"(?=[^<>]{0,300}>)/g, ' t="str"'),
    'latin1',
  );
}

/** The workbook's XML, packed anew at its declared sizes: a zip that lies about them cannot swell. */
function repackWorkbook(name: string, zip: Buffer): Buffer {
  let total = 0;
  const filter = ({ name: part }: UnzipFileInfo) => /\.(?:xml|rels)$/.test(part);
  unzipSync(zip, {
    filter(part) {
      if (filter(part)) total += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  if (total > limits.unpackedBytes)
    throw overLimit(`${name}, unpacked,`, limits.unpackedBytes, 'bytes');
  const parts = unzipSync(zip, { filter });
  if (Object.values(parts).reduce((sum, xml) => sum + gridCells(xml), 0) > limits.workbookCells) {
    throw overLimit(`${name}, up to its furthest cell,`, limits.workbookCells, 'cells');
  }
  for (const [path, xml] of Object.entries(parts)) parts[path] = convertErrorCellsToText(xml);
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number' || typeof value === 'string') return value;
  // A sheet's dates have no zone; the library hands them over as UTC.
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? String(value) : value.toISOString().slice(0, 10);
  return typeof value === 'boolean' ? String(value) : '';
}

export async function readXlsx(name: string, bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(repackWorkbook(name, bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheets.length > 1 ? `${name} (${sheet})` : name,
      read: () => inBatches(data, (row, index) => ({ number: index + 1, cells: row.map(toCell) })),
    }));
  } catch (error) {
    if (error instanceof Refused) throw error;
    throw new Refused(
      'unreadable-file',
      `${name} cannot be read as an XLSX workbook (${messageOf(error)}). If it is an archive, unpack it first.`,
    );
  }
}
