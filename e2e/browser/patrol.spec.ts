import { randomUUID } from 'node:crypto';
import { DAY, HOUR, isAccurate, MINUTE, offsetM, toInstant, type LatLng } from '@patrol/core';
import type { Page } from '@playwright/test';
import { ORIGIN, type Api } from '../../testkit/api/api';
import { expect, moveTo, tab, test } from '../../testkit/browser/fixtures';
import { readTrack, TEST_DATA } from '../../testkit/recordedData';
import { routeAlong } from '../../testkit/trackRoute';
import { button } from '../../testkit/browser/locators';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
const confirmation = (page: Page) => page.getByRole('status', { name: 'Checked in' });
const patrolCard = (page: Page) => button(page, /^Test Warehouse/);

async function arrange(api: Api, site: Parameters<Api['addSite']>[0] = {}, onShift = true) {
  const officer = await api.addUser();
  const { property, checkpoints } = await api.addSite(site);
  const patrol = await api.assignPatrol(property, officer);
  if (onShift) await (await api.as(officer)).startShift();
  return { officer, property, checkpoints, patrol };
}

async function checkInAt(page: Page, stop: LatLng & { label: string; order: number }) {
  await moveTo(page, stop);
  await expect(shown(page, `In range of ${stop.order}. ${stop.label}`)).toBeVisible();
  await button(page, 'Check in').click();
  await expect(shown(page, `${stop.order}. ${stop.label} · Checked in`)).toBeVisible();
}

async function takePhoto(page: Page) {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Remove Photo 1')).toBeVisible();
}

test('2. Property setup: the run shows 3 pins in the set order, and looking starts nothing', async ({
  api,
  phoneOf,
}) => {
  const { officer } = await arrange(api, {
    accessNotes: 'Code <b>1234</b>',
    checkpoints: [
      { label: 'Yard', order: 3 },
      { label: 'Gate', order: 1, instruction: 'Rattle the chain.' },
      { label: 'Dock', order: 2 },
    ],
  });
  const page = await phoneOf(officer);
  await patrolCard(page).click();

  const pins = page.getByRole('group', { name: 'Patrol map' }).getByRole('button', { name: /^\d/ });
  await expect(pins).toHaveText(['1', '2', '3']);
  for (const [index, name] of ['1. Gate', '2. Dock', '3. Yard'].entries()) {
    await expect(pins.nth(index)).toHaveAccessibleName(name);
  }
  await expect(page.getByTestId('stop')).toContainText(['Gate', 'Dock', 'Yard']);
  await expect(page.getByTestId('next-checkpoint')).toContainText('Rattle the chain.');
  await expect(shown(page, 'Code <b>1234</b>')).toBeVisible();
  await expect(shown(page, 'All uploaded')).toBeVisible();
  expect(await api.all('assignment')).toMatchObject([{ status: 'assigned', startedAt: null }]);
});

test('3. No patrol without a shift: tapping one prompts to start the shift, then goes on', async ({
  api,
  phoneOf,
}) => {
  const { officer } = await arrange(api, {}, false);
  const page = await phoneOf(officer);
  const prompt = page.getByRole('dialog').filter({ hasText: 'Start your shift first' }).last();
  await patrolCard(page).click();
  await prompt.getByRole('button', { name: 'Cancel' }).click();
  await expect(button(page, 'Check in')).toBeHidden();
  expect(await api.all('shift')).toEqual([]);

  await patrolCard(page).click();
  await prompt.getByRole('button', { name: 'Start shift' }).click();
  await expect(button(page, 'Check in')).toBeVisible();
  await expect.poll(() => api.all('shift')).toMatchObject([{ status: 'active' }]);
});

