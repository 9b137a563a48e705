import {
  ALARM_STATUSES,
  findEvent,
  successorAlarm,
  type Alarm,
  type AlarmEvent,
} from '@patrol/core';
import type { Returned } from '../../records/rule';

const HAPPENS_ONCE: AlarmEvent['type'][] = [...ALARM_STATUSES, 'received'];

const isSame = (a: AlarmEvent, b: AlarmEvent): boolean =>
  a.type === b.type && (a.id === b.id || HAPPENS_ONCE.includes(a.type));

/** Of two lines of one alarm, the one that went further, or that closed it first. */
function furthest(a: Alarm, b: Alarm): Alarm {
  const lead = ALARM_STATUSES.indexOf(b.status) - ALARM_STATUSES.indexOf(a.status);
  return lead > 0 || (b.statusTimes.cleared ?? '9') < (a.statusTimes.cleared ?? '') ? b : a;
}

export const returnedAlarm: Returned<'alarm'> = {
  names: ({ timeline }) => timeline.flatMap(({ to }) => to ?? []),
  async join(_writer, { first, second, preferred }) {
    const { status, outcome, statusTimes } = furthest(first, second);
    const added = second.timeline.filter((event) => !first.timeline.some((e) => isSame(e, event)));
    return {
      ...first,
      ...{ type: preferred.type, note: preferred.note, status, outcome },
      statusTimes: {
        ...second.statusTimes,
        ...first.statusTimes,
        ...(statusTimes.cleared && { cleared: statusTimes.cleared }),
      },
      reassignedTo: first.reassignedTo ?? second.reassignedTo,
      timeline: [...first.timeline, ...added],
    };
  },
  /** The alarm that took over may never have reached a device. */
  async afterwards(writer, { returned }) {
    const order = returned && findEvent(returned, 'reassigned');
    if (!order?.to || !returned?.reassignedTo) return;
    if (await writer.get('alarm', returned.reassignedTo)) return;
    const by = { id: order.by, displayName: order.byName, role: 'supervisor' } as const;
    const successor = successorAlarm(returned.reassignedTo, returned, order.to, by, order.at);
    writer.put('alarm', { ...successor, sentAt: order.at });
  },
};
