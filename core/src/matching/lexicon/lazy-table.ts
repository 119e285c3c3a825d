import { foldUmlauts, normalise } from '../text';

/** What a word's first letters keep through every change that makes a key of it. */
const foldStart = (text: string) => foldUmlauts(text).replaceAll('y', 'i');

/**
 * A table of phrases that works out their keys a few at a time, by their first three letters.
 * A phone that reads thirty terms then pays for a few hundred names, and not for ten thousand.
 */
export class LazyTable<Value> {
  private readonly waiting = new Map<string, number[]>();
  private readonly ready = new Map<string, Map<string, Value>>();

  constructor(
    phrases: readonly string[],
    /** Adds the phrase at an index to its page. A key may start with one mark. */
    private readonly add: (index: number, page: Map<string, Value>) => void,
  ) {
    const spellings = normalise(phrases.join(',')).replace(/ (?:and|n|of|und) |[^a-z\d,]+/g, '');
    foldStart(spellings)
      .split(',')
      .forEach((spelling, index) => {
        const start = spelling.slice(0, 3);
        const indexes = this.waiting.get(start);
        if (indexes) indexes.push(index);
        else this.waiting.set(start, [index]);
      });
  }

  get(key: string, mark = ''): Value | undefined {
    return this.pageOf(key)?.get(mark + key);
  }

  /** The entries whose keys may start as this one does. */
  pageOf(key: string): ReadonlyMap<string, Value> | undefined {
    const isFolded = !/^.?.?(?:[aou]e|y)/.test(key);
    return this.page((isFolded ? key : foldStart(key)).slice(0, 3));
  }

  /** The pages of the keys that start with a letter, or all of them. */
  pages(letter = ''): ReadonlyMap<string, Value>[] {
    const first = foldStart(letter);
    return [...this.waiting.keys()].flatMap((start) =>
      start.startsWith(first) ? (this.page(start) ?? []) : [],
    );
  }

  private page(start: string): Map<string, Value> | undefined {
    let page = this.ready.get(start);
    const indexes = page ? undefined : this.waiting.get(start);
    if (indexes) {
      this.ready.set(start, (page = new Map<string, Value>()));
      for (const index of indexes) this.add(index, page);
    }
    return page;
  }
}
