import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../support/server';

let server;
beforeEach(async () => void (server = await createTestServer()));
afterEach(() => server.close());

const email = 'leaving@example.com';

/** Every row of every table as text. The limits by network count everybody, so only their keys are read. */
async function everyRow() {
  const { $client: pool } = server.db;
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const found = [];
  for (const { name } of tables) {
    const cells = name === 'public.rate_limits' ? 'key' : 'whole::text';
    const { rows } = await pool.query(`select ${cells} as text from ${name} as whole`);
    found.push(...rows.map(({ text }) => `${name} ${text}`));
  }
  return found.sort();
}

function editsOf(shopper, term) {
  return [
    shopper.put(`/basket-items/${randomUUID()}`, { term, quantity: 1, position: 0 }),
    shopper.put(`/list-entries/${randomUUID()}`, {
      snapshotName: term,
      quantity: 1,
      bought: false,
    }),
    shopper.put(`/watched-items/${randomUUID()}`, { term, storeIds: [], notify: true }),
    shopper.patch('/profile', { locale: 'de', pushToken: `ExponentPushToken[${term}]` }),
  ];
}

async function phoneWithRecords(term, address) {
  const shopper = await server.signIn();
  for (const { status } of await Promise.all(editsOf(shopper, term)))
    expect(status).toBeLessThan(300);
  await shopper.signInAs(address);
  return shopper;
}

test('deleting an account leaves every table as it was before she came, and ends all her tokens', async () => {
  await phoneWithRecords('bread', 'staying@example.com');
  const before = await everyRow();
  const phones = [await phoneWithRecords('milk', email), await phoneWithRecords('tea', email)];
  await phones[1].post('/auth/email/code', { email });
  await phones[1].post('/auth/email/verify', { email, code: '000000' });

  expect((await phones[0].delete('/account')).status).toBe(204);

  expect(await everyRow()).toEqual(before);
  for (const phone of phones) expect((await phone.get('/basket-items')).status).toBe(401);
});

test('edits that race with the deletion bring nothing back, and fail with a 401', async () => {
  await server.signIn();
  const before = await everyRow();

  for (let round = 0; round < 10; round++) {
    const shopper = await server.signIn();
    const replies = await Promise.all([shopper.delete('/account'), ...editsOf(shopper, 'milk')]);
    for (const { status } of replies) expect([200, 201, 204, 401]).toContain(status);
  }

  expect(await everyRow()).toEqual(before);
});
