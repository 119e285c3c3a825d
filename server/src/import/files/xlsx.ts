import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { limits, overLimit } from '../limits';
import { messageOf, Refused } from '../refusal';
import { inBatches, type Cell, type Sheet } from './sheet';

function unpackedBytes(zip: Buffer): number {
  let total = 0;
  unzipSync(zip, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  return total;
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number' || typeof value === 'string') return value;
  // A sheet's dates have no zone; the library hands them over as UTC.
  if (value instanceof Date) return value.toJSON().slice(0, 10);
  return typeof value === 'boolean' ? String(value) : '';
}

export async function readXlsx(name: string, bytes: Buffer): Promise<Sheet[]> {
  try {
    if (unpackedBytes(bytes) > limits.unpackedBytes) {
      throw overLimit(`${name}, unpacked,`, limits.unpackedBytes, 'bytes');
    }
    const sheets = await readWorkbook(bytes);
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
