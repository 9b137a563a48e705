import assert from 'node:assert/strict';
import type { ChangeResult } from '@patrol/core';
import axios, { AxiosError, type AxiosInstance } from 'axios';
import type { Call } from '../../testkit/api/http';
import type { Dice } from '../../testkit/dice';
import type { Answer, Servers } from './servers';
import { letPhonesRun, type Time } from '../../testkit/time';

export const SERVER = 'http://localhost';

interface Packet {
  path: string;
  call: Call;
  /** A pull that the server would hold until it has news. */
  held: boolean;
  answer?: Answer;
  resolve(answer: Answer): void;
  reject(code: string): void;
}

const LOGIN_PAGE = { status: 200, text: '<html><body>Welcome to the hotel Wi-Fi</body></html>' };
const BAD_GATEWAY = { status: 502, text: 'Bad Gateway' };

/** Carries one request or one reply at a time, in any order, and damages some of them. */
export class Network {
  faultRate = 0;
  /** Lets a test plant a bug in what the server says. */
  tamper: (answer: Answer) => Answer = (answer) => answer;
  observe: (path: string, answer: Answer) => void = () => {};
  requests = 0;
  private packets: Packet[] = [];
  private readonly applied = new Map<string, string | undefined>();

  constructor(
    private readonly servers: Servers,
    private readonly time: Time,
    private readonly dice: Dice,
  ) {}

  get busy() {
    return this.packets.some(({ held, answer }) => !held || answer);
  }

  /** A request that its sender has given up on may still reach the server. */
  send(url: string, call: Call, timeoutMs: number, signal?: AbortSignal): Promise<Answer> {
    let cancel = () => {};
    return new Promise<Answer>((resolve, fail) => {
      const reject = (code: string) => fail(new AxiosError(code, code));
      cancel = () => reject('ERR_CANCELED');
      if (signal?.aborted) return reject('ERR_CANCELED');
      signal?.addEventListener('abort', cancel);
      this.time.after(timeoutMs, () => reject('ETIMEDOUT'));
      const address = new URL(url);
      const held = address.searchParams.has('wait');
      address.searchParams.delete('wait');
      this.packets.push({ path: address.pathname + address.search, call, held, resolve, reject });
    }).finally(() => signal?.removeEventListener('abort', cancel));
  }

  client(through: <T>(send: () => Promise<T>) => Promise<T>): AxiosInstance {
    return axios.create({
      adapter: async (config) => {
        const { data, timeout = 0, signal } = config;
        const call = {
          method: config.method!.toUpperCase(),
          headers: { ...config.headers.toJSON(true) } as Record<string, string>,
          body: data instanceof ArrayBuffer ? Buffer.from(data) : data,
        };
        if (!data) delete call.headers['Content-Type'];
        // `axios.getUri` would merge the whole configuration a second time.
        const params = Object.entries<string>(config.params ?? {}).filter(([, value]) => value);
        const url = `${config.url}?${new URLSearchParams(params)}`;
        const { status, text } = await through(() =>
          this.send(url, call, timeout, signal as AbortSignal),
        );
        return { status, data: text, statusText: '', headers: {}, config };
      },
    });
  }

  /** Moves one packet a step further. Held pulls are answered only if `includeHeld`. */
  async step(includeHeld: boolean) {
    const packet = this.dice.pick(this.packets.filter((p) => includeHeld || !p.held || p.answer));
    if (!packet) return;
    const fault = this.dice.chance(this.faultRate);
    if (!packet.answer && (!fault || this.dice.chance(0.2))) return this.serve(packet, fault);

    this.packets = this.packets.filter((other) => other !== packet);
    if (!fault) packet.resolve(packet.answer!);
    else {
      this.dice.weighted<() => void>([
        [4, () => packet.reject('ERR_NETWORK')],
        [2, () => packet.resolve(BAD_GATEWAY)],
        [1, () => packet.resolve(LOGIN_PAGE)],
        [2, () => 'hangs until the sender times out'],
      ])();
    }
    await letPhonesRun();
  }

  /** The server went down: whatever was on its way is lost. */
  async reset() {
    for (const packet of this.packets.splice(0)) packet.reject('ERR_NETWORK');
    await letPhonesRun();
  }

  /** After a restore the server no longer remembers later changes. */
  forgetResults() {
    this.applied.clear();
  }

  private async serve(packet: Packet, faulty: boolean) {
    this.requests++;
    const { path, call } = packet;
    const toss = () => this.dice.chance(0.5);
    const answer = await (faulty
      ? this.servers.answerFaultily(path, call, toss)
      : this.servers.answer(path, call, toss()));
    const failed = answer.status >= 500 || answer.text.includes('"not_stored"');
    assert(faulty || !failed, `${path} drew a fault`);
    this.observe(path, answer);
    packet.answer = this.tamper(answer);
    if (path !== '/sync' || call.method !== 'POST') return;

    for (const result of (JSON.parse(answer.text).results ?? []) as ChangeResult[]) {
      const changeId = result.changeId!;
      if (result.error === 'not_stored') continue;
      if (this.applied.has(changeId)) {
        const first = ['applied', this.applied.get(changeId)];
        assert.deepEqual([result.status, result.updatedAt], first, 'a repeat got another result');
      } else if (result.status === 'applied') this.applied.set(changeId, result.updatedAt);
    }
  }
}
