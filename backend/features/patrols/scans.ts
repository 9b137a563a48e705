import {
  asItWas,
  isEditable,
  joinFlags,
  judgeScan,
  LIMITS,
  parseEdit,
  parseOrRefuse,
  patrolOf,
  Refusal,
  scanInput,
  tagScanInput,
  type Checkpoint,
  type Circle,
  type Flag,
  type Scan,
  type ScanInput,
  type User,
} from '@patrol/core';
import type { Writer } from '../../records/writer';
import { unknownParent } from '../../records/reader';
import { eventFlags, notYours, type ChangeRule } from '../../records/rule';
import { lateFlags, reportOn } from '../reports/generated';
import { dutyFlags } from '../shifts/duty';
import { standingOf } from '../tags/codes';
import { overtakenFlags, recordRun } from './facts';
import { withDoubts } from './scanDoubts';

const annotationInput = scanInput.pick({ note: true, photoIds: true });

/** The phone's circle counts only if the checkpoint really had it at some time. */
async function circleFor(
  writer: Writer,
  { checkedAgainst, scannedAt }: ScanInput,
  checkpoint: Checkpoint,
): Promise<{ circle: Circle; flags: Flag[] }> {
  const claimed = checkedAgainst ?? asItWas(checkpoint, { at: scannedAt });
  const isClaimed = ({ lat, lng, radiusM }: Circle): boolean =>
    lat === claimed.lat && lng === claimed.lng && radiusM === claimed.radiusM;
  if (isClaimed(checkpoint)) return { circle: checkpoint, flags: [] };
  const former = (await writer.archived('checkpoint', checkpoint.id)).find(isClaimed);
  return former
    ? { circle: former, flags: ['checkpoint_moved'] }
    : { circle: checkpoint, flags: [] };
}

async function checkIn(writer: Writer, user: User, id: string, input: ScanInput): Promise<void> {
  const patrol = await writer.parent('assignment', input.assignmentId);
  const walked = patrolOf(patrol, user.id);
  if (!walked) throw notYours('assignment');
  const checkpoint = await writer.parent('checkpoint', input.checkpointId);
  if (checkpoint.propertyId !== patrol.propertyId) {
    throw new Refusal('invalid', "That checkpoint is not at this patrol's property.");
  }

  if ((await writer.children('scan', patrol.id)).length >= LIMITS.scansPerPatrol) {
    throw new Refusal('too_large', `A patrol can have at most ${LIMITS.scansPerPatrol} scans.`);
  }

  const duty = await dutyFlags(writer, user.id, input.scannedAt, input.shiftId);
  const { circle, flags: moved } = await circleFor(writer, input, checkpoint);
  const verdict = judgeScan(input, circle, standingOf(writer, checkpoint, { ...input, id }));
  const flags = joinFlags(
    verdict.flags,
    moved,
    duty,
    eventFlags(input, input.scannedAt, writer.now),
    await overtakenFlags(writer, patrol, user.id),
    // One that comes after the approval is told by its `updatedAt`.
    (await lateFlags(writer, patrol.id, user.id)).filter((flag) => flag !== 'after_approval'),
  );
  const scan = {
    id,
    ...input,
    userId: user.id,
    ...(checkpoint.tag && { proof: 'position' as const }),
    ...verdict,
    flags,
    receivedAt: writer.instant,
    updatedAt: '',
  };
  writer.put('scan', await withDoubts(writer, scan));
  await recordRun(writer, patrol, walked, { startedAt: input.scannedAt, shiftId: input.shiftId });
}

/** Changes a scan's note or photos, which are part of the patrol's report. */
export async function annotateScan(writer: Writer, scan: Scan, fields: object): Promise<void> {
  const next = { ...scan, ...parseEdit(annotationInput, scan, fields) };
  if (!writer.alters('scan', next)) return;
  const report = await reportOn(writer, scan.assignmentId, scan.userId);
  if (report && !isEditable(report)) {
    throw new Refusal(
      'report_locked',
      "The patrol's report has been submitted, so its notes and photos cannot change.",
    );
  }
  writer.put('scan', next);
  // A version that was once submitted may have shown them.
  if (report?.version) return;
  const dropped = scan.photoIds.filter((id) => !next.photoIds.includes(id));
  for (const photo of await writer.getAll('photo', dropped)) {
    if (photo.scanId === scan.id) writer.remove('photo', photo);
  }
}

/** A whole scan that is sent again may predate a note or a photo, so it takes neither away. */
function additionsOf(copy: object, current: Scan): object {
  const { note, photoIds } = parseOrRefuse(annotationInput, copy);
  return { note: note ?? current.note, photoIds: [...current.photoIds, ...photoIds] };
}

export const changeScan: ChangeRule = async (writer, user, { id, record, baseUpdatedAt }) => {
  if (!record) throw new Refusal('forbidden', 'A scan cannot be deleted.');
  const current = await writer.get('scan', id);
  if (current) {
    if (current.userId !== user.id) throw notYours('scan');
    const staleCopy = 'scannedAt' in record && baseUpdatedAt !== current.updatedAt;
    return annotateScan(writer, current, staleCopy ? additionsOf(record, current) : record);
  }
  if (baseUpdatedAt !== null && !('assignmentId' in record)) throw unknownParent('scan');
  const byTag = 'tagProof' in record && record.tagProof !== null;
  return checkIn(writer, user, id, parseOrRefuse(byTag ? tagScanInput : scanInput, record));
};
