import { describe, expect, test } from 'vitest';
import { findServiceKind, generatedReportId, HOUR, MINUTE, offsetM } from '@patrol/core';
import { completeService } from '../../core/test/serviceSamples';
import { change } from '../../testkit/api/caller';
import { ORIGIN } from '../../testkit/api/api';
import { startCompany, type Company } from '../../testkit/api/company';
import { pdfText } from '../../testkit/pdfText';

const printed = async ({ supervisor }: Company, id: string) =>
  (await pdfText(await supervisor.ok('GET', `/reports/${id}/pdf`))).replace(/Printed [^.]*/g, '');

const edit = ({ supervisor }: Company, path: string, { id }: { id: string }, fields: object) =>
  supervisor.call('PATCH', `/${path}/${id}`, fields);

const submit = (company: Company, id: string) =>
  company.officer.apply(change('report', id, { status: 'submitted' }));

const sendBack = ({ supervisor }: Company, id: string) =>
  supervisor.ok('POST', `/reports/${id}/review`, { status: 'returned', reviewComment: 'Again' });

/** A lock-up between two times, counted from now. */
function lockUp(company: Company, fromMs: number, toMs: number, fields: object = {}) {
  const done = completeService('lock_up', company.server.clock.ms, ORIGIN);
  const [start, end] = [fromMs, toMs].map((ms) => ({ ...done.start, at: company.at(ms) }));
  const report = { type: 'service', status: 'submitted', occurredAt: company.at(fromMs) };
  const service = { ...done, start, end, ...fields };
  return company.officer.apply(company.report({ ...report, service }));
}

/** A patrol that took ten minutes, with check-ins at these places of its route. */
async function walked(stops = [0, 1, 2]) {
  const company = await startCompany();
  const patrol = await company.assign();
  const shift = await company.startShift();
  await company.pass(10 * MINUTE);
  await company.officer.push(...stops.map((index) => company.scan(patrol, index)));
  await company.pass(10 * MINUTE);
  const finish = { completedAt: company.at(), finishReason: 'Done' };
  await company.officer.apply(change('assignment', patrol.id, finish));
  return { company, patrol, shift, id: generatedReportId(patrol.id, company.officer.id) };
}

describe('a run', () => {
  test('keeps the labels that it started with, in its draft too', async () => {
    const { company, id } = await walked();
    await edit(company, 'checkpoints', company.checkpoints[0]!, { label: 'Roof door' });
    expect(await printed(company, id)).toContain('Door 1');
    await submit(company, id);
    expect(await printed(company, id)).not.toContain('Roof door');
  });

  test('holds a late check-in that names no circle against the pin of its time', async () => {
    const company = await startCompany();
    const patrol = await company.assign();
    await company.startShift();
    const scan = company.scan(patrol, 0);
    await company.pass(MINUTE);
    await edit(company, 'checkpoints', company.checkpoints[0]!, offsetM(ORIGIN, 0, 280));
    expect(await company.officer.apply(scan)).toMatchObject({
      counted: true,
      flags: ['checkpoint_moved'],
    });
  });

  test.each([true, false])(
    'walked offline does not need a checkpoint restored since (route listed: %s)',
    async (listed) => {
      const company = await startCompany();
      const [first, second, third] = company.checkpoints;
      await edit(company, 'checkpoints', third!, { active: false });
      const patrol = await company.assign();
      await company.startShift();
      const checkpointIds = listed ? [first!.id, second!.id] : null;
      const walk = [
        change('assignment', patrol.id, { startedAt: company.at(), checkpointIds }),
        ...[0, 1].map((index) => company.scan(patrol, index)),
        change('assignment', patrol.id, { completedAt: company.at() }),
      ];
      await company.pass(MINUTE);
      await edit(company, 'checkpoints', third!, { active: true });
      await company.officer.push(...walk);
      expect(await company.officer.sees('assignment', patrol.id)).toMatchObject({
        status: 'completed',
        checkpointIds: [first!.id, second!.id],
        completedAt: company.at(-MINUTE),
      });
    },
  );

  test('keeps its start once its report is submitted, and marks what comes later', async () => {
    const { company, patrol, id } = await walked([0, 1]);
    const { officer } = company;
    const { startedAt } = await officer.sees('assignment', patrol.id);
    await submit(company, id);
    const earlier = company.at(-15 * MINUTE);
    expect(
      await officer.apply(change('assignment', patrol.id, { startedAt: earlier })),
    ).toMatchObject({ startedAt, flags: [] });
    await officer.apply(company.scan(patrol, 2, { scannedAt: earlier }));
    expect((await officer.sees('assignment', patrol.id)).startedAt).toBe(startedAt);
    expect(await printed(company, id)).toContain(
      'Result Completed Done Added to after the report was submitted',
    );
  });
});

