import { LIMITS, Refusal, type Photo } from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import { refresh } from '../../store/copies';
import { LIST, type Tx } from '../../store/database';
import { enqueue } from '../../sync/enqueue';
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
