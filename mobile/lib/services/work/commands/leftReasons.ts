import { isWalkable, LIMITS, patrolOf, type Assignment } from '@patrol/core';
import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { getRecord, requireRecord } from '../../store/records';
import { activeShift } from '../queries/shifts';
import { recordSkip } from './patrols';
import { queuePhoto } from './photos';
import { addDraft, saveReport } from './reports';
import {
  patrolsWithSkipDrafts,
  readSkipDrafts,
  takeSkipDrafts,
  type PlacedSkipDraft,
} from './skipDrafts';

/** A patrol that its officer never started is not started for them. They get a Patrol note. */
async function keepAsNote(
  tx: Tx,
  account: Account,
  propertyId: string,
  { checkpointId, reason, photos, stamp }: PlacedSkipDraft,
): Promise<void> {
  const narrative = `Could not check in: ${reason.trim() || 'see the photo.'}`;
  const id = await addDraft(tx, account, {
    ...{ type: 'patrol', propertyId, checkpointId },
    ...(stamp && { occurredAt: stamp.at }),
  });
  await saveReport(tx, account, {
    ...(await requireRecord(tx, 'report', id)),
    narrative: narrative.slice(0, LIMITS.narrativeCharacters),
    photoIds: photos.map((photo) => photo.id),
  });
  for (const photo of photos) await queuePhoto(tx, account, photo, { reportId: id });
}

interface LeftReason {
  patrolId: string;
  patrol: Assignment | null;
  draft: PlacedSkipDraft;
}

/** Those that no Finish will record: the patrol is over, or the shift that they were begun in. */
async function readLeftReasons(tx: Tx, { user, clock }: Account): Promise<LeftReason[]> {
  const left: LeftReason[] = [];
  for (const patrolId of await patrolsWithSkipDrafts(tx)) {
    const held = await getRecord(tx, 'assignment', patrolId);
    const patrol = held && patrolOf(held, user.id);
    const over = !patrol || !isWalkable(patrol, clock.now());
    const shift = await activeShift(tx, user.id);
    for (const draft of await readSkipDrafts(tx, patrolId)) {
      const offDuty = draft.shiftId && draft.shiftId !== shift?.id;
      if (over || offDuty) left.push({ patrolId, patrol, draft });
    }
  }
  return left;
}

/** Records each "Can't check in here" that was begun on a walk which ended without Finish. */
export async function recordLeftReasons(account: Account): Promise<void> {
  if (!(await account.store.read((tx) => readLeftReasons(tx, account))).length) return;
  await account.store.write(async (tx) => {
    for (const { patrolId, patrol, draft } of await readLeftReasons(tx, account)) {
      const shiftId = draft.shiftId ?? patrol?.shiftId;
      const propertyId = patrol?.propertyId ?? draft.propertyId;
      if (patrol?.startedAt && shiftId) {
        const moment = { shiftId, ...(draft.stamp ?? account.clock.stamp()) };
        await recordSkip(tx, account, patrol, { ...draft, fix: null }, moment);
      } else if (propertyId) await keepAsNote(tx, account, propertyId, draft);
      else continue;
      await takeSkipDrafts(tx, patrolId, draft.checkpointId);
    }
  });
}
