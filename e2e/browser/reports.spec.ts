import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { DAY, MINUTE, toInstant } from '@patrol/core';
import { completeService } from '../../core/test/serviceSamples';
import { expect, tab, test } from '../../testkit/browser/fixtures';
import { pdfText } from '../../testkit/pdfText';
import {
  cards,
  chip,
  cutLink,
  field,
  newReport,
  saved,
  shown,
  takePhoto,
} from '../../testkit/browser/reportSteps';
import { answerDialog, button } from '../../testkit/browser/locators';

test('8. Offline report: with 2 photos it counts as 1 pending, and reaches the supervisor', async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ checkpoints: 0 });
  const page = await phoneOf(await api.addUser());
  const pending = page.getByTestId('pending-reports');
  await expect(pending).toHaveText('0');
  await tab(page, 'Reports').click();
  await expect(shown(page, 'No reports yet, tap New report.')).toBeVisible();

  await page.context().setOffline(true);
  await newReport(page, 'Incident');
  await field(page, 'Narrative').fill('The fence was cut.');
  await takePhoto(page);
  await takePhoto(page);
  await button(page, 'Submit').click();
  await answerDialog(page, 'Submit');
  await expect(cards(page)).toContainText(/Submitted.*Waiting to upload/);
  await tab(page, 'Home').click();
  await expect(pending).toHaveText('1');
  expect(await api.all('report')).toEqual([]);

  // The report arrives before its photos, and is not called uploaded until they have too.
  let releasePhotos = () => {};
  const held = new Promise<void>((resolve) => (releasePhotos = resolve));
  await page.route('**/photos', (route) => held.then(() => route.continue()));
  await page.context().setOffline(false);
  await tab(page, 'Reports').click();
  await expect(cards(page)).toContainText(/No\. 1.*Waiting to upload/);
  releasePhotos();
  await expect(cards(page)).toContainText('Uploaded');
  await tab(page, 'Home').click();
  await expect(pending).toHaveText('0');
  expect(await api.all('photo')).toHaveLength(2);

  const desk = await phoneOf(api.user);
  await tab(desk, 'Reports').click();
  await desk.getByRole('button', { name: 'Report review' }).click();
  await cards(desk).click();
  await expect(shown(desk, 'The fence was cut.')).toBeVisible();
  await button(desk, 'Photo 2').click();
  await expect(desk.getByRole('dialog').getByText(/^Taken /)).toBeVisible();
});

test('9. Review: a returned report shows the comment, is edited and resubmitted', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0 });
  await (await api.as(officer)).addReport(property, { status: 'submitted' });
  const desk = await phoneOf(api.user, { timezoneId: 'Europe/Berlin' });
  await desk.goto('/ReviewQueue');
  await cards(desk).click();
  await button(desk, 'Return').click();
  await answerDialog(desk, 'Return');
  await expect(shown(desk, 'Say what needs changing.')).toBeVisible();
  await field(desk, 'Comment').fill('Which gate was it?');
  await answerDialog(desk, 'Return');

  const page = await phoneOf(officer);
  await page.getByRole('button', { name: '1 report returned to you' }).click();
  await expect(cards(page)).toContainText(/Which gate was it\?.*Returned/);
  await cards(page).click();
  await expect(page.getByRole('alert').getByText('Which gate was it?')).toBeVisible();
  await expect(button(page, 'Delete draft')).toBeHidden();
  await field(page, 'Narrative').fill('The north gate stood open.');
  await button(page, 'Resubmit').click();
  await answerDialog(page, 'Submit');

  await cards(desk).filter({ hasText: 'The north gate' }).filter({ hasText: 'Submitted' }).click();
  await button(desk, 'Approve').click();
  await answerDialog(desk, 'Approve');
  await expect(cards(page)).toContainText('Approved');

  await cards(desk).click();
  const download = desk.waitForEvent('download');
  await button(desk, 'Share PDF').click();
  expect((await download).suggestedFilename()).toBe('report-1.pdf');
  const pdf = await pdfText(await readFile(await (await download).path()));
  expect(pdf).toContain('The north gate stood open.');
  expect(pdf).toContain(`in the ${(await api.all('report'))[0]!.timeZone} time zone`);
  await expect(shown(desk, /^Times here are this device's/)).toBeVisible();

  await button(desk, 'Versions and decisions').click();
  await expect(shown(desk, /^Version \d \w+$/)).toHaveText([
    'Version 1 submitted',
    'Version 1 returned',
    'Version 2 submitted',
    'Version 2 approved',
  ]);
  await desk.getByRole('button', { name: 'Version 1 submitted' }).click();
  await expect(shown(desk, 'The rear gate stood open.')).toBeVisible();
});

