import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  HOUR,
  LIMITS,
  parseDecimal,
  parseOrRefuse,
  photoInput,
  recordReply,
  Refusal,
} from '@patrol/core';
import type { Deps } from '../../deps';
import type { Feature } from '../../feature';
import { idParams, type Api } from '../../http/api';
import { Reader } from '../../records/reader';
import { requireOwnerOrSupervisor } from '../../records/rule';
import { imageTypeOf } from './image';
import { restorePhoto } from './returned';
import { storePhoto } from './rules';

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: 1000 };
const FORM_OVERHEAD_BYTES = 64 * 1024;

/** A backup that is under way may still need the file of a photo that was just removed. */
const FILE_GRACE_MS = HOUR;

/** What a form holds for a field that has no value. */
const BLANKS = ['', 'null'];

/** Programs write a longitude near Greenwich as 5e-05. */
const readNumber = (text: string): number => (/e/i.test(text) ? Number(text) : parseDecimal(text));

const tooLarge = (): Refusal =>
  new Refusal('too_large', `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);

async function readForm(
  request: FastifyRequest,
): Promise<{ fields: Record<string, unknown>; bytes: Buffer }> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) {
    throw tooLarge();
  }
  const fields: Record<string, unknown> = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else if (BLANKS.includes(String(part.value))) continue;
      else if (part.fieldname === 'returned') fields.returned = JSON.parse(String(part.value));
      else if (['lat', 'lng'].includes(part.fieldname)) {
        fields[part.fieldname] = readNumber(String(part.value));
      } else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    // Nothing here touches the disk, so any failure lies in what was sent.
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw new Refusal('invalid', 'Send a whole multipart form: the fields, then one file.');
  }
  if (!bytes) throw new Refusal('invalid', 'Attach the photo as the part named file.');
  return { fields, bytes };
}

function routes(api: Api, deps: Deps): void {
  api.register(multipart, { limits: FORM_LIMITS });

  api.post(
    '/photos',
    {
      config: {
        body: z.object({ ...photoInput.shape, returned: z.string().optional(), file: z.file() }),
        reply: recordReply,
      },
      decompress: false,
      schema: { summary: 'Upload a photo', consumes: ['multipart/form-data'] },
    },
    async (request) => {
      const { fields, bytes } = await readForm(request);
      if (fields.returned) return restorePhoto(deps, request.user, fields.returned, bytes);
      return storePhoto(deps, request.user, parseOrRefuse(photoInput, fields), bytes);
    },
  );

  api.get(
    '/photos/:id',
    { schema: { summary: "A photo's file, as it was uploaded", params: idParams } },
    async ({ user, params }, reply) => {
      const photo = await new Reader(deps.db).found('photo', params.id);
      requireOwnerOrSupervisor(user, 'photo', photo.userId);
      const bytes = await deps.photos.read(photo.id);
      return reply.type(imageTypeOf(bytes) ?? 'application/octet-stream').send(bytes);
    },
  );
}

export const photos = {
  kinds: {
    photo: {
      change: () => Promise.reject(new Refusal('forbidden', 'Upload photos through POST /photos.')),
      // Its record is taken back only with its file.
      returned: { accepts: () => false },
      dueAt: ({ record, stamp }) => (record ? null : stamp + FILE_GRACE_MS),
      whenDue: (_writer, id, files) => files.remove(id),
    },
  },
  routes,
} satisfies Feature;
