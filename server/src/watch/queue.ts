import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';

export const watchTasks = { import: 'watch_after_import', clock: 'watch_by_clock' } as const;

/** Call it in the import's transaction: the job then exists exactly if the offers do. */
export async function queueWatchJob(tx: Pick<Database, 'execute'>): Promise<void> {
  await tx.execute(sql`select graphile_worker.add_job(${watchTasks.import})`);
}
