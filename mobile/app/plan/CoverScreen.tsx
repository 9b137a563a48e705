import {
  addDays,
  dateField,
  describeDate,
  isAhead,
  isAssignment,
  MINUTE,
  officerOn,
  plural,
  regularOn,
  underWayOn,
  withCover,
  type LocalDate,
} from '@patrol/core';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { PickerField } from '@/components/forms';
import { PlanGate } from '@/components/plan/PlanGate';
import { idOrNull, NOBODY } from '@/components/plan/RotaField';
import { NightPill, progressOf } from '@/components/plan/TonightsBeats';
import { VisitRow } from '@/components/plan/VisitRow';
import { beatNames, officerName } from '@/components/plan/words';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ListRow,
  Meta,
  Notice,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  type Option,
} from '@/components/ui';
import { useUserOptions } from '@/lib/hooks/admin/useSetupLists';
import { useGrid } from '@/lib/hooks/plan/usePlan';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import type { Local } from '@/lib/services/store/records';
import { coverNight } from '@/lib/services/work/commands/cover';
import type { Plan } from '@/lib/services/work/queries/plan';
import type { ScreenProps } from '../navigation/routes';

interface NightProps {
  plan: Plan;
  beat: Local<'beat'>;
  date: LocalDate;
}

/** Those with no beat that night come first. */
function useCandidates({ plan, beat, date }: NightProps): Option[] {
  return (useUserOptions([]) ?? [])
    .filter(({ value }) => value !== officerOn(beat, date))
    .map((option) => ({
      option,
      busy: plan.beats.flatMap((other) =>
        officerOn(other, date) === option.value ? other.id : [],
      ),
    }))
    .sort((a, b) => a.busy.length - b.busy.length)
    .map(({ option, busy }) => {
      const free =
        option.value === regularOn(beat, date) ? 'Its usual officer' : 'No beat that night';
      return { ...option, detail: busy.length ? `Has ${beatNames(plan, busy)}` : free };
    });
}

/** The other beats that the officer would have at the same time. */
function useClashes({ plan, beat, date }: NightProps, officerId: string | null): string[] {
  const beats = useMemo(
    () => plan.beats.map((one) => (one.id === beat.id ? withCover(one, date, officerId) : one)),
    [plan.beats, beat.id, date, officerId],
  );
  const rows = useGrid({ beats, users: plan.users }, addDays(date, -1), 3);
  return rows?.find((row) => row.beat.id === beat.id)?.nights[1]?.clashesWith ?? [];
}

function Night(props: NightProps): ReactElement {
  const { plan, beat, date } = props;
  const navigation = useAppNavigation();
  const now = useServerNow(MINUTE);
  const [chosen, setChosen] = useState<string | null>(null);
  const [handOver, setHandOver] = useState(true);
  const officerId = chosen === null ? officerOn(beat, date) : idOrNull(chosen);
  const name = officerName(plan, officerId);
  const candidates = useCandidates(props);
  const clashes = useClashes(props, officerId);
  const cover = useAction(coverNight, officerId ? `${name} has ${beat.name}` : 'Left Uncovered');
  const night = useGrid(plan, addDays(date, -1), 3)?.find((row) => row.beat.id === beat.id)
    ?.nights[1];
  const visits = night?.visits ?? [];
  const started = underWayOn(visits.filter(isAssignment), { beatId: beat.id, date }, now).filter(
    (visit) => chosen && officerId && visit.officerId !== officerId,
  );
  const moving = visits.filter((visit) => isAhead(visit, now) && !visit.alone?.includes('officer'));
  const usual = regularOn(beat, date);

  async function save(): Promise<void> {
    await cover(beat.id, { date, officerId, handOver: handOver && started.length > 0 });
    navigation.goBack();
  }

  const giving = officerId ? `Give to ${name}` : 'Leave Uncovered';
  return (
    <Screen
      title={beat.name}
      subtitle={`${describeDate(date)}, from ${beat.startsAt}`}
      action={
        <Button
          variant="plain"
          label="Edit beat"
          onPress={() => navigation.navigate('BeatEditor', { id: beat.id })}
        />
      }
      footer={
        beat.active && (
          <Button
            large
            icon="swap-horiz"
            label={chosen ? giving : 'Cover this night'}
            disabled={!chosen}
            onPress={save}
          />
        )
      }
    >
      <RecordNotices record={beat} />
      {night && (
        <Card filled gap="none">
          <Text variant="overline" tone="muted">
            Officer
          </Text>
          <Row justify="between">
            <Text variant="heading" grow>
              {officerName(plan, night.officerId)}
            </Text>
            <NightPill night={night} />
          </Row>
          <Meta>
            {usual && usual !== night.officerId ? `Usually ${officerName(plan, usual)}` : ''}
          </Meta>
        </Card>
      )}
      {beat.active && (
        <PickerField
          label="Cover"
          placeholder="Choose an officer…"
          hint={`For this night only.${moving.length ? ` They get the ${plural(moving.length, 'visit')} not yet started.` : ''}`}
          options={officerOn(beat, date) ? [...candidates, NOBODY] : candidates}
          value={chosen}
          onChange={setChosen}
        />
      )}
      {clashes.length > 0 && (
        <Notice
          tone="warning"
          message={`${name} also has ${beatNames(plan, clashes)} at that time.`}
        />
      )}
      {started.length > 0 && (
        <ListRow
          title={`Also hand over the ${plural(started.length, 'visit')} under way`}
          detail={`What was done is kept, and ${name} gets the rest.`}
          choice={{ role: 'checkbox', checked: handOver }}
          onPress={() => setHandOver(!handOver)}
        />
      )}
      {night && visits.length > 0 && (
        <Section title="In driving order" meta={progressOf(night, now)}>
          <Stack gap="none">
            {visits.map((visit, index) => (
              <Fragment key={visit.id}>
                {index > 0 && <Divider />}
                <VisitRow visit={visit} now={now} usualOfficerId={night.officerId} />
              </Fragment>
            ))}
          </Stack>
        </Section>
      )}
      {night && !visits.length && (
        <EmptyState compact icon="event-available" title="No visits are made for this night." />
      )}
    </Screen>
  );
}

export function CoverScreen({ route }: ScreenProps<'Cover'>): ReactElement {
  const { beatId, date } = route.params;
  return (
    <PlanGate title="Cover">
      {(plan) => {
        const beat = plan.beats.find(({ id }) => id === beatId);
        return beat && dateField.safeParse(date).success ? (
          <Night key={beatId + date} plan={plan} beat={beat} date={date} />
        ) : (
          <Screen title="Cover">
            <EmptyState
              icon="search-off"
              title="Not on this device"
              message="If it is new, it appears with the next sync."
            />
          </Screen>
        );
      }}
    </PlanGate>
  );
}
