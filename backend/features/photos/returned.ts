import { z } from 'zod';
import { parseOrRefuse, Refusal, type Photo, type User } from '@patrol/core';
import type { Deps } from '../../deps';
import { takeBack } from '../../records/returns';
import { openSeal } from '../../records/seal';
import { transact } from '../../records/transact';
import { digestOf } from './rules';

const sealedPhoto = z.looseObject({ id: z.guid(), seal: z.string() });

/** A photo comes back after a restore with its file, which must be the one that was first stored. */
export function restorePhoto(deps: Deps, user: User, sent: object, bytes: Buffer): Promise<Photo> {
  const { id, seal } = parseOrRefuse(sealedPhoto, sent);
  return deps.photos.receive(bytes, (keepAs) =>
    transact(deps, async (writer) => {
      const version = openSeal(writer.counters.seal_key, 'photo', id, sent, seal);
      const photo = version.record;
      if (photo?.userId !== user.id || photo.sha256 !== digestOf(bytes)) {
        throw new Refusal('invalid', 'This is not the photo that was stored.');
      }
      const rules = { ...deps.rules.kinds.photo, returned: undefined };
      await takeBack(writer, rules, user, { kind: 'photo', id }, version);
      const stored = await writer.get('photo', id);
      if (stored) await keepAs(id);
      return stored ?? photo;
    }),
  );
}
