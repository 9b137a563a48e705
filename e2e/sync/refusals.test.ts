import { MINUTE, SECOND } from '@patrol/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { discardSetAside } from '@/lib/services/sync/setAside';
import { keepAsPatrolNote } from '@/lib/services/work/lockedRemarks';
import { addScanPhoto, checkIn, finishPatrol, setScanNote } from '@/lib/services/work/patrols';
import { addReportPhoto, createReport, submitReport } from '@/lib/services/work/reports';
import { startShift } from '@/lib/services/work/shifts';
import { fixAt, pendingOn, shot, startCompany } from './rig';

test("a check-in's note and photo that come after the report was submitted elsewhere become a Patrol note", async () => {
  const { server, api, officer, property, checkpoints, phone } = await startCompany();
  const patrol = await api.assignPatrol(property, officer);
  const { session } = await phone();
  await startShift(session);
  const stop = checkpoints[0]!;
  const scan = await checkIn(session, patrol.id, stop.id, fixAt(session, stop));
  await addScanPhoto(session, scan.id, await shot());
  const reportId = await finishPatrol(session, patrol.id, 'Called away.');
  server.trouble = ({ url }) => url === '/photos' && { status: 503 };
  await session.sync.syncNow();
  server.trouble = () => null;

  await setScanNote(session, scan.id, 'Padlock cut.');
  await addScanPhoto(session, scan.id, await shot());
  await (await api.as(officer)).save('report', { id: reportId, status: 'submitted' });
  await session.sync.syncNow();
  // The photo that the report lists is not held back by those that it refused.
  expect(await api.all('photo')).toMatchObject([{ scanId: scan.id }]);

  const { setAside } = await pendingOn(session);
  const noteId = await keepAsPatrolNote(session, setAside[0]!.changeId);
  await session.sync.syncNow();
  expect((await pendingOn(session)).total).toBe(0);
  expect((await api.all('report')).find(({ id }) => id === noteId)).toMatchObject({
    ...{ type: 'patrol', assignmentId: null, checkpointId: stop.id },
    ...{ narrative: 'Padlock cut.', photoIds: [expect.any(String)] },
  });
  expect(await api.all('photo')).toMatchObject([{ scanId: scan.id }, { reportId: noteId }]);
});

test('a photo whose file is gone can be discarded, so it is not pending for ever', async () => {
  const { property, phone } = await startCompany();
  const { session } = await phone();
  const id = await createReport(session, { type: 'incident', propertyId: property.id });
  await session.photos.remove(await addReportPhoto(session, id, await shot()));
  await session.sync.syncNow();

  const { setAside } = await pendingOn(session);
  expect(setAside).toMatchObject([{ error: 'photo_missing' }]);
  await discardSetAside(session, setAside[0]!.changeId);
  expect((await pendingOn(session)).total).toBe(0);
});

test('a record on which the server keeps failing lets the others pass, and follows once it can', async () => {
  const { server, api, property, phone, pass } = await startCompany();
  const { session } = await phone();
  const ids: string[] = [];
  for (let count = 0; count < 20; count++) {
    const content = { type: 'incident', propertyId: property.id, narrative: 'Glass.' } as const;
    ids.push(await createReport(session, content));
    await submitReport(session, ids[count]!);
  }
  const fault = `create trigger fault before insert on records when new.id = '${ids[7]}'
    begin select raise(abort, 'planted by the test'); end`;
  await sql.raw(fault).execute(server.deps.db);

  for (let attempt = 0; attempt < 8; attempt++) {
    await session.sync.upload();
    await pass(10 * SECOND);
  }
  expect(await api.all('report')).toHaveLength(19);
  expect(await pendingOn(session)).toMatchObject({ total: 1, setAside: [] });

  await sql`drop trigger fault`.execute(server.deps.db);
  await pass(3 * MINUTE);
  await session.sync.upload();
  expect(await api.all('report')).toHaveLength(20);
});
