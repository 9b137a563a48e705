import { assignmentInput, type Assignment } from '@patrol/core';
import type { Feature } from '../../feature';
import type { Writer } from '../../records/writer';
import { patrolGrants, regrantPatrol } from './grants';
import { returnedPatrol, returnedScan } from './returned';
import { changeAssignment } from './rules';
import { settled } from './runs';
import { holdAgainstTrack, TRACK_SETTLES_MS } from './scanDoubts';
import { changeScan } from './scans';

/** The moment at which time alone will make the patrol missed, for any of its officers. */
function missedAt(patrol: Assignment): number | null {
  const waiting = patrol.status === 'assigned' && !patrol.withdrawn;
  const running = [patrol, ...(patrol.earlierRuns ?? [])].some(
    ({ status }) => status === 'in_progress',
  );
  return waiting || running ? Date.parse(patrol.dueTo) : null;
}

const settleAnew = async (writer: Writer, id: string): Promise<Assignment> =>
  writer.put('assignment', await settled(writer, await writer.found('assignment', id)));

export const patrols = {
  kinds: {
    assignment: {
      change: changeAssignment,
      rest: { path: '/assignments', create: assignmentInput.shape, edit: assignmentInput.shape },
      dueAt: ({ record }) => record && missedAt(record),
      whenDue: settleAnew,
      whenAhead: settleAnew,
      regrant: regrantPatrol,
      returned: returnedPatrol,
    },
    scan: {
      change: changeScan,
      returned: returnedScan,
      dueAt: ({ stamp }) => stamp + TRACK_SETTLES_MS,
      whenDue: holdAgainstTrack,
    },
  },
  grants: patrolGrants,
} satisfies Feature;
