import { DAY, findServiceKind, MINUTE, newService, serviceTotals, type Report } from '@patrol/core';
import { describe, expect, test } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { recordLeftReasons } from '@/lib/services/work/commands/leftReasons';
import * as patrols from '@/lib/services/work/commands/patrols';
import { keepShot, removeDeletedPhotos } from '@/lib/services/work/commands/photos';
import { settleConflict } from '@/lib/services/work/commands/reportConflicts';
import * as reports from '@/lib/services/work/commands/reports';
import { contentOf, saveTyping } from '@/lib/services/work/commands/reportTyping';
import { openLinkedIncident, stampService } from '@/lib/services/work/commands/services';
import { endOwnShift, endShift, startShift } from '@/lib/services/work/commands/shifts';
import { addSkipPhoto, setSkipReason } from '@/lib/services/work/commands/skipDrafts';
import { readConflict } from '@/lib/services/work/queries/reports';
import { completeService } from '../../core/test/serviceSamples';
import { fixAt, heldOn, pendingOn, shot, startCompany } from './rig';

const sync = async (...sessions: Session[]) => {
  for (const session of sessions) await session.sync.syncNow();
};
const nowhere = async () => null;

describe('on a patrol', () => {
  async function walking() {
    const company = await startCompany();
    const { api, property, officer, checkpoints } = company;
    const { id } = await api.assignPatrol(property, officer);
    const { session } = await company.phone();
    const shift = await startShift(session);
    const [first, second] = checkpoints;
    const scan = await patrols.checkIn(session, id, first!.id, fixAt(session, first!));
    return { ...company, id, session, shift, scan, checkpointId: second!.id };
  }

  test('a reason and photo that were left unrecorded are recorded by Finish, at their own time', async () => {
    const { api, id, session, checkpointId, pass } = await walking();
    await setSkipReason(session, { patrolId: id, checkpointId }, 'New padlock');
    await addSkipPhoto(session, { patrolId: id, checkpointId }, await shot());
    await pass(5 * MINUTE);
    await patrols.finishPatrol(session, id, 'No access');
    await sync(session);

    const [[patrol], [photo]] = [await api.all('assignment'), await api.all('photo')];
    expect(patrol!.skips).toMatchObject([{ reason: 'New padlock', photoIds: [photo!.id] }]);
    const earlier = Date.parse(patrol!.completedAt!) - Date.parse(patrol!.skips[0]!.at);
    expect(earlier).toBeGreaterThanOrEqual(5 * MINUTE);
  });

  type Walk = Awaited<ReturnType<typeof walking>>;
  test.each<[string, (walk: Walk) => Promise<unknown>]>([
    ['is abandoned', ({ pass }) => pass(DAY)],
    ['is closed', ({ api, id }) => api.post(`/assignments/${id}/close`, { reason: 'Sent home' })],
    ['ends with the shift', ({ session }) => endOwnShift(session)],
  ])('a reason and photo left unrecorded are recorded once when the walk %s', async (_, end) => {
    const walk = await walking();
    const { api, id, session, checkpointId } = walk;
    await setSkipReason(session, { patrolId: id, checkpointId }, 'New padlock');
    await addSkipPhoto(session, { patrolId: id, checkpointId }, await shot());
    const writtenBy = session.clock.stamp().at;
    await recordLeftReasons(session);
    await sync(session);
    expect(await api.all('assignment')).toMatchObject([{ skips: [] }]);

    await end(walk);
    for (let turn = 0; turn < 3; turn++) {
      await recordLeftReasons(session);
      await sync(session);
    }
    const [[patrol], [photo]] = [await api.all('assignment'), await api.all('photo')];
    expect(patrol).toMatchObject({
      completedAt: null,
      skips: [{ reason: 'New padlock', photoIds: [photo!.id] }],
    });
    expect(patrol!.skips[0]!.at <= writtenBy).toBe(true);
    expect((await pendingOn(session)).total).toBe(0);
  });

  test('a reason begun on a patrol that is withdrawn unstarted becomes a Patrol note', async () => {
    const { api, property, officer, checkpoints, phone } = await startCompany();
    const { id } = await api.assignPatrol(property, officer);
    const { session } = await phone();
    await startShift(session);
    const place = { patrolId: id, checkpointId: checkpoints[0]!.id };
    await setSkipReason(session, place, 'New padlock');
    await addSkipPhoto(session, place, await shot());
    await api.patch(`/assignments/${id}`, { withdrawn: true });
    await sync(session);
    await recordLeftReasons(session);
    await sync(session);
    const [photo] = await api.all('photo');
    expect(await api.all('report')).toMatchObject([
      { type: 'patrol', narrative: 'Could not check in: New padlock', photoIds: [photo!.id] },
    ]);
    expect(await api.all('assignment')).toMatchObject([{ startedAt: null }]);
  });

  test('a recorded reason takes additions of any length and photos, but not itself twice', async () => {
    const { api, id, session, checkpointId } = await walking();
    for (const reason of ['Locked', 'Locked', 'x'.repeat(2100)]) {
      await patrols.skipCheckpoint(session, id, { checkpointId, reason, fix: null, photos: [] });
    }
    const photos = [await keepShot(session, await shot())];
    await patrols.skipCheckpoint(session, id, { checkpointId, reason: '', fix: null, photos });
    await sync(session);
    expect((await api.all('assignment'))[0]!.skips.map(({ reason }) => reason)).toEqual([
      ...['Locked', 'x'.repeat(2000), 'x'.repeat(100), 'See the photo.'],
    ]);
    expect(await api.all('photo')).toHaveLength(1);
  });

  test('all of a note of 2,100 characters reaches the report', async () => {
    const { api, id, session, scan } = await walking();
    await patrols.setScanNote(session, scan.id, 'a'.repeat(2000) + 'b'.repeat(100));
    await reports.submitReport(session, await patrols.finishPatrol(session, id, 'No access'));
    await sync(session);
    expect(await api.all('scan')).toMatchObject([{ note: 'a'.repeat(2000) }]);
    expect(await api.all('report')).toMatchObject([
      { narrative: `Note at Checkpoint 1, continued: ${'b'.repeat(100)}` },
    ]);
  });

  test('a finish reason is kept though the shift was ended while it was typed', async () => {
    const { api, id, session, shift, phone } = await walking();
    await sync(session);
    const desk = (await phone(api.user)).session;
    await endShift(desk, shift.id);
    await sync(desk, session);
    await patrols.finishPatrol(session, id, 'Unsafe to go on');
    await sync(session);
    expect(await api.all('assignment')).toMatchObject([{ finishReason: 'Unsafe to go on' }]);
    expect((await pendingOn(session)).total).toBe(0);
  });

  test("a photo removed from a check-in is removed from the server, and from its taker's phone", async () => {
    const { api, session, scan, phone } = await walking();
    await patrols.addScanPhoto(session, scan.id, await shot());
    await patrols.addScanPhoto(session, scan.id, await shot());
    await sync(session);
    const [removed, kept] = await api.all('photo');
    const other = (await phone()).session;
    await patrols.removeScanPhoto(other, scan.id, removed!.id);
    await sync(other, session);
    await removeDeletedPhotos(session);
    expect(await api.all('photo')).toEqual([kept]);
    expect(await session.photos.uri(removed!.id)).toBeNull();
    expect(await session.photos.uri(kept!.id)).not.toBeNull();
  });
});

