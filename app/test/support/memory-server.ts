import type { Api } from '../../src/api/api';
import { fail, succeed } from '../../src/api/result';
import { memoryAccounts, refuse } from './memory-accounts';
import { memoryCatalog } from './memory-catalog';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

/** A server in memory, with its `api`. Its rules are core's, and a contract suite holds it to the real one. */
export function memoryServer({ clock = () => new Date(), stores = [] } = {}) {
  const accounts = memoryAccounts(clock);
  const catalog = memoryCatalog(clock);
  stores.forEach(catalog.publish);

  const found = (value) => (value === undefined ? refuse(404, 'not-found') : succeed(value));
  const signedIn = (call) => (token, input) => {
    const session = accounts.sessionOf(token);
    return session ? call(session, input) : fail('unauthorized');
  };
  const calls = {
    signInAnonymously: accounts.signInAnonymously,
    refresh: accounts.refresh,
    ...mapValues(accounts.calls, signedIn),
    ...mapValues(catalog.calls, (call) => signedIn((_session, input) => found(call(input)))),
  };
  const overLink = (call) => async (token, input) =>
    server.failure ? fail(server.failure) : call(token, input);

  const server = {
    api: { ...mapValues(calls, overLink), pictureUrl: (address) => address } as Api,
    /** Set it to `offline` or `server`, and every call fails in that way. */
    failure: null,
    publish: catalog.publish,
    /** The records of the first shopper who still has an account. */
    records: () => [...accounts.users][0]?.records,
    codeFor: (email) => accounts.codes.get(email),
    endSessions: () => accounts.sessions.clear(),
  };
  return server;
}
