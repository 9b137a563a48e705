import type { Page } from '@playwright/test';
import { tab } from './fixtures';
import { button } from './locators';

/** Screens beneath the open one stay in the page, hidden. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page: Page, words: string) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const row = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

export async function pick(page: Page, label: string, option: string) {
  await button(page, label).click();
  await page.getByRole('radio', { name: option }).click();
}

/** From any tab, through these rows of Admin. */
export async function openAdmin(page: Page, ...rows: string[]) {
  await tab(page, 'Profile').click();
  await button(page, 'Admin').click();
  for (const title of rows) await row(page, title).click();
}

export const tapMap = (page: Page, x: number, y: number) =>
  page.getByTestId('map-canvas').filter({ visible: true }).click({ position: { x, y } });
