import type { ReactElement } from 'react';
import { EmptyState, Loading } from '@/components/ui';
import { useHomeState } from '@/lib/hooks/home/useHomeState';

/** In place of an empty list of clients, which on a new device may only be on its way. */
export function FirstClient(): ReactElement {
  if (!useHomeState()?.needsFirstClient) return <Loading label="Fetching clients…" />;
  return (
    <EmptyState
      icon="business-center"
      title="Add your first client."
      message="Then its property, the checkpoints and a patrol."
    />
  );
}
