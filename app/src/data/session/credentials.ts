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

    const { clock } = this.services;
    const renewedAtMs = clock().getTime();
    const renewed = await this.renew(held, signal);
    if (!renewed.ok) return renewed;
    if (renewed.value?.userId !== userId) return first;
    const second = await call(renewed.value.accessToken);
    if (!failedAs(second, 'unauthorized')) return second;
    // If the app was suspended in between, the new token has merely run out too.
    if (clock().getTime() - renewedAtMs > suspendedMs) return this.authorised(userId, call, signal);
    const dropped = await this.replace(renewed.value, null);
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

  private async renew(old: Held, signal?: AbortSignal): Promise<Result<Held | null>> {
    const stored = await this.read();
    if (!stored.ok || stored.value?.accessToken !== old.accessToken) return stored;
    const fresh = await this.services.api.refresh(old.refreshToken, { signal });
    if (!fresh.ok) return failedAs(fresh, 'unauthorized') ? this.replace(old, null) : fresh;
    // The new tokens are stored before their first use, which is what ends the old ones.
    const { accessToken, refreshToken } = fresh.value;
    return this.replace(old, { ...old, accessToken, refreshToken });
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
