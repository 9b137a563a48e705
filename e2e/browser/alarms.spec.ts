import { ALARM_STATUSES, MINUTE, offsetM } from '@patrol/core';
import type { Page } from '@playwright/test';
import { ORIGIN, type Account, type Api } from '../../testkit/api/api';
import { expect, moveTo, tab, test } from '../../testkit/browser/fixtures';
import { button } from '../../testkit/browser/locators';

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
const banner = (page: Page) => page.getByTestId('alarm-banner').filter({ visible: true });
const card = (page: Page) => page.getByRole('button', { name: /alarm \d\d:.*Test Warehouse/ });

/** Returns the titles of the notifications that the page has raised since. */
async function watchNotifications(page: Page): Promise<() => Promise<string[]>> {
  const titles = await page.evaluateHandle(() => {
    const raised: string[] = [];
    class Recorded extends Notification {
      static override get permission() {
        return 'granted' as const;
      }
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        raised.push(title);
      }
    }
    window.Notification = Recorded;
    return raised;
  });
  return () => titles.jsonValue();
}

async function onShiftAt(api: Api, officer: Account, northM: number): Promise<Api> {
  const theirs = await api.as(officer);
  const { id: shiftId } = await theirs.startShift();
  const point = { id: crypto.randomUUID(), shiftId, userId: officer.id, accuracyM: 5 };
  const recordedAt = new Date().toISOString();
  await theirs.post('/sync', { points: [{ ...point, ...offsetM(ORIGIN, northM, 0), recordedAt }] });
  return theirs;
}

async function fillDispatch(desk: Page, officer: RegExp) {
  await button(desk, 'Dispatch alarm').click();
  await button(desk, 'Property').click();
  await desk.getByLabel('Search', { exact: true }).fill('wareh');
  await radio(desk, /^Test Warehouse/).click();
  await radio(desk, 'Intrusion').click();
  await radio(desk, officer).click();
}

