import { isEditable, Refusal, type Report } from '@patrol/core';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';
import type { Tx } from '../../store/database';
import { dropEntries, unsentEntries } from '../../store/outbox';
import { findRecords } from '../../store/records';
import { readConflict, typedContent } from '../queries/reports';
import { queuePhoto, removePhotoFiles, unqueuePhotos, type KeptPhoto } from './photos';
import { addDraft, mapChecks, saveReport } from './reports';

/**
 * `theirs` gives up the author's text. `mine` puts it over the server's copy, if that can still be
 * edited. `newDraft` keeps both. Gives the id of the report to show next, if there is one.
 */
export async function settleConflict(
  account: Account,
  id: string,
  keep: 'theirs' | 'mine' | 'newDraft',
): Promise<string | null> {
  const conflict = await account.store.read((tx) => readConflict(tx, id));
  if (!conflict) return id;
  const { mine, theirs } = conflict;
  const photoIds = mine.photoIds ?? [];

  // A photo belongs to one report, so the new draft gets copies.
  const copies = new Map<string, KeptPhoto>();
  if (keep === 'newDraft') {
    const photos = await account.store.read((tx) => findRecords(tx, 'photo', { id: photoIds }));
    for (const { id: photoId, takenAt, lat, lng } of photos) {
      if (!(await account.photos.uri(photoId))) continue;
      const copy = { id: account.newId(), takenAt, lat, lng };
      await account.photos.copy(photoId, copy.id);
      copies.set(photoId, copy);
    }
  }

  const unused = keep === 'mine' ? [] : photoIds.filter((p) => !theirs?.photoIds?.includes(p));
  const next = await account.store.write(async (tx) => {
    const entries = await unsentEntries(tx, [id]);
    if (!entries.length) return id;
    await dropEntries(tx, entries);
    await refresh(tx, account.user, [{ kind: 'report', id }]);
    await unqueuePhotos(tx, account, unused);
    if (keep !== 'mine') {
      const overLimit = await typedContent(id).read(tx);
      await typedContent(id).write(tx, null);
      if (keep === 'theirs') return theirs && id;
      const draftId = await copyToDraft(tx, account, mine, copies);
      await typedContent(draftId).write(tx, overLimit);
      return draftId;
    }
    if (!theirs || !isEditable(theirs)) {
      throw new Refusal('report_locked', 'That report is locked. Make a new draft instead.');
    }
    await saveReport(tx, account, { ...mine, status: theirs.status, updatedAt: theirs.updatedAt });
    return id;
  });
  await removePhotoFiles(account, unused);
  return next;
}

async function copyToDraft(
  tx: Tx,
  account: Account,
  mine: Report,
  copies: Map<string, KeptPhoto>,
): Promise<string> {
  const { propertyId, narrative, occurredAt, timeTyped, clockOffsetMs, setBackMs, checkpointId } =
    mine;
  const reportId = await addDraft(tx, account, {
    // A patrol or an alarm has one report, so further text about it is a note or an incident.
    type: mine.type === 'alarm' ? 'incident' : mine.type,
    ...{ propertyId, narrative, occurredAt, timeTyped, clockOffsetMs, setBackMs, checkpointId },
    ...mapChecks(mine, ({ photoId }) => ({ photoId: copies.get(photoId ?? '')?.id ?? null })),
    photoIds: (mine.photoIds ?? []).flatMap((photoId) => copies.get(photoId)?.id ?? []),
  });
  for (const copy of copies.values()) await queuePhoto(tx, account, copy, { reportId });
  return reportId;
}
