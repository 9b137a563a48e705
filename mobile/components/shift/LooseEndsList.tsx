import { ALARM_TYPE_LABELS, plural, workOf } from '@patrol/core';
import type { ReactElement } from 'react';
import { describePending } from '@/components/sync/pendingWords';
import { ListRow, Notice, Stack } from '@/components/ui';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import type { Leaving } from '@/lib/hooks/shift/useLooseEnds';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { timeOfDay } from '@/lib/utils/dates';

interface LooseEndsListProps {
  leaving: Leaving;
  drafts: number;
  returned: number;
  /** After a shift the phone goes on uploading; after a sign-out it does not. */
  stopsUploads: boolean;
}

export function LooseEndsList(props: LooseEndsListProps): ReactElement {
  const { labelOf } = useServiceKinds();
  const { leaving, drafts, returned, stopsUploads } = props;
  const properties = useDirectory('property');
  const at = (id: string): string => (properties[id] ? ` at ${properties[id].name}` : '');
  const onBeat = leaving.onShift ? leaving.patrols.filter(({ beatId }) => beatId).length : 0;
  return (
    <Stack gap="sm">
      {leaving.alarms.map((alarm) => (
        <Notice
          key={alarm.id}
          tone="danger"
          icon="notifications-active"
          title={`${ALARM_TYPE_LABELS[alarm.type]} alarm${at(alarm.propertyId)}`}
          message="Still open. Supervisors will be alerted that you left it."
        />
      ))}
      {stopsUploads && leaving.pending.total > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off"
          title={`Not uploaded: ${describePending(leaving.pending)}`}
          message="What cannot be sent now stays on this phone until you sign in here again."
        />
      )}
      {onBeat > 0 && (
        <Notice
          tone="warning"
          title={`${plural(onBeat, 'visit')} of your beat left`}
          message="Supervisors will be told."
        />
      )}
      {leaving.patrols.map((patrol) => (
        <ListRow
          key={patrol.id}
          icon="directions-walk"
          title={`${labelOf(workOf(patrol))}${at(patrol.propertyId)}`}
          detail={`${patrol.startedAt ? 'Not finished' : 'Not started'}, due by ${timeOfDay(patrol.dueTo)}`}
        />
      ))}
      {drafts > 0 && <ListRow icon="edit" title={plural(drafts, 'unsubmitted draft')} />}
      {returned > 0 && (
        <ListRow icon="undo" title={`${plural(returned, 'report')} returned to you`} />
      )}
    </Stack>
  );
}
