import { problemSchema } from '@grocery/core/wire/problem';
import type { z } from 'zod';
import type { Timers } from '../device/ports';
import { fail, succeed, type Result } from './result';

export interface Link {
  /** With no slash at the end. Empty for the page's own origin. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  timers: Timers;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type Query = Record<string, string | number | readonly string[] | undefined>;

interface Call<Value> extends CallOptions {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Query;
  token?: string;
  body?: object;
  /** A 204 is read as null. */
  reply: z.ZodType<Value>;
  /** For a large reply that the caller stores: `reply` gets its text, and no HTTP cache keeps it. */
  unparsed?: boolean;
}

const defaultTimeoutMs = 15_000;

/** One HTTP call. It never throws, and the time-out covers the reply's body too. */
export async function request<Value>(
  { serverUrl, fetch, timers }: Link,
  call: Call<Value>,
): Promise<Result<Value>> {
  const { method = 'GET', token, body, signal, timeoutMs = defaultTimeoutMs } = call;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const stopTimer = timers.after(timeoutMs, abort);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(serverUrl + call.path + queryText(call.query), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
      ...(call.unparsed && { cache: 'no-store' }),
    });
    const text = await response.text();
    // On Android, Expo's `text()` resolves with a partial body after an abort instead of rejecting.
    if (controller.signal.aborted) return createTransportFailure(signal);
    return interpret(response, text, call);
  } catch {
    return createTransportFailure(signal);
  } finally {
    stopTimer();
    signal?.removeEventListener('abort', abort);
  }
}

function createTransportFailure(callerSignal: AbortSignal | undefined): Result<never> {
  return fail(callerSignal?.aborted ? 'cancelled' : 'offline');
}

function interpret<Value>(
  response: Response,
  text: string,
  { reply, unparsed }: Call<Value>,
): Result<Value> {
  const { status } = response;
  if (status >= 500) return fail('server');
  try {
    if (unparsed && status < 400) return succeed(reply.parse(text));
    const json: unknown = status === 204 ? null : JSON.parse(text);
    if (status < 400) return succeed(reply.parse(json));
    const { code } = problemSchema.parse(json);
    if (status === 401) return fail('unauthorized');
    return { ok: false, failure: { kind: 'refused', status, code } };
  } catch {
    // The page of a proxy or of a shop's Wi-Fi must pass neither for success nor for a refusal.
    return fail('server');
  }
}

function queryText(query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : '';
}
