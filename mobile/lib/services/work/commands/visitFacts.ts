import { serviceFactsOf, serviceOf, workOf, type Report } from '@patrol/core';
import { sameData } from '../../../utils/sameData';
import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { getRecord } from '../../store/records';
import { enqueue } from '../../sync/enqueue';
import { activeShift } from '../queries/shifts';

/**
 * Records on a service visit what its report is about to say. The facts travel by themselves, since
 * a draft that is deleted with no signal never reaches the server.
 */
export async function recordVisitFacts(tx: Tx, account: Account, report: Report): Promise<void> {
  const service = serviceOf(report);
  if (!service || !report.assignmentId) return;
  const visit = await getRecord(tx, 'assignment', report.assignmentId);
  if (visit?.officerId !== account.user.id || workOf(visit) !== service.kind) return;

  const { at, ...clockFacts } = account.clock.stamp();
  const facts = serviceFactsOf(report, at);
  if (!facts?.service) return;
  const known = visit.service;
  const { endedAt, result } = facts.service;
  const same = sameData(
    [endedAt ?? known?.endedAt, result ?? known?.result],
    [known?.endedAt, known?.result],
  );
  if (visit.startedAt && same && (visit.completedAt || !facts.completedAt)) return;

  const shiftId = (await activeShift(tx, account.user.id))?.id ?? null;
  const { clockOffsetMs, heardAt, setBackMs } = endedAt && service.end ? service.end : clockFacts;
  const fields = { ...facts, shiftId, clockOffsetMs, heardAt, setBackMs };
  await enqueue(tx, account, 'assignment', visit, { op: { type: 'fact', fields } });
}
