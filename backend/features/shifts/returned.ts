import type { Shift } from '@patrol/core';
import type { Returned } from '../../records/rule';
import { neighboursOf, yieldTo } from './duty';

const ENDS: Shift['endCause'][] = [null, 'newer_shift', 'supervisor', 'officer'];

export const returnedShift: Returned<'shift'> = {
  join: async (_writer, { first, second }) =>
    ENDS.indexOf(second.endCause) > ENDS.indexOf(first.endCause) ? second : first,
  async afterwards(writer, { before, after }) {
    if (!after || after === before) return;
    const { earlier, later } = await neighboursOf(writer, after);
    if (earlier) writer.put('shift', yieldTo(earlier, after));
    writer.put('shift', yieldTo(after, later));
  },
};
