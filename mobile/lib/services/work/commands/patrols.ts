import {
  countedScans,
  draftPatrolReport,
  FIX_FAULT_MESSAGES,
  fixFault,
  generatedReportId,
  inRouteOrder,
  isEditable,
  isPatrol,
  judgeScan,
  outOfRangeMessage,
  parseOrRefuse,
  Refusal,
  runInput,
  scanInput,
  SECOND,
  skipInput,
  tallyScans,
  type Assignment,
  type Run,
  type Scan,
  type Skip,
} from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import type { Tx } from '../../store/database';
import { dropEntries, unsentEntries } from '../../store/outbox';
import { findRecords, getRecord, requireRecord } from '../../store/records';
import { enqueue } from '../../sync/enqueue';
import { savedLastRun } from '../queries/patrols';
import { activeShift } from '../queries/shifts';
import { keepNoteRest, splitNote } from './longNotes';
import {
  attachShot,
  queuePhoto,
  removePhotoFiles,
  unqueuePhotos,
  withPhoto,
  type KeptPhoto,
  type Shot,
} from './photos';
import { ensureDraft } from './reports';
import { momentOnShift, type ShiftMoment } from './shifts';
import { takeSkipDrafts } from './skipDrafts';
import { whereabouts } from './track';

const recordRun = (
  tx: Tx,
  account: Account,
  patrol: Assignment,
  fields: Partial<Run>,
  shiftId: string,
): Promise<void> =>
  enqueue(tx, account, 'assignment', patrol, {
    op: { type: 'fact', fields: { ...fields, shiftId } },
    after: [shiftId],
  });

export async function ownPatrol(tx: Tx, { user }: Account, id: string): Promise<Assignment> {
  const patrol = await requireRecord(tx, 'assignment', id);
  if (patrol.officerId !== user.id) throw new Refusal('forbidden', 'This patrol is not yours.');
  // Its present officer may have started it, and the server would then refuse every scan.
  const edits = await unsentEntries(tx, [id]);
  if (edits.some(({ op }) => op.type === 'patch' && 'officerId' in op.fields)) {
    throw new Refusal('conflict', 'Moving this patrol to you has not reached the server yet.');
  }
  return patrol;
}

/** The patrol, started now if it was not, with the route that it will be held to. */
export async function runningPatrol(tx: Tx, account: Account, id: string): Promise<Assignment> {
  const patrol = await ownPatrol(tx, account, id);
  if (!isPatrol(patrol))
    throw new Refusal('invalid', 'This visit is a service, with no check-ins.');
  if (patrol.completedAt) throw new Refusal('invalid_transition', 'This patrol is finished.');
  await savedLastRun.write(tx, id);
  if (patrol.startedAt) return patrol;

  const { shiftId, at, ...clockFacts } = await momentOnShift(tx, account);
  const checkpoints = await findRecords(tx, 'checkpoint', { propertyId: patrol.propertyId });
  const route = checkpoints.filter(({ active }) => active).sort(inRouteOrder);
  if (!route.length) {
    throw new Refusal('no_checkpoints', "This property's checkpoints are not on the phone yet.");
  }
  const start = { shiftId, startedAt: at, checkpointIds: route.map((c) => c.id), ...clockFacts };
  await recordRun(tx, account, patrol, start, shiftId);
  return { ...patrol, ...start };
}

export const startPatrol = (account: Account, id: string): Promise<Assignment> =>
  account.store.write((tx) => runningPatrol(tx, account, id));

/** Scans a checkpoint from a usable fix within its reach. A second tap gives the first scan. */
export const checkIn = (
  account: Account,
  assignmentId: string,
  checkpointId: string,
  fix: DeviceFix,
): Promise<Scan> =>
  account.store.write(async (tx) => {
    const dated = account.clock.dateFix(fix);
    const fault = fixFault(dated, account.clock.device.now());
    if (fault) throw new Refusal('invalid', FIX_FAULT_MESSAGES[fault]);
    const { shiftId, at, ...clockFacts } = await momentOnShift(tx, account);
    const patrol = await runningPatrol(tx, account, assignmentId);
    const scans = await findRecords(tx, 'scan', { parentId: assignmentId });
    const earlier = countedScans(account.user.id, scans).get(checkpointId);
    if (earlier) return earlier;

    const { lat, lng, radiusM } = await requireRecord(tx, 'checkpoint', checkpointId);
    const checkedAgainst = { lat, lng, radiusM };
    const input = parseOrRefuse(scanInput, {
      ...{ assignmentId, checkpointId, shiftId, ...clockFacts, checkedAgainst },
      ...whereabouts(fix),
      ...(dated.redatedMs && { redatedMs: dated.redatedMs }),
      scannedAt: at,
    });
    const verdict = judgeScan(input, checkedAgainst);
    if (!verdict.counted) throw new Refusal('invalid', outOfRangeMessage(verdict.distanceM ?? 0));

    const id = account.newId();
    const record: Scan = { id, ...input, ...verdict, userId: account.user.id, updatedAt: '' };
    await enqueue(tx, account, 'scan', record, {
      after: [shiftId, checkpointId, patrol.propertyId],
    });
    return record;
  });

type ScanRemarks = Partial<Pick<Scan, 'note' | 'photoIds'>>;

/** Every keystroke of a note is saved on the phone at once; the server gets it this often. */
const NOTE_UPLOAD_EVERY_MS = 3 * SECOND;

/** Drops the note's wordings that never left the phone, and says when the next one may. */
async function supersedeNote(tx: Tx, account: Account, scanId: string): Promise<number> {
  const earlier = (await unsentEntries(tx, [scanId])).filter(
    ({ state, op }) => state === 'waiting' && op.type === 'fact' && 'note' in op.fields,
  );
  await dropEntries(tx, earlier);
  return earlier[0]?.notBefore ?? account.clock.now() + NOTE_UPLOAD_EVERY_MS;
}

