import { MINUTE } from '@patrol/core';
import { AxiosError } from 'axios';
import Database from 'better-sqlite3';
import type { Notice } from '@/lib/services/device/types';
import { Phone, type PhonePorts, type Session } from '@/lib/services/phone';
import { MONITORS } from '@/lib/services/monitors';
import { runMonitors, type RunningMonitors } from '@/lib/services/monitors/monitor';
import { memoryVault, sqliteConnection, uploadCall } from '../../testkit/phone/nodePhone';
import type { Dice } from '../../testkit/dice';
import { PhoneClock } from './clocks';
import type { Network } from './network';
import { letPhonesRun, type Time } from '../../testkit/time';

export interface Surroundings {
  time: Time;
  dice: Dice;
  network: Network;
  jpeg: Buffer;
}

/** A new one each time: a shared one would keep every killed app in memory. */
const never = () => new Promise<never>(() => {});

/** One phone: storage that lasts, and an app that can be killed at any await. */
export class Device {
  online = true;
  readonly clock: PhoneClock;
  /** Null while the app is dead or starting. */
  phone: Phone | null = null;
  /** True during a sign-in or sign-out. */
  busy = false;
  /** Everyone who has tried to sign in here. */
  readonly users = new Set<string>();
  readonly notices: (Notice & { userId: string | undefined })[] = [];
  readonly db = new Database(':memory:');
  private readonly connection = sqliteConnection(this.db);
  private readonly vault = memoryVault();
  private readonly files = new Set<string>();
  private life: { alive: boolean; awaitsLeft: number } = { alive: false, awaitsLeft: 0 };

  constructor(
    readonly name: string,
    private readonly world: Surroundings,
  ) {
    this.clock = new PhoneClock(world.time);
  }

  get alive() {
    return this.life.alive;
  }

  /** Whoever can work on it now. */
  get session(): Session | null {
    const session = this.phone?.session;
    return !this.busy && session?.signInState === 'signedIn' ? session : null;
  }

  killAfter(awaits: number) {
    this.life.awaitsLeft = awaits;
  }

  kill() {
    this.life.alive = false;
    this.phone = null;
    this.busy = false;
    if (this.db.inTransaction) this.db.exec('ROLLBACK');
  }

  close() {
    this.kill();
    this.db.close();
  }

  async launch() {
    const life = (this.life = { alive: true, awaitsLeft: Infinity });
    const phone = await Phone.open(this.ports(life));
    const show = async (notice: Notice) => {
      if (life.alive) this.notices.push({ ...notice, userId: phone.session?.user.id });
      return 'sounded' as const;
    };
    let watches: RunningMonitors | undefined;
    const serve = ({ session }: { session: Session | null }) => {
      watches?.stop();
      if (session?.signInState !== 'signedIn') return;
      session.sync.start();
      const notifier = { show, schedule: async () => {}, cancel: async () => {} };
      watches = runMonitors(session, notifier, MONITORS);
    };
    phone.state.subscribe(serve);
    serve(phone.state.getState());
    this.phone = phone;
    await letPhonesRun();
  }

  private ports(life: Device['life']): PhonePorts {
    const { time, dice, network, jpeg } = this.world;
    const survives = () => {
      if (life.alive && life.awaitsLeft-- <= 0) this.kill();
      return life.alive;
    };
    /** The app can die before the call takes effect, or before it hears the outcome. */
    const mortal = <T>(call: () => Promise<T>): Promise<T> => {
      if (!survives()) return never();
      const outcome = call();
      const heard = () => (survives() ? outcome : never());
      return outcome.then(heard, heard);
    };
    const mortalPort = <Port extends object>(port: Port): Port =>
      Object.fromEntries(
        Object.entries(port).map(([name, call]) => [
          name,
          (...args: unknown[]) => mortal(() => call(...args)),
        ]),
      ) as Port;
    const ifOnline = <T>(send: () => Promise<T>) =>
      this.online ? send() : Promise.reject(new AxiosError('Offline', 'ERR_NETWORK'));

    return {
      connection: mortalPort(this.connection),
      vault: mortalPort(this.vault),
      http: network.client((send) => mortal(() => ifOnline(send))),
      photos: mortalPort<PhonePorts['photos']>({
        keep: async (id) => void this.files.add(id),
        copy: async (_from, to) => void this.files.add(to),
        remove: async (id) => void this.files.delete(id),
        uri: async (id) => (this.files.has(id) ? id : null),
        upload: async (request) => {
          if (!this.files.has(request.id)) throw new Error('No such file');
          const call = uploadCall(request, jpeg);
          const sending = () => network.send(request.url, call, 10 * MINUTE, request.signal);
          const { status, text } = await ifOnline(sending);
          return { status, body: text };
        },
      }),
      clock: {
        now: this.clock.now,
        uptime: this.clock.uptime,
        after: (ms, callback) => time.after(ms, () => life.alive && callback()),
      },
      newId: () => this.clock.witness(dice.uuid()),
      random: dice.fraction,
    };
  }
}
