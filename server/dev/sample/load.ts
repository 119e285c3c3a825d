import { addDays, type Day, dayIn } from '@grocery/core/catalog/day';
import { max, notInArray, notLike } from 'drizzle-orm';
import { sources, stores } from '../../src/catalog/tables';
import type { Database } from '../../src/database/connect';
import { drawLogo, drawPage } from './artwork';
import { type AddPicture, feedOffer, type FeedStores, importFeed } from './feed';
import { daysOfWeek, dealsOf, shelfOf, weekOf } from './prices';
import { type SampleStore, sampleStores, storeSettings, timeZone } from './stores';

const pastWeeks = [5, 4, 3, 2, 1];
const weekMs = 7 * 86_400_000;
/** How long before its first day a flyer comes out. */
const previewDays = 2;
export const extraSourcePrefix = 'extra ';

const dayFormat = new Intl.DateTimeFormat(storeSettings.locale, {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

function flyer(store: SampleStore, week: number, addPicture: AddPicture) {
  const validity = daysOfWeek(store, week);
  const days = `${dayFormat.format(new Date(validity.valid_from))} – ${dayFormat.format(new Date(validity.valid_to))}`;
  const pages = dealsOf(store, week);
  return {
    ...validity,
    title: store.slogan,
    offers: pages.flatMap(({ deals }) => deals.map(feedOffer)),
    pages: pages.map((content, index) => {
      const { picture, hotspots } = drawPage(store, { ...content, days, number: index + 1 });
      return { image: addPicture(picture), unit: 'pixel' as const, hotspots };
    }),
  };
}

function currentFeed(day: Day, addPicture: AddPicture): FeedStores {
  return sampleStores.map((store) => {
    const weeks = new Set([weekOf(store, day), weekOf(store, addDays(day, previewDays))]);
    return {
      ...storeSettings,
      name: store.name,
      branches: store.branches,
      logo: addPicture(drawLogo(store)),
      offers: shelfOf(store, weekOf(store, day)).map(feedOffer),
      flyers: [...weeks].map((week) => flyer(store, week, addPicture)),
    };
  });
}

/** A past week is there for its prices, so it needs no pictures. */
function pastFeed(day: Day): FeedStores {
  return sampleStores.map((store) => {
    const week = weekOf(store, day);
    const deals = dealsOf(store, week).flatMap((page) => page.deals);
    const dated = deals.map((deal) => ({ ...feedOffer(deal), ...daysOfWeek(store, week) }));
    return {
      ...storeSettings,
      name: store.name,
      offers: [...shelfOf(store, week).map(feedOffer), ...dated],
    };
  });
}

async function hasOwnStores(db: Database): Promise<boolean> {
  const sampleNames = sampleStores.map(({ name }) => name);
  return (await db.$count(stores, notInArray(stores.name, sampleNames))) > 0;
}

/** Brings the sample up to today, unless the database holds an operator's own stores. */
export async function loadSample(db: Database, now: Date): Promise<'loaded' | 'own-stores'> {
  if (await hasOwnStores(db)) return 'own-stores';
  const [last] = await db
    .select({ at: max(sources.importedAt) })
    .from(sources)
    .where(notLike(sources.name, `${extraSourcePrefix}%`));
  const lastDay = last?.at ? dayIn(timeZone, last.at) : '';
  for (const weeksAgo of [...pastWeeks, 0]) {
    const then = new Date(now.getTime() - weeksAgo * weekMs);
    const day = dayIn(timeZone, then);
    if (day <= lastDay) continue;
    await importFeed(
      db,
      (addPicture) => (weeksAgo > 0 ? pastFeed(day) : currentFeed(day, addPicture)),
      { now: then },
    );
  }
  return 'loaded';
}
