import { sql } from 'kysely';
import {
  CLOCK_TOLERANCE_MS,
  isAccurate,
  isNowhere,
  pointInput,
  toInstant,
  type Instant,
  type LocationPoint,
  type OfficerPosition,
  type PushReply,
  type Shift,
  type User,
} from '@patrol/core';
import type { Db, PointRow } from '../../db/tables';
import { inserter } from '../../db/prepared';
import type { Deps } from '../../deps';
import type { SavePoints } from '../../sync/pushPoints';
import { textField } from '../../sync/unparsed';
import { covers, wasCutShortBefore } from './duty';
import { followTrack } from './pin';
import { FIX_COLUMNS, packId, unpackId } from './pointRows';

const insertPoints = inserter('points', (taken) => taken.doNothing());

function faultOf(point: LocationPoint, shift: Shift | undefined, user: User): string | null {
  if ((point.userId ?? user.id) !== user.id) return 'forbidden';
  if (!shift) return 'unknown_parent';
  if (shift.userId !== user.id) return 'forbidden';
  const kept = covers(shift, point.recordedAt) || wasCutShortBefore(shift, point.recordedAt);
  return kept ? null : 'outside_shift';
}

async function saveTrack(
  db: Db,
  shift: Shift,
  points: LocationPoint[],
  now: number,
): Promise<void> {
  const shift_id = packId(shift.id);
  const rows = points.map((point): PointRow => ({
    shift_id,
    id: packId(point.id),
    recorded_at: Date.parse(point.recordedAt),
    lat: point.lat,
    lng: point.lng,
    accuracy_m: point.accuracyM,
    mocked: point.mocked == null ? null : point.mocked ? 1 : 0,
    clock_offset_ms: point.clockOffsetMs ?? null,
    private_off_duty: 1,
  }));
  await insertPoints(db, rows);
  await followTrack(db, shift, rows, now);
}

export const savePoints: SavePoints = async (reader, user, unparsed, now) => {
  const rejected: PushReply['points']['rejected'] = [];
  const points: LocationPoint[] = [];
  for (const item of unparsed) {
    const { data } = pointInput.safeParse(item);
    if (data) points.push(data);
    else rejected.push({ id: textField(item, 'id'), error: 'invalid' });
  }

  const shifts = await reader.getAll(
    'shift',
    points.map(({ shiftId }) => shiftId),
  );
  const tracks = new Map(shifts.map((shift) => [shift.id, { shift, kept: [] as LocationPoint[] }]));
  for (const point of points) {
    const track = tracks.get(point.shiftId);
    const error = faultOf(point, track?.shift, user);
    if (error) rejected.push({ id: point.id, error });
    else track?.kept.push(point);
  }
  for (const { shift, kept } of tracks.values()) await saveTrack(reader.db, shift, kept, now);
  return { received: unparsed.length - rejected.length, rejected };
};

export interface Stretch {
  from?: Instant;
  to?: Instant;
  /** The id of the point at `from` with which the page before ended. */
  after?: string;
  limit?: number;
  /** Later points are the officer's own time. */
  onDutyUntil: number;
}

const PAGE_POINTS = 1000;

/** Oldest first, a page at a time. */
export async function* trackOf(
  db: Db,
  shift: Shift,
  stretch: Stretch,
): AsyncGenerator<LocationPoint[]> {
  let { from, after, limit: left = Infinity } = stretch;
  for (; left > 0; left -= PAGE_POINTS) {
    const page = await pageOfTrack(
      db,
      shift,
      { ...stretch, from, after },
      Math.min(left, PAGE_POINTS),
    );
    yield page;
    const last = page[PAGE_POINTS - 1];
    if (!last) return;
    ({ recordedAt: from, id: after } = last);
  }
}

async function pageOfTrack(
  db: Db,
  shift: Shift,
  { from, to, after, onDutyUntil }: Stretch,
  limit: number,
): Promise<LocationPoint[]> {
  let query = db.selectFrom('points').selectAll().where('shift_id', '=', packId(shift.id));
  if (from) query = query.where('recorded_at', '>=', Date.parse(from));
  if (to) query = query.where('recorded_at', '<=', Date.parse(to));
  query = query.where(sql<boolean>`(recorded_at <= ${onDutyUntil} or private_off_duty is null)`);
  if (from && after) {
    query = query.where(sql<boolean>`(recorded_at, id) > (${Date.parse(from)}, ${packId(after)})`);
  }
  const rows = await query.orderBy('recorded_at').orderBy('id').limit(limit).execute();
  return rows.map((row) => ({
    id: unpackId(row.id),
    shiftId: shift.id,
    userId: shift.userId,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracy_m,
    recordedAt: toInstant(row.recorded_at),
    flagged:
      !isAccurate(row.accuracy_m) ||
      Math.abs(row.clock_offset_ms ?? 0) > CLOCK_TOLERANCE_MS ||
      isNowhere(row) ||
      !covers(shift, toInstant(row.recorded_at)),
    ...(row.mocked !== null && { mocked: row.mocked === 1 }),
    ...(row.clock_offset_ms !== null && { clockOffsetMs: row.clock_offset_ms }),
  }));
}

export async function positionsOnDuty({ db, presence }: Deps): Promise<OfficerPosition[]> {
  const rows = await db
    .selectFrom('records')
    .leftJoin('positions', 'positions.shift_id', 'records.id')
    .leftJoin('tracks', 'tracks.shift_id', 'records.id')
    .leftJoin('contacts', 'contacts.user_id', 'records.owner_id')
    .select(['id', 'owner_id', 'contacts.at as contact_at', 'doubt', 'doubted_at', ...FIX_COLUMNS])
    .where('kind', '=', sql.lit('shift'))
    .where('open_until', '>', 0)
    .execute();
  return rows.map((row) => {
    const contactAt = Math.max(row.contact_at ?? 0, presence.lastContact(row.owner_id));
    const doubt = (row.doubted_at ?? 0) > (row.recorded_at ?? 0) && row.doubt;
    return {
      userId: row.owner_id,
      shiftId: row.id,
      lat: row.lat,
      lng: row.lng,
      accuracyM: row.accuracy_m,
      mocked: row.mocked === null ? null : row.mocked === 1,
      recordedAt: row.recorded_at === null ? null : toInstant(row.recorded_at),
      ...(doubt && { doubt }),
      lastContactAt: contactAt ? toInstant(contactAt) : null,
    };
  });
}
