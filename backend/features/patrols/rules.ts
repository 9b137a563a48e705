import { isDeepStrictEqual } from 'node:util';
import {
  assignmentInput,
  isPatrol,
  newAssignment,
  parseEdit,
  parseOrRefuse,
  patrolOf,
  Refusal,
  requireStillAhead,
  runInput,
  workOf,
  type Assignment,
  type AssignmentInput,
  type Change,
  type User,
} from '@patrol/core';
import { requireActiveUser } from '../accounts/users';
import type { Writer } from '../../records/writer';
import { unknownParent } from '../../records/reader';
import {
  changedMeanwhile,
  editedBy,
  isStale,
  notYours,
  requireSupervisor,
  saveAdminEdit,
  type ChangeRule,
} from '../../records/rule';
import { addsFacts, recordRun } from './facts';
import { editedAlone, nightOf, requirePlannable } from './plannable';
import { moveTo, settled } from './runs';
import { recordService } from './services';
import { startUnplanned } from './unplanned';

async function create(writer: Writer, change: Change, plan: AssignmentInput): Promise<Assignment> {
  const place = { work: workOf(plan), scheduleId: null, night: await nightOf(writer, plan) };
  const patrol = { ...newAssignment(change.id, plan, writer.creationTime()), ...place };
  await requireActiveUser(writer, plan.officerId);
  await requirePlannable(writer, plan);
  return patrol;
}

async function replan(
  writer: Writer,
  patrol: Assignment,
  plan: AssignmentInput,
): Promise<Assignment> {
  // The officer may already be walking it offline, and their scans must find their checkpoints.
  if (plan.propertyId !== patrol.propertyId) {
    throw new Refusal('invalid', 'A patrol stays at its property. Withdraw it and assign another.');
  }
  if (plan.officerId === patrol.officerId)
    return editedAlone(writer, patrol, { ...patrol, ...plan });
  await requireActiveUser(writer, plan.officerId);
  return editedAlone(writer, patrol, { ...moveTo(patrol, plan.officerId), ...plan });
}

async function changePlan(
  writer: Writer,
  user: User,
  change: Change,
  current: Assignment | null,
): Promise<void> {
  const fields = change.record ?? { withdrawn: true };
  const plan = parseEdit(assignmentInput, current, fields);
  if (current) {
    // It only looks withdrawn: the visit is still owed, and waits for an officer.
    const waiting = current.dropped && (await writer.get('uncovered', current.id));
    const withdraws = 'withdrawn' in fields && fields.withdrawn;
    if (waiting && !waiting.withdrawn && withdraws) throw changedMeanwhile('assignment');
    if (isDeepStrictEqual({ ...current, ...plan }, current)) return;
    // Made a second time, as after a restore, it is no edit of the past.
    if (change.baseUpdatedAt === null) throw changedMeanwhile('assignment');
    requireStillAhead(current, plan, writer.now);
    if (isStale(change, current)) throw changedMeanwhile('assignment');
  }
  const next = current ? await replan(writer, current, plan) : await create(writer, change, plan);
  const edit = { ...change, kind: 'assignment' } as const;
  saveAdminEdit(writer, user, edit, current, await settled(writer, next));
}

/** Records the run fields of a change as the user's facts. False if it holds none that are new. */
async function changeRun(writer: Writer, user: User, { id, record }: Change): Promise<boolean> {
  const patrol = await writer.get('assignment', id);
  const walked = patrol && patrolOf(patrol, user.id);
  if (!patrol || !walked || !record) return false;
  // A supervisor who once had the patrol also sees its present officer's run, which is not theirs.
  if (patrol.officerId !== user.id && record.officerId === patrol.officerId) return false;
  const sent = parseOrRefuse(runInput, record);
  const news = isPatrol(patrol) ? { ...sent, service: undefined } : sent;
  if (!addsFacts(walked, news)) return false;
  await (isPatrol(patrol) ? recordRun : recordService)(writer, patrol, walked, news);
  return true;
}

async function changeAsOfficer(writer: Writer, user: User, change: Change): Promise<void> {
  const patrol = await writer.get('assignment', change.id);
  const creates = !patrol && change.baseUpdatedAt === null && !change.record?.startedAt;
  if (creates || !change.record) requireSupervisor(user);
  if (!patrol) throw unknownParent('assignment');
  if (!patrolOf(patrol, user.id)) throw notYours('assignment');
  await changeRun(writer, user, change);
}

export const changeAssignment: ChangeRule = async (writer, user, change) => {
  if (change.record?.unplanned === true && !(await writer.get('assignment', change.id))) {
    return startUnplanned(writer, user, change);
  }
  if (user.role !== 'supervisor') return changeAsOfficer(writer, user, change);

  const current = await editedBy(writer, 'assignment', change);
  if (!current && !change.record) return;
  // Facts name no base and no plan. After a restore they can come before their patrol is back.
  if (!current && change.baseUpdatedAt === undefined && !change.record?.propertyId) {
    throw unknownParent('assignment');
  }
  // A supervisor who walks a patrol may send its plan as it was then, along with their facts.
  const onCurrentVersion = !current || change.baseUpdatedAt === current.updatedAt;
  if (!onCurrentVersion && (await changeRun(writer, user, change))) return;
  await changePlan(writer, user, change, current);
  if (onCurrentVersion) await changeRun(writer, user, change);
};
