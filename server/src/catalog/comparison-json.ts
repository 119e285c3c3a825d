import { Memo } from '@grocery/core/memo';
import { comparisonSchema, type Comparison, type Match } from '@grocery/core/trip/comparison';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

const cardSchema = comparisonSchema.shape.stores.element;

function jsonBy<Schema extends z.ZodType>(schema: Schema) {
  const compiled = z.compile(schema);
  return (value: z.input<Schema>) => JSON.stringify(compiled.parse(value));
}

const maxKeptBytes = 16 * 1024 * 1024;

/**
 * Sends what the usual serialiser would. Matches are nearly all of a comparison's bytes, and core
 * hands out the same ones again, so each is checked and written only once.
 */
export function comparisonSender() {
  const matchJson = jsonBy(cardSchema.shape.matches.element);
  const cardJson = jsonBy(cardSchema.omit({ matches: true }));
  const summaryJson = jsonBy(comparisonSchema.omit({ stores: true }));
  const written = new Memo<Match, Buffer>(maxKeptBytes, ({ length }) => length);
  const write = (match: Match) => Buffer.from(`,${matchJson(match)}`);

  return (reply: FastifyReply, comparison: Comparison): FastifyReply => {
    const parts: Buffer[] = [Buffer.from('{"stores":[')];
    comparison.stores.forEach((card, cardAt) => {
      parts.push(Buffer.from(`${cardAt > 0 ? ',' : ''}${cardJson(card).slice(0, -1)},"matches":[`));
      card.matches.forEach((match, at) => {
        const bytes = written.get(match, write);
        parts.push(at > 0 ? bytes : bytes.subarray(1));
      });
      parts.push(Buffer.from(']}'));
    });
    parts.push(Buffer.from(`],${summaryJson(comparison).slice(1)}`));
    return reply.type('application/json; charset=utf-8').send(Buffer.concat(parts));
  };
}
