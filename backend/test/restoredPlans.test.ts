import { randomUUID } from 'node:crypto';
import { asItWas, DAY, MINUTE, type AnyRecord, type Kind } from '@patrol/core';
import { expect, test } from 'vitest';
import { signIn, type Caller } from '../../testkit/api/caller';
import { assignmentsOf, startPlanned } from '../../testkit/api/planned';
import { restoreAndCheck, takeSnapshot } from '../../testkit/server/snapshot';

const returned = (kind: Kind, record: AnyRecord) => ({
  ...{ changeId: randomUUID(), kind, id: record.id },
  ...{ record, seal: record.seal },
});

/** A nightly schedule from 1 March, just backed up. */
async function backedUp() {
  const planned = await startPlanned();
  const { company, supervisor } = planned;
  const { server } = company;
  await company.pass(0);
  const backup = await takeSnapshot(server.deps.db);
  await company.pass(MINUTE);
  async function restore() {
    await restoreAndCheck(server.deps, backup);
    await company.pass(0);
    return signIn(server.url, supervisor.user.email, supervisor.password);
  }
  return { ...planned, restore };
}

test.for([
  ['closure', { type: 'holiday', firstDate: '2027-03-02' }, ['2027-03-01', '2027-03-03']],
  ['schedule', { skipDates: ['2027-03-02'] }, ['2027-03-01', '2027-03-03']],
  ['schedule', { lastDate: '2027-03-01' }, ['2027-03-01']],
  ['property', { active: false }, []],
] as const)('a visit that a lost %s %o called off is not missed', async ([kind, fields, left]) => {
  const { company, supervisor, edit, restore } = await backedUp();
  const decision = await {
    closure: () => supervisor.ok('POST', '/closures', fields),
    schedule: () => edit(fields),
    property: () => supervisor.ok('PATCH', `/properties/${company.property.id}`, fields),
  }[kind]();
  await company.pass(3 * DAY - 2 * MINUTE);
  const desk = await restore();
  const missed = async () => (await assignmentsOf(desk, 'status=missed')).map(({ date }) => date);
  expect(await missed()).toHaveLength(3);
  await desk.apply(returned(kind, decision));
  expect(await missed()).toEqual(left);
});

test('a holiday that was entered after a miss does not erase it by coming back', async () => {
  const { company, supervisor, restore } = await backedUp();
  await company.pass(DAY);
  const late = await supervisor.ok('POST', '/closures', {
    type: 'holiday',
    firstDate: '2027-03-01',
  });
  const desk = await restore();
  await desk.apply(returned('closure', late));
  expect(await assignmentsOf(desk, 'status=missed')).toMatchObject([{ date: '2027-03-01' }]);
});

test('a visit that comes back does not undo a later change to its beat', async () => {
  const { company, supervisor, colleague, beat, visits, restore } = await backedUp();
  const path = `/beats/${beat.id}`;
  await supervisor.ok('PATCH', path, { officerIds: Array(7).fill(colleague.id) });
  const [tonight] = await visits();
  expect(tonight?.officerId).toBe(colleague.id);

  await company.pass(MINUTE);
  const desk = await restore();
  await desk.ok('PATCH', path, { officerIds: Array(7).fill(supervisor.id) });
  await desk.apply(returned('assignment', tonight!));
  expect((await assignmentsOf(desk))[0]).toMatchObject({ officerId: supervisor.id });
});

test('work done under a lost edit reads as it did, though a later edit wins', async () => {
  const { company, supervisor, restore } = await backedUp();
  const path = `/properties/${company.property.id}`;
  const moments = [company.at()];
  async function edit(by: Caller, fields: object) {
    await company.pass(MINUTE);
    const edited = await by.ok('PATCH', path, fields);
    moments.push(company.at());
    await company.pass(MINUTE);
    return edited;
  }
  const buyer = await supervisor.ok('POST', '/clients', { name: 'Buyer' });
  const sold = await edit(supervisor, { name: 'Sold depot', clientId: buyer.id });
  const desk = await restore();
  await edit(desk, { name: 'New depot' });
  await desk.push(returned('client', buyer), returned('property', sold));

  const property = await desk.sees('property', sold.id);
  expect(moments.map((at) => asItWas(property, { at }))).toMatchObject([
    { name: 'North depot', clientId: company.client.id },
    { name: 'Sold depot', clientId: buyer.id },
    { name: 'New depot', clientId: company.client.id },
  ]);
});
