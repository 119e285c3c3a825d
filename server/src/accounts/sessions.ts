import { randomUUID } from 'node:crypto';
import type { Account, Session } from '@grocery/core/wire/accounts';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { sessions, users } from './tables';
import { randomTokens, successorsOf, tokenHash, type Tokens } from './tokens';

export interface Caller {
  userId: string;
  sessionId: string;
}

const accessLifeMs = 60 * 60_000;

export function accessExpiry(now: Date): Date {
  return new Date(now.getTime() + accessLifeMs);
}

function stored({ accessToken, refreshToken }: Tokens, now: Date) {
  return {
    accessHash: tokenHash(accessToken),
    refreshHash: tokenHash(refreshToken),
    accessExpiresAt: accessExpiry(now),
  };
}

export async function signInAnonymously(db: Database, now: Date): Promise<Session> {
  const userId = randomUUID();
  const tokens = randomTokens();
  const user = db
    .$with('user')
    .as(db.insert(users).values({ id: userId, createdAt: now }).returning());
  await db
    .with(user)
    .insert(sessions)
    .values({ userId, ...stored(tokens, now) });
  return { userId, email: null, ...tokens };
}

export async function findAccount(db: Database, userId: string): Promise<Account | undefined> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return user && { userId, email: user.email };
}

/** The phone has shown a token from its e-mail sign-in, so its earlier tokens and its code end. */
export async function adoptNextTokens(db: Database, session: SQL): Promise<void> {
  await db
    .update(sessions)
    .set({
      accessHash: sql`${sessions.nextAccessHash}`,
      refreshHash: sql`${sessions.nextRefreshHash}`,
      previousRefreshHash: null,
      nextAccessHash: null,
      nextRefreshHash: null,
      merge: null,
      codeHash: null,
      codeExpiresAt: null,
    })
    .where(session);
}

export async function refreshSession(
  db: Database,
  secretKey: string,
  refreshToken: string,
  now: Date,
): Promise<Session | undefined> {
  const shown = tokenHash(refreshToken);
  await adoptNextTokens(db, eq(sessions.nextRefreshHash, shown));
  const tokens = successorsOf(secretKey, refreshToken);
  const [account] = await db
    .update(sessions)
    .set({ ...stored(tokens, now), previousRefreshHash: shown })
    .from(users)
    .where(
      and(
        eq(users.id, sessions.userId),
        or(eq(sessions.refreshHash, shown), eq(sessions.previousRefreshHash, shown)),
      ),
    )
    .returning({ userId: users.id, email: users.email });
  return account && { ...account, ...tokens };
}
