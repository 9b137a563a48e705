import { isServiceRunning, reportInput, type Report, type ReportInput } from '@patrol/core';
import { refKey, serverCopies } from '../../store/copies';
import type { Tx } from '../../store/database';
import { unsentEntries } from '../../store/outbox';
import { findRecords, type Local } from '../../store/records';
import { saved, type Saved } from '../../store/saved';

/** What an author fills in. */
export type ReportContent = Pick<
  ReportInput,
  'propertyId' | 'narrative' | 'occurredAt' | 'timeTyped' | 'photoIds' | 'service'
>;

/** The editor's content while the report cannot take all of it, such as a text past its limit. */
export const typedContent = (id: string): Saved<ReportContent> => saved(`unfit/${id}`);

export const runningServices = async (tx: Tx, userId: string): Promise<Local<'report'>[]> =>
  (await findRecords(tx, 'report', { ownerId: userId, status: 'draft', order: 'oldest' })).filter(
    isServiceRunning,
  );

export interface ReportConflict {
  /** The author's last save, which the server did not take. */
  mine: Report;
  /** Its narrative as last typed, which may be newer or too long to save. */
  typed: string;
  /** Null if the report was deleted elsewhere. */
  theirs: Report | null;
}

export async function readConflict(tx: Tx, id: string): Promise<ReportConflict | null> {
  const saves = (await unsentEntries(tx, [id])).filter(({ op }) => op.type === 'put');
  const last = saves.at(-1);
  if (last?.op.type !== 'put' || !saves.some(({ state }) => state === 'conflict')) return null;
  const theirs = (await serverCopies(tx, [last])).get(refKey(last))?.record ?? null;
  const saved = last.op.record as Report;
  const typed = (await typedContent(id).read(tx))?.narrative ?? saved.narrative;
  const narrative = reportInput.shape.narrative.safeParse(typed).data ?? saved.narrative;
  return { mine: { ...saved, narrative }, typed, theirs: theirs as Report | null };
}
