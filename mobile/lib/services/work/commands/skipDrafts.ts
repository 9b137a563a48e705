import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { saved, type Saved } from '../../store/saved';
import { keepShot, removePhotoFiles, type KeptPhoto, type Shot } from './photos';

/** A "Can't check in here" that is still being written. It outlives a kill and going back. */
export interface SkipDraft {
  reason: string;
  photos: KeptPhoto[];
}

export interface SkipPlace {
  patrolId: string;
  checkpointId: string;
}

export const savedSkipDrafts = (patrolId: string): Saved<Record<string, SkipDraft>> =>
  saved(`skipDrafts/${patrolId}`);

export async function readSkipDraft(tx: Tx, place: SkipPlace): Promise<SkipDraft> {
  const drafts = await savedSkipDrafts(place.patrolId).read(tx);
  return drafts?.[place.checkpointId] ?? { reason: '', photos: [] };
}

const editDraft = (
  account: Account,
  place: SkipPlace,
  edit: (draft: SkipDraft) => Partial<SkipDraft>,
): Promise<void> =>
  account.store.write(async (tx) => {
    const drafts = savedSkipDrafts(place.patrolId);
    const draft = await readSkipDraft(tx, place);
    const edited = { [place.checkpointId]: { ...draft, ...edit(draft) } };
    await drafts.write(tx, { ...(await drafts.read(tx)), ...edited });
  });

export const setSkipReason = (account: Account, place: SkipPlace, reason: string): Promise<void> =>
  editDraft(account, place, () => ({ reason }));

export async function addSkipPhoto(account: Account, place: SkipPlace, shot: Shot): Promise<void> {
  const kept = await keepShot(account, shot);
  await editDraft(account, place, ({ photos }) => ({ photos: [...photos, kept] }));
}

export async function removeSkipPhoto(
  account: Account,
  place: SkipPlace,
  id: string,
): Promise<void> {
  await editDraft(account, place, ({ photos }) => ({ photos: photos.filter((p) => p.id !== id) }));
  await removePhotoFiles(account, [id]);
}

/** Removes one checkpoint's draft, or all of a patrol's, and gives what was removed. */
export async function takeSkipDrafts(
  tx: Tx,
  patrolId: string,
  checkpointId?: string,
): Promise<SkipDraft[]> {
  const drafts = savedSkipDrafts(patrolId);
  const all = Object.entries((await drafts.read(tx)) ?? {});
  const left = all.filter(([id]) => checkpointId && id !== checkpointId);
  await drafts.write(tx, left.length ? Object.fromEntries(left) : null);
  return all.filter((entry) => !left.includes(entry)).map(([, draft]) => draft);
}
