import { lateArrival } from '../clock';
import { deviceFlags } from '../flags';
import { countedScans, tallyScans } from '../patrol/run';
import { patrolState } from '../patrol/state';
import type { Assignment, Scan, Skip } from '../records/patrol';
import { inRouteOrder, type Checkpoint, type CheckpointListing } from '../records/site';
import { describeDuration, printedSpanMs, type Instant } from '../time';
import { cautionIf, describePlace, fact, flagLabels, type Fact, type FormatTime } from './facts';

export interface WalkedPatrol<Stop = Checkpoint> {
  assignment: Assignment;
  checkpoints: Stop[];
  scans: Scan[];
  /** When its report was approved, if it was. */
  approvedAt?: Instant | null;
}

type ReportedPatrol = WalkedPatrol<CheckpointListing>;

const CHECKPOINT_STATE_LABELS = {
  scanned: 'Checked in',
  skipped: 'Could not check in',
  uncounted: 'Not counted',
  missing: 'No check-in',
} as const;
export type CheckpointState = keyof typeof CHECKPOINT_STATE_LABELS;

/** A scan or a "Can't check in here". */
export interface CheckpointVisit {
  id: string;
  state: Exclude<CheckpointState, 'missing'>;
  stateLabel: string;
  at: Instant;
  time: string;
  /** From the checkpoint, with the accuracy of the fix, after which proof it was if there are tags. */
  distance: string | null;
  /** When it reached the server, if that was late. */
  arrival: string | null;
  /** The scan's note or the skip's reason. */
  note: string | null;
  photoIds: string[];
  cautions: string[];
}

export interface CheckpointRow {
  checkpointId: string;
  label: string;
  /** From 1. Null for a checkpoint that was not on the route. */
  position: number | null;
  /** Its place in the order really walked, if it has a counted scan. */
  walkedPosition: number | null;
  state: CheckpointState;
  stateLabel: string;
  /** The one that decides the state comes first, then the rest by time. */
  visits: CheckpointVisit[];
}

const cameAfterApproval = (
  { updatedAt, stampBeforeMarks }: Scan,
  approvedAt?: Instant | null,
): boolean => (stampBeforeMarks ?? updatedAt) > (approvedAt ?? updatedAt);

/** Where no tag comes into it, a distance says by itself that the position was the proof. */
function describeProof({ proof, distanceM, accuracyM }: Scan, all: Scan[]): string {
  const place = distanceM === null ? 'no position' : describePlace(distanceM, accuracyM);
  return all.some((scan) => scan.proof) ? `By ${proof ?? 'position'}, ${place}` : place;
}

function scanVisit(
  scan: Scan,
  { approvedAt, scans }: ReportedPatrol,
  formatTime: FormatTime,
): CheckpointVisit {
  const state = scan.counted ? 'scanned' : 'uncounted';
  return {
    id: scan.id,
    state,
    stateLabel: CHECKPOINT_STATE_LABELS[state],
    at: scan.scannedAt,
    time: formatTime(scan.scannedAt),
    distance: describeProof(scan, scans),
    arrival: lateArrival(scan.scannedAt, scan.receivedAt, formatTime),
    note: scan.note,
    photoIds: scan.photoIds,
    cautions: [
      ...flagLabels(scan.flags),
      ...cautionIf(cameAfterApproval(scan, approvedAt), 'Received after the report was approved'),
    ],
  };
}

const skipVisit = (skip: Skip, formatTime: FormatTime): CheckpointVisit => ({
  id: skip.id,
  state: 'skipped',
  stateLabel: CHECKPOINT_STATE_LABELS.skipped,
  at: skip.at,
  time: formatTime(skip.at),
  distance: null,
  arrival: lateArrival(skip.at, skip.receivedAt, formatTime),
  note: skip.reason,
  photoIds: skip.photoIds,
  cautions: flagLabels(deviceFlags(skip, skip.at)),
});

const STRONGEST_FIRST = Object.keys(CHECKPOINT_STATE_LABELS);

const ownScans = ({ assignment, scans }: ReportedPatrol): Scan[] =>
  scans.filter(
    ({ userId, assignmentId }) => userId === assignment.officerId && assignmentId === assignment.id,
  );

