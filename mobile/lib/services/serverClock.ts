import {
  CLOCK_TOLERANCE_MS,
  dateFixes,
  SECOND,
  toInstant,
  type DatedFix,
  type Instant,
} from '@patrol/core';
import type { DeviceClock, DeviceFix } from './ports';
import type { Store } from './store/database';
import { saved } from './store/saved';

export interface ClockState {
  offsetMs: number;
  /** The server's time in its last reply. */
  heardAt?: Instant;
  /** How far the device's clock has been seen to go back since a reply last told the time. */
  setBackMs: number;
  /** A reading of the device's clock, and the device's uptime at that moment. */
  seen?: { reading: number; uptime: number };
}

/** The time of an event, and what the server needs to judge it. */
export interface Stamp {
  at: Instant;
  clockOffsetMs: number;
  heardAt?: Instant;
  setBackMs?: number;
}

export const savedClock = saved<ClockState>('clock');
/** All that release 0.1.0 kept. */
const savedOffset = saved<number>('clockOffset');

const SLACK_MS = SECOND;
const QUICK_REPLY_MS = 5 * SECOND;
/** Saving at every write would flush the disk for each batch of fixes, also one that adds no point. */
const SAVE_EVERY_MS = 30 * SECOND;

/** The device's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private stored: ClockState | null = null;

  private constructor(
    readonly device: DeviceClock,
    private state: ClockState,
  ) {}

  static async open(device: DeviceClock, store: Store): Promise<ServerClock> {
    const state = await store.read(
      async (tx) =>
        (await savedClock.read(tx)) ?? {
          offsetMs: (await savedOffset.read(tx)) ?? 0,
          setBackMs: 0,
        },
    );
    return new ServerClock(device, state);
  }

  get offsetMs(): number {
    this.read();
    return this.state.offsetMs;
  }

  readonly now = (): number => this.read() + this.state.offsetMs;

  /** The time of an event happening now. */
  stamp(): Stamp {
    const at = toInstant(this.now());
    const { offsetMs, heardAt, setBackMs } = this.state;
    const inDoubt = setBackMs > CLOCK_TOLERANCE_MS;
    return {
      at,
      clockOffsetMs: offsetMs,
      ...(heardAt && { heardAt }),
      ...(inDoubt && { setBackMs }),
    };
  }

  /** Fixes that have just arrived, on the device's clock. */
  dateFixes(fixes: DeviceFix[]): DatedFix<DeviceFix>[] {
    return dateFixes(fixes, this.read(), this.state.offsetMs);
  }

  /** A fix is dated once, on arrival, or one from next year would be fresh for ever. */
  dateFix(fix: DeviceFix): DeviceFix {
    return fix.redatedMs === undefined ? (this.dateFixes([fix])[0] ?? fix) : fix;
  }

  /**
   * Learns from a reply that has just come. The server read its clock at some moment of the exchange,
   * so the offset moves only when the one in use has become impossible; latency never shakes it.
   */
  observe(serverNow: Instant, sentAtByDevice: number): void {
    const lowest = Date.parse(serverNow) - this.read();
    if (Number.isNaN(lowest)) return;
    // A clock that was set back during the exchange leaves no upper bound.
    const latest = Date.parse(serverNow) - sentAtByDevice;
    const highest = latest >= lowest ? latest : Infinity;
    let { offsetMs } = this.state;
    if (offsetMs < lowest - SLACK_MS || offsetMs > highest + SLACK_MS) {
      const nearest = offsetMs < lowest ? lowest : highest;
      offsetMs = Math.round(highest - lowest < QUICK_REPLY_MS ? (lowest + highest) / 2 : nearest);
      if (Math.abs(offsetMs) < SLACK_MS) offsetMs = 0;
    }
    const setBackMs = highest - lowest > CLOCK_TOLERANCE_MS ? this.state.setBackMs : 0;
    this.state = { ...this.state, offsetMs, setBackMs, heardAt: serverNow };
  }

  /** The same store, whose writes also keep this clock's state for the app's next start. */
  keptIn(store: Store): Store {
    return {
      ...store,
      write: async (work) => {
        const [result, stored] = await store.write(async (tx) => {
          const state = this.unsaved();
          if (state) await savedClock.write(tx, state);
          return [await work(tx), state] as const;
        });
        this.stored = stored ?? this.stored;
        return result;
      },
    };
  }

  private unsaved(): ClockState | null {
    const reading = this.read();
    const uptime = this.device.uptime?.() ?? 0;
    const { state, stored } = this;
    const current =
      stored?.seen &&
      stored.offsetMs === state.offsetMs &&
      stored.setBackMs === state.setBackMs &&
      reading - stored.seen.reading < SAVE_EVERY_MS;
    return current ? null : { ...state, seen: { reading, uptime } };
  }

  /**
   * Reads the device's clock. The rise in uptime is the least time that can have passed, so a clock
   * that shows less was set back, and the offset makes up for it. Uptime stops in sleep and starts
   * again at a reboot: the true time may be later still.
   */
  private read(): number {
    const [reading, uptime] = [this.device.now(), this.device.uptime?.() ?? 0];
    const { seen = { reading, uptime }, offsetMs, setBackMs } = this.state;
    const lost = Math.round(seen.reading + Math.max(0, uptime - seen.uptime) - reading);
    if (lost > CLOCK_TOLERANCE_MS && offsetMs + lost <= CLOCK_TOLERANCE_MS) {
      // A clock that was known to be fast, and still reads no earlier than it can be, was put right.
      this.state = { ...this.state, offsetMs: Math.max(0, offsetMs + lost) };
    } else if (lost > SLACK_MS) {
      this.state = { ...this.state, offsetMs: offsetMs + lost, setBackMs: setBackMs + lost };
    }
    // What is too small to tell from jitter is left to add up.
    if (lost <= 0 || lost > SLACK_MS || uptime < seen.uptime) this.state.seen = { reading, uptime };
    return reading;
  }
}
