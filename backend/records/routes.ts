import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  changeIdField,
  idField,
  kindRow,
  KINDS,
  recordReply,
  timestampField,
  type AnyRecord,
  type Change,
  type User,
} from '@patrol/core';
import { showRecord } from '../access/views';
import type { Deps } from '../deps';
import { idParams, type Api } from '../http/api';
import { applyChange } from '../sync/batch';
import { Receipts } from '../sync/receipts';
import type { Writer } from './writer';
import { transact } from './transact';

// Only the envelope is checked at the door. The fields are judged by the same rules as in a sync.
const createEnvelope = z.looseObject({
  id: idField.optional(),
  changeId: changeIdField.optional(),
});
export const editEnvelope = z.looseObject({
  changeId: changeIdField.optional(),
  baseUpdatedAt: timestampField.nullish(),
});

export const editBody = (fields: z.ZodRawShape): z.ZodType =>
  z.object({ ...fields, ...editEnvelope.shape }).partial();

/** A change that came without an id can never be repeated, so it needs no receipt. */
export async function applyAlone(
  { rules }: Deps,
  writer: Writer,
  user: User,
  changeId: string | undefined,
  change: Omit<Change, 'changeId' | 'id'> & { id?: string },
): Promise<AnyRecord | null> {
  const receipts = await Receipts.load(writer.db, user, changeId ? [changeId] : []);
  const id = change.id ?? (changeId && receipts.recordIdOf(changeId)) ?? randomUUID();
  await applyChange(rules, writer, user, { ...change, id, changeId: changeId ?? id }, receipts);
  if (changeId) await receipts.save();
  return showRecord(writer.db, user, change.kind, await writer.get(change.kind, id));
}

export function registerRecordRoutes(api: Api, deps: Deps): void {
  for (const kind of KINDS) {
    const { rest } = deps.rules.kinds[kind];
    if (!rest) continue;
    const { noun } = kindRow(kind);
    const config = { access: 'supervisor', reply: recordReply } as const;
    api.patch(
      `${rest.path}/:id`,
      {
        config: { ...config, body: editBody(rest.edit) },
        schema: { summary: `Change the ${noun}`, params: idParams, body: editEnvelope },
      },
      ({ user, params: { id }, body }) =>
        transact(deps, async (writer) => {
          const { updatedAt } = await writer.found(kind, id);
          const change = { kind, id, baseUpdatedAt: body.baseUpdatedAt ?? updatedAt, record: body };
          return applyAlone(deps, writer, user, body.changeId, change);
        }),
    );
    if (!rest.create) continue;
    api.post(
      rest.path,
      {
        config: { ...config, body: z.object({ ...rest.create, ...createEnvelope.shape }) },
        schema: { summary: `Create the ${noun}`, body: createEnvelope },
      },
      ({ user, body }) => {
        const change = { kind, id: body.id, baseUpdatedAt: null, record: body };
        return transact(deps, (writer) => applyAlone(deps, writer, user, body.changeId, change));
      },
    );
  }
}
