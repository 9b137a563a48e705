import { randomUUID } from 'node:crypto';
import { HOUR, type AnyRecord, type Kind } from '@patrol/core';
import { expect, test } from 'vitest';
import { Caller, change, creation, signIn, type Member } from '../../testkit/api/caller';
import { startCompany, type Company } from '../../testkit/api/company';
import { noisyJpeg } from '../../testkit/jpeg';
import { restoreAndCheck, restoreSnapshot, takeSnapshot } from '../../testkit/server/snapshot';

const returned = (kind: Kind, record: AnyRecord) => ({
  ...{ changeId: randomUUID(), kind, id: record.id },
  ...{ record, seal: record.seal },
});

const again = ({ server }: Company, { user, password }: Member) =>
  signIn(server.url, user.email, password);

test('after a restore only a supervisor with the code signs in, until they finish it', async () => {
  const { server, supervisor, officer } = await startCompany();
  const { epoch } = await officer.ok('GET', '/sync');
  const code = await restoreSnapshot(server.deps, await takeSnapshot(server.deps.db));
  const signInAs = ({ user: { email }, password }: Member, restoreCode?: string) =>
    server.stranger.call('POST', '/auth/sign-in', { email, password, restoreCode });

  expect((await officer.call('GET', '/sync')).status).toBe(401);
  const pending = { status: 403, body: { error: 'restore_pending' } };
  expect(await signInAs(supervisor)).toMatchObject(pending);
  expect(await signInAs(supervisor, 'abcd-abcd')).toMatchObject(pending);
  expect(await signInAs(officer, code)).toMatchObject(pending);

  const { body } = await signInAs(supervisor, ` ${code.toUpperCase().replaceAll('-', ' ')}`);
  expect(body).toMatchObject({ restore: { pending: true } });
  expect(body.epoch).not.toBe(epoch);
  await new Caller(server.url, body.token).ok('POST', '/restore/finish');
  expect(await signInAs(officer)).toMatchObject({
    status: 200,
    body: { restore: { pending: false } },
  });
});

test('`replay` lifts no rule', async () => {
  const company = await startCompany();
  const { officer, colleague, supervisor } = company;
  const patrol = await company.assign();
  await company.startShift();
  await officer.apply(company.scan(patrol, 0));
  const move = { ...change('assignment', patrol.id, { officerId: colleague.id }), replay: true };
  expect(await supervisor.outcome(move)).toBe('already_started');

  const path = `/alarms/${(await company.dispatch()).id}`;
  await supervisor.ok('POST', `${path}/stand-down`, { outcome: 'secured', reason: 'Over' });
  const reassign = { assignedTo: colleague.id, reason: 'Closer', replay: true };
  expect((await supervisor.call('POST', `${path}/reassign`, reassign)).status).toBe(409);
});

test('a version that the server did not issue is refused, and an older one changes nothing', async () => {
  const company = await startCompany();
  const { officer, supervisor, server } = company;
  const backup = await takeSnapshot(server.deps.db);
  const submitted = await officer.apply(company.report({ status: 'submitted' }));
  const review = { status: 'approved' };
  const approved = await supervisor.ok('POST', `/reports/${submitted.id}/review`, review);
  expect(await officer.apply(returned('report', submitted))).toEqual(approved);

  await restoreAndCheck(server.deps, backup);
  const phone = await again(company, officer);
  const results = await phone.push(
    returned('report', { ...submitted, status: 'approved' }),
    returned('report', { ...approved, narrative: 'Nothing happened.' }),
    { ...returned('report', approved), id: randomUUID() },
    returned('scan', approved),
    {
      ...returned('report', approved),
      record: null,
      seal: `${approved.seal}longer than a signature`,
    },
  );
  expect(results.map(({ error }) => error)).toEqual(Array(5).fill('invalid'));
  expect(await phone.all('report')).toEqual([]);
});

