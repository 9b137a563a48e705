import { sql } from 'kysely';
import { DAY, keysOf, toInstant, type Kind, type User } from '@patrol/core';
import { inChunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { parseBody, recordsOf, type RecordQuery, type StoredRow } from '../records/rows';
import { onOwnRoutes } from './feed';

/** Of each status. A company that never reviews finds the rest through `GET /reports`. */
const OLD_OPEN_REPORTS = 1000;

const idsOf = (rows: StoredRow[]): string[] => rows.map(({ id }) => id);

function keysIn(rows: StoredRow[], key: 'parentId' | 'propertyId'): string[] {
  const keys = rows.flatMap(({ kind, body }) => (body && keysOf(kind, parseBody(body))[key]) ?? []);
  return [...new Set(keys)];
}

/** Queries for one user's first sync, narrowed to what that user may see. */
class Selection {
  constructor(
    private readonly db: Db,
    private readonly user: User,
  ) {}

  of(kind: Kind): RecordQuery {
    const all = recordsOf(this.db, kind);
    if (this.user.role === 'supervisor' || kind === 'client' || kind === 'property') return all;
    if (kind === 'checkpoint') return onOwnRoutes(all, this.user.id);
    return all.where(kind === 'user' ? 'id' : 'owner_id', '=', this.user.id);
  }

  /** Rows are narrowed here and not in SQL, which would tempt it to search by owner. */
  async where(
    kind: Kind,
    column: 'id' | 'parent_id' | 'property_id',
    values: string[],
  ): Promise<StoredRow[]> {
    const all = recordsOf(this.db, kind);
    const rows = await inChunks(values, (chunk) => all.where(column, 'in', chunk));
    const { id, role } = this.user;
    const owned = kind === 'scan' || kind === 'photo';
    return owned && role !== 'supervisor' ? rows.filter((row) => row.owner_id === id) : rows;
  }

  open(kind: 'shift' | 'assignment' | 'alarm', now: number): Promise<StoredRow[]> {
    return this.of(kind).where('open_until', '>', now).execute();
  }
}

function isPressing({ body }: StoredRow, now: number): boolean {
  const patrol = body ? parseBody<'assignment'>(body) : null;
  return patrol !== null && (patrol.startedAt !== null || patrol.dueFrom <= toInstant(now + DAY));
}

/** Work that Home shows, with everything needed to carry it on. */
async function openWork(
  select: Selection,
  user: User,
  openPatrols: StoredRow[],
  now: number,
): Promise<StoredRow[]> {
  const drafts = await select
    .of('report')
    .where('owner_id', '=', user.id)
    .where('status', 'in', [sql.lit('draft'), sql.lit('returned')])
    .execute();
  const subjectIds = keysIn(drafts, 'parentId');
  const patrols = [
    ...openPatrols.filter((row) => isPressing(row, now)),
    ...(await select.where('assignment', 'id', subjectIds)),
  ];
  const alarms = [
    ...(await select.open('alarm', now)),
    ...(await select.where('alarm', 'id', subjectIds)),
  ];
  const work = [...alarms, ...patrols, ...drafts];
  const properties = await select.where('property', 'id', keysIn(work, 'propertyId'));
  const scans = await select.where('scan', 'parent_id', idsOf(patrols));
  return [
    ...(await select.of('user').execute()),
    ...(await select.open('shift', now)),
    ...(await select.where('client', 'id', keysIn(properties, 'parentId'))),
    ...properties,
    ...(await select.where('checkpoint', 'property_id', keysIn(patrols, 'propertyId'))),
    ...work,
    ...scans,
    ...(await select.where('photo', 'parent_id', idsOf([...drafts, ...scans, ...patrols]))),
  ];
}

/** What a new phone needs at once, and what it needs though the feed after the horizon lacks it. */
export async function firstRows(
  db: Db,
  user: User,
  now: number,
  horizon: number,
): Promise<StoredRow[]> {
  const select = new Selection(db, user);
  const openPatrols = await select.open('assignment', now);
  const parts = [await openWork(select, user, openPatrols, now)];

  // The sum keeps the database from walking the whole feed to find a few old records.
  const isOld = sql<boolean>`stamp + 0 <= ${horizon}`;
  for (const kind of ['client', 'property', 'checkpoint'] as const) {
    parts.push(await select.of(kind).where(isOld).execute());
  }
  parts.push(openPatrols.filter(({ stamp }) => stamp <= horizon));
  for (const status of ['submitted', 'returned', 'draft']) {
    const reports = select.of('report').where('status', '=', sql.lit(status)).where(isOld);
    parts.push(
      await reports.where('at', '>', '').orderBy('at', 'desc').limit(OLD_OPEN_REPORTS).execute(),
    );
  }
  return parts.flat();
}
