import { Memo } from '@grocery/core/memo';
import { limits, overLimit } from '../limits';
import { inBatches, type Cell, type IsHeader, type Line, type Sheet } from './sheet';

/** Where a parser knows it, the line on which a record starts. */
export const lineKey = Symbol('line');

export interface Tree {
  [key: string]: unknown;
  [lineKey]?: number;
}

type Flat = Map<string, Cell>;

export function isTree(value: unknown): value is Tree {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const isCell = (value: unknown) => typeof value === 'string' || typeof value === 'number';

function checkDepth(depth: number, file: string): void {
  if (depth > limits.nesting) throw overLimit(`The nesting in ${file}`, limits.nesting, 'levels');
}

/** A record's values under names such as `price.amount`. Of a list of records, the first counts. */
function flatten(record: unknown, file: string): Flat {
  const flat: Flat = new Map();
  function visit(value: unknown, path: string, depth: number): void {
    checkDepth(depth, file);
    if (Array.isArray(value)) {
      if (!value.every(isCell)) visit(value[0], `${path}.0`, depth + 1);
      else if (value.length > 0) flat.set(path, value.join(' | '));
    } else if (isTree(value)) {
      for (const key in value)
        visit(value[key], path && key ? `${path}.${key}` : path + key, depth + 1);
    } else flat.set(path, isCell(value) ? value : typeof value === 'boolean' ? String(value) : '');
  }
  visit(record, '', 0);
  return flat;
}

/** Adds a record's names to those of the records before it. */
export function addNames(names: Set<string>, record: unknown, file: string): void {
  for (const name of flatten(record, file).keys()) names.add(name);
  if (names.size > limits.columns) throw overLimit(file, limits.columns, 'columns');
}

export function recordLine(record: unknown, number: number, header: string[], file: string): Line {
  const flat = flatten(record, file);
  return { number, cells: header.map((name) => flat.get(name)) };
}

export function recordSheet(name: string, records: readonly Tree[]): Sheet & { header: string[] } {
  const names = new Set<string>();
  for (const record of records) addNames(names, record, name);
  const header = [...names];
  return {
    name,
    header,
    *read() {
      yield [{ number: 0, cells: header }];
      yield* inBatches(records, (record, index) =>
        recordLine(record, record[lineKey] ?? index + 1, header, name),
      );
    },
  };
}

const handedDown =
  /^(?:valid_?(?:from|to|until|till)|gueltig_?(?:von|bis)|(?:start|end|from|until)_?date|currency|(?:store|merchant|retailer)(?:_?name)?)$/i;

/** What a wrapper, or its block of metadata, says for all the rows below it. */
function sharedValues(wrapper: Tree): Tree {
  const blocks = [wrapper.metadata, wrapper.meta, wrapper.flyer, wrapper].filter(isTree);
  const entries = blocks.flatMap((block) => Object.entries(block));
  return Object.fromEntries(
    entries.filter(([key, value]) => handedDown.test(key) && isCell(value)),
  );
}

const storeLists = /^(?:store|retailer|merchant|supermarket)s?$/i;

/** In a list of stores, each one's name is the store of the rows below it. */
function asStores(list: unknown): unknown {
  return Array.isArray(list)
    ? list.filter(isTree).map((each) => ({ store: each.name, ...each }))
    : list;
}

/** The offers in a document, wherever they sit. Failing that its longest list, to name its columns. */
export function findRecords(document: unknown, file: string, isHeader: IsHeader): Sheet {
  const offers: Tree[][] = [];
  let longestOther: Tree[] = [];
  const verdicts = new Memo<string, boolean>(1000);
  function isOffer(tree: Tree): boolean {
    const names = Object.keys(tree).filter((name) => isCell(tree[name]) || name === 'price');
    return names.length <= limits.columns && verdicts.get(names.join(), () => isHeader(names));
  }

  function visit(value: unknown, shared: Tree, depth: number): void {
    checkDepth(depth, file);
    if (isTree(value)) {
      const below = { ...shared, ...sharedValues(value) };
      const children = Object.values(value);
      // Records may be keyed by their ids, and XML cannot mark a list of one.
      const alone = children.filter(isTree).filter(isOffer);
      if (alone.length > 0) visit(alone, below, depth);
      const taken = new Set<unknown>(alone);
      for (const [key, child] of Object.entries(value)) {
        if (!taken.has(child))
          visit(storeLists.test(key) ? asStores(child) : child, below, depth + 1);
      }
    } else if (Array.isArray(value)) {
      const own = value.filter(isTree);
      const records =
        Object.keys(shared).length > 0 ? own.map((row) => ({ ...shared, ...row })) : own;
      if (isHeader(recordSheet(file, records.slice(0, 200)).header)) offers.push(records);
      else {
        if (records.length > longestOther.length) longestOther = records;
        for (const child of value) visit(child, shared, depth + 1);
      }
    }
  }
  visit(isTree(document) && isOffer(document) ? [document] : document, {}, 0);
  return recordSheet(file, offers.length > 0 ? offers.flat() : longestOther);
}
