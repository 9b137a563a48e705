import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { field, openAdmin, row, text } from '../../testkit/browser/admin';
import { expect, moveTo, test } from '../../testkit/browser/fixtures';
import { button } from '../../testkit/browser/locators';
import { sheetPicture } from '../../testkit/tags';

/** From now on the camera sees this picture. */
const pointCameraAt = (page: Page, png: Buffer) =>
  page.evaluate(
    async (source) => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );

test('a tag is given, printed, and scanned offline with a poor fix', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const { property, checkpoints } = await api.addSite({ checkpoints: 2 });
  await api.assignPatrol(property, officer);
  await (await api.as(officer)).startShift();

  const desk = await phoneOf(api.user);
  await openAdmin(desk, 'Properties', 'Test Warehouse', 'Checkpoints', 'Checkpoint 1');
  await button(desk, 'Give it a tag').click();
  const download = desk.waitForEvent('download');
  await button(desk, 'Print tag').click();
  const sheet = await sheetPicture(await readFile(await (await download).path()));
  const label = await sharp(sheet)
    .extract({ left: 100, top: 0, width: 480, height: 640 })
    .toBuffer();

  const page = await phoneOf(officer);
  await moveTo(page, { ...checkpoints[0]!, accuracyM: 400 });
  await pointCameraAt(page, label);
  const decoder = page.waitForResponse(/zxing_reader.*\.wasm/);
  await button(page, /^Test Warehouse/).click();
  expect(new URL((await decoder).url()).origin).toBe(new URL(page.url()).origin);
  await (await decoder).finished();
  await page.context().setOffline(true);
  await button(page, 'Scan tag').click();
  await expect(page.getByTestId('stop').first()).toContainText('Checked in');
  await page.context().setOffline(false);
  await expect.poll(() => api.all('scan')).toMatchObject([{ counted: true, proof: 'tag' }]);
});

test('an officer gets the contacts in order, and confirms the notice', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ accessNotes: 'Side gate' });
  await api.assignPatrol(property, officer);
  await (await api.as(officer)).startShift();

  const desk = await phoneOf(api.user);
  await openAdmin(desk, 'Properties', 'Test Warehouse');
  await field(desk, 'Key number').fill('K-17');
  await field(desk, 'Hazards').fill('Open pit by the dock');
  for (const [index, name] of ['Abe', 'Zoe'].entries()) {
    await button(desk, 'Add contact').click();
    await field(desk, 'Who to ask for').nth(index).fill(name);
    await field(desk, 'Telephone').nth(index).fill(`020 7946 000${index}`);
  }
  await button(desk, 'Call contact 2 sooner').click();
  for (const label of ['Add notice', 'Remove notice', 'Add notice'])
    await button(desk, label).click();
  await field(desk, 'Notice').fill('Roofers on site');
  await button(desk, 'Save property').click();

  const page = await phoneOf(officer);
  await button(page, /^Test Warehouse/).click();
  for (const words of ['K-17', 'Open pit by the dock', 'Roofers on site']) {
    await expect(text(page, words)).toBeVisible();
  }
  await expect(page.getByRole('button', { name: /^Call / }).first()).toHaveAccessibleName(
    'Call Zoe',
  );
  await button(page, 'I have read this').click();
  await expect(page.getByText(/^You confirmed this/)).toBeVisible();

  await row(desk, 'Test Warehouse').click();
  await expect(desk.getByText(/^Test Officer · Today/)).toBeVisible();
  await button(desk, 'Remove notice').click();
  await button(desk, 'Save property').click();
  await expect(text(page, 'Roofers on site')).toBeHidden();
});
