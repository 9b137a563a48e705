import { dateIn } from '@patrol/core';
import type { ReactElement } from 'react';
import { ClosureRow, comingClosures } from '@/components/plan/ClosureRow';
import { Button, EmptyState, List, Screen } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { usePlan } from '@/lib/hooks/plan/usePlan';
import type { ScreenProps } from '../navigation/routes';

export function ClosuresScreen({ navigation }: ScreenProps<'Closures'>): ReactElement {
  const { data: plan, error, refetch } = usePlan();
  const { clock } = useSession();
  const add = (): void => navigation.navigate('ClosureEditor');
  return (
    <Screen
      title="Holidays and suspensions"
      scroll={false}
      footer={<Button large icon="add" label="Add dates" onPress={add} />}
    >
      <List
        divided
        items={plan && comingClosures(plan.closures, dateIn(plan.company.timeZone, clock.now()))}
        keyOf={({ id }) => id}
        error={error}
        onRetry={refetch}
        empty={
          <EmptyState
            icon="event-busy"
            title="None is coming"
            message="Enter dates once, for the company, a client or a property, and its schedules leave them out."
          />
        }
        renderItem={(closure) => <ClosureRow closure={closure} />}
      />
    </Screen>
  );
}
