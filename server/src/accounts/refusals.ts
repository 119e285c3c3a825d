import type { FastifyReply, FastifyRequest } from 'fastify';
import { refuse } from '../http/refuse';
import type { NetworkLimit, RateLimited, RateLimits } from './rate-limits';

const refusals = {
  'wrong-code': [400, 'The code is wrong or has expired.'],
  'already-signed-in': [409, 'This session is signed in with another address. Sign out first.'],
  'rate-limited': [429, 'There were too many tries. Wait as long as Retry-After says.'],
  'mail-failed': [503, 'The mail could not be sent. Try again.'],
} as const;

export type Refusal = RateLimited | { refused: Exclude<keyof typeof refusals, 'rate-limited'> };

export function sendRefusal(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal.refused === 'rate-limited') reply.header('retry-after', refusal.retryAfterSeconds);
  const [status, message] = refusals[refusal.refused];
  return refuse(reply, status, { code: refusal.refused, message });
}

/** A hook that counts a route's requests by where they come from. */
export function limitedBy(limits: RateLimits, limit: NetworkLimit) {
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const refusal = await limits.spendByNetwork(limit, request.ip);
    if (refusal) return sendRefusal(reply, refusal);
  };
}
