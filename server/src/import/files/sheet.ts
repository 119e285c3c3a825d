/** A number is one that the format itself stored as such, so its marks need no reading. */
export type Cell = string | number;

export interface Line {
  number: number;
  cells: readonly (Cell | undefined)[];
}

/** What every format is turned into: lines of cells, with a header somewhere near the top. */
export interface Sheet {
  /** The file, and the part of it where it has several. */
  name: string;
  /** Each call reads from the start, a batch at a time. */
  read: () => AsyncIterable<Line[]> | Iterable<Line[]>;
}

/** Whether these names head a table of offers. */
export type IsHeader = (names: readonly string[]) => boolean;

/** How many lines may come before the header. */
export const headerReach = 50;

export const batchSize = 500;

export function* inBatches<T>(items: readonly T[], toLine: (item: T, index: number) => Line) {
  for (let start = 0; start < items.length; start += batchSize) {
    yield items.slice(start, start + batchSize).map((item, at) => toLine(item, start + at));
  }
}
