import { Refusal } from '@patrol/core';
import { reportPath } from '@/lib/api/reports';
import { shareDownload } from '@/lib/services/device/files';
import type { Session } from '@/lib/services/phone';
import { getRecord, type Local } from '@/lib/services/store/records';
import { useAction } from '../ui/useAction';

async function sharePdf({ api, store, sync }: Session, shown: Local<'report'>): Promise<void> {
  // The server makes the PDF, and it must say what the screen says.
  if (shown.syncState !== 'synced') await sync.syncNow();
  const report = (await store.read((tx) => getRecord(tx, 'report', shown.id))) ?? shown;
  if (report.syncState !== 'synced') {
    throw new Refusal('conflict', 'The PDF can be made once this report has been uploaded.');
  }
  await shareDownload({
    ...(await api.authorize(reportPath(report.id, 'pdf'))),
    fileName: `report-${report.number ?? 'draft'}.pdf`,
    mimeType: 'application/pdf',
  });
}

export const useReportPdf = (): ((report: Local<'report'>) => Promise<void>) => useAction(sharePdf);
