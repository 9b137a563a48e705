import type { Assignment } from '@patrol/core';
import { describeWindow } from '../../utils/dates';
import type { Tx } from '../store/database';
import { getRecord } from '../store/records';

export type PatrolPlan = Pick<Assignment, 'id' | 'propertyId' | 'dueFrom' | 'dueTo'>;

export const propertyName = async (tx: Tx, id: string): Promise<string> =>
  (await getRecord(tx, 'property', id))?.name ?? 'A property';

/** The first patrol in full, and a count of the rest. */
export async function describePatrols(
  tx: Tx,
  [first, ...rest]: PatrolPlan[],
  now: number,
): Promise<string> {
  if (!first) return '';
  const more = rest.length ? `, and ${rest.length} more` : '';
  return `${await propertyName(tx, first.propertyId)}, ${describeWindow(first.dueFrom, first.dueTo, now)}${more}`;
}
