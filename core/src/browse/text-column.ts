/**
 * Texts, dictionary-encoded by word. A reader can index the words by code, without splitting or
 * hashing a string, which is what takes the time on an engine with no JIT.
 */
export interface TextColumn {
  words: string[];
  /** Indexes into `words`, for all rows in sequence. */
  wordCodes: number[];
  /** How many of `wordCodes` belong to each row. */
  wordCounts: number[];
}

/** Splits at spaces, except in "3,5 %", which the matcher reads as one token. */
const wordSeparator = / (?!%)/;

export function encodeTextColumn(texts: readonly string[]): TextColumn {
  const codeByWord = new Map<string, number>();
  const wordCodes: number[] = [];
  const wordCounts: number[] = [];
  for (const text of texts) {
    const words = text.split(wordSeparator);
    for (const word of words) {
      let code = codeByWord.get(word);
      if (code === undefined) {
        code = codeByWord.size;
        codeByWord.set(word, code);
      }
      wordCodes.push(code);
    }
    wordCounts.push(words.length);
  }
  // `slice` releases the spare capacity that `push` reserved.
  return {
    words: [...codeByWord.keys()],
    wordCodes: wordCodes.slice(),
    wordCounts: wordCounts.slice(),
  };
}

export class TextColumnReader {
  readonly words: readonly string[];
  private readonly wordCodes: readonly number[];
  /** The offset of each row in `wordCodes`, and finally the end of the last row. */
  private readonly rowOffsets: Int32Array;

  constructor({ words, wordCodes, wordCounts }: TextColumn) {
    this.words = words;
    this.wordCodes = wordCodes;
    this.rowOffsets = new Int32Array(wordCounts.length + 1);
    for (let row = 0, offset = 0; row < wordCounts.length; row++) {
      offset += wordCounts[row] ?? 0;
      this.rowOffsets[row + 1] = offset;
    }
  }

  getWordCodes(row: number): number[] {
    return this.wordCodes.slice(this.rowOffsets[row], this.rowOffsets[row + 1]);
  }

  getText(row: number): string {
    return this.getWordCodes(row)
      .map((code) => this.words[code])
      .join(' ');
  }

  /** Equals `getText(row).length`, without building the text. */
  getLength(row: number): number {
    return this.getWordCodes(row).reduce(
      (length, code) => length + 1 + (this.words[code]?.length ?? 0),
      -1,
    );
  }
}
