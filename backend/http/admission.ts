import type { FastifyRequest } from 'fastify';
import { SECOND } from '@patrol/core';
import { makeWay, Turns } from '../turns';
import type { Api } from './api';

/** On the wire. An alarm and its steps are smaller, and so wait for nothing. */
const SMALL_UPLOAD_BYTES = 2048;
const UPLOADS_PER_USER = 2;
/** A phone that lost its link in mid-upload must not stand in the way of its own next try. */
const UPLOAD_TURN_MS = 5 * SECOND;

/** Once inflated. */
const LARGE_JSON_BYTES = 256 * 1024;
const LARGE_JSON_AT_ONCE = 2;

const isSmall = ({ headers }: FastifyRequest): boolean =>
  !headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) <= SMALL_UPLOAD_BYTES;

/**
 * Keeps few large bodies in memory at a time. A user's further uploads wait unread, and large JSON
 * waits unparsed for the returned function. A turn lasts until the reply is ready.
 */
export function admitBodies(api: Api): (request: FastifyRequest, json: Buffer) => Promise<void> {
  const uploads = new Map<string, Turns>();
  const largeJson = new Turns(LARGE_JSON_AT_ONCE);
  const held = new WeakMap<FastifyRequest, (() => void)[]>();
  const hold = (request: FastifyRequest, end: () => void): unknown =>
    held.set(request, [...(held.get(request) ?? []), end]);

  api.addHook('preParsing', async (request) => {
    if (isSmall(request)) return;
    // Strangers share one line.
    const sender = request.routeOptions.config.access === 'public' ? '' : request.user.id;
    const turns = uploads.get(sender) ?? new Turns(UPLOADS_PER_USER);
    uploads.set(sender, turns);
    const end = await turns.take();
    if (request.raw.destroyed) return end();
    setTimeout(end, UPLOAD_TURN_MS).unref();
    hold(request, end);
  });
  api.addHook('onSend', (request, _reply, payload, done) => {
    held.get(request)?.forEach((end) => end());
    done(null, payload);
  });

  return async (request, json) => {
    if (json.length <= LARGE_JSON_BYTES) return;
    hold(request, await largeJson.take());
    await makeWay();
  };
}
