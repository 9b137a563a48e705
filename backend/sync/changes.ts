import { toInstant, type Change, type Instant, type User } from '@patrol/core';
import type { Rules } from '../records/rule';
import type { Writer } from '../records/writer';
import type { Receipts } from './receipts';

/** Applies a change unless it was applied before, and gives the version that it made. */
export async function applyChange(
  { kinds }: Rules,
  writer: Writer,
  user: User,
  change: Change,
  receipts: Receipts,
): Promise<Instant> {
  const earlier = receipts.find(change);
  if (earlier) return earlier;
  await writer.attempt(() => kinds[change.kind].change(writer, user, change));
  const entry = await writer.entry(change.kind, change.id);
  const updatedAt = toInstant(entry?.stamp ?? writer.counters.stamp);
  receipts.add(change, updatedAt);
  return updatedAt;
}
