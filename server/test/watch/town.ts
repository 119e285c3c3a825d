import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { pushLog } from '../../dev/push-log';
import { runWatchJob } from '../../src/watch/job';
import { publishOffers } from '../support/offers';
import { createTestServer } from '../support/server';

export const coffee = (price, fields?) => ({ name: 'Ground Coffee 500 g', price, ...fields });
export const beans = (price, fields?) => ({ name: 'Coffee Beans 1 kg', price, ...fields });
export const bread = { name: 'Farmhouse Loaf 800 g', price: '1.29' };

/** Days of March 2027, when London keeps UTC. */
export const march = (first, last) => ({
  valid_from: `2027-03-${first}`,
  valid_to: `2027-03-${last}`,
});

/** A server at noon on 10 March with one London store. Pushes go to the log, or to `pushSender`. */
export async function openTown(pushSender?) {
  const logged = [];
  const server = await createTestServer({
    env: { RATE_LIMIT_SCALE: '1000' },
    logStream: { write: (line) => logged.push(line) },
  });
  onTestFinished(async () => {
    await server.close();
    expect(logged).toEqual([]);
  });
  const { db, clock, monitor } = server;
  const parts = { db, clock, monitor, pushSender: pushSender ?? (await pushLog(db)).pushSender };
  const rows = async (sql, values?) => (await db.$client.query(sql, values)).rows;

  function publish(offers, options?) {
    clock.advance(1000);
    return publishOffers(db, offers, { now: clock(), ...options });
  }
  async function importOffers(offers, options?) {
    const published = await publish(offers, options);
    await runWatchJob(parts, 'import');
    return published;
  }
  const { storeId } = await importOffers([bread], { source: 'bakery' });

  async function watcher(term, { profile = {}, ...fields } = {}) {
    const her = await server.signIn();
    const token = `ExponentPushToken[${her.userId}]`;
    const path = `/watched-items/${randomUUID()}`;
    const change = async (changes) =>
      expect((await her.put(path, { term, ...changes })).status).toBe(204);
    await her.patch('/profile', { storeIds: [storeId], pushToken: token, ...profile });
    await change({ storeIds: [], notify: true, ...fields });
    return Object.assign(her, {
      token,
      change,
      unwatch: () => her.delete(path),
      item: async () => (await her.get('/watched-items')).body.items[0],
      pushes: () =>
        rows('select title, body, data from push_log where token = $1 order by id', [token]),
    });
  }

  /** A run by the clock at a time such as `11T08:00`, in March. */
  async function runAt(time) {
    clock.set(`2027-03-${time}:00Z`);
    await runWatchJob(parts, 'clock');
  }

  return { server, parts, logged, storeId, rows, publish, importOffers, watcher, runAt };
}
