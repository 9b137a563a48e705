import { randomUUID } from 'node:crypto';
import type { Kind, RecordOf } from '@patrol/core';
import type { Deps } from '../../backend/deps';
import { transact } from '../../backend/records/transact';

/** A service's answers under this many keys. With the full 2,000 characters, 7,500 make 15 MB. */
export function answersOf(count: number, characters = 2000): Record<string, string> {
  const key = (index: number) => `q${index}`.replace(/\d/g, (digit) => 'abcdefghij'[+digit]!);
  return Object.fromEntries(
    Array.from({ length: count }, (_, n) => [key(n), 'x'.repeat(characters)]),
  );
}

export const skipOf = (checkpointId: string, at: string) => ({
  ...{ id: randomUUID(), checkpointId, at },
  reason: 'The gate was locked.',
});

/** Stores a new version of a record past every rule, as a server without limits could. */
export const storeUnchecked = <K extends Kind>(
  deps: Deps,
  kind: K,
  record: { id: string } & Record<string, unknown>,
) =>
  transact(deps, async (writer) => {
    await writer.get(kind, record.id);
    return writer.put(kind, record as unknown as RecordOf[K]);
  });
