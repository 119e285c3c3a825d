import { pipeline, Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { splitPrice } from '../cells/price';
import { limits, overLimit } from '../limits';
import { Refused } from '../refusal';
import { batchSize, headerReach, type IsHeader, type Line, type Sheet } from './sheet';
import { textPieces, type TextFile } from './text';

const carriageReturns = /\r\n?/g;

/** The parser is a third faster with one record delimiter than with three. */
function* normalizeLineEnds(chunks: Iterable<string>): Generator<string> {
  let previousChunk = '';
  for (const chunk of chunks) {
    const splitsLineEnd = previousChunk.endsWith('\r') && chunk.startsWith('\n');
    yield (splitsLineEnd ? chunk.slice(1) : chunk).replace(carriageReturns, '\n');
    previousChunk = chunk;
  }
}

const dialect = (delimiter: string) => ({
  delimiter,
  ltrim: delimiter !== '\t',
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: limits.rowBytes,
});

/** The separator that gives a line of known headers, or else the most cells. */
function findSeparator(start: string, isHeader: IsHeader): string {
  const [best] = ['\t', ';', '|', ',']
    .map((delimiter) => {
      const options = { ...dialect(delimiter), to: headerReach, skip_records_with_error: true };
      const lines = parseWhole(start.replace(carriageReturns, '\n'), options);
      return { delimiter, known: Number(lines.some(isHeader)), cells: lines.flat().length };
    })
    .sort((a, b) => b.known - a.known || b.cells - a.cells);
  return best?.delimiter ?? ',';
}

/** Whether a multi-line record is really several rows, joined by a stray opening quotation mark. */
function hasMergedRows(cells: string[], delimiter: string, columnCount: number): boolean {
  const rows = cells
    .join(delimiter)
    .split('\n')
    .map((line) => line.split(delimiter));
  const isOfferRow = (row: string[]) =>
    row.length === columnCount && row.some((cell) => splitPrice(cell.trim()));
  return rows.filter(isOfferRow).length > Math.max(1, rows.length / 2);
}

async function* readLines(file: TextFile, delimiter: string): AsyncGenerator<Line[]> {
  const records: AsyncIterable<string[]> = pipeline(
    Readable.from(normalizeLineEnds(textPieces(file))),
    parse(dialect(delimiter)),
    () => undefined,
  );
  let batch: Line[] = [];
  let number = 1;
  let columnCount = 0;
  try {
    for await (const cells of records) {
      let lineCount = 1;
      for (const cell of cells) if (cell.includes('\n')) lineCount += cell.split('\n').length - 1;
      if (lineCount > 1 && hasMergedRows(cells, delimiter, columnCount)) {
        throw new Refused(
          'unreadable-file',
          `${file.name}: line ${number} opens a quotation mark that encloses the rows up to line ${number + lineCount - 1}. Close or remove it.`,
        );
      }
      batch.push({ number, cells });
      number += lineCount;
      columnCount = Math.max(columnCount, cells.length);
      if (batch.length < batchSize) continue;
      yield batch;
      batch = [];
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = `${file.name}: row ${Number(error.records) + 1}`;
    if (error.code === 'CSV_MAX_RECORD_SIZE') {
      throw overLimit(`${row}, which may lack a closing quotation mark,`, limits.rowBytes, 'bytes');
    }
    throw new Refused(
      'unreadable-file',
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? `${row} opens a quotation mark that is never closed. The file may be cut short.`
        : `${row} cannot be read. ${error.message}`,
    );
  }
  yield batch;
}

export function readCsv(file: TextFile, start: string, isHeader: IsHeader): Sheet {
  const delimiter = findSeparator(start, isHeader);
  return { name: file.name, read: () => readLines(file, delimiter) };
}
