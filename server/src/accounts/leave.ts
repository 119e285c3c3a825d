import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { profiles } from '../shopper/tables';
import { markChanged } from '../shopper/write';
import type { RateLimits } from './rate-limits';
import type { Caller } from './sessions';
import { sessions, users } from './tables';

/** `pushToken` is the phone's own, null if it has none, and undefined if it does not say. */
export function signOut(
  db: Database,
  { userId, sessionId }: Caller,
  pushToken: string | null | undefined,
): Promise<void> {
  return db.transaction(async (tx) => {
    if (pushToken !== null) {
      const isThisPhones = pushToken === undefined ? undefined : eq(profiles.pushToken, pushToken);
      await markChanged(tx, [userId]);
      await tx
        .update(profiles)
        .set({ pushToken: null })
        .where(and(eq(profiles.userId, userId), isThisPhones));
    }
    // Nobody could ever reach an anonymous account again.
    await tx.delete(users).where(and(eq(users.id, userId), isNull(users.email)));
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
  });
}

/** False where the account was already gone. */
export function deleteAccount(db: Database, limits: RateLimits, userId: string): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (user?.email) await limits.forgetAddress(tx, user.email);
    return user !== undefined;
  });
}
