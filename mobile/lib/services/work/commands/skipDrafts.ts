import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { getRecord } from '../../store/records';
import { saved, savedUnder, type Saved } from '../../store/saved';
import { activeShift } from '../queries/shifts';
import { keepShot, removePhotoFiles, type KeptPhoto, type Shot } from './photos';

/**
 * A "Can't check in here" that is still being written. It outlives a kill and going back, and
 * the end of the walk records it.
 */
export interface SkipDraft {
  reason: string;
  photos: KeptPhoto[];
  /** When it was last added to. */
  stamp?: ReturnType<Account['clock']['stamp']>;
  shiftId?: string;
  /** The patrol itself can leave the phone. */
  propertyId?: string;
}

export interface SkipPlace {
  patrolId: string;
  checkpointId: string;
}

const PREFIX = 'skipDrafts/';

export const savedSkipDrafts = (patrolId: string): Saved<Record<string, SkipDraft>> =>
  saved(PREFIX + patrolId);

export const patrolsWithSkipDrafts = (tx: Tx): Promise<string[]> => savedUnder(tx, PREFIX);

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
    const setting = {
      stamp: account.clock.stamp(),
      shiftId: (await activeShift(tx, account.user.id))?.id,
      propertyId:
        (await getRecord(tx, 'assignment', place.patrolId))?.propertyId ?? draft.propertyId,
    };
    const edited = { [place.checkpointId]: { ...draft, ...edit(draft), ...setting } };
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
