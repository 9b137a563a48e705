import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, offsetM } from '@patrol/core';
import { change, creation } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { jpeg } from '../../testkit/jpeg';
import { ORIGIN } from '../../testkit/api/api';

describe('what other programs write', () => {
  test('null stands for a field that is left out, and changes nothing in an edit', async () => {
    const company = await startCompany();
    const { supervisor, officer } = company;
    const blanks = { id: null, changeId: null, active: null, contactNote: null };
    const { id } = await supervisor.ok('POST', '/clients', { name: 'Retired', ...blanks });
    await supervisor.ok('PATCH', `/clients/${id}`, { active: false });
    expect((await supervisor.ok('PATCH', `/clients/${id}`, blanks)).active).toBe(false);
    expect((await supervisor.call('PATCH', `/clients/${id}`, { name: null })).status).toBe(400);

    await company.startShift();
    const scan = company.scan(await company.assign(), 0, { note: null, photoIds: null });
    const report = company.report({ narrative: null, status: null, reviewComment: null });
    const batch = { changes: [scan, report], points: null, since: null };
    const { results } = await officer.ok('POST', '/sync', batch);
    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    const step = { status: 'acknowledged', changeId: null, at: null, outcome: null };
    await officer.ok('POST', `/alarms/${(await company.dispatch()).id}/status`, step);
    const form = {
      id: randomUUID(),
      reportId: report.id,
      scanId: 'null',
      lat: 'null',
      lng: '5e-05',
    };
    const photo = await officer.upload({ ...form, takenAt: company.at() }, await jpeg());
    expect(photo.body).toMatchObject({ scanId: null, lat: null, lng: 0.00005 });
  });

  test.each([
    '2027-03-02T00:30:00+02:00',
    '2027-03-02T00:30:00.000000+0200',
    '2027-03-02T00:30+02',
    '2027-03-01T17:30:00-05:00',
    '2027-03-01T22:30:00Z',
  ])('%s is one moment in a record, and in a query with its plus unescaped', async (time) => {
    const company = await startCompany();
    const { officer } = company;
    await company.pass(HOUR);
    const report = await officer.apply(company.report({ occurredAt: time }));
    expect(report.occurredAt).toBe('2027-03-01T22:30:00.000Z');
    expect((await officer.ok('GET', `/sync?since=${time}`)).changes).toMatchObject([
      { id: report.id },
    ]);
    expect((await officer.ok('GET', `/reports?from=${time}&to=${time}`)).reports).toEqual([report]);
  });

  test('a time without a zone and a body in another encoding are refused by name', async () => {
    const { supervisor } = await startCompany();
    const zoneless = await supervisor.call('GET', '/sync?since=2027-03-01T22:00:00');
    expect(zoneless.body.message).toContain('with its zone');
    const body = Buffer.from('{"name":"Müller"}', 'latin1');
    expect((await supervisor.send('POST', '/clients', { body })).body.message).toContain('UTF-8');
  });

  test('a base from 1970 is only stale: a fact ignores it and an edit conflicts', async () => {
    const company = await startCompany();
    const { officer } = company;
    const [shift, report] = [await company.startShift(), await officer.apply(company.report())];
    const base = new Date(0).toISOString();
    expect(
      await officer.push(
        change('shift', shift.id, { endedAt: company.at() }, base),
        change('report', report.id, { narrative: 'Other.' }, base),
      ),
    ).toMatchObject([{ status: 'applied' }, { status: 'conflict' }]);
  });

  test('a changeId need not be a UUID, and belongs to its user', async () => {
    const company = await startCompany();
    const { officer, supervisor } = company;
    const client = await supervisor.ok('POST', '/clients', { name: 'Once', changeId: 'c-1' });
    expect(await supervisor.ok('POST', '/clients', { name: 'Once', changeId: 'c-1' })).toEqual(
      client,
    );
    expect(await officer.outcome({ ...company.report(), changeId: 'c-1' })).toBe('applied');

    await company.startShift();
    const path = `/alarms/${(await company.dispatch()).id}/status`;
    await officer.ok('POST', path, { status: 'acknowledged', changeId: 'c-2' });
    const standDown = { status: 'cleared', outcome: 'other', narrative: 'Test', changeId: 'c-2' };
    expect((await supervisor.ok('POST', path, standDown)).status).toBe('cleared');
  });
});

