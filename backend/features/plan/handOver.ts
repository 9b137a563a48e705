import {
  closeVisit,
  countedScans,
  draftPatrolReport,
  isPatrol,
  officerOn,
  remainderId,
  underWayOn,
  type ActionInput,
  type Assignment,
  type Beat,
} from '@patrol/core';
import { plainAction } from '../../records/actions';
import type { ActionHandler } from '../../records/rule';
import type { Writer } from '../../records/writer';
import { requireActiveUser } from '../accounts/users';
import { generateDraft } from '../reports/generated';
import { oweVisit, planOf } from './visits';

/** What was done gets its report, and what remains becomes a linked visit in the same window. */
async function carryOn(writer: Writer, visit: Assignment): Promise<void> {
  if (isPatrol(visit)) await generateDraft(writer, draftPatrolReport(visit));
  const officerId = visit.closed?.officerId;
  if (!officerId) return;
  await requireActiveUser(writer, officerId);
  const scanned = countedScans(visit.officerId, await writer.children('scan', visit.id));
  const continues = {
    id: visit.id,
    firstId: visit.continues?.firstId ?? visit.id,
    step: (visit.continues?.step ?? 0) + 1,
    checkpointIds: (visit.checkpointIds ?? []).filter((id) => !scanned.has(id)),
  };
  await oweVisit(writer, { ...planOf(visit), id: remainderId(visit.id), continues }, officerId);
}

export const close = plainAction('visit.close', (writer, _user, visit) => carryOn(writer, visit));

const coverNight = plainAction('beat.cover');

/** The night's visits that have not started follow the beat. This deals with those under way. */
export const cover: ActionHandler<ActionInput<'beat.cover'>> = async (writer, user, id, input) => {
  const { date, officerId, handOver, at } = input;
  const beat = (await coverNight(writer, user, id, input)) as Beat;
  // A repeat of a cover that has since been replaced does nothing more.
  if (!officerId || officerOn(beat, date) !== officerId) return beat;
  await requireActiveUser(writer, officerId);
  if (!handOver) return beat;
  await writer.load('assignment', 'started', (all) =>
    all.where('open_until', '>', writer.now).where('status', '<>', 'assigned'),
  );
  const ofOthers = writer.known('assignment', (visit) => visit.officerId !== officerId);
  for (const visit of underWayOn(ofOthers, { beatId: id, date }, writer.now)) {
    const closing = { at, byName: user.displayName, reason: null, officerId };
    await carryOn(writer, writer.put('assignment', closeVisit(visit, closing)));
  }
  return beat;
};
