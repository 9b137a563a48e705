import type { Readiness } from '@patrol/core';
import { findRecords } from '@/lib/services/store/records';
import { useStoreQuery } from '../data/useStoreQuery';

const NOTHING = {};

/** By user, the latest check of each phone on shift. */
export const useReadiness = (): Record<string, Readiness> =>
  useStoreQuery(['readiness'], ['readiness', 'shift'], async (tx) => {
    const parentId = (await findRecords(tx, 'shift', { status: 'active' })).map(({ id }) => id);
    const checks = await findRecords(tx, 'readiness', { parentId, order: 'oldest' });
    return Object.fromEntries(checks.map((check) => [check.userId, check]));
  }).data ?? NOTHING;
