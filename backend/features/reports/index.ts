import { z } from 'zod';
import { recordReply, type ReportHistoryEntry } from '@patrol/core';
import type { Db } from '../../db/tables';
import type { Deps } from '../../deps';
import type { Feature } from '../../feature';
import { idParams, type Api } from '../../http/api';
import { sendList } from '../../http/jsonList';
import { plainAction } from '../../records/actions';
import { parseBody } from '../../records/rows';
import { ownersIn } from '../../records/writer';
import { followServiceReport } from '../patrols/services';
import { loadDossier, readableReport } from './dossier';
import { listReports, reportFilter } from './list';
import { returnedReport } from './returned';
import { changeReport } from './rules';

/** One at a time, since each is a whole report. */
async function* versionsOf(db: Db, id: string): AsyncGenerator<ReportHistoryEntry[]> {
  const versions = db.selectFrom('history').where((is) => is.and({ kind: 'report', id }));
  for (const { stamp } of await versions.select('stamp').orderBy('stamp').execute()) {
    const rows = await versions.selectAll().where('stamp', '=', stamp).execute();
    yield rows.map(({ at, by_name, body }) => ({
      at,
      byName: by_name,
      report: parseBody<'report'>(body),
    }));
  }
}

function routes(api: Api, deps: Deps): void {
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
    async ({ user, params }, reply) => {
      const { id } = await readableReport(deps.db, user, params.id);
      return sendList(reply, versionsOf(deps.db, id));
    },
  );
}

export const reports = {
  kinds: {
    report: {
      change: changeReport,
      returned: returnedReport,
      // A retired property stays with the officers who have a record there.
      async regrant(writer, write) {
        const ids = [write.before, write.after].flatMap((entry) => entry?.record?.propertyId ?? []);
        const properties = await writer.getAll('property', ids);
        return properties.some(({ active }) => !active) ? ownersIn(write) : [];
      },
    },
  },
  actions: {
    'report.review': plainAction('report.review', async (writer, user, report) => {
      writer.archive('report', report, user.displayName);
      await followServiceReport(writer, report);
    }),
  },
  routes,
} satisfies Feature;
