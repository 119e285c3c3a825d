import * as wire from '@grocery/core/wire/accounts';
import { unauthorized } from '../http/refuse';
import { noContent, type Routes, type Services } from '../http/routes';
import { emailSignIn } from './email-sign-in';
import { deleteAccount, signOut } from './leave';
import { preferencesIn } from './preferences';
import type { RateLimits } from './rate-limits';
import { limitedBy, sendRefusal } from './refusals';
import { accessTokenOf } from './require-sign-in';
import { findAccount, refreshSession, signInAnonymously } from './sessions';

/** The routes that give out tokens, and so need none. */
export function sessionRoutes(app: Routes, services: Services, limits: RateLimits): void {
  const { db, settings, clock } = services;

  app.post(
    '/auth/anonymous',
    {
      schema: { summary: 'Make an anonymous account', response: { 200: wire.sessionSchema } },
      preHandler: limitedBy(limits, 'new-accounts'),
    },
    () => signInAnonymously(db, clock()),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: wire.refreshRequestSchema,
        response: { 200: wire.sessionSchema },
      },
    },
    async ({ body }, reply) =>
      (await refreshSession(db, settings.secretKey, body.refreshToken, clock())) ??
      unauthorized(reply),
  );
}

export function accountRoutes(app: Routes, services: Services, limits: RateLimits): void {
  const { db } = services;
  const { sendCode, verify } = emailSignIn(services, limits);
  const preferencesOf = preferencesIn(db);

  app.get(
    '/account',
    { schema: { summary: 'Whose token this is', response: { 200: wire.accountSchema } } },
    async ({ userId }, reply) => (await findAccount(db, userId)) ?? unauthorized(reply),
  );

  app.post(
    '/auth/email/code',
    {
      schema: { summary: 'Mail a sign-in code', body: wire.codeRequestSchema, response: noContent },
      preHandler: limitedBy(limits, 'code-requests'),
    },
    async ({ userId, sessionId, body }, reply) => {
      const locale = body.locale ?? (await preferencesOf(userId)).locale;
      const refusal = await sendCode({ userId, sessionId }, { ...body, locale });
      return refusal ? sendRefusal(reply, refusal) : reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/verify',
    {
      schema: {
        summary: "Sign in with a code, bringing this session's records along",
        body: wire.verifyRequestSchema,
        response: { 200: wire.verifyReplySchema },
      },
      preHandler: limitedBy(limits, 'code-checks'),
    },
    async (request, reply) => {
      const outcome = await verify(request.sessionId, accessTokenOf(request), request.body);
      return 'refused' in outcome ? sendRefusal(reply, outcome) : outcome;
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: "End this phone's session and its pushes",
        body: wire.signOutRequestSchema.nullish(),
        response: noContent,
      },
    },
    async ({ userId, sessionId, body }, reply) => {
      await signOut(db, { userId, sessionId }, body?.pushToken);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account with all its rows and tokens', response: noContent } },
    async ({ userId }, reply) =>
      (await deleteAccount(db, limits, userId)) ? reply.code(204).send() : unauthorized(reply),
  );
}
