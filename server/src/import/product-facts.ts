import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { PassThrough, pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { normaliseBarcode } from '@grocery/core/catalog/barcode';
import { parse } from 'csv-parse';
import { offers } from '../catalog/tables';
import type { Database } from '../database/connect';
import { cellText } from './cells/text';
import { cannotRead } from './files/bytes';
import { isTree, type Tree } from './files/records';
import { limits } from './limits';
import { orRefusal, type Refused } from './refusal';

export interface ProductFacts {
  productName: string;
  nutriscoreGrade?: string;
}

export const productFactsCredit =
  'Contains information from Open Food Facts (openfoodfacts.org), by its contributors, under the Open Database License (ODbL) 1.0.';

/** The full export is some ten gigabytes, so it is streamed, and may stay compressed. */
function open(path: string): Readable {
  return pipeline(
    createReadStream(path),
    path.endsWith('.gz') ? createGunzip() : new PassThrough(),
    () => undefined,
  );
}

async function firstLine(path: string): Promise<string> {
  for await (const piece of open(path)) return String(piece).split('\n', 1).join('');
  return '';
}

async function* readProducts(path: string): AsyncGenerator {
  const start = await firstLine(path);
  if (start.startsWith('{')) {
    for await (const line of createInterface({ input: open(path) }))
      if (line) yield JSON.parse(line);
    return;
  }
  if (!/\bcode\b/.test(start) || !start.includes('product_name')) {
    throw new Error('an Open Food Facts export has the columns code and product_name');
  }
  const parser = parse({
    ...(start.includes('\t') && { delimiter: '\t', quote: false }),
    bom: true,
    columns: (names: string[]) =>
      names.map((name) => /^(?:code|product_name|nutri\w+_grades?)$/.test(name) && name),
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: limits.rowBytes,
  });
  yield* pipeline(open(path), parser, () => undefined);
}

const textOf = (value: unknown) => (typeof value === 'string' ? cellText(value) : '');

function factsOf(product: Tree): ProductFacts | null {
  const productName = textOf(product.product_name);
  const grade = textOf(product.nutriscore_grade ?? product.nutrition_grades).toLowerCase();
  if (!productName) return null;
  return /^[a-e]$/.test(grade) ? { productName, nutriscoreGrade: grade } : { productName };
}

async function collect(path: string, wanted: ReadonlySet<string | null>) {
  const found = new Map<string, ProductFacts>();
  for await (const product of readProducts(path)) {
    if (!isTree(product)) continue;
    const barcode = normaliseBarcode(textOf(product.code));
    const facts = barcode && wanted.has(barcode) && factsOf(product);
    if (facts) found.set(barcode, { ...found.get(barcode), ...facts });
  }
  return found;
}

/** What an Open Food Facts export knows of the barcodes on offer. */
export async function findProductFacts(
  db: Database,
  path: string,
): Promise<Map<string, ProductFacts> | Refused> {
  const onOffer = await db.selectDistinct({ barcode: offers.barcode }).from(offers);
  const wanted = new Set(onOffer.map(({ barcode }) => barcode));
  return orRefusal(collect(path, wanted).catch((error: unknown) => cannotRead(path, error)));
}
