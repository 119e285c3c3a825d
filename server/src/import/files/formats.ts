import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { limits, overLimit } from '../limits';
import { Refused } from '../refusal';
import { readCsv } from './csv';
import { gridSheet, parseJson, readJsonLines } from './json';
import { findRecords, isTree, type Tree } from './records';
import type { IsHeader, Sheet } from './sheet';
import { checkLineCount, textPieces, wrongEncoding, type TextFile } from './text';
import { parseXml } from './xml';

const unsupported = {
  d0cf11e0: 'is an old or password-protected Excel file. Save it as XLSX or CSV',
  '1f8b': 'is compressed. Unpack it first',
};

/** Parses a file by what it holds, whatever it is called. */
export async function parseFile(
  file: TextFile,
  isHeader: IsHeader,
): Promise<{ sheets: Sheet[] } | { feed: Tree }> {
  const { name, bytes, encoding } = file;
  const signature = bytes.toString('hex', 0, 4);
  if (signature === '504b0304') {
    // Loaded on demand, so that text formats start faster.
    const { readXlsx } = await import('./xlsx');
    return { sheets: await readXlsx(name, bytes) };
  }
  for (const [start, advice] of Object.entries(unsupported)) {
    if (signature.startsWith(start)) throw new Refused('unreadable-file', `${name} ${advice}.`);
  }

  const [start = ''] = textPieces(file);
  if (/^utf-?8$/i.test(encoding) && (!isUtf8(bytes) || start.slice(0, 2).includes('\0'))) {
    throw wrongEncoding(name, bytes);
  }
  const linesStart = /\.(?:jsonl|ndjson)$/i.test(name) ? /^\s*\{./ : /^\s*\{.*\}[ \t]*[\r\n]\s*\{/;
  if (linesStart.test(start)) {
    checkLineCount(file);
    return { sheets: [await readJsonLines(file)] };
  }
  const isXml = /^\s*</.test(start);
  const isJson =
    /^\s*(?:\{|\[\s*(?:[[\]{]|$))/.test(start) ||
    // JSON after a comment gets a syntax error, which says more than a missing CSV column.
    (/\.(?:jsonl?|ndjson)$/i.test(name) && start.includes('{'));
  if (!isXml && !isJson) {
    checkLineCount(file);
    return { sheets: [readCsv(file, start, isHeader)] };
  }

  if (bytes.length > limits.documentBytes) throw overLimit(name, limits.documentBytes, 'bytes');
  const document = isXml ? parseXml(file) : parseJson(iconv.decode(bytes, encoding), name);
  if (isTree(document) && 'feed' in document && 'stores' in document) return { feed: document };
  return { sheets: [gridSheet(document, name) ?? findRecords(document, name, isHeader)] };
}
