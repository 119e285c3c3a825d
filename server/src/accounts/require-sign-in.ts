import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/connect';
import { sharedRead } from '../database/shared-read';
import { unauthorized } from '../http/refuse';
import type { Routes, Services } from '../http/routes';
import { adoptNextTokens } from './sessions';
import { sessions } from './tables';
import { tokenHash } from './tokens';

declare module 'fastify' {
  /** Both are set only in a scope that requires sign-in. */
  interface FastifyRequest {
    userId: string;
    sessionId: string;
  }
}

export function accessTokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function sessionsByAccessHash(db: Database) {
  const { id, userId, accessHash, nextAccessHash, accessExpiresAt } = sessions;
  const hashes = sql.placeholder('hashes');
  const query = db
    .select({ id, userId, accessHash, nextAccessHash, accessExpiresAt })
    .from(sessions)
    .where(sql`${accessHash} = any(${hashes}) or ${nextAccessHash} = any(${hashes})`)
    .prepare('sessions_by_access_hash');
  return sharedRead(async (keys) => {
    const rows = await query.execute({ hashes: keys });
    const found = new Map(rows.map((row) => [row.accessHash, row]));
    for (const row of rows) if (row.nextAccessHash) found.set(row.nextAccessHash, row);
    return found;
  });
}

/** Every request asks the database, so an ended token stops working at once on all instances. */
export function requireSignIn(scope: Routes, { db, clock }: Services): void {
  const findSession = sessionsByAccessHash(db);
  scope.decorateRequest('userId', '').decorateRequest('sessionId', '');

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });

  scope.addHook('onRequest', async (request, reply) => {
    const token = accessTokenOf(request);
    const shown = tokenHash(token);
    const session = token ? await findSession(shown) : undefined;
    if (!session || session.accessExpiresAt <= clock()) return unauthorized(reply);
    if (session.nextAccessHash === shown) {
      await adoptNextTokens(db, eq(sessions.nextAccessHash, shown));
    }
    request.userId = session.userId;
    request.sessionId = session.id;
  });
}