test('an officer cannot bring back a role of their own', async () => {
  const company = await startCompany();
  const { officer, supervisor, server } = company;
  const backup = await takeSnapshot(server.deps.db);
  const promoted = await supervisor.ok('PATCH', `/users/${officer.id}`, { role: 'supervisor' });
  await restoreAndCheck(server.deps, backup);
  const phone = await again(company, officer);
  expect(await phone.apply(returned('user', promoted))).toMatchObject({ role: 'officer' });
});

test('a photo comes back only with the file that was first stored', async () => {
  const company = await startCompany();
  const { officer, server } = company;
  const { id: reportId } = await officer.apply(company.report());
  const backup = await takeSnapshot(server.deps.db);
  const [bytes, other] = [await noisyJpeg(16), await noisyJpeg(24)];
  const fields = { id: randomUUID(), reportId, takenAt: company.at() };
  const photo = (await officer.upload(fields, bytes)).body;

  await restoreAndCheck(server.deps, backup);
  const phone = await again(company, officer);
  expect(await phone.apply(returned('photo', photo))).toBeNull();
  const form = { returned: JSON.stringify(photo) };
  expect((await phone.upload(form, other)).status).toBe(400);
  expect((await phone.upload(form, bytes)).body).toEqual(photo);
});

test("a patrol that the restored server took for missed is completed by its officer's copy", async () => {
  const company = await startCompany();
  const { officer, colleague, supervisor, server } = company;
  const { id } = await company.assign(colleague);
  await company.startShift();
  const backup = await takeSnapshot(server.deps.db);
  await supervisor.ok('PATCH', `/assignments/${id}`, { officerId: officer.id });
  const scans = [];
  for (const stop of [0, 1, 2]) scans.push(await officer.apply(company.scan({ id }, stop)));
  const walked = await officer.sees('assignment', id);

  await restoreAndCheck(server.deps, backup);
  await company.pass(2 * HOUR);
  const desk = await again(company, supervisor);
  expect(await desk.sees('assignment', id)).toMatchObject({ status: 'missed' });
  const phone = await again(company, officer);
  await phone.push(returned('assignment', walked), ...scans.map((scan) => returned('scan', scan)));
  expect(await desk.sees('assignment', id)).toMatchObject({
    ...{ status: 'completed', officerId: officer.id, tally: walked.tally },
    earlierRuns: [{ officerId: colleague.id }],
  });
});

test('a decision is back in the history though the later submission returns first', async () => {
  const company = await startCompany();
  const { officer, supervisor, server } = company;
  const backup = await takeSnapshot(server.deps.db);
  const first = await officer.apply(company.report({ status: 'submitted' }));
  const path = `/reports/${first.id}`;
  await company.pass(HOUR);
  await supervisor.ok('POST', `${path}/review`, { status: 'returned', reviewComment: 'Where?' });
  await company.pass(HOUR);
  const second = await officer.apply(change('report', first.id, { status: 'submitted' }));

  await restoreAndCheck(server.deps, backup);
  const phone = await again(company, officer);
  await phone.push(returned('report', second), returned('report', first));
  const history = await phone.ok('GET', `${path}/history`);
  expect(history).toMatchObject(
    ['submitted', 'returned', 'submitted'].map((status) => ({ report: { status } })),
  );
});

test("a regular officer's unplanned patrol is kept though a later list comes back first", async () => {
  const company = await startCompany();
  const { officer, supervisor, server, property } = company;
  const name = (regularOfficerIds: string[]) =>
    supervisor.ok('PATCH', `/properties/${property.id}`, { regularOfficerIds });
  await name([officer.id]);
  await company.startShift();
  const backup = await takeSnapshot(server.deps.db);
  const later = await name([]);

  await restoreAndCheck(server.deps, backup);
  await (await again(company, supervisor)).apply(returned('property', later));
  const patrol = { propertyId: property.id, unplanned: true, startedAt: company.at() };
  const phone = await again(company, officer);
  expect(await phone.outcome(creation('assignment', patrol))).toBe('applied');
});
