import type { Instant, LocationPoint } from '@patrol/core';
import { LIMIT, LIST, runForRows, type Tx } from './database';

export async function addPoints(tx: Tx, points: LocationPoint[]): Promise<void> {
  if (!points.length) return;
  (['points', 'outbox', 'queued'] as const).forEach((topic) => tx.touch(topic));
  await runForRows(
    tx,
    points.map((p) => [tx.account, p.id, p.shiftId, p.recordedAt, JSON.stringify(p)]),
    (values) =>
      `INSERT OR IGNORE INTO points (account, id, shift_id, recorded_at, body) VALUES ${values}`,
  );
}

async function selectPoints(tx: Tx, rest: string, ...params: string[]): Promise<LocationPoint[]> {
  const rows = await tx.all<{ body: string }>(
    `SELECT body FROM points WHERE account = ? AND shift_id = ? ${rest}`,
    tx.account,
    ...params,
  );
  return rows.map(({ body }) => JSON.parse(body));
}

/** This phone's points of a shift, oldest first. */
export const shiftPoints = (
  tx: Tx,
  shiftId: string,
  from: Instant = '',
): Promise<LocationPoint[]> =>
  selectPoints(tx, 'AND recorded_at >= ? ORDER BY recorded_at', shiftId, from);

/** The newest point that is not dated after `until`. */
export async function latestPoint(
  tx: Tx,
  shiftId: string,
  until: Instant,
): Promise<LocationPoint | null> {
  const rest = 'AND recorded_at <= ? ORDER BY recorded_at DESC LIMIT 1';
  return (await selectPoints(tx, rest, shiftId, until))[0] ?? null;
}

/** A point ready for the wire, never parsed on the way. */
export interface QueuedPoint {
  id: string;
  body: string;
}

/** Up to `limit` points to upload: the newest, which is where the officer is, then the oldest. */
export async function queuedPoints(
  tx: Tx,
  { limit, now, exceptShifts }: { limit: number; now: number; exceptShifts: string[] },
): Promise<QueuedPoint[]> {
  const select = (direction: string, count: number): Promise<QueuedPoint[]> =>
    tx.all(
      `SELECT id, body FROM points WHERE account = ? AND state <> 'done' AND state = 'waiting'
       AND not_before <= ? AND shift_id NOT IN ${LIST} ORDER BY recorded_at ${direction} ${LIMIT}`,
      tx.account,
      now,
      JSON.stringify(exceptShifts),
      count,
    );
  const [newest] = await select('DESC', 1);
  if (!newest) return [];
  const oldest = await select('ASC', limit - 1);
  return [newest, ...oldest.filter(({ id }) => id !== newest.id)];
}

export async function markPoints(
  tx: Tx,
  ids: string[],
  state: 'waiting' | 'refused' | 'done',
  notBefore: number = 0,
): Promise<void> {
  if (!ids.length) return;
  tx.touch('outbox');
  await tx.run(
    `UPDATE points SET state = ?, not_before = ? WHERE account = ? AND id IN ${LIST}`,
    state,
    notBefore,
    tx.account,
    JSON.stringify(ids),
  );
}
