import type { MergeReport } from '@grocery/core/shopper/merge';
import type { CodeRequest, VerifyRequest } from '@grocery/core/wire/accounts';
import type { Api } from '../../api/api';
import { fail, succeed, type Result } from '../../api/result';
import type { DocumentFile } from '../shopper/document-file';
import type { Exchange } from '../shopper/exchange';
import type { RecordStore } from '../shopper/record-store';
import type { Syncer } from '../shopper/syncer';
import type { Credentials } from './credentials';

interface Parts {
  api: Api;
  file: DocumentFile;
  store: RecordStore;
  credentials: Credentials;
  exchange: Exchange;
  syncer: Syncer;
}

type TokenCall<Value> = (token: string) => Promise<Result<Value>>;

export function sessionActions({ api, file, store, credentials, exchange, syncer }: Parts) {
  /** Calls as whoever is signed in, after an anonymous sign-in if need be. */
  async function authorised<Value>(call: TokenCall<Value>): Promise<Result<Value>> {
    const held = await credentials.ensure();
    const result = held.ok ? await credentials.authorised(held.value.userId, call) : held;
    syncer.hear(result);
    return result;
  }

  /** Calls as the owner of the records, never as a session that has replaced an ended one. */
  async function asOwner<Value>(call: TokenCall<Value>): Promise<Result<Value>> {
    const { account } = file.document.get();
    if (!account) return authorised(call);
    const result = await credentials.authorised(account.userId, call);
    syncer.hear(result);
    return result;
  }

  async function sendUnsent(): Promise<number> {
    if (store.unsentCount.get() > 0) await syncer.retry();
    return store.unsentCount.get();
  }

  async function forget(): Promise<Result<null>> {
    const cleared = await credentials.change(() => null);
    return cleared.ok && (await store.wipe()) ? succeed(null) : fail('storage');
  }

  async function signIn(request: VerifyRequest): Promise<Result<MergeReport | null>> {
    const held = await credentials.ensure();
    if (!held.ok) return held;
    const { userId, email } = held.value;
    const reply = await credentials.authorised(userId, (token) => api.verifyCode(token, request));
    if (!reply.ok) return reply;
    const { merge, ...session } = reply.value;
    const mergedUserId = email === null ? userId : held.value.mergedUserId;
    const saved = await credentials.change(() => ({ ...session, mergedUserId }));
    const matched = saved.ok ? await exchange.matchAccount() : saved;
    return matched.ok ? succeed(merge) : matched;
  }

  async function thenSync(change: () => Promise<boolean>): Promise<Result<null>> {
    const saved = await syncer.alone(change);
    void syncer.sync();
    return saved ? succeed(null) : fail('storage');
  }

  return {
    authorised,

    requestCode: (request: CodeRequest) => authorised((token) => api.requestCode(token, request)),

    /** Gives a report where the address had an account, into which her records were merged. */
    verifyCode: async (request: VerifyRequest) => {
      await sendUnsent();
      const result = await syncer.alone(() => signIn(request));
      if (result.ok) await syncer.sync();
      return result;
    },

    /** With `unsentCount` above 0 nothing has happened: ask her, and call again to discard them. */
    signOut: async ({ discardUnsent = false } = {}): Promise<Result<{ unsentCount: number }>> => {
      const unsentCount = discardUnsent ? 0 : await sendUnsent();
      if (unsentCount > 0) return succeed({ unsentCount });
      const forgotten = await syncer.alone(async () => {
        const { pushToken } = file.document.get();
        // She can sign out with no network, so the server gets one short try.
        await asOwner((token) => api.signOut(token, { pushToken }, { timeoutMs: 4000 }));
        return forget();
      });
      return forgotten.ok ? succeed({ unsentCount }) : forgotten;
    },

    /** The phone is emptied only once the server has said that the account is gone. */
    deleteAccount: () =>
      syncer.alone(async () => {
        const deleted = await asOwner((token) => api.deleteAccount(token));
        return deleted.ok ? forget() : deleted;
      }),

    exportData: async () => {
      await sendUnsent();
      return asOwner((token) => api.exportData(token));
    },

    /** The two answers to the question that follows an ended session. */
    carryOver: () => thenSync(() => store.carryOver()),
    startAfresh: () => thenSync(async () => !file.document.get().expired || store.wipe()),
  };
}
