import { sql } from 'kysely';
import { ALARM_ACTION_INPUTS, dispatchInput, type DatedAlarmAction } from '@patrol/core';
import { onlyRow, prepared } from '../../db/prepared';
import type { Feature } from '../../feature';
import { recordsOf } from '../../records/rows';
import type { ActionHandler } from '../../records/rule';
import { ownersIn } from '../../records/writer';
import { returnedAlarm } from './returned';
import { actOnAlarm, changeAlarm, redateAlarm } from './rules';

const { type, note } = dispatchInput.shape;

/** An open alarm reveals the property's access notes to its officer. */
const notesUntil = prepared((db, userId: string, propertyId: string, now: number) =>
  recordsOf(db, 'alarm')
    .clearSelect()
    .select(sql<number | null>`max(open_until)`.as('notes'))
    .where('owner_id', '=', userId)
    .where('property_id', '=', propertyId)
    .where('open_until', '>', now),
);

const act =
  (name: string): ActionHandler<object> =>
  (writer, user, id, input) =>
    actOnAlarm(writer, user, id, { ...input, name } as DatedAlarmAction);

export const alarms = {
  kinds: {
    alarm: {
      change: changeAlarm,
      returned: returnedAlarm,
      rest: { path: '/alarms', create: dispatchInput.shape, edit: { type, note } },
      whenAhead: redateAlarm,
      regrant: async (_writer, write) =>
        !write.before || write.after.record?.status === 'cleared' ? ownersIn(write) : [],
    },
  },
  actions: Object.fromEntries(
    Object.keys(ALARM_ACTION_INPUTS).map((name) => [`alarm.${name}`, act(name)]),
  ),
  grants: ({ db, now }, { user_id, property_id }) =>
    notesUntil(db, user_id, property_id, now).then(onlyRow),
} satisfies Feature;
