import { HOUR, MINUTE, offsetM, toInstant } from '@patrol/core';
import type { Locator, Page } from '@playwright/test';
import { ORIGIN, type Api } from '../../testkit/api/api';
import { expect, moveTo, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';

test.use({ serverOptions: { timeZone: 'UTC' } });

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

/** A nightly beat that began an hour ago, and a way to put sites on it. */
async function addBeat(api: Api) {
  const officer = await api.addUser();
  const start = Date.now() - HOUR;
  const time = (afterMs: number) => toInstant(start + afterMs).slice(11, 16);
  const officerIds = Array(7).fill(officer.id);
  const beat: { id: string } = await api.post('/beats', {
    name: 'North',
    startsAt: time(0),
    officerIds,
  });
  async function addStop(name: string, work = 'patrol', opensAfterMs = 0) {
    const checkpoints = [0, 1, 2].map((step) => offsetM(ORIGIN, 10 * step, 0));
    const site = await api.addSite({ name, accessNotes: 'Gate code 4711', checkpoints });
    await api.post('/schedules', {
      ...{ propertyId: site.property.id, beatId: beat.id, work, weekdays: [1, 2, 3, 4, 5, 6, 7] },
      ...{ from: time(opensAfterMs), to: time(8 * HOUR), firstDate: toInstant(start).slice(0, 10) },
    });
  }
  return { officer, addStop };
}

/** The app rests after a tap and after a check-in, against double taps. A night cannot wait for that. */
function skipRests() {
  const wait = window.setTimeout;
  const hasty = (run: () => void, ms?: number) => wait(run, ms === 700 || ms === 1200 ? 0 : ms);
  Object.assign(window, { setTimeout: hasty });
}

test('a routine patrol takes 5 taps, and a night of 24 with no signal 125', async ({
  api,
  phoneOf,
}) => {
  test.setTimeout(4 * MINUTE);
  const { officer, addStop } = await addBeat(api);
  for (let site = 1; site <= 24; site++) await addStop(`Site ${site}`);
  const page = await phoneOf(officer);
  await expect(shown(page, '0 of 24 done')).toBeVisible();
  await expect(shown(page, 'Coming week')).toBeVisible();
  await page.context().setOffline(true);
  await page.evaluate(skipRests);

  let taps = 0;
  const tap = (target: Locator) => (taps++, target.click());
  await tap(button(page, 'Start shift'));
  for (let site = 1; site <= 24; site++) {
    const before = taps;
    await tap(button(page, `Next: Patrol at Site ${site}`));
    await moveTo(page, offsetM(ORIGIN, site % 2, 0));
    for (const scanned of [1, 2, 3]) {
      await tap(button(page, 'Check in'));
      await expect(shown(page, `${scanned} of 3 checked in`)).toBeVisible();
    }
    await tap(button(page, 'Finish patrol'));
    await expect(shown(page, `${site} of 24 done`)).toBeVisible();
    expect(taps - before).toBeLessThanOrEqual(5);
  }
  const dialog = page.getByRole('dialog');
  await tap(button(page, 'Submit 24 routine reports'));
  await expect(dialog.getByText(/^Site \d+$/)).toHaveCount(24);
  await tap(dialog.getByRole('button', { name: 'Submit' }));
  await expect(dialog).toBeHidden();
  await tap(button(page, 'End shift'));
  await tap(dialog.getByRole('button', { name: 'End shift' }));
  await expect(button(page, 'Start shift')).toBeVisible();
  expect(taps).toBeLessThanOrEqual(125);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await api.all('report')).filter((r) => r.status === 'submitted').length)
    .toBe(24);
  expect((await api.all('assignment')).filter((v) => v.status === 'completed')).toHaveLength(24);
});

test('a lock-up, an unplanned patrol, the coming week, and leaving with a visit to come', async ({
  api,
  phoneOf,
}) => {
  const { officer, addStop } = await addBeat(api);
  await addStop('Harbour Offices', 'lock_up');
  await addStop('Riverside School', 'unlock', 7 * HOUR);
  const page = await phoneOf(officer);
  await button(page, 'Coming week').click();
  await button(page, /North · 2 visits/)
    .last()
    .click();
  await expect(shown(page, /^Unlock · \d\d:\d\d/)).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);

  await button(page, 'Start shift').click();
  await expect(shown(page, /m away · .* left/)).toBeVisible();
  await button(page, 'Next: Lock-up at Harbour Offices').click();
  await expect(shown(page, 'Gate code 4711')).toBeVisible();
  await button(page, 'Start now').click();
  await button(page, 'Finish now').click();
  await expect(shown(page, 'Gate code 4711')).toBeVisible();
  await page.getByRole('radio', { name: 'Done', exact: true }).click();
  await button(page, 'Back').click();
  await expect(shown(page, '1 of 2 done')).toBeVisible();
  await expect(button(page, /^Unlock from \d\d:\d\d at Riverside School$/)).toBeDisabled();

  await button(page, 'Unplanned patrol').click();
  await button(page, /^Riverside School/).click();
  await answerDialog(page, 'Start patrol');
  await button(page, 'Check in').click();
  await button(page, 'Finish patrol').click();
  await page.getByRole('dialog').getByLabel('Reason').last().fill('Only the gate');
  await answerDialog(page, 'Finish early');
  await expect(shown(page, /^Unplanned patrol · /)).toBeVisible();
  await expect(shown(page, '1 of 2 done')).toBeVisible();

  await button(page, 'End shift').click();
  await expect(page.getByRole('dialog')).toContainText('1 visit of your beat left');
  await expect(page.getByRole('dialog')).toContainText('Unlock at Riverside School');
  await answerDialog(page, 'End shift');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await api.all('assignment')).filter(({ completedAt }) => completedAt))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ work: 'lock_up', status: 'completed' }),
        expect.objectContaining({ unplanned: true, finishReason: 'Only the gate' }),
      ]),
    );
});
