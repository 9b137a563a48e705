import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { generatedReportId, MINUTE } from '@patrol/core';
import { completeService } from '../../core/test/serviceSamples';
import { change } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { ORIGIN } from '../../testkit/api/api';

describe('writing and reviewing', () => {
  test('a narrative takes 5,000 characters of any kind, exactly as typed, and not one more', async () => {
    const company = await startCompany();
    const narrative = ` <b>'; -- \0 ${'🔒'.repeat(4988)}`;
    const { id } = await company.officer.apply(company.report({ narrative }));
    expect((await company.supervisor.sees('report', id)).narrative).toBe(narrative);
    expect(
      await company.officer.push(company.report({ narrative: `${narrative}!` })),
    ).toMatchObject([{ error: 'invalid', message: 'narrative: Use at most 5000 characters.' }]);
  });

  test('a service is held to the rules of its kind at submission, not before', async () => {
    const company = await startCompany();
    const service = completeService('lock_up', company.server.clock.ms - 20 * MINUTE, ORIGIN);
    const backward = { ...service, start: service.end, end: service.start };
    const { id } = await company.officer.apply(
      company.report({ type: 'service', narrative: '', service: backward }),
    );
    expect(await company.officer.push(change('report', id, { status: 'submitted' }))).toMatchObject(
      [
        {
          error: 'invalid',
          message: expect.stringContaining('The end cannot be before the start.'),
        },
      ],
    );
    const fixed = change('report', id, { service, status: 'submitted' });
    expect(await company.officer.apply(fixed)).toMatchObject({ status: 'submitted', service });
  });

  test('each submission and decision is kept, and an approved report never changes', async () => {
    const company = await startCompany();
    const { officer, supervisor } = company;
    const { id } = await officer.apply(company.report({ status: 'submitted', timeTyped: true }));
    const review = (body: object) => supervisor.call('POST', `/reports/${id}/review`, body);
    const edit = (fields: object | null) => officer.outcome(change('report', id, fields));

    expect([await edit({ narrative: 'X' }), await edit(null)]).toEqual([
      'conflict',
      'report_locked',
    ]);
    expect((await review({ status: 'returned' })).body.error).toBe('comment_required');
    const sendBack = { status: 'returned', reviewComment: 'Which fence?', changeId: randomUUID() };
    await review(sendBack);
    expect([await edit({ narrative: 'North.' }), await edit(null)]).toEqual([
      'applied',
      'report_locked',
    ]);
    await edit({ status: 'submitted' });
    expect((await review(sendBack)).body.status).toBe('submitted');
    expect((await review({ status: 'approved', version: 1 })).status).toBe(409);
    await review({ status: 'approved', version: 2 });
    expect(await edit({ narrative: 'X' })).toBe('conflict');
    expect((await review({ status: 'returned', reviewComment: 'No' })).status).toBe(409);

    expect(await officer.ok('GET', `/reports/${id}/history`)).toMatchObject([
      { byName: 'Test officer', report: { narrative: 'Fence cut.', flags: ['typed_time'] } },
      { byName: 'Test supervisor', report: { status: 'returned' } },
      { report: { narrative: 'North.', number: 1, version: 2 } },
      { report: { status: 'approved' } },
    ]);
  });

  test('a deleted draft leaves every phone, conflicts with an old edit, and can be made again', async () => {
    const company = await startCompany();
    const { officer, supervisor } = company;
    const { id, updatedAt } = await officer.apply(company.report());
    await supervisor.pull();
    expect(await officer.apply(change('report', id, null, updatedAt))).toBeNull();
    expect(await supervisor.pull()).toEqual([{ kind: 'report', id, record: null }]);
    expect(await officer.outcome(change('report', id, { narrative: 'X' }, updatedAt))).toBe(
      'conflict',
    );
    expect(await officer.outcome(change('report', randomUUID(), null))).toBe('applied');
    expect(await company.colleague.outcome(company.report({}, id))).toBe('forbidden');
    expect(await officer.outcome(company.report({}, id))).toBe('applied');
  });
});

