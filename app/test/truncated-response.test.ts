// On Android, Expo's `Response.text()` resolves with a partial body where a browser's rejects.
import { encodeStoreCopy } from '@grocery/core/browse/store-copy';
import { anOffer } from '../../core/test/support/offers';
import { createHttpApi } from '../src/api/http';
import { timers } from '../src/device/timers';

const offers = [anOffer('Salted Butter 250 g', 199), anOffer('Whole Milk 1 l', 109)];
const copyBody = JSON.stringify({ revision: 1, renewals: {}, copy: encodeStoreCopy(offers) });

/** Creates an `Api` whose responses have status 200 and the body that `readBody(signal)` returns. */
function createApi(readBody) {
  const fetch = async (_url, { signal }) => ({ status: 200, text: async () => readBody(signal) });
  return createHttpApi({ serverUrl: '', fetch, timers });
}

test('a complete store copy is accepted', async () => {
  const result = await createApi(() => copyBody).storeCopy('token', 'store-id');

  expect(result).toMatchObject({ ok: true, value: { text: copyBody } });
});

test('a store copy truncated at any length is rejected', async () => {
  const acceptedLengths = [];

  for (let length = 0; length < copyBody.length; length++) {
    const result = await createApi(() => copyBody.slice(0, length)).storeCopy('token', 'store-id');
    if (result.ok) acceptedLengths.push(length);
  }

  expect(acceptedLengths).toEqual([]);
});

test('a timeout while the body is read counts as offline', async () => {
  const api = createApi(
    (signal) => new Promise((resolve) => signal.addEventListener('abort', () => resolve('{"sto'))),
  );

  const result = await api.stores('token', { timeoutMs: 1 });

  expect(result.failure).toEqual({ kind: 'offline' });
});
