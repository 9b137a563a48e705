import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorReply } from '@patrol/core';
import type { Api } from './api';

/** Serves `/openapi.json`, made from the routes that are registered afterwards. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Patrol reporting API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { access, body, reply = z.unknown() } = document.route.config ?? {};
      const schema = {
        ...document.schema,
        ...(body && { body }),
        ...(access === 'supervisor' && { description: 'Supervisors only.' }),
        security: access === 'public' ? [] : [{ token: [] }],
        response: { 200: reply, default: errorReply },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document' } },
    async () => api.swagger(),
  );
}
