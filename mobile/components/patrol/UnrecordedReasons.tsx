import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useSkipDrafts } from '@/lib/hooks/patrol/usePatrol';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Stop } from '@/lib/utils/patrolStops';

/** Each "Can't check in here" that was begun and left. */
export function UnrecordedReasons({ id, stops }: { id: string; stops: Stop[] }): ReactElement[] {
  const navigation = useAppNavigation();
  return (useSkipDrafts(id) ?? []).map(({ checkpointId }) => (
    <Notice
      key={checkpointId}
      icon="edit"
      title={`Reason begun at ${stops.find((stop) => stop.id === checkpointId)?.label ?? 'a checkpoint'}`}
      message="It is kept, and recorded when you finish the patrol."
      action={{
        label: 'Open reason',
        onPress: () => navigation.navigate('PatrolSkip', { id, checkpointId }),
      }}
    />
  ));
}
