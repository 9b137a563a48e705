import { expect, test } from 'vitest';
import {
  countedVisits,
  DAY,
  HOUR,
  MINUTE,
  patrolState,
  remainderId,
  visitOutcome,
  visitsTouchedBy,
  weekGrid,
} from '@patrol/core';
import { change } from '../../testkit/api/caller';
import { startPlanned } from '../../testkit/api/planned';

const idsOf = (visits: { id: string }[]) => visits.map(({ id }) => id).sort();

test("cover moves one night, with the next morning's unlock, and can be taken off", async () => {
  const { company, supervisor, officer, colleague, beat } = await startPlanned();
  await company.addSchedule(beat, { work: 'unlock', from: '08:00', to: '08:30' });
  const cover = (officerId: string) =>
    supervisor.ok('POST', `/beats/${beat.id}/cover`, { date: '2027-03-05', officerId });
  await cover(colleague.id);
  const covered = (await colleague.all('assignment')).map(({ dueFrom }) => dueFrom.slice(8, 16));
  expect(covered.sort()).toEqual(['05T22:00', '06T08:00']);
  expect(await officer.all('assignment')).toHaveLength(27);
  expect((await cover(officer.id)).covers).toEqual([]);
  expect(await colleague.all('assignment')).toEqual([]);
});

test('a night with no officer is owed and missed, but is no assignment until it has one', async () => {
  const { company, supervisor, officer, colleague, beat, visits, uncovered } = await startPlanned();
  const officerIds = [officer.id, null, null, ...Array(4).fill(officer.id)];
  const edited = await supervisor.ok('PATCH', `/beats/${beat.id}`, { officerIds });
  const [tuesday, wednesday, nextTuesday, nextWednesday] = await uncovered();
  expect(await supervisor.all('assignment')).toHaveLength(11);
  const records = {
    beats: [edited],
    users: [],
    visits: [...(await visits()), ...(await uncovered())],
  };
  const [row] = weekGrid(records, '2027-03-01', company.server.clock.ms, 4);
  expect(row?.nights.map((night) => night.uncovered)).toEqual([false, true, true, false]);

  const cover = { date: '2027-03-03', officerId: colleague.id };
  await supervisor.ok('POST', `/beats/${beat.id}/cover`, cover);
  await supervisor.apply(change('uncovered', nextTuesday!.id, { officerId: colleague.id }));
  await supervisor.ok('PATCH', `/uncovered/${nextWednesday!.id}`, { withdrawn: true });
  await company.pass(DAY + 9 * HOUR);
  await supervisor.ok('PATCH', `/beats/${beat.id}`, { officerIds: Array(7).fill(officer.id) });
  expect(idsOf(await colleague.all('assignment'))).toEqual(idsOf([wednesday!, nextTuesday!]));
  expect(await uncovered()).toEqual([tuesday]);
  expect(visitOutcome(tuesday!, company.server.clock.ms)).toBe('missed');
  expect(idsOf(await visits())).not.toContain(nextWednesday!.id);
});

test('a visit done offline by the officer who had lost it is no longer uncovered', async () => {
  const { company, supervisor, officer, beat, visits, uncovered } = await startPlanned();
  const [tonight] = await visits();
  await company.startShift();
  await supervisor.ok('POST', `/beats/${beat.id}/cover`, { date: '2027-03-01', officerId: null });
  expect(await uncovered()).toHaveLength(1);
  await officer.push(...[0, 1, 2].map((stop) => company.scan(tonight!, stop)));
  await supervisor.ok('PATCH', `/beats/${beat.id}`, { name: 'Renamed' });
  expect(await uncovered()).toEqual([]);
  expect((await visits())[0]).toMatchObject({ id: tonight!.id, status: 'completed' });
});

test('handing over a half-driven beat keeps what was done, and the pair counts once', async () => {
  const { company, supervisor, officer, colleague, beat, visits } = await startPlanned({
    visits: 2,
  });
  const [first, second] = await visits();
  for (const who of [officer, colleague]) await company.startShift(who);
  await officer.apply(company.scan(first!, 0));
  await company.pass(10 * MINUTE);
  const cover = { date: '2027-03-01', officerId: colleague.id, handOver: true, changeId: 'once' };
  for (let sent = 0; sent < 2; sent++)
    await supervisor.ok('POST', `/beats/${beat.id}/cover`, cover);

  const rest = { id: remainderId(first!.id) };
  expect(idsOf(await colleague.all('assignment'))).toEqual(idsOf([rest, second!]));
  const closed = await officer.sees('assignment', first!.id);
  expect(patrolState(closed, closed.tally, company.server.clock.ms).label).toBe(
    'Handed over, 1 of 3',
  );
  expect(await officer.all('report')).toMatchObject([{ assignmentId: first!.id, status: 'draft' }]);

  for (const stop of [1, 2]) {
    await company.pass(5 * MINUTE);
    await colleague.apply(company.scan(rest, stop));
  }
  await company.pass(DAY);
  const now = company.server.clock.ms;
  const counted = countedVisits(await visits('to=2027-03-01'), now);
  expect(counted.map((visit) => visitOutcome(visit, now))).toEqual(['done', 'missed']);
});

