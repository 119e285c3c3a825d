import { expect, test, vi } from 'vitest';
import { runWatchJob } from '../../src/watch/job';
import { expoOnLoopback } from '../support/expo-sender';
import { beans, bread, coffee, march, openTown } from './town';

const { expo, sender, impatient } = await expoOnLoopback();

async function watchingCoffee(pushSender = sender) {
  const town = await openTown(pushSender);
  const her = await town.watcher('coffee');
  return {
    town,
    her,
    statuses: async () =>
      (await town.rows('select status from notifications order by news_since')).map(
        ({ status }) => status,
      ),
    storedToken: async () => (await her.get('/profile')).body.pushToken,
  };
}

test("a push expires with its offer, and stays within Expo's size whatever the offer's name", async () => {
  const { town } = await watchingCoffee();

  await town.importOffers([
    { name: `${'☕'.repeat(280)} Ground Coffee`, price: '4.99', ...march(10, 10) },
  ]);

  expect(new Date(expo.taken[0].expiration * 1000)).toEqual(new Date('2027-03-11T00:00:00Z'));
  expect(Buffer.byteLength(JSON.stringify(expo.taken[0]))).toBeLessThan(1000);
});

test('a failed push is marked, and the next import retries it', async () => {
  const { town, statuses } = await watchingCoffee();
  await town.runAt('11T03:00');
  expo.faults = [503];

  await town.importOffers([coffee('5.99')]);
  expect(await statuses()).toEqual(['failed']);

  await town.importOffers([bread], { source: 'bakery' });
  expect(await statuses()).toEqual(['sent']);
  expect(expo.taken).toHaveLength(1);
});

test('the clock retries a failed push in the daytime, and only once', async () => {
  const { town, statuses, storedToken, her } = await watchingCoffee();
  await town.runAt('11T03:00');
  expo.faults = [500, 500];
  await town.importOffers([coffee('5.99')]);

  await town.runAt('11T07:00');
  expect(expo.requests).toHaveLength(1);

  for (const time of ['11T08:00', '11T09:00', '12T09:00']) await town.runAt(time);
  await town.importOffers([coffee('5.99')]);
  expect(expo.requests).toHaveLength(2);
  expect([await statuses(), await storedToken()]).toEqual([['failed'], her.token]);
});

test('a retry and newer news go out as one push', async () => {
  const { town } = await watchingCoffee();
  expo.faults = [503];
  await town.importOffers([coffee('5.99')]);

  await town.importOffers([coffee('5.99'), beans('9.49')]);
  await town.runAt('11T08:00');

  expect(expo.taken).toMatchObject([{ title: '2 new offers for “coffee”' }]);
});

test('a push that hung may have arrived, so its retry waits for the next day', async () => {
  const { town, statuses } = await watchingCoffee();
  expo.faults = ['hang'];
  await town.publish([coffee('5.99')]);
  await runWatchJob({ ...town.parts, pushSender: impatient }, 'import');

  await town.importOffers([coffee('5.99')]);
  await town.runAt('10T18:00');
  expect([await statuses(), expo.requests.length]).toEqual([['failed'], 1]);

  await town.runAt('11T08:00');
  expect([await statuses(), expo.requests.length]).toEqual([['sent'], 2]);
});

test('a token that a ticket calls dead is cleared, and nothing is retried', async () => {
  const { town, her, statuses, storedToken } = await watchingCoffee();
  expo.ticketErrors[her.token] = 'DeviceNotRegistered';

  await town.importOffers([coffee('5.99')]);
  await town.importOffers([coffee('4.99')]);

  expect([await statuses(), await storedToken(), expo.requests.length]).toEqual([
    ['failed'],
    null,
    1,
  ]);
});

