import { createHash } from 'node:crypto';
import { setImmediate as untilIdle } from 'node:timers/promises';
import { settableClock } from '../../../server/test/support/server';
import { links, openTwoPhones } from '../support/phone';
import { editAtRandom } from './intents';
import { summaryOf } from './model';

const stepCount = 60;

function chanceOf(seed) {
  let count = 0;
  const hex = () => createHash('md5').update(`${seed} ${count++}`).digest('hex');
  const below = (limit) => parseInt(hex().slice(0, 8), 16) % limit;
  const newId = () => hex().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { below, newId, pick: (items) => items[below(items.length)] };
}

/**
 * Drives two devices on one account through edits and faults that the seed chooses, and then lets
 * them recover by their own timers. The first is a browser with two tabs; the second has a bad disk.
 */
export async function runSchedule(server, seed) {
  const chance = chanceOf(seed);
  const { below, pick, newId } = chance;
  const clock = settableClock();
  const apps = await openTwoPhones(server, { newId, clock });
  const { userId } = apps[0].document().account;
  const intents = new Map(apps.map((app) => [app.document().deviceId, []]));
  const underWay = [];
  const late = [];
  const arrivals = [];
  let failingNumber;

  for (const app of apps) {
    app.link = (request) =>
      new Promise((resolve) => underWay.push({ resolve, deliver: () => arrive(request) }));
  }
  apps.push(await apps[0].openTab());

  async function arrive({ body, deliver }) {
    const { deviceId, edits = [] } = JSON.parse(body);
    if (edits.some(({ number }) => number === failingNumber)) return links.failing();
    const reply = await deliver();
    if (reply.status === 200 && edits.length > 0) {
      const after = summaryOf(await apps[0].onServer());
      arrivals.push({ deviceId, numbers: edits.map(({ number }) => number), after });
    }
    return reply;
  }

  async function answerOne(link) {
    const [request] = underWay.splice(below(underWay.length), 1);
    if (!request) return;
    const reply = link(request);
    request.resolve(reply);
    await reply.catch(() => undefined);
  }

  async function answerAll() {
    for (await untilIdle(); underWay.length > 0; await untilIdle()) await answerOne(links.good);
  }

  const delayed = (request) => {
    late.push(request);
    return links.cut();
  };
  const failingAfterwards = ({ deliver }) => deliver().then(links.failing);
  const faults = [links.cut, links.losingReplies, links.failing, failingAfterwards, delayed];

  function edit() {
    const app = pick(apps);
    const intent = editAtRandom(app, chance);
    if (intent) intents.get(app.document().deviceId).push(intent);
  }

  async function restart() {
    const at = below(apps.length);
    // An edit that the disk refused is lost with the app, as her banner says.
    if (apps[at].file.trouble.get() === null) apps[at] = await apps[at].restart();
  }

  /** An hour passes. Schedules share the server, so its clock stays as it is. */
  function outliveTokens() {
    clock.advance(3_600_000);
    const expire = "update sessions set access_expires_at = 'epoch' where user_id = $1";
    return server.db.$client.query(expire, [userId]);
  }

  const steps = [
    [12, edit],
    [6, () => answerOne(links.good)],
    [2, answerAll],
    [3, () => (failingNumber = pick(pick(apps).document().outbox)?.number)],
    [8, () => answerOne(pick(faults))],
    [7, () => pick(apps).timers.advance(pick([100, 4000, 15_000]))],
    [2, () => pick(late)?.deliver()],
    [2, restart],
    [1, () => pick(apps).network.emit(true)],
    [1, () => (apps[1].diskFull = !apps[1].diskFull)],
    [1, outliveTokens],
  ].flatMap(([weight, step]) => Array(weight).fill(step));

  for (let count = 0; count < stepCount; count++) {
    await pick(steps)();
    await untilIdle();
  }

  apps[1].diskFull = false;
  failingNumber = undefined;
  for (const round of ['finish', 'send', 'pull']) {
    if (round === 'pull') for (const request of late) await request.deliver();
    if (round !== 'finish') for (const app of apps) app.timers.advance(15_000);
    await answerAll();
  }
  for (const app of apps) app.close();
  return { apps, intents, arrivals };
}
