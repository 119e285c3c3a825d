import { test as base } from '@playwright/test';
import { startSite } from './site';

export { expect } from '@playwright/test';

/** Each test has a `site` of its own, and fails if the page throws. */
export const test = base.extend({
  webAppFolder: [process.env.WEB_APP_FOLDER, { option: true }],
  site: async ({ webAppFolder }, provide) => {
    const site = await startSite(webAppFolder);
    await provide(site);
    await site.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
  page: async ({ page }, provide) => {
    const thrown = [];
    page.on('pageerror', (error) => thrown.push(error.stack));
    await provide(page);
    base.expect(thrown).toEqual([]);
  },
});
