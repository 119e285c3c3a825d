import { dataExportSchema, syncReplySchema, syncRequestSchema } from '@grocery/core/wire/shopper';
import { unauthorized } from '../http/refuse';
import type { Routes, Services } from '../http/routes';
import { readShopper } from './read';
import { recordRoutes } from './record-routes';
import { syncIn } from './sync';

export function shopperRoutes(app: Routes, services: Services): void {
  const { db, clock } = services;
  const sync = syncIn(services);

  recordRoutes(app, services);

  app.post(
    '/sync',
    {
      schema: {
        summary: "Apply a device's edits and tell it what changed",
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ userId, body }, reply) => (await sync(userId, body)) ?? unauthorized(reply),
  );

  app.get(
    '/account/export',
    { schema: { summary: "All of the shopper's data", response: { 200: dataExportSchema } } },
    async ({ userId }, reply) => {
      const now = clock();
      const shopper = await readShopper(db, userId, now);
      if (!shopper) return unauthorized(reply);
      const { email, createdAt, records } = shopper;
      return { exportedAt: now.toISOString(), account: { userId, email, createdAt }, ...records };
    },
  );
}
