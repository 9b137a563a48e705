import { addDays, datesFrom, DAY, type Beat } from '@patrol/core';
import type { Page } from '@playwright/test';
import type { Api } from '../../testkit/api/api';
import { field, openAdmin, pick, row, tapMap, text } from '../../testkit/browser/admin';
import { expect, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';

const hoursOn = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Counts what reaches the page, so no step can go uncounted. Typing makes no tap. */
async function countTaps(page: Page) {
  let taps = 0;
  await page.exposeFunction('tapped', () => void taps++);
  await page.evaluate("addEventListener('pointerdown', () => tapped(), true)");
  return () => taps;
}

const addBeat = (api: Api, name: string, officer: { id: string } | null) =>
  api.save('beat', {
    name,
    startsAt: hoursOn(-1).slice(11, 16),
    officerIds: Array(7).fill(officer?.id ?? null),
  });

/** Every day, in a window that is open now, whatever the hour of the test. */
const addSchedule = (api: Api, beat: Beat, property: { id: string }) =>
  api.save('schedule', {
    propertyId: property.id,
    beatId: beat.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    from: beat.startsAt,
    to: hoursOn(4).slice(11, 16),
    firstDate: hoursOn(-1).slice(0, 10),
  });

async function planned(api: Api, { staffed = true } = {}) {
  const [ada, ben] = [await api.addUser('Ada Okafor'), await api.addUser('Ben Reyes')];
  const { property } = await api.addSite();
  const beat = await addBeat(api, 'North', staffed ? ada : null);
  const schedule = await addSchedule(api, beat, property);
  const visitsOn = async (days: number) =>
    (await api.all('assignment')).filter(({ date }) => date === addDays(schedule.firstDate, days));
  return { ada, ben, property, beat, schedule, visitsOn };
}

test('a new site goes on a beat, nightly, in 12 taps, and stays planned with none', async ({
  api,
  server,
  phoneOf,
}) => {
  const officer = await api.addUser();
  await api.save('client', { name: 'Harbour Logistics' });
  await addBeat(api, 'North', null);
  const south = await addBeat(api, 'South', officer);
  const page = await phoneOf(api.user);
  const taps = await countTaps(page);

  await openAdmin(page, 'Clients', 'Harbour Logistics');
  await button(page, 'Add property').click();
  await field(page, 'Name').fill('North Depot');
  await field(page, 'Address').fill('1 Quay Road');
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
  await tapMap(page, 130, 120);
  await button(page, 'Save property').click();
  await expect(page.getByRole('heading', { name: 'Checkpoints' })).toBeVisible();
  await tapMap(page, 60, 60);
  await field(page, 'Label').fill('Gate');
  await button(page, 'Save checkpoint').click();
  await button(page, 'Put on a beat').click();
  await expect(page.getByTestId('schedule-summary')).toContainText(
    /Patrol between 22:00 and 06:00 the next day, every day, from .*Next: /,
  );
  await page.getByRole('radio', { name: 'South' }).click();
  await button(page, 'Save schedule').click();

  await expect.poll(async () => (await api.all('assignment')).length).toBeGreaterThanOrEqual(14);
  expect(taps()).toBe(12);
  expect(await api.all('schedule')).toMatchObject([{ beatId: south.id, lastDate: null }]);

  await page.close();
  for (let week = 0; week < 4; week++) await server.advanceClock(7 * DAY);
  const visits = await api.all('assignment');
  const { firstDate } = (await api.all('schedule'))[0]!;
  const lastFortnight = datesFrom(addDays(firstDate, 28), 14);
  expect(visits.map(({ date }) => date)).toEqual(expect.arrayContaining(lastFortnight));
  expect(new Set(visits.map(({ officerId }) => officerId))).toEqual(new Set([officer.id]));
});

test("a sick officer's night is covered in 4 taps from Home, with no signal", async ({
  api,
  phoneOf,
}) => {
  const { ada, ben, visitsOn } = await planned(api);
  const page = await phoneOf(api.user);
  await expect(row(page, 'North')).toContainText('Ada Okafor · 1 visit');
  await page.context().setOffline(true);
  const taps = await countTaps(page);

  await row(page, 'North').click();
  await pick(page, 'Cover', 'Ben Reyes');
  await button(page, 'Give to Ben Reyes').click();
  await expect(row(page, 'North')).toContainText('Ben Reyes');
  expect(taps()).toBe(4);

  await page.context().setOffline(false);
  await expect.poll(() => visitsOn(0)).toMatchObject([{ officerId: ben.id }]);
  expect(await visitsOn(1)).toMatchObject([{ officerId: ada.id }]);
});

test('the rest of a half-driven beat is handed over in the same step', async ({ api, phoneOf }) => {
  const { ada, ben, visitsOn } = await planned(api);
  const { id } = (await visitsOn(0))[0]!;
  const theirs = await api.as(ada);
  await theirs.startShift();
  await theirs.save('assignment', { id, startedAt: hoursOn(0) });
  const page = await phoneOf(api.user);

  await row(page, 'North').click();
  await pick(page, 'Cover', 'Ben Reyes');
  await expect(page.getByRole('checkbox', { name: /Also hand over/ })).toBeChecked();
  await button(page, 'Give to Ben Reyes').click();
  await expect
    .poll(async () => (await api.all('assignment')).filter(({ continues }) => continues))
    .toMatchObject([{ officerId: ben.id, continues: { id } }]);
});

test('a started visit is closed from the board', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const { id } = await api.assignPatrol((await api.addSite()).property, officer);
  const theirs = await api.as(officer);
  await theirs.startShift();
  await theirs.save('assignment', { id, startedAt: hoursOn(0) });
  const page = await phoneOf(api.user);
  await expect(button(page, 'All patrols')).toBeVisible();
  await expect(text(page, "Tonight's beats")).toBeHidden();

  await openAdmin(page, 'Patrols', 'Test Warehouse');
  await button(page, 'Hand over or close').click();
  await field(page, 'Reason').fill('The van broke down.');
  await button(page, 'Close visit').click();
  await expect
    .poll(() => api.all('assignment'))
    .toMatchObject([{ closed: { officerId: null, reason: 'The van broke down.' } }]);
});

