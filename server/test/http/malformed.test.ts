import { randomUUID } from 'node:crypto';
import { problemSchema } from '@grocery/core/wire/problem';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { anOffer } from '../../../core/test/support/offers';
import { createTestServer } from '../support/server';
import { addStore } from '../support/shelves';

let server, shopper, store, document, routes;
beforeAll(async () => {
  server = await createTestServer({ env: { RATE_LIMIT_SCALE: '100' } });
  shopper = await server.signIn();
  store = await addStore(server.db, [anOffer('Whole Milk 1 l', 109)]);
  document = (await server.get('/openapi.json')).body;
  routes = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      ...operation,
    })),
  );
});
afterAll(() => server.close());

const oddTexts = [
  '',
  ' ',
  'a\0b',
  '\ud83d',
  '\udc00x',
  '%',
  '\\',
  "'",
  '🥑',
  '__proto__',
  'constructor',
  'x'.repeat(3000),
  '9'.repeat(40),
  `${'9'.repeat(50)} l milk`,
  '0 kg milk',
  '1/0 l milk',
];
const oddDays = [
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '1000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:00',
];
const oddLocales = ['en_US', 'xx-1', 'de-DE-DE-DE', '-'];
const oddNumbers = [-1, 0, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];
const oddShapes = [null, true, [], {}, [[]], [null], { 'a\0': 1 }, { toString: 1 }];
const odd = fc.constantFrom(...oddTexts, ...oddDays, ...oddLocales, ...oddNumbers, ...oddShapes);

function fittingText({ pattern = '', format }) {
  const texts = [
    'milk',
    'en',
    '123456',
    '2027-03-10',
    '2027-03-10T12:00:00Z',
    'a@example.com',
    `1.${'a'.repeat(32)}`,
  ];
  if (format === 'uuid') return fc.oneof(fc.constant(store.id), fc.uuid());
  return fc.constant(texts.find((text) => new RegExp(pattern).test(text)));
}

/** Values that fit a JSON schema except here and there, so that most get past the first check. */
function nearly(schema) {
  return fc.oneof({ weight: 1, arbitrary: odd }, { weight: 9, arbitrary: fitting(schema) });
}

function fitting(schema) {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    schema.allOf ??
    schema.type?.map?.((type) => ({ ...schema, type }));
  if (schema.$ref) return fitting(document.components.schemas[schema.$ref.split('/').at(-1)]);
  if (choices) return fc.oneof(...choices.map(fitting));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => [name, nearly(field)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.propertyNames)
    return fc.dictionary(fc.constant(store.id), nearly(schema.additionalProperties));
  if (schema.items) return fc.array(nearly(schema.items), { maxLength: 2 });
  if (schema.type === 'string') return fittingText(schema);
  if (/number|integer/.test(schema.type))
    return fc.constantFrom(1, schema.minimum ?? 1, schema.maximum ?? 1e308);
  return schema.type === 'boolean' ? fc.boolean() : fc.constant(null);
}

function requestsTo({ path, parameters = [], requestBody }) {
  const encode = (value) =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
  const values = parameters.map(({ name, schema, required }) => {
    const value = nearly(name === 'storeIds' ? { format: 'uuid', type: 'string' } : schema).map(
      encode,
    );
    return required ? value : fc.option(value, { freq: 2 });
  });
  const body = requestBody
    ? nearly(requestBody.content['application/json'].schema)
    : fc.constant(undefined);
  return fc.tuple(body, ...values).map(([payload, ...given]) => {
    let url = `${path}?`;
    parameters.forEach(({ name, in: place }, at) => {
      if (place === 'path') url = url.replace(`{${name}}`, given[at]);
      else if (given[at] !== null) url += `${name}=${given[at]}&`;
    });
    return { url, payload: JSON.stringify(payload) };
  });
}

const json = { 'content-type': 'application/json' };

async function expectNoFailure(method, url, payload, headers = json) {
  const { status, body } = await shopper.send(method, url, payload, headers);
  expect(status, `${method} ${url}`).toBeLessThan(500);
  if (status >= 400) problemSchema.parse(body);
  if (/^\/(account|auth\/sign-out)/.test(url)) shopper = await server.signIn();
  return status;
}

test('the OpenAPI document describes each route, and says which need no token', () => {
  expect(routes.filter(({ summary }) => !summary)).toEqual([]);
  expect(
    routes
      .filter(({ security }) => !security)
      .map(({ path }) => path)
      .sort(),
  ).toEqual(['/auth/anonymous', '/auth/refresh', '/health', '/pictures/{name}']);
});

test('odd values in any field of any route never give a 5xx', async () => {
  for (const route of routes) {
    await fc.assert(
      fc.asyncProperty(requestsTo(route), async ({ url, payload }) => {
        await expectNoFailure(route.method, url, payload);
      }),
      { seed: 8, numRuns: route.parameters || route.requestBody ? 80 : 1, endOnFailure: true },
    );
  }
}, 240_000);

test.each([
  ['cut-off JSON', '{"term":', json, 400],
  ['a poisoned prototype', '{"__proto__":{"a":1}}', json, 400],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), json, 400],
  ['another type', '<a/>', { 'content-type': 'text/xml' }, 415],
  ['too many bytes', `"${'x'.repeat(9_000_000)}"`, json, 413],
])(
  'a body with %s is refused by every route that takes one',
  async (_name, payload, headers, status) => {
    for (const { method, path } of routes.filter(({ requestBody }) => requestBody)) {
      expect(await expectNoFailure(method, path.replace('{id}', store.id), payload, headers)).toBe(
        status,
      );
    }
  },
);

test.each([
  '/offers?cursor=nonsense',
  '/offers?date=2027-02-30',
  '/offers?limit=1001',
  '/offers?storeIds=1,2',
  '/offers?locale=%2F',
  '/search?q=a%00',
  '/search?q=a&q=b',
  '/pictures/%00',
  '/pictures/%E0%A4%A',
])('%s is refused as invalid', async (url) => {
  expect(await shopper.get(url)).toMatchObject({ status: 400, body: { code: 'invalid-request' } });
});

test('a DELETE that names JSON and has no body works', async () => {
  const { status } = await shopper.send('DELETE', `/basket-items/${randomUUID()}`, '', json);

  expect(status).toBeLessThan(300);
});
