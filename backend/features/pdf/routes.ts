import { z } from 'zod';
import { presentReport, toInstant, type Report } from '@patrol/core';
import type { Deps } from '../../deps';
import { idParams, type Api } from '../../http/api';
import { loggable } from '../../http/errors';
import { Reader } from '../../records/reader';
import { Turns } from '../../turns';
import { readCompany, zoneAt } from '../company';
import { loadDossier } from '../reports/dossier';
import { layOutProof, photosOf } from './document';
import { printPhotos } from './photos';
import { timeFormatter, timeZoneField } from './timeZone';
import { Typesetter } from './typesetter';

const PDF = 'application/pdf';

/** Holds nothing that a user typed, so it is safe in a header. */
const fileName = ({ id, number }: Report): string =>
  `report-${number ?? `draft-${id.slice(0, 8)}`}.pdf`;

export function registerPdfRoutes(api: Api, deps: Deps): void {
  const typesetter = new Typesetter();
  // A document holds all of its photos in memory.
  const printing = new Turns(2);
  api.addHook('onClose', () => typesetter.close());

  api.get(
    '/reports/:id/pdf',
    {
      compress: false,
      schema: {
        summary: 'A report as a PDF for its client',
        produces: [PDF],
        params: idParams,
        querystring: z.object({ timeZone: timeZoneField.optional() }),
      },
    },
    ({ user, params, query, log }, reply) =>
      printing.run(async () => {
        const dossier = await loadDossier(deps.db, user, params.id);
        const reader = new Reader(deps.db);
        const { name: companyName } = await readCompany(reader);
        const timeZone =
          query.timeZone ??
          dossier.report.timeZone ??
          (await zoneAt(reader, dossier.report.propertyId));
        const formatTime = timeFormatter(timeZone);
        const now = deps.now();
        const presentation = presentReport(dossier, formatTime, now);
        const stored = photosOf(presentation).flatMap(({ id, awaited }) => (awaited ? [] : id));
        const photos = await printPhotos(stored, {
          read: (id) => deps.photos.read(id),
          onUnreadable: (id, error) =>
            log.error({ failure: loggable(error), photo: id }, 'A stored photo is unreadable'),
        });
        const printedAt = formatTime(toInstant(now));
        const proof = { ...presentation, companyName, timeZone, printedAt };
        const pdf = await typesetter.typeset(layOutProof(proof, photos));
        reply
          .type(PDF)
          .header('content-disposition', `attachment; filename="${fileName(dossier.report)}"`);
        return pdf;
      }),
  );
}
