import {
  checkpointInput,
  clientInput,
  FOREVER,
  inRouteOrder,
  LIMITS,
  propertyInput,
  Refusal,
  type Checkpoint,
} from '@patrol/core';
import { holdersOf, ownersAt } from '../../access/grants';
import type { Feature } from '../../feature';
import type { Reader } from '../../records/reader';
import { supervisorEdited, type KindRules, type Returned } from '../../records/rule';
import { knownZone } from '../company/zones';
import { tagFields, withLatestTag } from '../tags/codes';
import { changeConfirmation, noticePosting } from './notices';

export async function activeRoute(reader: Reader, propertyId: string): Promise<Checkpoint[]> {
  const checkpoints = await reader.atProperty('checkpoint', propertyId);
  return checkpoints.filter(({ active }) => active).sort(inRouteOrder);
}

const client = supervisorEdited(
  'client',
  '/clients',
  clientInput,
  async (input, writer, current) => ({
    ...input,
    createdAt: current?.createdAt ?? writer.instant,
  }),
);

/** Offline work is judged by the circle or the regular officers of its time, so the history needs them. */
const archiveFormer =
  <K extends 'property' | 'checkpoint'>(kind: K): Returned<K>['afterwards'] =>
  async (writer, { before, after, returned }) => {
    for (const former of [before, returned]) {
      if (former && former.updatedAt !== after?.updatedAt) writer.archive(kind, former, '');
    }
  };

const property: KindRules<'property'> = {
  ...supervisorEdited('property', '/properties', propertyInput, async (input, writer, current) => {
    await writer.parent('client', input.clientId);
    for (const id of input.regularOfficerIds) await writer.parent('user', id);
    const zone = input.timeZone ? { timeZone: knownZone(input.timeZone) } : {};
    return { ...input, ...zone, ...noticePosting(writer, input, current) };
  }),
  returned: {
    names: ({ regularOfficerIds = [] }) => regularOfficerIds,
    afterwards: archiveFormer('property'),
  },
  async regrant({ db }, write) {
    const [before, after] = [write.before?.record, write.after.record];
    const regulars = [...(before?.regularOfficerIds ?? []), ...(after?.regularOfficerIds ?? [])];
    if (!before || before.active === after?.active) return regulars;
    return regulars.concat(await holdersOf(db, 'route', write.id), await ownersAt(db, write.id));
  },
};

const checkpoint = supervisorEdited(
  'checkpoint',
  '/checkpoints',
  checkpointInput,
  async (input, writer, current) => {
    if (current && current.propertyId !== input.propertyId) {
      throw new Refusal(
        'invalid',
        'A checkpoint stays at its property. Retire it and add another.',
      );
    }
    await writer.parent('property', input.propertyId);
    const most = LIMITS.checkpointsPerProperty;
    const added = input.active && !current?.active;
    if (added && (await activeRoute(writer, input.propertyId)).length >= most) {
      throw new Refusal('too_many_checkpoints', `A property can have at most ${most} checkpoints.`);
    }
    return {
      ...input,
      ...tagFields(current),
      createdAt: current?.createdAt ?? writer.creationTime(),
    };
  },
);

const returnedCheckpoint: Returned<'checkpoint'> = {
  join: async (_writer, fork) => withLatestTag(fork),
  afterwards: archiveFormer('checkpoint'),
};

export const sites = {
  kinds: {
    client,
    property,
    confirmation: { change: changeConfirmation },
    checkpoint: { ...checkpoint, returned: returnedCheckpoint },
  },
  async grants(writer, { user_id, property_id }) {
    const { active, regularOfficerIds } = await writer.parent('property', property_id);
    const regular = regularOfficerIds?.includes(user_id) ? FOREVER : 0;
    // With the route, a regular officer can make an unplanned patrol with no signal.
    if (active) return { notes: regular, route: regular };
    return { retired: (await ownersAt(writer.db, property_id)).includes(user_id) ? FOREVER : 0 };
  },
} satisfies Feature;
