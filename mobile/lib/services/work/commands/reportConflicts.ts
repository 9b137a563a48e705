import { isEditable, LIMITS, Refusal, type Report } from '@patrol/core';
import { errorMessage } from '../../../utils/errorMessage';
import { sameData } from '../../../utils/sameData';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';
import type { Tx } from '../../store/database';
import { dropEntries, unsentEntries } from '../../store/outbox';
import { byId, findRecords } from '../../store/records';
import { readConflict, typedContent, type ReportConflict } from '../queries/reports';
import { queuePhoto, removePhotoFiles, unqueuePhotos, type KeptPhoto } from './photos';
import { addDraft, mapChecks, saveReport } from './reports';

/** Fetches a photo that only the server has, and gives the address of its file. */
export type FetchPhoto = (id: string) => Promise<string>;

/** A photo belongs to one report, and a deleted one is gone for good, so these get new ids. */
async function copyPhotos(
  account: Account,
  ids: string[],
  fetchPhoto?: FetchPhoto,
): Promise<Map<string, KeptPhoto>> {
  const copies = new Map<string, KeptPhoto>();
  const photos = byId(await account.store.read((tx) => findRecords(tx, 'photo', { id: ids })));
  try {
    for (const id of ids) {
      const { takenAt = account.clock.stamp().at, lat = null, lng = null } = photos[id] ?? {};
      const copy = { id: account.newId(), takenAt, lat, lng };
      if (await account.photos.uri(id)) await account.photos.copy(id, copy.id);
      else if (photos[id] && fetchPhoto) await account.photos.keep(copy.id, await fetchPhoto(id));
      else continue;
      copies.set(id, copy);
    }
  } catch (error) {
    await removePhotoFiles(
      account,
      [...copies.values()].map(({ id }) => id),
    );
    throw new Refusal(
      'conflict',
      `A photo could not be copied, so nothing was changed. ${errorMessage(error)}`,
    );
  }
  return copies;
}

/** The report with `copies` in place of the photos in `ids`, less those that have none. */
function withCopies(
  report: Report,
  ids: string[],
  copies: Map<string, KeptPhoto>,
): Pick<Report, 'service'> & { photoIds: string[] } {
  const idNow = (id: string | null): string | null =>
    id && ids.includes(id) ? (copies.get(id)?.id ?? null) : id;
  return {
    ...mapChecks(report, ({ photoId }) => ({ photoId: idNow(photoId) })),
    photoIds: (report.photoIds ?? []).flatMap((id) => idNow(id) ?? []),
  };
}

/** The author's photos that the server's version no longer lists, and that are not on their way. */
async function photosRemovedElsewhere(tx: Tx, { mine, theirs }: ReportConflict): Promise<string[]> {
  const ids = (mine.photoIds ?? []).filter((id) => !theirs?.photoIds?.includes(id));
  const unsent = (await unsentEntries(tx, ids)).map(({ id }) => id);
  return ids.filter((id) => !unsent.includes(id));
}

/**
 * `theirs` gives up the author's text. `mine` puts it over the server's copy, if that can still be
 * edited, and keeps the photos of both. `newDraft` keeps both. Gives the id of the report to show
 * next, if there is one.
 */
export async function settleConflict(
  account: Account,
  id: string,
  keep: 'theirs' | 'mine' | 'newDraft',
  fetchPhoto?: FetchPhoto,
): Promise<string | null> {
  const conflict = await account.store.read((tx) => readConflict(tx, id));
  if (!conflict) return id;
  const { mine, theirs } = conflict;
  const [myPhotos, theirPhotos] = [mine.photoIds ?? [], theirs?.photoIds ?? []];
  const replaced =
    keep === 'mine'
      ? await account.store.read((tx) => photosRemovedElsewhere(tx, conflict))
      : myPhotos;
  // A deleted report has taken its photos with it.
  const fetchKept = theirs ? fetchPhoto : undefined;
  const copies = await copyPhotos(account, keep === 'theirs' ? [] : replaced, fetchKept);
  const content = { ...mine, ...withCopies(mine, replaced, copies) };

  const unused = replaced.filter((photoId) => !theirPhotos.includes(photoId));
  const next = await account.store.write(async (tx) => {
    const entries = await unsentEntries(tx, [id]);
    if (!entries.length) return id;
    await dropEntries(tx, entries);
    await refresh(tx, account.user, [{ kind: 'report', id }]);
    await unqueuePhotos(tx, account, unused);
    const overLimit = await typedContent(id).read(tx);
    if (keep !== 'mine') await typedContent(id).write(tx, null);
    if (keep === 'theirs') return theirs && id;
    const reportId = await (keep === 'mine' ? replace : copyToDraft)(tx, account, content, theirs);
    await typedContent(reportId).write(tx, overLimit);
    for (const copy of copies.values()) await queuePhoto(tx, account, copy, { reportId });
    return reportId;
  });
  await removePhotoFiles(account, unused);
  return next;
}

async function replace(
  tx: Tx,
  account: Account,
  mine: Report,
  theirs: Report | null,
): Promise<string> {
  if (!theirs || !isEditable(theirs)) {
    throw new Refusal('report_locked', 'That report is locked. Make a new draft instead.');
  }
  const photoIds = [...new Set([...(mine.photoIds ?? []), ...(theirs.photoIds ?? [])])];
  if (photoIds.length > LIMITS.photosPerParent) {
    const message = `Together they have over ${LIMITS.photosPerParent} photos. Make a new draft instead.`;
    throw new Refusal('too_many_photos', message);
  }
  const status = mine.status === 'submitted' ? mine.status : theirs.status;
  await saveReport(tx, account, { ...mine, photoIds, status, updatedAt: theirs.updatedAt });
  return mine.id;
}

/** A service that both versions began with the same tap runs on in the original alone. */
function serviceOfCopy(mine: Report, theirs: Report | null): Report['service'] {
  const { service } = mine;
  if (!service || service.end || !sameData(service.start, theirs?.service?.start)) return service;
  const end = theirs?.service?.end;
  return end ? { ...service, end } : { ...service, start: null };
}

async function copyToDraft(
  tx: Tx,
  account: Account,
  mine: Report,
  theirs: Report | null,
): Promise<string> {
  const { propertyId, narrative, occurredAt, timeTyped, clockOffsetMs, setBackMs, checkpointId } =
    mine;
  return addDraft(tx, account, {
    // A patrol or an alarm has one report, so further text about it is a note or an incident.
    type: mine.type === 'alarm' ? 'incident' : mine.type,
    ...{ propertyId, narrative, occurredAt, timeTyped, clockOffsetMs, setBackMs, checkpointId },
    service: serviceOfCopy(mine, theirs),
    photoIds: mine.photoIds,
  });
}
