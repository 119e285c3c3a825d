import type { Comparison, Match } from '@grocery/core/trip/comparison';
import type { FastifyReply } from 'fastify';

/** Each match's JSON with a leading comma, for as long as core caches the match. */
const bytesByMatch = new WeakMap<Match, Buffer>();

function serialiseMatch(match: Match): Buffer {
  let bytes = bytesByMatch.get(match);
  if (!bytes) {
    bytes = Buffer.from(`,${JSON.stringify(match)}`);
    bytesByMatch.set(match, bytes);
  }
  return bytes;
}

/** An object's JSON without its closing brace, so that a property can be appended. */
const openObject = (value: object) => JSON.stringify(value).slice(0, -1);

/**
 * Equivalent to `JSON.stringify(comparison)`. Matches are nearly all of its bytes, and core returns
 * the same objects to many requests, so each is serialised only once.
 */
function serialiseComparison({ stores, ...summary }: Comparison): Buffer {
  const chunks: Buffer[] = [Buffer.from(`${openObject(summary)},"stores":[`)];
  stores.forEach(({ matches, ...card }, cardIndex) => {
    chunks.push(Buffer.from(`${cardIndex > 0 ? ',' : ''}${openObject(card)},"matches":[`));
    matches.forEach((match, matchIndex) => {
      const bytes = serialiseMatch(match);
      chunks.push(matchIndex > 0 ? bytes : bytes.subarray(1));
    });
    chunks.push(Buffer.from(']}'));
  });
  chunks.push(Buffer.from(']}'));
  return Buffer.concat(chunks);
}

export function sendComparison(reply: FastifyReply, comparison: Comparison): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(serialiseComparison(comparison));
}
