import { approach, isPatrol, LIMITS, plural, type Assignment } from '@patrol/core';
import { useLayoutEffect, useRef } from 'react';
import { signal } from '@/lib/services/device/signals';
import { checkIn, finishPatrol, startPatrol } from '@/lib/services/work/commands/patrols';
import { createReport } from '@/lib/services/work/commands/reports';
import { momentOnShift } from '@/lib/services/work/commands/shifts';
import { askText, confirm } from '@/lib/stores/dialog';
import { dayAndTime } from '@/lib/utils/dates';
import type { Stop } from '@/lib/utils/patrolStops';
import { useDiscardWhenLeft } from '../reports/useDiscardWhenLeft';
import { useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';
import { useSession } from '../account/useSession';
import type { Guidance } from './useGuidance';

const EARLY_REASONS = ['Called to an alarm', 'No access', 'Unsafe to go on', 'End of shift'];

/** A property often has several rounds a night, and starting the wrong one cannot be undone. */
export function useMayStart(): (patrol: Assignment) => Promise<boolean> {
  const { clock } = useSession();
  return async ({ startedAt, dueFrom, work }) =>
    startedAt !== null ||
    clock.now() >= Date.parse(dueFrom) ||
    confirm({
      title: `Start this ${isPatrol({ work }) ? 'patrol' : 'visit'} early?`,
      message: `It is due from ${dayAndTime(dueFrom, clock.now())}. The record will say "Started early".`,
      confirmLabel: 'Start early',
    });
}

export function useStartPatrol(patrol: Assignment): () => Promise<void> {
  const mayStart = useMayStart();
  const start = useAction(startPatrol);
  return async () => {
    if (await mayStart(patrol)) await start(patrol.id);
  };
}

/**
 * False if the officer thought better of it, or is no longer in range once they have answered. It
 * resolves on the commit, without waiting for the route to be read again, so that the confirmation
 * is as quick with 200 checkpoints as with 3.
 */
export function useScanStop(
  patrol: Assignment,
  guidance: Guidance,
): (stop: Stop) => Promise<boolean> {
  const mayStart = useMayStart();
  const session = useSession();
  // The question can stay open for longer than the fix of the tap lasts.
  const latest = useRef(guidance);
  useLayoutEffect(() => void (latest.current = guidance));
  return async (stop) => {
    if (!(await mayStart(patrol))) return false;
    const { fix } = latest.current;
    if (!fix || !approach(fix, stop).inRange) {
      await startPatrol(session, patrol.id);
      signal('failure');
      return false;
    }
    await checkIn(session, patrol.id, stop.id, fix).catch((error: unknown) => {
      signal('failure');
      throw error;
    });
    signal('success');
    return true;
  };
}

export function useFinishPatrol(patrol: Assignment, stops: Stop[]): () => Promise<void> {
  const navigation = useAppNavigation();
  const session = useSession();
  const finish = useAction(finishPatrol, 'Patrol finished. Its report is in your drafts.');
  return async () => {
    // Off shift, this refuses before anything is typed.
    await session.store.read((tx) => momentOnShift(tx, session));
    const scanned = stops.filter(({ state }) => state === 'scanned').length;
    const missing = (patrol.checkpointIds ?? stops).length - scanned;
    const given = new Set(
      stops.flatMap(({ skipped, visits }) => (skipped && visits[0]?.note) || []),
    );
    const explained = stops.filter(({ skipped }) => skipped).length === missing;
    const reason = missing
      ? await askText({
          title: 'Finish early?',
          message: `${plural(missing, 'checkpoint')} without a check-in. A finished patrol cannot be reopened.`,
          label: 'Reason',
          choices: EARLY_REASONS,
          initial: explained ? [...given].join('; ').slice(0, LIMITS.noteCharacters) : '',
          maxLength: LIMITS.noteCharacters,
          requiredMessage: 'Say why you are finishing early.',
          confirmLabel: 'Finish early',
        })
      : undefined;
    if (reason === null) return;
    await finish(patrol.id, reason);
    navigation.popTo('Tabs', { screen: 'Home' });
  };
}

export function useReportIncident(): (propertyId: string, checkpointId: string) => Promise<void> {
  const navigation = useAppNavigation();
  const discardWhenLeft = useDiscardWhenLeft();
  const create = useAction(createReport);
  return async (propertyId, checkpointId) => {
    const id = await create({ type: 'incident', propertyId, checkpointId });
    navigation.navigate('Report', { id });
    discardWhenLeft(id);
  };
}
