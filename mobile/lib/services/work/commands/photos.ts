import { LIMITS, Refusal, type Photo } from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import { refresh } from '../../store/copies';
import { LIST, type Tx } from '../../store/database';
import { enqueue } from '../../sync/enqueue';
import { savedRestore } from '../../sync/epoch';
import { whereabouts } from './track';

/** A picture just taken, and where. */
export interface Shot {
  uri: string;
  fix: DeviceFix | null;
}

/** A picture whose file is safely stored, ready to be attached. */
export type KeptPhoto = Pick<Photo, 'id' | 'takenAt' | 'lat' | 'lng'>;
export type PhotoSubject = { reportId: string } | { scanId: string } | { assignmentId: string };

/** Stores the file first, so that no record ever names a picture that the phone could lose. */
export async function keepShot(account: Account, { uri, fix }: Shot): Promise<KeptPhoto> {
  const id = account.newId();
  await account.photos.keep(id, uri);
  const { lat, lng } = whereabouts(fix);
  return { id, takenAt: account.clock.stamp().at, lat, lng };
}

/** Stores the file, then runs `attach` in a transaction. If that is refused, no file is left behind. */
export async function attachShot(
  account: Account,
  shot: Shot,
  attach: (tx: Tx, kept: KeptPhoto) => Promise<void>,
): Promise<string> {
  const kept = await keepShot(account, shot);
  try {
    await account.store.write((tx) => attach(tx, kept));
  } catch (error) {
    if (error instanceof Refusal) await account.photos.remove(kept.id);
    throw error;
  }
  return kept.id;
}

export function withPhoto(photoIds: string[] | null, id: string): string[] {
  if ((photoIds?.length ?? 0) >= LIMITS.photosPerParent) {
    throw new Refusal('too_many_photos', `Attach at most ${LIMITS.photosPerParent} photos.`);
  }
  return [...(photoIds ?? []), id];
}

export function queuePhoto(
  tx: Tx,
  account: Account,
  kept: KeptPhoto,
  subject: PhotoSubject,
): Promise<void> {
  const record: Photo = {
    ...kept,
    ...{ reportId: null, scanId: null, assignmentId: null },
    ...subject,
    userId: account.user.id,
    remotePath: null,
    updatedAt: '',
  };
  return enqueue(tx, account, 'photo', record);
}

/** Stops uploading photos that their subject no longer lists. The server drops its own copies. */
export async function unqueuePhotos(tx: Tx, account: Account, ids: string[]): Promise<void> {
  if (!ids.length) return;
  tx.touch('outbox');
  await tx.run(
    `DELETE FROM outbox WHERE account = ? AND kind = 'photo' AND id IN ${LIST}`,
    tx.account,
    JSON.stringify(ids),
  );
  const refs = ids.map((id) => ({ kind: 'photo', id }) as const);
  await refresh(tx, account.user, refs);
}

/** Called after the commit: a kill in between leaves a spare file, never a missing one. */
export async function removePhotoFiles(account: Account, ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => account.photos.remove(id)));
}

/** Removes the files of photos that this phone uploaded and another device has since deleted. */
export async function removeDeletedPhotos(account: Account): Promise<void> {
  const deleted = await account.store.read(async (tx) => {
    // What a restored server lacks was not deleted, and this file may be its last copy.
    const restore = await savedRestore.read(tx);
    return tx.all<{ id: string }>(
      `SELECT id FROM outbox WHERE account = ? AND kind = 'photo' AND state = 'done' AND done_at > ?
       AND NOT EXISTS (SELECT 1 FROM records WHERE (records.account, records.kind, records.id)
         = (outbox.account, 'photo', outbox.id))`,
      tx.account,
      restore ? Date.parse(restore.at) : 0,
    );
  });
  if (!deleted.length) return;
  const ids = deleted.map(({ id }) => id);
  await account.store.write((tx) => unqueuePhotos(tx, account, ids));
  await removePhotoFiles(account, ids);
}
