import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { messageOf, Refused } from '../refusal';
import { addNames, isCell, recordLine } from './records';
import { batchSize, inBatches, type Line, type Sheet } from './sheet';
import { textPieces, type TextFile } from './text';

export function parseJson(text: string, place: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refused('unreadable-file', `${place} is not valid JSON: ${messageOf(error)}.`);
  }
}

/** A table that was saved as a list of lists. */
export function gridSheet(document: unknown, name: string): Sheet | null {
  if (!Array.isArray(document) || !document.every((row) => Array.isArray(row) && row.some(isCell)))
    return null;
  const toLine = (row: unknown[], index: number) => ({
    number: index + 1,
    cells: row.map((cell) => (isCell(cell) ? cell : '')),
  });
  return { name, read: () => inBatches(document, toLine) };
}

async function* readRecords(file: TextFile) {
  let number = 0;
  const input = Readable.from(textPieces(file));
  for await (const text of createInterface({ input, crlfDelay: Infinity })) {
    number++;
    if (text.trim()) yield { number, record: parseJson(text, `${file.name}, line ${number},`) };
  }
}

export async function readJsonLines(file: TextFile): Promise<Sheet> {
  const names = new Set<string>();
  for await (const { record } of readRecords(file)) addNames(names, record, file.name);
  const header = [...names];
  return {
    name: file.name,
    async *read() {
      let batch: Line[] = [{ number: 0, cells: header }];
      for await (const { record, number } of readRecords(file)) {
        if (batch.push(recordLine(record, number, header, file.name)) < batchSize) continue;
        yield batch;
        batch = [];
      }
      yield batch;
    },
  };
}
