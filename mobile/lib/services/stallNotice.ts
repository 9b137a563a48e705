import { MINUTE, SECOND } from '@patrol/core';
import { singleFlight } from '../utils/singleFlight';
import { tracksWhileLocked } from './device/location';
import { cancelNotice, scheduleNotice } from './device/notifications';
import type { DeviceClock } from './ports';

const ID = 'tracking-stopped';
/** Long enough for a lift or a cellar, and well before the supervisor is told. */
const RINGS_AFTER_MS = 5 * MINUTE;
/** Fixes come every few seconds, and moving the notice is a write to disk. */
const MOVES_BY_MS = 20 * SECOND;

/**
 * A dead app cannot say that it is dead. So the system holds a notice a few minutes ahead for as long
 * as a shift is tracked, and only a fix pushes it back.
 */
export class StallNotice {
  private shiftId: string | null = null;
  private movedAt = -Infinity;

  constructor(private readonly clock: DeviceClock) {}

  /** Null takes the notice away. */
  follow(shiftId: string | null): Promise<void> {
    this.shiftId = shiftId;
    return this.apply();
  }

  async pushBack(): Promise<void> {
    const due = Math.abs(this.clock.now() - this.movedAt) >= MOVES_BY_MS;
    if (due && this.shiftId) await this.apply();
  }

  /** One at a time, so that a fix which crosses the end of the shift cannot put the notice back. */
  private readonly apply = singleFlight(async () => {
    if (!tracksWhileLocked) return;
    const { shiftId } = this;
    const now = this.clock.now();
    const mayHaveRung = Math.abs(now - this.movedAt) >= RINGS_AFTER_MS;
    this.movedAt = now;
    if (!shiftId || mayHaveRung) await cancelNotice(ID);
    if (!shiftId) return;
    await scheduleNotice({
      id: ID,
      at: now + RINGS_AFTER_MS,
      title: 'Tracking has stopped',
      body: 'No position for 5 minutes, so alarms may not reach you. Open Patrol to start it again.',
      urgent: false,
      target: { kind: 'home', id: shiftId },
    });
  });
}
