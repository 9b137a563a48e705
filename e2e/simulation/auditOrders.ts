// What supervisors ordered. An order that was confirmed takes effect once, or is shown as refused.
import assert from 'node:assert/strict';
import type { Alarm, Assignment, Report } from '@patrol/core';
import { find, matches, repeats, type Truth } from './truth';
import { auditVisits } from './visits';
import type { AlarmOrder, Tap, Witness } from './witness';

const isConfirmed = ({ confirmed }: Tap) => confirmed;

/** True if its phone had not yet heard of the server's last restore, and so may have replayed it. */
const predatesRestore = ({ epoch }: Tap, truth: Truth) => epoch !== truth.epoch;

function auditReplans(patrol: Assignment, firstOfficers: string[], truth: Truth, witness: Witness) {
  const { id, officerId, dropped } = patrol;
  // A disabled officer's coming patrols wait for another, which is no withdrawal.
  assert(!dropped || witness.disabledUsers.has(officerId), `patrol ${id} lost its officer`);
  const withdrawn = patrol.withdrawn && !dropped;
  const replans = witness.replans.filter((replan) => replan.id === id);
  const tookEffect = (tap: Tap) =>
    tap.confirmed && !witness.refusedRecords.has(`${tap.seat} ${id}`);
  // Of two edits on either side of a restore, the later stands whole.
  const isCrossed = (tap: (typeof replans)[number]) =>
    predatesRestore(tap, truth) &&
    replans
      .slice(replans.indexOf(tap) + 1)
      .some((later) => later.seat !== tap.seat && tookEffect(later));
  const binds = (tap: (typeof replans)[number]) => tookEffect(tap) && !isCrossed(tap);

  const withdrawals = replans.filter((replan) => replan.withdrawn);
  const hadCause = withdrawals.length || witness.retiredSites.has(patrol.propertyId);
  assert(withdrawn ? hadCause : dropped || !withdrawals.some(binds), `wrong withdrawal of ${id}`);

  // Phones' moves arrive in any order, but a phone's later move replaces its earlier ones.
  const moves = replans.filter((replan) => replan.officerId);
  const lastMoves = moves.filter(
    ({ seat }, index) =>
      !moves.slice(index + 1).some((later) => later.seat === seat && binds(later)),
  );
  const officers = [
    ...lastMoves.map((move) => move.officerId),
    ...(moves.some(binds) ? [] : firstOfficers),
  ];
  assert(officers.includes(officerId), `patrol ${id} has the wrong officer`);
}

export function auditAssignments(truth: Truth, witness: Witness) {
  auditVisits(truth, witness);
  for (const patrol of truth.assignment) {
    if (patrol.unplanned) continue;
    const { id, propertyId, dueFrom, dueTo } = patrol;
    const plans = witness.plans.filter((plan) => matches(plan, { propertyId, dueFrom, dueTo }));
    const stored = truth.assignment.filter((p) => matches(p, { propertyId, dueFrom, dueTo }));
    assert(stored.length <= plans.length, `nobody assigned patrol ${id}`);
    auditReplans(
      patrol,
      plans.map(({ officerId }) => officerId),
      truth,
      witness,
    );
  }
}

/** The alarm that the order was about, and the event that the order left in it. */
function traceOf({ id, reason }: AlarmOrder, truth: Truth) {
  const alarm = find(truth.alarm, id);
  const events = alarm?.timeline.filter(({ note }) => note === reason) ?? [];
  assert(events.length <= 1, `doubled order ${reason}`);
  return { alarm, event: events[0] };
}

/**
 * An alarm is handed on once. Only a replay may do so again: the restore lost it, another phone's
 * reassignment arrived before it, and an officer may already have worked on either successor.
 */
function auditSuccessors(alarm: Alarm, truth: Truth, witness: Witness) {
  const orders = alarm.timeline
    .filter(({ type }) => type === 'reassigned')
    .map(({ note }) => witness.reassignments.find(({ reason }) => reason === note)!);
  const successors = truth.alarm.filter(({ reassignedFrom }) => reassignedFrom === alarm.id);
  const once =
    successors.length <= orders.length &&
    !repeats(orders.map(({ seat }) => seat)).length &&
    orders.slice(1).every((order) => predatesRestore(order, truth));
  assert(once, `alarm ${alarm.id} was handed on twice`);
}

