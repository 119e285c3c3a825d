import type { Flyer, Hotspot } from '@grocery/core/catalog/flyer';
import { sql } from 'drizzle-orm';
import { tidy } from '../cells/text';
import { idIn } from '../ids';
import { openPdf } from '../pictures/pdf';
import { openPicture, savePicture, type Original } from '../pictures/save';
import { Refused } from '../refusal';
import type { Run } from '../run';
import type { Source, Sources } from '../sources';
import type { OpenStores } from '../stores/open';
import type { FeedFlyer, FeedPage, FeedStore } from './schema';

interface Placed {
  id: string;
  source: Source;
  folder: string | null;
}
export type PlacedFlyers = ReadonlyMap<FeedFlyer, Placed>;

/** Gives each flyer its source, and an id from its first day and its title. */
export function placeFlyers(
  feedStores: FeedStore[],
  stores: OpenStores,
  sources: Sources,
): PlacedFlyers {
  const placed = new Map<FeedFlyer, Placed>();
  const ids = new Set<string>();
  for (const { name, flyers, folder } of feedStores) {
    const store = stores.get(name.toLowerCase());
    if (!store) continue;
    for (const flyer of flyers) {
      const source = sources.of(store, true);
      let id = idIn(store.id, 'flyer', `${source.id} ${flyer.valid_from} ${flyer.title ?? ''}`);
      while (ids.has(id)) id = idIn(store.id, 'flyer', id);
      ids.add(id);
      placed.set(flyer, { id, source, folder });
    }
  }
  return placed;
}

async function* originalsOf({ pdf, pages }: FeedFlyer, folder: string | null) {
  if (pdf) yield* openPdf(folder, pdf);
  for (const { image } of pages) if (image) yield await openPicture(folder, image);
}

/** Boxes drawn by hand overshoot the edge a little. */
const overshoot = 1.02;
const rounded = (fraction: number) => Math.floor(fraction * 1e5 + 1e-6) / 1e5;

function toFractions(box: FeedPage['hotspots'][number], page: FeedPage, original: Original) {
  const width = page.unit === 'pixel' ? (page.width ?? original.width) : 1;
  const height = page.unit === 'pixel' ? (width * original.height) / original.width : 1;
  const [x, y, w, h] = [box.x / width, box.y / height, box.w / width, box.h / height];
  if (x >= 1 || y >= 1 || x + w > overshoot || y + h > overshoot) {
    const advice =
      page.unit === 'pixel' ? '' : ' If it is in pixels, give the page "unit": "pixel".';
    throw new Refused(
      'bad-feed',
      `The hotspot of "${box.offer}" on ${original.name} is off the page.${advice}`,
    );
  }
  return {
    x: rounded(x),
    y: rounded(y),
    w: rounded(Math.min(w, 1 - x)),
    h: rounded(Math.min(h, 1 - y)),
  };
}

/** The offers that a flyer's hotspots may mean, by the feed's id. The flyer's own win. */
async function offerIdsByCode({ tx }: Run, flyer: FeedFlyer, { id, source }: Placed) {
  const { rows } = await tx.execute<{ code: string; id: string }>(sql`
    select code, id from incoming
    where source_id = ${source.id} and flyer_id is not null
      and (flyer_id = ${id} or valid_from = ${flyer.valid_from} and name = any(${sql.param(flyer.offers.map(({ name }) => tidy(name)))}))
    order by flyer_id = ${id}, id`);
  return new Map(rows.map((row) => [row.code, row.id]));
}

async function buildFlyer(run: Run, flyer: FeedFlyer, placed: Placed): Promise<Flyer> {
  const storeId = placed.source.store.id;
  const offerIds = await offerIdsByCode(run, flyer, placed);
  const pages: Flyer['pages'] = [];
  for await (const original of originalsOf(flyer, placed.folder)) {
    const index = pages.length;
    const page = flyer.pages[index];
    const hotspots = page?.hotspots.flatMap((box): Hotspot[] => {
      const offerId = offerIds.get(tidy(String(box.offer)));
      if (offerId) return [{ offerId, ...toFractions(box, page, original) }];
      run.report.notes.push(
        `The hotspot of "${box.offer}" is left out, since its offer was skipped.`,
      );
      return [];
    });
    const { url, ...size } = await savePicture(run.tx, storeId, original, 'page');
    const thumbnail = await savePicture(run.tx, storeId, original, 'thumbnail');
    pages.push({
      id: idIn(storeId, 'page', `${placed.id} ${index}`),
      index,
      imageUrl: url,
      thumbnailUrl: thumbnail.url,
      ...size,
      hotspots: hotspots ?? [],
    });
  }
  const { title = null, valid_from: validFrom, valid_to: validTo } = flyer;
  return { id: placed.id, storeId, title, validFrom, validTo, pages };
}

/** Stores the pages' pictures and ties hotspots to the staged offers. Gives each source's flyers. */
export async function buildFlyers(run: Run, flyers: PlacedFlyers): Promise<Map<Source, Flyer[]>> {
  const built = new Map<Source, Flyer[]>();
  for (const [done, [flyer, placed]] of [...flyers].entries()) {
    run.onProgress('Resizing flyers', done, flyers.size);
    built.set(placed.source, [
      ...(built.get(placed.source) ?? []),
      await buildFlyer(run, flyer, placed),
    ]);
  }
  return built;
}
