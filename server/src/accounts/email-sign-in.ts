import { randomInt } from 'node:crypto';
import {
  codeDigits,
  codeLifeMinutes,
  type CodeRequest,
  type VerifyReply,
  type VerifyRequest,
} from '@grocery/core/wire/accounts';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import type { Services } from '../http/routes';
import { mergeShoppers } from '../shopper/merge';
import { codeMail } from './code-mail';
import type { RateLimits } from './rate-limits';
import type { Refusal } from './refusals';
import { accessExpiry, findAccount, type Caller } from './sessions';
import { sessions, users } from './tables';
import { keyedHash, successorsOf, tokenHash } from './tokens';

/**
 * Gives the address to the session's shopper, or moves her into the account that has it. Gives the
 * account that she is in afterwards, or nothing if hers has another address.
 */
async function claimAddress(tx: Transaction, sessionId: string, email: string, now: Date) {
  // Two phones may bring a new address at once, and there is no row yet to lock.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
  const [session] = await tx.select().from(sessions).where(eq(sessions.id, sessionId));
  if (!session) return undefined;
  const accounts = await tx
    .select()
    .from(users)
    .where(or(eq(users.id, session.userId), eq(users.email, email)))
    .orderBy(users.id)
    .for('update');
  const hers = accounts.find(({ id }) => id === session.userId);
  const owner = accounts.find((account) => account.email === email);
  if (hers?.email === email) return { userId: hers.id, merge: session.merge };
  if (!hers || hers.email) return undefined;
  if (!owner) {
    await tx.update(users).set({ email }).where(eq(users.id, hers.id));
    return { userId: hers.id, merge: null };
  }
  const joined = { userId: owner.id, merge: await mergeShoppers(tx, hers.id, owner.id, now) };
  await tx.update(sessions).set(joined).where(eq(sessions.id, sessionId));
  await tx.delete(users).where(eq(users.id, hers.id));
  return joined;
}

/** A code works only on the phone that asked for it, so nobody else can use it or replace it. */
export function emailSignIn(
  { db, settings, clock, mailer, monitor }: Services,
  limits: RateLimits,
) {
  const hashOf = (sessionId: string, email: string, code: string) =>
    keyedHash(settings.secretKey, 'code', sessionId, email, code);

  async function sendCode(
    { userId, sessionId }: Caller,
    { email, locale }: Required<CodeRequest>,
  ): Promise<Refusal | undefined> {
    const account = await findAccount(db, userId);
    if (account?.email && account.email !== email) return { refused: 'already-signed-in' };
    const limited = await limits.spendByAddress('mails', email);
    if (limited) return limited;

    const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
    const codeExpiresAt = new Date(clock().getTime() + codeLifeMinutes * 60_000);
    await db
      .update(sessions)
      .set({ codeHash: hashOf(sessionId, email, code), codeExpiresAt })
      .where(eq(sessions.id, sessionId));
    try {
      await mailer.send(codeMail(email, code, locale));
    } catch (error) {
      monitor.report(error, { during: 'sending a sign-in code', userId });
      return { refused: 'mail-failed' };
    }
  }

  async function verify(
    sessionId: string,
    accessToken: string,
    { email, code }: VerifyRequest,
  ): Promise<VerifyReply | Refusal> {
    const now = clock();
    const [session] = await db
      .select({ codeHash: sessions.codeHash })
      .from(sessions)
      .where(and(eq(sessions.id, sessionId), gt(sessions.codeExpiresAt, now)));
    if (!session) return { refused: 'wrong-code' };
    // A guess is counted before it is checked, so that guesses made at once are all counted.
    const limited =
      (await limits.spendByAddress('guesses', email)) ??
      (await limits.spendByAddress('daily-guesses', email));
    if (limited) return limited;
    if (session.codeHash !== hashOf(sessionId, email, code)) return { refused: 'wrong-code' };

    return db.transaction(async (tx) => {
      const account = await claimAddress(tx, sessionId, email, now);
      if (!account) return { refused: 'already-signed-in' };
      const tokens = successorsOf(settings.secretKey, accessToken);
      await tx
        .update(sessions)
        .set({
          nextAccessHash: tokenHash(tokens.accessToken),
          nextRefreshHash: tokenHash(tokens.refreshToken),
          accessExpiresAt: accessExpiry(now),
        })
        .where(eq(sessions.id, sessionId));
      await limits.forgetAddress(tx, email);
      return { ...account, email, ...tokens };
    });
  }

  return { sendCode, verify };
}
