import {
  assignmentInput,
  checkpointInput,
  MAX_REPEAT_WEEKS,
  repeatWindow,
  type DueWindow,
} from '@patrol/core';
import { z } from 'zod';

/** The place in the route is set from the list. */
export const checkpointForm = checkpointInput.omit({ order: true });

export const WEEK_COUNTS = Array.from({ length: MAX_REPEAT_WEEKS }, (_, index) => `${index + 1}`);

export const assignmentForm = assignmentInput.safeExtend({
  /** As chips give them: "0" is Sunday. */
  weekdays: z.array(z.string()),
  weeks: z.enum(WEEK_COUNTS),
});
export type AssignmentForm = z.input<typeof assignmentForm>;

export const NO_REPEAT = { weekdays: [], weeks: '1' };

/** None while the window is unfinished or the wrong way round. */
export const windowsOf = ({ dueFrom, dueTo, weekdays, weeks }: AssignmentForm): DueWindow[] =>
  dueFrom && dueTo && dueFrom < dueTo
    ? repeatWindow({ dueFrom, dueTo }, weekdays.map(Number), Number(weeks))
    : [];
