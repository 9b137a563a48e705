import {
  deviceFlags,
  isInFuture,
  joinFlags,
  Refusal,
  type Change,
  type Flag,
  type Instant,
  type Kind,
  type RecordOf,
  type Stored,
  type User,
} from '@patrol/core';
import type { Writer } from './writer';
import { nounOf, unknownParent } from './reader';

/** Judges one change to one kind of record, and writes it or throws a refusal. */
export type ChangeRule = (writer: Writer, user: User, change: Change) => Promise<void>;

export function requireSupervisor(user: User): void {
  if (user.role !== 'supervisor') throw new Refusal('forbidden', 'Only a supervisor can do this.');
}

export const notYours = (kind: Kind): Refusal =>
  new Refusal('forbidden', `This ${nounOf(kind)} belongs to someone else.`);

export function requireOwnerOrSupervisor(user: User, kind: Kind, ownerId: string): void {
  if (user.id !== ownerId && user.role !== 'supervisor') throw notYours(kind);
}

export const changedMeanwhile = (kind: Kind): Refusal =>
  new Refusal('conflict', `The ${nounOf(kind)} was changed meanwhile. Check it and try again.`);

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
  writer.put<K>(change.kind, next);
}

/** What the phone said about itself, and what the event's date gives away. */
export const eventFlags = (
  event: Parameters<typeof deviceFlags>[0],
  at: Instant,
  now: number,
): Flag[] => joinFlags(deviceFlags(event), isInFuture(at, now) ? ['wrong_clock'] : []);
