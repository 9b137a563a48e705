import type { ReactElement } from 'react';
import { AbsentScreen } from '@/components/ui';

/** What a patrol's screens show until they have their records. */
export function PatrolAbsent(state: { loading: boolean; error: Error | null }): ReactElement {
  return (
    <AbsentScreen
      title="Patrol"
      {...state}
      missing={{
        icon: 'route',
        title: 'This patrol is not on this phone',
        message: 'It may have been withdrawn or moved to another officer. Home lists your patrols.',
      }}
    />
  );
}
