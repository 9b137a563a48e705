import { isRoutineDraft } from '@patrol/core';
import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { byId, findRecords, type Local } from '../../store/records';
import { typedContent } from './reports';

/** The user's drafts that can be submitted unopened, oldest first. */
export async function readRoutineDrafts(
  tx: Tx,
  { user, clock }: Account,
): Promise<Local<'report'>[]> {
  const drafts = await findRecords(tx, 'report', {
    ownerId: user.id,
    status: 'draft',
    syncState: ['synced', 'local'],
    order: 'oldest',
  });
  const id = drafts.flatMap(({ assignmentId }) => assignmentId ?? []);
  const visits = byId(await findRecords(tx, 'assignment', { id }));
  const allScans = await findRecords(tx, 'scan', { parentId: id });
  const routine: Local<'report'>[] = [];
  for (const draft of drafts) {
    const visit = visits[draft.assignmentId ?? ''];
    const scans = allScans.filter(({ assignmentId }) => assignmentId === visit?.id);
    if (visit && visit.officerId !== user.id) continue;
    if (!isRoutineDraft(draft, { visit, scans }, clock.now())) continue;
    // Text that is too long to save is not in the draft.
    if (!(await typedContent(draft.id).read(tx))) routine.push(draft);
  }
  return routine;
}
