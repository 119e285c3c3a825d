import { pipeline, Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { limits, overLimit } from '../limits';
import { Refused } from '../refusal';
import { batchSize, headerReach, type IsHeader, type Line, type Sheet } from './sheet';
import { textPieces, type TextFile } from './text';

const dialect = (delimiter: string) => ({
  delimiter,
  ltrim: delimiter !== '\t',
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: limits.rowBytes,
});

/** The separator that gives a line of known headers, or else the most cells. */
function findSeparator(start: string, isHeader: IsHeader): string {
  const [best] = ['\t', ';', '|', ',']
    .map((delimiter) => {
      const options = { ...dialect(delimiter), to: headerReach, skip_records_with_error: true };
      const lines = parseWhole(start, options);
      return { delimiter, known: Number(lines.some(isHeader)), cells: lines.flat().length };
    })
    .sort((a, b) => b.known - a.known || b.cells - a.cells);
  return best?.delimiter ?? ',';
}

const lineEnds = /\r\n?|\n/g;

async function* readLines(file: TextFile, delimiter: string): AsyncGenerator<Line[]> {
  const records: AsyncIterable<string[]> = pipeline(
    Readable.from(textPieces(file)),
    parse(dialect(delimiter)),
    () => undefined,
  );
  let batch: Line[] = [];
  let number = 1;
  try {
    for await (const cells of records) {
      batch.push({ number: number++, cells });
      for (const cell of cells) number += cell.match(lineEnds)?.length ?? 0;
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