/** A scan's note and photos are part of the patrol report, and lock with it. */
async function remarkOnScan(
  tx: Tx,
  account: Account,
  id: string,
  remarks: (scan: Scan) => ScanRemarks,
): Promise<void> {
  const scan = await requireRecord(tx, 'scan', id);
  if (scan.userId !== account.user.id) throw new Refusal('forbidden', 'This scan is not yours.');
  const report = await getRecord(tx, 'report', generatedReportId(scan.assignmentId, scan.userId));
  if (report && !isEditable(report)) {
    throw new Refusal('report_locked', "This patrol's report has been submitted.");
  }
  const wanted = remarks(scan);
  const { note, photoIds } = parseOrRefuse(scanInput, { ...scan, ...wanted });
  await enqueue(tx, account, 'scan', scan, {
    op: { type: 'fact', fields: 'note' in wanted ? { note } : { photoIds } },
    notBefore: 'note' in wanted ? await supersedeNote(tx, account, id) : 0,
  });
}

/** What the note cannot hold waits on the phone, and joins the report's narrative at submission. */
export const setScanNote = (account: Account, id: string, text: string): Promise<void> =>
  account.store.write(async (tx) => {
    const [note, rest] = splitNote(text);
    await remarkOnScan(tx, account, id, () => ({ note }));
    await keepNoteRest(tx, (await requireRecord(tx, 'scan', id)).assignmentId, id, rest);
  });

export async function addScanPhoto(account: Account, scanId: string, shot: Shot): Promise<void> {
  await attachShot(account, shot, async (tx, kept) => {
    await remarkOnScan(tx, account, scanId, (s) => ({ photoIds: withPhoto(s.photoIds, kept.id) }));
    await queuePhoto(tx, account, kept, { scanId });
  });
}

export async function removeScanPhoto(account: Account, scanId: string, id: string): Promise<void> {
  await account.store.write(async (tx) => {
    await remarkOnScan(tx, account, scanId, ({ photoIds }) => ({
      photoIds: photoIds.filter((photoId) => photoId !== id),
    }));
    await unqueuePhotos(tx, account, [id]);
  });
  await removePhotoFiles(account, [id]);
}

interface SkipAccount {
  checkpointId: string;
  reason: string;
  fix: DeviceFix | null;
  photos: KeptPhoto[];
}

/** A reason that one entry cannot hold goes on in the next. */
export async function recordSkip(
  tx: Tx,
  account: Account,
  patrol: Assignment,
  { checkpointId, reason, fix, photos }: SkipAccount,
  { shiftId, ...stamp }: ShiftMoment,
): Promise<void> {
  const skips: Skip[] = [];
  let rest = reason.trim() || (photos.length ? 'See the photo.' : '');
  do {
    const [part, more] = splitNote(rest);
    const photoIds = skips.length ? [] : photos.map(({ id }) => id);
    const entry = { id: account.newId(), checkpointId, reason: part, photoIds };
    skips.push(parseOrRefuse(skipInput, { ...entry, ...stamp, ...whereabouts(fix) }));
    rest = more.trim();
  } while (rest);
  await recordRun(tx, account, patrol, { skips }, shiftId);
  for (const photo of photos) await queuePhoto(tx, account, photo, { assignmentId: patrol.id });
}

/** "Can't check in here", or more about one. The checkpoint can still be scanned later. */
export const skipCheckpoint = (account: Account, id: string, skip: SkipAccount): Promise<void> =>
  account.store.write(async (tx) => {
    const moment = await momentOnShift(tx, account);
    const patrol = await runningPatrol(tx, account, id);
    const repeated = patrol.skips.some(
      ({ checkpointId, reason }) => checkpointId === skip.checkpointId && reason === skip.reason,
    );
    if (!repeated || skip.photos.length) await recordSkip(tx, account, patrol, skip, moment);
    await takeSkipDrafts(tx, id, skip.checkpointId);
  });

/** A shift that is ended while its officer types why they stop does not undo their finish. */
async function momentOfFinish(
  tx: Tx,
  account: Account,
  { shiftId }: Assignment,
  reason?: string,
): Promise<ShiftMoment> {
  const overtaken = reason && shiftId && !(await activeShift(tx, account.user.id));
  return overtaken ? { shiftId, ...account.clock.stamp() } : momentOnShift(tx, account);
}

/**
 * Finishes the patrol, recording the reasons that were begun and left, and makes its Draft report,
 * whose id it gives. Also remakes a deleted draft.
 */
export const finishPatrol = (account: Account, id: string, reason?: string): Promise<string> =>
  account.store.write(async (tx) => {
    let patrol = await ownPatrol(tx, account, id);
    if (!patrol.completedAt) {
      const moment = await momentOfFinish(tx, account, patrol, reason);
      patrol = await runningPatrol(tx, account, id);
      const { allScannedAt } = tallyScans(patrol, await findRecords(tx, 'scan', { parentId: id }));
      const { finishReason } = parseOrRefuse(runInput, { finishReason: reason });
      if (!allScannedAt && !finishReason) {
        throw new Refusal('reason_required', 'Say why you are finishing early.');
      }
      for (const { stamp, ...draft } of await takeSkipDrafts(tx, id)) {
        await recordSkip(tx, account, patrol, { ...draft, fix: null }, { ...moment, ...stamp });
      }
      const { shiftId, at, ...clockFacts } = moment;
      const finish = { completedAt: at, finishReason, checkpointIds: patrol.checkpointIds };
      await recordRun(tx, account, patrol, { ...finish, ...clockFacts }, shiftId);
    }
    return ensureDraft(tx, account, draftPatrolReport(patrol));
  });
