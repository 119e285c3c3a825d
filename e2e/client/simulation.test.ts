import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../../server/test/support/server';
import { createModel } from './simulation/model';
import { runSchedule } from './simulation/schedule';

const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seeds = Array.from(
  { length: Number(process.env.SYNC_SCHEDULES ?? 40) },
  (_, at) => firstSeed + at,
);

let server;
beforeAll(
  async () => void (server = await createTestServer({ env: { RATE_LIMIT_SCALE: '100000' } })),
);
afterAll(() => server.close());

/** Each device's edits in the order of their numbers, which is the order in which she made them. */
function pairUp(intents, arrivals) {
  const byEdit = new Map();
  for (const [deviceId, made] of intents) {
    const own = arrivals.filter((arrival) => arrival.deviceId === deviceId);
    const numbers = [...new Set(own.flatMap((arrival) => arrival.numbers))].sort((a, b) => a - b);
    expect(numbers, 'every edit reached the server').toHaveLength(made.length);
    numbers.forEach((number, at) => byEdit.set(`${deviceId} ${number}`, made[at]));
  }
  return byEdit;
}

test.concurrent.each(seeds)('schedule %i loses no edit and applies none twice', async (seed) => {
  const { apps, intents, arrivals } = await runSchedule(server, seed);

  const waiting = pairUp(intents, arrivals);
  const latest = new Map();
  const model = createModel();
  for (const { deviceId, numbers, after } of arrivals) {
    for (const number of numbers) {
      const intent = waiting.get(`${deviceId} ${number}`);
      if (!waiting.delete(`${deviceId} ${number}`)) continue;
      const subject = `${deviceId} ${intent.name}`;
      expect(number, 'edits to one thing keep their order').toBeGreaterThan(
        latest.get(subject) ?? 0,
      );
      latest.set(subject, number);
      model.take(intent);
    }
    expect(after).toEqual(model.summary());
  }

  const onServer = await apps[0].onServer();
  for (const app of apps) {
    expect(app.records()).toEqual(onServer);
    expect(app.document()).toMatchObject({ outbox: [], expired: false });
    expect([app.syncer.link.get(), app.file.trouble.get()]).toEqual(['online', null]);
  }
});
