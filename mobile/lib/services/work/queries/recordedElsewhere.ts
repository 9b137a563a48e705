import { MINUTE, SECOND, toInstant } from '@patrol/core';
import { fetchTrack } from '@/lib/api/tracks';
import { within } from '@/lib/utils/within';
import type { Account } from '../../account';
import { LIST } from '../../store/database';
import { activeShift, savedCarriedShift } from './shifts';

const LATELY_MS = 5 * MINUTE;
const PATIENCE_MS = 2 * SECOND;

/**
 * Whether another of the user's devices records their shift: the one that started it, which may
 * have no signal, or one whose points the server has lately received.
 */
export async function isRecordedElsewhere({ store, user, api, clock }: Account): Promise<boolean> {
  const shift = await store.read((tx) => activeShift(tx, user.id));
  if (!shift) return false;
  if ((await store.read(savedCarriedShift.read))?.id !== shift.id) return true;

  let ids: string[] = [];
  const asked = fetchTrack(api, shift.id, { from: toInstant(clock.now() - LATELY_MS) }).then(
    (points) => (ids = points.map(({ id }) => id)),
    // With no answer, this device is the only one known to record.
    () => [],
  );
  await within(clock.device, PATIENCE_MS, asked);
  const lately = ids;
  const own = await store.read((tx) =>
    tx.all(
      `SELECT id FROM points WHERE account = ? AND id IN ${LIST}`,
      tx.account,
      JSON.stringify(lately),
    ),
  );
  return own.length < lately.length;
}
