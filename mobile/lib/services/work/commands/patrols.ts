import {
  countedScans,
  draftPatrolReport,
  FIX_FAULT_MESSAGES,
  fixFault,
  generatedReportId,
  inRouteOrder,
  isEditable,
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
} from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import type { Tx } from '../../store/database';
import { dropEntries, unsentEntries } from '../../store/outbox';
import { findRecords, getRecord, requireRecord } from '../../store/records';
import { enqueue } from '../../sync/enqueue';
import { savedLastRun } from '../queries/patrols';
import {
  keepShot,
  queuePhoto,
  removePhotoFiles,
  unqueuePhotos,
  withPhoto,
  type KeptPhoto,
  type Shot,
} from './photos';
import { ensureDraft } from './reports';
import { momentOnShift } from './shifts';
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

async function ownPatrol(tx: Tx, { user }: Account, id: string): Promise<Assignment> {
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
async function runningPatrol(tx: Tx, account: Account, id: string): Promise<Assignment> {
  const patrol = await ownPatrol(tx, account, id);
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
    if (!verdict.counted) throw new Refusal('invalid', outOfRangeMessage(verdict.distanceM));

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

export const setScanNote = (account: Account, id: string, note: string): Promise<void> =>
  account.store.write((tx) => remarkOnScan(tx, account, id, () => ({ note })));

export async function addScanPhoto(account: Account, scanId: string, shot: Shot): Promise<void> {
  const kept = await keepShot(account, shot);
  await account.store.write(async (tx) => {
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

/** "Can't check in here". The checkpoint stays unscanned, and can still be scanned later. */
export const skipCheckpoint = (
  account: Account,
  assignmentId: string,
  skip: { checkpointId: string; reason: string; fix: DeviceFix | null; photos: KeptPhoto[] },
): Promise<void> =>
  account.store.write(async (tx) => {
    const { shiftId, at, ...clockFacts } = await momentOnShift(tx, account);
    const patrol = await runningPatrol(tx, account, assignmentId);
    if (patrol.skips.some(({ checkpointId }) => checkpointId === skip.checkpointId)) return;
    const entry = parseOrRefuse(skipInput, {
      ...{ id: account.newId(), at, ...clockFacts },
      ...skip,
      ...whereabouts(skip.fix),
      photoIds: skip.photos.map(({ id }) => id),
    });
    await recordRun(tx, account, patrol, { skips: [entry] }, shiftId);
    for (const photo of skip.photos) await queuePhoto(tx, account, photo, { assignmentId });
    await takeSkipDrafts(tx, assignmentId, skip.checkpointId);
  });

/** Finishes the patrol and makes its Draft report, whose id it gives. Also remakes a deleted draft. */
export async function finishPatrol(account: Account, id: string, reason?: string): Promise<string> {
  const { reportId, unused } = await account.store.write(async (tx) => {
    let patrol = await ownPatrol(tx, account, id);
    if (!patrol.completedAt) {
      const { shiftId, at, ...clockFacts } = await momentOnShift(tx, account);
      patrol = await runningPatrol(tx, account, id);
      const { allScannedAt } = tallyScans(patrol, await findRecords(tx, 'scan', { parentId: id }));
      const { finishReason } = parseOrRefuse(runInput, { finishReason: reason });
      if (!allScannedAt && !finishReason) {
        throw new Refusal('reason_required', 'Say why you are finishing early.');
      }
      const finish = { completedAt: at, finishReason, checkpointIds: patrol.checkpointIds };
      await recordRun(tx, account, patrol, { ...finish, ...clockFacts }, shiftId);
    }
    return {
      reportId: await ensureDraft(tx, account, draftPatrolReport(patrol)),
      unused: await takeSkipDrafts(tx, id),
    };
  });
  await removePhotoFiles(
    account,
    unused.flatMap(({ photos }) => photos.map((photo) => photo.id)),
  );
  return reportId;
}
