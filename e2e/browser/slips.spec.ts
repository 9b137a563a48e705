import { DAY, HOUR, offsetM, toInstant } from '@patrol/core';
import type { Locator } from '@playwright/test';
import { ORIGIN } from '../../testkit/api/api';
import { expect, moveTo, signIn, tab, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';
import { chip, field, newReport, shown, takePhoto } from '../../testkit/browser/reportSteps';

/** Taps a button, and the same spot again as soon as the button named `uncovered` lies there. */
const doubleTap = (target: Locator, uncovered: string) =>
  target.evaluate(async (element, label) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const spot = { clientX: x + width / 2, clientY: y + height / 2 };
    const tap = () =>
      document
        .elementFromPoint(spot.clientX, spot.clientY)!
        .dispatchEvent(new MouseEvent('click', { ...spot, bubbles: true }));
    // However slow the machine, the second tap counts as a quick one.
    const wait = window.setTimeout;
    const held: (() => void)[] = [];
    Object.assign(window, {
      setTimeout: (run: () => void, ms = 0) => (ms === 700 ? -held.push(run) : wait(run, ms)),
    });
    tap();
    const ready = `[aria-label="${label}"][aria-busy="false"]:not([aria-disabled="true"])`;
    while (!document.querySelector(ready)?.checkVisibility())
      await new Promise(requestAnimationFrame);
    tap();
    window.setTimeout = wait;
    held.forEach((run) => run());
  }, uncovered);

test('on a patrol, no slip of the thumb loses or makes a record', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: [ORIGIN, offsetM(ORIGIN, 10, 0)] });
  const from = Date.now() + HOUR;
  await api.assignPatrol(property, officer, {
    dueFrom: toInstant(from),
    dueTo: toInstant(from + HOUR),
  });
  await (await api.as(officer)).startShift();
  const page = await phoneOf(officer);
  await button(page, /^Test Warehouse/).click();

  await test.step('"Start early?" checks in from the fix of the answer', async () => {
    await button(page, 'Check in').click();
    await moveTo(page, { ...ORIGIN, accuracyM: 7 });
    await expect(page.getByText('Good, ±7 m')).toBeAttached();
    await answerDialog(page, 'Start early');
    await expect.poll(() => api.all('scan')).toMatchObject([{ accuracyM: 7 }]);
  });

  await test.step('a long note is kept, and a double tap on Done does not check in', async () => {
    const note = 'word '.repeat(420).trim();
    await button(page, /^Add a note or photo/).click();
    await field(page, 'Note').fill(note);
    await expect(shown(page, /^All of it is saved/)).toBeVisible();
    await doubleTap(button(page, 'Done'), 'Check in');
    await button(page, /^Add a note or photo/).click();
    await expect(field(page, 'Note')).toHaveValue(note);
    await button(page, 'Back').click();
    await expect(shown(page, '1 of 2 checked in')).toBeVisible();
  });

  await test.step('an incident names the checkpoint just scanned, and an empty one goes', async () => {
    await button(page, 'Report an incident').click();
    await expect(field(page, 'Narrative')).toBeVisible();
    await expect(shown(page, /^Checkpoint 1$/)).toBeVisible();
    await expect.poll(() => api.all('report')).toHaveLength(1);
    await button(page, 'Back').click();
    await expect.poll(() => api.all('report')).toEqual([]);
  });

  await test.step('a reason is kept on Back, can be added to, and is recorded by Finish', async () => {
    await button(page, "Can't check in here").click();
    await field(page, 'Reason').fill('New padlock');
    await button(page, 'Back').click();
    await expect(button(page, 'Open reason')).toBeInViewport({ ratio: 1 });
    await button(page, 'Open reason').click();
    await button(page, 'Record reason').click();
    await page.getByTestId('stop').nth(1).click();
    await button(page, 'Add to the reason').click();
    await field(page, 'More to tell').pressSequentially('Keyholder rung');
    await expect(field(page, 'More to tell')).toBeFocused();
    await takePhoto(page);
    await button(page, 'Back').click();
    await button(page, 'Finish patrol').click();
    await answerDialog(page, 'Finish early');
    await expect
      .poll(() => api.all('assignment'))
      .toMatchObject([{ skips: [{ reason: 'New padlock' }, { reason: 'Keyholder rung' }] }]);
    await expect.poll(() => api.all('photo')).toHaveLength(1);
  });

  await test.step('a photo that did not load can be tried again', async () => {
    const desk = await phoneOf(api.user);
    await desk.route('**/photos/*', (route) => route.abort());
    await button(desk, 'All patrols').click();
    await button(desk, /^Test Warehouse/).click();
    await expect(button(desk, 'Photo 1, Try again')).toBeVisible();
    await desk.unroute('**/photos/*');
    await button(desk, 'Photo 1, Try again').click();
    await expect(button(desk, 'Photo 1').locator('img')).toBeAttached();
  });
});

