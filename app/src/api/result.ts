export type Failure =
  /** No answer: there is no network, or the link hangs. */
  | { kind: 'offline' }
  /** A 5xx, or an answer that is not this server's. Worth trying again. */
  | { kind: 'server' }
  /** The server does not accept the token. */
  | { kind: 'unauthorized' }
  /** Any other 4xx, with the server's code. */
  | { kind: 'refused'; status: number; code: string }
  /** The caller's signal ended the call. */
  | { kind: 'cancelled' }
  /** The phone could not read or write its own storage. */
  | { kind: 'storage' };

export type Result<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };

export function succeed<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function fail(kind: Exclude<Failure['kind'], 'refused'>): Result<never> {
  return { ok: false, failure: { kind } };
}

export function failedAs(result: Result<unknown>, kind: Failure['kind']): boolean {
  return !result.ok && result.failure.kind === kind;
}
