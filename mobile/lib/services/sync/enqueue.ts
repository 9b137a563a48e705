import {
  actionRow,
  keysOf,
  sequenceOf,
  type ActionInput,
  type ActionName,
  type AnyRecord,
  type Dated,
  type Instant,
  type Kind,
} from '@patrol/core';
import type { Account } from '../account';
import { refresh } from '../store/copies';
import type { Tx } from '../store/database';
import { addEntry, announce, type Op } from '../store/outbox';

export interface Terms {
  /** Records that must be on the server first, besides its parent and its property. */
  after?: (string | null)[];
  base?: Instant | null;
  notBefore?: number;
  askAfter?: number;
}

export function parentsOf(kind: Kind, record: AnyRecord, after: Terms['after'] = []): string[] {
  const { parentId, propertyId } = keysOf(kind, record);
  return [...after, parentId, propertyId].filter((id): id is string => !!id && id !== record.id);
}

/**
 * Writes the outbox entry and what it makes of the record, both in the caller's transaction.
 * With no `op`, the record is saved whole.
 */
export async function enqueue(
  tx: Tx,
  account: Account,
  kind: Kind,
  record: AnyRecord,
  { op = { type: 'put', record }, ...terms }: Terms & { op?: Op } = {},
): Promise<void> {
  const { id } = record;
  await addEntry(tx, {
    changeId: op.type === 'action' ? op.input.changeId : account.newId(),
    kind,
    id,
    op,
    parents: parentsOf(kind, record, terms.after),
    sequence: sequenceOf(kind, record),
    base: terms.base || null,
    madeAt: account.clock.now(),
    notBefore: terms.notBefore ?? 0,
    askAfter: terms.askAfter ?? null,
  });
  announce(tx, [{ kind, op }]);
  await refresh(tx, account.user, [{ kind, id }]);
}

export const enqueueAction = <Name extends ActionName>(
  tx: Tx,
  account: Account,
  name: Name,
  record: AnyRecord,
  input: Dated<ActionInput<Name>>,
  terms?: Terms,
): Promise<void> =>
  enqueue(tx, account, actionRow(name).kind, record, {
    ...terms,
    op: { type: 'action', name, input },
  });
