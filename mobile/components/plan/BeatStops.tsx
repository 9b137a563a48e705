import { dateIn } from '@patrol/core';
import { Fragment, useState, type ReactElement } from 'react';
import { RecordMarks } from '@/components/admin/RecordMarks';
import { PickerField } from '@/components/forms';
import { Badge, Divider, IconButton, ListRow, Meta, Section, Stack } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { usePropertyOptions } from '@/lib/hooks/data/usePropertyOptions';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { swapSchedules } from '@/lib/services/work/commands/setup';
import type { Plan } from '@/lib/services/work/queries/plan';
import { scheduleLine } from './words';

/** A beat's schedules in driving order. A move is saved at once. */
export function BeatStops({ plan, beatId }: { plan: Plan; beatId: string }): ReactElement {
  const { labelOf } = useServiceKinds();
  const { navigate } = useAppNavigation();
  const properties = useDirectory('property');
  const swap = useAction(swapSchedules);
  const { clock } = useSession();
  const [today] = useState(() => dateIn(plan.company.timeZone, clock.now()));
  const stops = plan.schedules.filter(
    (one) => one.beatId === beatId && one.active && (one.lastDate ?? today) >= today,
  );
  return (
    <Section title="Driving order">
      <Meta>Visits whose windows open together are offered in this order.</Meta>
      <Stack gap="none">
        {stops.map((schedule, index) => {
          const { id, propertyId } = schedule;
          const name = properties[propertyId]?.name ?? 'Property';
          const arrow = (way: 'up' | 'down', other: { id: string } | undefined): ReactElement => (
            <IconButton
              icon={`arrow-${way}ward`}
              label={`Move ${name} ${way}`}
              repeats
              disabled={!other}
              onPress={() => other && swap(id, other.id)}
            />
          );
          return (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              <ListRow
                leading={<Badge label={index + 1} />}
                title={name}
                detail={scheduleLine(schedule, labelOf(schedule.work))}
                onPress={() => navigate('ScheduleEditor', { propertyId, id })}
                actions={
                  <>
                    {arrow('up', stops[index - 1])}
                    {arrow('down', stops[index + 1])}
                  </>
                }
              >
                <RecordMarks record={schedule} />
              </ListRow>
            </Fragment>
          );
        })}
      </Stack>
      <PickerField
        label="Add a property"
        emptyText="Add a property first, under Admin."
        searchFirst
        options={usePropertyOptions()}
        value={null}
        onChange={(propertyId: string) => navigate('ScheduleEditor', { propertyId, beatId })}
      />
    </Section>
  );
}