test('a double tap on Start now does not finish, and a hidden field that is too long shows', async ({
  api,
  phoneOf,
}) => {
  await api.addSite();
  const page = await phoneOf(await api.addUser());
  await newReport(page, 'Lock-up');
  await doubleTap(button(page, 'Start now'), 'Finish now');
  await chip(page, 'Result', 'Partly done').click();
  await field(page, 'Reason').fill('x'.repeat(2100));
  await chip(page, 'Result', 'Done').click();
  await button(page, 'Finish now').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Use at most 2000 characters.')).toBeVisible();
});

test('a new report that is left empty goes, and one with a word in it stays', async ({
  api,
  phoneOf,
}) => {
  await api.addSite();
  const page = await phoneOf(await api.addUser());
  await newReport(page, 'Lock-up');
  await expect.poll(() => api.all('report')).toHaveLength(1);
  await button(page, 'Back').click();
  await expect.poll(() => api.all('report')).toEqual([]);
  await newReport(page, 'Incident');
  await field(page, 'Narrative').fill('Fence');
  await button(page, 'Back').click();
  await expect(page.getByTestId('report-card')).toContainText('Fence');
});

test('a service that two phones started with no signal says so on both', async ({
  api,
  phoneOf,
}) => {
  await api.addSite();
  const officer = await api.addUser();
  const pages = [await phoneOf(officer), await phoneOf(officer)];
  for (const page of pages) {
    await newReport(page, 'Lock-up');
    await page.context().setOffline(true);
    await button(page, 'Start now').click();
    await expect(button(page, 'Finish now')).toBeVisible();
  }
  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) await expect(button(page, 'Open the other')).toBeVisible();
});

test('a list whose records are still on their way does not read as empty', async ({
  api,
  newPhone,
}) => {
  await api.addSite();
  const page = await newPhone();
  await page.route('**/sync*', (route) => route.abort());
  await signIn(page, api.user);
  for (const name of ['Alarms', 'Reports'] as const) {
    await tab(page, name).click();
    await expect(shown(page, 'Not everything has arrived yet').first()).toBeVisible();
    await expect(page.getByText(/^No (open alarms|reports yet)/)).toHaveCount(0);
  }
  await page.unroute('**/sync*');
  await page.reload();
  await expect(shown(page, 'No reports yet, tap New report.')).toBeVisible();
});

test("after midnight an overdue patrol stays on its officer's Home, and counts as running once begun", async ({
  api,
  phoneOf,
  server,
}) => {
  await server.advanceClock(DAY - (Date.now() % DAY) + HOUR);
  const at = (ms: number) => toInstant(server.deps.now() + ms);
  const officer = await api.addUser();
  const { property } = await api.addSite();
  await api.assignPatrol(property, officer, { dueFrom: at(-3 * HOUR), dueTo: at(-2 * HOUR) });
  const page = await phoneOf(officer);
  await button(page, /^Test Warehouse.*Yesterday.*Missed/).click();
  await answerDialog(page, 'Start shift');
  await button(page, 'Start patrol').click();

  const desk = await phoneOf(api.user);
  await expect(button(desk, 'Patrols missed: 0')).toBeVisible();
  await button(desk, 'Patrols running: 1, 1 late').click();
  await expect(button(desk, /^Test Warehouse/)).toContainText('Running late, 0 of 3');
});
