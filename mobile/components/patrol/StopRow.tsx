import { plural } from '@patrol/core';
import { memo, type ReactElement } from 'react';
import { Badge, Icon, ListRow } from '@/components/ui';
import type { Stop } from '@/lib/utils/patrolStops';
import { STATE_ICONS } from './icons';

/** What has happened at a checkpoint, or else what is asked there. */
export function stopSummary({ visits: [visit], instruction }: Stop): string | undefined {
  if (!visit) return instruction ?? undefined;
  return [
    `${visit.stateLabel} ${visit.time}`,
    visit.note && (visit.state === 'skipped' ? visit.note : 'Note'),
    visit.photoIds.length && plural(visit.photoIds.length, 'photo'),
    ...visit.cautions,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface StopRowProps extends Pick<Stop, 'id' | 'position' | 'label' | 'state'> {
  summary: string | undefined;
  onPress: (id: string) => void;
}

/** Its props are plain values, so a check-in draws one row again and not the whole route. */
export const StopRow = memo(function StopRow(props: StopRowProps): ReactElement {
  const { id, position, label, state, summary, onPress } = props;
  return (
    <ListRow
      testID="stop"
      title={label}
      detail={summary}
      leading={<Badge label={position} tone={state === 'scanned' ? 'muted' : 'normal'} />}
      trailing={state !== 'missing' && <Icon name={STATE_ICONS[state]} />}
      onPress={() => onPress(id)}
    />
  );
});
