import { randomUUID } from 'node:crypto';
import {
  ACTION_NAMES,
  actionRow,
  keysOf,
  recordReply,
  type ActionName,
  type ACTIONS,
  type Dated,
  type RecordOf,
  type User,
} from '@patrol/core';
import { showRecord } from '../access/views';
import type { Deps } from '../deps';
import { idParams, type Api } from '../http/api';
import { Receipts } from '../sync/receipts';
import { eventFlags, notYours, type ActionHandler } from './rule';
import { refuseOvergrown } from './size';
import { transact } from './transact';
import type { Writer } from './writer';

type ActedOn<Name extends ActionName> = RecordOf[(typeof ACTIONS)[Name]['kind']];

/**
 * Applies an action's row once to a record that the caller may see. `afterwards` adds to what is done
 * the first time.
 */
export function plainAction<Name extends ActionName>(
  name: Name,
  afterwards?: (writer: Writer, user: User, record: ActedOn<Name>) => unknown,
): ActionHandler<{ changeId?: string; clockOffsetMs?: number | null }> {
  const { kind, access, apply, measured, onShift, carried } = actionRow(name);
  if (onShift || carried) throw new Error(`The action ${name} needs a handler of its own.`);
  return async (writer, user, id, input) => {
    const record = await writer.parent(kind, id);
    if (!(await showRecord(writer.db, user, kind, record))) throw notYours(kind);
    const change = { changeId: input.changeId, kind, id };
    const receipts = await Receipts.load(writer.db, user, [change.changeId]);
    if (receipts.find(change)) return record;

    const propertyId = measured && keysOf(kind, record).propertyId;
    const property = propertyId ? await writer.parent('property', propertyId) : null;
    const flags = eventFlags(input, input.at, writer.now);
    const acted = apply(record, input, { actor: user, property, flags });
    const next = writer.put(kind, acted, { edited: access === 'supervisor' });
    if (next !== record) await afterwards?.(writer, user, next as ActedOn<Name>);
    receipts.add(change, next.updatedAt);
    await receipts.save();
    return next;
  };
}

export function registerActionRoutes(api: Api, deps: Deps): void {
  for (const name of ACTION_NAMES) {
    const { kind, path, access, summary, input } = actionRow(name);
    const handle = (deps.rules.actions[name] ?? plainAction(name)) as ActionHandler<object>;
    api.post(
      path,
      {
        config: { access, reply: recordReply },
        schema: { summary, params: idParams, body: input },
      },
      ({ user, params, body }) =>
        transact(deps, async (writer) => {
          const sent = body as Partial<Dated<object>>;
          const { changeId = randomUUID(), at = writer.instant } = sent;
          const record = await handle(writer, user, params.id, { ...sent, changeId, at });
          refuseOvergrown(user, writer.writes);
          return showRecord(writer.db, user, kind, record);
        }),
    );
  }
}
