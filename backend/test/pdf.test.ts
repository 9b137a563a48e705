import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  describeAnswer,
  generatedReportId,
  HOUR,
  MINUTE,
  SERVICE_KINDS,
  type Report,
} from '@patrol/core';
import { completeService } from '../../core/test/serviceSamples';
import { pdfPages, pdfText } from '../../testkit/pdfText';
import { change } from '../../testkit/api/caller';
import { Company } from '../../testkit/api/company';
import { openStillServer } from '../../testkit/server/stillServer';
import { jpeg } from '../../testkit/jpeg';
import { ORIGIN } from '../../testkit/api/api';

let company: Company;

beforeAll(async () => {
  company = await Company.on(
    await openStillServer({ timeZone: 'Europe/Berlin', companyName: 'Example Security' }),
  );
  await company.startShift();
});
afterAll(() => company.server.close());

const submit = (fields: object = {}): Promise<Report> =>
  company.officer.apply(company.report({ status: 'submitted', ...fields }));
const review = (id: string, decision: object) =>
  company.supervisor.ok('POST', `/reports/${id}/review`, decision);
const pdf = (id: string, query = ''): Promise<Buffer> =>
  company.supervisor.ok('GET', `/reports/${id}/pdf${query}`);
const textOf = async (id: string, query = '') => pdfText(await pdf(id, query));
const upload = (id: string, reportId: string, bytes: Buffer) =>
  company.officer.upload({ id, reportId, takenAt: company.at() }, bytes);
const occurrences = (text: string, part: string) => text.split(part).length - 1;

test.each(SERVICE_KINDS)('an approved $label holds every answer and check', async (kind) => {
  // Between them, the two fillings open every follow-up question.
  const followUps = kind.questions.flatMap(({ shownWhen }) =>
    shownWhen ? [[shownWhen.key, shownWhen.is]] : [],
  );
  const printed = new Set<string>();
  for (const given of [followUps, followUps.toReversed()]) {
    const service = completeService(
      kind.key,
      company.server.clock.ms - HOUR,
      ORIGIN,
      Object.fromEntries(given),
    );
    const [faulty, ...sound] = kind.checklist;
    Object.assign(service.checklist[faulty!.key]!, { state: 'problem', note: 'Hinge broken' });
    Object.assign(service, {
      result: 'partly_done',
      resultReason: 'Yard flooded',
      requestedBy: 'Night desk',
      clientReference: 'PO 88',
      notified: 'Keyholder',
    });
    const { id, number } = await submit({ type: 'service', service });
    await review(id, { status: 'approved' });

    const text = await textOf(id);
    const answered = kind.questions.filter(({ key }) => key in service.answers);
    for (const { key } of answered) printed.add(key);
    for (const line of [
      `Example Security Service · No. ${number}`,
      'Example Storage',
      'North depot 1 Example Road',
      'Test officer',
      'Result Partly done 1 problem found Reason Yard flooded',
      'Duration 15 min',
      "Asked for by Night desk Client's reference PO 88 Who was told Keyholder",
      ...answered.map(
        (question) => `${question.label} ${describeAnswer(question, service.answers)}`,
      ),
      `Problem ${faulty!.label} Hinge broken`,
      ...sound.map(({ label }) => `OK ${label}`),
      ...service.rounds.map(() => '10 min after the start'),
      'Approved by Test supervisor',
    ]) {
      expect(text).toContain(line);
    }
    expect(text).not.toMatch(/Not approved|Not answered|code point/);
  }
  expect(printed.size).toBe(kind.questions.length);
});

test('a patrol prints its checkpoints, what was missed and a simulated location', async () => {
  const patrol = await company.assign();
  const { officer } = company;
  await officer.apply(company.scan(patrol, 1, { note: 'Light out', mocked: true }));
  const skip = {
    id: randomUUID(),
    checkpointId: company.checkpoints[2]!.id,
    at: company.at(),
    reason: 'Gate locked',
  };
  await officer.apply(
    change('assignment', patrol.id, {
      skips: [skip],
      completedAt: company.at(),
      finishReason: 'Called away',
    }),
  );

  const text = await textOf(generatedReportId(patrol.id, officer.id));
  expect(text).toContain('Ended early, 1 of 3 Called away');
  expect(text).toMatch(
    /Door 1 – No check-in .*Door 2 1 .*Checked in Light out Simulated location .*Door 3 .*Could not check in Gate locked/,
  );
  expect(text).not.toContain('4711');
});

test("an alarm prints its response times, and not the dispatcher's note", async () => {
  const alarm = await company.dispatch(company.officer, { note: 'Key safe 9021' });
  const clearing = { outcome: 'secured', narrative: 'Window boarded up.' };
  for (const status of ['acknowledged', 'en_route', 'on_scene', 'cleared']) {
    await company.pass(3 * MINUTE);
    await company.officer.ok('POST', `/alarms/${alarm.id}/status`, {
      status,
      ...ORIGIN,
      ...clearing,
    });
  }
  const text = await textOf(generatedReportId(alarm.id, company.officer.id));
  expect(text).toContain('Time to acknowledge 3 min Time to scene 9 min Outcome Secured');
  expect(text).toMatch(/Dispatched .*Acknowledged .*En route .*On scene .*12 min Cleared/);
  expect(occurrences(text, clearing.narrative)).toBe(1);
  expect(text).not.toMatch(/9021|4711/);
});

