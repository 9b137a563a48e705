import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '@patrol/core';
import { change, creation, signIn } from '../../testkit/api/caller';
import { startServer } from '../../testkit/server/stillServer';
import { jpeg } from '../../testkit/jpeg';
import { ORIGIN } from '../../testkit/api/api';

test('a program that knows only the basic fields can do a whole night of work', async () => {
  const server = await startServer();
  const { clock } = server;
  const supervisor = await server.join('supervisor');
  const invite = {
    email: ' Night.Guard@Example.com ',
    displayName: 'Night guard',
    role: 'officer',
  };
  const { password } = await supervisor.ok('POST', '/users', invite);
  const officer = await signIn(server.url, 'NIGHT.guard@example.com', password);

  const client = await supervisor.ok('POST', '/clients', { name: 'Example Storage' });
  const site = { clientId: client.id, name: 'Depot', address: '1 Example Road', ...ORIGIN };
  const { id: propertyId } = await supervisor.ok('POST', '/properties', site);
  const gate = { propertyId, label: 'Gate', radiusM: 30, order: 1, ...ORIGIN };
  const checkpoint = await supervisor.ok('POST', '/checkpoints', gate);
  const plan = { propertyId, officerId: officer.id, dueFrom: clock.at(), dueTo: clock.at(HOUR) };
  const { id: assignmentId } = await supervisor.ok('POST', '/assignments', plan);

  const userId = officer.id;
  const shift = await officer.apply(
    creation('shift', { userId, startedAt: clock.at(), endedAt: null, status: 'ended' }),
  );
  expect(shift.status).toBe('active');
  clock.ms += MINUTE;
  const fix = { ...ORIGIN, accuracyM: 8, recordedAt: clock.at() };
  const point = { id: randomUUID(), shiftId: shift.id, userId, ...fix };
  const sent = await officer.ok('POST', '/sync', { points: [{ ...point, synced: false }] });
  expect(sent.points).toEqual({ received: 1, rejected: [] });
  expect(await supervisor.ok('GET', '/positions')).toMatchObject([
    { userId, shiftId: shift.id, ...fix, lastContactAt: clock.at() },
  ]);
  expect(await supervisor.ok('GET', `/shifts/${shift.id}/points`)).toMatchObject([point]);

  const checkIn = { assignmentId, checkpointId: checkpoint.id, scannedAt: clock.at(), ...ORIGIN };
  await officer.apply(creation('scan', { ...checkIn, distanceM: 0, photoIds: [] }));
  const patrol = await officer.sees('assignment', assignmentId);
  const finish = { ...patrol, completedAt: clock.at() };
  expect(
    await officer.apply(change('assignment', assignmentId, finish, patrol.updatedAt)),
  ).toMatchObject({ status: 'completed', startedAt: clock.at() });

  const dispatch = { propertyId, type: 'fire', assignedTo: userId, dispatchedBy: supervisor.id };
  const { id: alarmId } = await supervisor.ok('POST', '/alarms', dispatch);
  const step = (body: object) => officer.ok('POST', `/alarms/${alarmId}/status`, body);
  for (const status of ['acknowledged', 'en_route', 'on_scene']) await step({ status });
  const alarm = await step({ status: 'cleared', outcome: 'secured', narrative: 'Burnt toast.' });
  expect(Object.keys(alarm.statusTimes)).toHaveLength(5);
  expect(await officer.all('report')).toMatchObject([
    { type: 'patrol', assignmentId, status: 'draft' },
    { type: 'alarm', alarmId, status: 'draft', narrative: 'Burnt toast.' },
  ]);

  const escort = { authorId: userId, propertyId, type: 'service', narrative: 'Escorted staff.' };
  const report = await officer.apply(
    creation('report', {
      ...escort,
      occurredAt: clock.at(),
      status: 'submitted',
      syncState: 'local',
    }),
  );
  const picture = await jpeg();
  const fields = { id: randomUUID(), reportId: report.id, takenAt: clock.at(), lat: '51.5' };
  const { body: photo } = await officer.upload(fields, picture);
  expect(await supervisor.ok('GET', photo.remotePath)).toEqual(picture);

  const review = (body: object) => supervisor.ok('POST', `/reports/${report.id}/review`, body);
  await review({ status: 'returned', reviewComment: 'Where to?' });
  const returned = await officer.sees('report', report.id);
  expect(returned).toMatchObject({ status: 'returned', reviewComment: 'Where to?' });
  const again = { ...returned, narrative: 'Escorted staff to the car park.', status: 'submitted' };
  await officer.apply(change('report', report.id, again, returned.updatedAt));
  expect(await review({ status: 'approved' })).toMatchObject({ number: 1, version: 2 });

  await officer.apply(
    change('shift', shift.id, { ...shift, endedAt: clock.at() }, shift.updatedAt),
  );
  expect(await supervisor.ok('GET', '/positions')).toEqual([]);
  await officer.ok('POST', '/auth/sign-out');
  expect((await officer.call('GET', '/sync')).status).toBe(401);
});
