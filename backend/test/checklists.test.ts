import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { HOUR, type Report } from '@patrol/core';
import { completeService } from '../../core/test/serviceSamples';
import { ORIGIN } from '../../testkit/api/api';
import { change } from '../../testkit/api/caller';
import { Company } from '../../testkit/api/company';
import { pdfText } from '../../testkit/pdfText';
import { openStillServer } from '../../testkit/server/stillServer';

let company: Company;
beforeEach(async () => {
  company = await Company.on(await openStillServer());
});
afterEach(() => company.server.close());

const CHLORINE = { key: 'chlorine', label: 'Chlorine level', demands: 'reading', unit: 'mg/l' };
const POOL = { work: 'pool', name: 'Pool check', items: [CHLORINE] };
const lockUp = () => completeService('lock_up', company.server.clock.ms - HOUR, ORIGIN);
const poolCheck = (reading?: string) => ({
  ...lockUp(),
  ...{ kind: 'pool', answers: {}, checklist: { chlorine: { state: 'ok', reading } } },
});
const addList = (list: object) => company.supervisor.ok('POST', '/checklists', list);
const save = (service: object, status = 'draft'): Promise<Report> =>
  company.officer.apply(company.report({ type: 'service', service, status }));
const submission = (report: Report, service: object) =>
  change('report', report.id, { service, status: 'submitted' });
const printed = async ({ id }: Report) =>
  pdfText(await company.supervisor.ok('GET', `/reports/${id}/pdf`));

test('a report is held to the list that it began with, and prints it and its name', async () => {
  const { id } = await addList(POOL);
  const draft = await save(poolCheck());
  const items = [{ key: 'gate', label: 'Gate shut' }];
  await company.supervisor.ok('PATCH', `/checklists/${id}`, { name: 'Spa check', items });
  await company.supervisor.ok('PATCH', `/checklists/${id}`, { active: false });

  await expect(company.officer.apply(submission(draft, poolCheck()))).rejects.toThrow(
    'Enter the reading',
  );
  const text = await printed(await company.officer.apply(submission(draft, poolCheck('١,٥٠'))));
  expect(text).toContain('Pool check');
  expect(text).toContain('Chlorine level Reading: 1.50 mg/l');
  expect(text).not.toMatch(/Spa check|Gate shut/);
});

test('a returned report cannot swap its list for an easier one', async () => {
  await addList(POOL);
  const report = await save(poolCheck('2'), 'submitted');
  const review = { status: 'returned', reviewComment: 'Read it again' };
  await company.supervisor.ok('POST', `/reports/${report.id}/review`, review);
  const easier = { ...poolCheck(), checklist: {}, form: { name: 'Pool check', items: [] } };
  await expect(company.officer.apply(submission(report, easier))).rejects.toThrow('Chlorine level');
});

test("a program that sends no copy has the built-in list, whatever the company's", async () => {
  await addList({ work: 'lock_up', items: [CHLORINE] });
  const report = await save(lockUp(), 'submitted');
  expect(report.service).toEqual(lockUp());
  expect(await printed(report)).toContain('All areas walked');
});

test("the company's own kind can be planned until it is retired", async () => {
  const beat = await company.addBeat(null);
  const plan = () => company.addSchedule(beat, { work: 'pool' });
  await expect(plan()).rejects.toThrow('kind of service');
  const { id } = await addList(POOL);
  const schedule = await plan();
  await company.supervisor.ok('PATCH', `/checklists/${id}`, { active: false });
  await expect(plan()).rejects.toThrow('kind of service');
  await company.supervisor.ok('PATCH', `/schedules/${schedule.id}`, { active: false });
});

test('a checklist that does not fit among the others is refused', async () => {
  await addList(POOL);
  const propertyId = company.property.id;
  const photos = Array.from({ length: 11 }, (_, n) => ({
    ...CHLORINE,
    key: `p${n}`,
    demands: 'photo',
  }));
  for (const [list, why] of [
    [POOL, 'such a checklist already'],
    [{ work: 'spa' }, 'Enter a name'],
    [{ work: 'spa', name: 'lock-up' }, 'already a kind of work'],
    [{ work: 'patrol', name: 'Walk' }, 'A patrol has checkpoints'],
    [{ work: 'spa', propertyId }, 'Add this kind of service first'],
    [{ work: 'pool', propertyId: randomUUID() }, 'property'],
    [{ work: 'unlock', name: 'Open up' }, 'takes a name'],
    [{ work: 'unlock', items: [CHLORINE, CHLORINE] }, 'a key of its own'],
    [{ work: 'unlock', items: [{ ...CHLORINE, key: 'constructor' }] }, 'Choose another key'],
    [{ work: 'unlock', items: photos }, 'no more items can demand one'],
  ] as const) {
    await expect(addList(list)).rejects.toThrow(why);
  }
});
