import { randomInt, randomUUID } from 'node:crypto';
import { applyBatch, emptyLog } from '@grocery/core/shopper/batch';
import { mergeRecords } from '@grocery/core/shopper/merge';
import { noRecords } from '@grocery/core/shopper/records';
import { fail, succeed } from '../../src/api/result';

export const refuse = (status, code) => ({ ok: false, failure: { kind: 'refused', status, code } });

/** The shoppers' half of the in-memory `Api`. `calls` take the session first. */
export function memoryAccounts(clock) {
  const users = new Set();
  const sessions = new Set();
  /** The sign-in code last mailed to each address. */
  const codes = new Map();

  const accountOf = ({ userId, email }) => ({ userId, email });
  const replyFor = ({ user, ...tokens }) => ({ ...accountOf(user), ...tokens });
  const sessionBy = (kind, token) =>
    [...sessions].find((session) => session[kind] === token && users.has(session.user));

  function openSession(user) {
    const session = { user, accessToken: randomUUID(), refreshToken: randomUUID() };
    sessions.add(session);
    return replyFor(session);
  }

  function change(user, records) {
    if (records !== user.records) Object.assign(user, { records, revision: user.revision + 1 });
  }

  return {
    users,
    sessions,
    codes,
    sessionOf: (token) => sessionBy('accessToken', token),

    signInAnonymously() {
      const createdAt = clock().toISOString();
      const user = {
        userId: randomUUID(),
        email: null,
        createdAt,
        records: noRecords,
        revision: 0,
        logs: {},
      };
      users.add(user);
      return succeed(openSession(user));
    },

    refresh(token) {
      const session = sessionBy('refreshToken', token);
      return session
        ? succeed(replyFor(Object.assign(session, { accessToken: randomUUID() })))
        : fail('unauthorized');
    },

    calls: {
      requestCode(_session, { email }) {
        codes.set(email, String(randomInt(100_000, 1_000_000)));
        return succeed(null);
      },

      verifyCode({ user }, { email, code }) {
        if (codes.get(email) !== code) return refuse(400, 'wrong-code');
        codes.delete(email);
        const owner = [...users].find((other) => other.email === email);
        if (!owner) return succeed({ ...openSession(Object.assign(user, { email })), merge: null });
        const { records, report } = mergeRecords(user.records, owner.records);
        change(owner, records);
        users.delete(user);
        return succeed({ ...openSession(owner), merge: report });
      },

      signOut(session) {
        sessions.delete(session);
        if (!session.user.email) users.delete(session.user);
        return succeed(null);
      },

      deleteAccount({ user }) {
        users.delete(user);
        return succeed(null);
      },

      exportData: ({ user }) =>
        succeed({
          ...user.records,
          exportedAt: clock().toISOString(),
          account: { ...accountOf(user), createdAt: user.createdAt },
        }),

      sync({ user }, { deviceId, revision, edits }) {
        const { records, log, refusals } = applyBatch(
          user.records,
          user.logs[deviceId] ?? emptyLog,
          edits,
        );
        user.logs[deviceId] = log;
        change(user, records);
        const news = revision === user.revision ? {} : { records };
        return succeed({ account: accountOf(user), revision: user.revision, refusals, ...news });
      },
    },
  };
}
