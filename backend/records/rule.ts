import type { z } from 'zod';
import {
  deviceFlags,
  isInFuture,
  joinFlags,
  kindRow,
  parseEdit,
  Refusal,
  type ActionInput,
  type ActionName,
  type AnyRecord,
  type Change,
  type Dated,
  type Flag,
  type GrantScope,
  type Instant,
  type Kind,
  type RecordOf,
  type Stored,
  type User,
} from '@patrol/core';
import type { PhotoStore } from '../db/photoStore';
import type { GrantRow, Place } from '../db/tables';
import { unknownParent } from './reader';
import type { Entry } from './rows';
import type { Write, Writer } from './writer';

/** Judges one change to one kind of record, and writes it or throws a refusal. */
export type ChangeRule = (writer: Writer, user: User, change: Change) => Promise<void>;

/** Two versions of a record, from before and after a restore, neither of which follows the other. */
export interface Fork<R> {
  /** Null if it was deleted. */
  stored: R | null;
  returned: R;
  /** The same two, in the order in which they were issued. */
  first: R;
  second: R;
  /** The one that a supervisor edited last, or else the first. */
  preferred: R;
}

/** What a kind needs, beyond storing it, when a device brings a version back after a restore. */
export interface Returned<K extends Kind> {
  accepts?(user: User): boolean;
  /** The users, besides its owner, who must be back first. */
  names?(record: RecordOf[K]): string[];
  /** What comes of a fork, or null to leave it. If left out, the preferred version. */
  join?(writer: Writer, fork: Fork<RecordOf[K]>, user: User): Promise<RecordOf[K] | null>;
  /** Runs for every version that is brought, also one that changed nothing. */
  afterwards?(
    writer: Writer,
    versions: { id: string } & Record<'before' | 'after' | 'returned', RecordOf[K] | null>,
  ): Promise<unknown>;
}

/** What the server does with one kind of record. */
export interface KindRules<K extends Kind> {
  change: ChangeRule;
  /** Lets a supervisor make the same changes by `POST path` and `PATCH path/:id`. */
  rest?: { path: string; create?: z.ZodRawShape; edit: z.ZodRawShape };
  returned?: Returned<K>;
  /** When time alone next calls for work on a record, or on a deleted one. */
  dueAt?(entry: Entry<K>): number | null;
  /** That work, which the sweeper runs once for each version. A number is when to run it again. */
  whenDue?(writer: Writer, id: string, photos: PhotoStore, dueAt: number): Promise<unknown>;
  /** Mends a record that is dated in the future and was written while the server's clock was ahead. */
  whenAhead?(writer: Writer, id: string): Promise<unknown>;
  /** The users whose grants at the record's property must be worked out again after a write. */
  regrant?(writer: Writer, write: Write<K>): Promise<(string | undefined)[]>;
}

/** Carries out a named action, and gives the record as it is afterwards. */
export type ActionHandler<Input> = (
  writer: Writer,
  user: User,
  id: string,
  input: Dated<Input>,
) => Promise<AnyRecord>;

/** Until when a grant holds, or the spans in which it does. */
export type GrantTerm = number | null | { from: number; until: number }[];

/** When one feature lets a user hold each scope at a property. The terms of all features add up. */
export type GrantTerms = (
  writer: Writer,
  place: Place,
  grants: GrantRow[],
) => Promise<Partial<Record<GrantScope, GrantTerm>>>;

/** What the features, taken together, have the plumbing do. */
export interface Rules {
  kinds: { [K in Kind]: KindRules<K> };
  /** An action that is left out gets `plainAction`. */
  actions: { [Name in ActionName]?: ActionHandler<ActionInput<Name>> };
  grants: GrantTerms[];
  /** What follows from a transaction's writes, of whatever kind. It runs before they are stored. */
  afterWrites: ((writer: Writer) => Promise<void>)[];
}

export function requireSupervisor(user: User): void {
  if (user.role !== 'supervisor') throw new Refusal('forbidden', 'Only a supervisor can do this.');
}

export const notYours = (kind: Kind): Refusal =>
  new Refusal('forbidden', `This ${kindRow(kind).noun} belongs to someone else.`);

export function requireOwnerOrSupervisor(user: User, kind: Kind, ownerId: string): void {
  if (user.id !== ownerId && user.role !== 'supervisor') throw notYours(kind);
}

export const changedMeanwhile = (kind: Kind): Refusal =>
  new Refusal(
    'conflict',
    `The ${kindRow(kind).noun} was changed meanwhile. Check it and try again.`,
  );

/** A change that names no base applies to any version. */
export const isStale = ({ baseUpdatedAt }: Change, current: Stored): boolean =>
  baseUpdatedAt !== undefined && baseUpdatedAt !== current.updatedAt;

/** The record that a change edits, or null if the change creates it. */
export async function editedBy<K extends Kind>(
  writer: Writer,
  kind: K,
  change: Change,
): Promise<RecordOf[K] | null> {
  const current = await writer.get(kind, change.id);
  if (!current && change.baseUpdatedAt) throw unknownParent(kind);
  return current;
}

/** Saves a supervisor's edit if it rests on the current version, and keeps the version it replaces. */
export function saveAdminEdit<K extends Kind>(
  writer: Writer,
  user: User,
  change: Change & { kind: K },
  current: RecordOf[K] | null,
  next: RecordOf[K],
): void {
  if (!writer.alters(change.kind, next)) return;
  if (current && isStale(change, current)) throw changedMeanwhile(change.kind);
  if (current) writer.archive<K>(change.kind, current, user.displayName);
  writer.put<K>(change.kind, next, { edited: current !== null });
}

/** Past work refers to these records, so deleting one only retires it. */
const RETIRED = { active: false };

/**
 * The rules and routes of a kind that supervisors alone edit. `complete` checks what the input's schema
 * cannot, and gives the record's fields.
 */
export function supervisorEdited<K extends Kind, Input extends z.ZodObject>(
  kind: K,
  path: string,
  input: Input,
  complete: (
    fields: z.output<Input>,
    writer: Writer,
    current: RecordOf[K] | null,
  ) => Promise<Omit<RecordOf[K], keyof Stored>>,
): KindRules<K> {
  return {
    rest: { path, create: input.shape, edit: input.shape },
    async change(writer, user, change) {
      requireSupervisor(user);
      const current = await editedBy(writer, kind, change);
      if (!current && !change.record) return;
      const fields = parseEdit(input, current, change.record ?? RETIRED);
      const next = { id: change.id, ...(await complete(fields, writer, current)), updatedAt: '' };
      saveAdminEdit(writer, user, { ...change, kind }, current, next as RecordOf[K]);
    },
  };
}

/** What the phone said about itself, and what the event's date gives away. */
export const eventFlags = (
  event: Parameters<typeof deviceFlags>[0],
  at: Instant,
  now: number,
): Flag[] => joinFlags(deviceFlags(event, at), isInFuture(at, now) ? ['wrong_clock'] : []);
