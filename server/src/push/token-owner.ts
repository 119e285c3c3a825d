import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';

/**
 * A phone's token belongs to the account that it uses now, or an account that it left would go on
 * pushing to it. A shopper who is busy is skipped, since waiting for her could deadlock.
 */
export async function takeTokenFromOthers(
  tx: Transaction,
  userId: string,
  token: string,
): Promise<void> {
  await tx.execute(sql`
    update profiles set push_token = null, revision = revision + 1
    where push_token = ${token} and user_id <> ${userId}
      and exists (select from users where id = user_id for no key update skip locked)`);
}