test('4. Check-in range: disabled with the distance at 80 m, enabled at 10 m', async ({
  api,
  phoneOf,
}) => {
  const { officer, checkpoints } = await arrange(api);
  const [first, second] = checkpoints;
  const page = await phoneOf(officer, { position: { ...first!, accuracyM: 65 } });
  await patrolCard(page).click();
  await expect(shown(page, 'The position is not accurate to 50 m')).toBeVisible();
  await expect(button(page, 'Check in')).toBeDisabled();

  await moveTo(page, offsetM(first!, 0, 80));
  await expect(shown(page, 'You are 80 m from this checkpoint')).toBeVisible();
  await expect(page.getByTestId('next-checkpoint')).toContainText('west');
  await expect(button(page, /simulate/)).toBeHidden();
  await expect(button(page, 'Check in')).toBeDisabled();

  await page.getByTestId('stop').nth(1).click();
  await expect(page.getByTestId('next-checkpoint')).toContainText(second!.label);
  await expect(shown(page, 'You are 128 m from this checkpoint')).toBeVisible();

  await moveTo(page, offsetM(first!, 0, 10));
  await button(page, 'Check in').click();
  await expect
    .poll(() => api.all('scan'))
    .toMatchObject([{ checkpointId: first!.id, distanceM: 10, counted: true, flags: [] }]);
});

test('5. Patrol completion: a Draft report, and the supervisor sees scans, note and photo', async ({
  api,
  phoneOf,
}) => {
  const { officer, checkpoints, patrol } = await arrange(api);
  const [first, second, third] = checkpoints;
  const page = await phoneOf(officer);
  await patrolCard(page).click();
  await checkInAt(page, second!);

  await button(page, /^Add a note or photo/).click();
  const note = page.getByLabel('Note', { exact: true });
  await note.pressSequentially('Lamp out, 門 <ok>');
  await button(page, 'Back').click();
  await button(page, /^Add a note or photo/).click();
  await takePhoto(page);
  await page.reload();
  await expect(note).toHaveValue('Lamp out, 門 <ok>');
  // Going back after a reload may follow the browser's older history; a fresh start resumes the run.
  await page.goto('/');

  await checkInAt(page, first!);
  await checkInAt(page, third!);
  await button(page, 'Finish patrol').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await expect(patrolCard(page)).toContainText('Completed');
  await expect
    .poll(() => api.all('report'))
    .toMatchObject([{ type: 'patrol', status: 'draft', assignmentId: patrol.id }]);
  expect(await api.all('assignment')).toMatchObject([{ status: 'completed' }]);

  const desk = await phoneOf(api.user, { viewport: { width: 1280, height: 800 } });
  await button(desk, 'All patrols').click();
  await desk.getByRole('radio', { name: 'Completed 1' }).click();
  await patrolCard(desk).click();
  await expect(desk.getByRole('img', { name: /^Check-in at/ })).toHaveCount(3);
  await desk.getByRole('radio', { name: 'As walked' }).click();
  const walkedFirst = desk.getByTestId('checkpoint-record').first();
  await expect(walkedFirst).toContainText('Checkpoint 2');
  await expect(walkedFirst).toContainText('Lamp out, 門 <ok>');
  await expect(walkedFirst.locator('img')).toHaveJSProperty('complete', true);
  await expect(button(desk, 'Edit patrol')).toBeHidden();
});

test('a patrol is walked with no connection from the start of the shift, through a kill', async ({
  api,
  phoneOf,
}) => {
  const { officer, checkpoints } = await arrange(api, {}, false);
  const page = await phoneOf(officer);
  await expect(patrolCard(page)).toBeVisible();
  // A phone has its code installed, so only the server's routes are cut.
  const server = /\/(sync|photos|config|shifts|positions)\b/;
  await page.route(server, (route) => route.abort('internetdisconnected'));
  await patrolCard(page).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Start shift' }).click();
  await checkInAt(page, checkpoints[0]!);

  await page.goto('/');
  await expect(shown(page, '1 of 3 checked in')).toBeVisible();
  await expect(shown(page, /^Offline, \d saved on the phone/)).toBeVisible();
  await checkInAt(page, checkpoints[1]!);
  await checkInAt(page, checkpoints[2]!);
  await button(page, 'Finish patrol').click();
  await expect(patrolCard(page)).toContainText(/Completed.*Waiting to upload/);
  expect(await api.all('shift')).toEqual([]);

  await page.context().setOffline(true);
  await page.unroute(server);
  await page.context().setOffline(false);
  await expect.poll(() => api.all('report')).toHaveLength(1);
  expect(await api.all('scan')).toHaveLength(3);
  expect(await api.all('assignment')).toMatchObject([{ status: 'completed', flags: [] }]);
});

