import {
  ALARM_OUTCOMES,
  HOUR,
  isEditable,
  MINUTE,
  officerProgress,
  offsetM,
  SECOND,
  statusAfter,
  toInstant,
  type Kind,
  type LatLng,
} from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { findRecords, type Local, type RecordFilter } from '@/lib/services/store/records';
import { retrySetAside } from '@/lib/services/sync/setAside';
import { actOnAlarm, confirmDispatch, dispatchAlarm } from '@/lib/services/work/commands/alarms';
import * as patrols from '@/lib/services/work/commands/patrols';
import { keepShot } from '@/lib/services/work/commands/photos';
import { settleConflict } from '@/lib/services/work/commands/reportConflicts';
import * as reports from '@/lib/services/work/commands/reports';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import { endOwnShift, endShift, startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import { ORIGIN } from '../../testkit/api/api';
import type { Dice } from '../../testkit/dice';
import { wordsIn, type Witness } from './witness';

/** What a user does, through the same services as the screens. A killed app never returns. */
export type Action = (user: User) => Promise<unknown>;

export class NothingToDo extends Error {}

export class User {
  constructor(
    readonly session: Session,
    readonly dice: Dice,
    readonly witness: Witness,
  ) {}

  get id() {
    return this.session.user.id;
  }

  async choose<K extends Kind>(
    kind: K,
    filter: RecordFilter = {},
    test: (record: Local<K>) => unknown = () => true,
  ): Promise<Local<K>> {
    const records = await this.session.store.read((tx) => findRecords(tx, kind, filter));
    const chosen = this.dice.pick(records.filter(test));
    if (!chosen) throw new NothingToDo();
    return chosen;
  }

  fixAt({ lat, lng }: LatLng, agoMs = 0) {
    const timestamp = this.session.clock.device.now() - agoMs;
    return { lat, lng, accuracyM: 8, mocked: null, timestamp };
  }

  async nextCheckpoint() {
    const patrol = await this.choose('assignment', { ownerId: this.id }, (p) => !p.completedAt);
    const onRoute = ({ id, active }: Local<'checkpoint'>) =>
      patrol.checkpointIds?.includes(id) ?? active;
    const filter = { propertyId: patrol.propertyId };
    return { patrol, checkpoint: await this.choose('checkpoint', filter, onRoute) };
  }

  ownDraft() {
    return this.choose('report', { ownerId: this.id }, isEditable);
  }
}

const SHOT = { uri: 'camera', fix: null };

// prettier-ignore
export const OFFICER_ACTIONS: [number, string, Action][] = [
  [8, 'start shift', async ({ session, witness }) => {
    witness.records.set((await startShift(session)).id, 'shift');
  }],
  [1, 'end shift', async (user) => {
    const shift = await user.choose('shift', { ownerId: user.id, status: 'active' });
    await endOwnShift(user.session);
    user.witness.endedShifts.add(shift.id);
  }],
  [6, 'walk', (user) => {
    const fixes = [3, 2, 1, 0].map((step) => user.fixAt(offsetM(ORIGIN, user.dice.below(200), 0), step * 20 * SECOND));
    return recordFixes(user.session, fixes);
  }],
  [10, 'check in', async (user) => {
    const { patrol, checkpoint } = await user.nextCheckpoint();
    const scan = await patrols.checkIn(user.session, patrol.id, checkpoint.id, user.fixAt(checkpoint));
    user.witness.records.set(scan.id, 'scan');
  }],
  [2, 'skip checkpoint', async (user) => {
    const { patrol, checkpoint: { id: checkpointId } } = await user.nextCheckpoint();
    const photos = [await keepShot(user.session, SHOT)];
    await patrols.skipCheckpoint(user.session, patrol.id, { checkpointId, reason: 'Gate locked', fix: null, photos });
    user.witness.skips.push({ patrolId: patrol.id, userId: user.id, checkpointId });
  }],
  [2, 'note on scan', async (user) => {
    const scan = await user.choose('scan', { ownerId: user.id });
    const word = user.witness.newWord();
    await patrols.setScanNote(user.session, scan.id, `${scan.note ?? ''} ${word}`);
    user.witness.scanNotes.set(scan.id, [user.id, word]);
  }],
  [1, 'photo of scan', async (user) => {
    const scan = await user.choose('scan', { ownerId: user.id });
    await patrols.addScanPhoto(user.session, scan.id, SHOT);
  }],
  [3, 'finish patrol', async (user) => {
    const patrol = await user.choose('assignment', { ownerId: user.id }, (p) => p.startedAt);
    const reportId = await patrols.finishPatrol(user.session, patrol.id, 'Called away');
    user.witness.finishes.push({ patrolId: patrol.id, userId: user.id });
    user.witness.records.set(reportId, 'report');
  }],
  [12, 'alarm step', async (user) => {
    const alarm = await user.choose('alarm', { ownerId: user.id }, (a) => a.status !== 'cleared');
    const status = statusAfter(officerProgress(alarm))!;
    const clearing = status === 'cleared' && { outcome: user.dice.pick(ALARM_OUTCOMES), narrative: 'All secure.' };
    await actOnAlarm(user.session, alarm.id, 'status', { status, ...clearing });
    user.witness.steps.push({ alarmId: alarm.id, status });
  }],
  [1, 'decline alarm', async (user) => {
    const alarm = await user.choose('alarm', { ownerId: user.id, status: 'dispatched' });
    await actOnAlarm(user.session, alarm.id, 'decline', { reason: 'Too far' });
  }],
  [3, 'new report', async (user) => {
    const property = await user.choose('property', {}, ({ active }) => active);
    const narrative = user.witness.newWord();
    const id = await reports.createReport(user.session, { type: 'incident', propertyId: property.id, narrative });
    user.witness.records.set(id, 'report');
    user.witness.words.add(narrative);
  }],
  [8, 'type in report', async (user) => {
    const { id } = await user.ownDraft();
    const word = user.witness.newWord();
    await reports.editReport(user.session, id, ({ narrative }) => ({ narrative: `${narrative} ${word}` }));
    user.witness.words.add(word);
  }],
  [2, 'photo for report', async (user) => {
    const { id } = await user.ownDraft();
    user.witness.photosTaken.set(await reports.addReportPhoto(user.session, id, SHOT), id);
  }],
  [1, 'remove photo', async (user) => {
    const { id, photoIds } = await user.ownDraft();
    user.witness.photosTaken.delete(photoIds?.[0] ?? '');
    user.witness.deletedPhotos.add(photoIds?.[0] ?? '');
    await reports.editReport(user.session, id, () => ({ photoIds: photoIds?.slice(1) }));
  }],
  [4, 'submit report', async (user) => {
    const { id } = await user.ownDraft();
    user.witness.submitTaps.set(id, (user.witness.submitTaps.get(id) ?? 0) + 1);
    await reports.submitReport(user.session, id);
    user.witness.submitted.add(id);
  }],
  [1, 'delete draft', async (user) => {
    const { id, narrative, photoIds } = await user.choose('report', { ownerId: user.id, status: 'draft' });
    wordsIn(narrative).forEach((word) => user.witness.deletedWords.add(word));
    photoIds?.forEach((photoId) => user.witness.deletedPhotos.add(photoId));
    user.witness.deletedReports.add(id);
    await reports.deleteReport(user.session, id);
  }],
  [1, 'settle conflict', async (user) => {
    const { id } = await user.choose('report', { syncState: 'conflict', ownerId: user.id });
    await settleConflict(user.session, id, 'newDraft');
  }],
  [2, 'sync now', async ({ session }) => void session.sync.syncNow()],
];

export async function addSite({ session, dice, witness }: User) {
  const place = offsetM(ORIGIN, dice.below(5000), dice.below(5000));
  const clientId = await createSetup(session, 'client', { name: 'Client', contactNote: 'Private' });
  const site = { clientId, name: 'Site', address: 'Road', accessNotes: 'Code 1234', ...place };
  const propertyId = await createSetup(session, 'property', site);
  witness.records.set(clientId, 'client').set(propertyId, 'property');
  for (const order of [1, 2]) {
    const door = { propertyId, label: 'Door', radiusM: 30, ...offsetM(place, order * 100, 0) };
    witness.records.set(await createSetup(session, 'checkpoint', { ...door, order }), 'checkpoint');
  }
}

/** What a supervisor does about a patrol refused because a colleague had retired its site. */
export async function reopenSite(session: Session, propertyId: string) {
  await editSetup(session, 'property', propertyId, { active: true });
  const doors = await session.store.read((tx) => findRecords(tx, 'checkpoint', { propertyId }));
  for (const { id } of doors) await editSetup(session, 'checkpoint', id, { active: true });
  await retrySetAside(session);
}

export async function assignPatrol(user: User) {
  const { id: propertyId } = await user.choose('property', {}, ({ active }) => active);
  const { id: officerId } = await user.choose('user');
  const now = user.session.clock.now();
  const due = {
    dueFrom: toInstant(now),
    dueTo: toInstant(now + 5 * MINUTE + user.dice.below(HOUR)),
  };
  await createSetup(user.session, 'assignment', { propertyId, officerId, ...due });
}

// prettier-ignore
export const SUPERVISOR_ACTIONS: [number, string, Action][] = [
  [1, 'add site', addSite],
  [10, 'assign patrol', assignPatrol],
  [5, 'move or withdraw patrol', async (user) => {
    const { id } = await user.choose('assignment', {}, (patrol) => !patrol.startedAt);
    const change = user.dice.chance(0.7) ? { officerId: (await user.choose('user')).id } : { withdrawn: true };
    await editSetup(user.session, 'assignment', id, change);
  }],
  [4, 'edit property', async (user) => {
    const { id, active } = await user.choose('property');
    const regular = await user.choose('user');
    const edits = [{ name: user.witness.newWord() }, { regularOfficerIds: [regular.id] }, { regularOfficerIds: [] }, { active: !active }];
    await editSetup(user.session, 'property', id, user.dice.pick(edits)!);
  }],
  [2, 'move or retire checkpoint', async (user) => {
    const checkpoint = await user.choose('checkpoint');
    const change = user.dice.chance(0.7) ? offsetM(checkpoint, 0, 90) : { active: !checkpoint.active };
    await editSetup(user.session, 'checkpoint', checkpoint.id, change);
  }],
  [8, 'dispatch', async (user) => {
    const { id: propertyId } = await user.choose('property');
    await dispatchAlarm(user.session, { propertyId, type: 'intrusion', assignedTo: (await user.choose('user')).id });
  }],
  [1, 'confirm dispatch', async (user) => confirmDispatch(user.session, (await user.choose('alarm', { syncState: 'local' })).id)],
  [4, 'stand down or reassign', async (user) => {
    const { id } = await user.choose('alarm', {}, ({ status }) => status !== 'cleared');
    const reason = 'Keyholder called';
    if (user.dice.chance(0.5)) await actOnAlarm(user.session, id, 'stand-down', { outcome: 'false_alarm', reason });
    else await actOnAlarm(user.session, id, 'reassign', { assignedTo: (await user.choose('user')).id, reason });
  }],
  [12, 'review', async (user) => {
    const report = await user.choose('report', { status: 'submitted' });
    const status = user.dice.chance(0.6) ? 'returned' : 'approved';
    if (report.authorId === user.id) user.witness.selfReviewed.add(report.id);
    await reports.reviewReport(user.session, report, { status, reviewComment: 'Say more.' });
  }],
  [1, "end someone's shift", async (user) => endShift(user.session, (await user.choose('shift', { status: 'active' })).id)],
];
