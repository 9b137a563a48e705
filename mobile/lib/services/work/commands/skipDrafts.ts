import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { saved, type Saved } from '../../store/saved';
import { keepShot, removePhotoFiles, type KeptPhoto, type Shot } from './photos';

/**
 * A "Can't check in here" that is still being written. It outlives a kill and going back, and
 * finishing the patrol records it.
 */
export interface SkipDraft {
  reason: string;
  photos: KeptPhoto[];
  /** When it was last added to. */
  stamp?: ReturnType<Account['clock']['stamp']>;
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
    const edited = {
      [place.checkpointId]: { ...draft, ...edit(draft), stamp: account.clock.stamp() },
    };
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

export type PlacedSkipDraft = SkipDraft & { checkpointId: string };

/** Those of a patrol that hold anything. */
export async function readSkipDrafts(tx: Tx, patrolId: string): Promise<PlacedSkipDraft[]> {
  return Object.entries((await savedSkipDrafts(patrolId).read(tx)) ?? {})
    .map(([checkpointId, draft]) => ({ checkpointId, ...draft }))
    .filter(({ reason, photos }) => reason.trim() || photos.length);
}

/** Removes one checkpoint's draft, or all of a patrol's, and gives what was removed. */
export async function takeSkipDrafts(
  tx: Tx,
  patrolId: string,
  only?: string,
): Promise<PlacedSkipDraft[]> {
  const all = await readSkipDrafts(tx, patrolId);
  const left = all.filter(({ checkpointId }) => only && checkpointId !== only);
  const kept = Object.fromEntries(left.map(({ checkpointId, ...draft }) => [checkpointId, draft]));
  await savedSkipDrafts(patrolId).write(tx, left.length ? kept : null);
  return all.filter((draft) => !left.includes(draft));
}