test('10. Delete rules: a Draft can be deleted, a Submitted report has no such option', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0 });
  const theirs = await api.as(officer);
  await theirs.addReport(property, { narrative: 'Begun by mistake.' });
  const submitted = await theirs.addReport(property, { status: 'submitted' });
  const page = await phoneOf(officer);
  await page.getByRole('button', { name: '1 unsubmitted draft' }).click();

  await cards(page).filter({ hasText: 'Draft' }).click();
  await button(page, 'Delete draft').click();
  await answerDialog(page, 'Delete');
  await expect(cards(page)).toHaveCount(1);
  await expect.poll(() => api.all('report')).toEqual([submitted]);

  await cards(page).click();
  await expect(button(page, 'Share PDF')).toBeVisible();
  await expect(page.getByRole('button', { name: /delete/i })).toBeHidden();
  await expect(field(page, 'Narrative')).toBeHidden();
});

test('a narrative survives a kill, stays text, and is kept whole when it is too long', async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ checkpoints: 0 });
  const page = await phoneOf(await api.addUser());
  const narrative = field(page, 'Narrative');
  await newReport(page, 'Patrol note');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Describe what happened.')).toBeVisible();

  const text = '<b>Gate</b> <img src=x onerror=alert(1)> & "lock" 🔒 Ворота';
  await narrative.pressSequentially(text);
  await expect(narrative).toHaveValue(text);
  await saved(page);
  await page.reload();
  await expect(narrative).toHaveValue(text);

  const long = `🔒${'x'.repeat(5000)}`;
  await narrative.fill(long);
  await expect(shown(page, 'Use at most 5000 characters. Shorten it by 1.')).toBeVisible();
  await button(page, 'Submit').click();
  await saved(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(narrative).toHaveValue(long);
  await expect(shown(page, '5001/5000')).toBeVisible();

  await narrative.fill(text);
  await button(page, 'Submit').click();
  await answerDialog(page, 'Submit');
  await tab(page, 'Reports').click();
  await cards(page).click();
  await expect(shown(page, text)).toHaveText(text);
  await expect.poll(() => api.all('report')).toMatchObject([{ narrative: text, number: 1 }]);
});

test('the tenth photo is the last, and the editor says so', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0 });
  const photoIds = Array.from({ length: 9 }, () => randomUUID());
  const { id } = await (await api.as(officer)).addReport(property, { photoIds });
  const page = await phoneOf(officer);
  await page.goto(`/Report?id=${id}`);
  await takePhoto(page);
  await expect(shown(page, 'At most 10 photos. Remove one to add another.')).toBeVisible();
  await expect(button(page, 'Add photo')).toBeDisabled();

  await button(page, 'Remove Photo 1').click();
  await answerDialog(page, 'Remove');
  await expect(button(page, 'Add photo')).toBeEnabled();
});

test('a pull updates an open editor, and a conflict shows both texts and keeps both', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0 });
  const otherDevice = await api.as(officer);
  const { id } = await otherDevice.addReport(property);
  const page = await phoneOf(officer);
  await page.goto(`/Report?id=${id}`);
  await expect(field(page, 'Narrative')).toHaveValue('The rear gate stood open.');
  await otherDevice.save('report', { id, narrative: 'Written at the desk.' });
  await expect(field(page, 'Narrative')).toHaveValue('Written at the desk.');

  const restoreLink = await cutLink(page);
  await field(page, 'Narrative').fill('Written in the yard.');
  await saved(page);
  await otherDevice.save('report', { id, status: 'submitted' });
  await api.post(`/reports/${id}/review`, { status: 'approved' });
  await restoreLink();

  await expect(page.getByTestId('Your text')).toHaveText(
    /^Written in the yard\.\s*Status\s*Draft$/,
  );
  await expect(page.getByTestId('On the server')).toHaveText(
    /^Written at the desk\.\s*Status\s*Approved$/,
  );
  await expect(button(page, 'Replace it with mine')).toBeHidden();
  await button(page, 'Make mine a new draft').click();
  await expect(field(page, 'Narrative')).toHaveValue('Written in the yard.');
  await expect
    .poll(() => api.all('report'))
    .toMatchObject([
      { id, status: 'approved', narrative: 'Written at the desk.' },
      { status: 'draft', narrative: 'Written in the yard.' },
    ]);
});

