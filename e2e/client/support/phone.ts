import { randomUUID } from 'node:crypto';
import { createHttpApi } from '../../../app/src/api/http';
import { createShopper } from '../../../app/src/data/shopper/shopper';
import { manualSignal } from '../../../app/test/support/manual-signal';
import { memoryStorage } from '../../../app/test/support/memory-storage';
import { readShopper } from '../../../server/src/shopper/read';

/** Timers that fire only when time is advanced. */
function manualTimers() {
  const due = new Set();
  let nowMs = 0;
  return {
    after(delayMs, run) {
      const timer = { atMs: nowMs + delayMs, run };
      due.add(timer);
      return () => due.delete(timer);
    },
    advance(ms) {
      nowMs += ms;
      for (const timer of [...due]) if (timer.atMs <= nowMs && due.delete(timer)) timer.run();
    },
  };
}

export const answer = (status, text) => ({ status, text: async () => text });

/** What can become of a request. `deliver` hands it to the real server. */
export const links = {
  good: ({ deliver }) => deliver(),
  cut: () => Promise.reject(new TypeError('Network request failed')),
  hanging: () => new Promise(() => undefined),
  failing: async () => answer(503, 'Service Unavailable'),
  losingReplies: ({ deliver }) => deliver().then(links.cut),
};

/** A link that is good except for one path. */
export const only = (path, link) => (request) =>
  (request.url === path ? link : links.good)(request);

/** The app's real data layer and HTTP client, on a stand-in for a phone. */
export async function openPhone(server, options = {}) {
  const { storage = memoryStorage(), secrets = memoryStorage(), ...shared } = options;
  const { newId = randomUUID, clock = server.clock } = shared;
  const device = { timers: manualTimers(), network: manualSignal(), foreground: manualSignal() };
  let closed = false;

  const fetch = (url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      signal.addEventListener('abort', () => reject(signal.reason));
      const deliver = async () => {
        const reply = await server.app.inject({ method, url, headers, payload: body });
        return answer(reply.statusCode, reply.body);
      };
      phone.requests.push(url);
      phone.link({ url, body, deliver }).then(resolve, reject);
    });

  /** Once the app is closed, what it had under way no longer reaches the disk. */
  const onDisk = (store) => ({
    ...store,
    async update(key, change) {
      if (closed || phone.diskFull) throw new Error('The write failed.');
      await store.update(key, change);
    },
  });

  const api = createHttpApi({ serverUrl: '', fetch, timers: device.timers });
  const stores = { storage: onDisk(storage), secrets: onDisk(secrets) };
  const shopper = createShopper({ ...device, ...stores, api, clock, newId });
  const phone = {
    ...shopper,
    ...device,
    api,
    storage,
    secrets,
    link: options.link ?? links.good,
    diskFull: false,
    requests: [],
    records: () => shopper.store.records.get(),
    document: () => shopper.file.document.get(),
    sync: () => shopper.syncer.sync(),
    onServer: async () =>
      (await readShopper(server.db, phone.document().account.userId, server.clock()))?.records,
    async codeFor(email) {
      await shopper.session.requestCode({ email });
      return { email, code: /\d{6}/.exec(server.mails.findLast(({ to }) => to === email).text)[0] };
    },
    signInAs: async (email) => shopper.session.verifyCode(await phone.codeFor(email)),
    close() {
      closed = true;
      stop();
    },
    restart() {
      phone.close();
      return openPhone(server, { ...shared, storage, secrets, link: phone.link });
    },
    openTab: () =>
      openPhone(server, { ...shared, storage: storage.tab(), secrets, link: phone.link }),
  };
  await shopper.file.load();
  const stop = shopper.syncer.start();
  return phone;
}

export const anAddress = () => `${randomUUID()}@example.com`;

/** Two phones on one new account. */
export async function openTwoPhones(server, options = {}) {
  const email = anAddress();
  const phones = [await openPhone(server, options), await openPhone(server, options)];
  for (const phone of phones) await phone.signInAs(email);
  await phones[0].sync();
  return phones;
}

export const termsIn = (records) => records.basket.map(({ term }) => term);
