import { assignmentInput } from '@patrol/core';
import type { Feature } from '../../feature';
import { nextDeadline, passDeadline } from './deadlines';
import { patrolGrants, regrantPatrol } from './grants';
import { returnedPatrol, returnedScan } from './returned';
import { changeAssignment } from './rules';
import { settled } from './runs';
import { holdAgainstTrack, TRACK_SETTLES_MS } from './scanDoubts';
import { changeScan } from './scans';

export const patrols = {
  kinds: {
    assignment: {
      change: changeAssignment,
      rest: { path: '/assignments', create: assignmentInput.shape, edit: assignmentInput.shape },
      dueAt: ({ record }) => record && nextDeadline(record),
      whenDue: passDeadline,
      whenAhead: async (writer, id) =>
        writer.put('assignment', await settled(writer, await writer.found('assignment', id))),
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
