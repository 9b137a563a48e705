import { once } from '../../utils/once';
import type { PushGateway } from '../push/gateway';
import { savedTold } from '../push/news';
import { Ringer } from '../push/ringer';
import { ServerGateway } from '../push/serverGateway';
import { keepPushToken } from '../push/token';
import type { MakeMonitor } from './monitor';

/**
 * Rings for what a gateway pushes, by default our own server's. Whichever it is, the phone's records
 * decide when the ringing stops.
 */
export const ringThrough =
  (other?: PushGateway): MakeMonitor =>
  (session, notifier) => {
    const server = new ServerGateway(session);
    const gateway = other ?? server;
    const ringer = new Ringer(session, notifier);
    const register = once(() => gateway.register(session.user.id));
    return {
      topics: ['alarm', 'user', savedTold.topic],
      async check() {
        await server.listen(ringer.ring);
        const token = await register();
        if (token) await keepPushToken(session, token);
      },
      stop: gateway.onAlarm(ringer.hear),
    };
  };

export const alarmMonitor: MakeMonitor = ringThrough();
