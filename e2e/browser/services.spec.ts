import {
  describeAnswer,
  findServiceKind,
  HOUR,
  offsetM,
  SERVICE_KINDS,
  shownQuestions,
  toInstant,
  type ServiceDetails,
  type ServiceKind,
} from '@patrol/core';
import type { Locator, Page } from '@playwright/test';
import { completeService } from '../../core/test/serviceSamples';
import { ORIGIN } from '../../testkit/api/api';
import { expect, tab, test } from '../../testkit/browser/fixtures';
import { pdfText } from '../../testkit/pdfText';
import {
  cards,
  chip,
  cutLink,
  field,
  newReport,
  shown,
  takePhoto,
} from '../../testkit/browser/reportSteps';
import { answerDialog, button } from '../../testkit/browser/locators';

test('a routine lock-up takes 10 taps from Home and one for each item, offline', async ({
  api,
  phoneOf,
}) => {
  const { client, property } = await api.addSite({ checkpoints: 0 });
  await api.addProperty(client, { name: 'A Far Depot', ...offsetM(ORIGIN, 5000, 0) });
  const page = await phoneOf(await api.addUser());
  await expect(page.getByTestId('pending-reports')).toHaveText('0');
  await page.context().setOffline(true);
  let taps = 0;
  const tap = (target: Locator) => target.tap().then(() => taps++);
  const { checklist } = findServiceKind('lock_up')!;

  await tap(tab(page, 'Reports'));
  await tap(button(page, 'New report'));
  await tap(button(page, 'Lock-up'));
  await tap(page.getByRole('button', { name: 'Test Road' }).first());
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await tap(button(page, 'Start now'));
  for (const { label } of checklist) await tap(chip(page, label, 'OK'));
  await tap(chip(page, 'Building empty', 'Yes'));
  await tap(chip(page, 'Alarm set', 'Fully set'));
  await tap(button(page, 'Finish now'));
  await expect(chip(page, 'Result', 'Done')).toBeInViewport();
  await tap(chip(page, 'Result', 'Done'));
  await tap(button(page, 'Submit'));
  await expect(cards(page)).toContainText(/Submitted.*Waiting to upload/);
  expect(taps).toBeLessThanOrEqual(10 + checklist.length);

  await page.context().setOffline(false);
  const stamp = { typed: false, ...ORIGIN };
  await expect
    .poll(() => api.all('report'))
    .toMatchObject([
      { propertyId: property.id, status: 'submitted', service: { start: stamp, end: stamp } },
    ]);
});

test('neither the start nor the finish of a service moves its form', async ({ api, phoneOf }) => {
  await api.addSite({ checkpoints: 0 });
  const page = await phoneOf(await api.addUser());
  // The whole form is in sight, since a finish otherwise scrolls to what is left to fill in.
  await page.setViewportSize({ width: 360, height: 3000 });
  const placeOfLastField = () => button(page, 'Requester and reference').boundingBox();
  const watch = SERVICE_KINDS.find((kind) => kind.roundIntervalKey)!;
  for (const kind of [findServiceKind('lock_up')!, watch]) {
    await newReport(page, kind.label);
    await expect(shown(page, 'Not started')).toBeVisible();
    const place = await placeOfLastField();
    await button(page, 'Start now').click();
    await expect(button(page, 'Finish now')).toBeEnabled();
    expect(await placeOfLastField()).toEqual(place);
    await button(page, 'Finish now').click();
    if (kind === watch) await answerDialog(page, 'Finish now');
    await expect(button(page, 'Submit')).toBeEnabled();
    expect(await placeOfLastField()).toEqual(place);
    await button(page, 'Back').click();
  }
});

/** Answers each question so that its follow-up is asked too. Gives what the PDF must then say. */
async function answerEverything(page: Page, kind: ServiceKind) {
  const answers: ServiceDetails['answers'] = {};
  const printed = [];
  for (const question of kind.questions) {
    if (!shownQuestions({ kind: kind.key, answers }).includes(question)) continue;
    const opener = kind.questions.find((other) => other.shownWhen?.key === question.key)?.shownWhen;
    const plain = question.type === 'choice' ? question.options[0]!.value : true;
    answers[question.key] =
      question.type === 'text' ? `Typed ${question.key}` : (opener?.is ?? plain);
    const words = describeAnswer(question, answers)!;
    if (question.type === 'text') await field(page, question.label).fill(words);
    else await chip(page, question.label, words).click();
    printed.push(`${question.label} ${words}`);
  }
  return printed;
}

test('each kind of service goes offline, through a kill, to a PDF with every answer', async ({
  api,
  phoneOf,
}) => {
  test.slow();
  await api.addSite({ checkpoints: 0 });
  const page = await phoneOf(await api.addUser());
  await expect(page.getByTestId('pending-reports')).toHaveText('0');
  const restoreLink = await cutLink(page);

  const printed = new Map<string, string[]>();
  for (const kind of SERVICE_KINDS) {
    await newReport(page, kind.label);
    await button(page, 'Start now').click();
    for (const { label } of kind.checklist) await chip(page, label, 'OK').click();
    const checks = kind.checklist.map(({ label }) => `OK ${label}`);
    printed.set(kind.key, [...checks, ...(await answerEverything(page, kind))]);
    await field(page, 'Narrative').fill(`About ${kind.key}.`);
    if (kind.roundIntervalKey) await button(page, 'Round done').click();
    await button(page, 'Back').click();
  }
  await expect(cards(page).filter({ hasText: 'About' })).toHaveCount(SERVICE_KINDS.length);

  await page.goto('/');
  for (const kind of SERVICE_KINDS) {
    await button(page, `Continue ${kind.titleKey ? `Typed ${kind.titleKey}` : kind.label}`).click();
    await button(page, 'Finish now').click();
    if (kind.roundIntervalKey) await answerDialog(page, 'Finish now');
    await chip(page, 'Result', 'Done').click();
    await button(page, 'Submit').click();
    await expect(field(page, 'Narrative')).toBeHidden();
  }
  await expect(page.getByTestId('pending-reports')).toHaveText(String(SERVICE_KINDS.length));
  expect(await api.all('report')).toEqual([]);

  // The address follows the way back a moment later, and the reload must open Home.
  await expect(page).not.toHaveURL(/\/Report\?/);
  await restoreLink();
  await expect(page.getByTestId('pending-reports')).toHaveText('0');
  const reports = await api.all('report');
  expect(reports).toHaveLength(SERVICE_KINDS.length);
  for (const { id, service } of reports) {
    await api.post(`/reports/${id}/review`, { status: 'approved' });
    const pdf = await pdfText((await api.send(`/reports/${id}/pdf`)).bytes);
    for (const words of printed.get(service!.kind)!) expect(pdf).toContain(words);
    expect(pdf).toContain(`About ${service!.kind}.`);
    expect(pdf).not.toContain('Not approved');
  }
});

