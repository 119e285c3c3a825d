import { dirname } from 'node:path';
import { z } from 'zod';
import { recordSheet, type Tree } from '../files/records';
import type { Sheet } from '../files/sheet';
import type { ImportOptions } from '../options';
import { Refused } from '../refusal';
import { feedSchema, type FeedFlyer, type FeedStore } from './schema';

export function readFeed(
  document: Tree,
  path: string,
  name: string,
  { validFrom, validTo }: ImportOptions,
): FeedStore[] {
  const { data, error } = feedSchema.safeParse(document);
  const redated = (flyer: FeedFlyer) => ({
    ...flyer,
    valid_from: validFrom ?? flyer.valid_from,
    valid_to: validTo ?? flyer.valid_to,
  });
  if (data) {
    return data.stores.map((store) => ({
      ...store,
      flyers: store.flyers.map(redated),
      folder: dirname(path),
    }));
  }
  const faults = error.issues
    .slice(0, 3)
    .map((issue) => `${z.core.toDotPath(issue.path)}: ${issue.message}`);
  throw new Refused('bad-feed', `${name} is not a valid feed. ${faults.join('; ')}.`);
}

/** A feed's lists of offers as sheets, so that they take the path of any other rows. */
export function feedSheets(store: FeedStore, file: string): { sheet: Sheet; flyer?: FeedFlyer }[] {
  return [
    { sheet: recordSheet(`${file} (${store.name})`, store.offers) },
    ...store.flyers.map((flyer) => ({
      flyer,
      sheet: recordSheet(
        `${file} (${store.name}, flyer of ${flyer.valid_from})`,
        flyer.offers.map((offer) => ({ price: null, ...offer })),
      ),
    })),
  ];
}

export const isPdfPath = (path: string) => /\.pdf$/i.test(path);

/** PDFs and page images named in the command: a flyer for each PDF, and one for all the images. */
export function looseFlyers(
  paths: string[],
  { store, validFrom, validTo }: ImportOptions,
): FeedStore {
  if (!store || !validFrom || !validTo) {
    throw new Refused('bad-option', 'A flyer needs --store, --valid-from and --valid-to.');
  }
  const flyer = { valid_from: validFrom, valid_to: validTo, offers: [] };
  const flyers: FeedFlyer[] = paths.filter(isPdfPath).map((pdf) => ({ ...flyer, pdf, pages: [] }));
  const pages = paths
    .filter((path) => !isPdfPath(path))
    .map((image) => ({ image, unit: 'fraction' as const, hotspots: [] }));
  if (pages.length > 0) flyers.push({ ...flyer, pages });
  return { name: store, folder: null, offers: [], flyers };
}
