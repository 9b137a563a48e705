import { SECOND, type SignOutInput } from '@patrol/core';
import { z } from 'zod';
import { Api, type Transport } from '../api/client';
import { ServerRefusal } from '../api/errors';
import { singleFlight } from '../utils/singleFlight';
import type { DeviceClock, TokenVault } from './ports';
import type { Store, Tx } from './store/database';
import { saved } from './store/saved';

interface SignOut {
  server: string;
  /** The name under which the vault holds the token that is to end. */
  slot: string;
  body: SignOutInput;
}

type Ports = Transport & { vault: TokenVault; clock: DeviceClock; newId: () => string };

const savedSignOuts = saved<SignOut[]>('signOuts');
const RETRY_MS = 30 * SECOND;

const readSignOuts = async (tx: Tx): Promise<SignOut[]> => (await savedSignOuts.read(tx)) ?? [];

/** Sign-outs that their server has yet to hear of. They go whoever uses the phone next. */
export class SignOuts {
  private cancelRetry = (): void => {};

  constructor(
    private readonly ports: Ports,
    private readonly device: Store,
  ) {}

  /** Sets the session's token aside, where it serves for nothing but its own end. */
  async add(server: string, body: SignOutInput): Promise<void> {
    const { vault, newId } = this.ports;
    const token = await vault.read();
    if (!token) return;
    const slot = `signed-out-${newId()}`;
    await vault.write(token, slot);
    await this.device.write(async (tx) =>
      savedSignOuts.write(tx, [...(await readSignOuts(tx)), { server, slot, body }]),
    );
  }

  /** Starts to deliver any that an earlier run of the app left. */
  async resume(): Promise<void> {
    if ((await this.device.read(readSignOuts)).length) void this.deliver();
  }

  /** Never rejects: what cannot go now is tried again. */
  readonly deliver = singleFlight(async () => {
    this.cancelRetry();
    const waiting = await this.device.read(readSignOuts).catch(() => []);
    const results = await Promise.allSettled(waiting.map((signOut) => this.send(signOut)));
    if (results.every(({ status }) => status === 'fulfilled')) return;
    this.cancelRetry = this.ports.clock.after(RETRY_MS, () => void this.deliver());
  });

  private async send({ server, slot, body }: SignOut): Promise<void> {
    const token = await this.ports.vault.read(slot);
    if (token) {
      const credentials = { token: async () => token, onRevoked: async () => {} };
      await new Api(this.ports, server, credentials)
        .call({ method: 'POST', path: '/auth/sign-out', body, reply: z.strictObject({}) })
        .catch((error: unknown) => {
          if (!(error instanceof ServerRefusal && error.revokesSignIn)) throw error;
        });
      await this.ports.vault.erase(slot);
    }
    await this.device.write(async (tx) => {
      const rest = (await readSignOuts(tx)).filter((other) => other.slot !== slot);
      await savedSignOuts.write(tx, rest.length ? rest : null);
    });
  }
}
