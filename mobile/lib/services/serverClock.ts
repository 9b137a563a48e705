import { MINUTE, SECOND, toInstant, type Instant } from '@patrol/core';
import type { DeviceClock } from './ports';
import { saved } from './store/saved';

export const savedClockOffset = saved<number>('clockOffset');

const SLACK_MS = SECOND;
const QUICK_REPLY_MS = 5 * SECOND;

/** The device's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private lastReading = -Infinity;

  constructor(
    readonly device: DeviceClock,
    public offsetMs: number,
  ) {}

  readonly now = (): number => {
    const reading = this.device.now();
    // Time does not run backward: someone set the clock, perhaps with no signal to tell us by how much.
    if (reading < this.lastReading - MINUTE) this.offsetMs += this.lastReading - reading;
    this.lastReading = reading;
    return reading + this.offsetMs;
  };

  /** The time of an event happening now, and the offset that went into it. */
  stamp(): { at: Instant; clockOffsetMs: number } {
    return { at: toInstant(this.now()), clockOffsetMs: this.offsetMs };
  }

  /**
   * Learns from a reply that has just come. The server read its clock at some moment of the exchange,
   * so the offset moves only when the one in use has become impossible; latency never shakes it.
   */
  observe(serverNow: Instant, sentAtByDevice: number): void {
    const lowest = Date.parse(serverNow) - (this.now() - this.offsetMs);
    const highest = Date.parse(serverNow) - sentAtByDevice;
    if (!(highest >= lowest)) return;
    if (this.offsetMs >= lowest - SLACK_MS && this.offsetMs <= highest + SLACK_MS) return;
    const nearest = this.offsetMs < lowest ? lowest : highest;
    const offset = Math.round(highest - lowest < QUICK_REPLY_MS ? (lowest + highest) / 2 : nearest);
    this.offsetMs = Math.abs(offset) < SLACK_MS ? 0 : offset;
  }
}
