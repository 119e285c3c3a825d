import { accountSchema, refreshRequestSchema, sessionSchema } from '@grocery/core/wire/accounts';
import { eq } from 'drizzle-orm';
import { unauthorized } from '../http/refuse';
import { noContent, type Routes, type Services } from '../http/routes';
import type { RateLimits } from './rate-limits';
import { limitedBy } from './refusals';
import { findAccount, refreshSession, signInAnonymously, signOut } from './sessions';
import { users } from './tables';

/** The routes that give out tokens, and so need none. */
export function sessionRoutes(app: Routes, services: Services, limits: RateLimits): void {
  const { db, settings, clock } = services;

  app.post(
    '/auth/anonymous',
    {
      schema: { summary: 'Make an anonymous account', response: { 200: sessionSchema } },
      preHandler: limitedBy(limits, 'new-accounts'),
    },
    () => signInAnonymously(db, clock()),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }, reply) =>
      (await refreshSession(db, settings.secretKey, body.refreshToken, clock())) ??
      unauthorized(reply),
  );
}

export function accountRoutes(app: Routes, { db }: Services, limits: RateLimits): void {
  app.get(
    '/account',
    { schema: { summary: 'Whose token this is', response: { 200: accountSchema } } },
    async ({ userId }, reply) => (await findAccount(db, userId)) ?? unauthorized(reply),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: "End this phone's session and its pushes", response: noContent } },
    async ({ userId, sessionId }, reply) => {
      await signOut(db, userId, sessionId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account with all its rows and tokens', response: noContent } },
    async ({ userId }, reply) => {
      await db.transaction(async (tx) => {
        const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
        if (user?.email) await limits.forgetAddress(tx, user.email);
      });
      return reply.code(204).send();
    },
  );
}
