import { once } from 'node:events';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { refuse } from './refuse';
import type { Routes } from './routes';

const timeoutMs = 2000;

export function healthRoute(app: Routes, db: Database): void {
  const schema = {
    summary: '200 while the server can reach its database, and 503 otherwise',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema, logLevel: 'warn' }, async (_request, reply) => {
    const answers = await Promise.race([
      db.$client.query('select 1').catch(() => null),
      once(AbortSignal.timeout(timeoutMs), 'abort').then(() => null),
    ]);
    if (answers) return { status: 'ok' as const };
    return refuse(reply, 503, { code: 'unavailable', message: 'The database does not answer.' });
  });
}
