import { randomUUID } from 'node:crypto';
import {
  ALARM_ACTION_INPUTS,
  dispatchInput,
  recordReply,
  type AlarmActionName,
  type DatedAlarmAction,
} from '@patrol/core';
import type { Deps } from '../../deps';
import { idParams, type Access, type Api } from '../../http/api';
import { registerCreateRoute, registerEditRoute } from '../../records/routes';
import { transact } from '../../records/transact';
import { actOnAlarm } from './rules';

const ACTIONS: Record<AlarmActionName, { access: Access; summary: string }> = {
  status: { access: 'user', summary: 'Take the next step of an alarm' },
  received: { access: 'user', summary: "Confirm that the alarm reached the officer's phone" },
  decline: { access: 'user', summary: 'Say why the officer cannot attend' },
  respond: { access: 'supervisor', summary: 'Take charge of an alarm that needs a supervisor' },
  'stand-down': { access: 'supervisor', summary: 'Call an alarm off' },
  reassign: { access: 'supervisor', summary: 'Call an alarm off and send another officer' },
};

export function registerAlarmRoutes(api: Api, deps: Deps): void {
  const { type, note } = dispatchInput.shape;
  registerCreateRoute(api, deps, '/alarms', 'alarm', dispatchInput.shape);
  registerEditRoute(api, deps, '/alarms', 'alarm', { type, note });

  for (const name of Object.keys(ACTIONS) as AlarmActionName[]) {
    const { access, summary } = ACTIONS[name];
    api.post(
      `/alarms/:id/${name}`,
      {
        config: { access, reply: recordReply },
        schema: { summary, params: idParams, body: ALARM_ACTION_INPUTS[name] },
      },
      ({ user, params, body }) =>
        transact(deps, (writer) => {
          const { changeId = randomUUID(), at = writer.instant } = body;
          const action = { ...body, name, changeId, at } as DatedAlarmAction;
          return actOnAlarm(writer, user, params.id, action);
        }),
    );
  }
}
