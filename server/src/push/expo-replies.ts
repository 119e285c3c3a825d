import { z } from 'zod';
import type { PushOutcome } from './sender';

const resultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('ok'), id: z.string().optional() }),
  z.object({
    status: z.literal('error'),
    details: z.object({ error: z.string().optional() }).nullish(),
  }),
]);

/** Reads a ticket or a receipt. Its message holds the token, so only its code is kept. */
export function outcomeOfResult(result: unknown): PushOutcome {
  const { data } = resultSchema.safeParse(result);
  if (!data) return { type: 'unknown', reason: 'unreadable reply' };
  if (data.status === 'ok') return { type: 'sent', ticket: data.id ?? null };
  const reason = data.details?.error ?? 'refused';
  return reason === 'DeviceNotRegistered' ? { type: 'dead-token' } : { type: 'failed', reason };
}

const errorSchema = z
  .object({ statusCode: z.int(), code: z.string(), cause: z.object({ code: z.string() }) })
  .partial();

const neverConnected =
  /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|UND_ERR_CONNECT_TIMEOUT)$|CERT/;

/** A whole request has surely failed only if it was refused or never left. */
export function outcomeOfError(error: unknown): PushOutcome {
  const { statusCode, code, cause } = errorSchema.safeParse(error).data ?? {};
  if (statusCode && (statusCode !== 200 || code)) {
    return { type: 'failed', reason: code ?? `HTTP ${statusCode}` };
  }
  const reason = cause?.code ?? 'unreadable reply';
  return { type: neverConnected.test(reason) ? 'failed' : 'unknown', reason };
}

const mixedProjectsSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

/** Where a request was refused for holding tokens of several projects, each project's tokens. */
export function tokensByProject(error: unknown): string[][] {
  return Object.values(mixedProjectsSchema.safeParse(error).data?.details ?? {});
}
