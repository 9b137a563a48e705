import { distanceM, inRouteOrder } from '@patrol/core';
import type { Page } from '@playwright/test';
import { field, openAdmin, pick, row, tapMap, text } from '../../testkit/browser/admin';
import { ORIGIN, type Api } from '../../testkit/api/api';
import { expect, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';

async function addFirstClient(page: Page) {
  await button(page, 'Add client').click();
  await field(page, 'Name').fill('Harbour Logistics');
  await button(page, 'Save client').click();
}

async function startProperty(page: Page) {
  await button(page, 'Add property').click();
  await field(page, 'Name').fill('North Depot');
  await field(page, 'Address').fill('1 Quay Road');
}

async function placeCheckpoint(page: Page, label: string, x: number, y: number) {
  await expect(page.getByRole('heading', { name: 'Checkpoints' })).toBeVisible();
  await tapMap(page, x, y);
  await field(page, 'Label').fill(label);
  await button(page, 'Save checkpoint').click();
  await expect(row(page, label)).toBeVisible();
}

const routeOf = async (api: Api) =>
  (await api.all('checkpoint')).filter(({ active }) => active).sort(inRouteOrder);
const labelsOf = async (api: Api) => (await routeOf(api)).map(({ label }) => label);

test('1. Empty start: Admin asks for the first client, which then appears in the list', async ({
  api,
  phoneOf,
}) => {
  const page = await phoneOf(api.user);
  await openAdmin(page);
  await expect(text(page, 'Add your first client.')).toBeVisible();
  await addFirstClient(page);

  await expect(row(page, 'Harbour Logistics')).toBeVisible();
  await expect.poll(() => api.all('client')).toMatchObject([{ name: 'Harbour Logistics' }]);
  await button(page, 'Back').click();
  await expect(row(page, 'Clients')).toBeVisible();
  await expect(text(page, 'Add your first client.')).toBeHidden();
});

test('2. Property setup: the Patrol run shows 3 tapped checkpoints of 30 m in the set order', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser('Test Officer');
  const page = await phoneOf(api.user);
  await openAdmin(page);
  await addFirstClient(page);
  await startProperty(page);
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
  await tapMap(page, 130, 120);
  await button(page, 'Save property').click();
  await placeCheckpoint(page, 'Gate', 60, 60);
  await placeCheckpoint(page, 'Yard', 240, 70);
  await placeCheckpoint(page, 'Dock', 150, 220);
  await button(page, 'Move Dock up').click();
  await button(page, 'Assign patrol').click();
  await pick(page, 'Officer', 'Test Officer');
  await button(page, 'Assign patrol').click();

  await expect.poll(() => api.all('assignment')).toHaveLength(1);
  const [gate, dock, yard] = await routeOf(api);
  expect([gate, dock, yard].map((checkpoint) => checkpoint!.radiusM)).toEqual([30, 30, 30]);
  expect(distanceM(gate!, ORIGIN)).toBeLessThan(200);
  expect(yard!.lng).toBeGreaterThan(gate!.lng);
  expect(dock!.lat).toBeLessThan(gate!.lat);

  const phone = await phoneOf(officer);
  await row(phone, 'North Depot').click();
  await answerDialog(phone, 'Start shift');
  const pins = phone.getByRole('group', { name: /map/i }).getByLabel(/^\d+\. /);
  await expect(pins).toHaveCount(3);
  for (const [index, name] of ['1. Gate', '2. Dock', '3. Yard'].entries()) {
    await expect(pins.nth(index)).toHaveAccessibleName(name);
  }
});

test('bad input gets a message at its field, and the form keeps its contents', async ({
  api,
  phoneOf,
}) => {
  await api.addClient();
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Properties');
  await startProperty(page);
  await pick(page, 'Client', 'Test Client');
  await field(page, 'Name').fill('  ');
  await field(page, 'Latitude').fill('91');
  await field(page, 'Longitude').fill('-0,12');
  await button(page, 'Save property').click();
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await expect(text(page, 'Latitude must be a number from -90 to 90.')).toBeVisible();

  await button(page, 'Back').click();
  await answerDialog(page, 'Stay');
  await expect(field(page, 'Address')).toHaveValue('1 Quay Road');
  await expect(field(page, 'Latitude')).toHaveValue('91');
  await expect(field(page, 'Longitude')).toHaveValue('-0.12');
  await field(page, 'Latitude').fill('51.5, -0.125');
  await field(page, 'Name').fill('North Depot');
  await expect(field(page, 'Latitude')).toHaveValue('51.5');
  await button(page, 'Save property').click();

  await button(page, 'Add checkpoint').click();
  await field(page, 'Label').fill('Gate');
  await field(page, 'Radius').fill('5');
  await button(page, 'Use my position').click();
  await expect(field(page, 'Longitude')).toHaveValue('-0.12');
  await button(page, 'Save checkpoint').click();
  await expect(text(page, 'Radius must be from 10 to 200 m.')).toBeVisible();
  await expect(field(page, 'Label')).toHaveValue('Gate');
  await button(page, 'Back').click();
  await answerDialog(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'Checkpoints' })).toBeVisible();
  await expect.poll(() => api.all('property')).toMatchObject([{ lat: 51.5, lng: -0.125 }]);
  expect(await api.all('checkpoint')).toEqual([]);
});

