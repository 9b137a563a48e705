import { MINUTE, SECOND } from '@patrol/core';
import { sameData } from '../../utils/sameData';
import type { Account } from '../account';
import type { Notice } from '../device/types';
import { saved } from '../store/saved';
import { getRecord } from '../store/records';
import type { Notifier } from '../monitors/monitor';
import type { AlarmPush } from './gateway';

/** Checks come every 5 s, so a running app rings every 20 to 25 s. */
const RING_AGAIN_MS = 20 * SECOND;
/**
 * The system rings these if the app is suspended or killed; a running app keeps moving them ahead.
 * They are few because iOS keeps 64 in all, and a suspended app cannot learn of a stand-down.
 */
const STANDBY_IDS = Array.from({ length: 10 }, (_, index) => `alarm-repeat/${index + 1}`);
const STANDBY_GAP_MS = 30 * SECOND;
/** How long a push rings while the alarm that it names has not reached the phone. */
const RECORD_PATIENCE_MS = 5 * MINUTE;

/** Times are by the device's clock, as the system's notifications are. */
type Heard = AlarmPush & { heardAt: number; silenced?: boolean };
interface Ringing {
  heard: Heard[];
  /** The push that is being repeated, and when it last rang. */
  last: { id: string; at: number } | null;
}
const savedRinging = saved<Ringing>('alarmsRinging');

const noticeOf = ({ id, title, body, ring, alarmId }: AlarmPush): Notice => ({
  id,
  title,
  body,
  urgent: ring !== 'quiet',
  target: { kind: 'alarm', id: alarmId },
});

const among = (pushes: { id: string }[], { id }: { id: string }): boolean =>
  pushes.some((push) => push.id === id);

/** Sounds each push once, and the most pressing again and again until it is answered. */
export class Ringer {
  private readonly inbox: AlarmPush[] = [];

  constructor(
    private readonly account: Account,
    private readonly notifier: Notifier,
  ) {}

  readonly hear = (push: AlarmPush): void => void this.inbox.push(push);

  /**
   * `unanswered` is what the phone's records still call for, most pressing first. One call at a time.
   * It gives the pushes that made no sound when they arrived.
   */
  readonly ring = async (unanswered: AlarmPush[]): Promise<AlarmPush[]> => {
    const { store, clock } = this.account;
    const now = clock.device.now();
    const before = (await store.read(savedRinging.read)) ?? { heard: [], last: null };
    const arrivals = this.inbox.map((push) => ({ ...push, heardAt: now }));

    const heard: Heard[] = [];
    for (const push of [...before.heard, ...arrivals]) {
      if (among(heard, push)) continue;
      if (among(unanswered, push) || (await this.outranItsAlarm(push, now))) {
        const delivery = !among(before.heard, push) && (await this.notifier.show(noticeOf(push)));
        heard.push(delivery === 'silenced' ? { ...push, silenced: true } : push);
      } else await this.notifier.cancel(push.id);
    }

    const repeating = heard.filter(({ ring }) => ring === 'untilAnswered');
    const foremost = unanswered.find((push) => among(repeating, push)) ?? repeating[0];
    let { last } = before;
    if (last && last.id !== foremost?.id) {
      await Promise.all(STANDBY_IDS.map((id) => this.notifier.cancel(id)));
      last = null;
    }
    if (foremost && (!last || Math.abs(now - last.at) >= RING_AGAIN_MS)) {
      if (last) await this.notifier.show(noticeOf(foremost));
      await this.scheduleStandby(foremost, now);
      last = { id: foremost.id, at: now };
    }

    if (!sameData({ heard, last }, before)) {
      await store.write((tx) => savedRinging.write(tx, { heard, last }));
    }
    // Only now, so that a failure above loses no push.
    this.inbox.splice(0, arrivals.length);
    return heard.filter(({ silenced }) => silenced);
  };

  private async outranItsAlarm({ alarmId, heardAt, reason }: Heard, now: number): Promise<boolean> {
    if (reason !== 'dispatched' || Math.abs(now - heardAt) > RECORD_PATIENCE_MS) return false;
    return !(await this.account.store.read((tx) => getRecord(tx, 'alarm', alarmId)));
  }

  private async scheduleStandby(push: AlarmPush, now: number): Promise<void> {
    for (const [index, id] of STANDBY_IDS.entries()) {
      const at = now + (index + 1) * STANDBY_GAP_MS;
      await this.notifier.schedule({ ...noticeOf(push), id, at });
    }
  }
}
