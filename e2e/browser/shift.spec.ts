import { randomUUID } from 'node:crypto';
import { MINUTE, offsetM, toInstant, type LocationPoint } from '@patrol/core';
import { ORIGIN } from '../../testkit/api/api';
import { expect, moveTo, tab, test } from '../../testkit/browser/fixtures';
import { button } from '../../testkit/browser/locators';

test('11. Permission denied: Start shift shows the settings prompt and no shift is created', async ({
  api,
  phoneOf,
}) => {
  const page = await phoneOf(await api.addUser(), { permissions: [] });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await button(page, 'Start shift').click();
  await expect(page.getByRole('dialog')).toContainText('Allow location in settings');
  await button(page, 'OK').click();
  await expect(page.getByText('Off shift')).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await api.all('shift')).toEqual([]);

  await page.context().grantPermissions(['geolocation']);
  await tab(page, 'Home').click();
  await button(page, 'Start shift').click();
  await expect(page.getByText('A browser tracks only while this page is open.')).toBeVisible();
  await expect.poll(() => api.all('shift')).toHaveLength(1);
});

test("the supervisor's Map sees an officer move, and can end the shift", async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ name: 'North Depot' });
  const page = await phoneOf(await api.addUser('Walking Officer'));
  await button(page, 'Start shift').click();
  const desk = await phoneOf(api.user, { viewport: { width: 1280, height: 800 } });
  await tab(desk, 'Map').click();
  const row = desk.getByRole('button', { name: /Walking Officer.*Last fix/ });
  await expect(row).toContainText('0 m from North Depot');

  await moveTo(page, { ...offsetM(ORIGIN, 120, 0), accuracyM: 8 });
  await expect(row).toContainText(
    /120 m from North Depot.*Last fix \d+ s ago · ±8 m.*Last contact/,
  );
  await button(desk, 'Recentre').click();
  await button(desk, 'Walking Officer').click();
  await expect(desk.getByRole('img', { name: /^Last fix at/ })).toBeVisible();

  await button(desk, 'End this shift').click();
  await button(desk, 'End shift').click();
  await expect(page.getByText('Ended by a supervisor')).toBeVisible();
  await expect(button(page, 'Start shift')).toBeVisible();
});

test('a browser records a shift that began elsewhere only once it is told to', async ({
  api,
  phoneOf,
}) => {
  const shift = await api.startShift({ startedAt: toInstant(Date.now() - 30 * MINUTE) });
  const track = () => api.get<LocationPoint[]>(`/shifts/${shift.id}/points`);
  const desk = await phoneOf(api.user);
  await expect(desk.getByText('this browser does not record your position')).toBeVisible();
  await expect(desk.getByText('No position')).toHaveCount(0);
  await tab(desk, 'Profile').click();
  await button(desk, 'Sync now').click();
  await expect(desk.getByText('Everything is synced')).toBeVisible();
  expect(await track()).toEqual([]);

  await tab(desk, 'Home').click();
  await button(desk, 'Record here too').click();
  await expect.poll(track).toHaveLength(1);
  await desk.reload();
  await expect(desk.getByText('A browser tracks only while this page is open.')).toBeVisible();
});

test('a trail shows its gaps and doubtful fixes, and silence stands out on the Map', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.as(await api.addUser('Quiet Officer'));
  const shift = await officer.startShift();
  const point = (minutesAgo: number, fields: Partial<LocationPoint> = {}) => ({
    ...{ id: randomUUID(), shiftId: shift.id, userId: officer.user.id, accuracyM: 6 },
    ...{
      ...offsetM(ORIGIN, minutesAgo * 20, 0),
      recordedAt: toInstant(Date.now() - minutesAgo * MINUTE),
    },
    ...fields,
  });
  const points = [
    point(50),
    point(49),
    point(45, { accuracyM: 140 }),
    point(21.5, { mocked: true }),
    point(20.5),
  ];
  await officer.post('/sync', { points });

  const desk = await phoneOf(api.user);
  await tab(desk, 'Map').click();
  await desk.getByText(/^No position for 2\d min$/).click();
  await expect(desk.getByText('Gap of 27 min')).toBeAttached();
  await expect(desk.getByRole('img', { name: /^Poor accuracy at/ })).toHaveCount(1);
  await expect(desk.getByRole('img', { name: /^Simulated location at/ })).toHaveCount(1);
});

test("a tab that is not open is out of the keyboard's reach", async ({ api, phoneOf }) => {
  await api.addSite({ name: 'North Depot' });
  const desk = await phoneOf(api.user);
  await tab(desk, 'Map').click();
  await expect(button(desk, 'North Depot')).toBeInViewport();
  await tab(desk, 'Home').click();
  await button(desk, 'Start shift').press('Tab');
  await expect(tab(desk, 'Home')).toBeFocused();
});

test('a property is found among 500, and opens with what its reader may see', async ({
  api,
  phoneOf,
}) => {
  const { client } = await api.addSite({ name: 'Östra Dépôt', accessNotes: 'Gate code 1234' });
  const changes = Array.from({ length: 499 }, (_, n) => ({
    ...{ changeId: randomUUID(), kind: 'property', id: randomUUID(), baseUpdatedAt: null },
    record: {
      clientId: client.id,
      name: `Unit ${n}`,
      address: `${n} Mill Lane`,
      ...offsetM(ORIGIN, (n % 25) * 300, Math.floor(n / 25) * 300 + 300),
    },
  }));
  await api.post('/sync', { changes });

  for (const user of [await api.addUser(), api.user]) {
    const page = await phoneOf(user);
    await tab(page, 'Map').click();
    await page.getByRole('searchbox').fill('ostra DEPOT');
    await page.getByRole('button', { name: /Östra Dépôt.*Test Road/ }).click();
    await expect(page.getByText('1 Test Road', { exact: true })).toBeVisible();
    const supervises = Number(user.role === 'supervisor');
    await expect(page.getByText('Gate code 1234')).toHaveCount(supervises);
    await expect(button(page, 'Assign patrol')).toHaveCount(supervises);
  }
});

test('End shift lists what is open and asks, and an alarm left behind is marked', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ name: 'North Depot' });
  await api.assignPatrol(property, officer);
  await (await api.as(officer)).addReport(property);
  await api.dispatchAlarm(property, officer);
  const page = await phoneOf(officer);
  await button(page, 'Start shift').click();

  const dialog = page.getByRole('dialog');
  await button(page, 'End shift').click();
  for (const line of [
    'Intrusion alarm at North Depot',
    'Patrol at North Depot',
    '1 unsubmitted draft',
  ]) {
    await expect(dialog).toContainText(line);
  }
  await button(page, 'Cancel').click();
  await button(page, 'End shift').click();
  await dialog.getByRole('button', { name: 'End shift' }).click();
  await expect(page.getByText('Off shift')).toBeVisible();
  await expect
    .poll(async () => (await api.all('alarm'))[0]?.timeline.map(({ type }) => type))
    .toContain('left_behind');
});