test('a token that a receipt calls dead is cleared, a quarter of an hour later', async () => {
  const { town, her, statuses, storedToken } = await watchingCoffee();
  expo.receiptErrors[her.token] = 'DeviceNotRegistered';
  await town.importOffers([coffee('5.99')]);

  await town.runAt('10T12:10');
  expect(expo.receiptRequests).toEqual([]);

  await town.runAt('10T12:16');
  expect([await statuses(), await storedToken()]).toEqual([['failed'], null]);
});

test('a dead token does not take its successor with it', async () => {
  const { town, her, storedToken } = await watchingCoffee();
  expo.receiptErrors[her.token] = 'DeviceNotRegistered';
  await town.importOffers([coffee('5.99')]);

  await her.patch('/profile', { pushToken: 'ExponentPushToken[new phone]' });
  await town.runAt('10T12:16');

  expect(await storedToken()).toBe('ExponentPushToken[new phone]');
});

test('another failure in a receipt is retried once', async () => {
  const { town, her, statuses } = await watchingCoffee();
  expo.receiptErrors[her.token] = 'MessageRateExceeded';
  await town.importOffers([coffee('5.99')]);

  for (const hour of [13, 14, 15, 16, 17]) await town.runAt(`10T${hour}:00`);

  expect([await statuses(), expo.requests.length]).toEqual([['failed'], 2]);
});

test('a receipt is asked for until it comes, and for no more than a day', async () => {
  const { town } = await watchingCoffee();
  expo.receiptsReady = false;
  await town.importOffers([coffee('5.99')]);

  for (const time of ['10T12:16', '10T12:17', '10T12:32', '11T13:00', '11T14:00'])
    await town.runAt(time);

  expect(expo.receiptRequests).toHaveLength(3);
  expect(await town.rows('select status, token from notifications')).toEqual([
    { status: 'sent', token: null },
  ]);
});

function addCrowd(town, count) {
  return town.rows(
    `with crowd as (insert into users (id) select gen_random_uuid() from generate_series(1, $2) returning id),
    chosen as (
      insert into profiles (user_id, revision, store_ids, card_store_ids, push_token)
      select id, 1, array[$1::uuid], '{}', 'ExponentPushToken[' || id || ']' from crowd)
    insert into watched_items (user_id, id, twin_ids, term, store_ids, notify, added_at, news, watching_since)
    select id, id, '{}', 'coffee', '{}', true, $3, '[]', $3 from crowd`,
    [town.storeId, count, town.server.clock()],
  );
}

test('three workers at once give each of 1,200 shoppers one push', async () => {
  const town = await openTown(sender);
  await addCrowd(town, 1200);
  await town.publish([coffee('5.99')]);

  await Promise.all(['import', 'import', 'clock'].map((cause) => runWatchJob(town.parts, cause)));
  await town.runAt('11T08:00');

  expect(expo.taken).toHaveLength(1200);
  expect(new Set(expo.taken.map(({ to }) => to)).size).toBe(1200);
});

test('a scan that loses its connection half-way is finished by the next run, and tells nobody twice', async () => {
  const town = await openTown();
  await addCrowd(town, 1200);
  await town.publish([coffee('5.99')]);
  const holder = await town.server.db.$client.connect();
  await holder.query('begin; select from users order by id desc limit 1 for update');
  const pushed = async () =>
    (
      await town.rows('select count(*)::int, count(distinct token)::int as shoppers from push_log')
    )[0];

  const running = runWatchJob(town.parts, 'import');
  const cutTheWaiter =
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = $1';
  await vi.waitUntil(async () => (await town.rows(cutTheWaiter, ['Lock'])).length, {
    timeout: 30_000,
  });
  holder.release(true);
  await running;
  expect(await pushed()).toEqual({ count: 1000, shoppers: 1000 });
  expect(town.logged.splice(0)).toEqual([expect.not.stringContaining('coffee')]);

  for (const time of ['10T12:01', '11T08:00']) await town.runAt(time);
  expect(await pushed()).toEqual({ count: 1200, shoppers: 1200 });
});