test('a service names what it lacks, refuses an end before the start, and raises an incident', async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ checkpoints: 0 });
  const page = await phoneOf(await api.addUser());
  await newReport(page, 'Lock-up');
  await button(page, 'Start now').click();
  await button(page, 'Type the time of the finish').click();
  const finished = page.getByLabel('Finished', { exact: true });
  await finished.fill(toInstant(Date.now() - HOUR).slice(0, 16));
  await answerDialog(page, 'Save time');
  await expect(shown(page, 'The end cannot be before the start.')).toBeVisible();
  await finished.fill(toInstant(Date.now()).slice(0, 16));
  await answerDialog(page, 'Save time');
  await expect(shown(page, 'Time typed in')).toBeVisible();

  await chip(page, 'All areas walked', 'Problem').click();
  await chip(page, 'Result', 'Partly done').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Describe the problem with "All areas walked".')).toBeInViewport();
  await expect(shown(page, 'Say why it was only partly done.')).toBeVisible();

  await field(page, 'What is the problem?').fill('The loft was locked.');
  await expect(shown(page, 'Describe the problem')).toBeHidden();
  await takePhoto(page);
  await button(page, 'Report as an incident').click();
  await expect(field(page, 'Narrative')).toHaveValue(/All areas walked.*The loft was locked\./);
  await button(page, 'Back').click();
  await expect(button(page, 'Open incident')).toBeVisible();

  await expect
    .poll(async () => {
      const reports = await api.all('report');
      const incident = reports.find(({ type }) => type === 'incident');
      const source = reports.find(({ id }) => id === incident?.sourceReportId);
      const check = source?.service?.checklist.areas;
      return check && check.incidentId === incident!.id && source.photoIds?.[0] === check.photoId;
    })
    .toBe(true);
});

test('End shift asks for the true finish of a running service', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const { property } = await api.addSite({ checkpoints: 0 });
  const theirs = await api.as(officer);
  await theirs.startShift();
  const service = { ...completeService('escort', Date.now() - 2 * HOUR, ORIGIN), end: null };
  await theirs.addReport(property, { type: 'service', service });
  const page = await phoneOf(officer);
  await expect(button(page, 'Continue Escort')).toBeVisible();

  await button(page, 'End shift').click();
  await answerDialog(page, 'End shift');
  await chip(page, 'When did it finish?', 'Earlier').click();
  const minute = toInstant(Date.now() - HOUR).slice(0, 16);
  await page.getByLabel('Finished', { exact: true }).fill(minute);
  await answerDialog(page, 'Set finish');
  await expect(button(page, 'Start shift')).toBeVisible();
  await expect
    .poll(() => api.all('report'))
    .toMatchObject([{ service: { end: { at: `${minute}:00.000Z`, typed: true } } }]);
});

test("a client's services are counted by kind, over every page of the period", async ({
  api,
  phoneOf,
}) => {
  const { property } = await api.addSite({ checkpoints: 0 });
  const elsewhere = await api.addProperty(await api.addClient({ name: 'Another Client' }));
  const add = (kind: string, place: { id: string }, hoursAgo: number, draft = false) => {
    const start = Date.now() - hoursAgo * HOUR;
    const service = completeService(kind, start, ORIGIN);
    service.end = { ...service.start!, at: toInstant(start + 1.5 * HOUR) };
    const status = draft ? 'draft' : 'submitted';
    return api.addReport(place, { type: 'service', service, status, occurredAt: toInstant(start) });
  };
  await add('lock_up', property, 2);
  await add('lock_up', property, 26);
  await add('escort', property, 3);
  await add('escort', property, 4, true);
  await add('escort', property, 24 * 9);
  await add('escort', elsewhere, 2);

  const desk = await phoneOf(api.user);
  await desk.route(/\/reports\?/, (route) =>
    route.continue({ url: route.request().url().replace('limit=500', 'limit=2') }),
  );
  await tab(desk, 'Reports').click();
  await desk.getByRole('button', { name: 'Services by client' }).click();
  await chip(desk, 'Period', 'Last 7 days').click();
  await button(desk, 'Client').click();
  await desk.getByRole('radio', { name: 'Test Client' }).click();
  await expect(desk.getByTestId('service-total')).toHaveText(
    [/^Lock-up\s2\s3 h 00 min/, /^Escort\s1\s1 h 30 min/, /^All services\s3\s4 h 30 min/],
    { useInnerText: true },
  );
  await expect(shown(desk, 'Not counted: 1 report in Draft or Returned.')).toBeVisible();
});