test('an Uncovered visit shows on the grid and the board, and is given an officer', async ({
  api,
  phoneOf,
}) => {
  const { ben, visitsOn } = await planned(api, { staffed: false });
  const page = await phoneOf(api.user);
  await button(page, 'The week').click();
  await expect(text(page, '7 nights Uncovered')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'All patrols').click();
  await page.getByRole('radio', { name: /^Uncovered/ }).click();
  await row(page, 'Test Warehouse').first().click();
  await pick(page, 'Officer', 'Ben Reyes');
  await button(page, 'Assign visit').click();
  await expect.poll(() => visitsOn(0)).toMatchObject([{ officerId: ben.id }]);
  await expect(page.getByRole('radio', { name: 'Due 1' })).toBeVisible();
});

test('disabling an officer first names their beat and visits', async ({ api, phoneOf }) => {
  await planned(api);
  const page = await phoneOf(api.user);
  await expect(row(page, 'North')).toBeVisible();
  await openAdmin(page, 'Users', 'Ada Okafor');
  await button(page, 'Disable account').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Their beats: North.*coming visits will be Uncovered.*Patrol, Test Warehouse/s,
  );
  await answerDialog(page, 'Disable');
  await button(page, 'Open beats').click();
  await expect(text(page, '7 nights Uncovered')).toBeVisible();
});

test('a duplicate is pointed out, and a withdrawn visit is put back', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const { property } = await api.addSite();
  const { id } = await api.assignPatrol(property, officer);
  const page = await phoneOf(api.user);
  await page.goto(`/AssignmentEditor?propertyId=${property.id}`);
  await expect(text(page, 'This work is already planned here')).toBeVisible();

  await api.save('assignment', { id, withdrawn: true });
  await expect(text(page, 'This work is already planned here')).toBeHidden();
  await page.goto(`/PatrolDetail?id=${id}`);
  await button(page, 'Put back').click();
  await expect.poll(() => api.all('assignment')).toMatchObject([{ withdrawn: false }]);
});

test('a beat, its driving order and a holiday are entered with no signal', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  await api.addSite({ name: 'Depot' });
  await api.addSite({ name: 'Yard' });
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Properties');
  await expect(row(page, 'Yard')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);

  await row(page, 'Beats').click();
  await button(page, 'Add beat').click();
  await field(page, 'Name').fill('North');
  await pick(page, 'Officer, all week', 'Test Officer');
  await button(page, 'Save beat').click();
  await button(page, 'Edit beat North').click();
  for (const site of ['Depot', 'Yard']) {
    await pick(page, 'Add a property', site);
    await button(page, 'Save schedule').click();
    await expect(button(page, `Move ${site} up`)).toBeVisible();
  }
  await button(page, 'Move Yard up').click();
  await expect(button(page, 'Move Yard up')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await row(page, 'Holidays and suspensions').click();
  await button(page, 'Add dates').click();
  const holiday = hoursOn(72).slice(0, 10);
  await field(page, 'First date').fill(holiday);
  await button(page, 'Save dates').click();
  await expect(row(page, 'Holiday')).toBeVisible();

  await page.context().setOffline(false);
  const yard = (await api.all('property')).find(({ name }) => name === 'Yard')!;
  const visitsOn = async (day: string) =>
    (await api.all('assignment'))
      .filter(({ date }) => date === day)
      .sort((a, b) => a.order! - b.order!);
  await expect
    .poll(() => visitsOn(addDays(holiday, 1)))
    .toMatchObject([{ propertyId: yard.id, officerId: officer.id }, { officerId: officer.id }]);
  await expect.poll(() => visitsOn(holiday)).toEqual([]);
});