export function auditDispatches(truth: Truth, witness: Witness) {
  const dispatched = truth.alarm.filter(({ reassignedFrom }) => !reassignedFrom);
  /** A dispatch that is stood down before it has left its phone is never sent. */
  const calledBack = ({ note, seat }: Pick<AlarmOrder, 'note' | 'seat'>) =>
    [witness.dispatches, witness.standDowns].every((taps) =>
      taps.some((tap) => tap.note === note && tap.seat === seat),
    );

  assert.deepEqual(repeats(dispatched.map(({ note }) => note!)), [], 'doubled dispatch');
  for (const dispatch of witness.dispatches) {
    const { note, propertyId, type, assignedTo, by, confirmed } = dispatch;
    const alarm = dispatched.find((candidate) => candidate.note === note);
    if (!alarm) assert(!confirmed || calledBack(dispatch), `lost dispatch ${note}`);
    else
      assert(
        matches(alarm, { propertyId, type, assignedTo, dispatchedBy: by.id }),
        `wrong dispatch ${note}`,
      );
  }
  for (const order of witness.standDowns.filter(isConfirmed)) {
    const { reason, outcome, by } = order;
    const { alarm, event } = traceOf(order, truth);
    assert(alarm ? alarm.status === 'cleared' : calledBack(order), `lost stand-down ${reason}`);
    assert(
      !event || matches(event, { type: 'stood_down', outcome, by: by.id }),
      `wrong stand-down ${reason}`,
    );
  }
  for (const order of witness.reassignments.filter(isConfirmed)) {
    const { id, note, reason, assignedTo, by } = order;
    const { alarm, event } = traceOf(order, truth);
    if (!alarm || !event) {
      const tooLate = alarm?.status === 'cleared' && witness.refusedWords.has(reason);
      assert(tooLate, `lost reassignment ${reason}`);
      continue;
    }
    const { propertyId, type, firstDispatchedAt } = alarm;
    const expected = {
      propertyId,
      type,
      firstDispatchedAt,
      note,
      assignedTo,
      reassignedFrom: id,
      dispatchedBy: by.id,
    };
    assert(matches(find(truth.alarm, event.id), expected), `wrong reassignment ${reason}`);
  }
  for (const alarm of truth.alarm) auditSuccessors(alarm, truth, witness);
}

export function auditReviews(truth: Truth, witness: Witness) {
  const decisions = truth.reportHistory.filter(({ status }) => status !== 'submitted');
  // Someone who decides on a restored copy cannot know of a decision that the restore lost.
  const lineOf = ({ updatedAt }: Report) => truth.restoredAt.filter((at) => at < updatedAt).length;
  const isCrossed = (decision: Report) =>
    decisions.some(
      (other) =>
        other.id === decision.id &&
        other.version <= decision.version &&
        lineOf(other) > lineOf(decision),
    ) ||
    decisions.some(
      (other) =>
        other.id === decision.id &&
        other.version >= decision.version &&
        lineOf(other) < lineOf(decision),
    );
  assert.deepEqual(
    repeats(decisions.map((decided) => `${decided.id} ${decided.version} ${lineOf(decided)}`)),
    [],
    'doubled review',
  );
  assert.deepEqual(
    repeats(decisions.map(({ reviewComment }) => reviewComment!)),
    [],
    'doubled review',
  );
  for (const { read, status, reviewComment, by, confirmed } of witness.reviews) {
    const { id, version, narrative, service } = read;
    const decision = decisions.find((decided) => decided.reviewComment === reviewComment);
    if (decision) {
      const expected = { id, version, narrative, service, status, reviewedByName: by.displayName };
      assert(matches(decision, expected), `wrong review ${reviewComment}`);
    } else if (confirmed) {
      const overtaken = decisions.some((decided) => matches(decided, { id, version }));
      assert(overtaken && witness.refusedWords.has(reviewComment), `lost review ${reviewComment}`);
    }
  }
  for (const decision of decisions.filter((decided) => !isCrossed(decided))) {
    const { id, version, status, reviewComment } = decision;
    const report = find(truth.report, id);
    // An approved report never changes again. A returned one stays so until it is submitted anew.
    const holds =
      status === 'approved'
        ? matches(report, decision)
        : report && (report.version > version || matches(report, { status, reviewComment }));
    assert(holds, `review ${reviewComment} was undone`);
  }
}