describe('in a conflict', () => {
  /** One officer's draft with a photo, on the phone that took it and on another. */
  async function twoPhones(content: Partial<Report> = {}) {
    const company = await startCompany();
    const [here, there] = [(await company.phone()).session, (await company.phone()).session];
    const draft = { type: 'incident', propertyId: company.property.id, ...content } as const;
    const id = await reports.createReport(there, draft);
    const photoId = await reports.addReportPhoto(there, id, await shot());
    if (content.service) await stampService(there, id, 'start', nowhere);
    await sync(there, here);
    await reports.editReport(here, id, () => ({ narrative: 'Mine' }));
    await reports.editReport(there, id, () => ({ narrative: 'Theirs' }));
    return { ...company, here, there, id, photoId };
  }

  test("a new draft gets the other device's photos, or is not made", async () => {
    const { api, here, there, id } = await twoPhones();
    await sync(there, here);
    const offline = () => Promise.reject(new Error('No connection.'));
    await expect(settleConflict(here, id, 'newDraft', offline)).rejects.toThrow('No connection.');
    const fetchPhoto = async (photoId: string) => (await there.photos.uri(photoId))!;
    const draftId = await settleConflict(here, id, 'newDraft', fetchPhoto);
    await sync(here);
    const owners = (await api.all('photo')).map(({ reportId }) => reportId);
    expect(owners.sort()).toEqual([id, draftId].sort());
  });

  test('replacing keeps the photos of both, and submits what was submitted', async () => {
    const { api, here, there, id } = await twoPhones();
    await reports.addReportPhoto(there, id, await shot());
    await reports.addReportPhoto(here, id, await shot());
    await reports.submitReport(here, id);
    await sync(there, here);
    await settleConflict(here, id, 'mine');
    await sync(here);
    const [report] = await api.all('report');
    expect(report).toMatchObject({ narrative: 'Mine', status: 'submitted' });
    const stored = (await api.all('photo')).map((photo) => photo.id);
    expect(stored).toHaveLength(3);
    expect(report!.photoIds!.sort()).toEqual(stored.sort());
  });

  test('a draft that was deleted elsewhere is known to be, and its text can be kept', async () => {
    const { api, here, there, id } = await twoPhones();
    await reports.deleteReport(there, id);
    await sync(there, here);
    expect(await here.store.read((tx) => readConflict(tx, id))).toMatchObject({ theirs: null });
    await settleConflict(here, id, 'newDraft');
    await sync(here);
    expect(await api.all('report')).toMatchObject([{ narrative: 'Mine', photoIds: [] }]);
    expect(await heldOn(here, 'report')).toHaveLength(1);
  });

  test('a running service is not doubled by a new draft, nor by starting that', async () => {
    const { here, there, id } = await twoPhones({
      type: 'service',
      service: newService('lock_up'),
    });
    await sync(there, here);
    const draftId = (await settleConflict(here, id, 'newDraft'))!;
    await expect(stampService(here, draftId, 'start', nowhere)).rejects.toThrow('already running');
    await stampService(here, id, 'end', nowhere);
    await stampService(here, draftId, 'start', nowhere);
  });
});

