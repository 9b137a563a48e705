import { HOUR, presentReport, type ServiceDetails } from '@patrol/core';
import { expect, test } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { checkIn, finishPatrol } from '@/lib/services/work/commands/patrols';
import { deleteReport, editReport } from '@/lib/services/work/commands/reports';
import { stampService } from '@/lib/services/work/commands/services';
import { startShift } from '@/lib/services/work/commands/shifts';
import {
  openServiceReport,
  startServiceVisit,
  startUnplannedPatrol,
  submitRoutineDrafts,
} from '@/lib/services/work/commands/visits';
import { readNight } from '@/lib/services/work/queries/night';
import { readRoutineDrafts } from '@/lib/services/work/queries/routineDrafts';
import { completeService } from '../../core/test/serviceSamples';
import { ORIGIN } from '../../testkit/api/api';
import { fixAt, heldOn, pendingOn, startCompany } from './rig';

const nowhere = async () => null;

async function lockUp(session: Session, visitId: string, entered: Partial<ServiceDetails> = {}) {
  const id = await startServiceVisit(session, visitId, nowhere);
  await stampService(session, id, 'end', nowhere);
  const { checklist, answers, result } = completeService('lock_up', Date.now(), ORIGIN);
  await editReport(session, id, ({ service }) => ({
    service: { ...service!, checklist, answers, result, ...entered },
  }));
  return id;
}

async function upload(session: Session) {
  await session.sync.syncNow();
  expect(await pendingOn(session)).toMatchObject({ total: 0 });
}

test('a service visit whose draft is deleted with no signal is completed all the same', async () => {
  const { api, officer, property, phone, pass } = await startCompany();
  const visit = await api.assignPatrol(property, officer, { work: 'lock_up' });
  const { session } = await phone();
  await expect(startServiceVisit(session, visit.id, nowhere)).rejects.toThrow('Start your shift');
  await startShift(session);
  await deleteReport(session, await lockUp(session, visit.id));
  expect((await session.store.read((tx) => readNight(tx, session))).outstanding).toEqual([]);

  await pass(5 * HOUR);
  await upload(session);
  const [stored] = await api.all('assignment');
  expect(stored).toMatchObject({ status: 'completed', service: { result: 'done' } });
  await openServiceReport(session, visit.id);
  expect(await heldOn(session, 'report')).toMatchObject([
    { service: { end: { at: stored!.service!.endedAt, typed: false }, result: 'done' } },
  ]);
});

test('a night from one sync: only the routine drafts that were listed are submitted', async () => {
  const { api, officer, property, checkpoints, phone } = await startCompany();
  const assign = () => api.assignPatrol(property, officer, { work: 'lock_up' });
  const visits = [await assign(), await assign(), await assign()];
  const { session } = await phone();
  await startShift(session);

  async function walk(stops: typeof checkpoints, reason?: string) {
    const id = await startUnplannedPatrol(session, property.id);
    expect(await startUnplannedPatrol(session, property.id)).toBe(id);
    for (const stop of stops) await checkIn(session, id, stop.id, fixAt(session, stop));
    return finishPatrol(session, id, reason);
  }
  const routine = [await lockUp(session, visits[0]!.id), await walk(checkpoints)];
  await lockUp(session, visits[1]!.id, { result: 'partly_done', resultReason: 'Staff inside' });
  await walk(checkpoints.slice(1), 'No access');
  await editReport(session, await walk(checkpoints), () => ({ narrative: 'A van was' }));
  const listed = await session.store.read((tx) => readRoutineDrafts(tx, session));
  expect(listed.map(({ id }) => id).sort()).toEqual(routine.toSorted());
  await lockUp(session, visits[2]!.id);

  expect(await submitRoutineDrafts(session, routine)).toBe(2);
  expect(await submitRoutineDrafts(session, routine)).toBe(0);
  await upload(session);
  const submitted = (await api.all('report')).filter(({ status }) => status === 'submitted');
  expect(submitted.map(({ id }) => id).sort()).toEqual(routine.toSorted());

  const printed = async (id: string) =>
    JSON.stringify(presentReport(await api.get(`/reports/${id}/dossier`), String, Date.now()));
  expect(await printed(routine[0]!)).toContain('"label":"Status","value":"Completed"');
  expect(await printed(routine[1]!)).toContain('Unplanned patrol');
});