describe('a submitted report', () => {
  test('shows no later edit, though made in the same millisecond or on a clock set back', async () => {
    const company = await startCompany();
    await edit(company, 'properties', company.property, { name: 'At submission' });
    const { id } = await lockUp(company, -HOUR, 0);
    const submitted = await printed(company, id);
    expect(submitted).toContain('At submission');
    await edit(company, 'properties', company.property, { name: 'Later', lat: 52 });
    company.server.clock.ms -= MINUTE;
    await edit(company, 'clients', company.client, { name: 'Later' });
    await edit(company, 'users', company.officer, { displayName: 'Later' });
    company.server.deps.timeZone = 'Asia/Tokyo';
    expect(await printed(company, id)).toBe(submitted);
  });

  test('takes up a correction when submitted again, but not a new client', async () => {
    const company = await startCompany();
    const { id } = await lockUp(company, -HOUR, 0);
    const buyer = await company.supervisor.ok('POST', '/clients', { name: 'Buyer' });
    for (const fields of [{ address: '2 Corrected Road' }, { clientId: buyer.id }]) {
      await sendBack(company, id);
      await edit(company, 'properties', company.property, fields);
      await submit(company, id);
      expect(await printed(company, id)).toMatch(/Example Storage.*2 Corrected Road/);
    }
  });

  test("stays in its client's list when the property changes hands, page by page", async () => {
    const company = await startCompany();
    const { supervisor, officer, client } = company;
    const buyer = await supervisor.ok('POST', '/clients', { name: 'Buyer' });
    const expected: Record<string, string[]> = { [client.id]: [], [buyer.id]: [] };
    for (const clientId of [client.id, buyer.id, client.id]) {
      await edit(company, 'properties', company.property, { clientId });
      for (let count = 0; count < 3; count++) {
        await company.pass(MINUTE);
        expected[clientId]!.unshift((await lockUp(company, -MINUTE, 0)).id);
      }
    }
    for (const reader of [supervisor, officer]) {
      for (const [clientId, ids] of Object.entries(expected)) {
        const listed: string[] = [];
        for (let after = ''; ;) {
          const page = await reader.ok('GET', `/reports?clientId=${clientId}&limit=2${after}`);
          listed.push(...page.reports.map(({ id }: { id: string }) => id));
          if (!page.next) break;
          after = `&cursor=${page.next}`;
        }
        expect(listed).toEqual(ids);
      }
    }
  });

  test('says so when its own author approved it', async () => {
    const company = await startCompany();
    const { supervisor, officer } = company;
    for (const author of [supervisor, officer]) {
      const { id } = await author.apply(company.report({ status: 'submitted' }));
      await supervisor.ok('POST', `/reports/${id}/review`, { status: 'approved' });
      const marks = (await printed(company, id)).match(/Approved by its own author/g) ?? [];
      expect(marks).toHaveLength(author === supervisor ? 1 : 0);
    }
  });

  test('cites an incident only while there is one', async () => {
    const company = await startCompany();
    const incident = await company.officer.apply(company.report());
    const checklist = Object.fromEntries(
      findServiceKind('lock_up')!.checklist.map(({ key }) => [
        key,
        key === 'doors'
          ? { state: 'problem', note: 'Forced', incidentId: incident.id }
          : { state: 'ok' },
      ]),
    );
    const { id } = await lockUp(company, -HOUR, 0, { checklist });
    expect(await printed(company, id)).toContain('An incident report was started');
    await company.officer.apply(change('report', incident.id, null));
    expect(await printed(company, id)).not.toContain('An incident report was started');
  });

  test('is in a period that ends with the minute of its time', async () => {
    const company = await startCompany();
    await company.pass(30_000);
    const { id } = await lockUp(company, 0, 0);
    const to = `${company.at().slice(0, 16)}Z`;
    const { reports } = await company.supervisor.ok('GET', `/reports?to=${to}`);
    expect(reports).toMatchObject([{ id }]);
  });
});

