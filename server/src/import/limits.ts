import { Refused } from './refusal';

const megabyte = 1024 * 1024;

export const limits = {
  fileBytes: 500 * megabyte,
  /** JSON and XML, which are parsed whole. */
  documentBytes: 200 * megabyte,
  unpackedBytes: 300 * megabyte,
  rowBytes: megabyte,
  rows: 5_000_000,
  workbookCells: 30_000_000,
  columns: 2000,
  stores: 1000,
  nesting: 32,
  nameLength: 500,
  pictures: 50_000,
  pictureBytes: 50 * megabyte,
  picturePixels: 100_000_000,
  flyerPages: 200,
};

export function overLimit(subject: string, limit: number, unit: string): Refused {
  const most =
    unit === 'bytes' ? `${limit / megabyte} MB` : `${limit.toLocaleString('en')} ${unit}`;
  return new Refused('over-limit', `${subject} is over the limit of ${most}.`);
}
