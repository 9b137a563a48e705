import { plural, visitOutcome, type BeatNight, type LocalDate } from '@patrol/core';
import { Fragment, type ReactElement } from 'react';
import { Divider, ListRow, Pill, Section, Stack } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useGrid, usePlan, useTonight } from '@/lib/hooks/plan/usePlan';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Plan } from '@/lib/services/work/queries/plan';
import { officerName } from './words';

export function NightPill({ night }: { night: BeatNight }): ReactElement | null {
  if (night.uncovered) return <Pill label="Uncovered" icon="person-off" tone="danger" />;
  if (night.clashesWith.length) return <Pill label="Two beats" icon="call-split" tone="danger" />;
  return night.isCover ? <Pill label="Cover" icon="swap-horiz" /> : null;
}

export function progressOf({ visits }: BeatNight, now: number): string {
  const done = visits.filter((visit) => visitOutcome(visit, now) === 'done').length;
  return done ? `${done} of ${visits.length} done` : plural(visits.length, 'visit');
}

function Beats({ plan, date }: { plan: Plan; date: LocalDate }): ReactElement | null {
  const { navigate } = useAppNavigation();
  const { clock } = useSession();
  const rows = useGrid(plan, date, 1);
  if (!rows?.length) return null;
  const driven = rows.flatMap(({ beat, nights: [night] }) =>
    night?.visits.length ? { beat, night } : [],
  );
  return (
    <Section
      title="Tonight's beats"
      action={{ label: 'The week', onPress: () => navigate('Week') }}
    >
      <Stack gap="none">
        {driven.map(({ beat, night }, index) => (
          <Fragment key={beat.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={beat.name}
              detail={`${officerName(plan, night.officerId)} · ${progressOf(night, clock.now())}`}
              trailing={<NightPill night={night} />}
              onPress={() => navigate('Cover', { beatId: beat.id, date })}
            />
          </Fragment>
        ))}
      </Stack>
    </Section>
  );
}

function Tonight({ plan }: { plan: Plan }): ReactElement | null {
  const date = useTonight(plan);
  return date ? <Beats plan={plan} date={date} /> : null;
}

/** For a supervisor's Home. A company with no beats sees nothing of it. */
export function TonightsBeats(): ReactElement | null {
  const plan = usePlan().data;
  return plan?.beats.length ? <Tonight plan={plan} /> : null;
}
