import { randomBytes, randomUUID } from 'node:crypto';
import { Migrator, sql, type Migration } from 'kysely';
import { fillFormerValues } from './formerValues';
import type { Db, Engine, MetaRow } from './tables';

function firstSchema(engine: Engine): string[] {
  const [bytes, clustered] = engine === 'sqlite' ? ['blob', 'without rowid'] : ['bytea', ''];
  const fix = `recorded_at bigint not null, lat double precision not null,
    lng double precision not null, accuracy_m double precision, mocked smallint`;
  return [
    `create table meta (
      id integer primary key check (id = 1), epoch text not null, stamp bigint not null,
      report_number integer not null)`,

    `create table records (
      kind text not null, id text not null, stamp bigint not null, owner_id text not null,
      property_id text, parent_id text, at text, status text, type text, open_until bigint,
      review_at bigint, body text, primary key (kind, id))`,
    `create unique index records_feed on records (stamp)`,
    `create index records_feed_by_owner on records (owner_id, stamp)`,
    `create index records_by_owner on records (owner_id, kind, at)
      where kind = 'shift' or kind = 'alarm'`,
    `create index records_by_property on records (property_id, kind, at, id)
      where property_id is not null`,
    `create index records_by_parent on records (parent_id, kind) where parent_id is not null`,
    `create index records_open on records (kind, open_until) where open_until is not null`,
    `create index records_open_by_owner on records (owner_id, kind, open_until)
      where open_until is not null`,
    `create index records_to_review on records (review_at) where review_at is not null`,
    `create unique index one_active_shift on records (owner_id)
      where kind = 'shift' and status = 'active'`,
    `create index reports_by_time on records (kind, at, id) where kind = 'report'`,
    `create index reports_by_author on records (owner_id, kind, at, id) where kind = 'report'`,
    `create index reports_by_author_and_status on records (owner_id, kind, status, at, id)
      where kind = 'report'`,
    `create index reports_by_status on records (status, at, id) where kind = 'report'`,
    `create index reports_by_type on records (type, at, id) where kind = 'report'`,
    `create index reports_by_status_and_type on records (kind, status, type, at, id)
      where kind = 'report'`,
    `create index reports_by_property_and_type on records (property_id, kind, type, at, id, status)
      where kind = 'report'`,
    `create index reports_by_property_and_status on records (property_id, kind, status, at, id, type)
      where kind = 'report'`,

    `create table accounts (
      user_id text primary key, email text not null unique, password_hash text not null)
      ${clustered}`,
    `create table tokens (
      hash text primary key, user_id text not null references accounts (user_id),
      used_at bigint not null, revoked smallint not null) ${clustered}`,
    `create index tokens_by_user on tokens (user_id)`,
    `create table contacts (
      user_id text primary key references accounts (user_id), at bigint not null) ${clustered}`,

    `create table grants (
      user_id text not null references accounts (user_id), property_id text not null,
      scope text not null, subject_id text not null, held smallint not null, stamp bigint not null,
      review_at bigint, primary key (property_id, user_id, scope, subject_id)) ${clustered}`,
    `create index grants_feed on grants (user_id, stamp)`,
    `create index grants_to_review on grants (review_at) where review_at is not null`,

    `create table history (
      kind text not null, id text not null, stamp bigint not null, at text not null,
      by_name text not null, body text not null, primary key (kind, id, stamp))`,
    `create table changes (
      user_id text not null, change_id text not null, kind text not null, id text not null,
      updated_at text not null, primary key (user_id, change_id)) ${clustered}`,

    `create table points (
      shift_id ${bytes} not null, id ${bytes} not null, ${fix}, clock_offset_ms bigint,
      primary key (shift_id, id)) ${clustered}`,
    `create table positions (shift_id text primary key, ${fix}) ${clustered}`,
  ];
}

const migrationsFor = (engine: Engine): Record<string, Migration> => ({
  '001-records': {
    async up(db: Db): Promise<void> {
      for (const statement of firstSchema(engine)) await sql.raw(statement).execute(db);
      const meta = { id: 1, epoch: randomUUID(), stamp: 0, report_number: 0 } as const;
      await db
        .insertInto('meta')
        .values(meta as MetaRow)
        .execute();
    },
  },
  '002-alarm-feed': {
    async up(db: Db): Promise<void> {
      await sql`create index alarms_feed on records (kind, stamp) where kind = 'alarm'`.execute(db);
    },
  },
  '003-former-values': { up: fillFormerValues },
  '004-notes-window': {
    async up(db: Db): Promise<void> {
      await sql`update grants set review_at = 0 where scope = 'notes' and held = 1`.execute(db);
    },
  },
  '005-points-by-time': {
    async up(db: Db): Promise<void> {
      await sql`create index points_by_time on points (shift_id, recorded_at, id)`.execute(db);
    },
  },
  '006-visits-by-time': {
    async up(db: Db): Promise<void> {
      await sql`create index visits_by_time on records (kind, at, id)
        where kind = 'assignment' or kind = 'uncovered'`.execute(db);
    },
  },
  '007-seals': {
    async up(db: Db): Promise<void> {
      for (const column of [
        `meta add seal_key text not null default ''`,
        'meta add restored_at bigint',
        'meta add lost_since bigint not null default 0',
        'meta add restore_code text',
        'records add seal text',
      ]) {
        await sql.raw(`alter table ${column}`).execute(db);
      }
      await db
        .updateTable('meta')
        .set({ seal_key: randomBytes(36).toString('base64url') })
        .execute();
    },
  },
  '008-tracks': {
    async up(db: Db): Promise<void> {
      for (const statement of [
        `alter table points add column private_off_duty smallint`,
        `create table tracks (
          shift_id text primary key, age_from bigint, duty_from bigint, doubt text,
          doubted_at bigint)`,
        `insert into tracks (shift_id, age_from) select shift_id, recorded_at from positions`,
        `create index tracks_by_age on tracks (age_from) where age_from is not null`,
        `create index tracks_by_duty on tracks (duty_from) where duty_from is not null`,
        `create index scans_by_owner on records (owner_id, kind, at) where kind = 'scan'`,
      ]) {
        await sql.raw(statement).execute(db);
      }
    },
  },
  '009-watches': {
    async up(db: Db): Promise<void> {
      for (const statement of [
        `create table watches (id text primary key, due_at bigint not null)`,
        `create index watches_due on watches (due_at, id)`,
        `create index concerns_by_watch on records (kind, type) where kind = 'concern'`,
        `alter table meta add watched_since bigint not null default 0`,
        `update meta set watched_since = stamp`,
        // The patrols of 0.1.0 that are still to do are watched by the date on which they close.
        `insert into watches (id, due_at)
          select distinct 'night/single/' || substr(at, 1, 10), 0 from records
          where kind = 'assignment' and open_until > (select stamp from meta)`,
      ]) {
        await sql.raw(statement).execute(db);
      }
    },
  },
});

/** Kysely holds a lock meanwhile, so several processes may start at once. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
