import type { CallOptions } from '../../../api/request';
import { fail, failedAs, succeed, type Failure, type Result } from '../../../api/result';
import type { Timers } from '../../../device/ports';
import { Observable } from '../../observable';
import type { Shopper } from '../../shopper/shopper';

/** How long a screen waits for the server before the device answers. */
const patienceMs = 3000;

type ServerCall<Value> = (token: string, options: CallOptions) => Promise<Result<Value>>;

export interface Question<Value> {
  server: ServerCall<Value>;
  /** Gives undefined where the device does not hold what it would need. */
  device?: () => Promise<Value | undefined>;
}

export interface Answer<Value> {
  value: Value;
  /** Why the device answered. Null for an answer from the server. */
  trouble: Failure['kind'] | null;
}

/** Neither the server nor the device could answer. TanStack Query takes a failure only as a throw. */
export class Unanswered extends Error {
  constructor(readonly trouble: Failure['kind']) {
    super(trouble);
  }
}

/** For a call by id. The server finds the id of a mistyped address invalid. */
export function nullIfGone<Value>(result: Result<Value>): Result<Value | null> {
  if (result.ok || result.failure.kind !== 'refused') return result;
  return ['not-found', 'invalid-request'].includes(result.failure.code) ? succeed(null) : result;
}

/** Decides whether the server or the device answers a question about the catalogue. */
export class Link {
  /** The last call got no answer in time, so the next question does not wait for one. */
  readonly down = new Observable(false);

  constructor(
    private readonly timers: Timers,
    private readonly authorised: Shopper['session']['authorised'],
  ) {}

  /** Calls the server, and learns from the outcome whether the link is down. */
  async call<Value>(server: ServerCall<Value>, signal: AbortSignal): Promise<Result<Value>> {
    let late = false;
    const stopTimer = this.timers.after(patienceMs, () => {
      late = true;
      if (!signal.aborted) this.down.set(true);
    });
    const result = await this.authorised((token) => server(token, { signal }));
    stopTimer();
    if (signal.aborted) return fail('cancelled');
    this.down.set(failedAs(result, 'offline') || (this.down.get() && late));
    return result;
  }

  async answer<Value>(
    { server, device }: Question<Value>,
    signal: AbortSignal,
  ): Promise<Answer<Value>> {
    const kept = this.down.get() ? await device?.() : undefined;
    if (kept !== undefined) return { value: kept, trouble: 'offline' };

    const request = new AbortController();
    signal.addEventListener('abort', () => request.abort());
    if (signal.aborted) throw new Unanswered('cancelled');
    const reply = this.call(server, request.signal);
    const early = await this.unlessDown(reply);
    if (!early.ok && !failedAs(early, 'cancelled')) {
      const value = await device?.();
      if (value !== undefined) {
        // A browser has six connections to a host, and hanging requests would use them up.
        request.abort();
        return { value, trouble: early.failure.kind };
      }
    }
    // With nothing on the device, a slow answer is better than none.
    const result = await reply;
    if (!result.ok) throw new Unanswered(result.failure.kind);
    return { value: result.value, trouble: null };
  }

  /** Waits for a task, but no longer than a screen would. */
  withinPatience(task: Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      void task.then(resolve, reject).finally(this.timers.after(patienceMs, resolve));
    });
  }

  private unlessDown<Value>(reply: Promise<Result<Value>>): Promise<Result<Value>> {
    return new Promise((resolve, reject) => {
      const stop = this.down.subscribe(() => {
        if (this.down.get()) resolve(fail('offline'));
      });
      void reply.then(resolve, reject).finally(stop);
    });
  }
}
