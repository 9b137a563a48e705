import { plural } from '@patrol/core';
import { memo, type ReactElement } from 'react';
import { Badge, Icon, ListRow } from '@/components/ui';
import type { Stop } from '@/lib/utils/patrolStops';
import { STATE_ICONS } from './icons';

/** What has happened at a checkpoint, or else what is asked there. */
export function stopSummary({ visits, instruction }: Stop): string | undefined {
  const [visit] = visits;
  const photos = visits.flatMap(({ photoIds }) => photoIds).length;
  if (!visit) return instruction ?? undefined;
  return [
    `${visit.stateLabel} ${visit.time}`,
    visit.note && (visit.state === 'skipped' ? visit.note : 'Note'),
    visit.state === 'skipped' && visits.length > 1 && plural(visits.length - 1, 'addition'),
    photos && plural(photos, 'photo'),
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
