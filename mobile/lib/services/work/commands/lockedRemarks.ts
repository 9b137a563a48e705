import { Refusal, type Photo, type Scan } from '@patrol/core';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';
import { dropEntries, unsentEntries } from '../../store/outbox';
import { requireRecord } from '../../store/records';
import { isLockedRemark, scanRemarkedOn } from '../queries/lockedRemarks';
import { queuePhoto, unqueuePhotos } from './photos';
import { addDraft } from './reports';

/** Moves all that a check-in could not take into a new Patrol note, whose id it gives. */
export const keepAsPatrolNote = (account: Account, changeId: string): Promise<string> =>
  account.store.write(async (tx) => {
    const queue = await unsentEntries(tx);
    const chosen = queue.find((entry) => entry.changeId === changeId && isLockedRemark(entry));
    const scanId = chosen && scanRemarkedOn(chosen);
    if (!scanId) throw new Refusal('not_found', 'This is no longer refused.');
    const scan = await requireRecord(tx, 'scan', scanId);
    const { propertyId } = await requireRecord(tx, 'assignment', scan.assignmentId);

    const remarks = queue.filter((entry) => scanRemarkedOn(entry) === scanId);
    const edits = remarks.filter((entry) => entry.kind === 'scan' && isLockedRemark(entry));
    const { note }: Partial<Scan> = Object.assign(
      {},
      ...edits.map(({ op }) => op.type === 'fact' && op.fields),
    );
    // The server has stored none of these, so they keep their ids and files.
    const photos = remarks
      .flatMap(({ op }) => (op.type === 'put' ? [op.record as Photo] : []))
      .filter(({ id }) => !scan.photoIds.includes(id));
    const photoIds = photos.map(({ id }) => id);

    await dropEntries(tx, edits);
    await refresh(tx, account.user, [{ kind: 'scan', id: scanId }]);
    await unqueuePhotos(tx, account, photoIds);
    const reportId = await addDraft(tx, account, {
      ...{ type: 'patrol', propertyId, checkpointId: scan.checkpointId, photoIds },
      ...{
        narrative: note ?? '',
        occurredAt: scan.scannedAt,
        clockOffsetMs: scan.clockOffsetMs,
        setBackMs: scan.setBackMs,
      },
    });
    for (const photo of photos) await queuePhoto(tx, account, photo, { reportId });
    return reportId;
  });
