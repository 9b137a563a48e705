import { sql, type Expression, type SqlBool } from 'kysely';
import { DAY, HOUR, patrolOf, toInstant, workSpan, type Shift } from '@patrol/core';
import type { Db } from '../../db/tables';
import type { Deps } from '../../deps';
import { Reader } from '../../records/reader';
import { makeWay } from '../../turns';
import { readCompany } from '../company';
import { onDutyUntil } from './offDuty';
import { packId } from './pointRows';

/** Work that arrives within this time can still show that its officer was on duty. */
const OFF_DUTY_KEPT_MS = 35 * DAY;
const POINTS_A_TURN = 500;
const TURNS_A_SWEEP = 20;

/** Which of a shift's points may go, once they are old enough. */
type Condemn = (reader: Reader, shift: Shift, now: number) => Promise<Expression<SqlBool>>;

const offDuty: Condemn = async (reader, shift, now) =>
  sql`private_off_duty = 1 and recorded_at > ${await onDutyUntil(reader, shift, now)}`;

/** A patrol's report shows the track of its walk. */
const inNoReport: Condemn = async (reader, { userId, startedAt, endedAt }, now) => {
  const from = toInstant(Date.parse(startedAt) - DAY);
  const to = toInstant((endedAt ? Date.parse(endedAt) : now) + DAY);
  await reader.load('report', `of ${userId} from ${from} to ${to}`, (all) =>
    all.where('owner_id', '=', userId).where('at', '>=', from).where('at', '<=', to),
  );
  const outside = [sql`1 = 1`];
  for (const report of reader.known('report', ({ authorId }) => authorId === userId)) {
    const patrol = report.assignmentId && (await reader.get('assignment', report.assignmentId));
    const walked = patrol && patrolOf(patrol, userId);
    const [start, end] = (walked && workSpan(report, walked)) || [];
    if (!start || !end) continue;
    outside.push(sql`recorded_at not between ${Date.parse(start)} and ${Date.parse(end)}`);
  }
  return sql`${sql.join(outside, sql` and `)}`;
};

/** One short turn at the track that has waited longest. False if none is due. */
async function thinOneTrack(
  db: Db,
  cursor: 'age_from' | 'duty_from',
  condemn: Condemn,
  before: number,
  now: number,
): Promise<boolean> {
  const due = db.selectFrom('tracks').selectAll().where(cursor, '<', before);
  const track = await due.orderBy(cursor).limit(1).executeTakeFirst();
  if (!track) return false;
  const reader = new Reader(db);
  const shift = await reader.found('shift', track.shift_id);
  const key = packId(shift.id);
  const points = db.selectFrom('points').where('shift_id', '=', key);
  const doomed = points
    .select('id')
    .where('recorded_at', '<', before)
    .where(await condemn(reader, shift, now))
    .limit(POINTS_A_TURN);
  // Counted apart from the deletion, which another process may be making too.
  const ids = (await doomed.execute()).map(({ id }) => id);

  await db.transaction().execute(async (trx) => {
    const deleting = trx.deleteFrom('points').where('shift_id', '=', key).where('id', 'in', ids);
    if (ids.length) await deleting.execute();
    if (ids.length === POINTS_A_TURN) return;
    const next = points.select(({ fn }) => fn.min('recorded_at').as('at'));
    await trx
      .updateTable('tracks')
      .set(cursor, next.where('recorded_at', '>=', before))
      .where('shift_id', '=', shift.id)
      .execute();
    // The pin is a copy of a point, and only the Map of those on shift shows it.
    const pin = trx.deleteFrom('positions').where('shift_id', '=', shift.id);
    if (shift.endedAt) await pin.execute();
  });
  return true;
}

/** Deletes some of the points whose time is up. Each sweep goes on where the last one stopped. */
export async function expirePoints({ db, now: clock, waryNow }: Deps): Promise<void> {
  const now = Math.min(clock(), waryNow());
  // By the hour, or every track would be visited once for each of its points.
  const hour = now - (now % HOUR);
  const { trackRetentionDays, trackRetentionConfirmed } = await readCompany(new Reader(db));
  const tooOld = hour - trackRetentionDays * DAY;
  for (let turn = 0; turn < TURNS_A_SWEEP; turn++) {
    const worked =
      (await thinOneTrack(db, 'duty_from', offDuty, hour - OFF_DUTY_KEPT_MS, now)) ||
      (trackRetentionConfirmed && (await thinOneTrack(db, 'age_from', inNoReport, tooOld, now)));
    if (!worked) return;
    await makeWay();
  }
}
