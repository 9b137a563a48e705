import { asItWas } from '../records/formerly';
import type { Assignment, AssignmentInput, Excuse, Scan } from '../records/patrol';
import type { Checkpoint } from '../records/site';
import { Refusal } from '../refusal';
import { toInstant } from '../time';
import { countedScans } from './run';
import { patrolState } from './state';

/** Once it has started or its window has closed, a patrol is a record and no longer a plan. */
export const isPast = (patrol: Assignment, now: number): boolean =>
  patrol.startedAt !== null || patrol.dueTo <= toInstant(now);

/** Refuses a change of plan that would alter what has happened. */
export function requireStillAhead(patrol: Assignment, plan: AssignmentInput, now: number): void {
  const retimed = plan.dueFrom !== patrol.dueFrom || plan.dueTo !== patrol.dueTo;
  // A former officer's walk is judged by the same window.
  if (patrol.startedAt || (retimed && patrol.earlierRuns?.some((run) => run.startedAt))) {
    throw new Refusal('already_started', 'This patrol has started and can no longer be changed.');
  }
  if (isPast(patrol, now)) {
    const advice = patrol.withdrawn ? 'Assign a new one.' : 'Excuse it, or assign a new one.';
    throw new Refusal('window_closed', `This patrol's window has closed. ${advice}`);
  }
  if (plan.dueTo <= toInstant(now)) {
    throw new Refusal('window_closed', 'A patrol cannot be moved into the past.');
  }
}

export const canBeExcused = (patrol: Assignment, now: number): boolean =>
  !patrol.excuse && patrolState(patrol, patrol.tally, now).status === 'missed';

/** The patrol stays missed, and the first reason given stays with it. */
export function excusePatrol(patrol: Assignment, excuse: Excuse): Assignment {
  if (canBeExcused(patrol, Date.parse(excuse.at))) return { ...patrol, excuse };
  if (patrol.excuse?.reason === excuse.reason) return patrol;
  throw new Refusal(
    'invalid_transition',
    patrol.excuse
      ? `${patrol.excuse.byName} has already excused this patrol.`
      : 'Only a missed patrol can be excused.',
  );
}

/** Labels and pins as at the start of a run, but each check-in beside the pin that it was held to. */
export function checkpointsAsWalked<Stop extends Checkpoint>(
  { startedAt, officerId }: Assignment,
  checkpoints: Stop[],
  scans: Scan[],
): Stop[] {
  const counted = countedScans(officerId, scans);
  return checkpoints.map((checkpoint) => {
    const scan = counted.get(checkpoint.id);
    const known = scan?.flags.includes('checkpoint_moved') && scan.checkedAgainst;
    const { lat, lng, radiusM } =
      known || asItWas(checkpoint, { at: scan?.scannedAt ?? startedAt });
    return { ...asItWas(checkpoint, { at: startedAt }), lat, lng, radiusM };
  });
}