test('a double tap makes one scan where circles overlap, and does not finish the patrol', async ({
  api,
  phoneOf,
}) => {
  const { officer, checkpoints } = await arrange(api, {
    checkpoints: [ORIGIN, offsetM(ORIGIN, 10, 0)],
  });
  const page = await phoneOf(officer);
  await patrolCard(page).click();

  for (const [index, stop] of checkpoints.entries()) {
    await expect(shown(page, `In range of ${stop.order}.`)).toBeVisible();
    // Two taps at once, and a third just as the first is confirmed.
    await button(page, 'Check in').evaluate(async (element: HTMLElement) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const tap = () =>
        (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
      tap();
      tap();
      while (!document.querySelector('[aria-label="Checked in"]')) {
        await new Promise(requestAnimationFrame);
      }
      tap();
    });
    await expect(confirmation(page)).toBeHidden();
    await expect(shown(page, `${index + 1} of 2 checked in`)).toBeVisible();
  }
  await expect(button(page, 'Finish patrol')).toBeEnabled();
  await expect(shown(page, 'All uploaded')).toBeVisible();
  expect(await api.all('scan')).toHaveLength(2);
  expect(await api.all('assignment')).toMatchObject([{ completedAt: null }]);
});

test('a locked gate is recorded with a photo, and finishing early needs a reason', async ({
  api,
  phoneOf,
}) => {
  const { officer, checkpoints } = await arrange(api);
  const page = await phoneOf(officer);
  await patrolCard(page).click();
  await checkInAt(page, checkpoints[0]!);

  await button(page, "Can't check in here").click();
  await button(page, 'Record reason').click();
  await expect(shown(page, 'Choose or type a reason.')).toBeVisible();
  await page.getByLabel('Reason', { exact: true }).fill('New padlock');
  await page.getByRole('radio', { name: 'Gate or door locked' }).click();
  await takePhoto(page);
  await button(page, 'Back').click();
  await button(page, "Can't check in here").click();
  await expect(button(page, 'Remove Photo 1')).toBeVisible();
  await button(page, 'Record reason').click();
  await expect(page.getByTestId('next-checkpoint')).toContainText('Checkpoint 3');

  await button(page, 'Finish patrol').click();
  await button(page, 'Finish early').click();
  await expect(shown(page, 'Say why you are finishing early.')).toBeVisible();
  await page.getByRole('radio', { name: 'No access' }).click();
  await button(page, 'Finish early').click();
  await expect(patrolCard(page)).toContainText('Ended early, 1 of 3');
  await expect.poll(() => api.all('photo')).toHaveLength(1);

  const desk = await phoneOf(api.user);
  await button(desk, 'All patrols').click();
  await desk.getByRole('radio', { name: 'Ended early 1' }).click();
  await patrolCard(desk).click();
  await expect(shown(desk, 'No access')).toBeVisible();
  const rows = desk.getByTestId('checkpoint-record');
  await expect(rows).toContainText([
    'Checked in',
    'Gate or door locked. New padlock',
    'No check-in',
  ]);
  await expect(rows.nth(1).locator('img')).toBeAttached();
});

test("the board sorts a day's patrols by status, and keeps a former officer's walk", async ({
  api,
  phoneOf,
}) => {
  const { officer, property, checkpoints, patrol } = await arrange(api);
  const at = (ms: number) => toInstant(Date.now() + ms);
  await api.assignPatrol(property, officer, {
    dueFrom: at(-72 * HOUR),
    dueTo: at(-72 * HOUR + MINUTE),
  });
  await api.patch(`/assignments/${patrol.id}`, { officerId: (await api.addUser('Relief')).id });
  const { id: checkpointId, lat, lng } = checkpoints[0]!;
  const scan = { assignmentId: patrol.id, checkpointId, lat, lng, scannedAt: at(-MINUTE) };
  await (await api.as(officer)).save('scan', scan);

  const desk = await phoneOf(api.user);
  await expect(shown(desk, 'No patrols assigned today.')).toBeVisible();
  await button(desk, 'All patrols').click();
  await desk.getByRole('radio', { name: 'Due 1' }).click();
  await patrolCard(desk).filter({ hasText: 'Relief' }).click();
  await expect(shown(desk, 'Walked by a former officer')).toBeVisible();
  await expect(desk.getByRole('img', { name: /^Check-in at Checkpoint 1/ })).toHaveCount(1);
  await expect(button(desk, 'Edit patrol')).toBeVisible();

  await button(desk, 'Back').click();
  for (let days = 0; days < 3; days += 1) await button(desk, 'Previous day').click();
  await desk.getByRole('radio', { name: 'Missed 1' }).click();
  await expect(patrolCard(desk)).toContainText('Missed');
});

