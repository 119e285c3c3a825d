import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { limits, overLimit } from '../limits';
import { messageOf, Refused } from '../refusal';
import { inBatches, type Cell, type Sheet } from './sheet';

/** The workbook's XML, packed anew at its declared sizes: a zip that lies about them cannot swell. */
function withinLimit(name: string, zip: Buffer): Buffer {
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
  return Buffer.from(zipSync(unzipSync(zip, { filter }), { level: 0 }).buffer);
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
    const sheets = await readWorkbook(withinLimit(name, bytes));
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
