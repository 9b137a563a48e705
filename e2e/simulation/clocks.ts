import assert from 'node:assert/strict';
import { CLOCK_TOLERANCE_MS, HOUR, SECOND, type Flag, type Instant } from '@patrol/core';
import type { Dice } from '../../testkit/dice';
import type { Time } from '../../testkit/time';
import type { Device } from './device';
import type { Truth } from './truth';

/** What the rules let pass, and as much again for what a slow reply hides. */
const MARGIN_MS = 2 * CLOCK_TOLERANCE_MS;

/** One phone's clock, and when each of its events was really made. */
export class PhoneClock {
  /** By the id that the phone gave the event. */
  readonly made = new Map<string, { trueMs: number; honest: boolean }>();
  private error = 0;
  private honest = true;
  private bootedAt: number;

  constructor(private readonly time: Time) {
    this.bootedAt = time.ms - HOUR;
  }

  readonly now = () => this.time.ms + this.error;
  readonly uptime = () => this.time.ms - this.bootedAt;

  get errorMs() {
    return this.error;
  }

  set errorMs(ms: number) {
    this.error = ms;
    if (ms) this.honest = false;
  }

  reboot() {
    this.bootedAt = this.time.ms;
  }

  witness(id: string) {
    this.made.set(id, { trueMs: this.time.ms, honest: this.honest });
    return id;
  }
}

/** With no signal, its user restarts the app or the phone, and most set the clock back meanwhile. */
export async function restartOnAnotherClock(device: Device, dice: Dice): Promise<string> {
  const [steps, ms, reboots] = dice.pick([
    [1, 4 * HOUR, false],
    [1, 4 * HOUR, true],
    [6, 55 * SECOND, false],
    [1, 0, true],
  ] as const)!;
  device.online = false;
  for (let step = 0; step < steps; step++) {
    device.kill();
    if (reboots) device.clock.reboot();
    device.clock.errorMs -= ms;
    await device.launch();
  }
  return `${steps} × ${ms}${reboots ? ', rebooted' : ''}`;
}

interface Event {
  id: string;
  at: Instant;
  flags: Flag[];
}

export function auditClocks(truth: Truth, devices: Device[]) {
  const made = new Map(devices.flatMap(({ clock }) => [...clock.made]));
  const allHonest = [...made.values()].every(({ honest }) => honest);
  const events: Event[] = [
    ...truth.scan.map((scan) => ({ ...scan, at: scan.scannedAt })),
    ...truth.alarm.flatMap(({ timeline }) => timeline.filter((step) => 'clockOffsetMs' in step)),
  ];
  const phoneOf = (id: string) => devices.find(({ clock }) => clock.made.has(id));
  const followsOtherPhone = (id: string) => {
    const { timeline, assignedTo } = truth.alarm.find((it) =>
      it.timeline.some((step) => step.id === id),
    )!;
    return timeline.some((step) => step.by === assignedTo && phoneOf(step.id) !== phoneOf(id));
  };
  for (const { id, at, flags } of events) {
    const { trueMs, honest } = made.get(id) ?? {};
    if (trueMs === undefined) continue;
    const [setBack, wrong] = [flags.includes('clock_set_back'), flags.includes('wrong_clock')];
    const disordered = flags.includes('out_of_order');
    assert(
      setBack || wrong || disordered || Date.parse(at) >= trueMs - MARGIN_MS,
      `unmarked backdating of ${id}`,
    );
    // Another phone's wrong clock can misdate the shift or the step that an honest event is held against.
    assert(!(honest && setBack) && !(allHonest && wrong), `honest work ${id} is marked`);
    assert(
      !(allHonest && disordered) || followsOtherPhone(id),
      `honest step ${id} is out of order`,
    );
  }

  // A service has no scans, and an unplanned patrol no time that it is due by.
  const owed = truth.assignment.filter(
    ({ work = 'patrol', unplanned }) => work === 'patrol' && !unplanned,
  );
  for (const patrol of owed) {
    for (const { officerId, status, checkpointIds } of [patrol, ...(patrol.earlierRuns ?? [])]) {
      const scans = truth.scan.filter(
        (scan) => scan.counted && scan.assignmentId === patrol.id && scan.userId === officerId,
      );
      const walked = (test: (scan: { trueMs: number; honest: boolean }) => boolean) =>
        checkpointIds?.every((id) =>
          scans.some((scan) => scan.checkpointId === id && test(made.get(scan.id)!)),
        );
      const due = Date.parse(patrol.dueTo);
      if (status === 'completed') {
        assert(
          walked(({ trueMs }) => trueMs <= due + MARGIN_MS),
          `false proof of ${patrol.id}`,
        );
      } else if (allHonest) {
        assert(!walked(({ trueMs }) => trueMs <= due), `destroyed proof of ${patrol.id}`);
      }
    }
  }
}
