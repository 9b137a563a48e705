import { actionRow, keysOf, kindRow, reportTitle, type AnyRecord, type Report } from '@patrol/core';
import type { Tx } from '../../store/database';
import { isSetAside, needsConfirming, type Entry } from '../../store/outbox';
import { unsentWork } from './pending';
import { getRecord } from '../../store/records';
import { canDiscard, canRetry } from '../../sync/setAside';
import { isLockedRemark } from './lockedRemarks';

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

function titleOf({ kind, op }: Entry): string {
  if (op.type === 'return') return `For the restored server: ${kindRow(kind).noun}`;
  if (op.type === 'action') return actionRow(op.name).title(op.input);
  if (kind === 'report' && op.type === 'put') return `Report: ${reportTitle(op.record as Report)}`;
  if (kind === 'assignment' && op.type === 'fact') {
    if ('skips' in op.fields) return "Can't check in here";
    return 'completedAt' in op.fields ? 'End of patrol' : 'Start of patrol';
  }
  return kindRow(kind).titles[op.type === 'put' ? 0 : 1];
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
