import {
  recordReply,
  type Instant,
  type Report,
  type ReportDossier,
  type ReportHistoryEntry,
  type ReportStatus,
  type ReportType,
} from '@patrol/core';
import { z } from 'zod';
import type { Api } from './client';

export type ReportQuery = {
  status?: ReportStatus;
  type?: ReportType;
  propertyId?: string;
  clientId?: string;
  authorId?: string;
  from?: Instant;
  to?: Instant;
};

const LARGEST_PAGE = 500;

const report = recordReply.transform((record) => record as Report);
const pageReply = z.object({ reports: z.array(report), next: z.string().nullable() });
const historyReply = z.array(z.object({ at: z.string(), byName: z.string(), report }));
const dossierReply = z.custom<ReportDossier>(
  (body) => z.object({ report }).safeParse(body).success,
);

export const fetchReportPage = (
  api: Api,
  params: ReportQuery & { cursor?: string; limit?: number },
  signal?: AbortSignal,
): Promise<z.output<typeof pageReply>> =>
  api.call({ method: 'GET', path: '/reports', params, signal, reply: pageReply });

export async function fetchAllReports(
  api: Api,
  query: ReportQuery,
  signal?: AbortSignal,
): Promise<Report[]> {
  const reports: Report[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchReportPage(api, { ...query, cursor, limit: LARGEST_PAGE }, signal);
    reports.push(...page.reports);
    cursor = page.next ?? undefined;
  } while (cursor);
  return reports;
}

export const reportPath = (id: string, part: 'dossier' | 'history' | 'pdf'): string =>
  `/reports/${encodeURIComponent(id)}/${part}`;

export const fetchDossier = (api: Api, id: string): Promise<ReportDossier> =>
  api.call({ method: 'GET', path: reportPath(id, 'dossier'), reply: dossierReply });

export const fetchHistory = (api: Api, id: string): Promise<ReportHistoryEntry[]> =>
  api.call({ method: 'GET', path: reportPath(id, 'history'), reply: historyReply });
