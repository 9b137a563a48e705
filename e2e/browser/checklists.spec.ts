import type { Page } from '@playwright/test';
import { openAdmin } from '../../testkit/browser/admin';
import { expect, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';
import { cards, chip, field, newReport, shown, takePhoto } from '../../testkit/browser/reportSteps';
import { pdfText } from '../../testkit/pdfText';

const row = (page: Page, title: string) => button(page, new RegExp(`^[\\W\\d]*${title}`));

async function addItem(page: Page, label: string, proof = 'Nothing', unit?: string) {
  await button(page, 'Add item').click();
  await field(page, 'What to check').fill(label);
  await chip(page, 'Proof needed', proof).click();
  if (unit) await field(page, 'Unit').fill(unit);
  await answerDialog(page, 'Add');
}

test("a company's own kind goes from the editor, through a form offline, to the PDF", async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ checkpoints: 0 });
  const desk = await phoneOf(api.user);
  await openAdmin(desk, 'Checklists');
  await desk.context().setOffline(true);
  await button(desk, 'Add kind of service').click();
  await field(desk, 'Name').fill('Cold store check');
  await addItem(desk, 'Door seal intact', 'Photo');
  await addItem(desk, 'Freezer temperature', 'Reading', '°C');
  await addItem(desk, 'Floor dry');
  await button(desk, 'Move Freezer temperature up').click();
  await row(desk, 'Floor dry').click();
  await answerDialog(desk, 'Retire item');
  await expect(button(desk, 'Restore Floor dry')).toBeVisible();
  await button(desk, 'Save checklist').click();
  await expect(row(desk, 'Cold store check')).toContainText('2 items');
  await desk.context().setOffline(false);
  await expect.poll(() => api.all('checklist')).toHaveLength(1);

  const page = await phoneOf(await api.addUser());
  await newReport(page, 'Cold store check');
  await page.context().setOffline(true);
  await button(page, 'Start now').click();
  await chip(page, 'Freezer temperature', 'OK').click();
  await chip(page, 'Door seal intact', 'OK').click();
  await button(page, 'Finish now').click();
  await chip(page, 'Result', 'Done').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Enter the reading for "Freezer temperature".')).toBeInViewport();
  await expect(shown(page, 'Add a photo for "Door seal intact".')).toBeVisible();
  await field(page, 'Reading').fill('-18,5');
  await takePhoto(page);
  await expect(shown(page, 'Recorded as -18.5 °C')).toBeVisible();
  await expect(shown(page, 'Add a photo for')).toBeHidden();
  await button(page, 'Submit').click();
  await expect(cards(page)).toContainText(/Cold store check/);

  await page.context().setOffline(false);
  await expect.poll(() => api.all('photo')).toHaveLength(1);
  await expect.poll(() => api.all('report')).toMatchObject([{ status: 'submitted' }]);
  const [report] = await api.all('report');
  const { bytes } = await api.send(`/reports/${report!.id}/pdf`);
  const pdf = await pdfText(bytes);
  expect(pdf).toMatch(/Freezer temperature Reading: -18\.5 °C.*Door seal intact/s);
  expect(pdf).not.toContain('Floor dry');
});

test("a property's own list starts from the company's, and can be given up", async ({
  api,
  phoneOf,
}) => {
  const { property } = await api.addSite({ checkpoints: 0 });
  await api.post('/checklists', { work: 'unlock', items: [{ key: 'gate', label: 'Gate open' }] });
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Properties');
  await row(page, 'Test Warehouse').click();
  await row(page, 'Checklists').click();
  await row(page, 'Unlock').click();
  await addItem(page, 'Boiler on');
  await button(page, 'Save checklist').click();
  await expect(row(page, 'Unlock')).toContainText("2 items · This property's own");
  const own = async () => (await api.all('checklist')).find((l) => l.propertyId === property.id);
  await expect.poll(own).toMatchObject({ items: [{ label: 'Gate open' }, { label: 'Boiler on' }] });

  await row(page, 'Unlock').click();
  await button(page, "Use the company's list").click();
  await answerDialog(page, 'Confirm');
  await expect(row(page, 'Unlock')).toContainText("1 item · The company's");
  await expect.poll(own).toMatchObject({ active: false });
});
