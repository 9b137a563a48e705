import { errorReply } from '@patrol/core';
import type { z } from 'zod';

/** Our server understood the request and said no. */
export class ServerRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ServerRefusal';
  }

  get revokesSignIn(): boolean {
    return this.status === 401 || this.code === 'account_disabled';
  }
}

const FOREIGN = 'Something other than the server answered. Is this Wi-Fi asking for a login?';

/** What a proxy or a firewall answers to a request whose content it dislikes. */
const TURNED_AWAY = [400, 403, 406, 415, 422];

const LINK_MESSAGES = {
  unreachable: 'No connection to the server.',
  timeout: 'The server took too long to answer.',
  too_large: 'The upload was too large for the server.',
  server_fault: 'The server has a fault.',
  storage_full: "The server's disk is full. Tell its operator.",
  foreign_reply: FOREIGN,
  turned_away: FOREIGN,
};

/** No verdict came back. The request may or may not have taken effect. */
export class LinkFailure extends Error {
  constructor(readonly reason: keyof typeof LINK_MESSAGES) {
    super(LINK_MESSAGES[reason]);
    this.name = 'LinkFailure';
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Trusts a reply only if it has our server's shape: a Wi-Fi login page also answers 200. */
export function readReply<Reply>(status: number, text: string, schema: z.ZodType<Reply>): Reply {
  const body = parseJson(text);
  // A batch with a conflict in it is answered 409, with its results.
  const reply = status === 200 || status === 409 ? schema.safeParse(body) : null;
  if (reply?.success) return reply.data;
  const refusal = errorReply.safeParse(body);
  if (status === 507) throw new LinkFailure('storage_full');
  if (status >= 500 && refusal.data?.error !== 'not_stored') throw new LinkFailure('server_fault');
  if (status >= 400 && refusal.success) {
    throw new ServerRefusal(status, refusal.data.error, refusal.data.message);
  }
  if (TURNED_AWAY.includes(status)) throw new LinkFailure('turned_away');
  throw new LinkFailure(status === 413 ? 'too_large' : 'foreign_reply');
}
