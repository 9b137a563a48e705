import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  assignmentInput,
  changeIdField,
  checkpointInput,
  clientInput,
  idField,
  propertyInput,
  recordReply,
  timestampField,
  type AnyRecord,
  type Change,
  type Kind,
  type User,
} from '@patrol/core';
import { showRecord } from '../access/views';
import type { Deps } from '../deps';
import { idParams, type Api } from '../http/api';
import { applyChange } from '../sync/changes';
import { Receipts } from '../sync/receipts';
import type { Writer } from './writer';
import { nounOf } from './reader';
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
async function applyAlone(
  writer: Writer,
  user: User,
  changeId: string | undefined,
  change: Omit<Change, 'changeId' | 'id'> & { id?: string },
): Promise<AnyRecord | null> {
  const receipts = await Receipts.load(writer.db, user, changeId ? [changeId] : []);
  const id = change.id ?? (changeId && receipts.recordIdOf(changeId)) ?? randomUUID();
  await applyChange(writer, user, { ...change, id, changeId: changeId ?? id }, receipts);
  if (changeId) await receipts.save();
  return showRecord(writer.db, user, change.kind, await writer.get(change.kind, id));
}

export function registerCreateRoute(
  api: Api,
  deps: Deps,
  path: string,
  kind: Kind,
  fields: z.ZodRawShape,
): void {
  api.post(
    path,
    {
      config: {
        access: 'supervisor',
        body: z.object({ ...fields, ...createEnvelope.shape }),
        reply: recordReply,
      },
      schema: { summary: `Create the ${nounOf(kind)}`, body: createEnvelope },
    },
    ({ user, body }) => {
      const change = { kind, id: body.id, baseUpdatedAt: null, record: body };
      return transact(deps, (writer) => applyAlone(writer, user, body.changeId, change));
    },
  );
}

export function registerEditRoute(
  api: Api,
  deps: Deps,
  path: string,
  kind: Kind,
  fields: z.ZodRawShape,
): void {
  api.patch(
    `${path}/:id`,
    {
      config: { access: 'supervisor', body: editBody(fields), reply: recordReply },
      schema: { summary: `Change the ${nounOf(kind)}`, params: idParams, body: editEnvelope },
    },
    ({ user, params: { id }, body }) =>
      transact(deps, async (writer) => {
        const { updatedAt } = await writer.found(kind, id);
        const change = { kind, id, baseUpdatedAt: body.baseUpdatedAt ?? updatedAt, record: body };
        return applyAlone(writer, user, body.changeId, change);
      }),
  );
}

export function registerAdminRoutes(api: Api, deps: Deps): void {
  for (const [path, kind, { shape }] of [
    ['/clients', 'client', clientInput],
    ['/properties', 'property', propertyInput],
    ['/checkpoints', 'checkpoint', checkpointInput],
    ['/assignments', 'assignment', assignmentInput],
  ] as const) {
    registerCreateRoute(api, deps, path, kind, shape);
    registerEditRoute(api, deps, path, kind, shape);
  }
}
