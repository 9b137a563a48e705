import {
  assembleDossier,
  type FindRecords,
  type Report,
  type ReportDossier,
  type User,
} from '@patrol/core';
import type { Db } from '../../db/tables';
import { Reader, unknownParent } from '../../records/reader';
import { parseBody, recordsOf } from '../../records/rows';
import { requireOwnerOrSupervisor } from '../../records/rule';

/** Refuses a report that does not exist, or that is another officer's. */
export async function readableReport(db: Db, user: User, id: string): Promise<Report> {
  const report = await new Reader(db).found('report', id);
  requireOwnerOrSupervisor(user, 'report', report.authorId);
  return report;
}

const finder =
  (db: Db): FindRecords =>
  async (kind, { id, parentId, ownerId, from, to }) => {
    let query = recordsOf(db, kind);
    if (id) query = query.where('id', 'in', id);
    if (parentId) query = query.where('parent_id', 'in', parentId);
    if (ownerId) query = query.where('owner_id', '=', ownerId);
    if (from) query = query.where('at', '>=', from);
    if (to) query = query.where('at', '<=', to);
    return (await query.execute()).flatMap(({ body }) =>
      body ? parseBody<typeof kind>(body) : [],
    );
  };

export async function loadDossier(db: Db, user: User, id: string): Promise<ReportDossier> {
  const dossier = await assembleDossier(await readableReport(db, user, id), finder(db));
  if (!dossier) throw unknownParent('property');
  return dossier;
}