test('a site set up with no connection shows as unsent, and uploads later', async ({
  api,
  phoneOf,
}) => {
  const page = await phoneOf(api.user);
  await openAdmin(page);
  await expect(text(page, 'Add your first client.')).toBeVisible();
  await page.context().setOffline(true);
  await addFirstClient(page);
  await expect(row(page, 'Harbour Logistics')).toContainText('Waiting to upload');
  await startProperty(page);
  await field(page, 'Latitude').pressSequentially('51.5, -0.12');
  await button(page, 'Save property').click();
  await placeCheckpoint(page, 'Gate', 60, 60);
  await placeCheckpoint(page, 'Yard', 240, 70);
  await button(page, 'Move Gate down').click();
  await button(page, 'Assign patrol').click();
  await pick(page, 'Officer', 'Test Supervisor');
  await button(page, 'Assign patrol').click();
  await expect(row(page, 'Gate')).toContainText('Waiting to upload');
  expect(await api.all('client')).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => api.all('assignment')).toHaveLength(1);
  await expect.poll(() => labelsOf(api)).toEqual(['Yard', 'Gate']);
  expect(await api.all('property')).toMatchObject([ORIGIN]);
  await expect(text(page, 'Waiting to upload')).toHaveCount(0);
});

test('an edit sends only what was changed, and one that came second shows as a conflict', async ({
  api,
  phoneOf,
}) => {
  const { property } = await api.addSite({ checkpoints: 0 });
  const path = `/properties/${property.id}`;
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Properties', 'Test Warehouse');
  await field(page, 'Access notes').fill('Key safe by the gate');
  await api.patch(path, { address: '2 New Road' });
  // The feed is in order, so the new address has arrived once this checkpoint has.
  await api.addCheckpoint(property);
  await expect(text(page, '1 checkpoint')).toBeVisible();
  await button(page, 'Save property').click();
  await expect
    .poll(() => api.all('property'))
    .toMatchObject([{ address: '2 New Road', accessNotes: 'Key safe by the gate' }]);

  await expect(text(page, 'Waiting to upload')).toHaveCount(0);
  await row(page, 'Test Warehouse').click();
  await expect(field(page, 'Address')).toHaveValue('2 New Road');
  await field(page, 'Address').fill('3 Other Road');
  await api.patch(path, { address: '4 Their Road' });
  await api.addCheckpoint(property, { order: 2 });
  await expect(text(page, '2 checkpoints')).toBeVisible();
  await button(page, 'Save property').click();
  await expect(text(page, 'Replace the newer change?')).toBeVisible();
  await answerDialog(page, 'Cancel');
  await field(page, 'Address').fill('2 New Road');

  await page.context().setOffline(true);
  await field(page, 'Name').fill('Mine');
  await button(page, 'Save property').click();
  await expect(row(page, 'Mine')).toContainText('Waiting to upload');
  await api.patch(path, { name: 'Theirs' });
  await page.context().setOffline(false);
  await expect(row(page, 'Theirs')).toContainText('Conflict');
  await row(page, 'Theirs').click();
  await expect(button(page, 'Sync details')).toBeVisible();
});

test('what is retired stays listed, and can be restored', async ({ api, phoneOf }) => {
  await api.addSite();
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Clients', 'Test Client', 'Test Warehouse', 'Checkpoints', 'Checkpoint 2');
  await button(page, 'Retire checkpoint').click();
  await answerDialog(page, 'Retire');
  await expect.poll(() => labelsOf(api)).toEqual(['Checkpoint 1', 'Checkpoint 3']);
  await button(page, 'Back').click();
  await expect(row(page, 'Checkpoint 2')).toContainText('Retired');
  await button(page, 'Move Checkpoint 3 up').click();
  await row(page, 'Checkpoint 2').click();
  await button(page, 'Restore checkpoint').click();
  await expect.poll(() => labelsOf(api)).toEqual(['Checkpoint 3', 'Checkpoint 2', 'Checkpoint 1']);

  await button(page, 'Back').click();
  for (const kind of ['property', 'client'] as const) {
    await button(page, 'Back').click();
    await button(page, `Retire ${kind}`).click();
    await answerDialog(page, 'Retire');
    await expect.poll(() => api.all(kind)).toMatchObject([{ active: false }]);
  }
});
