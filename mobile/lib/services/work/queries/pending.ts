import { kindRow, type Photo } from '@patrol/core';
import type { Tx } from '../../store/database';
import { isSetAside, queuedEntries, type Entry } from '../../store/outbox';

/** All that the server does not have yet. */
export interface Pending {
  /** Reports not wholly on the server, photos included. */
  reportIds: string[];
  /** Other records: shifts, scans, alarm steps, a supervisor's edits. */
  others: number;
  photos: number;
  points: number;
  /** Refused or in conflict, each with the server's reason. Counted above too. */
  setAside: Entry[];
  refusedPoints: number;
  total: number;
}

function reportOf({ kind, id, op }: Entry): string | null {
  if (kind === 'photo' && op.type === 'put') return (op.record as Photo).reportId;
  return kind === 'report' && (op.type === 'put' || op.type === 'delete') ? id : null;
}

export const unsentWork = async (tx: Tx): Promise<Entry[]> =>
  (await queuedEntries(tx)).filter(({ kind }) => !kindRow(kind).automatic);

export async function readPending(tx: Tx): Promise<Pending> {
  const entries = await unsentWork(tx);
  const [counts] = await tx.all<{ points: number; refused: number }>(
    `SELECT count(*) AS points, total(state = 'refused') AS refused
     FROM points WHERE account = ? AND state <> 'done'`,
    tx.account,
  );
  const reportIds = [...new Set(entries.flatMap((entry) => reportOf(entry) ?? []))];
  const others = new Set(entries.filter((entry) => !reportOf(entry)).map(({ id }) => id)).size;
  const points = counts?.points ?? 0;
  return {
    reportIds,
    others,
    photos: entries.filter(({ kind }) => kind === 'photo').length,
    points,
    setAside: entries.filter(isSetAside),
    refusedPoints: counts?.refused ?? 0,
    total: reportIds.length + others + points,
  };
}
