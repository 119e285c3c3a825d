import type { Account } from '@grocery/core/wire/accounts';
import { maxEditsPerSync } from '@grocery/core/wire/shopper';
import type { Api } from '../../api/api';
import { fail, failedAs, succeed, type Failure, type Result } from '../../api/result';
import type { Credentials, Held } from '../session/credentials';
import type { Queued, ShopperDocument } from './document';
import type { DocumentFile } from './document-file';
import { nextBatch, settle } from './outbox';

/** Sends the stored outbox and takes in the server's records. When to do so is the syncer's job. */
export class Exchange {
  constructor(
    private readonly api: Api,
    private readonly file: DocumentFile,
    private readonly credentials: Credentials,
  ) {}

  /** `onAnswer` hears of each request that got through, so that a long run is not taken for a hang. */
  async run(signal: AbortSignal, onAnswer: () => void): Promise<Result<unknown>> {
    const stuck = new Set<number>();
    let size = maxEditsPerSync;
    let pulled = false;
    for (;;) {
      if (pulled && nextBatch(this.file.document.get(), stuck, 1).length === 0) {
        return stuck.size > 0 ? fail('server') : succeed(null);
      }
      const matched = await this.matchAccount();
      const document = this.file.document.get();
      const { account } = document;
      if (!matched.ok || !account || document.expired) return matched;

      const batch = nextBatch(document, stuck, size);
      const [first] = batch;
      let sent = await this.send(document, account, batch, signal);
      if (sent.ok) {
        size = Math.min(size * 2, maxEditsPerSync);
      } else if (first && mayBeAnEditsFault(sent.failure)) {
        // If the server answers a call without edits, halving the batch finds the one at fault.
        sent = await this.send(document, account, [], signal);
        if (batch.length === 1) stuck.add(first.number);
        size = Math.ceil(batch.length / 2);
      }
      // After a refused token, the next round finds the session ended or replaced.
      if (!sent.ok && !failedAs(sent, 'unauthorized')) return sent;
      pulled = sent.ok && sent.value;
      onAnswer();
    }
  }

  /** Brings the document in line with whoever is signed in. The first edit signs her in. */
  async matchAccount(): Promise<Result<unknown>> {
    // Tokens are read second and cleared first, so old tokens never meet a wiped document.
    const seen = this.file.document.get();
    const needsAccount = !seen.account && seen.outbox.length > 0;
    const held = await (needsAccount ? this.credentials.ensure() : this.credentials.read());
    if (!held.ok || withAccount(seen, held.value) === seen) return held;
    const saved = await this.file.change((document) =>
      sameOwner(document, seen) ? withAccount(document, held.value) : document,
    );
    return saved ? held : fail('storage');
  }

  /** False where another round is needed, as when another tab took in an answer first. */
  private async send(
    seen: ShopperDocument,
    { userId, email }: Account,
    batch: Queued[],
    signal: AbortSignal,
  ): Promise<Result<boolean>> {
    const { deviceId, revision } = seen;
    const edits = batch.map(({ number, edit }) => ({ number, edit }));
    const reply = await this.credentials.authorised(
      userId,
      (token) => this.api.sync(token, { deviceId, revision, edits }, { signal }),
      signal,
    );
    if (!reply.ok) return reply;

    let taken = true;
    if (batch.length > 0 || reply.value.revision !== revision) {
      const saved = await this.file.change((document) => {
        taken = sameOwner(document, seen) && document.revision === revision;
        return taken ? settle(document, batch, reply.value) : document;
      });
      if (!saved) return fail('storage');
    }
    const { account } = reply.value;
    if (account.email === email) return succeed(taken);

    // She signed in by e-mail, and that reply was lost.
    const noted = await this.credentials.change((held) =>
      held?.userId === userId ? { ...held, ...account, mergedUserId: userId } : held,
    );
    return noted.ok ? succeed(false) : noted;
  }
}

function mayBeAnEditsFault(failure: Failure): boolean {
  return failure.kind === 'server' || (failure.kind === 'refused' && failure.status !== 429);
}

function sameOwner(a: ShopperDocument, b: ShopperDocument): boolean {
  return a.deviceId === b.deviceId && a.account?.userId === b.account?.userId;
}

function withAccount(document: ShopperDocument, held: Held | null): ShopperDocument {
  const { account: owner, expired } = document;
  const account = held && { userId: held.userId, email: held.email };
  if (!owner) return account ? { ...document, account } : document;
  if (held?.userId === owner.userId) {
    return expired || held.email !== owner.email
      ? { ...document, account, expired: false }
      : document;
  }
  if (held?.mergedUserId === owner.userId) {
    return { ...document, account, expired: false, revision: null };
  }
  if (isUnused(document)) return { ...document, account, revision: null };
  return expired ? document : { ...document, expired: true };
}

/** An anonymous shopper who never got past onboarding has nothing to be asked about. */
function isUnused({ account, confirmed, outbox }: ShopperDocument): boolean {
  const { profile, basket, list, watched } = confirmed;
  const all = [outbox, profile.storeIds, basket, list, watched];
  return account?.email === null && all.every(({ length }) => length === 0);
}
