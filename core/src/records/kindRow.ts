import type { Role, User } from './user';

/** What both databases index a record by. */
export interface RecordKeys {
  /** The user whose own or assigned record it is. */
  ownerId: string | null;
  propertyId: string | null;
  parentId: string | null;
  /** The time that lists of this kind are sorted by. */
  at: string | null;
  status: string | null;
  type: string | null;
  /** Until then it is open work, which a new device gets first and no device drops. */
  openUntil: number | null;
}

export const FOREVER = Number.MAX_SAFE_INTEGER;

/**
 * What an officer may see beyond their own records: a property's access `notes`, its `route` of
 * checkpoints, the property itself though `retired`, or a `patrol` that was moved to someone else.
 */
export type GrantScope = 'notes' | 'route' | 'retired' | 'patrol';

/** A user, and the grants they hold at the properties in question. */
export interface Viewer {
  user: User;
  holds(scope: GrantScope, propertyId: string): boolean;
}

export interface Sight<R> {
  /** All of the kind, the user's own, or those at a property where the user holds this grant. */
  records: 'all' | 'own' | GrantScope;
  /** All fields, or the record cut down for this viewer. Null hides it. */
  fields: 'all' | ((record: R, viewer: Viewer) => R | null);
  /** The grants that `fields` asks about. The record is sent again when one is gained or lost. */
  variesWith?: GrantScope[];
  /** A grant on one record that sends it to others than its owner. `fields` must hide it from the rest. */
  alsoThrough?: GrantScope;
}

/** Urgent work waits for nothing, the rest goes in batches, and files go last, one at a time. */
export type Lane = 'urgent' | 'bulk' | 'file';

/** What the server has said of a change that it has not taken. */
export type Verdict = 'refused' | 'conflict' | null;

/** All that the store, the feed and the outbox know about one kind of record. */
export interface KindRow<R, Kind> {
  noun: string;
  /** What making one and changing one are called in the list of unsent work. */
  titles: [made: string, changed: string];
  keys(record: R): Partial<RecordKeys>;
  /** The kinds that its `parentId` can name. They stand before it in the table. */
  parents?: Kind[];
  /** A role that is left out gets nothing of this kind. */
  seenBy: Partial<Record<Role, Sight<R>>>;

  /** The fields that past work shows as they were. An edit leaves their old values in `formerly`. */
  remembers?: string[];

  /** Whether `fields` leaves something out of what its owner or a supervisor is shown. */
  isShownInPart?(record: R): boolean;

  /** On a device: for good, for `DEVICE_HISTORY_MS` and while it is open, or as long as its parent. */
  keep: 'always' | 'recent' | 'withParent';
  /** The statuses in which it waits for its owner or for a supervisor, who keep it however old. */
  awaits?: { owner: string[]; supervisor: string[] };
  /** It cannot be read without its parent, so a device keeps that too. */
  keepsParent?: true;
  /** A new device needs all that it may see of this kind before anything else. */
  comesFirst?: true;
  /** Whether an open one is needed at once on a new device. If left out, it is. */
  isPressing?(record: R, now: number): boolean;
  /** The kinds at its property that working on it needs. */
  needs?: Kind[];

  lane: Lane;
  /** For the file lane: where the multipart form goes, and the fields before the file. */
  form?: { path: string; fields: string[] };
  /** Its changes keep their order with those of its parent and its siblings. */
  followsParent?: true;
  /** Other work happens within it, so it goes ahead of urgent work and behind actions taken on shift. */
  enclosesWork?: true;
  /** A device sends it by itself. Nobody recorded it or would miss it, so it is not unsent work. */
  automatic?: true;
  /** It is recorded in the field, so a refused one is never discarded. */
  fieldwork?: true;
  /** The exception: a refusal after which it would count as pending for ever. */
  isLost?(record: R, error: string | null): boolean;
  /** Each save holds all of it, and a later one supersedes a save in any of these statuses. */
  savedWhole?: { supersededIn: string[] };
  /** What to show while a whole save is unsent. If left out, the server's copy once there is one. */
  withSave?(server: R | null, mine: R, verdict: Verdict): R;
  /** What to show while changed fields are unsent. If left out, they replace the record's. */
  withFields?(record: R, fields: Partial<R>): R;
}
