import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idField, type User } from '@patrol/core';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Access = 'public' | 'user' | 'supervisor';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Unless it says otherwise, any signed-in user. */
    access?: Access;
    /** The body holds many records, and the route limits each. Any other is limited as one record. */
    batch?: true;
    /** For the OpenAPI document: the body, where a rule and not the route checks its fields. */
    body?: z.ZodType;
    /** For the OpenAPI document. */
    reply?: z.ZodType;
  }
  interface FastifyRequest {
    /** The caller, on every route that is not public. */
    user: User;
    tokenHash: string;
  }
}

export const idParams = z.object({ id: idField });
