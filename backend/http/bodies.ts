import { isUtf8 } from 'node:buffer';
import compress from '@fastify/compress';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { parseOrRefuse, Refusal } from '@patrol/core';
import { refuseOversized } from '../records/size';
import { admitBodies } from './admission';
import type { Api } from './api';
import { refuseCostlyJson } from './jsonShape';

/** JSON in and out, gzip both ways. Fastify applies its body limit to the inflated bytes as they come. */
export async function handleBodies(api: Api): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip', 'identity'],
    // A reply that fits in one packet arrives no sooner for being smaller.
    threshold: 1400,
    zlibOptions: { level: 3 },
  });

  // The rest of an oversized body is thrown away uninflated. Hanging up instead would often
  // reset the connection before the sender had read why.
  api.addHook('onError', async (request, reply, error) => {
    if (error.statusCode !== 413) return;
    request.raw.unpipe().resume();
    reply.removeHeader('connection');
  });

  const admit = admitBodies(api);
  const parseJson = api.getDefaultJsonParser('error', 'error');
  async function readJson(request: FastifyRequest, body: Buffer): Promise<unknown> {
    if (!body.length) return {};
    await admit(request, body);
    // Decoding it anyway would store a name or a narrative with letters missing.
    if (!isUtf8(body)) throw new Refusal('invalid', 'Send the JSON as UTF-8.');
    await refuseCostlyJson(body);
    const value = await new Promise((resolve, reject) =>
      parseJson(request, body.toString(), (error, parsed) =>
        error ? reject(new Refusal('invalid', 'The body is not valid JSON.')) : resolve(parsed),
      ),
    );
    if (!request.routeOptions.config.batch) refuseOversized(value);
    return value;
  }
  // Clients label an empty body with all sorts of types.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, readJson);

  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    try {
      return { value: parseOrRefuse(schema, input ?? {}) };
    } catch (error) {
      if (error instanceof Refusal) return { error };
      throw error;
    }
  });
}
