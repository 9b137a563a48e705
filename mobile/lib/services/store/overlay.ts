import {
  actionRow,
  kindRow,
  Refusal,
  withPast,
  type ActionContext,
  type AnyRecord,
} from '@patrol/core';
import type { Entry } from './outbox';

/** An unsent edit takes effect after all that has happened so far. */
const NOT_YET = { until: '9999', version: '9999' };

function overlayEntry(
  record: AnyRecord | null,
  { kind, id, op, state }: Entry,
  context: ActionContext,
): AnyRecord | null {
  const { withSave, withFields } = kindRow(kind);
  const verdict = state === 'refused' || state === 'conflict' ? state : null;
  if (op.type === 'put') return withSave?.(record, op.record, verdict) ?? record ?? op.record;
  if (op.type === 'return') return (record?.updatedAt ?? '') < op.at ? op.record : record;
  if (verdict) return record;
  if (op.type === 'delete') return null;
  if (op.type !== 'action') {
    const edited = record && (withFields?.(record, op.fields) ?? { ...record, ...op.fields });
    return record && edited && withPast(kind, record, edited, NOT_YET);
  }
  const { apply, carried } = actionRow(op.name);
  const subject = record ?? carried?.(id, op.input, context.actor);
  return subject ? apply(subject, op.input, context) : null;
}

/** What the user should see: the server's copy with their unsent entries applied in order. */
export function overlay(
  server: AnyRecord | null,
  entries: Entry[],
  context: ActionContext,
): AnyRecord | null {
  return entries.reduce((record, entry) => {
    try {
      return overlayEntry(record, entry, context);
    } catch (error) {
      // Overtaken by the server's copy. The entry is still sent, and the server gives the reason.
      if (error instanceof Refusal) return record;
      throw error;
    }
  }, server);
}