test('every page is numbered and says that the report is not approved; no comment is printed', async () => {
  const { id } = await submit({ narrative: 'All quiet.\n'.repeat(120) });
  await review(id, { status: 'returned', reviewComment: 'Too thin' });
  const pages = await pdfPages(await pdf(id));
  expect(pages.length).toBeGreaterThan(2);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('Not approved');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page).not.toContain('Too thin');
  }

  await company.officer.apply(change('report', id, { status: 'submitted' }));
  await review(id, { status: 'approved', reviewComment: 'Better' });
  expect(await textOf(id)).not.toMatch(/Not approved|Too thin|Better/);
});

test("times are in the zone asked for, or else the server's", async () => {
  const { id } = await submit({
    occurredAt: '2027-02-01T23:30:00Z',
    timeTyped: true,
    clockOffsetMs: HOUR,
  });
  expect(await textOf(id)).toMatch(/2 Feb 2027, 00:30 CET .*Europe\/Berlin/);
  const text = await textOf(id, '?timeZone=America/New_York');
  expect(text).toMatch(/1 Feb 2027, 18:30 .*America\/New_York/);
  expect(text).toContain('Time typed in');
  expect(text).toContain("Phone's clock was wrong");

  expect(
    await company.officer.call('GET', `/reports/${id}/pdf?timeZone=Mars/Olympus`),
  ).toMatchObject({
    status: 400,
    body: { error: 'invalid', message: expect.stringContaining('Name a time zone') },
  });
});

describe('what was typed', () => {
  test('prints in Latin, Greek and Cyrillic, with markup as text', async () => {
    const narrative = 'Zażółć Việt Καλημέρα Привіт <img src="x"> &amp; {page} %PDF (a) \\n';
    const text = await textOf((await submit({ narrative: narrative.normalize('NFD') })).id);
    expect(text).toContain(narrative);
    expect(text).not.toContain('code point');
  });

  test('shows as code points, with a footnote, where the font lacks it', async () => {
    const text = await textOf((await submit({ narrative: 'Fire 🔥 at 門 two' })).id);
    expect(text).toContain('Fire [U+1F525] at [U+9580] two');
    expect(text).toContain('printed as its Unicode code point');
  });

  // The reader leaves out whatever lies beyond the edge of the page.
  test.each([
    ['Ж', 'Ж'],
    ['😀', '1F600'],
    [']', ']'],
  ])('is all there when it is 5,000 of %s without a space', async (character, printed) => {
    const text = await textOf((await submit({ narrative: character.repeat(5000) })).id);
    expect(occurrences(text, printed)).toBe(5000);
  });

  test('is all there when one row is taller than a page', async () => {
    const service = completeService('lock_up', company.server.clock.ms - HOUR, ORIGIN);
    Object.assign(service.checklist.areas!, { state: 'problem', note: 'Ж\n'.repeat(150) });
    const text = await textOf((await submit({ type: 'service', service })).id);
    expect(occurrences(text, 'Ж')).toBe(150);
    expect(text).toContain('OK Outer doors and gates locked');
  });
});

test('photos of any format print upright and scaled; absent ones are named', async () => {
  const source = sharp(await jpeg(1600, 800));
  const files = await Promise.all(
    [
      source.clone().withMetadata({ orientation: 6 }).jpeg(),
      source.clone().resize(400).ensureAlpha(0.5).png(),
      source.clone().resize(200).webp(),
    ].map((image) => image.toBuffer()),
  );
  const photoIds = Array.from({ length: 5 }, () => randomUUID());
  const { id } = await submit({ photoIds });
  for (const [index, file] of [...files, await jpeg()].entries())
    await upload(photoIds[index]!, id, file);
  await writeFile(company.server.deps.photos.pathOf(photoIds[3]!), 'damaged');

  const bytes = await pdf(id);
  const sizes = [...bytes.toString('latin1').matchAll(/\/Width (\d+)\s+\/Height (\d+)/g)].map(
    ([, width, height]) => `${width}×${height}`,
  );
  expect(sizes.sort()).toEqual(['200×100', '400×200', '480×960']);
  expect(await pdfText(bytes)).toMatch(/Photo 4 .*could not be read .*Photo 5 Not yet received/);
});

test('only its author and supervisors get it, also when they ask at once', async () => {
  const [first, second] = [await submit(), await company.officer.apply(company.report())];
  const { officer, supervisor, colleague, server } = company;
  const path = `/reports/${first.id}/pdf`;
  const replies = await Promise.all([
    officer.call('GET', path),
    supervisor.call('GET', `/reports/${second.id}/pdf`),
    colleague.call('GET', path),
    server.stranger.call('GET', path),
    supervisor.call('GET', `/reports/${randomUUID()}/pdf`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 403, 401, 404]);
  const { headers } = replies[0];
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toBe(
    `attachment; filename="report-${first.number}.pdf"`,
  );
  expect(await pdfText(replies[0].body)).toContain(`No. ${first.number}`);
  expect(await pdfText(replies[1].body)).toContain('Not approved: draft');
});
