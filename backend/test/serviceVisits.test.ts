import { describe, expect, test } from 'vitest';
import { countedVisits, DAY, HOUR, MINUTE, type ServiceDetails } from '@patrol/core';
import { completeService } from '../../core/test/serviceSamples';
import { ORIGIN } from '../../testkit/api/api';
import { change, creation } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';

/** A lock-up due within the hour, and a report of it that ends after 15 minutes. */
async function startLockUp() {
  const company = await startCompany();
  const visit = await company.assign(company.officer, { work: 'lock_up' });
  const service = completeService('lock_up', company.server.clock.ms, ORIGIN);
  await company.startShift();
  const report = (details: Partial<ServiceDetails> = {}, fields: object = {}) =>
    company.report({
      ...{ type: 'service', narrative: '', assignmentId: visit.id },
      service: { ...service, ...details },
      ...fields,
    });
  return {
    ...{ company, visit, service, report, officer: company.officer },
    typedEnd: { ...service.end!, typed: true },
    seen: () => company.supervisor.sees('assignment', visit.id),
  };
}

describe('a service visit', () => {
  test('is started and completed by its report, and keeps that when the draft is deleted', async () => {
    const { company, officer, service, report, seen } = await startLockUp();
    const { id } = await officer.apply(report({ end: null, result: null }));
    expect(await seen()).toMatchObject({ status: 'in_progress', startedAt: service.start!.at });
    expect((await officer.sees('property', company.property.id)).accessNotes).toBeDefined();

    await company.pass(20 * MINUTE);
    await officer.apply(change('report', id, { service }));
    await officer.apply(change('report', id, null));
    await company.pass(2 * HOUR);
    expect(await seen()).toMatchObject({
      status: 'completed',
      service: { endedAt: service.end!.at, result: 'done' },
    });
    expect((await officer.sees('property', company.property.id)).accessNotes).toBeUndefined();
  });

  test.each([
    ['done', 'completed'],
    ['partly_done', 'missed'],
    ['not_done', 'missed'],
  ] as const)('tapped in time as %s and uploaded late is %s', async (result, status) => {
    const { company, officer, report, seen } = await startLockUp();
    await company.pass(3 * HOUR);
    expect((await seen()).status).toBe('missed');
    await officer.apply(report({ result }));
    expect((await seen()).status).toBe(status);
  });

  test('done after its window stays missed', async () => {
    const { company, officer, service, report, seen } = await startLockUp();
    await company.pass(2 * HOUR);
    await officer.apply(report({ end: { ...service.end!, at: company.at() } }));
    expect((await seen()).status).toBe('missed');
  });

  test('a typed end reverses no miss until the report is approved', async () => {
    const { company, officer, visit, typedEnd, report, seen } = await startLockUp();
    await company.pass(3 * HOUR);
    const { id } = await officer.apply(report({ end: typedEnd }, { status: 'submitted' }));
    const claim = { service: { result: 'done', typedEndAt: typedEnd.at } };
    await officer.apply(change('assignment', visit.id, claim));
    expect((await seen()).status).toBe('missed');
    await company.supervisor.ok('POST', `/reports/${id}/review`, { status: 'approved' });
    expect((await seen()).status).toBe('completed');
  });

  test('a typed end that arrives within the window counts, and goes with its draft', async () => {
    const { company, officer, typedEnd, report, seen } = await startLockUp();
    await company.pass(20 * MINUTE);
    const { id } = await officer.apply(report({ end: typedEnd }));
    await company.pass(2 * HOUR);
    await officer.apply(change('report', id, { narrative: 'Side door stiff.' }));
    expect((await seen()).status).toBe('completed');
    await officer.apply(change('report', id, null));
    expect((await seen()).status).toBe('missed');
  });

  test('takes only a report of its own work, by its own officer', async () => {
    const { company, officer, report } = await startLockUp();
    const patrol = await company.assign();
    expect(await officer.outcome(report({ kind: 'unlock' }))).toBe('invalid');
    expect(await officer.outcome(report({}, { type: 'patrol' }))).toBe('invalid');
    expect(await officer.outcome(report({}, { assignmentId: patrol.id }))).toBe('invalid');
    expect(await company.colleague.outcome(report())).toBe('forbidden');
  });

  test('done offline after it was moved is kept beside the new officer’s', async () => {
    const { company, officer, visit, report, seen } = await startLockUp();
    const officerId = company.colleague.id;
    await company.supervisor.ok('PATCH', `/assignments/${visit.id}`, { officerId });
    await company.pass(20 * MINUTE);
    await officer.apply(report());
    expect(await seen()).toMatchObject({
      status: 'assigned',
      earlierRuns: [{ status: 'completed', flags: ['reassigned'] }],
    });
  });

  test('done offline after its work was changed keeps its report, and stays owed', async () => {
    const { company, officer, visit, report, seen } = await startLockUp();
    await company.supervisor.ok('PATCH', `/assignments/${visit.id}`, { work: 'unlock' });
    await company.pass(20 * MINUTE);
    await officer.apply(report());
    expect((await seen()).status).toBe('assigned');
  });
});

describe('an unplanned patrol', () => {
  async function start() {
    const company = await startCompany();
    await company.startShift();
    const propertyId = company.property.id;
    const unplanned = () =>
      creation('assignment', { propertyId, unplanned: true, startedAt: company.at() });
    return { company, officer: company.officer, propertyId, unplanned };
  }

  test('is kept though its officer lost the visit before it arrived', async () => {
    const { company, officer, unplanned } = await start();
    const beat = await company.addBeat();
    await company.addSchedule(beat);
    const made = unplanned();
    const officerIds = beat.officerIds.map(() => null);
    await company.supervisor.ok('PATCH', `/beats/${beat.id}`, { officerIds });
    expect(await company.supervisor.all('uncovered')).not.toEqual([]);
    expect(await officer.outcome(made)).toBe('applied');
  });

  test('needs a visit there that night, or a regular officer', async () => {
    const { company, officer, propertyId, unplanned } = await start();
    await company.assign(officer, { dueFrom: company.at(2 * DAY), dueTo: company.at(3 * DAY) });
    await company.assign(company.colleague);
    expect(await officer.outcome(unplanned())).toBe('forbidden');

    const name = (regularOfficerIds: string[]) =>
      company.supervisor.ok('PATCH', `/properties/${propertyId}`, { regularOfficerIds });
    await name([officer.id]);
    expect(await officer.sees('property', propertyId)).toMatchObject({ regular: true });
    await name([]);
    expect(await officer.outcome(unplanned())).toBe('applied');
    expect((await officer.sees('property', propertyId)).accessNotes).toBeUndefined();
    await company.pass(DAY + HOUR);
    expect(await officer.outcome(unplanned())).toBe('forbidden');
  });

  test('fulfils no planned visit, is in no figure, and is never missed', async () => {
    const { company, officer, unplanned } = await start();
    const planned = await company.assign();
    const [walked, left] = [await officer.apply(unplanned()), await officer.apply(unplanned())];
    for (const stop of [0, 1, 2]) await officer.apply(company.scan(walked, stop));
    await company.pass(DAY);
    const visits = await company.supervisor.all('assignment');
    const statusOf = ({ id }: { id: string }) => visits.find((v) => v.id === id).status;
    expect([planned, walked, left].map(statusOf)).toEqual(['missed', 'completed', 'in_progress']);
    expect(countedVisits(visits, company.server.clock.ms)).toMatchObject([{ id: planned.id }]);
  });
});