test('the queue puts unreviewed reports first, filters, and fetches old ones on demand', async ({
  api,
  phoneOf,
  server,
}) => {
  const { client, property } = await api.addSite({ checkpoints: 0 });
  const depot = await api.addProperty(client, { name: 'Test Depot' });
  const theirs = await api.as(await api.addUser());
  const submit = (narrative: string) =>
    theirs.addReport(property, { narrative, status: 'submitted' });
  const settled = await submit('Old and approved.');
  await api.post(`/reports/${settled.id}/review`, { status: 'approved' });
  await submit('Old and unread.');
  const occurredAt = toInstant(Date.now() + 20 * DAY);
  await server.advanceClock(20 * DAY);
  await theirs.addReport(depot, { type: 'patrol', narrative: 'A recent note.', occurredAt });
  await server.advanceClock(20 * DAY);

  const desk = await phoneOf(api.user);
  await tab(desk, 'Reports').click();
  await desk.getByRole('button', { name: 'Report review' }).click();
  await expect(cards(desk)).toHaveText([/Old and unread/, /A recent note/]);
  await chip(desk, 'Type', 'Patrol').click();
  await expect(cards(desk)).toHaveText([/A recent note/]);
  await chip(desk, 'Type', 'Any type').click();
  await chip(desk, 'Status', 'Draft').click();
  await expect(cards(desk)).toHaveText([/A recent note/]);
  await chip(desk, 'Status', 'Any status').click();
  await button(desk, 'Property').click();
  await desk.getByRole('radio', { name: 'Test Warehouse' }).click();
  await expect(cards(desk)).toHaveText([/Old and unread/]);

  await button(desk, 'Show older than 35 days').click();
  await expect(cards(desk)).toHaveText([/Old and unread/, /Old and approved/]);
  await cards(desk).last().click();
  await expect(shown(desk, 'Approved by')).toBeVisible();
  await button(desk, 'Back').click();
  await cards(desk).first().click();
  await button(desk, 'Approve').click();
  await answerDialog(desk, 'Approve');
  await expect(shown(desk, '0 awaiting review')).toBeVisible();
});

test('a submission that the server refuses says why, and can be sent again', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0 });
  await (await api.as(officer)).addReport(property);
  const page = await phoneOf(officer);
  // The form and the server share their rules, so the refusal needs a request that differs.
  await page.route('**/sync', (route) => {
    const { 'content-encoding': gzipped, ...headers } = route.request().headers();
    const body = route.request().postDataBuffer();
    if (!body) return route.continue();
    const json = (gzipped ? gunzipSync(body) : body).toString();
    return route.continue({ headers, postData: json.replace('The rear gate stood open.', '') });
  });
  await tab(page, 'Reports').click();
  await cards(page).click();
  await button(page, 'Submit').click();
  await answerDialog(page, 'Submit');
  await cards(page)
    .filter({ hasText: /Draft.*Refused/ })
    .click();
  await expect(page.getByRole('alert').filter({ hasText: 'refused this report' })).toContainText(
    'Describe what happened.',
  );

  await page.unroute('**/sync');
  await button(page, 'Try again').click();
  await expect.poll(() => api.all('report')).toMatchObject([{ status: 'submitted' }]);
});

test("offline, an alarm's report shows its record, and the service it broke into notes it", async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0 });
  const theirs = await api.as(officer);
  await theirs.startShift();
  const service = { ...completeService('unlock', Date.now() - 20 * MINUTE, property), end: null };
  await theirs.addReport(property, { type: 'service', service });
  const { id } = await api.dispatchAlarm(property, officer);
  const clearing = {
    outcome: 'police_called',
    narrative: 'Door forced.',
    policeReference: 'CAD 42',
  };
  for (const status of ['acknowledged', 'en_route', 'on_scene', 'cleared']) {
    await theirs.post(`/alarms/${id}/status`, { status, ...(status === 'cleared' && clearing) });
  }

  const page = await phoneOf(officer);
  await page.getByRole('button', { name: '2 unsubmitted drafts' }).click();
  await page.context().setOffline(true);
  await cards(page).filter({ hasText: 'Alarm report' }).click();
  await expect(field(page, 'Narrative')).toHaveValue('Door forced.');
  for (const text of ['Police called', 'CAD 42', 'On scene']) {
    await expect(shown(page, text).first()).toBeVisible();
  }
  await button(page, 'Back').click();
  await cards(page).filter({ hasText: 'Unlock' }).click();
  await expect(shown(page, 'Called to an alarm')).toBeVisible();
});
