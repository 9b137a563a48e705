import type { AlarmConcern } from '@patrol/core';

export interface AlarmPush {
  /** The same news always has the same id, so hearing it twice rings once. */
  id: string;
  alarmId: string;
  reason: 'dispatched' | 'called_off' | 'not_sent' | AlarmConcern;
  title: string;
  body: string;
  /** `untilAnswered` and `once` use the alarm sound; `quiet` is an ordinary notification. */
  ring: 'untilAnswered' | 'once' | 'quiet';
}

export type AlarmHandler = (push: AlarmPush) => void | Promise<void>;

export interface PushGateway {
  /** The result goes in `User.pushToken`. */
  register(userId: string): Promise<string | null>;
  /** The result unsubscribes. */
  onAlarm(handler: AlarmHandler): () => void;
}

/** Fires its handlers from a function, for tests. */
export class LocalGateway implements PushGateway {
  private readonly handlers = new Set<AlarmHandler>();

  async register(userId: string): Promise<string | null> {
    return `local:${userId}`;
  }

  onAlarm(handler: AlarmHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async fire(push: AlarmPush): Promise<void> {
    for (const handler of this.handlers) await handler(push);
  }
}
