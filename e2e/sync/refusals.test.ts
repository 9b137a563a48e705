import { ALARM_STATUSES, MINUTE, SECOND } from '@patrol/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { unsentEntries } from '@/lib/services/store/outbox';
import { discardSetAside } from '@/lib/services/sync/setAside';
import { viewAlarms } from '@/lib/services/work/queries/alarms';
import { keepAsPatrolNote } from '@/lib/services/work/commands/lockedRemarks';
import {
  addScanPhoto,
  checkIn,
  finishPatrol,
  setScanNote,
} from '@/lib/services/work/commands/patrols';
import { addReportPhoto, createReport, submitReport } from '@/lib/services/work/commands/reports';
import { endOwnShift, startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import type { StandIn } from '../../testkit/server/standIn';
import { clearAlarm, fixAt, heldOn, pendingOn, shot, startCompany } from './rig';

/** Plants a fault that any record holding the text draws. Gives the way to remove it. */
async function failToStore({ deps: { db } }: StandIn, text: string) {
  await sql`create trigger fault before insert on records when instr(new.body, ${sql.lit(text)})
    begin select raise(abort, 'planted by the test'); end`.execute(db);
  return () => sql`drop trigger fault`.execute(db);
}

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

test('records that the server fails to store let the others pass, and follow once it can', async () => {
  const { server, api, property, phone, pass } = await startCompany();
  const { session } = await phone();
  await startShift(session);
  await recordFixes(session, [fixAt(session, property)]);
  for (let count = 0; count < 20; count++) {
    const narrative = count % 7 ? 'Glass.' : 'Draws a fault.';
    const content = { type: 'incident', propertyId: property.id, narrative } as const;
    await submitReport(session, await createReport(session, content));
  }
  const mend = await failToStore(server, 'Draws a fault');

  await session.sync.upload();
  expect(await api.all('report')).toHaveLength(17);
  expect(await pendingOn(session)).toMatchObject({ total: 3, setAside: [] });
  const reason = { message: 'The server failed to store this. Try again.' };
  expect(await session.store.read(unsentEntries)).toMatchObject([reason, reason, reason]);

  await mend();
  await pass(MINUTE);
  await session.sync.upload();
  const numbers = (await api.all('report')).map(({ number }) => number);
  expect(numbers).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
});

test('a database that takes no writes is not blamed on any record', async () => {
  const { server, property, phone } = await startCompany();
  const { session } = await phone();
  await startShift(session);
  await recordFixes(session, [fixAt(session, property)]);
  await sql`pragma query_only = on`.execute(server.deps.db);
  await session.sync.upload();
  await sql`pragma query_only = off`.execute(server.deps.db);

  expect(session.sync.status.getState().error).toBe('The server has a fault.');
  expect(await session.store.read(unsentEntries)).toMatchObject([{ error: null, notBefore: 0 }]);
});

test("a patrol's end and its report wait for a note that the server failed to store", async () => {
  const { server, api, officer, property, checkpoints, phone, pass } = await startCompany();
  const { id } = await api.assignPatrol(property, officer);
  const { session } = await phone();
  await startShift(session);
  const scan = await checkIn(session, id, checkpoints[0]!.id, fixAt(session, checkpoints[0]!));
  await setScanNote(session, scan.id, 'Window broken.');
  await submitReport(session, await finishPatrol(session, id, 'Called away.'));
  const mend = await failToStore(server, 'Window broken');
  await session.sync.syncNow();
  expect(await api.all('assignment')).toMatchObject([{ completedAt: null }]);
  expect(await api.all('report')).toEqual([]);

  await mend();
  await pass(MINUTE);
  await session.sync.upload();
  expect(await api.all('scan')).toMatchObject([{ note: 'Window broken.' }]);
  expect(await api.all('report')).toMatchObject([{ status: 'submitted' }]);
});

test('an alarm step that the server failed to store stays urgent, and ahead of the end of the shift', async () => {
  const { server, api, officer, property, phone, pass } = await startCompany();
  const { id } = await api.dispatchAlarm(property, officer);
  const { session } = await phone();
  await startShift(session);
  await clearAlarm(session, id);
  await endOwnShift(session);
  const mend = await failToStore(server, 'en_route');
  for (let attempt = 0; attempt < 10; attempt++) {
    await pass(20 * SECOND);
    await session.sync.upload();
  }
  const held = await heldOn(session, 'alarm');
  expect(await session.store.read((tx) => viewAlarms(tx, held))).toMatchObject([{ heldUp: true }]);

  await mend();
  await pass(8 * SECOND);
  await session.sync.upload();
  const [alarm] = await api.all('alarm');
  expect(alarm!.timeline.map(({ type }) => type)).toEqual(ALARM_STATUSES);
  expect((await pendingOn(session)).total).toBe(0);
});
