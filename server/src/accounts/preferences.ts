import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { sharedRead } from '../database/shared-read';
import { profiles } from '../shopper/tables';

/** What a request falls back on where it names no language or store cards. */
export function preferencesIn(db: Database) {
  const { userId, locale, cardStoreIds } = profiles;
  const query = db
    .select({ userId, locale, cardStoreIds })
    .from(profiles)
    .where(sql`${userId} = any(${sql.placeholder('ids')})`)
    .prepare('preferences');
  const profileOf = sharedRead(async (ids) => {
    const rows = await query.execute({ ids });
    return new Map(rows.map((row) => [row.userId, row]));
  });
  return async (id: string) => {
    const profile = await profileOf(id);
    return { locale: profile?.locale ?? 'en', cardStoreIds: profile?.cardStoreIds ?? [] };
  };
}