test('only a started visit is closed, and its officer can still add what they did offline', async () => {
  const { company, supervisor, officer, visits } = await startPlanned();
  const [visit] = await visits();
  const close = (fields: object) =>
    supervisor.call('POST', `/assignments/${visit!.id}/close`, fields);
  expect((await close({})).status).toBe(409);
  await company.startShift();
  await officer.apply(company.scan(visit!, 0));
  expect((await close({ officerId: officer.id })).status).toBe(400);
  expect((await close({ reason: 'Flooded' })).body.closed).toMatchObject({ reason: 'Flooded' });
  expect((await close({})).status).toBe(409);
  await officer.push(company.scan(visit!, 1), company.scan(visit!, 2));
  expect(await visits('to=2027-03-01')).toMatchObject([{ status: 'completed' }]);
});

test("a disabled officer's visits become uncovered, and the beat's come back with them", async () => {
  const { company, supervisor, officer, visits, uncovered } = await startPlanned();
  const single = await company.assign();
  const sites = { visits: await visits(), properties: [], checkpoints: [] };
  const { ahead } = visitsTouchedBy(
    { kind: 'user', id: officer.id },
    sites,
    company.server.clock.ms,
  );
  await supervisor.ok('PATCH', `/users/${officer.id}`, { active: false });
  expect(await visits()).toEqual([]);
  expect(ahead).toHaveLength(16);
  expect(idsOf(await uncovered())).toEqual(idsOf(ahead));

  await supervisor.ok('PATCH', `/users/${officer.id}`, { active: true });
  expect(await visits()).toHaveLength(15);
  expect(idsOf(await uncovered())).toEqual([single.id]);
});

test('a visit that was moved to someone who is then disabled goes back to its beat', async () => {
  const { supervisor, officer, colleague, beat, visits } = await startPlanned();
  const [tonight] = await visits();
  await supervisor.ok('PATCH', `/assignments/${tonight!.id}`, { officerId: colleague.id });
  await supervisor.ok('PATCH', `/users/${colleague.id}`, { active: false });
  expect((await visits())[0]).toMatchObject({ officerId: officer.id, alone: [] });
  const cover = { date: '2027-03-01', officerId: colleague.id };
  expect((await supervisor.call('POST', `/beats/${beat.id}/cover`, cover)).status).toBe(400);
  expect((await supervisor.sees('beat', beat.id)).covers).toEqual([]);
});

test('a service reveals access notes, and for that night the checkpoints of an unplanned patrol', async () => {
  const { company, officer } = await startPlanned({ work: 'lock_up', weekdays: [1] });
  expect((await officer.sees('property', company.property.id)).accessNotes).toBe('Gate code 4711');
  expect(await officer.all('checkpoint')).toHaveLength(3);
  await company.pass(DAY);
  expect(await officer.all('checkpoint')).toEqual([]);
});

test.each([
  ['client', 'clients', 0],
  ['property', 'properties', 0],
  ['checkpoint', 'checkpoints', 15],
] as const)(
  'retiring the %s withdraws the visits that it was said to',
  async (kind, path, left) => {
    const { company, supervisor, beat, visits } = await startPlanned();
    const { client, property, checkpoints } = company;
    await company.addSchedule(beat, { work: 'lock_up' });
    const single = await company.assign();
    for (const { id } of checkpoints.slice(1)) {
      await supervisor.ok('PATCH', `/checkpoints/${id}`, { active: false });
    }
    const { id } = { client, property, checkpoint: checkpoints[0]! }[kind];
    const before = await visits();
    const sites = {
      visits: before,
      properties: [property],
      checkpoints: await supervisor.all('checkpoint'),
    };
    const { ahead } = visitsTouchedBy({ kind, id }, sites, company.server.clock.ms);

    await supervisor.ok('PATCH', `/${path}/${id}`, { active: false });
    expect(await visits()).toHaveLength(left);
    expect(idsOf([...ahead, ...(await visits())])).toEqual(idsOf(before));
    const putBack = () =>
      supervisor.call('PATCH', `/assignments/${single.id}`, { withdrawn: false });
    expect((await putBack()).status).toBe(400);

    await supervisor.ok('PATCH', `/${path}/${id}`, { active: true });
    expect((await putBack()).status).toBe(200);
    expect(idsOf(await visits())).toEqual(idsOf(before));
  },
);

test('a withdrawal that finds its visit uncovered is refused, not passed off as done', async () => {
  const { company, supervisor, officer, uncovered } = await startPlanned();
  const { id } = await company.assign();
  await supervisor.ok('PATCH', `/users/${officer.id}`, { active: false });
  const late = await supervisor.call('PATCH', `/assignments/${id}`, { withdrawn: true });
  expect(late).toMatchObject({ status: 409, body: { error: 'conflict' } });
  expect(idsOf(await uncovered())).toContain(id);
});
