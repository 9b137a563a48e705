import { createHash } from 'node:crypto';
import {
  isEditable,
  keysOf,
  LIMITS,
  patrolOf,
  Refusal,
  type Photo,
  type PhotoInput,
  type User,
} from '@patrol/core';
import type { Deps } from '../../deps';
import { annotateScan } from '../patrols/scans';
import { Reader } from '../../records/reader';
import { notYours } from '../../records/rule';
import { transact } from '../../records/transact';
import { verifyImage } from './image';

export const digestOf = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex');

function requireRoom(takenIds: string[]): void {
  if (new Set(takenIds).size >= LIMITS.photosPerParent) {
    throw new Refusal('too_many_photos', `Attach at most ${LIMITS.photosPerParent} photos.`);
  }
}

async function checkReport(reader: Reader, photo: Photo, reportId: string): Promise<void> {
  const report = await reader.parent('report', reportId);
  if (report.authorId !== photo.userId) throw notYours('report');
  if (report.photoIds?.includes(photo.id)) return;
  if (report.photoIds ? !isEditable(report) : report.status === 'approved') {
    throw new Refusal('report_locked', 'The report is locked and takes no more photos.');
  }
  const stored = await reader.children('photo', reportId);
  requireRoom([...(report.photoIds ?? []), ...stored.map(({ id }) => id)]);
}

async function checkScan(reader: Reader, photo: Photo, scanId: string): Promise<void> {
  const scan = await reader.parent('scan', scanId);
  if (scan.userId !== photo.userId) throw notYours('scan');
  if (!scan.photoIds.includes(photo.id)) requireRoom(scan.photoIds);
}

async function checkSkip(reader: Reader, photo: Photo, assignmentId: string): Promise<void> {
  const walked = patrolOf(await reader.parent('assignment', assignmentId), photo.userId);
  if (!walked) throw notYours('assignment');
  if (!walked.skips.some(({ photoIds }) => photoIds.includes(photo.id))) {
    throw new Refusal('unknown_parent', 'No skipped checkpoint lists this photo yet. Try again.');
  }
}

/** Refuses a photo that may not be added. Gives the stored record if this is a repeat. */
async function admit(reader: Reader, photo: Photo): Promise<Photo | null> {
  const entry = await reader.entry('photo', photo.id);
  if (entry && entry.ownerId !== photo.userId) throw notYours('photo');
  if (entry?.record) {
    if (keysOf('photo', entry.record).parentId === keysOf('photo', photo).parentId) {
      return entry.record;
    }
    throw new Refusal('invalid', 'This id belongs to a photo of another report or scan.');
  }
  if (photo.reportId) await checkReport(reader, photo, photo.reportId);
  if (photo.scanId) await checkScan(reader, photo, photo.scanId);
  if (photo.assignmentId) await checkSkip(reader, photo, photo.assignmentId);
  return null;
}

/** Resolves once both the file and its record are durable. */
export async function storePhoto(
  deps: Deps,
  user: User,
  input: PhotoInput,
  bytes: Buffer,
): Promise<Photo> {
  const file = { remotePath: `/photos/${input.id}`, sha256: digestOf(bytes) };
  const photo = { ...input, ...file, userId: user.id, updatedAt: '' };
  // Judged before the costly work, and again under the lock.
  const stored = await admit(new Reader(deps.db), photo);
  if (stored) return stored;
  await verifyImage(bytes);

  return deps.photos.receive(bytes, (keepAs) =>
    transact(deps, async (writer) => {
      const repeat = await admit(writer, photo);
      if (repeat) return repeat;
      const scan = photo.scanId ? await writer.parent('scan', photo.scanId) : null;
      if (scan) await annotateScan(writer, scan, { photoIds: [...scan.photoIds, photo.id] });
      await keepAs(photo.id);
      return writer.put('photo', photo);
    }),
  );
}
