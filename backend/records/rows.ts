import { sql, type SelectQueryBuilder } from 'kysely';
import {
  HOUR,
  keysOf,
  KINDS,
  openUntil,
  type Assignment,
  type Kind,
  type RecordOf,
} from '@patrol/core';
import { inChunks } from '../db/chunks';
import { prepared } from '../db/prepared';
import type { Db, RecordRow, Tables } from '../db/tables';

export const NOBODY = '';
export const FOREVER = Number.MAX_SAFE_INTEGER;

/** A backup that is under way may still need the file of a photo that was just removed. */
const PHOTO_FILE_GRACE_MS = HOUR;

const STORED_COLUMNS = ['kind', 'id', 'stamp', 'owner_id', 'body'] as const;
export type StoredRow = Pick<RecordRow, (typeof STORED_COLUMNS)[number]>;
export type RecordQuery = SelectQueryBuilder<Tables, 'records', StoredRow>;

export const allRecords = (db: Db): RecordQuery => db.selectFrom('records').select(STORED_COLUMNS);

/** The kind is written into the SQL, or SQLite would plan again for each value to try its partial indexes. */
export const recordsOf = (db: Db, kind: Kind): RecordQuery =>
  allRecords(db).where('kind', '=', sql.lit(kind));

const ONE_RECORD = Object.fromEntries(
  KINDS.map((kind) => [
    kind,
    prepared((db, id: string) => recordsOf(db, kind).where('id', '=', id)),
  ]),
) as Record<Kind, (db: Db, id: string) => Promise<StoredRow[]>>;

export const rowsById = (db: Db, kind: Kind, ids: string[]): Promise<StoredRow[]> =>
  ids[0] && ids.length === 1
    ? ONE_RECORD[kind](db, ids[0])
    : inChunks(ids, (chunk) => recordsOf(db, kind).where('id', 'in', chunk));

export const parseBody = <K extends Kind>(body: string): RecordOf[K] =>
  JSON.parse(body) as RecordOf[K];

/** The moment at which time alone will make the patrol missed, for any of its officers. */
function missedAt(patrol: Assignment): number | null {
  const waiting = patrol.status === 'assigned' && !patrol.withdrawn;
  const running = [patrol, ...(patrol.earlierRuns ?? [])].some(
    ({ status }) => status === 'in_progress',
  );
  return waiting || running ? Date.parse(patrol.dueTo) : null;
}

type ServerKeys = Partial<Pick<RecordRow, 'type' | 'open_until' | 'review_at'>>;
const SERVER_KEYS: { [K in Kind]?: (record: RecordOf[K]) => ServerKeys } = {
  shift: (shift) => ({ open_until: shift.endedAt ? null : FOREVER }),
  assignment: (patrol) => ({ open_until: openUntil(patrol), review_at: missedAt(patrol) }),
  alarm: (alarm) => ({ open_until: alarm.status === 'cleared' ? null : FOREVER }),
  report: (report) => ({ type: report.type }),
};

/** The row of a record, or the tombstone of a deleted one. */
export function toRow<K extends Kind>(
  kind: K,
  id: string,
  { record, stamp, ownerId }: { record: RecordOf[K] | null; stamp: number; ownerId: string },
): RecordRow {
  const keys = record && keysOf(kind, record);
  const more = record && SERVER_KEYS[kind]?.(record);
  const removedPhoto = kind === 'photo' && !record;
  return {
    kind,
    id,
    stamp,
    owner_id: ownerId,
    property_id: keys?.propertyId ?? null,
    parent_id: keys?.parentId ?? null,
    at: keys?.at ?? null,
    status: keys?.status ?? null,
    type: more?.type ?? null,
    open_until: more?.open_until ?? null,
    review_at: removedPhoto ? stamp + PHOTO_FILE_GRACE_MS : (more?.review_at ?? null),
    body: record && JSON.stringify(record),
  };
}
