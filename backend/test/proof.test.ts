import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, generatedReportId, HOUR, MINUTE, offsetM } from '@patrol/core';
import { completeService } from '../../core/test/serviceSamples';
import { pdfText } from '../../testkit/pdfText';
import { change } from '../../testkit/api/caller';
import { startCompany, type Company } from '../../testkit/api/company';
import { ORIGIN } from '../../testkit/api/api';

const printed = async ({ supervisor }: Company, id: string) =>
  (await pdfText(await supervisor.ok('GET', `/reports/${id}/pdf`))).replace(/Printed [^.]*/g, '');

async function approve(company: Company, subject: { id: string }) {
  const id = generatedReportId(subject.id, company.officer.id);
  await company.officer.apply(change('report', id, { status: 'submitted' }));
  await company.supervisor.ok('POST', `/reports/${id}/review`, { status: 'approved' });
  await company.pass(MINUTE);
  return id;
}

describe('an approved report', () => {
  test('prints the same after the office has edited what it rests on, and marks late facts', async () => {
    const company = await startCompany();
    const { officer, supervisor, checkpoints } = company;
    const edit = (path: string, { id }: { id: string }, fields: object) =>
      supervisor.ok('PATCH', `/${path}/${id}`, fields);
    const patrol = await company.assign();
    await company.startShift();
    await company.pass(2 * HOUR);
    await edit('clients', company.client, { name: 'At approval' });
    await officer.push(
      ...[0, 1, 2].map((index) => company.scan(patrol, index)),
      change('assignment', patrol.id, { completedAt: company.at() }),
    );
    const id = await approve(company, patrol);
    const approved = await printed(company, id);
    expect(approved).toMatch(/At approval.*Finished late/);
    expect(approved).not.toContain('after the report was approved');

    const buyer = await supervisor.ok('POST', '/clients', { name: 'Buyer' });
    for (const name of ['Renamed', 'Renamed again'])
      await edit('clients', company.client, { name });
    await edit('properties', company.property, { clientId: buyer.id, address: '2 Other Road' });
    await edit('checkpoints', checkpoints[0]!, { label: 'Vault' });
    await edit('users', officer, { displayName: 'Someone else' });
    expect(await printed(company, id)).toBe(approved);

    const skip = {
      id: randomUUID(),
      checkpointId: checkpoints[0]!.id,
      at: company.at(),
      reason: 'Shut',
    };
    await officer.apply(change('assignment', patrol.id, { skips: [skip] }));
    expect(await printed(company, id)).toContain('Added to after the report was approved');
  });

  test("keeps its alarm's type, and marks a later entry in the timeline", async () => {
    const company = await startCompany();
    const { officer, supervisor } = company;
    await company.startShift();
    const alarm = await company.dispatch();
    const clearing = { outcome: 'secured', narrative: 'Shut.', ...ORIGIN };
    for (const status of ['acknowledged', 'en_route', 'on_scene', 'cleared']) {
      await officer.ok('POST', `/alarms/${alarm.id}/status`, { status, ...clearing });
    }
    const id = await approve(company, alarm);
    await supervisor.ok('PATCH', `/alarms/${alarm.id}`, { type: 'fire' });
    await officer.ok('POST', `/alarms/${alarm.id}/decline`, { reason: 'Afterthought' });
    expect(await printed(company, id)).toMatch(
      /Alarm type Intrusion.*Afterthought Added to after the report was approved/,
    );
  });
});

describe('work is not shown as more than it was', () => {
  test('a scan outside the shift that it names is kept, and flagged on its row and the result', async () => {
    const company = await startCompany();
    const { officer } = company;
    const patrol = await company.assign();
    const { id: shiftId } = await company.startShift(officer, { endedAt: company.at(MINUTE) });
    await officer.apply(company.scan(patrol, 0, { shiftId }));
    await company.pass(10 * MINUTE);
    expect((await officer.apply(company.scan(patrol, 1, { shiftId }))).flags).toEqual([
      'shift_ended',
    ]);
    await officer.push(
      company.scan(patrol, 2, { shiftId }),
      change('assignment', patrol.id, { completedAt: company.at() }),
    );
    expect(await printed(company, generatedReportId(patrol.id, officer.id))).toMatch(
      /Result Completed Shift had already been ended.*Door 2 .*Checked in Shift had already been ended/,
    );
    const before = company.scan(patrol, 0, { shiftId, scannedAt: company.at(-HOUR) });
    expect((await officer.apply(before)).flags).toEqual(['wrong_clock']);
  });

  test('an arrival that is dated before the dispatch is flagged beside the response time', async () => {
    const company = await startCompany();
    await company.startShift();
    await company.pass(HOUR);
    const alarm = await company.dispatch();
    const step = (status: string, fields: object = {}) =>
      company.officer.ok('POST', `/alarms/${alarm.id}/status`, { status, ...ORIGIN, ...fields });
    for (const status of ['acknowledged', 'en_route']) await step(status);
    await step('on_scene', { at: company.at(-30 * MINUTE) });
    await step('cleared', { outcome: 'secured', narrative: 'Shut.' });
    expect(await printed(company, generatedReportId(alarm.id, company.officer.id))).toContain(
      'Time to scene 0 s Reached the server 1 Mar 2027, 23:00 UTC, 30 min later Dated before the step that led to it',
    );
  });

  test('an alarm report with no alarm behind it is only a note', async () => {
    const company = await startCompany();
    const { id } = await company.officer.apply(company.report({ type: 'alarm' }));
    const text = await printed(company, id);
    expect(text).toMatch(/Alarm note.*not the record of an alarm/);
    expect(text).not.toContain('Alarm report');
  });

  test('a time that is still to come is kept and flagged, typed or stamped', async () => {
    const company = await startCompany();
    const service = completeService('lock_up', company.server.clock.ms, ORIGIN);
    for (const fields of [
      { occurredAt: company.at(HOUR), timeTyped: true },
      { type: 'service', service },
    ]) {
      const { id } = await company.officer.apply(
        company.report({ ...fields, status: 'submitted' }),
      );
      expect(await printed(company, id)).toContain('Gives a time that was still to come');
    }
  });
});

describe('an officer cannot help themselves to', () => {
  test('access notes, by starting an old patrol or dating a start in the future', async () => {
    const company = await startCompany();
    const { officer, property } = company;
    const [old, current] = [await company.assign(), await company.assign()];
    await company.startShift();
    await officer.apply(change('assignment', current.id, { startedAt: company.at(900 * DAY) }));
    await company.pass(2 * DAY);
    expect((await officer.sees('property', property.id)).accessNotes).toBeUndefined();
    await officer.apply(change('assignment', old.id, { startedAt: company.at() }));
    expect((await officer.sees('property', property.id)).accessNotes).toBeUndefined();
  });

  test("a checkpoint's place and instruction, by naming it in a draft", async () => {
    const company = await startCompany();
    const { id: checkpointId } = company.checkpoints[0]!;
    const secret = { instruction: 'Key under the mat', ...offsetM(ORIGIN, 77, 0) };
    await company.supervisor.ok('PATCH', `/checkpoints/${checkpointId}`, secret);
    const { id } = await company.officer.apply(company.report({ checkpointId }));
    const dossier = JSON.stringify(await company.officer.ok('GET', `/reports/${id}/dossier`));
    expect(dossier).not.toContain(secret.instruction);
    expect(dossier).not.toContain(secret.lat);
  });
});
