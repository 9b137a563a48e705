import { addDays, describeDate, PLANNED_DAYS, plural, type LocalDate } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { PlanGate } from '@/components/plan/PlanGate';
import { NightPill } from '@/components/plan/TonightsBeats';
import { WeekGrid } from '@/components/plan/WeekGrid';
import { beatNames, officerName } from '@/components/plan/words';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Meta,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useGrid, useTonight } from '@/lib/hooks/plan/usePlan';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Plan } from '@/lib/services/work/queries/plan';

function Week({ plan, tonight }: { plan: Plan; tonight: LocalDate }): ReactElement {
  const { navigate } = useAppNavigation();
  const [ahead, setAhead] = useState(0);
  const first = addDays(tonight, ahead);
  const rows = useGrid(plan, first, 7) ?? [];
  const nights = rows.flatMap((row) => row.nights).sort((a, b) => a.date.localeCompare(b.date));
  const troubles = nights.filter((night) => night.uncovered || night.clashesWith.length);
  const uncovered = nights.filter((night) => night.uncovered).length;
  const beyond = ahead >= PLANNED_DAYS;
  const allWell = nights.some(({ visits }) => visits.length)
    ? 'Every visit has an officer'
    : 'No visits';
  const retired = plan.beats.filter(({ active }) => !active);
  return (
    <>
      <Row>
        <IconButton
          outlined
          icon="chevron-left"
          label="Previous week"
          repeats
          disabled={ahead === 0}
          onPress={() => setAhead(ahead - 7)}
        />
        <Stack gap="none" align="center" grow>
          <Text variant="strong" align="center">
            {`${describeDate(first)} – ${describeDate(addDays(first, 6))}`}
          </Text>
          <Text variant="meta" align="center" tone={uncovered ? 'danger' : 'muted'}>
            {uncovered
              ? `${plural(uncovered, 'night')} Uncovered`
              : beyond
                ? `Visits are made ${PLANNED_DAYS} days ahead`
                : allWell}
          </Text>
        </Stack>
        <IconButton
          outlined
          icon="chevron-right"
          label="Next week"
          repeats
          onPress={() => setAhead(ahead + 7)}
        />
      </Row>
      <WeekGrid plan={plan} rows={rows} tonight={tonight} />
      <Meta>Each night has its officer and number of visits. Tap one to cover it.</Meta>
      {troubles.length > 0 && (
        <Section title="To put right">
          <Stack gap="none">
            {troubles.map((night) => (
              <ListRow
                key={night.beatId + night.date}
                title={`${beatNames(plan, [night.beatId])}, ${describeDate(night.date)}`}
                detail={
                  night.uncovered
                    ? plural(night.visits.length, 'visit')
                    : `${officerName(plan, night.officerId)} also has ${beatNames(plan, night.clashesWith)}`
                }
                trailing={<NightPill night={night} />}
                onPress={() => navigate('Cover', { beatId: night.beatId, date: night.date })}
              />
            ))}
          </Stack>
        </Section>
      )}
      {retired.length > 0 && (
        <Section title="Retired beats">
          {retired.map(({ id, name }) => (
            <ListRow key={id} title={name} onPress={() => navigate('BeatEditor', { id })} />
          ))}
        </Section>
      )}
    </>
  );
}

function Beats({ plan }: { plan: Plan }): ReactElement {
  const { navigate } = useAppNavigation();
  const tonight = useTonight(plan);
  const add = (): void => navigate('BeatEditor');
  if (!plan.beats.length) {
    return (
      <Screen title="Beats" footer={<Button large icon="add" label="Add beat" onPress={add} />}>
        <EmptyState
          icon="calendar-view-week"
          title="No beats yet"
          message="A beat is what one officer drives in a night. Put properties on it once, and their visits are made for you."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Beats"
      wide
      action={<Button variant="plain" icon="add" label="Add beat" onPress={add} />}
    >
      {tonight && <Week plan={plan} tonight={tonight} />}
    </Screen>
  );
}

export function WeekScreen(): ReactElement {
  return <PlanGate title="Beats">{(plan) => <Beats plan={plan} />}</PlanGate>;
}
