import type { Clock } from '@grocery/core/catalog/day';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../database/connect';
import type { Mailer } from '../mail/mailer';
import type { Monitor } from '../monitoring/monitor';
import type { Settings } from '../settings';

/** A Fastify scope whose requests and replies are typed by their zod schemas. */
export type Routes = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Services {
  db: Database;
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  monitor: Monitor;
}

export const idParamsSchema = z.object({ id: z.guid().toLowerCase() });

export const noContent = { 204: z.undefined().describe('Done.') };
