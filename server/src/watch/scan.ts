import { dayIn } from '@grocery/core/catalog/day';
import { Memo } from '@grocery/core/memo';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { inBatchTransaction } from './batch-transaction';
import { readNewsFinder, type NewsFinder } from './news-finder';
import type { WatchParts } from './parts';
import { recordNews } from './record-news';
import { readActiveStores, type WatchedStore } from './stores';
import { watchScans, type Mark } from './tables';
import { readWatches, watchesPerPage } from './watches';

type Finders = Memo<string, Promise<NewsFinder | null>>;

const isBehind = (scan: Mark, goal: Mark) => scan.revision < goal.revision || scan.day < goal.day;

/**
 * Does one page of watched items, and says whether there was one to do. The page's news and the
 * scan's progress are one commit, so workers can share a scan, and one that dies repeats nothing.
 */
async function scanPage(
  tx: Transaction,
  store: WatchedStore,
  goal: Mark,
  finders: Finders,
  now: Date,
): Promise<boolean> {
  const ofStore = eq(watchScans.storeId, store.id);
  const [scan] = await tx.select().from(watchScans).where(ofStore).for('update');
  if (!scan || !(scan.progress ?? isBehind(scan, goal))) return false;

  const from = { revision: scan.revision, day: scan.day };
  const to = scan.progress?.to ?? {
    revision: Math.max(from.revision, goal.revision),
    day: from.day > goal.day ? from.day : goal.day,
  };
  const watches = await readWatches(tx, store, scan.progress?.after);
  const newsFor =
    watches.length > 0 &&
    (await finders.get(JSON.stringify([from, to]), () =>
      readNewsFinder(tx, store, { from, to }, now),
    ));
  if (newsFor) {
    const hits = watches.map((watch) => ({ watch, found: newsFor(watch) }));
    await recordNews(
      tx,
      store.id,
      hits.filter(({ found }) => found.length > 0),
      now,
    );
  }

  const last = newsFor ? watches[watchesPerPage - 1] : undefined;
  await tx
    .update(watchScans)
    .set(
      last
        ? { progress: { to, after: { userId: last.userId, id: last.id } } }
        : { ...to, progress: null },
    )
    .where(ofStore);
  return true;
}

/** Finds the news in every store that has had an import, or begun a day, since its last scan. */
export async function scanStores({ db, clock, monitor, signal }: WatchParts): Promise<void> {
  const scans = new Map((await db.select().from(watchScans)).map((scan) => [scan.storeId, scan]));
  for (const store of await readActiveStores(db)) {
    const goal = { revision: store.revision, day: dayIn(store.timeZone, clock()) };
    const scan = scans.get(store.id);
    if (scan && !isBehind(scan, goal)) continue;

    const finders: Finders = new Memo(1);
    try {
      await db
        .insert(watchScans)
        .values({ storeId: store.id, ...goal, revision: 0 })
        .onConflictDoNothing();
      let more = true;
      while (more && !signal?.aborted)
        more = await inBatchTransaction(db, (tx) => scanPage(tx, store, goal, finders, clock()));
    } catch (error) {
      // One store's fault must not keep the others' news back. The next run tries it again.
      monitor.report(error, { during: 'watch scan' });
    }
  }
}
