import type { Instant, Kind } from '@patrol/core';
import type { Account } from '../account';
import { refresh } from '../store/copies';
import type { Tx } from '../store/database';
import { addEntry, type Op } from '../store/outbox';

export interface Outgoing {
  kind: Kind;
  id: string;
  op: Op;
  /** Records that must be on the server first. */
  parents?: (string | null)[];
  /** Defaults to the record's own id. */
  sequence?: string | null;
  base?: Instant | null;
  notBefore?: number;
  askAfter?: number;
}

/** Writes the outbox entry and what it makes of the record, both in the caller's transaction. */
export async function enqueue(tx: Tx, account: Account, outgoing: Outgoing): Promise<void> {
  const { kind, id, op } = outgoing;
  await addEntry(tx, {
    changeId: op.type === 'alarm' ? op.action.changeId : account.newId(),
    kind,
    id,
    op,
    parents: outgoing.parents?.filter((parent) => parent !== null) ?? [],
    sequence: outgoing.sequence ?? id,
    base: outgoing.base || null,
    madeAt: account.clock.now(),
    notBefore: outgoing.notBefore ?? 0,
    askAfter: outgoing.askAfter ?? null,
  });
  tx.touch('queued');
  await refresh(tx, account.user, [{ kind, id }]);
}
