import { beforeAll, describe, expect, test } from 'vitest';
import { articleCount, catalogs, importCatalog, summarizeArticles } from './catalog';
import { getPushRecipients, waitForPushes, watchedTerms } from './cluster';
import { fetchBody, sendRequest } from './http';
import { catalogPaths } from './load';

/**
 * Defines the tests that must pass after every fault. The fault's scenario has to publish
 * `catalogs.withCoffee`. One more import then adds tea and cuts the coffee's price again.
 */
export function describeInvariants(cluster) {
  describe('after the fault and one more import', () => {
    const articlesAfterImport = [];

    beforeAll(async () => {
      await cluster.load.waitForProgress(cluster.instances);
      await importCatalog(cluster, catalogs.withCoffeeAndTea);
      for (const instance of cluster.instances) {
        for (const path of catalogPaths) {
          const { offers } = await fetchBody(instance, cluster.shoppers[0], 'GET', path);
          articlesAfterImport.push(summarizeArticles(offers));
        }
      }
      await waitForPushes(cluster, 'tea');
      await cluster.load.waitForProgress(cluster.instances);
      await cluster.load.stop();
    });

    test('both instances are healthy', async () => {
      for (const instance of cluster.instances) {
        expect((await sendRequest(instance, null, 'GET', '/health')).status).toBe(200);
      }
    });

    test('both instances serve the new import from their first request', () => {
      const expected = { count: articleCount, prices: [catalogs.withCoffeeAndTea.price] };

      expect(articlesAfterImport).toEqual([expected, expected, expected, expected]);
    });

    test('no acknowledged edit is lost', async () => {
      const storedIds = [];
      for (const shopper of cluster.shoppers) {
        const { items } = await fetchBody(cluster.instances[0], shopper, 'GET', '/list-entries');
        storedIds.push(...items.map(({ id }) => id));
      }
      const acknowledged = cluster.load.writes.filter(({ status }) => status === 200);

      expect(acknowledged.filter(({ entryId }) => !storedIds.includes(entryId))).toEqual([]);
    });

    test('no response holds part of an import', () => {
      const partialReads = cluster.load.reads
        .filter(({ status }) => status === 200)
        .filter(({ articles }) => articles.count !== articleCount || articles.prices.length !== 1);

      expect(partialReads).toEqual([]);
    });

    test('no valid request gets a 4xx', () => {
      const responses = [...cluster.load.writes, ...cluster.load.reads];

      expect(responses.filter(({ status }) => status >= 400 && status < 500)).toEqual([]);
    });

    test.each(watchedTerms)('each shopper gets exactly one push for %s', (term) => {
      const expectedTokens = cluster.shoppers.map(({ pushToken }) => pushToken);

      expect(getPushRecipients(cluster, term).sort()).toEqual(expectedTokens.sort());
    });
  });
}