describe('a patrol that is past', () => {
  test('keeps its officer and window, whether missed, running or finished', async () => {
    const { company, patrol: finished } = await walked();
    const [missed, running] = [await company.assign(), await company.assign()];
    await company.officer.apply(company.scan(running, 0));
    await company.pass(HOUR);
    for (const [patrol, error] of [
      [missed, 'window_closed'],
      [running, 'already_started'],
      [finished, 'already_started'],
    ] as const) {
      for (const fields of [
        { officerId: company.colleague.id },
        { withdrawn: true },
        { dueTo: company.at(HOUR) },
        { dueFrom: company.at(-5 * HOUR) },
      ]) {
        expect((await edit(company, 'assignments', patrol, fields)).body.error).toBe(error);
      }
      expect(await company.supervisor.outcome(change('assignment', patrol.id, null))).toBe(error);
    }
  });

  test('is not made by moving a coming one backward', async () => {
    const company = await startCompany();
    const backward = { dueFrom: company.at(-2 * HOUR), dueTo: company.at(-HOUR) };
    const reply = await edit(company, 'assignments', await company.assign(), backward);
    expect(reply.body.error).toBe('window_closed');
  });

  test("keeps the window that a former officer's walk was judged by", async () => {
    const company = await startCompany();
    const patrol = await company.assign();
    await company.startShift();
    await edit(company, 'assignments', patrol, { officerId: company.colleague.id });
    await company.officer.apply(company.scan(patrol, 0));
    const reply = await edit(company, 'assignments', patrol, { dueTo: company.at(2 * HOUR) });
    expect(reply.body.error).toBe('already_started');
  });

  test('can be excused once it is missed, with a reason that stays and is not printed', async () => {
    const { company, patrol, id } = await walked([0]);
    const { supervisor, officer } = company;
    const excuse = (reason: string) =>
      supervisor.call('POST', `/assignments/${patrol.id}/excuse`, { reason });
    expect((await excuse('Too soon')).body.error).toBe('invalid_transition');
    await company.pass(HOUR);
    expect((await excuse(' ')).status).toBe(400);
    expect((await excuse('Alarm at another site')).status).toBe(200);
    expect((await excuse('Alarm at another site')).status).toBe(200);
    expect((await excuse('Second thoughts')).body.error).toBe('invalid_transition');
    await edit(company, 'assignments', patrol, { excuse: null });
    expect(await officer.sees('assignment', patrol.id)).toMatchObject({
      status: 'missed',
      excuse: { reason: 'Alarm at another site', byName: 'Test supervisor', at: company.at() },
    });
    const text = await printed(company, id);
    expect(text).toMatch(/Ended early, 1 of 3 Done.*Excused .* by Test supervisor/);
    expect(text).not.toContain('another site');
  });
});

describe('a shift', () => {
  test.each(['officer', 'supervisor'] as const)(
    'that its %s ends before its work lasts until that work, marked',
    async (who) => {
      const { company, shift } = await walked();
      const finishedAt = company.at();
      await company.pass(HOUR);
      const end = change('shift', shift.id, { endedAt: shift.startedAt });
      expect(await company[who].apply(end)).toMatchObject({
        endedAt: finishedAt,
        flags: ['end_before_work'],
      });
    },
  );

  test('that has ended cannot be cut back to before its work', async () => {
    const { company, shift } = await walked();
    const finishedAt = company.at();
    await company.pass(HOUR);
    const endAt = (endedAt: string) =>
      company.officer.apply(change('shift', shift.id, { endedAt }));
    expect((await endAt(company.at())).flags).toEqual([]);
    expect((await endAt(shift.startedAt)).endedAt).toBe(finishedAt);
  });

  test('cannot be cut back by a short one put inside it', async () => {
    const { company } = await walked();
    const short = { startedAt: company.at(-19 * MINUTE), endedAt: company.at(-18 * MINUTE) };
    expect(await company.startShift(company.officer, short)).toMatchObject({
      endedAt: company.at(),
      flags: ['end_before_work'],
    });
  });

  test('must cover a service, or the service is marked', async () => {
    const company = await startCompany();
    const flagsOf = async (from: number, to: number) =>
      (await lockUp(company, from * HOUR, to * HOUR)).flags;
    expect(await flagsOf(-20, -12)).toEqual(['outside_shift']);
    for (const from of [-10, -8, -3]) {
      const hours = { startedAt: company.at(from * HOUR), endedAt: company.at((from + 2) * HOUR) };
      await company.startShift(company.officer, hours);
    }
    expect(await flagsOf(-9, -7)).toEqual([]);
    expect(await flagsOf(-7, -2)).toEqual(['outside_shift']);
    expect(await flagsOf(-5, -5)).toEqual(['outside_shift']);
  });
});
