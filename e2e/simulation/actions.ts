import {
  ALARM_OUTCOMES,
  isPatrol,
  officerProgress,
  offsetM,
  SECOND,
  statusAfter,
} from '@patrol/core';
import { actOnAlarm } from '@/lib/services/work/commands/alarms';
import * as patrols from '@/lib/services/work/commands/patrols';
import { keepShot } from '@/lib/services/work/commands/photos';
import { settleConflict } from '@/lib/services/work/commands/reportConflicts';
import * as reports from '@/lib/services/work/commands/reports';
import { endOwnShift, startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import { ORIGIN } from '../../testkit/api/api';
import { SERVICE_ACTIONS } from './serviceActions';
import type { Action } from './user';
import { VISIT_ACTIONS } from './visits';
import { wordsIn } from './witness';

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
    const patrol = await user.choose('assignment', { ownerId: user.id }, (p) => isPatrol(p) && p.startedAt);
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
    user.witness.deletedPhotos.push({ seat: user.seat, id: photoIds?.[0] ?? '' });
    await reports.editReport(user.session, id, () => ({ photoIds: photoIds?.slice(1) }));
  }],
  [4, 'submit report', async (user) => {
    const { id } = await user.ownDraft();
    user.witness.submitTaps.set(id, (user.witness.submitTaps.get(id) ?? 0) + 1);
    await reports.submitReport(user.session, id);
    user.witness.submitted.add(id);
  }],
  [1, 'delete draft', async (user) => {
    const { id, narrative, photoIds, service } = await user.ownDraft(({ status }) => status === 'draft');
    wordsIn(`${narrative} ${service?.clientReference}`).forEach((word) => user.witness.deletedWords.add(word));
    photoIds?.forEach((photoId) => user.witness.deletedPhotos.push({ seat: user.seat, id: photoId }));
    user.witness.deletedReports.add(id);
    await reports.deleteReport(user.session, id);
  }],
  [1, 'settle conflict', async (user) => {
    const report = await user.choose('report', { syncState: 'conflict', ownerId: user.id });
    user.witness.conflicts.push(report);
    await settleConflict(user.session, report.id, 'newDraft');
  }],
  ...SERVICE_ACTIONS,
  ...VISIT_ACTIONS,
  [2, 'sync now', async ({ session }) => void session.sync.syncNow()],
];
