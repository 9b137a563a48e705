import type { Instant } from '../time';
import type { FormerValues, Stored } from './fields';
import { kindRow, type Kind, type RecordOf } from './kinds';

/** `after` with the past of `before`, and with what the edit between them replaced. */
export function withPast<K extends Kind>(
  kind: K,
  before: RecordOf[K],
  after: RecordOf[K],
  edit: Omit<FormerValues, 'was'>,
): RecordOf[K] {
  const remembered = (kindRow(kind).remembers ?? []) as (keyof RecordOf[K])[];
  const changed = remembered.filter((field) => before[field] !== after[field]);
  const was = Object.fromEntries(changed.map((field) => [field, before[field]]));
  const formerly = changed.length
    ? [...(before.formerly ?? []), { ...edit, was }]
    : before.formerly;
  return formerly ? { ...after, formerly } : after;
}

/**
 * A time on the clock, as work in the field has, or a place among the server's versions, which no
 * clock can upset. Given both it is the earlier, and given neither it is now. A time takes back no
 * edit made under 0.1.0, so that the upgrade changes nothing that people have read.
 */
export interface Moment {
  at?: Instant | null;
  version?: Instant;
}

/** The record with the edits made after a moment taken back. */
export function asItWas<T extends Stored>(record: T, { at, version }: Moment): T {
  const since = (record.formerly ?? []).filter(
    (edit) =>
      (at && edit.version && edit.until > at) ||
      (version && (edit.version ?? edit.until) > version),
  );
  return since.reduceRight((later, { was }) => ({ ...later, ...was }), record);
}
