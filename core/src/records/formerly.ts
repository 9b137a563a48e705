import type { Instant } from '../time';
import type { Stored } from './fields';
import { kindRow, type Kind, type RecordOf } from './kinds';

/** `after` with the past of `before`, and with what the edit between them replaced. */
export function withPast<K extends Kind>(
  kind: K,
  before: RecordOf[K],
  after: RecordOf[K],
  until: Instant,
): RecordOf[K] {
  const remembered = (kindRow(kind).remembers ?? []) as (keyof RecordOf[K])[];
  const changed = remembered.filter((field) => before[field] !== after[field]);
  const was = Object.fromEntries(changed.map((field) => [field, before[field]]));
  const formerly = changed.length ? [...(before.formerly ?? []), { until, was }] : before.formerly;
  return formerly ? { ...after, formerly } : after;
}

/** The record with the edits made after a moment taken back. Without a moment, as it is. */
export function asItWas<T extends Stored>(record: T, at: Instant | null): T {
  const since = record.formerly?.filter(({ until }) => at && until > at) ?? [];
  return since.reduceRight((later, { was }) => ({ ...later, ...was }), record);
}
