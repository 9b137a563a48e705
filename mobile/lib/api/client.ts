import { SECOND } from '@patrol/core';
import { isAxiosError, type AxiosInstance } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import type { z } from 'zod';
import { LinkFailure, readReply, ServerRefusal } from './errors';

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PATCH';
  path: string;
  reply: z.ZodType<Reply>;
  params?: Record<string, string | number | undefined>;
  /** An object, or JSON text. */
  body?: object | string;
  /** How long the server may hold the request, on top of the usual timeout. */
  holdMs?: number;
  signal?: AbortSignal;
}

export interface Transport {
  http: AxiosInstance;
  /** The system itself gzips a text body that is marked `Content-Encoding: gzip`. */
  gzipsText?: boolean;
}

export interface Credentials {
  token(): Promise<string>;
  /** The server no longer accepts the token. */
  onRevoked(refusal: ServerRefusal): Promise<void>;
}

const TIMEOUT_MS = 15 * SECOND;
/** An upload gets the time that it would need at 32 kbit/s. */
const SLOWEST_BYTES_PER_MS = 4;
const WORTH_COMPRESSING = 600;
/** What gzip leaves of a batch, at most. */
const GZIPPED_SHARE = 1 / 4;

interface Body {
  data: string | ArrayBuffer;
  gzip: boolean;
  /** Bytes on the wire, roughly. */
  size: number;
}

function encode(body: object | string, { gzipsText }: Transport): Body {
  const json = typeof body === 'string' ? body : JSON.stringify(body);
  if (json.length < WORTH_COMPRESSING) return { data: json, gzip: false, size: json.length };
  if (gzipsText) return { data: json, gzip: true, size: json.length * GZIPPED_SHARE };
  // axios sends a view's whole buffer, so the bytes get one of their own.
  const data = gzipSync(strToU8(json), { level: 3 }).slice().buffer;
  return { data, gzip: true, size: data.byteLength };
}

export class Api {
  constructor(
    private readonly transport: Transport,
    readonly server: string,
    private readonly credentials?: Credentials,
  ) {}

  /** Gives the validated reply, or throws `ServerRefusal` or `LinkFailure`. */
  async call<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const token = await this.credentials?.token();
    const body = request.body === undefined ? null : encode(request.body, this.transport);
    const timeout =
      TIMEOUT_MS + (request.holdMs ?? 0) + Math.round((body?.size ?? 0) / SLOWEST_BYTES_PER_MS);
    const sentAt = performance.now();
    const response = await this.transport.http
      .request<string>({
        method: request.method,
        url: this.server + request.path,
        params: request.params,
        data: body?.data,
        headers: {
          Accept: 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && { 'Content-Type': 'application/json' }),
          ...(body?.gzip && { 'Content-Encoding': 'gzip' }),
        },
        // The timeout is native, so it also fires while Android holds JavaScript's timers.
        timeout,
        signal: request.signal,
        responseType: 'text',
        transformRequest: [],
        transitional: { clarifyTimeoutError: true },
        validateStatus: null,
      })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        // Android reports a call that ran out of time as a network error.
        const late = error.code === 'ETIMEDOUT' || performance.now() - sentAt > timeout * 0.9;
        throw new LinkFailure(late ? 'timeout' : 'unreachable');
      });
    return this.accept(response.status, response.data, request.reply);
  }

  /** For transfers that a device library makes itself: photos and PDFs. */
  async authorize(path: string): Promise<{ url: string; token: string }> {
    return { url: this.server + path, token: (await this.credentials?.token()) ?? '' };
  }

  async accept<Reply>(status: number, text: string, schema: z.ZodType<Reply>): Promise<Reply> {
    try {
      return readReply(status, text, schema);
    } catch (error) {
      if (error instanceof ServerRefusal && error.revokesSignIn)
        await this.credentials?.onRevoked(error);
      throw error;
    }
  }
}
