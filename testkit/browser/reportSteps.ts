import type { Page } from '@playwright/test';
import { expect, tab } from './fixtures';
import { button } from './locators';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const chip = (page: Page, group: string, name: string) =>
  page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name, exact: true });

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const cards = (page: Page) => page.getByTestId('report-card').filter({ visible: true });

export const saved = (page: Page) => expect(shown(page, /^Saved on this phone$/)).toBeVisible();

/** `type` is Incident, Patrol note or a kind of service. */
export async function newReport(page: Page, type: string, property = 'Test Warehouse') {
  await tab(page, 'Reports').click();
  await button(page, 'New report').click();
  await button(page, new RegExp(`^\\W*${type}`)).click();
  await page.getByRole('button', { name: property }).click();
  await expect(field(page, 'Narrative')).toBeVisible();
}

export async function takePhoto(page: Page) {
  await button(page, 'Add photo').first().click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Take photo')).toBeHidden();
}

/** No signal, for a test that also reloads: unlike a phone's app, the page itself needs the server. */
export async function cutLink(page: Page) {
  const api = /\/(sync|photos|reports)\b/;
  await page.route(api, (route) => route.abort());
  // A held pull that is already open ends with the page.
  await page.reload();
  return async function restoreLink() {
    await page.unroute(api);
    await page.reload();
  };
}
