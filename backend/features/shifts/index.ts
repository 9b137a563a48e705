import { z } from 'zod';
import { idField, pointInput, shiftInput, timestampField } from '@patrol/core';
import type { Deps } from '../../deps';
import type { Feature } from '../../feature';
import { idParams, type Api } from '../../http/api';
import { sendList } from '../../http/jsonList';
import { Reader } from '../../records/reader';
import { requireOwnerOrSupervisor } from '../../records/rule';
import { onDutyUntil } from './offDuty';
import { positionsOnDuty, trackOf } from './points';
import { changeReadiness } from './readiness';
import { expirePoints } from './retention';
import { returnedShift } from './returned';
import { changeShift, redateShift } from './rules';

function routes(api: Api, deps: Deps): void {
  api.get(
    '/shifts/:id/points',
    {
      config: { reply: z.array(pointInput.extend({ flagged: z.boolean() })) },
      schema: {
        summary: "A shift's track, oldest first",
        params: idParams,
        querystring: z
          .object({
            from: timestampField,
            to: timestampField,
            after: idField,
            limit: z.coerce.number().int().min(1),
          })
          .partial(),
      },
    },
    async ({ user, params, query }, reply) => {
      const reader = new Reader(deps.db);
      const shift = await reader.found('shift', params.id);
      requireOwnerOrSupervisor(user, 'shift', shift.userId);
      const stretch = { ...query, onDutyUntil: await onDutyUntil(reader, shift, deps.now()) };
      return sendList(reply, trackOf(deps.db, shift, stretch));
    },
  );

  api.get(
    '/positions',
    {
      config: { access: 'supervisor', reply: z.array(z.looseObject({ userId: z.guid() })) },
      schema: { summary: 'Everyone on shift, with their latest fix and last contact' },
    },
    () => positionsOnDuty(deps),
  );
}

export const shifts = {
  kinds: {
    shift: {
      change: changeShift,
      whenAhead: redateShift,
      returned: returnedShift,
      rest: { path: '/shifts', edit: { endedAt: shiftInput.shape.endedAt } },
    },
    readiness: { change: changeReadiness },
  },
  routes,
  chore: expirePoints,
} satisfies Feature;
