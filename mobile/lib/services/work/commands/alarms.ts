import {
  ALARM_ACTION_INPUTS,
  applyAlarmAction,
  dispatchInput,
  draftAlarmReport,
  newAlarm,
  owesReport,
  parseOrRefuse,
  Refusal,
  type AlarmActionName,
  type ClearingDraft,
  type DatedAlarmAction,
} from '@patrol/core';
import type { z } from 'zod';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';
import type { Tx } from '../../store/database';
import { saved, type Saved } from '../../store/saved';
import { dropEntries, unsentEntries, type Entry } from '../../store/outbox';
import { requireRecord } from '../../store/records';
import { enqueue, enqueueAction } from '../../sync/enqueue';
import { DISPATCH_PATIENCE_MS, requeue } from '../../sync/setAside';
import { ensureDraft, saveReport } from './reports';
import { momentOnShift } from './shifts';

export type AlarmDetails<Name extends AlarmActionName> = z.input<
  (typeof ALARM_ACTION_INPUTS)[Name]
>;

export const dispatchAlarm = (
  account: Account,
  details: z.input<typeof dispatchInput>,
): Promise<string> =>
  account.store.write(async (tx) => {
    const dispatch = parseOrRefuse(dispatchInput, details);
    const record = newAlarm(account.newId(), dispatch, account.user, account.clock.stamp().at);
    const askAfter = account.clock.now() + DISPATCH_PATIENCE_MS;
    await enqueue(tx, account, 'alarm', record, { askAfter });
    return record.id;
  });

/** The dispatch or reassignment of this alarm that the server has not confirmed, if any. */
const unconfirmedDispatch = async (tx: Tx, id: string): Promise<Entry | null> =>
  (await unsentEntries(tx, [id])).find(({ askAfter }) => askAfter !== null) ?? null;

/** Lets a dispatch that has waited too long, or was refused, leave after all. */
export const confirmDispatch = (account: Account, id: string): Promise<void> =>
  account.store.write(async (tx) => {
    const entry = await unconfirmedDispatch(tx, id);
    if (entry) await requeue(tx, account, [entry]);
  });

/**
 * Takes any action on an alarm, under the same rules as the server. Clearing also makes the Draft
 * report. Standing down a dispatch that never left the phone just withdraws it.
 */
export const actOnAlarm = <Name extends AlarmActionName>(
  account: Account,
  id: string,
  name: Name,
  details: AlarmDetails<Name>,
): Promise<void> =>
  account.store.write(async (tx) => {
    const alarm = await requireRecord(tx, 'alarm', id);
    const moment = name === 'status' ? await momentOnShift(tx, account) : account.clock.stamp();
    const input = { ...details, ...moment, changeId: account.newId() };
    const parsed = parseOrRefuse(ALARM_ACTION_INPUTS[name as AlarmActionName], input);
    const action = { name, ...parsed } as DatedAlarmAction;

    const unconfirmed = await unconfirmedDispatch(tx, id);
    // A supervisor who sent themselves may have answered, which needs the dispatch before it.
    const worked = unconfirmed?.op.type === 'put' && alarm.timeline.length > 1;
    if (action.name === 'stand-down' && unconfirmed && !worked) {
      await dropEntries(tx, [unconfirmed]);
      if (unconfirmed.op.type === 'put') {
        if (unconfirmed.state !== 'sent') {
          await dropEntries(tx, await unsentEntries(tx, [id]));
          return refresh(tx, account.user, [{ kind: 'alarm', id }]);
        }
        action.dispatch = parseOrRefuse(dispatchInput, alarm);
      }
    } else if (applyAlarmAction(alarm, action, { actor: account.user, property: null }) === alarm) {
      return;
    }

    await enqueueAction(tx, account, `alarm.${action.name}`, alarm, action, {
      after: [action.name === 'status' ? action.shiftId : null],
      askAfter: name === 'reassign' ? account.clock.now() + DISPATCH_PATIENCE_MS : undefined,
    });
    if (action.name !== 'status' || action.status !== 'cleared') return;
    await savedClearing(id).write(tx, null);
    const reportId = await draftReport(tx, account, id);
    // A stand-down that came while the officer was typing has already made a draft with no words.
    const draft = reportId ? await requireRecord(tx, 'report', reportId) : null;
    if (draft?.status === 'draft' && !draft.narrative && draft.syncState !== 'conflict') {
      await saveReport(tx, account, { ...draft, narrative: action.narrative ?? '' });
    }
  });

/** What has been typed into an alarm's clearing form. */
export const savedClearing = (id: string): Saved<ClearingDraft> => saved(`clearing/${id}`);

export const keepClearingDraft = (
  account: Account,
  id: string,
  draft: ClearingDraft,
): Promise<void> => account.store.write((tx) => savedClearing(id).write(tx, draft));

async function draftReport(tx: Tx, account: Account, id: string): Promise<string | null> {
  const alarm = await requireRecord(tx, 'alarm', id);
  const owed = owesReport(alarm) && alarm.assignedTo === account.user.id;
  return owed ? ensureDraft(tx, account, draftAlarmReport(alarm)) : null;
}

/** The id of the alarm's report, made again if its draft was deleted. */
export const openAlarmReport = (account: Account, id: string): Promise<string> =>
  account.store.write(async (tx) => {
    const reportId = await draftReport(tx, account, id);
    if (!reportId) throw new Refusal('forbidden', 'Only the officer who was on scene reports.');
    return reportId;
  });
