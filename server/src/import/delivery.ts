import { isUtf8 } from 'node:buffer';
import { basename, dirname } from 'node:path';
import { isOfferHeader } from './columns/find';
import { findTable, headerOf, type Table } from './columns/table';
import { feedSheets, isPdfPath, looseFlyers, readFeed } from './feed/read';
import type { FeedFlyer, FeedStore } from './feed/schema';
import { readBytes } from './files/bytes';
import { parseFile } from './files/formats';
import { limits } from './limits';
import type { ImportOptions } from './options';
import { hasPictureEnding } from './pictures/address';
import { orRefusal, Refused } from './refusal';
import type { Remembered } from './remembered';
import { surveyTable, type StoreClues, type Survey } from './rows/survey';
import { sourceName } from './sources';
import { nameSchema } from './stores/settings';

export interface SurveyedTable {
  table: Table;
  survey: Survey;
  /** The store for each text in the store column. */
  stores: Map<string, { name: string; clues: StoreClues }>;
  folder: string;
  encoding: string | null;
  flyer?: FeedFlyer;
}

/** All that an import's files hold, looked over but not yet read as offers. */
export interface Delivery {
  tables: SurveyedTable[];
  feedStores: FeedStore[];
  notes: string[];
}

/** `named` stands for the file's one store, or among several for rows that name none. */
async function survey(table: Table, named: string | undefined) {
  if (!named && !headerOf(table, 'store')) {
    throw new Refused('missing-store', `${table.name} has no store column. Give --store NAME.`);
  }
  const found = await surveyTable(table);
  // Bare numbers are branches.
  const names = [...found.stores.keys()].filter((text) => /\D/.test(text));
  const isOneStore = new Set(names.map((name) => name.toLowerCase())).size <= 1;
  const stores: SurveyedTable['stores'] = new Map();
  for (const [text, clues] of found.stores) {
    const name = named && (isOneStore || !text) ? named : nameSchema.safeParse(text).data;
    if (name) stores.set(text, { name, clues });
  }
  return { table, survey: found, stores };
}

async function readFile(
  path: string,
  bytes: Buffer,
  options: ImportOptions,
  remembered?: Remembered,
): Promise<Delivery> {
  const name = basename(path);
  const folder = dirname(path);
  const mappings = { given: options.map ?? {}, remembered: remembered?.mapping ?? {} };
  // A retailer that moves to UTF-8 must not have its names garbled by last week's encoding.
  const encoding =
    options.encoding ?? (remembered?.encoding && !isUtf8(bytes) ? remembered.encoding : null);
  const parsed = await parseFile({ name, bytes, encoding: encoding ?? 'utf-8' }, (names) =>
    isOfferHeader(names, mappings),
  );

  const tables: SurveyedTable[] = [];
  if ('feed' in parsed) {
    const feedStores = readFeed(parsed.feed, path, name, options);
    for (const store of feedStores) {
      for (const { sheet, flyer } of feedSheets(store, name)) {
        const table = await findTable(sheet, { given: {}, remembered: {} });
        if (table instanceof Refused) throw table;
        if (table) tables.push({ ...(await survey(table, store.name)), folder, encoding, flyer });
      }
    }
    return { tables, feedStores, notes: [] };
  }

  const leftOut: Refused[] = [];
  for (const sheet of parsed.sheets) {
    const table = await findTable(sheet, mappings);
    if (table instanceof Refused) leftOut.push(table);
    else if (table) {
      const kept = encoding ?? remembered?.encoding ?? null;
      tables.push({ ...(await survey(table, options.store)), folder, encoding: kept });
    }
  }
  if (leftOut[0] && tables.length === 0) throw leftOut[0];
  const lost = Object.entries(mappings.remembered).filter(([field]) =>
    tables.some(({ table }) => !(field in table.mapping)),
  );
  const notes = [
    ...tables
      .filter(
        ({ stores }) =>
          options.store && [...stores.values()].some((store) => store.name !== options.store),
      )
      .map(
        ({ table }) =>
          `${table.name} names several stores, so --store holds only for rows that name none.`,
      ),
    ...leftOut.map(({ message }) => `Left out: ${message}`),
    ...lost.map(([field, column]) => `${name}: "${column}" is no longer read as ${field}.`),
  ];
  return { tables, feedStores: [], notes };
}

function feedsOneOf(
  { sources }: Remembered,
  { tables }: Delivery,
  options: ImportOptions,
): boolean {
  return tables
    .flatMap(({ stores }) => [...stores.values()])
    .some(({ name, clues }) => {
      const fed = [
        clues.hasDated && sourceName(options, true),
        clues.hasUndated && sourceName(options, options.validTo !== undefined),
      ];
      return sources.some(
        ({ store, source }) => store.toLowerCase() === name.toLowerCase() && fed.includes(source),
      );
    });
}

/** A file shows its source only once it is read, so each remembered way to read it is tried. */
async function readAsRemembered(path: string, options: ImportOptions, readings: Remembered[]) {
  const bytes = await readBytes(path, limits.fileBytes);
  for (const reading of readings) {
    const read = await orRefusal(readFile(path, bytes, options, reading));
    if (!(read instanceof Refused) && feedsOneOf(reading, read, options)) return read;
  }
  return readFile(path, bytes, options);
}

export async function readDelivery(
  paths: readonly string[],
  options: ImportOptions,
  readings: Remembered[],
): Promise<Delivery> {
  const pages = paths.filter((path) => isPdfPath(path) || hasPictureEnding(path));
  const feedStores = pages.length > 0 ? [looseFlyers(pages, options)] : [];
  const delivery: Delivery = { tables: [], feedStores, notes: [] };
  for (const path of paths.filter((path) => !pages.includes(path))) {
    const read = await readAsRemembered(path, options, readings);
    delivery.tables.push(...read.tables);
    delivery.feedStores.push(...read.feedStores);
    delivery.notes.push(...read.notes);
  }
  return delivery;
}