test("after midnight a supervisor's Home still counts the evening's missed patrol", async ({
  api,
  phoneOf,
  server,
}) => {
  await server.advanceClock(DAY - (Date.now() % DAY) + HOUR);
  const at = (ms: number) => toInstant(server.deps.now() + ms);
  const window = { dueFrom: at(-3 * HOUR), dueTo: at(-2 * HOUR) };
  await api.assignPatrol((await api.addSite()).property, await api.addUser(), window);
  await server.advanceClock(0);

  const desk = await phoneOf(api.user);
  await button(desk, 'Patrols missed: 1').click();
  await expect(patrolCard(desk)).toContainText(/Yesterday.*Missed/);
});

test("a patrol's track is drawn beside its scans, with a silence left as a gap", async ({
  api,
  phoneOf,
}) => {
  const { officer, patrol } = await arrange(api, {}, false);
  const theirs = await api.as(officer);
  const { id: shiftId } = await theirs.startShift();
  const minutesAgo = (minutes: number) => toInstant(Date.now() - minutes * MINUTE);
  await theirs.save('assignment', { id: patrol.id, shiftId, startedAt: minutesAgo(30) });
  const points = [29, 28.5, 10, 9.5].map((minutes, index) => ({
    ...{ id: randomUUID(), shiftId, userId: officer.id, accuracyM: 5 },
    ...offsetM(ORIGIN, index * 40, 0),
    recordedAt: minutesAgo(minutes),
  }));
  await theirs.post('/sync', { points });

  const desk = await phoneOf(api.user);
  await button(desk, 'All patrols').click();
  await patrolCard(desk).click();
  await expect(shown(desk, 'with 1 gap left open')).toBeVisible();
  await expect(desk.locator('.site-map-trail')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
});

test('a recorded walk with poor fixes checks in along its route and never 80 m off it', async ({
  api,
  phoneOf,
}) => {
  test.skip(!TEST_DATA, 'PATROL_TEST_DATA is not set');
  const track = readTrack('walk-android-campus-mixed.csv');
  const { officer, checkpoints } = await arrange(api, { checkpoints: routeAlong(track, 4) });
  const place = ({ lat, lng, accuracyM }: (typeof track)[0]) => ({
    ...{ lat, lng },
    accuracyM: accuracyM!,
  });
  const page = await phoneOf(officer, { position: place(track[0]!) });
  await patrolCard(page).click();
  await expect(button(page, 'Check in')).toBeVisible();

  // In one step, since the next fix can arrive between looking and tapping.
  const tapIfEnabled = (element: HTMLElement) =>
    element.ariaDisabled !== 'true' && (element.click(), true);
  let scanned = 0;
  for (const fix of track) {
    await moveTo(page, place(fix));
    if (isAccurate(fix.accuracyM)) {
      await expect(shown(page, `Good, ±${Math.round(fix.accuracyM!)} m`)).toBeAttached();
    }
    while (await button(page, 'Check in').evaluate(tapIfEnabled)) {
      scanned += 1;
      await expect(shown(page, `${scanned} of 5 checked in`)).toBeVisible();
      await expect(page.locator('[aria-label="Check in"][aria-busy="false"]')).toBeVisible();
    }
  }
  await expect.poll(() => api.all('scan')).toHaveLength(4);
  const scans = await api.all('scan');
  expect(scans.map(({ checkpointId }) => checkpointId)).not.toContain(checkpoints[4]!.id);
  expect(scans.every((scan) => scan.counted && scan.accuracyM! <= 50)).toBe(true);
});
