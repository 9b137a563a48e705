import type { Kysely } from 'kysely';
import type { Doubt, GrantScope, Kind } from '@patrol/core';

// Times are milliseconds since 1970, except `at`, which is copied from the record.

export interface RecordRow {
  kind: Kind;
  id: string;
  stamp: number;
  /** Whose feed it is in. Empty for a record that has no owner, or that officers share. */
  owner_id: string;
  property_id: string | null;
  parent_id: string | null;
  at: string | null;
  status: string | null;
  type: string | null;
  /** Until when it is open work. */
  open_until: number | null;
  /** When the sweeper must look at it. */
  review_at: number | null;
  /** The record as JSON. Null once it is deleted. */
  body: string | null;
  /** Of a deletion. A record has its own. */
  seal: string | null;
}

export interface GrantRow {
  user_id: string;
  property_id: string;
  scope: GrantScope;
  /** The patrol for that scope, else the property. */
  subject_id: string;
  /** A lost grant keeps its row, so that the feed can take back what it had revealed. */
  held: 0 | 1;
  stamp: number;
  review_at: number | null;
}

export type Place = Pick<GrantRow, 'user_id' | 'property_id'>;

export interface HistoryRow {
  kind: Kind;
  id: string;
  stamp: number;
  at: string;
  by_name: string;
  body: string;
}

export interface ChangeRow {
  user_id: string;
  change_id: string;
  kind: Kind;
  id: string;
  updated_at: string;
}

export interface FixColumns {
  recorded_at: number;
  lat: number;
  lng: number;
  accuracy_m: number | null;
  mocked: 0 | 1 | null;
}

export interface PointRow extends FixColumns {
  shift_id: Buffer;
  id: Buffer;
  clock_offset_ms: number | null;
  /** Null on the points of release 0.1.0, which stay in sight after their shift's end. */
  private_off_duty: 1 | null;
}

export interface TrackRow {
  shift_id: string;
  /** The oldest point that is still to be held against the company's period. */
  age_from: number | null;
  /** The oldest point that is still to be held against the shift's end. */
  duty_from: number | null;
  /** The newest fix, if it was not believed. */
  doubt: Doubt | null;
  doubted_at: number | null;
}

export interface MetaRow {
  id: 1;
  epoch: string;
  stamp: number;
  report_number: number;
  seal_key: string;
  restored_at: number | null;
  /** The last stamp that the restored backup held. */
  lost_since: number;
  /** Set until a supervisor has checked the accounts after a restore. */
  restore_code: string | null;
  /** The last stamp before the upgrade that brought concerns. */
  watched_since: number;
}

export interface Tables {
  meta: MetaRow;
  records: RecordRow;
  grants: GrantRow;
  history: HistoryRow;
  changes: ChangeRow;
  points: PointRow;
  positions: FixColumns & { shift_id: string };
  tracks: TrackRow;
  /** When each subject is next looked at for concerns. */
  watches: { id: string; due_at: number };
  contacts: { user_id: string; at: number };
  accounts: { user_id: string; email: string; password_hash: string };
  tokens: { hash: string; user_id: string; used_at: number; revoked: 0 | 1 | 2 };
}

export type Db = Kysely<Tables>;

export type Engine = 'sqlite' | 'postgres';
