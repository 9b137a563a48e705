import { isOffered } from '@patrol/core';
import type { Local } from '@/lib/services/store/records';
import type { ListedPatrol } from '@/lib/services/work/queries/patrols';
import { useSession } from '../account/useSession';
import { useNight, useRoutineDrafts } from './useNight';

export type NextStep =
  | { type: 'visit' | 'wait'; visit: ListedPatrol }
  | { type: 'submit'; drafts: Local<'report'>[] }
  | { type: 'end' };

/** What Home's large button does during a shift. Undefined until that is known. */
export function useNextStep(): NextStep | undefined {
  const now = useSession().clock.now();
  const { data: night, error } = useNight();
  const drafts = useRoutineDrafts();
  if (!night) return error ? { type: 'end' } : undefined;
  const { outstanding } = night;
  const offered = outstanding.find(({ patrol, tally }) => isOffered({ ...patrol, tally }, now));
  if (offered) return { type: 'visit', visit: offered };
  const coming = outstanding.find(({ patrol }) => Date.parse(patrol.dueFrom) > now);
  if (coming) return { type: 'wait', visit: coming };
  return drafts?.length ? { type: 'submit', drafts } : { type: 'end' };
}
