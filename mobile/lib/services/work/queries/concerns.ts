import {
  CONCERNS,
  describeDate,
  openCauses,
  worstFirst,
  type Concern,
  type ConcernStatus,
  type Instant,
  type Visit,
} from '@patrol/core';
import type { Tx } from '../../store/database';
import { findRecords, getRecord } from '../../store/records';

export interface ConcernView {
  concern: Concern;
  title: string;
  /** The officer and the beat's night, as far as it has them. */
  who: string;
  /** Of the causes that nobody has answered, or of all once they are. */
  count: number;
  /** The most pressing of them, once this device holds it. */
  visit: (Visit & { propertyName: string }) | null;
}

async function viewOf(tx: Tx, concern: Concern): Promise<ConcernView> {
  const { type, userId, beat } = concern;
  const open = openCauses(concern);
  const { 0: first = '', length: count } = open.length ? open : concern.causeIds;
  const visit =
    (await getRecord(tx, 'uncovered', first)) ?? (await getRecord(tx, 'assignment', first));
  const property = visit && (await getRecord(tx, 'property', visit.propertyId));
  const officer = userId && (await getRecord(tx, 'user', userId));
  const night = beat && `${beat.name}, ${describeDate(beat.date)}`;
  return {
    concern,
    title: CONCERNS[type].title(count),
    who: [officer && officer.displayName, night].filter(Boolean).join(' · '),
    count,
    visit: visit && { ...visit, propertyName: property?.name ?? 'A property' },
  };
}

/** Worst first. */
export async function readConcerns(
  tx: Tx,
  status: ConcernStatus,
  raisedSince?: Instant,
): Promise<ConcernView[]> {
  const views: ConcernView[] = [];
  const concerns = await findRecords(tx, 'concern', { status, from: raisedSince });
  for (const concern of concerns.sort(worstFirst)) views.push(await viewOf(tx, concern));
  return views;
}
