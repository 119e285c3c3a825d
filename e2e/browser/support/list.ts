import { expect } from '@playwright/test';
import { button, openTab } from './steps';

export const entry = (page, name) => page.getByRole('checkbox', { name });

export async function addToList(page, name) {
  await openTab(page, 'List');
  await page.getByRole('textbox', { name: 'Add to the list' }).fill(name);
  await button(page, 'Add').click();
  await expect(entry(page, name)).toBeVisible();
}
