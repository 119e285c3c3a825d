import { waitUntil } from './wait';

const blockedWriterQuery = `
  select from pg_locks waiting join pg_locks held using (pid)
  where not waiting.granted and pg_backend_pid() = any(pg_blocking_pids(pid))
    and held.relation = $1::regclass and held.mode = 'RowExclusiveLock'`;

/** Blocks writes to `table`, but not reads, to pause another process in mid-transaction. */
export async function lockTable({ database }, table) {
  const client = await database.db.$client.connect();
  await client.query(`begin; lock table ${table} in share mode`);
  return {
    /** Waits until this lock blocks a transaction that has already written to `writtenTable`. */
    waitForBlockedWriter: (writtenTable) =>
      waitUntil(async () => (await client.query(blockedWriterQuery, [writtenTable])).rowCount > 0),
    /** Closes the connection, which releases the lock. */
    release: () => client.release(true),
  };
}
