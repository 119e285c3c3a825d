import iconv from 'iconv-lite';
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

export function wrongEncoding(name: string, bytes: Buffer): Refused {
  const usual = bytes.includes(0) ? 'utf-16' : 'windows-1252 (or windows-1250 in Central Europe)';
  return new Refused(
    'wrong-encoding',
    `${name} is not UTF-8 text. Name its encoding, such as --encoding ${usual}.`,
  );
}
