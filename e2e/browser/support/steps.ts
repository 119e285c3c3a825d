import { expect } from '@playwright/test';
import axe from 'axe-core';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** The content of the screen in front. Those behind it stay mounted, hidden from roles. */
export const screen = (page) => page.getByRole('main');

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** A first start, up to the Basket. */
export async function chooseStores(page, ...names) {
  await page.goto('/');
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, /^(Continue|Weiter)$/).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function expectAccessible(page) {
  // A colour in the middle of a fade has no fair contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (each) => each.playState !== 'running' || each.effect.getTiming().iterations === Infinity,
      ),
  );
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
