import { isDeepStrictEqual } from 'node:util';
import {
  draftPatrolReport,
  formerWalks,
  isPatrol,
  isUnderWay,
  openUntil,
  type Assignment,
} from '@patrol/core';
import type { Writer } from '../../records/writer';
import { generateDraft } from '../reports/generated';
import { settled } from './runs';

/** The moment at which time alone will make the patrol missed, for any of its officers. */
function missedAt(patrol: Assignment): number | null {
  if (patrol.unplanned) return null;
  const waiting = patrol.status === 'assigned' && !patrol.withdrawn;
  const running = [patrol, ...(patrol.earlierRuns ?? [])].some(
    ({ status }) => status === 'in_progress',
  );
  return waiting || running ? Date.parse(patrol.dueTo) : null;
}

const unfinishedWalks = (patrol: Assignment): Assignment[] =>
  [patrol, ...formerWalks(patrol)].filter(
    (walk) => isPatrol(walk) && walk.startedAt && !walk.completedAt,
  );

function abandonedAt(patrol: Assignment): number | null {
  const ends = unfinishedWalks(patrol).flatMap((walk) => openUntil(walk) ?? []);
  return ends.length ? Math.max(...ends) : null;
}

export const nextDeadline = (patrol: Assignment): number | null =>
  missedAt(patrol) ?? abandonedAt(patrol);

/** Marks a miss, and gives a walk that nobody finished the draft that finishing would have made. */
export async function passDeadline(writer: Writer, id: string): Promise<void> {
  const patrol = await writer.found('assignment', id);
  const next = await settled(writer, patrol);
  if (!isDeepStrictEqual(next, patrol)) writer.put('assignment', next);
  for (const walk of unfinishedWalks(next)) {
    if (!isUnderWay(walk, writer.now)) await generateDraft(writer, draftPatrolReport(walk));
  }
}
