import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { describeSpan, MINUTE, Refusal, SECOND } from '@patrol/core';
import type { Api } from '../http/api';

/** Runs a password check, or refuses it if there have been too many wrong ones at this target. */
export type Throttle = (
  request: FastifyRequest,
  target: string,
  check: () => Promise<boolean>,
) => Promise<boolean>;

function obey(verdict: Awaited<ReturnType<ReturnType<Api['createRateLimit']>>>): void {
  if (verdict.isAllowed || !verdict.isExceeded) return;
  const wait = describeSpan(verdict.ttlInSeconds * SECOND);
  throw new Refusal('too_many_attempts', `Too many wrong passwords. Try again in ${wait}.`);
}

/** Counts by the caller's address, never by account alone, so a stranger locks out only themselves. */
export function passwordThrottle(api: Api): Throttle {
  const targets = new WeakMap<FastifyRequest, string>();
  const perAccount = api.createRateLimit({
    max: 10,
    timeWindow: 5 * MINUTE,
    keyGenerator: (request) => `${normalizeIP(request.ip)} ${targets.get(request)}`,
  });
  const perAddress = api.createRateLimit({ max: 100, timeWindow: MINUTE });

  return async (request, target, check) => {
    targets.set(request, target);
    obey(await perAddress(request, { increment: false }));
    // A try counts before it is checked, so that guesses sent at once are limited too.
    obey(await perAccount(request));
    const right = await check();
    await (right ? perAccount(request, { refund: true }) : perAddress(request));
    return right;
  };
}
