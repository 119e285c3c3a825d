import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Database } from '../src/database/connect';
import { migrate } from '../src/database/migrate';
import type { PushSender } from '../src/push/sender';

/** A row goes when its notification does, and so with its shopper. */
async function logSender(db: Database): Promise<PushSender> {
  await db.execute(sql`
    create table if not exists push_log (
      id integer generated always as identity primary key,
      notification_id uuid not null references notifications on delete cascade,
      token text not null, title text not null, body text not null, data jsonb not null
    )`);
  return {
    async send(messages) {
      await db.execute(sql`
        insert into push_log (notification_id, token, title, body, data)
        select m.* from json_to_recordset(${JSON.stringify(messages)})
          as m("notificationId" uuid, token text, title text, body text, data jsonb)
        join notifications n on n.id = m."notificationId"
        for key share of n`);
      return new Map(
        messages.map(({ notificationId }) => [notificationId, { type: 'sent', ticket: null }]),
      );
    },
    receipts: () => Promise.resolve(new Map()),
  };
}

const querySchema = z.object({ token: z.string() });

/**
 * The parts for `startServer` that stand in for Expo's service: pushes go to a table, from which
 * the development app fetches its own.
 */
export async function pushLog(db: Database) {
  await migrate(db);
  return {
    pushSender: await logSender(db),
    moreRoutes: (app: FastifyInstance) => {
      app.get<{ Querystring: z.infer<typeof querySchema> }>(
        '/dev/pushes',
        { logLevel: 'warn', schema: { hide: true, querystring: querySchema } },
        async ({ query }) => {
          const { rows } = await db.execute(
            sql`select id, title, body, data from push_log where token = ${query.token} order by id`,
          );
          return { pushes: rows };
        },
      );
    },
  };
}
