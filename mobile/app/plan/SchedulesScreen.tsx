import { closuresAt, dateIn, describeDate, nextDates, zoneOf } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordMarks } from '@/components/admin/RecordMarks';
import { ClosureRow, comingClosures } from '@/components/plan/ClosureRow';
import { PlanGate } from '@/components/plan/PlanGate';
import { beatNames, scheduleLine } from '@/components/plan/words';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  Meta,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Local } from '@/lib/services/store/records';
import type { Plan } from '@/lib/services/work/queries/plan';
import type { ScreenProps } from '../navigation/routes';

function Schedules({ plan, property }: { plan: Plan; property: Local<'property'> }): ReactElement {
  const { labelOf } = useServiceKinds();
  const { navigate } = useAppNavigation();
  const propertyId = property.id;
  const today = dateIn(zoneOf(property, plan.company), useSession().clock.now());
  const closures = closuresAt(property, plan.closures);
  const coming = comingClosures(plan.closures, today).filter((one) => closures.includes(one));
  const schedules = plan.schedules
    .filter((schedule) => schedule.propertyId === propertyId)
    .map((schedule) => ({ schedule, next: nextDates(schedule, closures, today, 1)[0] }))
    .sort((a, b) => Number(!a.next) - Number(!b.next));
  const add = (): void => navigate('ScheduleEditor', { propertyId });
  return (
    <Screen
      title="Schedules"
      subtitle={property.name}
      footer={property.active && <Button large icon="add" label="Add schedule" onPress={add} />}
    >
      {schedules.length === 0 && (
        <EmptyState
          icon="event-repeat"
          title="No schedules"
          message="Enter what the contract asks for once, and its visits are made for you."
        />
      )}
      {schedules.map(({ schedule, next }) => {
        const idle = schedule.active ? 'No coming dates' : 'Ended';
        const when = next ? `Next ${describeDate(next)}` : idle;
        return (
          <Card
            key={schedule.id}
            stripe={!!next}
            onPress={() => navigate('ScheduleEditor', { propertyId, id: schedule.id })}
          >
            <Row>
              <Stack gap="none" grow>
                <Text variant="strong" tone={next ? 'text' : 'muted'}>
                  {scheduleLine(schedule, labelOf(schedule.work))}
                </Text>
                <Meta>{`${beatNames(plan, [schedule.beatId])} · ${when}`}</Meta>
              </Stack>
              <Icon name="chevron-right" tone="muted" />
            </Row>
            <RecordMarks record={{ syncState: schedule.syncState }} />
          </Card>
        );
      })}
      {schedules.length > 0 && (
        <Section
          title="Holidays and suspensions"
          action={{
            label: 'Add',
            icon: 'add',
            onPress: () => navigate('ClosureEditor', { propertyId }),
          }}
        >
          {coming.map((closure) => (
            <ClosureRow key={closure.id} closure={closure} />
          ))}
          {coming.length === 0 && <Meta>None is coming.</Meta>}
        </Section>
      )}
    </Screen>
  );
}

export function SchedulesScreen({ route }: ScreenProps<'Schedules'>): ReactElement {
  return (
    <RecordGate kind="property" id={route.params.propertyId} title="Schedules">
      {(property) => (
        <PlanGate title="Schedules">
          {(plan) => <Schedules plan={plan} property={property} />}
        </PlanGate>
      )}
    </RecordGate>
  );
}
