import {
  beatInput,
  closureInput,
  isAhead,
  parseEdit,
  Refusal,
  scheduleInput,
  uncoveredInput,
} from '@patrol/core';
import {
  changedMeanwhile,
  isStale,
  requireSupervisor,
  saveAdminEdit,
  supervisorEdited,
  type KindRules,
} from '../../records/rule';
import { requireActiveUser } from '../accounts/users';
import { requirePlannable } from '../patrols/plannable';
import { AT_ONCE } from './consequences';
import { makeVisits } from './make';
import { oweVisit, planOf } from './visits';

export const beat = supervisorEdited(
  'beat',
  '/beats',
  beatInput,
  async (input, writer, current) => {
    for (const [weekday, id] of input.officerIds.entries()) {
      if (id && id !== current?.officerIds[weekday]) await requireActiveUser(writer, id);
    }
    return { ...input, covers: current?.covers ?? [] };
  },
);

export const schedule: KindRules<'schedule'> = {
  ...supervisorEdited('schedule', '/schedules', scheduleInput, async (input, writer, current) => {
    // An officer may be at one of its visits offline, and their scans must find their checkpoints.
    if (current && current.propertyId !== input.propertyId) {
      throw new Refusal('invalid', 'A schedule stays at its property. End it and add another.');
    }
    if (input.work !== current?.work || (input.active && !current.active)) {
      await requirePlannable(writer, input);
    }
    if (input.beatId === current?.beatId) return { ...input, order: input.order ?? current.order };
    if (!(await writer.parent('beat', input.beatId)).active) {
      throw new Refusal('invalid', 'This beat has been retired. Choose another.');
    }
    const others = await writer.children('schedule', input.beatId);
    const last = Math.max(0, ...others.map(({ order }) => order ?? 0));
    const given = input.order === current?.order ? null : input.order;
    return { ...input, order: given ?? Math.floor(last) + 1 };
  }),
  dueAt: () => AT_ONCE,
  whenDue: async (writer, id, _photos, dueAt) =>
    makeVisits(writer, await writer.found('schedule', id), dueAt === AT_ONCE ? writer.now : dueAt),
};

export const closure = supervisorEdited(
  'closure',
  '/closures',
  closureInput,
  async (input, writer) => {
    if (input.clientId) await writer.parent('client', input.clientId);
    if (input.propertyId) await writer.parent('property', input.propertyId);
    return input;
  },
);

export const uncovered: KindRules<'uncovered'> = {
  rest: { path: '/uncovered', edit: uncoveredInput.shape },
  returned: {
    // No device holds the deletion that giving the visit an officer made.
    async afterwards(writer, { id, after }) {
      const assignment = await writer.get('assignment', id);
      if (after && assignment && !assignment.dropped) writer.remove('uncovered', after);
    },
  },
  async change(writer, user, change) {
    requireSupervisor(user);
    const current = await writer.get('uncovered', change.id);
    if (!current) throw new Refusal('conflict', 'This visit is no longer uncovered.');
    const fields = parseEdit(uncoveredInput, current, change.record ?? { withdrawn: true });
    if (!writer.alters('uncovered', { ...current, ...fields })) return;
    if (!isAhead(current, writer.now)) {
      throw new Refusal('window_closed', "This visit's window has closed. Assign a new one.");
    }
    if (!fields.withdrawn) await requirePlannable(writer, current);
    if (fields.withdrawn || !fields.officerId) {
      const next = { ...current, withdrawn: fields.withdrawn };
      return saveAdminEdit(writer, user, { ...change, kind: 'uncovered' }, current, next);
    }
    if (isStale(change, current)) throw changedMeanwhile('uncovered');
    await requireActiveUser(writer, fields.officerId);
    const alone = [...new Set([...(current.alone ?? []), 'officer' as const])];
    await oweVisit(writer, { ...planOf(current), alone }, fields.officerId);
  },
};
