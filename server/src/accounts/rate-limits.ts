import { inArray } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Transaction } from '../database/connect';
import type { Settings } from '../settings';
import { rateLimits } from './tables';
import { keyedHash } from './tokens';

const minute = 60;
const hour = 60 * minute;

/** So many `points` in `duration` seconds. A mobile carrier puts thousands behind one address. */
const perNetwork = {
  'new-accounts': { points: 1000, duration: minute },
  'code-requests': { points: 300, duration: 10 * minute },
  'code-checks': { points: 1000, duration: 10 * minute },
};

/** By e-mail address, so that neither a resend nor another phone brings more guesses. */
const perAddress = {
  mails: { points: 10, duration: hour },
  guesses: { points: 10, duration: hour },
  'daily-guesses': { points: 30, duration: 24 * hour },
};

export type NetworkLimit = keyof typeof perNetwork;
type AddressLimit = keyof typeof perAddress;

export interface RateLimited {
  refused: 'rate-limited';
  retryAfterSeconds: number;
}

/** One IPv6 customer has a whole /64 to pick addresses from. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** The counts are in PostgreSQL, so they hold across instances, under keys that name nobody. */
export function createRateLimits(db: Database, { secretKey, rateLimitScale }: Settings) {
  const limiter = (rule: { points: number; duration: number }) =>
    new RateLimiterPostgres({
      ...rule,
      storeClient: db.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: '',
    });
  const limiters = new Map([
    ...Object.entries(perAddress).map(([name, rule]) => [name, limiter(rule)] as const),
    ...Object.entries(perNetwork).map(([name, { points, duration }]) => {
      return [name, limiter({ points: points * rateLimitScale, duration })] as const;
    }),
  ]);
  const keyOf = (limit: string, subject: string) => keyedHash(secretKey, 'limit', limit, subject);

  async function spend(
    limit: NetworkLimit | AddressLimit,
    subject: string,
  ): Promise<RateLimited | undefined> {
    try {
      await limiters.get(limit)?.consume(keyOf(limit, subject));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      return { refused: 'rate-limited', retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000) };
    }
  }

  return {
    spendByNetwork: (limit: NetworkLimit, ip: string) => spend(limit, networkOf(ip)),
    spendByAddress: (limit: AddressLimit, email: string) => spend(limit, email),
    async forgetAddress(tx: Transaction, email: string): Promise<void> {
      const keys = Object.keys(perAddress).map((limit) => keyOf(limit, email));
      await tx.delete(rateLimits).where(inArray(rateLimits.key, keys));
    },
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
