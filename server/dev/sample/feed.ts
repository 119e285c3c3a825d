import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { z } from 'zod';
import type { Database } from '../../src/database/connect';
import type { feedSchema } from '../../src/import/feed/schema';
import { importFiles } from '../../src/import/import-files';
import { pounds, type Priced } from './prices';

export type FeedStores = z.input<typeof feedSchema>['stores'];

/** Keeps an SVG for the feed's folder, and gives its name there. */
export type AddPicture = (svg: string) => string;

export function feedOffer({ product, pence, wasPence, cardPence, promotion }: Priced) {
  const { id, name, brand, size, barcode } = product;
  const optional = (amount?: number) => (amount ? pounds(amount) : null);
  return {
    id,
    name,
    brand,
    size,
    barcode,
    promotion,
    price: pounds(pence),
    regular_price: optional(wasPence),
    card_price: optional(cardPence),
  };
}

/** Writes a feed to a scratch folder, and imports it as an operator would have at `now`. */
export async function importFeed(
  db: Database,
  describe: (addPicture: AddPicture) => FeedStores,
  { now, source }: { now: Date; source?: string },
): Promise<void> {
  const pictures: string[] = [];
  const stores = describe((svg) => `${pictures.push(svg) - 1}.svg`);
  const folder = await mkdtemp(join(tmpdir(), 'grocery-sample-'));
  try {
    const path = join(folder, 'feed.json');
    await writeFile(path, JSON.stringify({ feed: 1, stores }));
    await Promise.all(pictures.map((svg, index) => writeFile(join(folder, `${index}.svg`), svg)));
    const { refusal, skipped } = await importFiles(db, [path], { source }, () => now);
    const fault = refusal?.message ?? skipped[0]?.reason;
    if (fault) throw new Error(`The sample did not import: ${fault}`);
  } finally {
    await rm(folder, { recursive: true });
  }
}
