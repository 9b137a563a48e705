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
 * `joined` with the pasts of two lines that a restore parted: the first line's edits hold until the
 * second makes one of its own, so that work done under either still reads as it did.
 */
export function withBothPasts<K extends Kind>(
  kind: K,
  { first, second, joined }: Record<'first' | 'second' | 'joined', RecordOf[K]>,
  now: Omit<FormerValues, 'was'>,
): RecordOf[K] {
  const keyOf = ({ until, version }: FormerValues): string => `${until} ${version}`;
  const known = new Set(first.formerly?.map(keyOf));
  const own = second.formerly?.filter((edit) => !known.has(keyOf(edit))) ?? [];
  if (!own[0]) return withPast(kind, first, joined, now);
  const parted = own.reduceRight((later, { was }) => ({ ...later, ...was }), second);
  const { formerly = [] } = withPast(kind, first, { ...parted, formerly: [] }, own[0]);
  return withPast(kind, { ...second, formerly: [...formerly, ...own] }, joined, now);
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
