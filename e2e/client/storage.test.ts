import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { memoryStorage } from '../../app/test/support/memory-storage';
import { users } from '../../server/src/accounts/tables';
import { createTestServer } from '../../server/test/support/server';
import { anAddress, links, openPhone, termsIn } from './support/phone';

let server;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

// Phones hold documents like this one, so the file is never changed. A new format gets its own.
const format1 = readFileSync(new URL('support/format-1.json', import.meta.url), 'utf8');

test('a document of format 1 shows its records, and its edits sync', async () => {
  const email = anAddress();
  await server.db.insert(users).values({ id: JSON.parse(format1).account.userId, email });
  const phone = await openPhone(server, {
    storage: memoryStorage(new Map([['shopper', format1]])),
  });
  expect(phone.records()).toMatchObject({
    profile: { locale: 'de' },
    basket: [{ term: 'eggs' }, { term: 'milk', quantity: 2 }],
    list: [{ snapshotName: 'salt' }, { snapshotName: 'Butter 250 g', bought: true }],
    watched: [
      { term: 'tea', news: [{}] },
      { term: 'coffee', notify: true },
    ],
  });

  await phone.signInAs(email);
  expect(await phone.onServer()).toMatchObject({
    profile: { locale: 'de' },
    basket: [{ term: 'milk', quantity: 2 }],
    list: [{ snapshotPrice: 199, bought: true, details: { promotion: { rule: { count: 2 } } } }],
    watched: [{ term: 'coffee', notify: true, target: { price: 499 } }],
  });
});

test('an edit made offline syncs when the app is opened three weeks later', async () => {
  let phone = await openPhone(server);
  phone.basket.add('milk');
  await phone.sync();
  phone.link = links.cut;
  phone.basket.add('eggs');
  await phone.sync();

  server.clock.advance(21 * 86_400_000);
  phone.link = links.good;
  phone = await phone.restart();
  await expect.poll(phone.store.unsentCount.get).toBe(0);
  expect(termsIn(await phone.onServer())).toEqual(['milk', 'eggs']);
});

test('the document of a newer release is left as it is', async () => {
  const text = JSON.stringify({ ...JSON.parse(format1), format: 999 });
  const phone = await openPhone(server, { storage: memoryStorage(new Map([['shopper', text]])) });
  phone.basket.add('milk');
  await phone.sync();
  expect(phone.file.trouble.get()).toBe('newer');
  expect([...phone.storage.values]).toEqual([['shopper', text]]);
});

test('an unreadable document is set aside, and her records come back from the server', async () => {
  let phone = await openPhone(server);
  phone.basket.add('milk');
  await phone.sync();
  const cutShort = phone.storage.values.get('shopper').slice(0, 200);
  phone.storage.values.set('shopper', cutShort);

  phone = await phone.restart();
  await phone.sync();
  expect(termsIn(phone.records())).toEqual(['milk']);
  expect([...phone.storage.values.values()]).toContain(cutShort);
  expect(phone.file.trouble.get()).toBe('set-aside');
  await phone.retry();
  expect(phone.file.trouble.get()).toBeNull();
});

test('a failed write is shown, and the edit is sent only once it is on disk', async () => {
  const phone = await openPhone(server);
  phone.diskFull = true;
  phone.basket.add('milk');
  await phone.sync();
  expect([phone.file.trouble.get(), termsIn(phone.records())]).toEqual(['failed', ['milk']]);
  expect(phone.requests).toEqual([]);

  phone.diskFull = false;
  phone.timers.advance(15_000);
  await expect.poll(phone.file.trouble.get).toBeNull();
  expect(termsIn(await phone.onServer())).toEqual(['milk']);
});

test('the edits of a phone that was restored from a backup are not taken for old ones', async () => {
  let phone = await openPhone(server);
  phone.basket.add('milk');
  await phone.sync();
  const backup = phone.storage.values.get('shopper');
  phone.basket.add('eggs');
  await phone.sync();

  phone.storage.values.set('shopper', backup);
  phone = await phone.restart();
  phone.basket.add('bread');
  await phone.sync();
  expect(termsIn(await phone.onServer()).sort()).toEqual(['bread', 'eggs', 'milk']);
});

test("two tabs see each other's edits offline, and share one account from the start", async () => {
  const one = await openPhone(server, { link: links.cut });
  const other = await one.openTab();
  one.basket.add('milk');
  other.list.addPlain('salt');
  await expect.poll(() => termsIn(other.records())).toEqual(['milk']);
  await expect.poll(one.records).toEqual(other.records());

  one.link = other.link = links.good;
  await Promise.all([one.sync(), other.sync()]);
  server.clock.advance(2 * 3_600_000);
  one.basket.add('eggs');
  other.watched.add('coffee');
  await Promise.all([one.sync(), other.sync()]);
  const onServer = await one.onServer();
  expect(onServer).toMatchObject({ basket: [{}, {}], list: [{}], watched: [{}] });
  expect([one.records(), other.records()]).toEqual([onServer, onServer]);
  expect(one.document()).toMatchObject({ expired: false, refusals: [] });
});
