import { sessionSchema } from '@grocery/core/wire/accounts';
import { z } from 'zod';
import { fail, failedAs, succeed, type Result } from '../../api/result';
import type { Services } from '../../services';

const key = 'session';
/** Far longer than two calls take, and far shorter than a token lives. */
const suspendedMs = 10 * 60_000;

const heldSchema = sessionSchema.extend({
  /** The anonymous account that went into this one, and whose unsent edits may follow it. */
  mergedUserId: z.guid().optional(),
});
export type Held = z.infer<typeof heldSchema>;

/** The session's tokens. They are read for each call, since another tab may have replaced them. */
export class Credentials {
  private signingIn: Promise<Result<Held>> | null = null;

  constructor(private readonly services: Pick<Services, 'api' | 'secrets' | 'clock'>) {}

  async read(): Promise<Result<Held | null>> {
    try {
      return succeed(parse(await this.services.secrets.getItem(key)));
    } catch {
      return fail('storage');
    }
  }

  async change(change: (held: Held | null) => Held | null): Promise<Result<Held | null>> {
    try {
      let held: Held | null = null;
      await this.services.secrets.update(key, (text) => {
        held = change(parse(text));
        return held && JSON.stringify(held);
      });
      return succeed(held);
    } catch {
      return fail('storage');
    }
  }

  /** Signs in anonymously if nobody is signed in. Of two tabs that do so, the first wins. */
  ensure(): Promise<Result<Held>> {
    return (this.signingIn ??= this.readOrSignIn().finally(() => (this.signingIn = null)));
  }

  /** Makes a call as this user, and refreshes once on a 401. A refusal after that ends the session. */
  async authorised<Value>(
    userId: string,
    call: (accessToken: string) => Promise<Result<Value>>,
    signal?: AbortSignal,
  ): Promise<Result<Value>> {
    const stored = await this.read();
    if (!stored.ok) return stored;
    const held = stored.value;
    if (held?.userId !== userId) return fail('unauthorized');
    const first = await call(held.accessToken);
    if (!failedAs(first, 'unauthorized')) return first;

    // Tokens that another call has got may be old too, so their refusal would prove nothing.
    const startOver = () => this.authorised(userId, call, signal);
    const latest = await this.read();
    if (!latest.ok) return latest;
    if (latest.value?.accessToken !== held.accessToken) return startOver();

    const { api, clock } = this.services;
    const askedAtMs = clock().getTime();
    const fresh = await api.refresh(held.refreshToken, { signal });
    if (!fresh.ok && !failedAs(fresh, 'unauthorized')) return fresh;
    const renewed = fresh.ok
      ? { ...held, accessToken: fresh.value.accessToken, refreshToken: fresh.value.refreshToken }
      : null;
    // The new tokens are stored before their first use, which is what ends the old ones.
    const kept = await this.replace(held, renewed);
    if (!kept.ok) return kept;
    if (!renewed || kept.value?.accessToken !== renewed.accessToken) return startOver();

    const second = await call(renewed.accessToken);
    if (!failedAs(second, 'unauthorized')) return second;
    // If the app was suspended in between, the new token has merely run out too.
    if (clock().getTime() - askedAtMs > suspendedMs) return startOver();
    const dropped = await this.replace(renewed, null);
    return dropped.ok ? second : dropped;
  }

  private async readOrSignIn(): Promise<Result<Held>> {
    const stored = await this.read();
    if (!stored.ok) return stored;
    if (stored.value) return succeed(stored.value);
    // Every other call waits for this one, so it gives up sooner than they do.
    const made = await this.services.api.signInAnonymously({ timeoutMs: 8000 });
    if (!made.ok) return made;
    const kept = await this.change((held) => held ?? made.value);
    return kept.ok ? succeed(kept.value ?? made.value) : kept;
  }

  private replace(old: Held, next: Held | null) {
    return this.change((held) => (held?.accessToken === old.accessToken ? next : held));
  }
}

function parse(text: string | null): Held | null {
  try {
    return text === null ? null : heldSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
