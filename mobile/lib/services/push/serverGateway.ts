import { sameData } from '../../utils/sameData';
import type { Account } from '../account';
import { actOnAlarm } from '../work/commands/alarms';
import { LocalGateway, type AlarmHandler, type AlarmPush, type PushGateway } from './gateway';
import { readAlarmNews, toldAfter, savedTold } from './news';
import { cameBack, pushesFor } from './pushes';

/**
 * Listens to the company's own server. The sync engine holds a pull open and polls from the location
 * task; this turns what has arrived, and what has fallen due, into pushes.
 */
export class ServerGateway implements PushGateway {
  private readonly handlers = new LocalGateway();
  private passedOn = new Set<string>();

  constructor(private readonly account: Account) {}

  /** The server reaches every phone that the user is signed in on, so they share one token. */
  async register(userId: string): Promise<string | null> {
    return `sync:${userId}`;
  }

  onAlarm(handler: AlarmHandler): () => void {
    return this.handlers.onAlarm(handler);
  }

  /** Passes on what is new, then gives `ring` every push that still stands. */
  async listen(ring: (unanswered: AlarmPush[]) => Promise<AlarmPush[]>): Promise<void> {
    const { store, user, clock } = this.account;
    const news = await store.read((tx) => readAlarmNews(tx, user));
    const pushes = pushesFor(user, news, clock.now());
    for (const push of pushes) if (!this.passedOn.has(push.id)) await this.handlers.fire(push);
    this.passedOn = new Set(pushes.map(({ id }) => id));
    // Before any write, so that the receipt can say whether it rang, and a full disk silences nothing.
    const unheard = await ring(pushes);

    const told = toldAfter(user, news, clock.now());
    if (sameData(told, news.told)) return;
    for (const { alarm } of news.live) {
      const fresh = alarm.id in told && !(alarm.id in news.told) && alarm.status === 'dispatched';
      const silenced = unheard.some(({ alarmId }) => alarmId === alarm.id) || undefined;
      if (fresh && !cameBack(alarm, news.restoredAt))
        await actOnAlarm(this.account, alarm.id, 'received', { silenced });
    }
    await store.write((tx) => savedTold.write(tx, told));
  }
}
