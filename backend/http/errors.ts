import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, REFUSAL_STATUS, type ErrorReply } from '@patrol/core';
import { isDiskFull } from '../db/diskFull';

const describeBytes = (bytes: number): string =>
  bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 1024} kB`;

export const STORAGE_FULL: ErrorReply = {
  error: 'storage_full',
  message: "The server's disk is full. Tell its operator.",
};

function explain(error: FastifyError, request: FastifyRequest): [number, ErrorReply] {
  if (error instanceof Refusal) {
    return [REFUSAL_STATUS[error.code], { error: error.code, message: error.message }];
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    const limit = describeBytes(request.routeOptions.bodyLimit);
    return [413, { error: 'too_large', message: `Send at most ${limit} of JSON a request.` }];
  }
  if (statusCode >= 400 && statusCode < 500) return [statusCode, { error: 'invalid', message }];
  return isDiskFull(error)
    ? [507, STORAGE_FULL]
    : [500, { error: 'server_error', message: 'The server could not do this. Try again.' }];
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [status, body] = explain(error, request);
  if (status >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ failure: loggable(error), route }, 'A request failed');
  }
  reply.code(status).type('application/json; charset=utf-8').send(body);
}

/** A database error can carry the row that it failed on, so only these parts are logged. */
export function loggable(error: unknown): object {
  if (error instanceof Refusal && error.cause) return loggable(error.cause);
  if (!(error instanceof Error)) return { message: String(error) };
  return { code: 'code' in error ? error.code : undefined, stack: error.stack };
}
