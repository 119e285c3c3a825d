import DataLoader from 'dataloader';

/**
 * Lets the requests that arrive in one turn of the event loop share one query. Nothing is kept, and
 * the query starts after each of them arrived, so every request sees all that was committed before it.
 */
export function sharedRead<Row>(
  read: (keys: string[]) => Promise<Map<string, Row>>,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const rows = await read([...new Set(keys)]);
      return keys.map((key) => rows.get(key));
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
  );
  return (key) => loader.load(key);
}
