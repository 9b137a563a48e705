import { setImmediate as nextTurn } from 'node:timers/promises';
import { toInstant } from '@patrol/core';

/** Phones do no real I/O here, so one turn of the event loop lets them all run until they must wait. */
export const letPhonesRun = () => nextTurn();

/** True time, which moves only when told to. */
export class Time {
  ms = Date.parse('2027-03-01T22:00:00Z');
  private readonly timers = new Set<{ at: number; callback: () => void }>();

  readonly now = () => this.ms;

  /** The time this long from now. */
  at(offsetMs = 0): string {
    return toInstant(this.ms + offsetMs);
  }

  after(ms: number, callback: () => void): () => void {
    const timer = { at: this.ms + ms, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Timers fire late and once, as they do on a phone that has slept. */
  async advance(ms: number) {
    this.ms += ms;
    const due = [...this.timers].filter(({ at }) => at <= this.ms).sort((a, b) => a.at - b.at);
    for (const timer of due) if (this.timers.delete(timer)) timer.callback();
    await letPhonesRun();
  }
}
