import {
  checklistAt,
  checklistInput,
  parseOrRefuse,
  requireFittingChecklist,
  type ChecklistInput,
  type ChecklistPlace,
} from '@patrol/core';
import type { Account } from '../../account';
import { findRecords } from '../../store/records';
import { addSetup, changeSetup } from './setup';

/** A key for a new kind of service or a new item, which no other device will choose. */
export const newChecklistKey = (account: Account): string =>
  `own_${account.newId().replace(/-/g, '')}`;

/** Changes the checklist of a kind, for the company or at a property. The first change makes it. */
export const saveChecklist = (
  account: Account,
  place: ChecklistPlace,
  changes: Partial<ChecklistInput>,
): Promise<void> =>
  account.store.write(async (tx) => {
    const checklists = await findRecords(tx, 'checklist');
    const current = checklistAt(checklists, place);
    const next = parseOrRefuse(checklistInput, { ...current, ...changes, ...place });
    const others = checklists.filter((list) => list !== current && list.syncState !== 'refused');
    requireFittingChecklist(others, next);
    if (current) await changeSetup(tx, account, 'checklist', current.id, next);
    else await addSetup(tx, account, 'checklist', next);
  });
