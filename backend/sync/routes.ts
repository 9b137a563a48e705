import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  changeInput,
  LIMITS,
  pointInput,
  pullReply,
  pushInput,
  pushReply,
  SECOND,
  toInstant,
} from '@patrol/core';
import { authenticate } from '../auth/tokens';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { loggable } from '../http/errors';
import { JSON_TYPE } from '../http/jsonList';
import { pageJson, pull, readHead, type Page } from './pull';
import { pusher } from './push';
import type { SavePoints } from './pushPoints';

const pullQuery = z.object({
  since: pushInput.shape.since.or(z.literal('')),
  wait: z.coerce.number('Give the seconds to wait.').min(0).default(0),
});

const pushBody = z.object({
  changes: z.array(changeInput).max(LIMITS.changesPerRequest).optional(),
  points: z.array(pointInput).max(LIMITS.pointsPerRequest).optional(),
  since: pushInput.shape.since,
});

/** Holds a pull until there is something new for its user, or the time is up. */
function pullWhenNew(
  deps: Deps,
  request: FastifyRequest,
  reply: FastifyReply,
  since: number,
  seconds: number,
): Promise<Page> {
  return deps.wakeups.holding(request.user, async (held) => {
    const timer = setTimeout(() => held.end(), Math.min(seconds, LIMITS.waitSeconds) * SECOND);
    reply.raw.once('close', () => held.end());
    try {
      let page = await pull(deps, request.user, since);
      while (!page.entries.length && !page.more && !held.ended) {
        await held.next();
        // An empty page tells nothing to a user who has lost access meanwhile.
        if (held.ended) break;
        const { user } = await authenticate(deps, request.headers.authorization);
        page = await pull(deps, user, page.cursor);
      }
      return page;
    } finally {
      clearTimeout(timer);
    }
  });
}

export function registerSyncRoutes(api: Api, deps: Deps, savePoints: SavePoints): void {
  const push = pusher(deps, savePoints, (fault) =>
    api.log.error({ failure: loggable(fault) }, 'A change or point could not be stored'),
  );

  api.get(
    '/sync',
    {
      config: { reply: pullReply },
      schema: { summary: 'What is new to the caller since a cursor', querystring: pullQuery },
    },
    async (request, reply) => {
      const { since, wait } = request.query;
      const page =
        since && wait
          ? await pullWhenNew(deps, request, reply, Date.parse(since), wait)
          : await pull(deps, request.user, since ? Date.parse(since) : null);
      reply.type(JSON_TYPE);
      return pageJson(page, { now: toInstant(deps.now()) });
    },
  );

  api.post(
    '/sync',
    {
      config: { batch: true, body: pushBody, reply: pushReply },
      schema: { summary: 'Send changes and points, and with `since` pull too', body: pushInput },
    },
    async ({ user, body }, reply) => {
      const pushed = await push(user, body);
      const page = body.since ? await pull(deps, user, Date.parse(body.since)) : null;
      const { epoch } = page ?? (await readHead(deps.db));
      const fields = { ...pushed, epoch, now: toInstant(deps.now()) };
      reply.code(pushed.results.some(({ status }) => status === 'conflict') ? 409 : 200);
      reply.type(JSON_TYPE);
      return page ? pageJson(page, fields) : JSON.stringify(fields);
    },
  );
}
