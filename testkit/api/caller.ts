/* eslint-disable @typescript-eslint/no-explicit-any -- replies are checked by the tests' assertions */
import { randomUUID } from 'node:crypto';
import type { ChangeResult, Kind, User } from '@patrol/core';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of anything else. */
  body: any;
}

export interface TestChange {
  changeId: string;
  kind: Kind;
  id: string;
  baseUpdatedAt?: string | null;
  record: object | null;
}

/** Leave the base out for a change that applies to any version; null creates. */
export const change = (
  kind: Kind,
  id: string,
  record: object | null,
  baseUpdatedAt?: string | null,
): TestChange => ({ changeId: randomUUID(), kind, id, baseUpdatedAt, record });

export const creation = (kind: Kind, record: object, id: string = randomUUID()): TestChange =>
  change(kind, id, record, null);

/** Calls a server over HTTP, as one user or as nobody. */
export class Caller {
  private cursor: string | undefined;
  private readonly held = new Map<string, any>();

  constructor(
    readonly url: string,
    readonly token: string | null = null,
  ) {}

  async send(method: string, path: string, init: RequestInit = {}): Promise<Reply> {
    const headers = {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...init.headers,
    };
    const response = await fetch(this.url + path, { ...init, method, headers });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  call(method: string, path: string, body?: unknown): Promise<Reply> {
    const json = { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    return this.send(method, path, body === undefined ? {} : json);
  }

  /** The body of a call that must succeed. */
  async ok(method: string, path: string, body?: unknown): Promise<any> {
    const reply = await this.call(method, path, body);
    if (reply.status === 200) return reply.body;
    throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
  }

  async push(...changes: unknown[]): Promise<(ChangeResult & { record: any })[]> {
    const { body } = await this.call('POST', '/sync', { changes });
    if (!body.results) throw new Error(`POST /sync gave ${JSON.stringify(body)}`);
    return body.results;
  }

  /** "applied", or the code of the refusal. */
  async outcome(one: TestChange): Promise<string | undefined> {
    const [result] = await this.push(one);
    return result?.error ?? result?.status;
  }

  /** The record after a change that must be applied. */
  async apply(one: TestChange): Promise<any> {
    const [result] = await this.push(one);
    if (result?.status === 'applied') return result.record;
    throw new Error(`The ${one.kind} was not applied: ${result?.error}, ${result?.message}`);
  }

  upload(fields: Record<string, string>, bytes: Uint8Array): Promise<Reply> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
    return this.send('POST', '/photos', { body: form });
  }

  /** Pulls as a phone does, from where it last stopped, and gives what came. */
  async pull(): Promise<{ kind: Kind; id: string; record: any }[]> {
    const page = await this.ok('GET', this.cursor ? `/sync?since=${this.cursor}` : '/sync');
    this.cursor = page.cursor;
    for (const { kind, id, record } of page.changes) {
      if (record) this.held.set(`${kind} ${id}`, record);
      else this.held.delete(`${kind} ${id}`);
    }
    return page.more ? [...page.changes, ...(await this.pull())] : page.changes;
  }

  /** The records of a kind that this caller holds after a pull. */
  async all(kind: Kind): Promise<any[]> {
    await this.pull();
    return [...this.held].flatMap(([key, record]) => (key.startsWith(`${kind} `) ? [record] : []));
  }

  async sees(kind: Kind, id: string): Promise<any> {
    return (await this.all(kind)).find((record) => record.id === id);
  }
}

export class Member extends Caller {
  readonly id: string;

  constructor(
    url: string,
    token: string,
    readonly user: User,
    readonly password: string,
  ) {
    super(url, token);
    this.id = user.id;
  }
}

export async function signIn(url: string, email: string, password: string): Promise<Member> {
  const { token, user } = await new Caller(url).ok('POST', '/auth/sign-in', { email, password });
  return new Member(url, token, user, password);
}