test('7. Alarm flow: a dispatch rings, Cleared needs an outcome, and all 5 times are recorded', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser('Test Officer');
  const { property } = await api.addSite({ checkpoints: 0, accessNotes: 'Key safe 4411' });
  const [desk, page] = await Promise.all([
    phoneOf(api.user),
    phoneOf(officer, { position: offsetM(property, 1200, 0) }),
  ]);
  await expect(shown(page, 'No open alarms.')).toBeVisible();
  const notifications = await watchNotifications(page);

  await fillDispatch(desk, /Test Officer/);
  await desk.getByLabel('Note', { exact: true }).fill('Zone 4');
  await expect(shown(desk, /Test Officer is off shift/)).toBeVisible();
  await button(desk, 'Dispatch').click();
  await expect.poll(notifications).toContain('Intrusion alarm: Test Warehouse');
  await expect(shown(desk, 'Received by the phone')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Alarms, 1 open' })).toBeVisible();

  await banner(page).click();
  await expect(banner(page)).toHaveCount(0);
  for (const text of ['Zone 4', 'Key safe 4411', '1.2 km away']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await button(page, 'Start shift and acknowledge').click();
  await button(page, 'En route').dblclick();
  await expect(button(page, 'On scene')).toBeEnabled();
  await moveTo(page, offsetM(property, 500, 0));
  await button(page, 'On scene').click();
  await expect(shown(desk, /500 m from the property/)).toBeVisible();

  await button(page, 'Cleared').click();
  const narrative = page.getByLabel('Narrative', { exact: true }).filter({ visible: true });
  await narrative.fill('Rear door shut, no sign of entry.');
  await button(page, 'Clear and open report').click();
  await expect(shown(page, 'Choose an outcome.')).toBeVisible();
  expect((await api.all('alarm'))[0]!.status).toBe('on_scene');

  await button(page, 'Back').click();
  await button(page, 'Cleared').click();
  await expect(narrative).toHaveValue('Rear door shut, no sign of entry.');
  await page.reload();
  await expect(narrative).toHaveValue('Rear door shut, no sign of entry.');
  await radio(page, 'Police called').click();
  await page.getByLabel('Police reference', { exact: true }).fill('CAD 1234');
  await button(page, 'Clear and open report').click();
  await expect(page).toHaveURL(/Report\?/);
  await expect(narrative).toHaveValue('Rear door shut, no sign of entry.');
  await expect(shown(page, 'Police called')).toBeVisible();

  await expect(shown(desk, 'CAD 1234')).toBeVisible();
  const [alarm] = await api.all('alarm');
  expect(Object.keys(alarm!.statusTimes).sort()).toEqual([...ALARM_STATUSES].sort());
  expect(alarm!.timeline.find(({ type }) => type === 'on_scene')!.flags).toEqual([
    'far_from_property',
  ]);
});

test("Can't attend alerts the supervisor, who reassigns to the nearest officer", async ({
  api,
  phoneOf,
}) => {
  const first = await api.addUser('First Officer');
  await onShiftAt(api, await api.addUser('A Far Officer'), 4000);
  await onShiftAt(api, await api.addUser('Near Officer'), 300);
  const { property } = await api.addSite({ checkpoints: 0 });
  const alarm = await api.dispatchAlarm(property, first);
  const [desk, page] = await Promise.all([phoneOf(api.user), phoneOf(first)]);

  await card(page).click();
  await button(page, "Can't attend").click();
  await radio(page, 'Vehicle trouble').click();
  await button(page, 'Tell supervisor').click();

  await expect(banner(desk)).toContainText("Officer can't attend");
  await banner(desk).click();
  await expect(shown(desk, /Vehicle trouble/)).toBeVisible();
  await expect(shown(desk, /a locked phone cannot ring/)).toBeVisible();
  await button(desk, 'Reassign').click();
  const nearest = desk.getByRole('radiogroup', { name: 'Officer' }).getByRole('radio').first();
  await expect(nearest).toContainText(/Near Officer.*On shift.*Free.*300 m/);
  await nearest.click();
  await button(desk, 'Reassign the alarm').click();
  await button(desk, 'Open the new alarm').click();
  await expect(shown(desk, 'Sent, not received')).toBeVisible();
  await expect(shown(page, 'Stand down. Do not attend.')).toBeVisible();
  expect(await api.all('alarm')).toContainEqual(
    expect.objectContaining({ reassignedFrom: alarm.id, firstDispatchedAt: alarm.createdAt }),
  );
});

test('an unacknowledged alarm escalates, and its stand-down stays in sight until understood', async ({
  api,
  phoneOf,
  server,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0, accessNotes: 'Key safe 4411' });
  await api.dispatchAlarm(property, officer);
  await server.advanceClock(2 * MINUTE);
  const [desk, page] = await Promise.all([phoneOf(api.user), phoneOf(officer)]);
  await tab(page, 'Profile').click();
  await expect(banner(page)).toContainText('Tap to acknowledge');
  await button(page, 'Sync now').click();
  const toast = await page.getByTestId('toast').boundingBox();
  const { y, height } = (await banner(page).boundingBox())!;
  expect(toast!.y, 'a toast leaves the banner in sight').toBeGreaterThan(y + height);

  await expect(banner(desk)).toContainText('Not acknowledged');
  await banner(desk).click();
  await button(desk, "I'm dealing with it").click();
  await expect(shown(desk, 'Test Supervisor is dealing with it.')).toBeVisible();
  await button(desk, 'Stand down').click();
  await radio(desk, 'False alarm').click();
  await button(desk, 'Stand the officer down').click();
  await expect(shown(desk, 'Enter a reason.')).toBeVisible();
  await radio(desk, 'Cancelled by the keyholder').click();
  await button(desk, 'Back').click();
  await button(desk, 'Stay').click();
  await button(desk, 'Stand the officer down').click();

  await expect(banner(page)).toContainText('Stand down: Test Warehouse');
  await banner(page).click();
  await expect(shown(page, /by Test Supervisor: Cancelled by the keyholder/)).toBeVisible();
  await expect(page.getByText('Key safe 4411')).toHaveCount(0);
  await button(page, 'Understood').click();
  await button(page, 'Back').click();
  await expect(tab(page, 'Profile')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

test('words typed when a stand-down comes still reach the report', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const theirs = await onShiftAt(api, officer, 0);
  const { id } = await api.dispatchAlarm((await api.addSite()).property, officer);
  for (const status of ALARM_STATUSES.slice(1, 4))
    await theirs.post(`/alarms/${id}/status`, { status });
  const page = await phoneOf(officer);
  await banner(page).click();
  await button(page, 'Cleared').click();
  await radio(page, 'Secured').click();
  await page.getByLabel('Narrative', { exact: true }).fill('Window boarded up.');
  await api.post(`/alarms/${id}/stand-down`, { outcome: 'other', reason: 'Police attending' });
  await expect(shown(page, /stood this alarm down/)).toBeVisible();
  await button(page, 'Clear and open report').click();
  await expect.poll(() => api.all('report')).toMatchObject([{ narrative: 'Window boarded up.' }]);
});

test('a dispatch made offline shows as not sent, and withdrawn it rings nobody', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser('Test Officer');
  const { property } = await api.addSite({ checkpoints: 0 });
  const earlier = await api.dispatchAlarm(property, officer, { type: 'fire' });
  const desk = await phoneOf(api.user);
  await expect(card(desk)).toBeVisible();
  await desk.context().setOffline(true);

  await fillDispatch(desk, /Test Officer/);
  await expect(shown(desk, /already has an open alarm, with Test Officer/)).toBeVisible();
  await expect(shown(desk, /No connection: distances/)).toBeVisible();
  await button(desk, 'Dispatch').click();
  await expect(shown(desk, /The officer has not been told/)).toBeVisible();
  await button(desk, 'Withdraw').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(tab(desk, 'Home')).toBeVisible();

  await desk.context().setOffline(false);
  await expect(desk.getByRole('tab', { name: 'Alarms, 1 open' })).toBeVisible();
  await expect(shown(desk, /not sent/)).toBeHidden();
  const open = (await api.all('alarm')).filter(({ status }) => status !== 'cleared');
  expect(open.map(({ id }) => id)).toEqual([earlier.id]);
});
