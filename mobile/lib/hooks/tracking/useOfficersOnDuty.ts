import {
  SECOND,
  silenceMs,
  SILENT_AFTER_MS,
  type OfficerPosition,
  type Readiness,
} from '@patrol/core';
import { compareNames } from '@/lib/utils/compareNames';
import { useServerNow } from '../ui/useNow';
import { useReadiness } from '../shift/useReadiness';
import { usePositions } from './usePositions';
import { useDirectory, useRecords } from '../data/useRecords';

export interface OfficerOnDuty extends OfficerPosition {
  name: string;
  /** How long without a fix, once that is long enough to worry about. */
  silentMs: number | null;
  readiness: Readiness | undefined;
}

interface OfficersOnDuty {
  /** The silent first, then by name. Undefined until the server has answered once. */
  officers: OfficerOnDuty[] | undefined;
  error: Error | null;
  now: number;
}

export function useOfficersOnDuty(): OfficersOnDuty {
  const now = useServerNow(5 * SECOND);
  const { data, error } = usePositions();
  const users = useDirectory('user');
  const readiness = useReadiness();
  const shifts = useRecords('shift', { status: 'active' }).data;
  const officers = data
    ?.map((position): OfficerOnDuty => {
      const shift = shifts?.find(({ id }) => id === position.shiftId);
      const silence = shift ? silenceMs(position, shift.startedAt, now) : 0;
      return {
        ...position,
        name: users[position.userId]?.displayName ?? 'Officer',
        readiness: readiness[position.userId],
        silentMs: silence >= SILENT_AFTER_MS ? silence : null,
      };
    })
    .sort((a, b) => Number(!a.silentMs) - Number(!b.silentMs) || compareNames(a.name, b.name));
  return { officers, error, now };
}
