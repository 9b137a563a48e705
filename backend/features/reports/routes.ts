import { z } from 'zod';
import {
  applyReview,
  recordReply,
  reviewInput,
  type Report,
  type ReportHistoryEntry,
  type ReviewInput,
  type User,
} from '@patrol/core';
import type { Deps } from '../../deps';
import { idParams, type Api } from '../../http/api';
import { historyOf } from '../../records/history';
import type { Writer } from '../../records/writer';
import { parseBody } from '../../records/rows';
import { transact } from '../../records/transact';
import { Receipts } from '../../sync/receipts';
import { loadDossier, readableReport } from './dossier';
import { listReports, reportFilter } from './list';

async function review(writer: Writer, user: User, id: string, input: ReviewInput): Promise<Report> {
  const { changeId } = input;
  const report = await writer.parent('report', id);
  const receipts = await Receipts.load(writer.db, user, changeId ? [changeId] : []);
  const change = changeId ? ({ changeId, kind: 'report', id } as const) : null;
  if (change && receipts.find(change)) return report;

  const reviewed = writer.put(
    'report',
    applyReview(report, input, user.displayName, writer.instant),
  );
  writer.archive('report', reviewed, user.displayName);
  if (change) receipts.add(change, reviewed.updatedAt);
  await receipts.save();
  return reviewed;
}

export function registerReportRoutes(api: Api, deps: Deps): void {
  api.get(
    '/reports',
    {
      config: { reply: z.object({ reports: z.array(recordReply), next: z.string().nullable() }) },
      schema: { summary: 'A page of reports, newest first', querystring: reportFilter },
    },
    ({ user, query }) => listReports(deps.db, user, query),
  );

  api.get(
    '/reports/:id/dossier',
    {
      config: { reply: z.looseObject({ report: recordReply }) },
      schema: { summary: 'A report with the records that it rests on', params: idParams },
    },
    ({ user, params }) => loadDossier(deps.db, user, params.id),
  );

  api.get(
    '/reports/:id/history',
    {
      config: {
        reply: z.array(z.object({ at: z.string(), byName: z.string(), report: recordReply })),
      },
      schema: { summary: 'Each submission of a report and each decision on it', params: idParams },
    },
    async ({ user, params }): Promise<ReportHistoryEntry[]> => {
      const { id } = await readableReport(deps.db, user, params.id);
      const rows = await historyOf(deps.db, 'report', id);
      return rows.map(({ at, by_name, body }) => ({
        at,
        byName: by_name,
        report: parseBody<'report'>(body),
      }));
    },
  );

  api.post(
    '/reports/:id/review',
    {
      config: { access: 'supervisor', reply: recordReply },
      schema: { summary: 'Approve or return a report', params: idParams, body: reviewInput },
    },
    ({ user, params, body }) => transact(deps, (writer) => review(writer, user, params.id, body)),
  );
}
