import { kindRow, MINUTE } from '@patrol/core';
import { actionOf, isSetAside, laneOf, needsConfirming, type Entry } from '../store/outbox';

/** Actions have routes of their own; the rest goes in batches. */
const hasOwnRoute = ({ op }: Entry): boolean => op.type === 'action';

const creates = ({ op, base }: Entry): boolean =>
  (op.type === 'put' && base === null) || op.type === 'return';

/** A change that can conflict needs the version that the change before it made. */
export const needsVersion = ({ op }: Entry): boolean => op.type !== 'fact' && op.type !== 'return';

/** A fault on the server gets this long to pass. */
const FAULT_PATIENCE_MS = 5 * MINUTE;

const isStuck = ({ error, failedAt, notBefore }: Entry, now: number): boolean =>
  error === 'not_stored'
    ? now - (failedAt ?? now) > FAULT_PATIENCE_MS
    : error !== null || notBefore > now;

export interface Plan {
  /** Several changes for one batch, or one entry that has its own route. */
  entries: Entry[];
  /** Records that the server will still lack after this request. */
  absent: Set<string>;
}

/** The next request: as many wanted entries as can go now, parents before children. */
export function planRequest(
  queue: Entry[],
  wanted: (entry: Entry) => boolean,
  limit: number,
  now: number,
): Plan {
  const entries: Entry[] = [];
  const included = new Set<string>();
  const absent = new Set<string>();
  const stalledSequences = new Set<string>();
  /** Sequences that wait for something other than their turn. */
  const stuckSequences = new Set<string>();
  let actionWaits = false;
  let room = limit;

  for (const entry of queue) {
    if (isSetAside(entry)) {
      if (creates(entry)) absent.add(entry.id);
      continue;
    }
    const orphaned = absent.has(entry.id) || entry.parents.some((id) => absent.has(id));
    const goes =
      room > 0 &&
      wanted(entry) &&
      !orphaned &&
      !stalledSequences.has(entry.sequence) &&
      entry.notBefore <= now &&
      !needsConfirming(entry, now) &&
      !(needsVersion(entry) && included.has(entry.id)) &&
      !(hasOwnRoute(entry) && entries.length > 0) &&
      // Ended before the actions taken in it arrived, it would show their work as left behind.
      !(kindRow(entry.kind).enclosesWork && actionWaits);

    if (goes) {
      entries.push(entry);
      included.add(entry.id);
      room = hasOwnRoute(entry) ? 0 : room - 1;
    } else {
      if (creates(entry)) absent.add(entry.id);
      if (laneOf(entry) !== 'file') stalledSequences.add(entry.sequence);
      if (orphaned || isStuck(entry, now)) stuckSequences.add(entry.sequence);
      actionWaits ||= !!actionOf(entry)?.onShift && !stuckSequences.has(entry.sequence);
    }
  }
  return { entries, absent };
}

/** Urgent work, and whatever must reach the server before it. */
export function urgentAmong(queue: Entry[]): (entry: Entry) => boolean {
  const urgent = new Set<Entry>();
  const needed = new Set<string>();
  for (const entry of [...queue].reverse()) {
    const leadsTo = (kindRow(entry.kind).enclosesWork && urgent.size > 0) || needed.has(entry.id);
    if (laneOf(entry) !== 'urgent' && !leadsTo) continue;
    urgent.add(entry);
    entry.parents.forEach((id) => needed.add(id));
  }
  return (entry) => urgent.has(entry);
}

export const isBulk = (entry: Entry): boolean => laneOf(entry) === 'bulk';

/** The next file whose parent is wholly on the server. One that failed goes last. */
export function nextFile(queue: Entry[], now: number): Entry | undefined {
  // A refused fact says nothing about the files that its record already lists.
  const awaited = queue.filter((entry) => !isSetAside(entry) || entry.op.type !== 'fact');
  const unsent = new Set(awaited.map(({ id }) => id));
  return queue
    .filter((entry) => laneOf(entry) === 'file' && !isSetAside(entry) && entry.notBefore <= now)
    .filter(({ parents }) => !parents.some((id) => unsent.has(id)))
    .sort((a, b) => a.tries - b.tries)[0];
}
