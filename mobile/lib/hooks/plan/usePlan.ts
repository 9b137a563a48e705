import {
  addDays,
  dateIn,
  MINUTE,
  PATROL,
  toInstant,
  tonightOf,
  weekGrid,
  type LocalDate,
  type PlanRecords,
} from '@patrol/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Option } from '@/components/ui';
import { readPlan, readVisits, type LocalVisit, type Plan } from '@/lib/services/work/queries/plan';
import { useServiceKinds } from '../data/useServiceKinds';
import { useStoreQuery } from '../data/useStoreQuery';
import { useServerNow } from '../ui/useNow';

export const usePlan = (): UseQueryResult<Plan> =>
  useStoreQuery(['plan'], ['company', 'beat', 'schedule', 'closure', 'user'], readPlan);

const startOf = (date: LocalDate): string => toInstant(Date.parse(date));

/** Every visit that the beats of these dates can hold, in whichever zone. None without a date. */
function useVisitsAround(first: LocalDate | null, days: number): LocalVisit[] | undefined {
  return useStoreQuery(
    ['visitsAround', first, days],
    ['assignment', 'uncovered'],
    async (tx) =>
      first
        ? readVisits(tx, {
            from: startOf(addDays(first, -1)),
            to: startOf(addDays(first, days + 2)),
          })
        : [],
    { placeholderData: keepPreviousData },
  ).data;
}

/** The date of the beats that are being driven, or come next. Null for a company with none. */
export function useTonight({ beats, company }: Plan): LocalDate | null {
  const now = useServerNow(MINUTE);
  const today = dateIn(company.timeZone, now);
  const visits = useVisitsAround(beats.length ? today : null, 1);
  return visits && beats.length ? tonightOf(visits, today, now) : null;
}

export type GridRow = ReturnType<typeof weekGrid>[number];

/** Undefined until the visits are read. */
export function useGrid(
  { beats, users }: Omit<PlanRecords, 'visits'>,
  first: LocalDate,
  days: number,
): GridRow[] | undefined {
  const minute = Math.floor(useServerNow(MINUTE) / MINUTE);
  const visits = useVisitsAround(first, days);
  return useMemo(
    () => visits && weekGrid({ beats, users, visits }, first, minute * MINUTE, days),
    [beats, users, visits, first, minute, days],
  );
}

export const useVisitsAt = (propertyId: string): LocalVisit[] =>
  useStoreQuery(['visitsAt', propertyId], ['assignment', 'uncovered'], (tx) =>
    readVisits(tx, { propertyId }),
  ).data ?? [];

/** Patrols, and the kinds of service. `current` stays among them though it was retired. */
export function useWorkOptions(current: string = PATROL): Option[] {
  const { kinds, labelOf } = useServiceKinds();
  const works = new Set([PATROL, ...kinds.map(({ key }) => key), current]);
  return [...works].map((value) => ({ value, label: labelOf(value) }));
}