test("a service's incident follows it to another property", async () => {
  const { api, property, phone } = await startCompany();
  const other = (await api.addSite({ name: 'South Depot' })).property;
  const { session } = await phone();
  const key = findServiceKind('lock_up')!.checklist[0]!.key;
  const check = { state: 'problem', note: 'Ajar', photoId: null, incidentId: null } as const;
  const service = { ...newService('lock_up'), checklist: { [key]: check } };
  const id = await reports.createReport(session, {
    type: 'service',
    propertyId: property.id,
    service,
  });
  await openLinkedIncident(session, id, key);

  const base = contentOf((await heldOn(session, 'report', { id }))[0]!);
  await saveTyping(session, id, base, { ...base, propertyId: other.id });
  expect(await heldOn(session, 'report', { propertyId: other.id })).toHaveLength(2);
});

test('a service that is left is discarded only if nothing was done in it', async () => {
  const { property, phone } = await startCompany();
  const { session } = await phone();
  const open = () =>
    reports.createReport(session, {
      ...{ type: 'service', propertyId: property.id },
      service: newService('lock_up'),
    });
  const [empty, started] = [await open(), await open()];
  await stampService(session, started, 'start', nowhere);
  await sync(session);
  for (const id of [empty, started]) await reports.discardIfEmpty(session, id);
  expect(await heldOn(session, 'report')).toMatchObject([{ id: started }]);
});

test('a service recorded on two phones with no signal is kept twice, marked, and counted once', async () => {
  const { api, property, phone, pass } = await startCompany();
  const phones = [(await phone()).session, (await phone()).session];
  const began = phones[0]!.clock.now();
  await pass(60 * MINUTE);
  for (const [index, session] of phones.entries()) {
    const service = completeService('lock_up', began + index * 10 * MINUTE, property);
    const draft = { type: 'service', propertyId: property.id, narrative: 'Done.' } as const;
    const occurredAt = service.start!.at;
    const id = await reports.createReport(session, { ...draft, service, occurredAt });
    await reports.submitReport(session, id);
  }
  await sync(...phones);
  const stored = (await api.all('report')).sort((a, b) => a.number! - b.number!);
  expect(stored.map(({ flags }) => flags.includes('recorded_twice'))).toEqual([false, true]);
  expect(serviceTotals(stored).all).toMatchObject({ delivered: 1, recordedTwice: 1 });
});
