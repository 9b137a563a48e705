import { expect, test } from 'vitest';
import { DAY, HOUR, joinConcerns, MINUTE, openCauses, type Concern } from '@patrol/core';
import { change, type Member } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { startPlanned } from '../../testkit/api/planned';
import { restoreAndCheck, takeSnapshot } from '../../testkit/server/snapshot';
import { reviewDueWatches } from '../features/concerns/watches';

const openOf = async (supervisor: Member): Promise<Concern[]> =>
  (await supervisor.ok('GET', '/concerns')).concerns;

const briefly = async (supervisor: Member) =>
  (await openOf(supervisor)).map((concern) => `${concern.type} ${openCauses(concern).length}`);

test('an uncovered night is one concern from 24 hours ahead, until it is covered', async () => {
  const { company, supervisor, officer, beat } = await startPlanned({ visits: 3 });
  await company.startShift();
  const cover = (officerId: string | null) =>
    supervisor.ok('POST', `/beats/${beat.id}/cover`, { date: '2027-03-03', officerId });
  const uncovered = async () =>
    (await supervisor.all('concern')).filter(({ type }) => type === 'uncovered');
  await cover(null);
  await company.pass(22 * HOUR - 1);
  expect(await uncovered()).toEqual([]);
  await company.pass(1);
  const [raised] = await uncovered();
  expect(raised).toMatchObject({ subjectId: beat.id, userId: null, raisedAt: company.at() });
  expect(raised?.causeIds).toHaveLength(3);

  await supervisor.ok('POST', `/concerns/${raised?.id}/answer`, {});
  await cover(officer.id);
  await company.pass(MINUTE);
  expect(await uncovered()).toMatchObject([{ endedAt: company.at() }]);
  // The old answer does not hold for a night that loses its officer again.
  await cover(null);
  expect(await openOf(supervisor)).toContainEqual(
    expect.objectContaining({ id: raised?.id, round: 2 }),
  );
});

test('an absent officer is one concern, not one for each visit that is at risk', async () => {
  const { company, supervisor, officer } = await startPlanned({
    firstDate: '2027-03-02',
    visits: 8,
  });
  await company.pass(22 * HOUR + 14 * MINUTE);
  expect(await briefly(supervisor)).toEqual([]);
  await company.pass(MINUTE);
  expect(await openOf(supervisor)).toMatchObject([{ userId: officer.id }]);
  await company.pass(2 * HOUR + 30 * MINUTE);
  expect(await briefly(supervisor)).toEqual(['shift_not_started 8']);

  const shift = await company.startShift();
  expect(await briefly(supervisor)).toEqual(['visit_at_risk 1']);
  await company.pass(HOUR + 20 * MINUTE);
  expect(await briefly(supervisor)).toEqual(['visit_missed 2']);
  await officer.apply(change('shift', shift.id, { endedAt: company.at() }));
  expect(await briefly(supervisor)).toEqual(['visits_left 6', 'visit_missed 2']);
  await company.pass(MINUTE);
  await company.startShift();
  expect(await briefly(supervisor)).toEqual(['visit_missed 2']);
});

test('one answer holds for all, names who gave it, and hides no later miss', async () => {
  const company = await startCompany();
  const { supervisor } = company;
  const other = await company.server.join('supervisor', 'Second supervisor');
  await company.assign();
  const second = await company.assign(company.officer, { dueTo: company.at(3 * HOUR) });
  await company.pass(HOUR);
  const [seen] = await openOf(other);
  const answer = (by: Member) =>
    by.ok('POST', `/concerns/${seen?.id}/answer`, { round: 1, causeIds: seen?.causeIds });
  await answer(other);
  expect(await openOf(supervisor)).toEqual([]);

  await company.pass(2 * HOUR);
  // This one was given offline, before the second miss.
  expect((await answer(supervisor)).answers).toMatchObject([{ byName: 'Second supervisor' }]);
  expect((await openOf(supervisor)).map(openCauses)).toEqual([[second.id]]);
  await supervisor.ok('POST', `/assignments/${second.id}/excuse`, { reason: 'Road closed' });
  expect(await openOf(supervisor)).toEqual([]);
});

test('scans that upload late end a miss', async () => {
  const company = await startCompany();
  await company.startShift();
  const patrol = await company.assign();
  const scans = [0, 1, 2].map((index) => company.scan(patrol, index));
  await company.pass(2 * HOUR);
  expect(await briefly(company.supervisor)).toEqual(['visit_missed 1']);
  for (const scan of scans) await company.officer.apply(scan);
  expect(await briefly(company.supervisor)).toEqual([]);
});

test('sweeps that meet at a deadline raise one concern, and later ones leave it alone', async () => {
  const company = await startCompany();
  const { deps, clock } = company.server;
  await company.assign();
  clock.ms += HOUR;
  await Promise.all([reviewDueWatches(deps), reviewDueWatches(deps)]);
  const raised = await company.supervisor.all('concern');
  expect(raised).toMatchObject([{ type: 'visit_missed', round: 1 }]);
  await company.pass(3 * DAY);
  expect(await company.supervisor.all('concern')).toEqual(raised);
});

test('shifts with no plan, a patrol entered afterwards and old misses raise nothing', async () => {
  const company = await startCompany();
  const shift = await company.startShift();
  await company.pass(HOUR);
  await company.officer.apply(change('shift', shift.id, { endedAt: company.at() }));
  await company.assign(company.officer, { dueFrom: company.at(-HOUR), dueTo: company.at(-1) });
  await company.pass(MINUTE);
  await company.assign();
  await company.pass(2 * DAY);
  expect(await company.supervisor.all('concern')).toEqual([]);
});

test('a restore raises no miss from before it, and keeps the deadlines that follow', async () => {
  const company = await startCompany();
  const { deps, clock } = company.server;
  await company.assign();
  const later = await company.assign(company.officer, { dueTo: company.at(5 * HOUR) });
  const backup = await takeSnapshot(deps.db);
  clock.ms += 2 * HOUR;
  await restoreAndCheck(deps, backup);
  await company.pass(3 * HOUR);
  const rows = deps.db.selectFrom('records').select('body').where('kind', '=', 'concern');
  expect((await rows.execute()).map(({ body }) => JSON.parse(body ?? ''))).toMatchObject([
    { type: 'visit_missed', causeIds: [later.id] },
  ]);
});

test('a miss from before the upgrade is not told with one that follows it', async () => {
  const company = await startCompany();
  const { deps, clock } = company.server;
  await company.assign();
  const later = await company.assign(company.officer, { dueTo: company.at(5 * HOUR) });
  clock.ms += 2 * HOUR;
  await deps.db.updateTable('meta').set({ watched_since: clock.ms }).execute();
  await company.pass(3 * HOUR);
  expect(await openOf(company.supervisor)).toMatchObject([{ causeIds: [later.id] }]);
});

test('answers from both sides of a restore are kept', async () => {
  const company = await startCompany();
  const patrols = [await company.assign(), await company.assign()];
  await company.pass(HOUR);
  const [concern] = (await openOf(company.supervisor)) as [Concern];
  const [a, b] = patrols.map(({ id }) => ({
    ...concern,
    answers: [{ round: 1, causeIds: [id], note: null, by: id, byName: id, at: company.at() }],
  }));
  expect(openCauses(a!)).toHaveLength(1);
  expect(openCauses(joinConcerns(a!, b!))).toEqual([]);
});