describe('a batch', () => {
  test('may put children before their parents', async () => {
    const company = await startCompany();
    const { supervisor } = company;
    const client = creation('client', { name: 'New' });
    const property = creation('property', { ...company.property, clientId: client.id });
    const propertyId = property.id;
    const checkpoint = creation('checkpoint', { ...company.checkpoints[0], propertyId });
    const due = { dueFrom: company.at(), dueTo: company.at(HOUR) };
    const patrol = creation('assignment', { propertyId, officerId: company.officer.id, ...due });
    const setUp = await supervisor.push(patrol, checkpoint, property, client);
    const work = await company.officer.push(
      change('assignment', patrol.id, { completedAt: company.at() }),
      company.scan(patrol, 0, { checkpointId: checkpoint.id }),
      creation('shift', { startedAt: company.at() }),
    );
    expect([...setUp, ...work].map(({ status }) => status)).toEqual(Array(7).fill('applied'));
    expect(work[0]?.record).toMatchObject({ status: 'completed', completedAt: company.at() });
  });

  test('never lets a change that came too early undo a later one', async () => {
    const company = await startCompany();
    const property = creation('property', company.property);
    const first = company.report({ propertyId: property.id });
    const second = company.report({ propertyId: property.id, narrative: 'Fuller.' }, first.id);
    const results = await company.supervisor.push(first, property, second);
    expect(results[2]?.record.narrative).toBe('Fuller.');
  });
});

describe('a whole record that is sent back', () => {
  test("takes away neither a scan's photo nor its note, unless it is the present version", async () => {
    const company = await startCompany();
    const { officer } = company;
    await company.startShift();
    const scan = company.scan(await company.assign(), 0, { note: null, photoIds: [] });
    await officer.push(scan, change('scan', scan.id, { note: 'Ajar' }));
    const id = randomUUID();
    await officer.upload({ id, scanId: scan.id, takenAt: company.at() }, await jpeg());
    const kept = await officer.apply({ ...scan, changeId: randomUUID() });
    expect(kept).toMatchObject({ note: 'Ajar', photoIds: [id] });
    const edit = change('scan', scan.id, { ...kept, note: null }, kept.updatedAt);
    expect((await officer.apply(edit)).note).toBeNull();
  });

  test('is harmless as an old copy of a submitted report, and refused as a way to unlock it', async () => {
    const company = await startCompany();
    const { officer } = company;
    const draft = await officer.apply(company.report());
    const { id, updatedAt } = await officer.apply(
      change('report', draft.id, { status: 'submitted' }),
    );
    expect(await officer.outcome(change('report', id, draft, draft.updatedAt))).toBe('applied');
    expect(await officer.outcome(change('report', id, draft, updatedAt))).toBe('conflict');
    expect((await officer.sees('report', id)).status).toBe('submitted');
  });
});

describe('a patrol that is walked with the basic fields', () => {
  test('needs the checkpoints that were there at its first scan', async () => {
    const company = await startCompany();
    const patrol = await company.assign();
    await company.startShift();
    await company.pass(MINUTE);
    const scans = [0, 1, 2].map((index) => company.scan(patrol, index, { accuracyM: 0 }));
    await company.pass(MINUTE);
    await company.addCheckpoint(3);
    await company.officer.push(...scans);
    expect(await company.officer.sees('assignment', patrol.id)).toMatchObject({
      status: 'completed',
      flags: ['route_changed'],
    });
  });

  test('needs a reason to finish with a scan that was out of range', async () => {
    const company = await startCompany();
    const { officer } = company;
    const patrol = await company.assign();
    await company.startShift();
    const far = offsetM(ORIGIN, 0, 80);
    await officer.push(...[far, {}, {}].map((place, index) => company.scan(patrol, index, place)));
    const finish = change('assignment', patrol.id, { completedAt: company.at() });
    expect(await officer.outcome(finish)).toBe('reason_required');
    // A phone that knew the checkpoint to be there never asked its officer for one.
    await officer.apply(
      company.scan(patrol, 0, { ...far, checkedAgainst: { ...far, radiusM: 30 } }),
    );
    expect((await officer.apply(finish)).status).toBe('in_progress');
  });
});
