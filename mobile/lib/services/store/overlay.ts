import {
  applyAlarmAction,
  applyReview,
  isEditable,
  mergeRun,
  newAlarm,
  Refusal,
  type Actor,
  type Alarm,
  type AnyRecord,
  type Assignment,
  type Kind,
  type LatLng,
  type Report,
  type Shift,
} from '@patrol/core';
import { isSetAside, type Entry } from './outbox';

export interface OverlayContext {
  actor: Actor;
  /** For the distance shown beside an unsent alarm step. */
  property: LatLng | null;
}

/** The server's decisions about a report win over the author's unsent text. */
function overlayReport(server: Report | null, entry: Entry, mine: Report): Report {
  if (server && (entry.state === 'conflict' || !isEditable(server))) return server;
  const submitted = mine.status === 'submitted' && !isSetAside(entry);
  if (!server) return { ...mine, status: submitted ? 'submitted' : 'draft' };
  const { number, version, reviewComment, reviewedAt, reviewedByName, updatedAt } = server;
  const decided = { number, version, reviewComment, reviewedAt, reviewedByName, updatedAt };
  return { ...mine, ...decided, status: submitted ? 'submitted' : server.status };
}

function overlayFields(kind: Kind, record: AnyRecord, fields: object): AnyRecord {
  if (kind === 'assignment') {
    const patrol = record as Assignment;
    return { ...patrol, ...fields, ...mergeRun(patrol, fields) };
  }
  if (kind === 'shift' && (record as Shift).status === 'ended') return record;
  return { ...record, ...fields };
}

function overlayEntry(
  record: AnyRecord | null,
  entry: Entry,
  context: OverlayContext,
): AnyRecord | null {
  const { kind, id, op } = entry;
  if (op.type === 'put') {
    if (kind === 'report')
      return overlayReport(record as Report | null, entry, op.record as Report);
    // A refused scan stays in sight, and proves nothing.
    const uncounted = kind === 'scan' && entry.state === 'refused' && { counted: false };
    return record ?? { ...op.record, ...uncounted };
  }
  if (isSetAside(entry)) return record;
  switch (op.type) {
    case 'delete':
      return null;
    case 'patch':
    case 'fact':
      return record && overlayFields(kind, record, op.fields);
    case 'review':
      return record && applyReview(record as Report, op.review, context.actor.displayName, op.at);
    case 'alarm': {
      const dispatch = op.action.name === 'stand-down' && op.action.dispatch;
      const withdrawn = dispatch && newAlarm(id, dispatch, context.actor, dispatch.createdAt ?? '');
      const alarm = (record as Alarm | null) ?? withdrawn;
      return alarm ? applyAlarmAction(alarm, op.action, context) : null;
    }
  }
}

/** What the user should see: the server's copy with their unsent entries applied in order. */
export function overlay(
  server: AnyRecord | null,
  entries: Entry[],
  context: OverlayContext,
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
