import { desc, eq, sql } from 'drizzle-orm';
import { sources, stores } from '../catalog/tables';
import type { Database } from '../database/connect';
import type { Mapping } from './columns/fields';
import type { ImportOptions } from './options';

/** A way to read files, and the sources whose last file was read so. */
export interface Remembered {
  encoding: string | null;
  mapping: Mapping;
  sources: { store: string; source: string }[];
}

/** The readings that may be meant for this import, the latest first. */
export async function rememberedReadings(
  db: Database,
  options: ImportOptions,
): Promise<Remembered[]> {
  const all = await db
    .select({
      encoding: sources.encoding,
      mapping: sources.mapping,
      sources: sql<
        Remembered['sources']
      >`json_agg(json_build_object('store', ${stores.name}, 'source', ${sources.name}))`,
    })
    .from(sources)
    .innerJoin(stores, eq(stores.id, sources.storeId))
    .where(sql`${sources.encoding} is not null or ${sources.mapping} <> '{}'`)
    .groupBy(sources.encoding, sources.mapping)
    .orderBy(desc(sql`max(${sources.importedAt})`));
  const wanted = options.store?.toLowerCase();
  return all.filter(
    (reading) => !wanted || reading.sources.some(({ store }) => store.toLowerCase() === wanted),
  );
}
