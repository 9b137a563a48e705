import { z } from 'zod';
import { changeIdField, idField, recordReply, Refusal, tagHash } from '@patrol/core';
import type { Deps } from '../../deps';
import { idParams, type Api } from '../../http/api';
import { transact } from '../../records/transact';
import type { Writer } from '../../records/writer';
import { Receipts } from '../../sync/receipts';
import { readCompany } from '../company';
import { Typesetter } from '../pdf/typesetter';
import { activeRoute } from '../sites';
import { codesOf, retag } from './codes';
import { layOutSheet, type TagSheet } from './sheet';

const PDF = 'application/pdf';

const tagBody = z.object({ changeId: changeIdField.optional(), remove: z.boolean().optional() });

async function readSheet(writer: Writer, propertyId: string, only?: string): Promise<TagSheet> {
  const property = await writer.found('property', propertyId);
  const tags = (await activeRoute(writer, propertyId))
    .filter(({ id }) => !only || id === only)
    .flatMap((checkpoint) =>
      codesOf(writer, checkpoint)
        .filter((code) => tagHash(code) === checkpoint.tag?.hash)
        .map((code) => ({ label: checkpoint.label, code })),
    );
  if (!tags.length) throw new Refusal('invalid', 'Give a checkpoint a tag first.');
  return { companyName: (await readCompany(writer)).name, propertyName: property.name, tags };
}

export function registerTagRoutes(api: Api, deps: Deps): void {
  const typesetter = new Typesetter();
  api.addHook('onClose', () => typesetter.close());

  api.post(
    '/checkpoints/:id/tag',
    {
      config: { access: 'supervisor', reply: recordReply },
      schema: {
        summary: 'Give a checkpoint a new tag, or remove its tag. Either ends the one it had',
        params: idParams,
        body: tagBody,
      },
    },
    ({ user, params: { id }, body: { changeId, remove } }) =>
      transact(deps, async (writer) => {
        const current = await writer.found('checkpoint', id);
        const change = { changeId: changeId ?? id, kind: 'checkpoint', id } as const;
        const receipts = await Receipts.load(writer.db, user, changeId ? [changeId] : []);
        if (receipts.find(change)) return current;
        const next = retag(writer, user, current, !remove);
        receipts.add(change, next.updatedAt);
        if (changeId) await receipts.save();
        return next;
      }),
  );

  api.get(
    '/properties/:id/tags',
    {
      compress: false,
      config: { access: 'supervisor' },
      schema: {
        summary: "A property's tags as a sheet of labelled QR codes",
        produces: [PDF],
        params: idParams,
        querystring: z.object({ checkpointId: idField.optional() }),
      },
    },
    async ({ params, query }, reply) => {
      // Only a transaction has the key to the seals.
      const sheet = await transact(deps, (it) => readSheet(it, params.id, query.checkpointId));
      const pdf = await typesetter.typeset(layOutSheet(sheet));
      reply
        .type(PDF)
        .header('cache-control', 'no-store')
        .header('content-disposition', 'attachment; filename="tags.pdf"');
      return pdf;
    },
  );
}
