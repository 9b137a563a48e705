import { presentReport, toInstant, type ReportDossier } from '@patrol/core';
import { layOutProof, photosOf } from './document';
import { printPhotos, type PhotoSource } from './photos';
import { timeFormatter } from './timeZone';
import type { Typesetter } from './typesetter';

export interface PdfSettings {
  companyName: string | null;
  timeZone: string;
  now: number;
  photos: PhotoSource;
  typesetter: Typesetter;
}

export async function renderReportPdf(
  dossier: ReportDossier,
  { companyName, timeZone, now, photos, typesetter }: PdfSettings,
): Promise<Buffer> {
  // A new thread loads while the photos are scaled.
  typesetter.start();
  const formatTime = timeFormatter(timeZone);
  const presentation = presentReport(dossier, formatTime, now);
  const stored = photosOf(presentation).flatMap(({ id, awaited }) => (awaited ? [] : id));
  const proof = { ...presentation, companyName, timeZone, printedAt: formatTime(toInstant(now)) };
  return typesetter.typeset(layOutProof(proof, await printPhotos(stored, photos)));
}
