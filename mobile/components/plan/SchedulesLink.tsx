import { plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useRecords } from '@/lib/hooks/data/useRecords';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';

export function SchedulesLink({ propertyId }: { propertyId: string }): ReactElement {
  const { navigate } = useAppNavigation();
  const schedules = useRecords('schedule', { propertyId }).data?.filter(({ active }) => active);
  return (
    <ListRow
      icon="event-repeat"
      title="Schedules"
      detail={schedules && (schedules.length ? plural(schedules.length, 'schedule') : 'None')}
      onPress={() => navigate('Schedules', { propertyId })}
    />
  );
}
