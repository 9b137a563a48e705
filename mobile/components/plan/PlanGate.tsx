import { useState, type ReactElement } from 'react';
import { ErrorState, Screen } from '@/components/ui';
import { usePlan } from '@/lib/hooks/plan/usePlan';
import type { Plan } from '@/lib/services/work/queries/plan';

interface PlanGateProps {
  title: string;
  children: (plan: Plan) => ReactElement;
}

/** Holds a screen back until the plan is read, so that no form opens on a cached older copy. */
export function PlanGate({ title, children }: PlanGateProps): ReactElement {
  const { data, error, isFetching, refetch } = usePlan();
  const [read, setRead] = useState(false);
  if (!read && data && !isFetching) setRead(true);
  if (read && data) return children(data);
  return <Screen title={title}>{error && <ErrorState error={error} onRetry={refetch} />}</Screen>;
}
