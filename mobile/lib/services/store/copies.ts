import { ACTIONS, keysOf, type Actor, type AnyRecord, type Kind } from '@patrol/core';
import type { SqlValue } from '../ports';
import { LIST, runForRows, type Tx } from './database';
import { queuedEntries, type Entry } from './outbox';
import { overlay } from './overlay';
import { getRecord, type SyncState } from './records';

export interface RecordRef {
  kind: Kind;
  id: string;
}

/** A record to show anew, with the server's copy if one has just come. Null: the server has none. */
export interface Refresh extends RecordRef {
  arrived?: AnyRecord | null;
  /** The version that deleted it. The row stays, empty, so that a late page cannot bring it back. */
  deletedAt?: string;
}

export const refKey = ({ kind, id }: RecordRef): string => `${kind}/${id}`;

const upsert = (values: string): string =>
  `INSERT INTO records (account, kind, id, body, beneath, sync_state, updated_at,
     owner_id, property_id, parent_id, at, status) VALUES ${values}
   ON CONFLICT DO UPDATE SET body = excluded.body, beneath = excluded.beneath,
     sync_state = excluded.sync_state, updated_at = excluded.updated_at,
     owner_id = excluded.owner_id, property_id = excluded.property_id,
     parent_id = excluded.parent_id, at = excluded.at, status = excluded.status`;

function keyColumns(kind: Kind, record: AnyRecord | null): SqlValue[] {
  if (!record) return [null, null, null, null, null];
  const { ownerId, propertyId, parentId, at, status } = keysOf(kind, record);
  return [ownerId, propertyId, parentId, at, status];
}

/** Stores pulled records that have no unsent work on top. An older copy never replaces a newer. */
export async function storePulled(
  tx: Tx,
  pulled: (RecordRef & { record: AnyRecord })[],
): Promise<void> {
  const rows = pulled.map(({ kind, id, record }) => {
    tx.touch(kind);
    const stored = [JSON.stringify(record), null, 'synced', record.updatedAt];
    return [tx.account, kind, id, ...stored, ...keyColumns(kind, record)];
  });
  await runForRows(
    tx,
    rows,
    (values) => `${upsert(values)}, removed = 0 WHERE excluded.updated_at >= updated_at`,
  );
}

/** Runs `statement`, which ends where a WHERE clause would begin, on the given records. */
export async function runOnRecords(tx: Tx, statement: string, refs: RecordRef[]): Promise<void> {
  for (const kind of new Set(refs.map((ref) => ref.kind))) {
    const ids = refs.filter((ref) => ref.kind === kind).map(({ id }) => id);
    tx.touch(kind);
    await tx.run(
      `${statement} WHERE account = ? AND kind = ? AND id IN ${LIST}`,
      tx.account,
      kind,
      JSON.stringify(ids),
    );
  }
}

interface ServerCopy {
  record: AnyRecord | null;
  /** Empty for a copy from before a restored backup, which anything replaces. */
  updatedAt: string;
}

export async function serverCopies(tx: Tx, refs: RecordRef[]): Promise<Map<string, ServerCopy>> {
  const rows = await tx.all<RecordRef & { copy: string | null; updatedAt: string }>(
    `SELECT kind, id, iif(sync_state = 'synced', body, beneath) AS copy, updated_at AS updatedAt
     FROM records WHERE account = ? AND kind IN ${LIST} AND id IN ${LIST}`,
    tx.account,
    JSON.stringify([...new Set(refs.map(({ kind }) => kind))]),
    JSON.stringify(refs.map(({ id }) => id)),
  );
  return new Map(
    rows.map((row) => [
      refKey(row),
      { record: row.copy ? JSON.parse(row.copy) : null, updatedAt: row.updatedAt },
    ]),
  );
}

function syncStateOf(entries: Entry[]): SyncState {
  if (entries.some(({ state }) => state === 'conflict')) return 'conflict';
  if (entries.some(({ state }) => state === 'refused')) return 'refused';
  return entries.length ? 'local' : 'synced';
}

const isMeasured = (kind: Kind): boolean =>
  Object.values(ACTIONS).some((action) => action.kind === kind && action.measured);

/** Recomputes what screens show for records whose outbox entries or server copy have changed. */
export async function refresh(tx: Tx, actor: Actor, targets: Refresh[]): Promise<void> {
  if (!targets.length) return;
  const copies = await serverCopies(tx, targets);
  for (const { arrived, deletedAt = '', ...ref } of targets) {
    const known = copies.get(refKey(ref))?.updatedAt ?? '';
    if (arrived === null || (arrived && arrived.updatedAt >= known)) {
      copies.set(refKey(ref), { record: arrived, updatedAt: arrived?.updatedAt ?? deletedAt });
    }
  }
  const unsent = new Map<string, Entry[]>(targets.map((target) => [refKey(target), []]));
  const ids = targets.map(({ id }) => id);
  for (const entry of await queuedEntries(tx, ids)) unsent.get(refKey(entry))?.push(entry);

  const rows: SqlValue[][] = [];
  const gone: RecordRef[] = [];
  for (const [key, { kind, id }] of new Map(targets.map((target) => [refKey(target), target]))) {
    const { record: server = null, updatedAt = '' } = copies.get(key) ?? {};
    const entries = unsent.get(key) ?? [];
    const placeId = server && entries.length && isMeasured(kind) && keysOf(kind, server).propertyId;
    const property = placeId ? await getRecord(tx, 'property', placeId) : null;
    const shown = overlay(server, entries, { actor, property });
    const keyed = shown ?? server;
    tx.touch(kind);
    if (!keyed && !updatedAt) gone.push({ kind, id });
    else {
      const beneath = entries.length && server ? JSON.stringify(server) : null;
      const stored = [shown && JSON.stringify(shown), beneath, syncStateOf(entries), updatedAt];
      rows.push([tx.account, kind, id, ...stored, ...keyColumns(kind, keyed)]);
    }
  }
  await runForRows(tx, rows, upsert);
  await runOnRecords(tx, 'DELETE FROM records', gone);
}