/** The route in its set order, then anything recorded off it. */
export function patrolRows(patrol: ReportedPatrol, formatTime: FormatTime): CheckpointRow[] {
  const { assignment, checkpoints } = patrol;
  const scans = ownScans(patrol);
  const route =
    assignment.checkpointIds ??
    checkpoints
      .filter(({ active }) => active)
      .sort(inRouteOrder)
      .map(({ id }) => id);
  const labels = new Map(checkpoints.map(({ id, label }) => [id, label]));
  const walked = [...countedScans(assignment.officerId, scans).values()]
    .filter(({ checkpointId }) => route.includes(checkpointId))
    .sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt))
    .map(({ checkpointId }) => checkpointId);
  const visited = [...scans, ...assignment.skips].map(({ checkpointId }) => checkpointId);

  return [...new Set([...route, ...visited])].map((checkpointId) => {
    const here = (visit: Scan | Skip): boolean => visit.checkpointId === checkpointId;
    const visits = [
      ...scans.filter(here).map((scan) => scanVisit(scan, patrol, formatTime)),
      ...assignment.skips.filter(here).map((skip) => skipVisit(skip, formatTime)),
    ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    const [deciding] = [...visits].sort(
      (a, b) => STRONGEST_FIRST.indexOf(a.state) - STRONGEST_FIRST.indexOf(b.state),
    );
    const state = deciding?.state ?? 'missing';
    return {
      checkpointId,
      label: labels.get(checkpointId) ?? 'Unknown checkpoint',
      position: route.indexOf(checkpointId) + 1 || null,
      walkedPosition: walked.indexOf(checkpointId) + 1 || null,
      state,
      stateLabel: CHECKPOINT_STATE_LABELS[state],
      visits: deciding ? [deciding, ...visits.filter((visit) => visit !== deciding)] : [],
    };
  });
}

export function patrolFacts(patrol: ReportedPatrol, formatTime: FormatTime, now: number): Fact[] {
  const { assignment, approvedAt } = patrol;
  const { startedAt, completedAt, dueFrom, dueTo, checkpointIds } = assignment;
  const scans = ownScans(patrol);
  const tally = tallyScans(assignment, scans);
  // An excuse comes later, so it stands apart. Its reason is not for a client's eyes.
  const { excuse, ...unexcused } = assignment;
  const state = patrolState(unexcused, tally, now);
  const counted = [...countedScans(assignment.officerId, scans).values()];
  const [last] = [...counted].sort((a, b) => Date.parse(b.scannedAt) - Date.parse(a.scannedAt));
  const doubts = [
    ...flagLabels([
      ...assignment.flags,
      ...deviceFlags(assignment),
      ...counted.flatMap(({ flags }) => flags),
    ]),
    ...cautionIf(
      counted.some((scan) => cameAfterApproval(scan, approvedAt)),
      'Counts check-ins received after the report was approved',
    ),
  ];
  return [
    ...fact('Result', state.label, { detail: assignment.finishReason, cautions: doubts }),
    ...fact(
      'Checkpoints',
      checkpointIds && `${tally.scanned} of ${checkpointIds.length} checked in`,
      { detail: last ? lateArrival(last.scannedAt, last.receivedAt, formatTime) : null },
    ),
    ...fact('Excused', excuse && `${formatTime(excuse.at)} by ${excuse.byName}`),
    ...(assignment.unplanned
      ? fact('Due', 'Unplanned patrol', { detail: 'It fulfils no planned visit.' })
      : fact('Due', `${formatTime(dueFrom)} to ${formatTime(dueTo)}`)),
    ...fact('Started', startedAt && formatTime(startedAt), {
      cautions: cautionIf(state.startedEarly, 'Started early'),
    }),
    ...fact('Finished', completedAt && formatTime(completedAt)),
    ...fact(
      'Duration',
      startedAt && completedAt && describeDuration(printedSpanMs(startedAt, completedAt)),
    ),
  ];
}

/** How a service stands against the plan. Its times are in the service's own facts. */
export const plannedFacts = (visit: ReportedPatrol, formatTime: FormatTime, now: number): Fact[] =>
  patrolFacts(visit, formatTime, now)
    .filter(({ label }) => ['Result', 'Excused', 'Due'].includes(label))
    .map((one) => (one.label === 'Result' ? { ...one, label: 'Status' } : one));
