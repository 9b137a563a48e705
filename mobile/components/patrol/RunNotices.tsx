import { FLAG_LABELS } from '@patrol/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { PatrolData } from '@/lib/hooks/patrol/usePatrol';

/** What changed at the office while the officer was walking. */
export function RunNotices({ assignment, checkpoints }: PatrolData): ReactElement | null {
  if (!checkpoints.length) {
    const message =
      "This property's checkpoints are not on the phone yet. They come with the next sync.";
    return <Notice tone="warning" message={message} />;
  }
  const flag = assignment.flags.find((name) => name === 'reassigned' || name === 'withdrawn');
  if (!flag) return null;
  const message = 'What you record is kept. Ask your supervisor whether to go on.';
  return <Notice tone="warning" title={FLAG_LABELS[flag]} message={message} />;
}
