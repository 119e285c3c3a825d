import { expect } from '@playwright/test';
import { button } from './steps';

const address = 'shopper@example.com';

export async function askForCode(page) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(address);
  await button(page, 'Send code').click();
  await expect(page.getByText(`We sent a code to ${address}`)).toBeVisible();
}

export async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await button(page, 'Sign in').click();
}

export async function signIn(page, site) {
  await button(page, 'Settings').click();
  await button(page, 'Sign in with e-mail').click();
  await askForCode(page);
  await enterCode(page, site.mails.at(-1).code);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function storedOnDevice(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
