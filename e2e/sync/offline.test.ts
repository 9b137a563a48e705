import { DAY, MINUTE, SECOND, toInstant, type LocationPoint, type Report } from '@patrol/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { shiftPoints } from '@/lib/services/store/points';
import { retrySetAside } from '@/lib/services/sync/setAside';
import { readUnsentWork } from '@/lib/services/work/queries/unsentWork';
import { housekeeping } from '@/lib/services/monitors/housekeeping';
import { checkIn, finishPatrol } from '@/lib/services/work/commands/patrols';
import { settleConflict } from '@/lib/services/work/commands/reportConflicts';
import { readConflict } from '@/lib/services/work/queries/reports';
import * as reports from '@/lib/services/work/commands/reports';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import { endOwnShift, startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import { PER_SHIFT, workOffline } from '../../testkit/phone/backlog';
import { scratchFolder } from '../../testkit/scratch';
import { fixAt, heldOn, pendingOn, shot, startCompany } from './rig';

const incident = (propertyId: string, narrative = 'The gate stood open.') =>
  ({ type: 'incident', propertyId, narrative }) as const;

test('a 12-hour backlog uploads in at most 2 requests and 120 kB', async () => {
  const { server, api } = await startCompany();
  const { session, device } = await workOffline(api, { dir: scratchFolder() });
  onTestFinished(device.close);

  // On a busy machine the pull would tire of waiting for the upload, and race it for the same page.
  vi.spyOn(session.clock.device, 'after').mockReturnValue(() => {});

  server.traffic();
  await session.sync.syncNow();
  const { requests, bytesUp, bytesDown } = server.traffic();

  expect(requests).toBeLessThanOrEqual(2);
  expect(bytesUp + bytesDown).toBeLessThanOrEqual(120_000);
  expect((await pendingOn(session)).total).toBe(0);
  const [shift] = await api.all('shift');
  expect(await api.get(`/shifts/${shift!.id}/points`)).toHaveLength(PER_SHIFT.points);
  expect(await api.all('scan')).toHaveLength(PER_SHIFT.scans);
  // The walks that nobody finished get their drafts from the server, in its own time.
  const written = (await api.all('report')).filter(({ assignmentId }) => !assignmentId);
  expect(written).toHaveLength(PER_SHIFT.reports);
});

test('a patrol finished offline at 02:55, due 03:00 and synced at 03:20 is completed', async () => {
  const { api, officer, property, checkpoints, phone, pass } = await startCompany();
  const dueTo = toInstant(Date.now() + 5 * MINUTE);
  const patrol = await api.assignPatrol(property, officer, { dueTo });
  const { session } = await phone();
  await startShift(session);
  for (const stop of checkpoints) await checkIn(session, patrol.id, stop.id, fixAt(session, stop));
  await finishPatrol(session, patrol.id);

  await pass(25 * MINUTE);
  expect(await api.all('assignment')).toMatchObject([{ status: 'missed' }]);
  await session.sync.syncNow();

  expect(await api.all('assignment')).toMatchObject([{ status: 'completed', flags: [] }]);
  expect(await api.all('report')).toMatchObject([{ status: 'draft', assignmentId: patrol.id }]);
});

test('one refused record among 20 lets the other 19 through, and can be retried', async () => {
  const { api, officer, property, phone } = await startCompany();
  const other = await api.addUser('Second Officer');
  const { session } = await phone(api.user);
  const due = { dueFrom: toInstant(Date.now()), dueTo: toInstant(Date.now() + DAY) };
  for (let index = 0; index < 20; index++) {
    const officerId = index === 7 ? other.id : officer.id;
    await createSetup(session, 'assignment', { propertyId: property.id, officerId, ...due });
  }
  await api.patch(`/users/${other.id}`, { active: false });

  await session.sync.syncNow();
  expect(await api.all('assignment')).toHaveLength(19);
  const { setAside } = await pendingOn(session);
  expect(setAside).toMatchObject([{ message: expect.stringContaining('disabled') }]);

  await api.patch(`/users/${other.id}`, { active: true });
  await retrySetAside(session);
  await session.sync.syncNow();
  expect(await api.all('assignment')).toHaveLength(20);
  expect((await pendingOn(session)).total).toBe(0);
});

test.for(
  [0, 1, 2].flatMap((step) => (['request', 'reply'] as const).map((cut) => ({ step, cut }))),
)(
  'a report with 2 photos arrives once when the $cut of step $step is cut and the app is killed',
  async ({ step, cut }) => {
    const { server, api, property, phone } = await startCompany();
    const device = await phone();
    const id = await reports.createReport(device.session, incident(property.id));
    for (let n = 0; n < 2; n++) await reports.addReportPhoto(device.session, id, await shot());
    await reports.submitReport(device.session, id);

    let requests = 0;
    server.trouble = () => requests++ >= step && { cut };
    await device.session.sync.upload();
    expect((await pendingOn(device.session)).reportIds).toEqual([id]);

    server.trouble = () => null;
    await device.restart();
    await device.session.sync.syncNow();
    expect((await pendingOn(device.session)).total).toBe(0);
    expect(await api.all('report')).toMatchObject([{ id, status: 'submitted', version: 1 }]);
    expect(await api.all('photo')).toMatchObject([{ reportId: id }, { reportId: id }]);
  },
);

test('after a 5xx the wait doubles, survives a restart, and Sync now overrides it', async () => {
  const { server, property, phone, pass } = await startCompany();
  const device = await phone();
  await reports.createReport(device.session, incident(property.id));
  server.trouble = () => ({ status: 503 });
  const attempts = async () => {
    server.calls.length = 0;
    await device.session.sync.upload();
    return server.calls.length;
  };

  for (let failure = 1; failure <= 7; failure++) {
    await pass(2 * MINUTE);
    expect(await attempts()).toBe(1);
  }
  await device.restart();
  expect(device.session.sync.status.getState().error).toBe('The server has a fault.');
  // The seventh failure earns between 32 and 64 seconds.
  expect(await attempts()).toBe(0);
  await pass(64 * SECOND);
  expect(await attempts()).toBe(1);

  server.trouble = () => null;
  await device.session.sync.syncNow();
  expect((await pendingOn(device.session)).total).toBe(0);
  expect(device.session.sync.status.getState().error).toBeNull();
});

test('a 409 that names no change acknowledges nothing', async () => {
  const { server, api, property, phone } = await startCompany();
  const { session } = await phone();
  const id = await reports.createReport(session, incident(property.id));
  server.trouble = () => ({ status: 409 });
  await session.sync.syncNow();
  expect((await pendingOn(session)).reportIds).toEqual([id]);

  server.trouble = () => null;
  await session.sync.syncNow();
  expect(await api.all('report')).toMatchObject([{ id }]);
});

test('an edit during a slow upload follows it, and conflicts with nothing', async () => {
  const { server, api, property, phone } = await startCompany();
  const { session } = await phone();
  const id = await reports.createReport(session, incident(property.id, 'First'));
  let release = () => {};
  const delayUntil = new Promise<void>((resolve) => (release = resolve));
  server.trouble = () => ({ delayUntil });

  server.calls.length = 0;
  const uploading = session.sync.upload();
  await expect.poll(() => server.calls).toEqual(['POST /sync']);
  await reports.editReport(session, id, () => ({ narrative: 'Second' }));
  await reports.submitReport(session, id);
  release();
  await uploading;

  expect(await api.all('report')).toMatchObject([{ narrative: 'Second', status: 'submitted' }]);
});

test("an approved report wins over the author's late edit, whose text and photo become a new draft", async () => {
  const { api, officer, property, phone } = await startCompany();
  const elsewhere = await api.as(officer);
  const { id } = await elsewhere.addReport(property, { narrative: 'Theirs' });
  const { session } = await phone();
  await reports.editReport(session, id, () => ({ narrative: 'Mine' }));
  await reports.addReportPhoto(session, id, await shot());
  await elsewhere.save('report', { id, status: 'submitted' });
  await api.post(`/reports/${id}/review`, { status: 'approved' });

  await session.sync.syncNow();
  const shown = { narrative: 'Theirs', status: 'approved', syncState: 'conflict' };
  expect(await heldOn(session, 'report')).toMatchObject([shown]);
  expect((await session.store.read((tx) => readConflict(tx, id)))?.mine.narrative).toBe('Mine');

  const draftId = await settleConflict(session, id, 'newDraft');
  await session.sync.syncNow();
  const texts = (await api.all('report')).map((r: Report) => [r.status, r.narrative]);
  expect(texts.sort()).toEqual([
    ['approved', 'Theirs'],
    ['draft', 'Mine'],
  ]);
  expect(await api.all('photo')).toMatchObject([{ reportId: draftId }]);
  expect((await pendingOn(session)).total).toBe(0);
});

test("a 409 on a supervisor's edit shows the server's copy, and a retry puts the edit on top", async () => {
  const { api, property, phone } = await startCompany();
  const { session } = await phone(api.user);
  await editSetup(session, 'property', property.id, { name: 'Mine' });
  await api.patch(`/properties/${property.id}`, { address: '2 New Road' });

  await session.sync.syncNow();
  const shown = { name: property.name, address: '2 New Road', syncState: 'conflict' };
  expect(await heldOn(session, 'property')).toMatchObject([shown]);

  await retrySetAside(session, (await pendingOn(session)).setAside[0]!.changeId);
  await session.sync.syncNow();
  expect(await api.all('property')).toMatchObject([{ name: 'Mine', address: '2 New Road' }]);
});

const tidyUp = (session: Session) => housekeeping(session, null as never).check();

test('after the retention period the phone drops what is uploaded and keeps what is not', async () => {
  const { api, property, phone, pass } = await startCompany();
  const { session } = await phone();
  const night = async () => {
    const shift = await startShift(session);
    await recordFixes(session, [fixAt(session, property)]);
    const id = await reports.createReport(session, incident(property.id));
    const photoId = await reports.addReportPhoto(session, id, await shot());
    await reports.submitReport(session, id);
    await endOwnShift(session);
    return { shift, id, photoId };
  };
  const uploaded = await night();
  await session.sync.syncNow();
  await api.post(`/reports/${uploaded.id}/review`, { status: 'approved' });
  await session.sync.syncNow();
  const unsent = await night();
  await tidyUp(session);

  for (const days of [20, 16]) {
    await pass(days * DAY);
    await session.sync.pull();
    await tidyUp(session);
  }

  const files = [
    await session.photos.uri(uploaded.photoId),
    await session.photos.uri(unsent.photoId),
  ];
  expect(files).toEqual([null, expect.any(String)]);
  expect(await heldOn(session, 'report')).toMatchObject([{ id: unsent.id }]);
  expect(await heldOn(session, 'shift')).toMatchObject([{ id: unsent.shift.id }]);
  expect(await heldOn(session, 'photo')).toMatchObject([{ id: unsent.photoId }]);
  const points = (id: string): Promise<LocationPoint[]> =>
    session.store.read((tx) => shiftPoints(tx, id));
  expect([await points(uploaded.shift.id), await points(unsent.shift.id)]).toMatchObject([
    [],
    [{}],
  ]);
  expect(await pendingOn(session)).toMatchObject({ reportIds: [unsent.id], points: 1 });
});

test("a shared phone also drops an earlier user's uploaded track, and keeps their unsent one", async () => {
  const { api, property, phone, pass } = await startCompany();
  const device = await phone();
  const { session: earlier } = device;
  const shift = await startShift(earlier);
  await recordFixes(earlier, [fixAt(earlier, property)]);
  await earlier.sync.syncNow();
  await pass(MINUTE);
  await recordFixes(earlier, [fixAt(earlier, property)]);

  const session = await device.signIn(await api.addUser());
  for (const wait of [0, 20 * DAY, 16 * DAY]) {
    await pass(wait);
    await session.sync.pull();
    await tidyUp(session);
  }
  expect(await earlier.store.read((tx) => shiftPoints(tx, shift.id))).toHaveLength(1);
  expect(await pendingOn(earlier)).toMatchObject({ points: 1 });
});

test('a report that was saved again after a failed upload is listed once', async () => {
  const { server, property, phone } = await startCompany();
  const { session } = await phone();
  const id = await reports.createReport(session, incident(property.id));
  server.trouble = () => ({ cut: 'request' });
  await session.sync.syncNow();
  await reports.submitReport(session, id);
  const { waiting } = await session.store.read((tx) => readUnsentWork(tx, session.clock.now()));
  expect(waiting).toMatchObject([{ title: 'Report: Incident' }]);
});