describe('the report of a patrol', () => {
  async function afterPatrol() {
    const company = await startCompany();
    const patrol = await company.assign();
    await company.startShift();
    await company.officer.apply(company.scan(patrol, 0));
    const alarm = await company.dispatch();
    await company.officer.ok('POST', `/alarms/${alarm.id}/status`, { status: 'acknowledged' });
    const finish = { completedAt: company.at(), finishReason: 'Alarm' };
    await company.officer.apply(change('assignment', patrol.id, finish));
    const id = generatedReportId(patrol.id, company.officer.id);
    const write = (fields: object, reportId: string = id) =>
      company.report({ type: 'patrol', assignmentId: patrol.id, ...fields }, reportId);
    return { company, officer: company.officer, alarm, id, write };
  }

  test("is replaced by the phone's own copy only while it is untouched", async () => {
    const { officer, write } = await afterPatrol();
    await officer.apply(write({ narrative: 'First phone.' }));
    expect(await officer.outcome(write({ narrative: 'Second phone.' }))).toBe('conflict');
    expect(await officer.all('report')).toMatchObject([{ narrative: 'First phone.' }]);
  });

  test('is deleted by a phone that never saw it stored', async () => {
    const { officer, id } = await afterPatrol();
    await officer.apply(change('report', id, null, null));
    expect(await officer.all('report')).toEqual([]);
  });

  test('is one report, whatever id its author gives it', async () => {
    const { officer, write } = await afterPatrol();
    const refused = write({ status: 'approved' }, randomUUID());
    expect(await officer.outcome(refused)).toBe('forbidden');
    const own = await officer.apply(write({}, randomUUID()));
    expect(await officer.outcome(write({}, randomUUID()))).toBe('conflict');
    expect(await officer.all('report')).toEqual([own]);
  });

  test("must be the author's own work, at that property, of that type", async () => {
    const { company, officer, write } = await afterPatrol();
    const other = await company.supervisor.ok('POST', '/properties', {
      ...company.property,
      id: undefined,
    });
    expect(await company.colleague.outcome(write({}, randomUUID()))).toBe('forbidden');
    expect(await officer.outcome(write({ propertyId: other.id }))).toBe('invalid');
    expect(await officer.outcome(write({ type: 'incident' }))).toBe('invalid');
  });

  test('has a dossier with its route, scans and interruptions, and no access notes', async () => {
    const { company, officer, alarm, id } = await afterPatrol();
    const dossier = await officer.ok('GET', `/reports/${id}/dossier`);
    expect(dossier).toMatchObject({
      authorName: 'Test officer',
      clientName: company.client.name,
      checkpoints: company.checkpoints.map(({ id, label }) => ({ id, label })),
      scans: [{ counted: true }],
      interruptions: [{ id: alarm.id }],
      alarm: null,
    });
    expect(JSON.stringify(dossier)).not.toContain('4711');
  });
});

test('the list is newest first, filtered, and paged without gaps even at equal times', async () => {
  const company = await startCompany();
  const { supervisor, officer, colleague, property } = company;
  const other = await supervisor.ok('POST', '/properties', { ...property, id: undefined });
  const drafts = [0, 1, 1, 1, 2].map((minutes, index) =>
    company.report({
      occurredAt: company.at(-minutes * MINUTE),
      propertyId: [property, other][index % 2].id,
    }),
  );
  await officer.push(...drafts);
  const fields = { type: 'service', status: 'submitted', occurredAt: company.at(-3 * MINUTE) };
  const service = await colleague.apply(company.report(fields));
  const list = async (query: string, who = supervisor): Promise<string[]> => {
    const ids: string[] = [];
    for (let cursor = ''; ;) {
      const { reports, next } = await who.ok('GET', `/reports?limit=2&${query}${cursor}`);
      ids.push(...reports.map(({ id }) => id));
      if (!next) return ids;
      cursor = `&cursor=${next}`;
    }
  };

  const all = await list('');
  expect([new Set(all).size, all[0], all[5]]).toEqual([6, drafts[0]?.id, service.id]);
  expect(await list(`clientId=${company.client.id}`)).toEqual(all);
  expect(await list(`clientId=${randomUUID()}`)).toEqual([]);
  expect(await list(`clientId=${company.client.id}`, officer)).toEqual(all.slice(0, 5));
  expect(await list(`clientId=${randomUUID()}`, officer)).toEqual([]);
  expect(await list(`propertyId=${other.id}`)).toHaveLength(2);
  expect(await list(`from=${company.at(-MINUTE)}&to=${company.at(-1)}`)).toHaveLength(3);
  for (const query of ['type=service', 'status=submitted', `authorId=${colleague.id}`]) {
    expect(await list(query)).toEqual([service.id]);
    expect(await list(query, officer)).toEqual([]);
  }
});
