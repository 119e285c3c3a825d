import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { limits } from '../../../core/src/shopper/records';
import { plainSnapshot } from '../../../core/src/shopper/snapshot';
import { summarizeArticles } from './catalog';
import { sendRequest } from './http';
import { waitUntil } from './wait';

const maxDurationMs = 300_000;
/** Slow enough that no list reaches its limit within `maxDurationMs`. */
const editIntervalMs = maxDurationMs / limits.list;
const readIntervalMs = 300;

/** `/offers` is served from an instance's cache, and `/search` from the database. */
export const catalogPaths = ['/offers?limit=1000', '/search?q=article&limit=1000'];

function createListEntry(name) {
  const addedAt = new Date().toISOString();
  return { ...plainSnapshot(name), id: randomUUID(), quantity: 1, bought: false, addedAt };
}

/** Adds list entries, alternating between instances. Like the app, it resends a failed edit. */
async function runWriter(instances, shopper, writes, signal) {
  const deviceId = randomUUID();
  let requestCount = 0;
  for (let number = 1; !signal.aborted; number++) {
    const record = createListEntry(`Entry ${number}`);
    const edits = [{ number, edit: { type: 'add', in: 'list', record } }];
    const body = { deviceId, revision: null, edits };
    let isAcknowledged = false;
    while (!isAcknowledged && !signal.aborted) {
      const instance = instances[requestCount++ % instances.length];
      const { status } = await sendRequest(instance, shopper, 'POST', '/sync', body);
      writes.push({ instance, status, entryId: record.id });
      isAcknowledged = status === 200;
      await sleep(editIntervalMs);
    }
  }
}

async function runReader(instance, shopper, reads, signal) {
  for (let index = 0; !signal.aborted; index++) {
    const path = catalogPaths[index % catalogPaths.length];
    const { status, body } = await sendRequest(instance, shopper, 'GET', path);
    const articles = status === 200 ? summarizeArticles(body.offers) : null;
    reads.push({ instance, status, articles });
    await sleep(readIntervalMs);
  }
}

/** Runs one writer per shopper and one reader per instance, for at most `maxDurationMs`. */
export function startLoad({ instances, shoppers }) {
  const controller = new AbortController();
  const deadline = setTimeout(() => controller.abort(), maxDurationMs);
  const writes = [];
  const reads = [];
  const writers = shoppers.map(async (shopper, index) => {
    await sleep((index * editIntervalMs) / shoppers.length);
    await runWriter(instances, shopper, writes, controller.signal);
  });
  const readers = instances.map((instance) =>
    runReader(instance, shoppers[0], reads, controller.signal),
  );

  /** Waits until each of `targets` has answered five more writes and five more reads with 200. */
  async function waitForProgress(targets) {
    const writeCount = writes.length;
    const readCount = reads.length;
    for (const target of targets) {
      const isSuccess = ({ instance, status }) => instance === target && status === 200;
      await waitUntil(() => writes.slice(writeCount).filter(isSuccess).length >= 5);
      await waitUntil(() => reads.slice(readCount).filter(isSuccess).length >= 5);
    }
  }

  async function stop() {
    clearTimeout(deadline);
    controller.abort();
    await Promise.all([...writers, ...readers]);
  }

  return { writes, reads, waitForProgress, stop };
}
