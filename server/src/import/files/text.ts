import iconv from 'iconv-lite';
import { limits, overLimit } from '../limits';
import { Refused } from '../refusal';

export interface TextFile {
  name: string;
  bytes: Buffer;
  encoding: string;
}

const pieceBytes = 64 * 1024;

/** The file's text a piece at a time, so that a large one is never one string. */
export function* textPieces({ bytes, encoding }: TextFile): Generator<string, void> {
  const decoder = iconv.getDecoder(encoding);
  for (let start = 0; start < bytes.length; start += pieceBytes) {
    yield decoder.write(bytes.subarray(start, start + pieceBytes));
  }
  yield decoder.end() ?? '';
}

const lineFeed = 0x0a;

/** Refuses a file of too many lines before parsing, which would take far longer to find that out. */
export function checkLineCount({ name, bytes }: TextFile): void {
  let lineCount = 0;
  let offset = bytes.indexOf(lineFeed);
  while (offset >= 0) {
    if (lineCount++ > limits.rows) throw overLimit(name, limits.rows, 'rows');
    offset = bytes.indexOf(lineFeed, offset + 1);
  }
}

export function wrongEncoding(name: string, bytes: Buffer): Refused {
  const usual = bytes.includes(0) ? 'utf-16' : 'windows-1252 (or windows-1250 in Central Europe)';
  return new Refused(
    'wrong-encoding',
    `${name} is not UTF-8 text. Name its encoding, such as --encoding ${usual}.`,
  );
}
