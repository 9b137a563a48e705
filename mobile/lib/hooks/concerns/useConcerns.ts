import { DAY, toInstant, type Concern } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { answerConcern } from '@/lib/services/work/commands/concerns';
import { readConcerns, type ConcernView } from '@/lib/services/work/queries/concerns';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

/** The open ones, and those of the last day that were answered and are not settled. */
export function useConcerns(): UseQueryResult<Record<'open' | 'answered', ConcernView[]>> {
  const { clock } = useSession();
  return useStoreQuery(
    ['concerns'],
    ['concern', 'assignment', 'uncovered', 'property', 'user'],
    async (tx) => ({
      open: await readConcerns(tx, 'open'),
      answered: await readConcerns(tx, 'answered', toInstant(clock.now() - DAY)),
    }),
  );
}

export function useAnswerConcern(): (concern: Concern) => Promise<void> {
  const session = useSession();
  return (concern) => answerConcern(session, concern);
}
