import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import {
  doubtsOf,
  HOUR,
  isInFuture,
  MINUTE,
  ownDoubt,
  SHORT_STEP_DEGREES,
  toInstant,
  TRACK_WINDOW_MS,
  VAGUE_M,
  type Shift,
} from '@patrol/core';
import { fromNewRow, inserter, prepared } from '../../db/prepared';
import type { Db, FixColumns, Tables } from '../../db/tables';
import { FIX_COLUMNS, packId, readingOf } from './pointRows';

/** Points that arrive within this of their time, and of the pin's, are a track going on as usual. */
export const LIVE_MS = 2 * MINUTE;
const JUDGED_FIXES = 12;

const isNear = (column: 'lat' | 'lng', degrees: number): RawBuilder<boolean> =>
  sql`abs(${sql.ref(column)} - ${degrees}) <= ${sql.lit(SHORT_STEP_DEGREES)}`;

const stepPin = prepared(
  (
    db,
    shiftId: string,
    since: number,
    ...[recorded_at, lat, lng, accuracy_m, mocked]: [
      number,
      number,
      number,
      number | null,
      0 | 1 | null,
    ]
  ) =>
    db
      .updateTable('positions')
      .set({ recorded_at, lat, lng, accuracy_m, mocked })
      .where('shift_id', '=', shiftId)
      .where('recorded_at', '>=', since)
      .where('recorded_at', '<', recorded_at)
      .where(isNear('lat', lat))
      .where(isNear('lng', lng))
      .returning('recorded_at'),
);

const earlier = (column: string): RawBuilder<number> => {
  const [kept, given] = [sql.ref(`tracks.${column}`), sql.ref(`excluded.${column}`)];
  return sql`case when ${kept} < ${given} then ${kept} else ${given} end`;
};

/** On PostgreSQL this also makes two uploads to one track take turns. */
const noteTrack = prepared((db, shift_id: string, oldest: number) =>
  db
    .insertInto('tracks')
    .values({ shift_id, age_from: oldest, duty_from: oldest })
    .onConflict((taken) =>
      taken
        .column('shift_id')
        .doUpdateSet({ age_from: earlier('age_from'), duty_from: earlier('duty_from') }),
    )
    .returning(['doubt', 'doubted_at']),
);

const readPin = prepared((db, shiftId: string) =>
  db.selectFrom('positions').select(FIX_COLUMNS).where('shift_id', '=', shiftId),
);

const newestFirst = (
  db: Db,
  shift: Buffer,
  until: number,
): SelectQueryBuilder<Tables, 'points', FixColumns> =>
  db
    .selectFrom('points')
    .select(FIX_COLUMNS)
    .where('shift_id', '=', shift)
    .where('recorded_at', '<=', until)
    .orderBy('recorded_at', 'desc');

const lastFix = prepared((db, shift: Buffer, until: number) =>
  newestFirst(db, shift, until).limit(sql.lit(1)),
);

/** Any number of fixes that place nobody may follow the last that does. */
const lastPlaced = prepared((db, shift: Buffer, since: number, until: number) =>
  newestFirst(db, shift, until)
    .where('recorded_at', '>=', since)
    .where(sql<boolean>`coalesce(accuracy_m, 0) <= ${sql.lit(VAGUE_M)} and (lat <> 0 or lng <> 0)`)
    .limit(sql.lit(JUDGED_FIXES)),
);

const savePin = inserter('positions', (taken) =>
  taken.column('shift_id').doUpdateSet(fromNewRow(...FIX_COLUMNS)),
);

/** Has the sweeper hold these scans against the track again. */
const recheckScans = prepared((db, userId: string, from: string, to: string, now: number) =>
  db
    .updateTable('records')
    .set({ review_at: now })
    .where('owner_id', '=', userId)
    .where('kind', '=', sql.lit('scan'))
    .where('at', '>=', from)
    .where('at', '<=', to),
);

/** Puts the pin on the last believable fix, and notes a doubtful one that is newer. */
async function judgePin(db: Db, shiftId: string, oldest: number, newest: number): Promise<void> {
  const [noted] = await noteTrack(db, shiftId, oldest);
  const [pin] = await readPin(db, shiftId);
  const until = Math.max(newest, pin?.recorded_at ?? 0, noted?.doubted_at ?? 0);
  const key = packId(shiftId);
  const placed = await lastPlaced(db, key, oldest - HOUR, until);
  const known = [...(pin ? [pin] : []), ...placed, ...(await lastFix(db, key, until))];
  const track = [...new Map(known.map((fix) => [fix.recorded_at, readingOf(fix)])).values()].sort(
    (a, b) => a.timestamp - b.timestamp,
  );
  const doubts = doubtsOf(track);
  const believed = track.findLast((fix) => !doubts.has(fix));
  if (believed) {
    const { recorded_at, lat, lng, accuracy_m, mocked } = believed;
    await savePin(db, [{ shift_id: shiftId, recorded_at, lat, lng, accuracy_m, mocked }]);
  }
  const last = track.at(-1);
  const doubt = (last && doubts.get(last)) ?? null;
  if (!doubt && !noted?.doubt) return;
  const noting = db.updateTable('tracks').set({ doubt, doubted_at: doubt && until });
  await noting.where('shift_id', '=', shiftId).execute();
}

/**
 * Draws the consequences of newly stored points. Nearly always they are a short step on from the
 * pin, which one statement both checks and records.
 */
export async function followTrack(
  db: Db,
  shift: Shift,
  rows: FixColumns[],
  now: number,
): Promise<void> {
  if (!rows.length) return;
  let oldest = Infinity;
  let latest: FixColumns | undefined;
  for (const row of rows) {
    oldest = Math.min(oldest, row.recorded_at);
    const newer = !latest || row.recorded_at > latest.recorded_at;
    if (newer && !isInFuture(row.recorded_at, now)) latest = row;
  }
  if (latest && oldest >= now - LIVE_MS) {
    const { recorded_at: at, lat, lng, accuracy_m: accuracyM, mocked } = latest;
    const sound = !ownDoubt({ lat, lng, accuracyM });
    if (sound && (await stepPin(db, shift.id, at - LIVE_MS, at, lat, lng, accuracyM, mocked))[0]) {
      return;
    }
  }
  await judgePin(db, shift.id, oldest, latest?.recorded_at ?? 0);
  if (!latest) return;
  const [from, to] = [oldest - TRACK_WINDOW_MS, latest.recorded_at + TRACK_WINDOW_MS];
  await recheckScans(db, shift.userId, toInstant(from), toInstant(to), now);
}
