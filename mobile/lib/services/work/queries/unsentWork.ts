import {
  ALARM_EVENT_LABELS,
  keysOf,
  reportTitle,
  type AlarmActionName,
  type AnyRecord,
  type Kind,
  type Report,
} from '@patrol/core';
import type { Tx } from '../../store/database';
import { isSetAside, needsConfirming, type Entry } from '../../store/outbox';
import { unsentWork } from './pending';
import { getRecord } from '../../store/records';
import { canDiscard, canRetry } from '../../sync/setAside';
import { isLockedRemark } from '../commands/lockedRemarks';

/** An outbox entry in the words of the person who made it. */
export interface UnsentItem {
  entry: Entry;
  title: string;
  /** The checkpoint, property or client. */
  place: string | null;
  canRetry: boolean;
  canDiscard: boolean;
  canKeepAsNote: boolean;
  /** A dispatch that is too late to leave unasked. */
  needsConfirming: boolean;
}

export interface UnsentWork {
  refused: UnsentItem[];
  /** The oldest few. */
  waiting: UnsentItem[];
  moreWaiting: number;
}

const WAITING_SHOWN = 30;

const ALARM_ACTIONS: Record<Exclude<AlarmActionName, 'status'>, string> = {
  received: ALARM_EVENT_LABELS.received,
  decline: ALARM_EVENT_LABELS.declined,
  respond: ALARM_EVENT_LABELS.responded,
  'stand-down': ALARM_EVENT_LABELS.stood_down,
  reassign: ALARM_EVENT_LABELS.reassigned,
};

/** For each kind: what making one is called, and what changing one is called. */
const TITLES: Record<Kind, [made: string, changed: string]> = {
  user: ['Notification set-up', 'Notification set-up'],
  client: ['New client', 'Change to a client'],
  property: ['New property', 'Change to a property'],
  checkpoint: ['New checkpoint', 'Change to a checkpoint'],
  shift: ['Start of shift', 'End of shift'],
  assignment: ['Patrol assignment', 'Change to a patrol'],
  scan: ['Check-in', 'Note or photo of a check-in'],
  alarm: ['Alarm dispatch', 'Change to an alarm'],
  report: ['Report', 'Deletion of a draft'],
  photo: ['Photo', 'Removal of a photo'],
};

function titleOf({ kind, op }: Entry): string {
  if (op.type === 'alarm') {
    const { action } = op;
    return `Alarm: ${action.name === 'status' ? ALARM_EVENT_LABELS[action.status] : ALARM_ACTIONS[action.name]}`;
  }
  if (op.type === 'review') {
    return op.review.status === 'approved' ? 'Approval of a report' : 'Return of a report';
  }
  if (kind === 'report' && op.type === 'put') return `Report: ${reportTitle(op.record as Report)}`;
  if (kind === 'assignment' && op.type === 'fact') {
    if ('skips' in op.fields) return "Can't check in here";
    return 'completedAt' in op.fields ? 'End of patrol' : 'Start of patrol';
  }
  return TITLES[kind][op.type === 'put' ? 0 : 1];
}

async function placeOf(tx: Tx, { kind, id, op }: Entry): Promise<string | null> {
  const record: AnyRecord | null = op.type === 'put' ? op.record : await getRecord(tx, kind, id);
  if (!record) return null;
  if ('name' in record) return record.name;
  if ('label' in record) return record.label;
  if (kind === 'scan' && 'checkpointId' in record) {
    return (await getRecord(tx, 'checkpoint', String(record.checkpointId)))?.label ?? null;
  }
  const { propertyId } = keysOf(kind, record);
  return propertyId && ((await getRecord(tx, 'property', propertyId))?.name ?? null);
}

/** Several saves of one report would read as several reports. */
function eachReportOnce(entries: Entry[]): Entry[] {
  const listed = new Set<string>();
  return entries.filter(
    ({ kind, id, op }) =>
      kind !== 'report' || op.type !== 'put' || (!listed.has(id) && listed.add(id)),
  );
}

export async function readUnsentWork(tx: Tx, now: number): Promise<UnsentWork> {
  const describe = async (entries: Entry[]): Promise<UnsentItem[]> => {
    const items: UnsentItem[] = [];
    for (const entry of entries) {
      items.push({
        entry,
        title: titleOf(entry),
        place: await placeOf(tx, entry),
        canRetry: canRetry(entry),
        canDiscard: canDiscard(entry),
        canKeepAsNote: isLockedRemark(entry),
        needsConfirming: needsConfirming(entry, now),
      });
    }
    return items;
  };
  const entries = await unsentWork(tx);
  const waiting = eachReportOnce(entries.filter((entry) => !isSetAside(entry)));
  return {
    refused: await describe(entries.filter(isSetAside)),
    waiting: await describe(waiting.slice(0, WAITING_SHOWN)),
    moreWaiting: Math.max(0, waiting.length - WAITING_SHOWN),
  };
}
