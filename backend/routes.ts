import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { configReply, type ConfigReply } from '@patrol/core';
import { authenticate } from './auth/tokens';
import { registerBackupRoutes } from './backup/routes';
import type { Deps } from './deps';
import { FEATURES } from './features';
import { savePoints } from './features/shifts/points';
import type { Api } from './http/api';
import { STORAGE_FULL } from './http/errors';
import { describeApi } from './http/openapi';
import { registerActionRoutes } from './records/actions';
import { registerRecordRoutes } from './records/routes';
import { requireSupervisor } from './records/rule';
import { readHead } from './sync/pull';
import { registerSyncRoutes } from './sync/routes';

/** Runs before the body is read, so a stranger's upload costs nothing. */
function guardRoutes(api: Api, deps: Deps): void {
  api.decorateRequest('user');
  api.decorateRequest('tokenHash', '');
  api.addHook('onRequest', async (request, reply) => {
    // Phones pay for every header, so the rest are sent with the web app alone.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const { user, token } = await authenticate(deps, request.headers.authorization);
    deps.presence.noteCall(user.id, token, deps.now());
    if (access === 'supervisor') requireSupervisor(user);
    request.user = user;
    request.tokenHash = token.hash;
  });
}

export async function registerApi(api: Api, deps: Deps, config: ConfigReply): Promise<void> {
  guardRoutes(api, deps);
  await api.register(rateLimit, { global: false });
  await describeApi(api);

  api.get(
    '/health',
    {
      config: { access: 'public', reply: z.object({ status: z.literal('ok') }) },
      schema: { summary: 'Whether the server can reach its database, and has room to write' },
    },
    async (_request, reply) => {
      await readHead(deps.db);
      return (await deps.disk.isFull()) ? reply.code(507).send(STORAGE_FULL) : { status: 'ok' };
    },
  );
  api.get(
    '/config',
    {
      config: { access: 'public', reply: configReply },
      schema: { summary: 'What the app needs to know before sign-in' },
    },
    async () => config,
  );

  registerSyncRoutes(api, deps, savePoints);
  registerRecordRoutes(api, deps);
  registerActionRoutes(api, deps);
  registerBackupRoutes(api, deps);
  FEATURES.routes(api, deps);
}
